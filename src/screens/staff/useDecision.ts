import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { type UseFormReturn, useForm } from 'react-hook-form';
import { z } from 'zod';
import { useApproveMutation, useRejectMutation } from '../../store/api/reviewApi';
import { useAppDispatch } from '../../store/hooks';
import { toastShown } from '../../store/toastSlice';
import { centsToDecimal, formatCents } from '../../utils/domain/money';
import { typedAmountField } from '../../utils/domain/schemas/fields';
import type { Rejection, Review } from '../../utils/domain/schemas/review';
import { KIND_NAMES } from '../../utils/format/submissions';
import { hasCode, messageOf, showFailure } from '../shared/failures';
import { type Twin, twinsAmong } from './Comparison';

// The server holds the upper limit, and its refusal lands on this field.
const rewardSchema = z.object({ rewardCents: typedAmountField });

type Decision = {
  form: UseFormReturn<z.input<typeof rewardSchema>, unknown, z.output<typeof rewardSchema>>;
  /** The approved twins still to be compared, once the reviewer has asked to approve. */
  twinsToCompare: Twin[];
  /** Approves, unless a twin has yet to be compared. `differingId` is the one just found to be another receipt. */
  approve: (differingId?: string) => void;
  stopComparing: () => void;
  /** Resolves to the failure to show, if there is one. */
  reject: (rejection: Rejection) => Promise<unknown>;
};

export function useDecision({ submission, warnings }: Review, onDone: () => void): Decision {
  const { id } = submission;
  const kind = KIND_NAMES[submission.kind];
  const dispatch = useAppDispatch();
  const [sendApproval] = useApproveMutation();
  const [sendRejection] = useRejectMutation();
  const form = useForm({
    resolver: zodResolver(rewardSchema),
    defaultValues: { rewardCents: centsToDecimal(submission.rewardCents) },
  });
  /** The twins that the reviewer has found to differ. Null until an approval meets one. */
  const [differing, setDiffering] = useState<string[] | null>(null);

  function twinsBeyond(ids: string[]): Twin[] {
    return twinsAmong(warnings).filter(
      ({ blocksApproval, submissionId }) => blocksApproval && !ids.includes(submissionId),
    );
  }

  /** Leaves once the submission is settled, by this decision or an earlier one. Gives any other failure. */
  function settle(error: unknown, success: string): unknown {
    if (error && !hasCode(error, 'already_handled')) return error;
    dispatch(toastShown(messageOf(error) ?? success));
    onDone();
    return undefined;
  }

  async function approveFor(rewardCents: number, distinctFrom: string[]): Promise<void> {
    if (twinsBeyond(distinctFrom).length > 0) return setDiffering(distinctFrom);
    const { error } = await sendApproval({ id, rewardCents, distinctFrom });
    const failure = settle(error, `${kind} approved for ${formatCents(rewardCents)}`);
    if (!failure) return;
    // The review is fetched again after a refusal, and a twin that was approved meanwhile is then asked about.
    setDiffering(distinctFrom);
    showFailure(form, failure);
  }

  return {
    form,
    twinsToCompare: differing && submission.status === 'pending' ? twinsBeyond(differing) : [],
    approve(differingId) {
      const distinctFrom = [...(differing ?? []), ...(differingId ? [differingId] : [])];
      form.handleSubmit(({ rewardCents }) => approveFor(rewardCents, distinctFrom))();
    },
    stopComparing() {
      setDiffering(null);
      form.clearErrors('root');
    },
    reject: async (rejection) => settle((await sendRejection({ id, ...rejection })).error, `${kind} rejected`),
  };
}
