import type { Revised } from '../../../../src/utils/domain/schemas/review';
import type { Claim } from '../../../../src/utils/domain/schemas/submissions';
import { receiptKeys } from '../../../../src/utils/domain/submissionPhotos';
import type { Trx } from '../../../platform/database/tables';
import { ApiError } from '../../../platform/http/apiError';
import { moveToFront } from '../../reading/queue';
import { findReadReceipt } from '../../reading/stored/storedReceipts';
import { lockTwins } from '../../submissions/duplicates/twins';
import { soughtReceipt, twinWarnings } from '../warnings/twinWarnings';

type Settle = () => Promise<Revised>;

/** Under the owner's lock. Of two twins approved at once, the second waits here and then sees the first. */
export async function approveClaim(trx: Trx, claim: Claim, distinctFrom: string[], settle: Settle): Promise<Revised> {
  const receipt = await findReadReceipt(trx, receiptKeys(claim.receipt));
  if (!receipt) return settle();
  await lockTwins(trx, soughtReceipt(claim, receipt));
  // Before the search, so that a claim that was already decided is refused as that.
  const approved = await settle();

  const twins = await twinWarnings(trx, claim, receipt);
  if (twins.some(({ blocksApproval, submissionId = '' }) => blocksApproval && !distinctFrom.includes(submissionId))) {
    throw new ApiError(
      'possible_duplicate',
      'An approved claim may show this same receipt. Compare the two, and approve this one only if they differ.',
    );
  }
  if (!receipt.fingerprint) await moveToFront(trx, claim.id);
  return approved;
}
