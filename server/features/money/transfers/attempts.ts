import type { Db, Row } from '../../../platform/database/tables';
import type { AttemptOutcome } from '../../../platform/database/tables/money';
import { AirwallexRefusal } from '../../../platform/services/airwallex/transport';
import { HOUR_MS, shifted } from '../../../platform/time';

export type Attempt = Row<'payoutAttempts'>;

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
    if (error.isValidationFailure) return { outcome: 'not_made', isFinal: true };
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
export function mayHaveTransfer(attempts: Attempt[], searchedAt: Date): boolean {
  const recently = shifted(searchedAt, -UNKNOWN_OUTCOME_MATTERS_MS);
  // An attempt is no newer than any that followed it, whatever the clock said at the time.
  const isRecent = (index: number): boolean => attempts.slice(index).every(({ startedAt }) => startedAt > recently);
  return attempts.some(({ outcome }, index) => outcome === 'duplicate' || (outcome === 'unknown' && isRecent(index)));
}
