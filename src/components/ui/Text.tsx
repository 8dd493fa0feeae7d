import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native';
import { type TextVariant, typography } from '../theme/theme';
import { type ColorName, useTheme } from '../theme/useTheme';

type TextProps = NativeTextProps & {
  variant?: TextVariant;
  color?: ColorName;
  isBold?: boolean;
  isCentered?: boolean;
  /** Figures of equal width, so that amounts line up. */
  isTabular?: boolean;
};

// Display sizes grow less with the system's text size, as the platforms' own do.
const MAX_SCALE: Partial<Record<TextVariant, number>> = { largeTitle: 1.5, title: 2 };

export function Text({
  variant = 'body',
  color = 'ink',
  isBold,
  isCentered,
  isTabular,
  style,
  ...props
}: TextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_SCALE[variant]}
      {...props}
      style={[
        styles.text,
        typography[variant],
        { color: colors[color] },
        isBold && !('fontFamily' in typography[variant]) && styles.bold,
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  // A browser would otherwise let one long word push its neighbours off the screen.
  text: { minWidth: 0, maxWidth: '100%' },
  bold: { fontWeight: '600' },
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
