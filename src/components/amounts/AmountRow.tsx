import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCents } from '../../utils/domain/money/money';
import { useIsTextLarge } from '../accessibility/useIsTextLarge';
import { spacing, tones } from '../theme/theme';
import { Row } from '../ui/Row';
import { lookOf, type Status, StatusBadge } from '../ui/StatusBadge';
import { Text } from '../ui/Text';
import { LargeAmount } from './LargeAmount';

type AmountProps = { cents: number; status: Status; variant?: 'headline' | 'balance' };

/** Green once earned, struck out when it came to nothing. */
export function Amount({ cents, status, variant = 'headline' }: AmountProps): ReactElement {
  const isVoid = ['rejected', 'corrected', 'failed', 'deleted'].includes(status);
  const earnedOrOpen = status === 'approved' ? 'green' : 'ink';
  const look = { color: isVoid ? 'secondaryInk' : earnedOrOpen, style: isVoid && styles.struckOut } as const;
  if (variant === 'balance') return <LargeAmount {...look} cents={cents} />;
  return (
    <Text {...look} variant="headline" isTabular>
      {formatCents(cents)}
    </Text>
  );
}

type AmountRowProps = {
  picture: ReactNode;
  title: string;
  subtitle: string;
  /** Left out for a draft with no priced item. */
  cents?: number;
  status: Status;
  /** What went wrong, in full. */
  problem?: string | null;
  /** Small print, such as a reference that may have to be copied. */
  details?: string;
  onPress?: () => void;
};

/** A draft, a submission or a payout in a list. */
export function AmountRow({ picture, cents, status, problem, details, ...row }: AmountRowProps): ReactElement {
  const amount = cents === undefined ? undefined : formatCents(cents);
  // Large text leaves no room for the name beside the picture and the amount.
  const isTextLarge = useIsTextLarge();
  const outcome = (
    <View style={isTextLarge ? styles.below : styles.trailing}>
      {cents === undefined ? null : <Amount cents={cents} status={status} />}
      <StatusBadge status={status} />
    </View>
  );
  return (
    <Row
      {...row}
      leading={isTextLarge ? null : picture}
      numberOfLines={3}
      accessibilityLabel={[row.title, row.subtitle, amount, lookOf(status).label, problem].filter(Boolean).join(', ')}
      footer={
        details ? (
          <Text variant="footnote" color="secondaryInk" selectable>
            {details}
          </Text>
        ) : null
      }
      trailing={isTextLarge ? null : outcome}
    >
      {isTextLarge ? outcome : null}
      {problem ? (
        <Text variant="footnote" color={tones[lookOf(status).tone].ink}>
          {problem}
        </Text>
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  struckOut: { textDecorationLine: 'line-through' },
  below: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  trailing: { alignItems: 'flex-end', gap: spacing.xs / 2 },
});
