import { type ReactElement, useState } from 'react';
import { FormTextField } from '../../components/forms/FormTextField';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { ButtonRow } from '../../components/ui/ButtonRow';
import { Group } from '../../components/ui/Group';
import { FactRow } from '../../components/ui/Row';
import { lookOf } from '../../components/ui/StatusBadge';
import { useGetReviewQuery } from '../../store/api/reviewApi';
import { formatCents, parseAmount } from '../../utils/domain/money';
import type { Review } from '../../utils/domain/schemas/review';
import type { RejectReason } from '../../utils/domain/schemas/submissions';
import type { ScreenProps } from '../routes';
import { recordOf, UnloadedRecord } from '../shared/UnloadedRecord';
import { useRefreshOnReturn } from '../shared/useRefreshOnReturn';
import { CheckedFacts } from './CheckedFacts';
import { RejectDialog } from './RejectDialog';
import { ReviewLayout } from './ReviewLayout';
import { TwinQuestion } from './TwinQuestion';
import { useDecision } from './useDecision';
import type { ShowPhoto } from './useReviewPhotos';

const READING_POLL_MS = 3_000;

function ReceiptLinesRead({ reading }: Pick<Review, 'reading'>): ReactElement | null {
  if (!reading?.lines.length) return null;
  return (
    <Group title="Lines read from the receipt">
      {reading.lines.map(({ name, priceCents, quantity }, index) => (
        <FactRow key={index} label={name} value={`${quantity > 1 ? `${quantity} × ` : ''}${formatCents(priceCents)}`} />
      ))}
    </Group>
  );
}

type LoadedReviewProps = { review: Review; backLabel: string; onDone: () => void };

function LoadedReview({ review, backLabel, onDone }: LoadedReviewProps): ReactElement {
  const { submission, maxRewardCents, reading } = review;
  const isPending = submission.status === 'pending';
  const [rejecting, setRejecting] = useState<{ isOpen: boolean; reason?: RejectReason }>({ isOpen: false });
  const closeRejection = (): void => setRejecting({ ...rejecting, isOpen: false });
  const { form, twinsToCompare, approve, stopComparing, reject } = useDecision(review, () => {
    closeRejection();
    onDone();
  });
  const { errors, isSubmitting } = form.formState;
  const reward = parseAmount(form.watch('rewardCents'));
  const [twin, ...laterTwins] = twinsToCompare;

  const footer = isPending ? (
    <>
      {errors.root?.message ? <Banner tone="red" message={errors.root.message} /> : null}
      <ButtonRow
        secondary={
          <Button
            label="Reject"
            variant="tinted"
            isDestructive
            disabled={isSubmitting}
            onPress={() => setRejecting({ isOpen: true })}
          />
        }
        main={
          <Button
            label={reward.ok ? `Approve ${formatCents(reward.value)}` : 'Approve'}
            isBusy={isSubmitting}
            onPress={approve}
          />
        }
      />
    </>
  ) : (
    <>
      <Banner
        tone="grey"
        message={`This has already been ${lookOf(submission.status).label.toLowerCase()}. There is nothing left to decide.`}
      />
      <Button label={backLabel} onPress={onDone} />
    </>
  );

  const details = (onShow: ShowPhoto): ReactElement => (
    <>
      <CheckedFacts review={review} onShow={onShow} />
      {isPending ? (
        <FormTextField
          control={form.control}
          name="rewardCents"
          label="Reward"
          hint={`From $0.00 to ${formatCents(maxRewardCents)}.`}
          prefix="$"
          inputMode="decimal"
          selectTextOnFocus
        />
      ) : null}
      <ReceiptLinesRead reading={reading} />
    </>
  );

  return (
    <>
      {twin && submission.kind === 'claim' ? (
        <TwinQuestion
          key={twin.submissionId}
          claim={submission}
          twin={twin}
          moreCount={laterTwins.length}
          isBusy={isSubmitting}
          onDiffer={() => approve(twin.submissionId)}
          onSame={() => setRejecting({ isOpen: true, reason: 'duplicate' })}
          onCancel={stopComparing}
        />
      ) : (
        <ReviewLayout review={review} details={details} footer={footer} />
      )}
      <RejectDialog
        key={rejecting.reason}
        isVisible={rejecting.isOpen}
        title={submission.kind === 'claim' ? 'Reject this claim?' : 'Reject this Shelfie?'}
        initialReason={rejecting.reason}
        onReject={reject}
        onCancel={closeRejection}
      />
    </>
  );
}

export function ReviewDetailScreen({ navigation, route }: ScreenProps<'ReviewDetail'>): ReactElement {
  const [isPolling, setIsPolling] = useState(false);
  const query = useGetReviewQuery(route.params.id, { pollingInterval: isPolling ? READING_POLL_MS : 0 });
  // The other submission of a warning may have been decided meanwhile.
  useRefreshOnReturn(query.refetch);
  const review = recordOf(query);
  if (isPolling !== Boolean(review?.stillReading)) setIsPolling(!isPolling);
  if (!review) return <UnloadedRecord query={query} />;

  const isOverAnother = navigation.getState().routes.find(({ name }) => name === route.name)?.key !== route.key;
  return (
    <LoadedReview
      review={review}
      backLabel={isOverAnother ? 'Go back' : 'Back to the queue'}
      // A slow answer must not close whatever the reviewer has opened since.
      onDone={() => navigation.isFocused() && navigation.goBack()}
    />
  );
}
