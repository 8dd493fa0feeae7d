import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { pressOnSpace } from '../../components/accessibility/pressOnSpace';
import { PRESSED_OPACITY, sizes, spacing } from '../../components/theme/theme';
import { Icon } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { KeyCap } from './keys/KeyHints';

type CheckboxProps = {
  label: string;
  accessibilityLabel?: string;
  /** Under the label. */
  details?: string;
  isChecked: boolean;
  /** Ticking it takes something away. */
  isDestructive?: boolean;
  disabled?: boolean;
  keyName?: string;
  onToggle: () => void;
};

export function Checkbox(props: CheckboxProps): ReactElement {
  const { label, accessibilityLabel = label, details, isChecked, isDestructive, disabled, keyName, onToggle } = props;
  const isCrossed = isChecked && isDestructive;
  const liveColor = isCrossed ? 'red' : 'tint';
  const color = disabled ? 'secondaryInk' : liveColor;
  const mark = isCrossed ? 'x-square' : 'check-square';
  return (
    <Pressable
      role="checkbox"
      aria-label={details ? `${accessibilityLabel}, ${details}` : accessibilityLabel}
      aria-checked={isChecked}
      disabled={disabled}
      onPress={() => onToggle()}
      {...(!disabled && pressOnSpace(onToggle))}
      style={({ pressed }) => [styles.checkbox, pressed && styles.pressed]}
    >
      <Icon name={isChecked ? mark : 'square'} color={color} />
      <View style={styles.words}>
        <Text variant="subhead" color={color} isBold>
          {label}
        </Text>
        {details ? (
          <Text variant="footnote" color="secondaryInk">
            {details}
          </Text>
        ) : null}
      </View>
      {keyName ? <KeyCap name={keyName} /> : null}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  checkbox: { maxWidth: '100%', minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', gap: 6 },
  words: { flexShrink: 1, paddingVertical: spacing.xs },
  pressed: { opacity: PRESSED_OPACITY },
});
