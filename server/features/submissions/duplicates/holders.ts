import type { OwnClaim } from '../../../../src/utils/domain/schemas/errors';
import type { ReceiptFields, ReceiptReading } from '../../../../src/utils/domain/schemas/photos';
import type { Db } from '../../../platform/database/tables';
import type { Paper } from '../../reading/fingerprint/paper';
import { findLookAlikes, isCertainTwin, type LookAlike } from './twins';

/** The shopper's own standing claim for this date and total, on a paper that the readings have not told apart. */
export function mayRepeat(other: LookAlike, userId: string): boolean {
  return (
    other.userId === userId && other.status !== 'rejected' && other.sharesPurchase && other.likeness !== 'different'
  );
}

/** The one to offer. There is none if someone else holds the receipt too, and an approved one comes first. */
export function ownAmong(holders: LookAlike[], userId: string): LookAlike | undefined {
  if (holders.some((holder) => holder.userId !== userId)) return undefined;
  return holders.find(({ status }) => status === 'approved') ?? holders[0];
}

export function offerOf({ id }: LookAlike, mayDiffer: boolean): OwnClaim {
  return { id, mayDiffer };
}

type Holding = Pick<ReceiptReading, 'alreadyClaimed' | 'ownClaimId' | 'ownClaim'> & { twins: LookAlike[] };

/** What would refuse a claim for this paper, with the date and total that were read from it. */
export async function findHolding(db: Db, userId: string, paper: Paper, read: ReceiptFields): Promise<Holding> {
  const { purchaseDate, totalCents } = read;
  const purchases = purchaseDate && totalCents ? [{ purchaseDate, totalCents }] : [];
  const others = await findLookAlikes(db, { paper, purchases });
  const twins = others.filter(isCertainTwin);
  const likely = others.filter((other) => other.likeness === 'likely' && mayRepeat(other, userId));
  const own = ownAmong(twins.length > 0 ? twins : likely, userId);
  return {
    twins,
    alreadyClaimed: twins.length + likely.length > 0,
    ownClaimId: own?.status === 'pending' ? own.id : null,
    ownClaim: own ? offerOf(own, twins.length === 0) : null,
  };
}
