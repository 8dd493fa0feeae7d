import type { ComponentProps, ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { formatCents } from '../../utils/domain/money/money';
import { sizes, spacing, typography } from '../theme/theme';
import { Text } from '../ui/Text';

/** The widest that the display font's characters come to in an amount, for each point of their size. */
const CHARACTER_WIDTH = 0.62;
const MAX_SCALE = 1.25;

/** How large an amount can be set in a card and stay on one line, and what it leaves of that line. */
export function useAmountFit(cents: number): { fontSize: number; spareWidth: number } {
  const { width, fontScale } = useWindowDimensions();
  const lineWidth = Math.min(width, sizes.column) - 4 * spacing.lg;
  const widthPerPoint = formatCents(cents).length * CHARACTER_WIDTH;
  const fontSize = Math.min(typography.balance.fontSize * Math.min(fontScale, MAX_SCALE), lineWidth / widthPerPoint);
  return { fontSize, spareWidth: lineWidth - fontSize * widthPerPoint };
}

type LargeAmountProps = Omit<ComponentProps<typeof Text>, 'variant' | 'children'> & { cents: number };

/** A screen's main figure. It shrinks to fit, which `adjustsFontSizeToFit` does not do in a browser. */
export function LargeAmount({ cents, style, ...text }: LargeAmountProps): ReactElement {
  const { fontSize } = useAmountFit(cents);
  const { balance } = typography;
  const scale = fontSize / balance.fontSize;
  const fit = { fontSize, lineHeight: balance.lineHeight * scale, letterSpacing: balance.letterSpacing * scale };
  return (
    <Text {...text} variant="balance" allowFontScaling={false} style={[fit, style]}>
      {formatCents(cents)}
    </Text>
  );
}
