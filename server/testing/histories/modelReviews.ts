import type { ModelShopper } from './modelShopper';
import { type ModelProgram, type ModelSubmission, total, type Verdict } from './moneyModel';

export function approvalVerdict(
  submission: ModelSubmission,
  declined: number[],
  grantedCents: number,
  program: ModelProgram,
  despiteUnread: boolean,
): Verdict {
  const { items, status, rewardCents } = submission;
  const accepted = items.filter((_item, index) => !declined.includes(index));
  const capCents = total(accepted.map(({ quantity }) => quantity)) * program.prices.rewardCapCents;
  const mostCents = Math.max(capCents, total(accepted.map((item) => item.rewardCents)));
  if (accepted.length === 0 || declined.some((index) => index >= items.length) || grantedCents > mostCents)
    return 'invalid';
  if (status === 'pending' && program.twinOf(submission)?.status === 'approved') return 'possible_duplicate';
  if (status === 'pending' && submission.isUnreadable && !despiteUnread) return 'receipt_unread';
  const addedCents = grantedCents - rewardCents - program.repaidCents(submission, grantedCents);
  return status === 'pending' ? program.budgetVerdict(addedCents) : 'already_handled';
}

/** `asks` for a rejection as a duplicate that does not say to go on. */
export function rejectionVerdict(submission: ModelSubmission, program: ModelProgram, asks: boolean): Verdict {
  if (submission.status !== 'pending') return 'already_handled';
  const twin = program.twinOf(submission);
  return asks && twin?.status === 'rejected' && !twin.isCorrected ? 'twin_rejected' : 'ok';
}

/** A withdrawal takes the whole balance, so it takes the money of every approval before it. */
function isStillAvailable({ rewardCents, decidedAt = '' }: ModelSubmission, owner: ModelShopper): boolean {
  const wasWithdrawn = owner.payouts.some(
    ({ status, createdAt = '' }) => status !== 'failed' && createdAt >= decidedAt,
  );
  return rewardCents === 0 || (!wasWithdrawn && owner.availableCents >= rewardCents);
}

export function reopeningVerdict(submission: ModelSubmission, owner: ModelShopper, program: ModelProgram): Verdict {
  const { status, items, rewardCents, isCorrected } = submission;
  const submittedCents = total(items.map((item) => item.rewardCents));
  if (owner.state !== 'open' || isCorrected) return 'already_handled';
  if (status === 'rejected' && program.twinOf(submission)?.status === 'approved') return 'duplicate_receipt';
  if (status === 'rejected') return owner.duplicateCode(submission, program) ?? program.budgetVerdict(submittedCents);
  if (status !== 'approved' || !isStillAvailable(submission, owner)) return 'already_handled';
  return program.budgetVerdict(submittedCents - rewardCents);
}
