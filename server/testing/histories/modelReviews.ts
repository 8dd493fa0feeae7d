import type { ModelShopper } from './modelShopper';
import { type ModelProgram, type ModelSubmission, TERMS, total, type Verdict } from './moneyModel';

export function approvalVerdict(
  { items, status, rewardCents }: ModelSubmission,
  declined: number[],
  grantedCents: number,
  program: ModelProgram,
): Verdict {
  const accepted = items.filter((_item, index) => !declined.includes(index));
  const mostCents = total(accepted.map(({ quantity }) => quantity)) * TERMS.rewardCapCents;
  if (accepted.length === 0 || declined.some((index) => index >= items.length) || grantedCents > mostCents)
    return 'invalid';
  return status === 'pending' ? program.budgetVerdict(grantedCents - rewardCents) : 'already_handled';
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
  if (status === 'rejected') return owner.duplicateCode(submission, program) ?? program.budgetVerdict(submittedCents);
  if (status !== 'approved' || !isStillAvailable(submission, owner)) return 'already_handled';
  return program.budgetVerdict(submittedCents - rewardCents);
}
