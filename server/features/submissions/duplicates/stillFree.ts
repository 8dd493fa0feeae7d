import { sql } from 'kysely';
import { addDays } from '../../../../src/utils/domain/calendarDate';
import type { Claim } from '../../../../src/utils/domain/schemas/submissions';
import { receiptKeys } from '../../../../src/utils/domain/submissions/submissionPhotos';
import type { Trx } from '../../../platform/database/tables';
import { ApiError } from '../../../platform/http/apiError';
import { findReadReceipt } from '../../reading/stored/storedReceipts';
import { type StoredSubmission, toSubmission } from '../storedSubmissions';
import { duplicateReceipt, findRivals } from './duplicateReceipts';
import { isReported } from './repeatedShelfies';

async function isClaimed(trx: Trx, claim: Claim): Promise<boolean> {
  const paper = await findReadReceipt(trx, receiptKeys(claim.receipt));
  if (!paper) return false;
  const { twins, repeats } = await findRivals(trx, { userId: claim.userId, claim, paper, exceptId: claim.id });
  return twins.length + repeats.length > 0;
}

/** Refuses to bring back a rejected submission whose place another has taken. Call it under the owner's lock, first. */
export async function requireStillFree(trx: Trx, stored: StoredSubmission): Promise<void> {
  const submission = toSubmission(stored);
  if (submission.kind === 'claim') {
    if (await isClaimed(trx, submission)) throw duplicateReceipt('Another claim has taken this receipt since.');
    return;
  }
  const { localDate } = stored.submission;
  const isOfDay = sql<boolean>`"localDate" = ${localDate} and "submittedAt" >= ${addDays(localDate, -1)}`;
  if (await isReported(trx, { ...submission, exceptId: submission.id }, isOfDay)) {
    throw new ApiError('duplicate_shelfie', 'The shopper has reported this item again, at the same store that day.');
  }
}
