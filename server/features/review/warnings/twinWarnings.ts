import { formatDate } from '../../../../src/utils/domain/calendarDate';
import type { Warning } from '../../../../src/utils/domain/schemas/review';
import type { Claim } from '../../../../src/utils/domain/schemas/submissions';
import { isSameStore } from '../../../../src/utils/domain/submissions/storeName';
import type { Db } from '../../../platform/database/tables';
import { printedPurchases } from '../../reading/fingerprint/paper';
import { receiptFields } from '../../reading/receiptReading';
import type { ReadReceipt } from '../../reading/stored/storedReceipts';
import { findLookAlikesAndPaid } from '../../submissions/duplicates/paidReceipts';
import type { LookAlike, SoughtReceipt } from '../../submissions/duplicates/twins';
import { findReplaced, findVersions } from '../../submissions/replacing';
import { firstSentAt, type Versions } from './sendingOrder';

/** What was read counts as well as what was typed, since whoever sends a receipt twice types something else. */
export function soughtReceipt({ id, receipt, items }: Claim, paper: ReadReceipt): SoughtReceipt {
  const { purchaseDate, totalCents } = receiptFields(paper);
  const read = purchaseDate && totalCents ? [{ purchaseDate, totalCents }] : [];
  return {
    paper,
    claimId: id,
    purchases: [receipt, ...read, ...(paper.bedrock ? printedPurchases(paper.receipt) : [])],
    upcs: items.flatMap(({ upc }) => upc ?? []),
  };
}

function describe(claim: Claim, storeNames: string[], other: LookAlike): Pick<Warning, 'code' | 'message'> | null {
  const whose = other.userId === claim.userId ? 'This shopper has another' : 'Another shopper has a';
  if (other.likeness === 'same' || other.likeness === 'likely') {
    const shows = other.likeness === 'same' ? 'shows' : 'seems to show';
    const code = other.status === 'rejected' ? 'rejected_before' : 'same_receipt';
    return { code, message: `${whose} claim, ${other.status}, that ${shows} the same paper receipt.` };
  }
  if (other.status === 'rejected') return null;
  const similar = (how: string) => ({
    code: 'similar_receipt' as const,
    message: `${whose} claim, ${other.status}, ${how}.`,
  });
  const sharesStore = storeNames.some((name) => isSameStore(name, other.storeName));
  const sharesPurchase = other.likeness === 'unknown' && (other.sharesPurchase || other.printsPurchase);
  if (sharesPurchase && (other.sharesItem || sharesStore))
    return similar('with this date and total, and the same store or an item in common');
  // A few lines match a stranger's by chance, so something else has to tie the two claims.
  const sharesTrip = sharesStore && other.purchaseDate === claim.receipt.purchaseDate;
  const isTied = other.sharesItem || other.userId === claim.userId || sharesTrip;
  return other.sharesLines && isTied ? similar('whose lines may be part of the same paper receipt') : null;
}

/** A rejected claim that came later is this one's copy. If it was rejected as that, it says nothing against this one. */
async function inOrderSent(db: Db, own: Versions, warning: Warning): Promise<Warning[]> {
  if (warning.code !== 'rejected_before') return [warning];
  const [other, ...replaced] = await findVersions(db, warning.submissionId ?? null);
  const isCopy = other && firstSentAt([other, ...replaced], warning.otherPhotoKey) > firstSentAt(own, warning.photoKey);
  if (!isCopy) return [warning];
  return other.rejectReason === 'duplicate' ? [] : [{ ...warning, code: 'copy_rejected' }];
}

/** One for each other claim that may show this claim's paper, approved ones first. */
export async function twinWarnings(db: Db, claim: Claim, paper: ReadReceipt): Promise<Warning[]> {
  const storeNames = [claim.receipt.storeName, receiptFields(paper).storeName].filter((name) => name !== null);
  const replaced = await findReplaced(db, claim);
  const warnings = (await findLookAlikesAndPaid(db, claim.userId, soughtReceipt(claim, paper))).flatMap((other) => {
    if (other.status === 'rejected' && replaced.some(({ id }) => id === other.id)) return [];
    const described = describe(claim, storeNames, other);
    if (described && other.isLostInRestore)
      described.message += ` It was for ${other.storeName} on ${formatDate(other.purchaseDate as string)}. Its approval was lost when a backup was restored.`;
    const about = {
      photoKey: other.photoKey,
      submissionId: other.id,
      otherPhotoKey: other.photoOwnerId ? other.otherPhotoKey : undefined,
    };
    return described ? { ...described, ...about, blocksApproval: other.status === 'approved' } : [];
  });
  return (await Promise.all(warnings.map((warning) => inOrderSent(db, [claim, ...replaced], warning)))).flat();
}
