import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import type { ChoiceProps } from './ChoiceList';
import { Text } from './Text';
import { colors, PRESSED_OPACITY, radius, sizes, spacing } from './theme';

/** A few short choices side by side. They wrap when the text is large. */
export function SegmentedControl<Value>({ label, choices, value, onChange }: ChoiceProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {choices.map((choice) => {
        const isChosen = choice.value === value;
        return (
          <Pressable
            key={choice.label}
            role="radio"
            aria-checked={isChosen}
            onPress={() => onChange(choice.value)}
            style={({ pressed }) => [styles.segment, isChosen && styles.chosen, pressed && styles.pressed]}
          >
            <Text variant="subhead" isBold color={isChosen ? 'ink' : 'secondaryInk'}>
              {choice.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', backgroundColor: colors.pressed, borderRadius: radius.group },
  segment: {
    flexGrow: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs / 2,
    borderRadius: radius.group,
    borderWidth: 3,
    borderColor: colors.pressed,
  },
  chosen: { backgroundColor: colors.surface },
  pressed: { opacity: PRESSED_OPACITY },
});
