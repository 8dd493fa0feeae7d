import type { ReactElement } from 'react';
import { Banner } from '../../../components/feedback/Banner';
import { Button } from '../../../components/ui/Button';
import { lookOf } from '../../../components/ui/StatusBadge';
import { formatMoment } from '../../../utils/device/deviceDate';
import { formatCents } from '../../../utils/domain/money/money';
import type { Review } from '../../../utils/domain/schemas/review';
import { rejectReasonName } from '../../../utils/format/rejectReasons';
import { type Reopenable, ReopenDialog } from '../questions/ReopenDialog';
import { useQuestion } from '../questions/useQuestion';
import { nameOf } from '../wording';
import { DeskFrame } from './DeskFrame';
import { DeskLayout } from './DeskLayout';
import { useDeskPhotos } from './photos/useDeskPhotos';
import { LOOKING_HINTS, ShiftButtons, shiftHints } from './shift/shiftActions';
import type { Shift } from './shift/useShift';

function Outcome({ review: { submission, decidedBy } }: { review: Review }): ReactElement {
  const { status, rewardCents, reviewedAt, rejectReason, rejectNote, approvalNote } = submission;
  if (status === 'pending') {
    const message = 'This account is linked to your own, so another reviewer has to decide.';
    return <Banner tone="grey" icon="slash" message={message} />;
  }
  const { label, tone } = lookOf(status);
  const title = rejectReason
    ? `${label}: ${rejectReasonName(rejectReason)}`
    : `${label} for ${formatCents(rewardCents)}`;
  const who = [decidedBy && `By ${nameOf(decidedBy)}`, reviewedAt && formatMoment(reviewedAt)]
    .filter(Boolean)
    .join(', ');
  return <Banner tone={tone} isAlert={false} title={title} message={`${who}. ${rejectNote ?? approvalNote ?? ''}`} />;
}

/** A submission that has been decided, or that this reviewer may not decide. */
export function ClosedReview({ review, shift }: { review: Review; shift: Shift }): ReactElement {
  const { submission, revision, canDecide, shopper } = review;
  const photos = useDeskPhotos(submission);
  const reopening = useQuestion<Reopenable>();
  const isBusy = shift.phase.name === 'moving';
  const canReopen = canDecide && submission.status !== 'pending';
  const items = submission.kind === 'claim' ? submission.items : [submission];
  const products = { productName: items[0]?.productName ?? '', itemCount: items.length };
  return (
    <DeskFrame
      notice={<Outcome review={review} />}
      hints={[...shiftHints(shift), ...LOOKING_HINTS]}
      lesserButtons={<ShiftButtons shift={shift} isBusy={isBusy} />}
      buttons={
        canReopen && (
          <Button
            label="Reopen"
            icon="rotate-ccw"
            variant="tinted"
            disabled={isBusy}
            onPress={() => reopening.ask({ ...submission, ...products, revision, shopper })}
          />
        )
      }
    >
      <DeskLayout review={review} photos={photos} declined={[]} />
      {reopening.subject ? <ReopenDialog key={reopening.key} {...reopening.props} decided={reopening.subject} /> : null}
    </DeskFrame>
  );
}
