import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { PRESSED_OPACITY, radius, sizes, spacing, tones } from '../theme/theme';
import { type ColorName, useTheme } from '../theme/useTheme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

type ButtonVariant = 'filled' | 'tinted' | 'plain' | 'link';

type ButtonProps = {
  label: string;
  onPress: () => void;
  /** A screen has one filled button. A link is a small plain one, in line with the text above it. */
  variant?: ButtonVariant;
  isDestructive?: boolean;
  icon?: IconName;
  disabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  /** For a label that is ambiguous when heard alone, such as "Remove". */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
};

function paint(
  variant: ButtonVariant,
  isDestructive: boolean,
  disabled: boolean,
): { ink: ColorName; fill?: ColorName } {
  const { ink, wash } = disabled ? tones.grey : tones[isDestructive ? 'red' : 'tint'];
  if (variant === 'plain' || variant === 'link') return { ink };
  return variant === 'filled' && !disabled ? { ink: 'surface', fill: ink } : { ink, fill: wash };
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  isDestructive = false,
  icon,
  disabled = false,
  isBusy = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { ink, fill } = paint(variant, isDestructive, disabled);
  const isLink = variant === 'link';
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        variant === 'plain' && styles.plain,
        isLink && styles.link,
        { backgroundColor: fill && colors[fill] },
        pressed && styles.pressed,
        style,
      ]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <Icon name={icon} size={isLink ? 16 : 20} color={ink} />
      )}
      <Text
        variant={isLink ? 'subhead' : 'headline'}
        isBold
        color={ink}
        isCentered
        maxFontSizeMultiplier={1.6}
        style={styles.label}
      >
        {label}
      </Text>
    </Pressable>
  );
}

type IconButtonProps = { icon: IconName; label: string; onPress: () => void; color?: ColorName };

export function IconButton({ icon, label, onPress, color = 'tint' }: IconButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.iconButton, pressed && styles.pressed]}
    >
      <Icon name={icon} size={22} color={color} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: sizes.control / 2,
    outlineOffset: 2,
  },
  plain: { minHeight: sizes.touchTarget, outlineOffset: 0 },
  link: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, alignSelf: 'flex-start', paddingHorizontal: 0 },
  label: { flexShrink: 1, userSelect: 'none' },
  iconButton: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  pressed: { opacity: PRESSED_OPACITY },
});
