import type { Approval, Revised } from '../../../../src/utils/domain/schemas/review';
import type { Claim } from '../../../../src/utils/domain/schemas/submissions';
import { receiptKeys } from '../../../../src/utils/domain/submissions/submissionPhotos';
import type { Trx } from '../../../platform/database/tables';
import { ApiError } from '../../../platform/http/apiError';
import { stageJobs, URGENT_TURN } from '../../../platform/jobs/jobs';
import { findReadReceipt } from '../../reading/stored/storedReceipts';
import { lockTwins } from '../../submissions/duplicates/twins';
import { soughtReceipt, twinWarnings } from '../warnings/twinWarnings';

type Settle = (isUnread: boolean) => Promise<Revised>;

/** Under the owner's lock. Of two twins approved at once, the second waits here and then sees the first. */
export async function approveClaim(
  trx: Trx,
  claim: Claim,
  { distinctFrom = [], despiteUnread = false }: Approval,
  settle: Settle,
  now: Date,
): Promise<Revised> {
  const receipt = await findReadReceipt(trx, receiptKeys(claim.receipt));
  if (receipt) await lockTwins(trx, soughtReceipt(claim, receipt), 'approving');
  const isUnread = !receipt?.receipt;
  // Before the refusals, so that a claim that was already decided is refused as that.
  const approved = await settle(isUnread);
  const twins = receipt ? await twinWarnings(trx, claim, receipt) : [];
  if (twins.some(({ blocksApproval, submissionId = '' }) => blocksApproval && !distinctFrom.includes(submissionId))) {
    throw new ApiError(
      'possible_duplicate',
      'An approved claim may show this same receipt. Compare the two, and approve this one only if they differ.',
    );
  }
  if (!isUnread) return approved;
  if (!despiteUnread) {
    throw new ApiError(
      'receipt_unread',
      'This receipt has not been read, so it could not be compared with those that have been paid. Nothing was approved.',
    );
  }
  // Its twins cannot be recognised until it is read.
  await stageJobs(trx, [{ kind: 'read', subject: claim.id, userId: claim.userId, turn: URGENT_TURN }], now);
  return approved;
}
