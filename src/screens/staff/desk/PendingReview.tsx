import { type ReactElement, useState } from 'react';
import { Banner } from '../../../components/feedback/Banner';
import { Button } from '../../../components/ui/Button';
import { ButtonRow } from '../../../components/ui/ButtonRow';
import { formatCents } from '../../../utils/domain/money/money';
import type { Review } from '../../../utils/domain/schemas/review';
import type { RejectReason } from '../../../utils/domain/schemas/submissions';
import { hasCode, messageOf } from '../../shared/failures';
import { useKeys } from '../keys/useKeys';
import type { TagProps } from '../Tag';
import { useQuestion } from '../useQuestion';
import { DeskFrame } from './DeskFrame';
import { DeskLayout } from './DeskLayout';
import { ApprovalDialog, type ApprovalField } from './decision/ApprovalDialog';
import { RejectDialog } from './decision/RejectDialog';
import { TwinQuestion } from './decision/TwinQuestion';
import { type Terms, useDecision } from './decision/useDecision';
import { useHasBeenSeen } from './decision/useHasBeenSeen';
import { doubtsAbout } from './decision/verdict';
import { ITEMS_WITH_KEYS } from './facts/CheckedFacts';
import { useDeskPhotos, usePreloadedPhotos } from './photos/useDeskPhotos';
import { PHOTO_HINTS, ShiftButtons, shiftHints } from './shift/shiftActions';
import type { ReviewQuery } from './shift/useOpenReview';
import type { Shift } from './shift/useShift';
import { WaitNotice } from './shift/WaitNotice';

const PHOTO_MISSING: TagProps = { label: 'A photo failed to load', tone: 'red', icon: 'image' };

type PendingReviewProps = { review: Review; query: ReviewQuery; shift: Shift };

export function PendingReview({ review, query, shift }: PendingReviewProps): ReactElement {
  const { submission } = review;
  const photos = useDeskPhotos(submission);
  const loading = usePreloadedPhotos(submission);
  const isSeen = useHasBeenSeen(!query.isFetching && !query.error && (loading === 'loaded' || loading === 'failed'));
  const approval = useQuestion<{ focus?: ApprovalField; isUnread: boolean }>();
  const rejection = useQuestion<{ reason?: RejectReason }>();
  const [failure, setFailure] = useState<unknown>();
  const decision = useDecision(review, {
    onUnanswered: shift.onUnanswered,
    onSettled(decided) {
      rejection.props.onClose();
      shift.onSettled(decided);
    },
  });
  const { declined, isAdjusted, isUnread } = decision;
  const { rewardCents } = decision.terms;
  const items = submission.kind === 'claim' ? submission.items : [];
  const doubts = [...doubtsAbout(review), ...(loading === 'failed' ? [PHOTO_MISSING] : [])];
  const isBusy = decision.isBusy || shift.phase.name === 'moving';
  const isAllDeclined = declined.length > 0 && declined.length === items.length;
  const [twin, ...laterTwins] = decision.twinsToCompare;

  const askToReject = (reason?: RejectReason): void => rejection.ask({ reason });
  const askToApprove = (focus?: ApprovalField): void => approval.ask({ focus, isUnread });
  const editReward = (): void => askToApprove('rewardCents');
  async function approve(): Promise<void> {
    if (isAdjusted) return askToApprove('note');
    if (isUnread) return askToApprove();
    setFailure(undefined);
    setFailure(await decision.approve({ rewardCents }));
  }
  async function approveFromDialog(terms: Terms): Promise<unknown> {
    const error = await decision.approve(terms);
    // It closes, so that the second press of a double one cannot go on without the reading.
    const isRefusedUnread = hasCode(error, 'receipt_unread');
    setFailure(isRefusedUnread ? error : undefined);
    if (!error || isRefusedUnread || hasCode(error, 'possible_duplicate')) approval.props.onClose();
    return isRefusedUnread ? undefined : error;
  }
  // In a run of clean submissions the hand moves before the eye, so one that is not clean takes a second key.
  function approveByKey(): void {
    const needsSecondLook = doubts.length > 0 && !review.warnings.some(({ blocksApproval }) => blocksApproval);
    if (needsSecondLook && !isAdjusted) askToApprove();
    else approve();
  }

  const onDecline = items.length > 1 ? (index: number) => isBusy || decision.toggleDeclined(index) : undefined;
  const declineKeys = items
    .slice(0, ITEMS_WITH_KEYS)
    .map((_, at) => [at + 1, onDecline && { press: () => onDecline(at) }]);
  const canApprove = isSeen && !isAllDeclined;
  useKeys(
    !isBusy &&
      !twin && {
        a: canApprove && { press: approveByKey },
        e: canApprove && { press: editReward },
        r: { press: () => askToReject() },
        ...Object.fromEntries(declineKeys),
      },
  );

  const problem = isAllDeclined ? 'Every item is declined, so reject the claim.' : messageOf(failure);
  const banner = problem ? <Banner tone="red" message={problem} /> : null;
  return (
    <>
      {twin && submission.kind === 'claim' ? (
        <TwinQuestion
          key={twin.submissionId}
          claim={submission}
          shopper={review.shopper}
          twin={twin}
          notice={hasCode(failure, 'possible_duplicate') ? null : banner}
          moreCount={laterTwins.length}
          isBusy={isBusy}
          onDiffer={() => decision.passTwin(twin).then(setFailure)}
          onSame={() => askToReject('duplicate')}
          onCancel={() => {
            decision.stopComparing();
            setFailure(undefined);
          }}
        />
      ) : (
        <DeskFrame
          notice={isSeen ? banner : (banner ?? <WaitNotice query={query} arePhotosSlow={loading === 'slow'} />)}
          hints={[
            ['A', 'Approve', canApprove && !isBusy],
            ['R', 'Reject'],
            ['E', 'Edit reward', canApprove && !isBusy],
            ...shiftHints(shift),
            ...PHOTO_HINTS,
          ]}
          lesserButtons={
            <>
              <ShiftButtons shift={shift} isBusy={isBusy} />
              <Button label="Edit reward" variant="plain" disabled={isBusy || !canApprove} onPress={editReward} />
            </>
          }
          buttons={
            <ButtonRow
              secondary={
                <Button label="Reject" variant="tinted" isDestructive disabled={isBusy} onPress={askToReject} />
              }
              main={
                <Button
                  label={isUnread ? 'Approve unread' : `Approve ${formatCents(rewardCents)}`}
                  disabled={!canApprove}
                  isBusy={isBusy}
                  onPress={approve}
                />
              }
            />
          }
        >
          <DeskLayout review={review} photos={photos} declined={declined} onDecline={onDecline} />
        </DeskFrame>
      )}
      {approval.subject ? (
        <ApprovalDialog
          key={`approval ${approval.key}`}
          {...approval.props}
          review={review}
          initialTerms={decision.terms}
          declinedNames={items.filter((_, at) => declined.includes(at)).map(({ productName }) => productName)}
          doubts={doubts}
          {...approval.subject}
          onApprove={approveFromDialog}
        />
      ) : null}
      {rejection.subject ? (
        <RejectDialog
          key={`rejection ${rejection.key}`}
          {...rejection.props}
          submission={submission}
          initialReason={rejection.subject.reason}
          initialPhotoKey={photos.chosenKey}
          onReject={decision.reject}
        />
      ) : null}
    </>
  );
}
