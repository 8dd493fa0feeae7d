import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { pressOnSpace } from '../accessibility/pressOnSpace';
import { PRESSED_OPACITY, radius, sizes, spacing } from '../theme/theme';
import { themedStyles } from '../theme/useTheme';
import { Text } from '../ui/Text';

export type Choice<Value> = { value: Value; label: string };

type ChoicesProps<Value> = {
  /** Names the whole set for screen readers. */
  label: string;
  choices: readonly Choice<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  /** Segments share one track. Chips suit more choices than fit on a line. */
  look?: 'segments' | 'chips';
};

const INKS = {
  segments: { chosen: 'tint', other: 'secondaryInk' },
  chips: { chosen: 'surface', other: 'ink' },
} as const;

/** One out of a few. */
export function Choices<Value>({
  label,
  choices,
  value,
  onChange,
  look = 'segments',
}: ChoicesProps<Value>): ReactElement {
  const { set, choice, chosen } = { segments: useSegments(), chips: useChips() }[look];
  const inks = INKS[look];
  return (
    <View role="radiogroup" aria-label={label} style={[styles.set, set]}>
      {choices.map((option) => {
        const isChosen = option.value === value;
        const choose = (): void => onChange(option.value);
        return (
          <Pressable
            key={option.label}
            role="radio"
            aria-checked={isChosen}
            onPress={choose}
            {...pressOnSpace(choose)}
            style={({ pressed }) => [styles.choice, choice, isChosen && chosen, pressed && styles.pressed]}
          >
            <Text variant="subhead" isBold isCentered color={isChosen ? inks.chosen : inks.other}>
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  set: { flexDirection: 'row', flexWrap: 'wrap' },
  choice: {
    flexGrow: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.group,
  },
  pressed: { opacity: PRESSED_OPACITY },
});

const useSegments = themedStyles((colors) => ({
  set: { backgroundColor: colors.pressed, borderRadius: radius.group },
  choice: { borderWidth: 2, borderColor: colors.pressed },
  chosen: { backgroundColor: colors.tintWash, borderColor: colors.tint },
}));

const useChips = themedStyles((colors) => ({
  set: { gap: spacing.sm },
  choice: { flexBasis: '40%', paddingHorizontal: spacing.sm, backgroundColor: colors.ground, outlineOffset: 2 },
  chosen: { backgroundColor: colors.ink },
}));
