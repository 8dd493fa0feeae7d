import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useIsTextLarge } from '../accessibility/useIsTextLarge';
import { radius, spacing } from '../theme/theme';
import { themedStyles } from '../theme/useTheme';
import { FoodSpread } from '../ui/Food';
import { Text } from '../ui/Text';

type IntroProps = {
  title: string;
  message: string;
  /** Written on the sticker, which is the first thing on the screen. */
  offer?: { headline: string; detail: string };
};

/** Opens a screen that has no header. */
export function Intro({ title, message, offer }: IntroProps): ReactElement {
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  return (
    <View style={styles.intro}>
      {offer ? (
        <View style={[styles.counter, styles.withOffer]}>
          <View accessible style={styles.offer}>
            <Text variant="largeTitle" color="onSticker">
              {offer.headline}
            </Text>
            <Text variant="subhead" color="onSticker" isBold>
              {offer.detail}
            </Text>
          </View>
          {isTextLarge ? null : <FoodSpread kinds={['milk', 'fruit']} size={52} />}
        </View>
      ) : (
        <View style={styles.counter}>
          <FoodSpread kinds={['bread', 'milk', 'fruit', 'cheese', 'vegetable']} size={68} />
        </View>
      )}
      <Text role="heading" aria-level={1} variant="largeTitle">
        {title}
      </Text>
      <Text color="secondaryInk">{message}</Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  intro: { gap: spacing.sm },
  counter: {
    // The same with an offer, whose arrival would otherwise move the form.
    minHeight: 112,
    marginBottom: spacing.sm,
    paddingVertical: spacing.lg,
    backgroundColor: colors.sticker,
    borderRadius: radius.sheet,
    overflow: 'hidden',
  },
  withOffer: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.lg },
  offer: { flex: 1 },
}));
