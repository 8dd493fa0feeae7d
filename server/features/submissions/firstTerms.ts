import type { RewardTerms } from '../../../src/utils/domain/schemas/program';
import type { Db, Row } from '../../platform/database/tables';
import { comparePapers, type Paper, type Purchase } from '../reading/fingerprint/paper';
import { findReadReceipt } from '../reading/stored/storedReceipts';
import { findStored, receiptKeysIn, rewardTermsIn } from './storedSubmissions';

type Receipt = Purchase & { paper: Paper };

/** Where no photo shows it, the typed date and total do, since the reviewer holds those to the new photo. */
async function isPaperOf(db: Db, earlier: Row<'submissions'>, receipt: Receipt): Promise<boolean> {
  const { paper, purchaseDate, totalCents } = receipt;
  if (purchaseDate > earlier.localDate) return false;
  const isTypedAlike = purchaseDate === earlier.purchaseDate && totalCents === earlier.totalCents;
  const earlierPaper = await findReadReceipt(db, receiptKeysIn(earlier));
  if (!earlierPaper) return isTypedAlike;
  // Every section, so that an old photo cannot vouch for another receipt beside it.
  const isShown = paper.sections.every((section) => {
    const { likeness } = comparePapers({ fingerprint: section.fingerprint, sections: [section] }, earlierPaper);
    return likeness === 'same' || likeness === 'likely';
  });
  return isShown || (isTypedAlike && comparePapers(paper, earlierPaper).likeness !== 'different');
}

/**
 * The terms that stood when this paper was first sent, as the claim with this id or one that it follows. A claim that
 * only inherited its terms passes none on, or a row of small changes could carry them over to another receipt.
 */
export async function findFirstTerms(db: Db, id: string | null, receipt: Receipt): Promise<RewardTerms | null> {
  const earlier = id && (await findStored(db, id))?.submission;
  if (!earlier) return null;
  const first = await findFirstTerms(db, earlier.replaces, receipt);
  if (first || earlier.hasEarlierTerms) return first;
  return (await isPaperOf(db, earlier, receipt)) ? rewardTermsIn(earlier) : null;
}
