import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatMoment } from '../../utils/device/deviceDate';
import { formatCents } from '../../utils/domain/money';
import type { Submission } from '../../utils/domain/schemas/submissions';
import { rejectReasonName } from '../../utils/format/rejectReasons';
import { sentAt } from '../../utils/format/submissions';
import { spacing } from '../theme/theme';
import { Amount } from '../ui/AmountRow';
import { Banner } from '../ui/Banner';
import { Group } from '../ui/Group';
import { STATUSES, StatusBadge } from '../ui/StatusBadge';
import { Text } from '../ui/Text';
import { Timeline, type TimelineStep } from './Timeline';

function stepsOf(submission: Submission): TimelineStep[] {
  const { status, reviewedAt, rewardCents } = submission;
  const sent: TimelineStep = {
    title: 'Submitted',
    detail: formatMoment(sentAt(submission)),
    icon: 'check',
    tone: 'tint',
  };
  // A status that only a newer server knows is in the badge, and nothing more can be said of it.
  if (!(status in STATUSES)) return [sent];
  if (!reviewedAt) {
    const detail = 'Once it is approved, the reward is yours to withdraw.';
    return [sent, { title: 'Waiting for review', detail, icon: 'clock', tone: 'amber' }];
  }
  const detail = formatMoment(reviewedAt);
  return status === 'approved'
    ? [sent, { title: `${formatCents(rewardCents)} added to your balance`, detail, icon: 'check', tone: 'green' }]
    : [sent, { title: 'Reviewed, with no reward', detail, icon: 'x', tone: 'red' }];
}

/** The reward, where the submission stands and how it got there. */
export function SubmissionSummary({ submission }: { submission: Submission }): ReactElement {
  const { status, rewardCents, rejectReason, rejectNote } = submission;
  return (
    <Group isPadded>
      <View accessible testID="reward" style={styles.reward}>
        <View style={styles.caption}>
          <Text variant="subhead" color="secondaryInk">
            Reward
          </Text>
          <StatusBadge status={status} />
        </View>
        <Amount variant="balance" cents={rewardCents} status={status} />
      </View>
      {rejectReason ? <Banner tone="red" title={rejectReasonName(rejectReason)} message={rejectNote ?? ''} /> : null}
      <Timeline steps={stepsOf(submission)} />
    </Group>
  );
}

const styles = StyleSheet.create({
  reward: { marginBottom: spacing.xs },
  caption: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
