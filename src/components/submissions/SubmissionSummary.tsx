import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatMoment } from '../../utils/device/deviceDate';
import { formatCents } from '../../utils/domain/money/money';
import type { Submission } from '../../utils/domain/schemas/submissions';
import { approvalNotice, retakeAdvice, sentences, unreadablePhotoIndex } from '../../utils/format/decisions';
import { rejectReasonName } from '../../utils/format/rejectReasons';
import { photosOf, sentAt } from '../../utils/format/submissions';
import { Amount } from '../amounts/AmountRow';
import { Banner } from '../feedback/Banner';
import { spacing } from '../theme/theme';
import { Group } from '../ui/Group';
import { STATUSES, StatusBadge } from '../ui/StatusBadge';
import { Text } from '../ui/Text';
import { Timeline, type TimelineStep } from './Timeline';

type SubmissionSummaryProps = {
  submission: Submission;
  /** How long review takes, in words. */
  usualWait?: string | null;
};

function stepsOf({ submission, usualWait }: SubmissionSummaryProps): TimelineStep[] {
  const { status, reviewedAt, rewardCents } = submission;
  const sent: TimelineStep = {
    title: submission.replaces ? 'Correction submitted' : 'Submitted',
    detail: formatMoment(sentAt(submission)),
    icon: 'check',
    tone: 'tint',
  };
  // A status that only a newer server knows is in the badge, and nothing more can be said of it.
  if (!(status in STATUSES)) return [sent];
  if (!reviewedAt) {
    const detail = sentences(usualWait, 'Once it is approved, the reward is yours to withdraw.');
    return [sent, { title: 'Waiting for review', detail, icon: 'clock', tone: 'amber' }];
  }
  const detail = formatMoment(reviewedAt);
  return status === 'approved'
    ? [sent, { title: `${formatCents(rewardCents)} added to your balance`, detail, icon: 'check', tone: 'green' }]
    : [sent, { title: 'Reviewed, with no reward', detail, icon: 'x', tone: 'red' }];
}

/** The reward, where the submission stands and how it got there. */
export function SubmissionSummary({ submission, usualWait }: SubmissionSummaryProps): ReactElement {
  const { status, rewardCents, rejectReason, rejectNote } = submission;
  const objection = sentences(rejectNote, retakeAdvice(photosOf(submission)[unreadablePhotoIndex(submission)]?.label));
  const approval = approvalNotice(submission);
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
      {rejectReason ? <Banner tone="red" title={rejectReasonName(rejectReason)} message={objection} /> : null}
      {approval ? <Banner tone="grey" {...approval} /> : null}
      <Timeline steps={stepsOf({ submission, usualWait })} />
    </Group>
  );
}

const styles = StyleSheet.create({
  reward: { marginBottom: spacing.xs },
  caption: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
});
