import { useState } from 'react';
import { toFailure } from '../../../../store/api/failure';
import { useApproveMutation, useRejectMutation } from '../../../../store/api/reviewApi';
import { toastShown } from '../../../../store/appWide/toastSlice';
import { useAppDispatch } from '../../../../store/hooks';
import { formatCents } from '../../../../utils/domain/money/money';
import type { Rejection, Review, Revised } from '../../../../utils/domain/schemas/review';
import { KIND_NAMES } from '../../../../utils/format/submissions';
import { hasCode, messageOf } from '../../../shared/failures';
import { useReopening } from '../../questions/useReopening';
import type { Shift } from '../shift/useShift';
import { type Twin, twinsAmong } from '../twins/Comparison';

export type Terms = { rewardCents: number; note?: string };

/** Each action resolves to the failure to show, if there is one. */
export type Decision = {
  declined: number[];
  toggleDeclined: (itemIndex: number) => void;
  /** What the items that are not declined earn, or what was entered before a twin came in between. */
  terms: Terms;
  /** Whether the terms are other than the shopper claimed. */
  isAdjusted: boolean;
  /** The server has said that it could not read the receipt. Any approval from here on goes on without that. */
  isUnread: boolean;
  isBusy: boolean;
  approve: (terms: Terms) => Promise<unknown>;
  /** Given the twin that came first, it reopens that beforehand. */
  reject: (rejection: Rejection, firstTwin?: { id: string; revision: number }) => Promise<unknown>;
  twinsToCompare: Twin[];
  /** Goes on with the approval, the reviewer having found this twin to be another receipt. */
  passTwin: (twin: Twin) => Promise<unknown>;
  stopComparing: () => void;
};

export function useDecision(
  review: Review,
  { onSettled, onUnanswered }: Pick<Shift, 'onSettled' | 'onUnanswered'>,
): Decision {
  const { submission, warnings, revision } = review;
  const { id } = submission;
  const kind = KIND_NAMES[submission.kind];
  const dispatch = useAppDispatch();
  const [sendApproval, approval] = useApproveMutation();
  const [sendRejection, rejection] = useRejectMutation();
  const { reopen, isReopening } = useReopening();
  const [declined, setDeclined] = useState<number[]>([]);
  const [entered, setEntered] = useState<Partial<Terms>>({});
  // The twins found to differ so far, while an approval waits for the rest to be compared.
  const [passed, setPassed] = useState<string[] | null>(null);
  const [isUnread, setIsUnread] = useState(false);

  function twinsBeyond(ids: string[]): Twin[] {
    return twinsAmong(warnings).filter(
      ({ blocksApproval, submissionId }) => blocksApproval && !ids.includes(submissionId),
    );
  }

  function settle({ data, error }: { data?: Revised; error?: unknown }, success: string): unknown {
    if (error && toFailure(error).isTemporary) onUnanswered();
    if (error && !hasCode(error, 'already_handled')) return error;
    dispatch(toastShown(messageOf(error) ?? success));
    onSettled(data);
    return undefined;
  }

  async function approve(terms: Terms, distinctFrom: string[] = []): Promise<unknown> {
    function compare(): void {
      setEntered(terms);
      setPassed(distinctFrom);
    }
    if (twinsBeyond(distinctFrom).length > 0) return compare();
    const result = await sendApproval({
      id,
      revision,
      ...terms,
      declinedItems: declined,
      distinctFrom,
      despiteUnread: isUnread,
    });
    if (hasCode(result.error, 'receipt_unread')) {
      setEntered(terms);
      setIsUnread(true);
    }
    // The review is fetched again after a refusal, and a twin that was approved meanwhile is then asked about.
    if (hasCode(result.error, 'possible_duplicate')) compare();
    // A failure that may pass leaves the question for another try.
    else if (result.error && !toFailure(result.error).isTemporary) setPassed(null);
    return settle(result, `${kind} approved for ${formatCents(terms.rewardCents)}`);
  }

  const items = submission.kind === 'claim' ? submission.items : [];
  const earned = declined.reduce((cents, index) => cents - (items[index]?.rewardCents ?? 0), submission.rewardCents);
  const terms = { rewardCents: earned, ...entered };
  return {
    declined,
    toggleDeclined(index) {
      setDeclined(declined.includes(index) ? declined.filter((other) => other !== index) : [...declined, index]);
      // A reward that was entered for other items no longer holds.
      setEntered({ note: entered.note });
      setPassed(null);
    },
    terms,
    isAdjusted: declined.length > 0 || terms.rewardCents !== submission.rewardCents,
    isUnread,
    isBusy: approval.isLoading || rejection.isLoading || isReopening,
    approve,
    async reject(reasons, firstTwin) {
      const refusal = firstTwin && (await reopen({ ...firstTwin, kind: 'claim' }));
      const success = `${kind} rejected${firstTwin ? ', and the first one reopened' : ''}`;
      return refusal ?? settle(await sendRejection({ ...reasons, id, revision }), success);
    },
    twinsToCompare: passed ? twinsBeyond(passed) : [],
    passTwin: async ({ submissionId }) => passed && approve(terms, [...passed, submissionId]),
    stopComparing: () => setPassed(null),
  };
}
