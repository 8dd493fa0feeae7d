import { useState } from 'react';
import { toFailure } from '../../../../store/api/failure';
import type { Rejection, Review } from '../../../../utils/domain/schemas/review';
import type { RejectReason } from '../../../../utils/domain/schemas/submissions';
import { hasCode } from '../../../shared/failures';
import { type Question, useQuestion } from '../../questions/useQuestion';
import type { Shift } from '../shift/useShift';
import type { LastTwin } from '../twins/LastTwinNotice';
import type { ApprovalField, TypedTerms } from './ApprovalDialog';
import type { TypedRejection } from './RejectDialog';
import { type Decision, type Terms, useDecision } from './useDecision';
import { hasFindings } from './verdict';

export type Deciding = {
  decision: Decision;
  approval: Question<{ focus?: ApprovalField; isUnread: boolean }, TypedTerms>;
  rejection: Question<{ reason?: RejectReason }, TypedRejection>;
  /** Why the last action failed, if it had no dialog to say so in. */
  failure: unknown;
  setFailure: (failure: unknown) => void;
  lastTwin: LastTwin | undefined;
  /** Approves at once, unless there is something to ask first. */
  approve: (wantsSecondLook?: boolean) => void;
  editReward: () => void;
  askToReject: (reason?: RejectReason) => void;
  approveFromDialog: (terms: Terms) => Promise<unknown>;
  rejectFromDialog: (rejection: Rejection) => Promise<unknown>;
  rejectLastTwin: Decision['reject'];
};

/** Which question stands between a press and its decision, and where a failure is shown. */
export function useDeciding(review: Review, shift: Shift): Deciding {
  const approval: Deciding['approval'] = useQuestion();
  const rejection: Deciding['rejection'] = useQuestion();
  const [failure, setFailure] = useState<unknown>();
  const [lastTwin, setLastTwin] = useState<LastTwin>();
  const decision = useDecision(review, {
    onUnanswered: shift.onUnanswered,
    onSettled(decided) {
      rejection.props.onClose();
      setLastTwin(undefined);
      shift.onSettled(decided);
    },
  });
  const { isAdjusted, isUnread } = decision;
  const askToApprove = (focus?: ApprovalField): void => approval.ask({ focus, isUnread });

  return {
    decision,
    approval,
    rejection,
    failure,
    setFailure,
    lastTwin,
    async approve(wantsSecondLook) {
      if (isAdjusted) return askToApprove('note');
      if (wantsSecondLook || isUnread || hasFindings(review)) return askToApprove();
      setFailure(undefined);
      setFailure(await decision.approve({ rewardCents: decision.terms.rewardCents }));
    },
    editReward: () => askToApprove('rewardCents'),
    askToReject: (reason) => rejection.ask({ reason }),
    async approveFromDialog(terms) {
      const error = await decision.approve(terms);
      // It closes, so that the second press of a double one cannot go on without the reading.
      const isRefusedUnread = hasCode(error, 'receipt_unread');
      setFailure(isRefusedUnread ? error : undefined);
      if (!error || isRefusedUnread || hasCode(error, 'possible_duplicate')) approval.props.onClose();
      return isRefusedUnread ? undefined : error;
    },
    async rejectFromDialog(reasons) {
      const error = await decision.reject(reasons);
      setFailure(undefined);
      setLastTwin(hasCode(error, 'twin_rejected') ? { rejection: reasons, refusal: toFailure(error) } : undefined);
      return error;
    },
    async rejectLastTwin(reasons, firstTwin) {
      // Any failure may follow a change to the twin, so the next Reject asks the server afresh.
      setLastTwin(undefined);
      setFailure(await decision.reject(reasons, firstTwin));
    },
  };
}
