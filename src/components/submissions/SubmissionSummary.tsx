import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatMoment } from '../../utils/device/deviceDate';
import { formatCents } from '../../utils/domain/money/money';
import type { Submission } from '../../utils/domain/schemas/submissions';
import { describeRepayment } from '../../utils/domain/wording/moneyWording';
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
  /** The shopper's next rewards go to an advance. */
  hasAdvance?: boolean;
};

function approvalOf(
  { rewardCents, repaidCents = 0 }: Submission,
  when: string,
): Pick<TimelineStep, 'title' | 'detail'> {
  const addedCents = rewardCents - repaidCents;
  return {
    title: addedCents > 0 ? `${formatCents(addedCents)} added to your balance` : `${formatCents(rewardCents)} earned`,
    detail: sentences(when, repaidCents > 0 && describeRepayment(rewardCents, repaidCents)),
  };
}

function stepsOf({ submission, usualWait, hasAdvance }: SubmissionSummaryProps): TimelineStep[] {
  const { status, reviewedAt, reopenedAt } = submission;
  const steps: TimelineStep[] = [
    {
      title: submission.replaces ? 'Correction submitted' : 'Submitted',
      detail: formatMoment(sentAt(submission)),
      icon: 'check',
      tone: 'tint',
    },
  ];
  // A status that only a newer server knows is in the badge, and nothing more can be said of it.
  if (!(status in STATUSES)) return steps;
  if (reopenedAt) {
    const detail = sentences(formatMoment(reopenedAt), 'A reviewer reopened it, and that reward left your balance.');
    steps.push({ title: 'Approval taken back', detail, icon: 'rotate-ccw', tone: 'amber' });
  }
  if (!reviewedAt) {
    const detail = sentences(usualWait, !hasAdvance && 'Once it is approved, the reward is yours to withdraw.');
    return [...steps, { title: 'Waiting for review', detail, icon: 'clock', tone: 'amber' }];
  }
  const detail = formatMoment(reviewedAt);
  return status === 'approved'
    ? [...steps, { ...approvalOf(submission, detail), icon: 'check', tone: 'green' }]
    : [...steps, { title: 'Reviewed, with no reward', detail, icon: 'x', tone: 'red' }];
}

/** The reward, where the submission stands and how it got there. */
export function SubmissionSummary({ submission, ...standing }: SubmissionSummaryProps): ReactElement {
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
      <Timeline steps={stepsOf({ submission, ...standing })} />
    </Group>
  );
}

const styles = StyleSheet.create({
  reward: { marginBottom: spacing.xs },
  caption: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
});
