import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Banner } from '../../../../components/feedback/Banner';
import { FormTextField } from '../../../../components/forms/FormTextField';
import { centsToDecimal, formatCents, parseAmount } from '../../../../utils/domain/money/money';
import { typedAmountField } from '../../../../utils/domain/schemas/fields';
import type { Review } from '../../../../utils/domain/schemas/review';
import { nounOf } from '../../../../utils/domain/wording/submissionWording';
import { showFailure } from '../../../shared/failures';
import { HAS_KEYS } from '../../keys/useKeys';
import { SUBMITS_ON_ENTER, useFirstFocus } from '../../questions/dialogFields';
import { KeyedDialog } from '../../questions/KeyedDialog';
import type { QuestionProps } from '../../questions/useQuestion';
import { type TagProps, Tags } from '../../Tag';
import type { Terms } from './useDecision';

const UNREAD_MESSAGE =
  'The receipt could not be read, so a second photo of a paid receipt would not be noticed. It is safer to try again later.';

// The server holds the limits, and its refusals land on these fields.
function termsSchema(submittedCents: number, hasDeclined: boolean) {
  return z
    .object({ rewardCents: typedAmountField, note: z.string().trim() })
    .refine(({ rewardCents, note }) => note !== '' || (rewardCents >= submittedCents && !hasDeclined), {
      path: ['note'],
      error: 'Add a note that tells the shopper why the reward is lower.',
    });
}

export type ApprovalField = 'rewardCents' | 'note';

/** A note, the reward that it explains, and the reward that the dialog had offered. */
export type TypedTerms = { note: string; rewardCents: string; offeredCents: number };

type ApprovalDialogProps = QuestionProps<TypedTerms> & {
  review: Review;
  initialTerms: Terms;
  declinedNames: string[];
  doubts: TagProps[];
  isUnread: boolean;
  /** The field that the reviewer came to fill. */
  focus?: ApprovalField;
  /** Resolves to the failure to show, if there is one. */
  onApprove: (terms: Terms) => Promise<unknown>;
};

/** For an approval that takes a second look, another reward, or a note. */
export function ApprovalDialog(props: ApprovalDialogProps): ReactElement {
  const { review, initialTerms, declinedNames, doubts, isUnread, focus, onApprove, typed, isVisible, onClose } = props;
  const { submission, maxRewardCents } = review;
  const hasDeclined = declinedNames.length > 0;
  const offeredCents = initialTerms.rewardCents;
  // Approve has named its amount, so only Edit reward returns to one that was typed and cancelled.
  const typedReward = focus === 'rewardCents' && typed?.offeredCents === offeredCents && typed.rewardCents;
  const form = useForm({
    resolver: zodResolver(termsSchema(submission.rewardCents, hasDeclined)),
    defaultValues: {
      rewardCents: typedReward || centsToDecimal(offeredCents),
      note: typed?.note ?? initialTerms.note ?? '',
    },
  });
  const { errors, isSubmitting } = form.formState;
  const reward = parseAmount(form.watch('rewardCents'));
  const needsNote = hasDeclined || (reward.ok && reward.value < submission.rewardCents);
  const takesNote = needsNote || (reward.ok && reward.value > submission.rewardCents);
  // The server's figure is for all the items.
  const most = hasDeclined ? '' : ` The most is ${formatCents(maxRewardCents)}.`;
  useFirstFocus(form, focus);

  const submit = form.handleSubmit(async (terms) => {
    const error = await onApprove({ rewardCents: terms.rewardCents, note: (takesNote && terms.note) || undefined });
    if (error) showFailure(form, error);
  });
  const approve = (): unknown => isVisible && !isSubmitting && submit();
  const cancel = (): void => onClose(form.getValues('note').trim() ? { ...form.getValues(), offeredCents } : undefined);

  return (
    <KeyedDialog
      isVisible={isVisible}
      title={isUnread ? 'Approve without a reading?' : `Approve this ${nounOf(submission)}?`}
      message={hasDeclined ? `Declined: ${declinedNames.join(', ')}.` : undefined}
      confirmLabel={reward.ok ? `Approve ${formatCents(reward.value)}` : 'Approve'}
      isBusy={isSubmitting}
      error={errors.root?.message}
      onConfirm={approve}
      onCancel={cancel}
    >
      {isUnread ? <Banner tone="amber" message={UNREAD_MESSAGE} /> : null}
      {doubts.length > 0 ? <Tags tags={doubts} /> : null}
      <FormTextField
        control={form.control}
        name="rewardCents"
        label="Reward"
        hint={`${formatCents(submission.rewardCents)} was claimed.${most}`}
        prefix="$"
        inputMode="decimal"
        // A browser would select a moment after the focus, over a first digit typed quickly.
        selectTextOnFocus={!HAS_KEYS}
        onSubmitEditing={approve}
      />
      {takesNote ? (
        <FormTextField
          control={form.control}
          name="note"
          label="Note to the shopper"
          hint={needsNote ? 'Say why the reward is lower.' : 'Optional. Say why the reward is higher.'}
          {...SUBMITS_ON_ENTER}
          onSubmitEditing={approve}
        />
      ) : null}
    </KeyedDialog>
  );
}
