import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Banner } from '../../../../components/feedback/Banner';
import { Dialog } from '../../../../components/feedback/Dialog';
import { FormTextField } from '../../../../components/forms/FormTextField';
import { centsToDecimal, formatCents, parseAmount } from '../../../../utils/domain/money/money';
import { typedAmountField } from '../../../../utils/domain/schemas/fields';
import type { Review } from '../../../../utils/domain/schemas/review';
import { nounOf } from '../../../../utils/domain/wording/submissionWording';
import { showFailure } from '../../../shared/failures';
import { KeyHints } from '../../keys/KeyHints';
import { HAS_KEYS, useKeys } from '../../keys/useKeys';
import { type TagProps, Tags } from '../../Tag';
import type { QuestionProps } from '../../useQuestion';
import { SUBMITS_ON_ENTER, useFirstFocus } from './dialogFields';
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

type ApprovalDialogProps = QuestionProps & {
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
  const { review, initialTerms, declinedNames, doubts, isUnread, focus, onApprove, isVisible, onClose } = props;
  const { submission, maxRewardCents } = review;
  const hasDeclined = declinedNames.length > 0;
  const form = useForm({
    resolver: zodResolver(termsSchema(submission.rewardCents, hasDeclined)),
    defaultValues: { rewardCents: centsToDecimal(initialTerms.rewardCents), note: initialTerms.note ?? '' },
  });
  const { errors, isSubmitting } = form.formState;
  const reward = parseAmount(form.watch('rewardCents'));
  const needsNote = hasDeclined || (reward.ok && reward.value < submission.rewardCents);
  // The server's figure is for all the items.
  const most = hasDeclined ? '' : ` The most is ${formatCents(maxRewardCents)}.`;
  useFirstFocus(form, focus);

  const submit = form.handleSubmit(async (terms) => {
    const error = await onApprove({ rewardCents: terms.rewardCents, note: needsNote ? terms.note : undefined });
    if (error) showFailure(form, error);
  });
  const approve = (): unknown => isVisible && !isSubmitting && submit();
  useKeys(isVisible && { Enter: { press: approve } }, 'dialog');

  return (
    <Dialog
      isVisible={isVisible}
      title={isUnread ? 'Approve without a reading?' : `Approve this ${nounOf(submission)}?`}
      message={hasDeclined ? `Declined: ${declinedNames.join(', ')}.` : undefined}
      confirmLabel={reward.ok ? `Approve ${formatCents(reward.value)}` : 'Approve'}
      isBusy={isSubmitting}
      error={errors.root?.message}
      onConfirm={approve}
      onCancel={onClose}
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
      {needsNote ? (
        <FormTextField
          control={form.control}
          name="note"
          label="Note to the shopper"
          hint="Say why the reward is lower."
          {...SUBMITS_ON_ENTER}
          onSubmitEditing={approve}
        />
      ) : null}
      <KeyHints
        hints={[
          ['Enter', 'Approve'],
          ['Esc', 'Cancel'],
        ]}
      />
    </Dialog>
  );
}
