import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { FormTextField } from '../../components/forms/FormTextField';
import { SubmissionFacts } from '../../components/submissions/SubmissionFacts';
import { spacing } from '../../components/theme/theme';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { ButtonRow } from '../../components/ui/ButtonRow';
import { Text } from '../../components/ui/Text';
import { useApproveMutation, useGetReviewQuery, useRejectMutation } from '../../store/api/reviewApi';
import { useAppDispatch } from '../../store/hooks';
import { toastShown } from '../../store/toastSlice';
import { formatMoment } from '../../utils/device/deviceDate';
import { centsToDecimal, formatCents, parseAmount } from '../../utils/domain/money';
import { typedAmountField } from '../../utils/domain/schemas/fields';
import type { Review, Warning } from '../../utils/domain/schemas/review';
import { KIND_NAMES, sentAt } from '../../utils/format/submissions';
import type { ScreenProps } from '../routes';
import { hasCode, messageOf, showFailure } from '../shared/failures';
import { recordOf, UnloadedRecord } from '../shared/UnloadedRecord';
import { ReaderFindings } from './ReaderFindings';
import { RejectDialog } from './RejectDialog';
import { ReviewLayout } from './ReviewLayout';
import { ReviewPhotos } from './ReviewPhotos';

const WARNING_TITLES: Record<Warning['code'], string> = {
  same_receipt: 'Same receipt',
  rejected_before: 'Rejected before',
  differs_from_barcode: 'Differs from the barcode photo',
  differs_from_date: 'Differs from the date photo',
  similar_receipt: 'Similar receipt',
  reused_photo: 'Reused photo',
  differs_from_receipt: 'Differs from the receipt',
  items_exceed_total: 'Items exceed the total',
};

// The server holds the upper limit, and its refusal lands on this field.
const rewardSchema = z.object({ rewardCents: typedAmountField });

function Summary({ review: { submission, shopperName, warnings } }: { review: Review }): ReactElement {
  // A warning comes once for each submission that it points to, often in the same words.
  const distinct = new Map(warnings.map(({ code, message }) => [message, code]));
  function titleOf(message: string, code: Warning['code']): string {
    const count = warnings.filter((warning) => warning.message === message).length;
    return count > 1 ? `${WARNING_TITLES[code]} (${count} times)` : WARNING_TITLES[code];
  }
  return (
    <View style={styles.summary}>
      <View>
        <Text role="heading" aria-level={2} variant="title" numberOfLines={2}>
          {KIND_NAMES[submission.kind]} from {shopperName ?? 'a shopper'}
        </Text>
        <Text variant="subhead" color="secondaryInk">
          Submitted {formatMoment(sentAt(submission))}
        </Text>
      </View>
      {[...distinct].map(([message, code]) => (
        <Banner key={message} tone="amber" title={titleOf(message, code)} message={message} />
      ))}
    </View>
  );
}

function Decision({ review, onDone }: { review: Review; onDone: () => void }): ReactElement {
  const { submission, maxRewardCents, reading } = review;
  const { id, status } = submission;
  const dispatch = useAppDispatch();
  const [approve] = useApproveMutation();
  const [reject] = useRejectMutation();
  const [isRejecting, setIsRejecting] = useState(false);
  const form = useForm({
    resolver: zodResolver(rewardSchema),
    defaultValues: { rewardCents: centsToDecimal(submission.rewardCents) },
  });
  const { errors, isSubmitting } = form.formState;
  const reward = parseAmount(form.watch('rewardCents'));
  const kind = KIND_NAMES[submission.kind];

  /** Returns to the queue once the submission is settled, by this decision or an earlier one. Gives any other failure. */
  function settle(error: unknown, success: string): unknown {
    if (error && !hasCode(error, 'already_handled')) return error;
    setIsRejecting(false);
    dispatch(toastShown(messageOf(error) ?? success));
    onDone();
    return undefined;
  }

  const confirmApproval = form.handleSubmit(async ({ rewardCents }) => {
    const { error } = await approve({ id, rewardCents });
    const failure = settle(error, `${kind} approved for ${formatCents(rewardCents)}`);
    if (failure) showFailure(form, failure);
  });

  const footer =
    status === 'pending' ? (
      <>
        {errors.root?.message ? <Banner tone="red" message={errors.root.message} /> : null}
        <ButtonRow
          secondary={
            <Button
              label="Reject"
              variant="tinted"
              isDestructive
              disabled={isSubmitting}
              onPress={() => setIsRejecting(true)}
            />
          }
          main={
            <Button
              label={reward.ok ? `Approve ${formatCents(reward.value)}` : 'Approve'}
              isBusy={isSubmitting}
              onPress={confirmApproval}
            />
          }
        />
      </>
    ) : (
      <>
        <Banner tone="grey" message={`This has already been ${status}. There is nothing left to decide.`} />
        <Button label="Back to the queue" onPress={onDone} />
      </>
    );

  const details = (
    <>
      <SubmissionFacts submission={submission} />
      {status === 'pending' ? (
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
      {submission.kind === 'claim' ? <ReaderFindings reading={reading} /> : null}
    </>
  );

  return (
    <>
      <ReviewLayout
        summary={<Summary review={review} />}
        photos={(height) => <ReviewPhotos review={review} height={height} />}
        details={details}
        footer={footer}
      />
      <RejectDialog
        isVisible={isRejecting}
        title={submission.kind === 'claim' ? 'Reject this claim?' : 'Reject this Shelfie?'}
        onReject={async (rejection) => settle((await reject({ id, ...rejection })).error, `${kind} rejected`)}
        onCancel={() => setIsRejecting(false)}
      />
    </>
  );
}

export function ReviewDetailScreen({ navigation, route }: ScreenProps<'ReviewDetail'>): ReactElement {
  const query = useGetReviewQuery(route.params.id);
  const review = recordOf(query);
  if (!review) return <UnloadedRecord query={query} />;
  // A slow answer must not close whatever the reviewer has opened since.
  return <Decision review={review} onDone={() => navigation.isFocused() && navigation.goBack()} />;
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md },
});
