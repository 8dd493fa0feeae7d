import { sql } from 'kysely';
import type { Claim } from '../../../../src/utils/domain/schemas/submissions';
import { receiptKeys } from '../../../../src/utils/domain/submissions/submissionPhotos';
import type { Trx } from '../../../platform/database/tables';
import { ApiError } from '../../../platform/http/apiError';
import { isOnePicture } from '../../reading/fingerprint/paper';
import { findReadPhotos } from '../../reading/stored/storedReadings';
import { findReadReceipt } from '../../reading/stored/storedReceipts';
import { duplicateReceipt, findRivals } from '../../submissions/duplicates/duplicateReceipts';
import { isOfDate, isReported } from '../../submissions/duplicates/repeatedShelfies';
import { type StoredSubmission, toSubmission } from '../../submissions/storedSubmissions';

export function photoInUse(): ApiError {
  return duplicateReceipt('Another claim now has this very photo. This one can be reopened once that is rejected.');
}

/** A pending twin is no obstacle, since whichever is approved first then blocks the other. One photo serves one claim. */
async function requireUnpaid(trx: Trx, claim: Claim): Promise<void> {
  const paper = await findReadReceipt(trx, receiptKeys(claim.receipt));
  if (!paper) return;
  const { twins, repeats } = await findRivals(trx, { userId: claim.userId, claim, paper, exceptId: claim.id });
  if ([...twins, ...repeats].some(({ status }) => status === 'approved')) {
    throw duplicateReceipt('Another claim for this receipt has been approved. Reopen that one first.');
  }
  for (const twin of twins) {
    const photos = [...(await findReadPhotos(trx, twin.receiptKeys)).values()];
    if (photos.some((photo) => paper.sections.some((own) => isOnePicture(own, photo)))) throw photoInUse();
  }
}

/** Refuses to bring back a rejected submission whose place another has taken. Call it under the owner's lock, first. */
export async function requireStillFree(trx: Trx, stored: StoredSubmission): Promise<void> {
  const submission = toSubmission(stored);
  if (submission.kind === 'claim') return requireUnpaid(trx, submission);
  const isOfDay = sql<boolean>`(${isOfDate(stored.submission.localDate)} or ${isOfDate(submission.firstSentOn)})`;
  if (await isReported(trx, { ...submission, exceptId: submission.id }, isOfDay)) {
    throw new ApiError('duplicate_shelfie', 'The shopper has reported this item again, at the same store that day.');
  }
}
