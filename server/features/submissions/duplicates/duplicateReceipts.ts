import type { OwnClaim } from '../../../../src/utils/domain/schemas/errors';
import type { CheckedClaim } from '../../../../src/utils/domain/schemas/submissionRequests';
import type { Claim } from '../../../../src/utils/domain/schemas/submissions';
import { storeKey } from '../../../../src/utils/domain/submissions/storeName';
import { CLAIMED_RECEIPT } from '../../../../src/utils/domain/wording/submissionWording';
import type { Context } from '../../../platform/context';
import { inOneTrip } from '../../../platform/database/prepared';
import type { Db, Trx } from '../../../platform/database/tables';
import { ApiError } from '../../../platform/http/apiError';
import { receiptName } from '../../photos/readingRows';
import { readReceiptPhotos } from '../../reading/asking/readPhoto';
import { endsWithin, LONG_WAIT_MS, startWait, type Wait } from '../../reading/asking/waiting';
import type { Paper } from '../../reading/fingerprint/paper';
import { findReadReceipt } from '../../reading/stored/storedReceipts';
import { mayRepeat, offerOf, ownAmong } from './holders';
import { findLookAlikes, isCertainTwin, type LookAlike, lockTwins } from './twins';

export function duplicateReceipt(message = CLAIMED_RECEIPT.certain, ownClaim?: OwnClaim): ApiError {
  return new ApiError('duplicate_receipt', message, { fields: [{ path: 'receipt.photoKey', message }], ownClaim });
}

function heldBy(twins: LookAlike[], userId: string): ApiError {
  const own = ownAmong(twins, userId);
  return duplicateReceipt(CLAIMED_RECEIPT.certain, own && offerOf(own, false));
}

/** The refusal for a receipt that a unique index has turned away, which does not say whose claim holds it. */
export async function takenReceipt(db: Db, userId: string, keys: string[]): Promise<ApiError> {
  const paper = keys.length > 0 && (await findReadReceipt(db, keys));
  return heldBy(paper ? (await findLookAlikes(db, { paper })).filter(isCertainTwin) : [], userId);
}

/** Ends a transaction that cannot decide without these receipts' readings, since none may wait for a reader. */
class UnreadReceipts extends Error {
  constructor(
    readonly receipts: string[][],
    readonly ownClaim: OwnClaim,
  ) {
    super('Receipts have to be read first');
  }
}

type Rivals = {
  /** Standing claims of anyone's that are certainly this paper. */
  twins: LookAlike[];
  /** The shopper's own with this date and total, that may be. */
  doubtful: LookAlike[];
  /** Those of them that also have its store and a barcode, and so count as this paper until it is shown to differ. */
  repeats: LookAlike[];
};

type Claimant = {
  userId: string;
  claim: Pick<Claim, 'receipt' | 'items'> | CheckedClaim;
  paper: Paper;
  /** The claim itself, or the one that it replaces. */
  exceptId?: string;
};

export async function findRivals(
  trx: Trx,
  { userId, claim: { receipt, items }, paper, exceptId }: Claimant,
): Promise<Rivals> {
  const sought = {
    paper,
    claimId: exceptId,
    purchases: [receipt],
    upcs: items.flatMap(({ upc }) => upc ?? []),
  };
  const [, others] = await inOneTrip(lockTwins(trx, sought), findLookAlikes(trx, sought));
  const doubtful = others.filter((other) => mayRepeat(other, userId));
  const repeats = doubtful.filter((other) => other.storeKey === storeKey(receipt.storeName) && other.sharesItem);
  return { twins: others.filter(isCertainTwin), doubtful, repeats };
}

/** A doubt is settled only once both receipts have been read, since the readings may show two papers. */
export async function refuseTwins(
  trx: Trx,
  claimant: Claimant & { claim: CheckedClaim },
  tried: Set<string>,
): Promise<void> {
  const { userId, claim, paper } = claimant;
  const { twins, doubtful, repeats } = await findRivals(trx, claimant);
  if (twins.length > 0) throw heldBy(twins, userId);
  const [repeat] = repeats;
  const open = doubtful.filter((other) => repeats.includes(other) || !claim.distinctFrom?.includes(other.id));
  // One whose photos have gone with its account can no longer be read.
  const isUnread = ({ hasFingerprint, photoOwnerId }: LookAlike): boolean => !hasFingerprint && photoOwnerId !== null;
  const uncompared = open.find((other) => paper.fingerprint === null || isUnread(other));
  if (uncompared) {
    const ownKeys = paper.fingerprint === null ? [paper.sections.map(({ key }) => key)] : [];
    const unread = [...ownKeys, ...open.filter(isUnread).map(({ receiptKeys }) => receiptKeys)];
    const untried = unread.filter((keys) => !tried.has(receiptName(keys)));
    if (untried.length > 0) throw new UnreadReceipts(untried, offerOf(repeat ?? uncompared, !repeat));
  }

  if (repeat) {
    const message = 'You have already claimed this item on a receipt with the same store, date and total.';
    throw duplicateReceipt(message, offerOf(repeat, false));
  }
  const likely = open.find(({ likeness }) => likeness === 'likely');
  if (likely) throw duplicateReceipt(CLAIMED_RECEIPT.likely, offerOf(likely, true));
  if (uncompared) throw duplicateReceipt(CLAIMED_RECEIPT.uncompared, offerOf(uncompared, true));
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
      // A reader that is busy or down must not turn an honest second trip into a refusal.
      if (!(await endsWithin(wait, reading)) || (await reading).includes('postponed')) {
        const message = 'You have a claim with this date and total, and we are still comparing the two receipts.';
        throw new ApiError('unavailable', message, { ownClaim: error.ownClaim });
      }
      for (const keys of error.receipts) tried.add(receiptName(keys));
    }
  }
}
