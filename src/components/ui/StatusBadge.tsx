import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { inWords } from '../../utils/domain/wording/codes';
import { radius, spacing, type Tone, tones } from '../theme/theme';
import { useTheme } from '../theme/useTheme';
import { Text } from './Text';

export const STATUSES = {
  draft: { label: 'Draft', tone: 'grey' },
  waiting: { label: 'Waiting to send', tone: 'amber' },
  sending: { label: 'Sending', tone: 'tint' },
  refused: { label: 'Refused', tone: 'red' },
  unsaved: { label: 'Not saved', tone: 'red' },
  pending: { label: 'Pending', tone: 'amber' },
  approved: { label: 'Approved', tone: 'green' },
  rejected: { label: 'Rejected', tone: 'red' },
  corrected: { label: 'Corrected', tone: 'grey' },
  deleted: { label: 'Deleted', tone: 'grey' },
  requested: { label: 'Requested', tone: 'amber' },
  processing: { label: 'Processing', tone: 'amber' },
  paid: { label: 'Paid', tone: 'green' },
  failed: { label: 'Failed', tone: 'red' },
} as const satisfies Record<string, { label: string; tone: Tone }>;

/** The state of a draft, a submission or a payout. */
export type Status = keyof typeof STATUSES;

/** A status that only a newer server knows is shown by its own name. */
export function lookOf(status: Status): { label: string; tone: Tone } {
  return STATUSES[status] ?? { label: inWords(status), tone: 'grey' };
}

export function StatusBadge({ status }: { status: Status }): ReactElement {
  const { colors } = useTheme();
  const { label, tone } = lookOf(status);
  const { ink, wash } = tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[wash] }]}>
      <Text variant="footnote" color={ink} isBold maxFontSizeMultiplier={1.5}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: spacing.sm, paddingVertical: 1, borderRadius: radius.round },
});
