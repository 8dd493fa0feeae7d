import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radius, spacing } from '../theme/theme';
import { themedStyles } from '../theme/useTheme';
import { FoodSpread } from '../ui/Food';
import { Text } from '../ui/Text';

/** Opens a screen that has no header. */
export function Intro({ title, message }: { title: string; message: string }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.intro}>
      <View style={styles.counter}>
        <FoodSpread kinds={['bread', 'milk', 'fruit', 'cheese', 'vegetable']} size={68} />
      </View>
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
    marginBottom: spacing.sm,
    paddingVertical: spacing.lg,
    backgroundColor: colors.sticker,
    borderRadius: radius.sheet,
    overflow: 'hidden',
  },
}));
