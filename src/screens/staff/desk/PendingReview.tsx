import type { ReactElement } from 'react';
import { Banner } from '../../../components/feedback/Banner';
import { Button } from '../../../components/ui/Button';
import { ButtonRow } from '../../../components/ui/ButtonRow';
import { formatCents } from '../../../utils/domain/money/money';
import type { Review } from '../../../utils/domain/schemas/review';
import { hasCode, messageOf } from '../../shared/failures';
import { useKeys } from '../keys/useKeys';
import type { TagProps } from '../Tag';
import { DeskFrame } from './DeskFrame';
import { DeskLayout } from './DeskLayout';
import { ApprovalDialog } from './decision/ApprovalDialog';
import { RejectDialog } from './decision/RejectDialog';
import { useDeciding } from './decision/useDeciding';
import { useHasBeenSeen } from './decision/useHasBeenSeen';
import { doubtsAbout } from './decision/verdict';
import { ITEMS_WITH_KEYS } from './facts/CheckedFacts';
import { useDeskPhotos, usePreloadedPhotos } from './photos/useDeskPhotos';
import { LOOKING_HINTS, ShiftButtons, shiftHints } from './shift/shiftActions';
import type { ReviewQuery } from './shift/useOpenReview';
import type { Shift } from './shift/useShift';
import { WaitNotice } from './shift/WaitNotice';
import { LastTwinNotice } from './twins/LastTwinNotice';
import { TwinQuestion } from './twins/TwinQuestion';

const PHOTO_MISSING: TagProps = { label: 'A photo failed to load', tone: 'red', icon: 'image' };

type PendingReviewProps = { review: Review; query: ReviewQuery; shift: Shift };

export function PendingReview({ review, query, shift }: PendingReviewProps): ReactElement {
  const { submission } = review;
  const photos = useDeskPhotos(submission);
  const loading = usePreloadedPhotos(submission);
  const isSeen = useHasBeenSeen(!query.isFetching && !query.error && (loading === 'loaded' || loading === 'failed'));
  const deciding = useDeciding(review, shift);
  const { decision, approval, rejection, failure, setFailure, lastTwin, approve, editReward, askToReject } = deciding;
  const { declined, isUnread } = decision;
  const { rewardCents } = decision.terms;
  const items = submission.kind === 'claim' ? submission.items : [];
  const doubts = [...doubtsAbout(review), ...(loading === 'failed' ? [PHOTO_MISSING] : [])];
  const isBusy = decision.isBusy || shift.phase.name === 'moving';
  const isAllDeclined = declined.length > 0 && declined.length === items.length;
  const [twin, ...laterTwins] = decision.twinsToCompare;

  // In a run of clean submissions the hand moves before the eye, so one that is not clean takes a second key.
  const approveByKey = (): void =>
    approve(doubts.length > 0 && !review.warnings.some(({ blocksApproval }) => blocksApproval));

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
  const question = lastTwin && !isBusy ? <LastTwinNotice {...lastTwin} onReject={deciding.rejectLastTwin} /> : null;
  const banner = problem ? <Banner tone="red" message={problem} /> : question;
  return (
    <>
      {twin && submission.kind === 'claim' ? (
        <TwinQuestion
          key={twin.submissionId}
          claim={submission}
          shopper={review.shopper}
          sale={review.sale}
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
            ...LOOKING_HINTS,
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
          onApprove={deciding.approveFromDialog}
        />
      ) : null}
      {rejection.subject ? (
        <RejectDialog
          key={`rejection ${rejection.key}`}
          {...rejection.props}
          submission={submission}
          initialReason={rejection.subject.reason}
          initialPhotoKey={photos.chosenKey}
          onReject={deciding.rejectFromDialog}
        />
      ) : null}
    </>
  );
}
