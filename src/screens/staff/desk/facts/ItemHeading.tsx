import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { pressOnSpace } from '../../../../components/accessibility/pressOnSpace';
import { PRESSED_OPACITY, sizes, spacing } from '../../../../components/theme/theme';
import { Icon } from '../../../../components/ui/Icon';
import { Text } from '../../../../components/ui/Text';
import { KeyCap } from '../../keys/KeyHints';

type ItemHeadingProps = {
  name: string;
  details: string;
  isDeclined?: boolean;
  /** Given where the item can be declined, with its key if it has one. */
  decline?: { toggle: () => void; key?: string };
};

export function ItemHeading({ name, details, isDeclined = false, decline }: ItemHeadingProps): ReactElement {
  const color = isDeclined ? 'red' : 'tint';
  return (
    <View style={styles.heading}>
      <View style={styles.words}>
        <Text role="heading" aria-level={3} variant="headline" style={isDeclined && styles.struckOut}>
          {name}
        </Text>
        <Text variant="footnote" color={isDeclined ? 'red' : 'secondaryInk'}>
          {isDeclined ? `Declined · ${details}` : details}
        </Text>
      </View>
      {decline ? (
        <Pressable
          role="checkbox"
          aria-label={`Decline ${name}`}
          aria-checked={isDeclined}
          onPress={decline.toggle}
          {...pressOnSpace(decline.toggle)}
          style={({ pressed }) => [styles.decline, pressed && styles.pressed]}
        >
          <Icon name={isDeclined ? 'x-square' : 'square'} color={color} />
          <Text variant="subhead" color={color} isBold>
            Decline
          </Text>
          {decline.key ? <KeyCap name={decline.key} /> : null}
        </Pressable>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 160, paddingVertical: spacing.xs },
  struckOut: { textDecorationLine: 'line-through' },
  decline: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  pressed: { opacity: PRESSED_OPACITY },
});
