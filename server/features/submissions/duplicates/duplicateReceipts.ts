import type { CheckedClaim, Claim } from '../../../../src/utils/domain/schemas/submissions';
import { storeKey } from '../../../../src/utils/domain/submissions/storeName';
import type { Context } from '../../../platform/context';
import { inOneTrip } from '../../../platform/database/prepared';
import type { Trx } from '../../../platform/database/tables';
import { ApiError, fieldError } from '../../../platform/http/apiError';
import { receiptName } from '../../photos/readingRows';
import { readReceiptPhotos } from '../../reading/asking/readPhoto';
import { endsWithin, LONG_WAIT_MS, startWait, type Wait } from '../../reading/asking/waiting';
import type { Paper } from '../../reading/fingerprint/paper';
import { findLookAlikes, isCertainTwin, type LookAlike, lockTwins } from './twins';

export function duplicateReceipt(message = 'This receipt has already been claimed.'): ApiError {
  return fieldError('duplicate_receipt', 'receipt.photoKey', message);
}

/** Ends a transaction that cannot decide without these receipts' readings, since none may wait for a reader. */
class UnreadReceipts extends Error {
  constructor(readonly receipts: string[][]) {
    super('Receipts have to be read first');
  }
}

type Claimant = {
  userId: string;
  claim: Pick<Claim, 'receipt' | 'items'> | CheckedClaim;
  paper: Paper;
  /** The claim itself, or the one that it replaces. */
  exceptId?: string;
};

/** Standing claims of anyone's that are certainly this paper, and the shopper's own of this purchase that may be. */
export async function findRivals(
  trx: Trx,
  { userId, claim: { receipt, items }, paper, exceptId }: Claimant,
): Promise<{ twins: LookAlike[]; repeats: LookAlike[] }> {
  const sought = {
    paper,
    claimId: exceptId,
    purchases: [receipt],
    upcs: items.flatMap(({ upc }) => upc ?? []),
  };
  const [, others] = await inOneTrip(lockTwins(trx, sought), findLookAlikes(trx, sought));
  const repeats = others.filter(
    (other) =>
      other.userId === userId &&
      other.status !== 'rejected' &&
      other.storeKey === storeKey(receipt.storeName) &&
      other.sharesPurchase &&
      other.sharesItem &&
      other.likeness !== 'different',
  );
  return { twins: others.filter(isCertainTwin), repeats };
}

/** A repeat is refused only once both receipts have been read, since the readings may show two papers. */
export async function refuseTwins(trx: Trx, claimant: Claimant, tried: Set<string>): Promise<void> {
  const { fingerprint, sections } = claimant.paper;
  const { twins, repeats } = await findRivals(trx, claimant);
  if (twins.length > 0) throw duplicateReceipt();
  if (repeats.length === 0) return;

  // One whose photos have gone with its account can no longer be read.
  const readable = repeats.filter(({ photoOwnerId }) => photoOwnerId !== null);
  const unread = [{ receiptKeys: sections.map(({ key }) => key), hasFingerprint: fingerprint !== null }, ...readable]
    .filter(({ receiptKeys, hasFingerprint }) => !hasFingerprint && !tried.has(receiptName(receiptKeys)))
    .map(({ receiptKeys }) => receiptKeys);
  if (unread.length > 0) throw new UnreadReceipts(unread);
  throw duplicateReceipt('You have already claimed this item on a receipt with the same store, date and total.');
}

/** Tries `submit` again after reading the receipts that `refuseTwins` needs. */
export async function withReceiptsRead<Result>(
  context: Context,
  submit: (tried: Set<string>) => Promise<Result>,
): Promise<Result> {
  const tried = new Set<string>();
  let wait: Wait | undefined;
  for (;;) {
    try {
      return await submit(tried);
    } catch (error) {
      if (!(error instanceof UnreadReceipts)) throw error;
      wait ??= startWait(LONG_WAIT_MS);
      const reading = Promise.all(error.receipts.map((keys) => readReceiptPhotos(context, keys, wait)));
      // A busy reader must not turn an honest second trip into a refusal.
      if (!(await endsWithin(wait, reading))) {
        throw new ApiError('unavailable', 'This receipt is still being checked. Try again in a moment.');
      }
      for (const keys of error.receipts) tried.add(receiptName(keys));
    }
  }
}
