import { CLAIMED_RECEIPT } from '../../../utils/domain/wording/submissionWording';
import type { Draft, OwnClaim } from '../draft';
import { photoOf } from '../draftPhotos';

export type ReceiptHolder = { message: string; ownClaim: OwnClaim | null };

/**
 * Set when another claim holds the receipt, or may, by the server's refusal or else by the reading. The claim that the
 * draft corrects is no obstacle to it, nor a doubtful one that the shopper has called another receipt.
 */
export function claimOnReceipt(draft: Draft): ReceiptHolder | null {
  const { delivery, replaces } = draft;
  if (delivery.state === 'refused' && delivery.ownClaim) {
    return { message: delivery.message, ownClaim: delivery.ownClaim };
  }
  const { reading, distinctFrom = [] } = photoOf(draft, 'receipt') ?? {};
  if (!reading?.alreadyClaimed) return null;
  const ownClaim = reading.ownClaim ?? (reading.ownClaimId ? { id: reading.ownClaimId, mayDiffer: false } : null);
  if (ownClaim && ownClaim.id === replaces?.id) return null;
  if (!ownClaim?.mayDiffer) return { message: CLAIMED_RECEIPT.certain, ownClaim };
  return distinctFrom.includes(ownClaim.id) ? null : { message: CLAIMED_RECEIPT.likely, ownClaim };
}
