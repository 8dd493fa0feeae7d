import type { Db, Row } from '../../../platform/database/tables';
import type { AttemptOutcome } from '../../../platform/database/tables/money';
import type { Transfer } from '../../../platform/services/airwallex/transfers';
import { AirwallexRefusal } from '../../../platform/services/airwallex/transport';
import { HOUR_MS, shifted } from '../../../platform/time';
import { readUser } from '../../accounts/users';
import type { PayoutContext, PayoutRow } from '../payouts/storedPayouts';
import { isInFuture } from './schedule';

export type Attempt = Row<'payoutAttempts'>;

/** `attempts` are those that were on record when it began. */
export type Search = { attempts: Attempt[]; searchedAt: Date; transfer: Transfer | undefined };

/** A call whose outcome is unknown may still be running at Airwallex, unseen by a look-up, for this long. */
const UNKNOWN_OUTCOME_MATTERS_MS = HOUR_MS;

const REPEATED_ID_CODES = ['duplicate_request_id', 'request_id_duplicate'];
const EMPTY_WALLET_CODE = 'balance_insufficient';

export function attemptsAt(db: Db, payoutId: string): Promise<Attempt[]> {
  return db.selectFrom('payoutAttempts').selectAll().where('payoutId', '=', payoutId).orderBy('number').execute();
}

/** Only a listed code says what became of a call. An empty wallet is the operator's to fill, and the payout waits. */
export function meaningOf(error: unknown): { outcome: AttemptOutcome; isFinal: boolean } {
  if (error instanceof AirwallexRefusal && error.status === 400) {
    if (error.codes.some((code) => REPEATED_ID_CODES.includes(code))) return { outcome: 'duplicate', isFinal: false };
    if (error.codes.includes(EMPTY_WALLET_CODE)) return { outcome: 'not_made', isFinal: false };
    if (error.isValidationFailure || error.limit) return { outcome: 'not_made', isFinal: true };
  }
  return { outcome: 'unknown', isFinal: false };
}

export async function recordFailure(db: Db, { payoutId, number }: Attempt, error: Error): Promise<void> {
  await db
    .updateTable('payoutAttempts')
    .set({
      outcome: meaningOf(error).outcome,
      fault: error instanceof AirwallexRefusal ? error.message : 'No usable answer from Airwallex',
    })
    .where('payoutId', '=', payoutId)
    .where('number', '=', number)
    .execute();
}

/** Whether one of these attempts can have made a transfer that a look-up at `searchedAt` did not see. */
function mayHaveTransfer(attempts: Attempt[], searchedAt: Date): boolean {
  const recently = shifted(searchedAt, -UNKNOWN_OUTCOME_MATTERS_MS);
  // An attempt is no newer than any that followed it, whatever the clock said at the time.
  const isRecent = (index: number): boolean => attempts.slice(index).every(({ startedAt }) => startedAt > recently);
  return attempts.some(({ outcome }, index) => outcome === 'duplicate' || (outcome === 'unknown' && isRecent(index)));
}

/** Searches the payout's whole life, since a database restored from a backup does not know of every attempt. */
export async function lookUp({ db, airwallex, now }: PayoutContext, payout: PayoutRow): Promise<Transfer | undefined> {
  // A wrong clock dated it, or is the one in use, so its life may have begun at any time since its owner's.
  const { createdAt } = isInFuture(payout.createdAt, now()) ? await readUser(db, payout.userId) : payout;
  return airwallex.findTransfer(payout.id, createdAt);
}

export async function searchForTransfer(context: PayoutContext, payout: PayoutRow): Promise<Search> {
  const attempts = await attemptsAt(context.db, payout.id);
  return { attempts, searchedAt: context.now(), transfer: await lookUp(context, payout) };
}

/** The proof on which an unsent payout's money goes back. The caller holds the owner's lock, which attempts need too. */
export async function isProvedUnsent(trx: Db, payout: PayoutRow, search: Search): Promise<boolean> {
  if (search.transfer || payout.status !== 'requested' || payout.providerRef) return false;
  const attempts = await attemptsAt(trx, payout.id);
  return attempts.length === search.attempts.length && !mayHaveTransfer(attempts, search.searchedAt);
}
