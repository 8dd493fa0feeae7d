import type { Context } from '../context';
import type { Db, Row } from '../database/tables';
import type { AttemptOutcome } from '../database/tables/money';
import type { Transfer } from '../services/airwallex/client';
import { AirwallexRefusal } from '../services/airwallex/transport';
import { HOUR_MS, shifted } from '../time';
import { applyTransfer, failPayout } from './payoutStatus';
import { type PayoutRow, withPayoutLocked } from './records';

type Attempt = Row<'payoutAttempts'>;

/** A call whose reply never came may still be running at Airwallex, unseen by a look-up, for this long. */
const UNKNOWN_OUTCOME_MATTERS_MS = HOUR_MS;
/** An older payout may have been sent after a backup was taken, with no attempt on record once that is restored. */
const SENT_WITHOUT_LOOKING_MS = HOUR_MS;
const REFUSED_REASON = 'Our payment provider refused the transfer. Check your bank details and try again.';

function attemptsAt(db: Db, payoutId: string): Promise<Attempt[]> {
  return db.selectFrom('payoutAttempts').selectAll().where('payoutId', '=', payoutId).orderBy('number').execute();
}

/** Searches the payout's whole life, since a database restored from a backup does not know of every attempt. */
function lookUp({ airwallex, now }: Context, { id, createdAt }: PayoutRow): Promise<Transfer | undefined> {
  return airwallex.findTransfer(id, createdAt, now().toISOString());
}

/** Undefined when the payout has moved on, or when another process has made an attempt that our look-up predates. */
function recordAttempt(context: Context, payout: PayoutRow, number: number): Promise<Attempt | undefined> {
  return withPayoutLocked(context, payout, async (trx, current) => {
    if (current.status !== 'requested' || current.providerRef) return undefined;
    return trx
      .insertInto('payoutAttempts')
      .values({ payoutId: payout.id, number, startedAt: context.now().toISOString(), outcome: 'unknown' })
      .onConflict((conflict) => conflict.doNothing())
      .returningAll()
      .executeTakeFirst();
  });
}

async function recordOutcome(db: Db, { payoutId, number }: Attempt, outcome: AttemptOutcome): Promise<void> {
  await db
    .updateTable('payoutAttempts')
    .set({ outcome })
    .where('payoutId', '=', payoutId)
    .where('number', '=', number)
    .execute();
}

/** Called after a refusal and a look-up over `searched` that found nothing. */
function refundIfNothingCanArrive(
  context: Context,
  payout: PayoutRow,
  searched: Attempt[],
  searchedAt: Date,
): Promise<void> {
  const recently = shifted(searchedAt, -UNKNOWN_OUTCOME_MATTERS_MS);
  return withPayoutLocked(context, payout, async (trx, current) => {
    const attempts = await attemptsAt(trx, payout.id);
    const mayHaveTransfer =
      attempts.length > searched.length ||
      attempts.some(
        ({ outcome, startedAt }) => outcome === 'duplicate' || (outcome === 'unknown' && startedAt > recently),
      );
    if (current.status === 'requested' && !current.providerRef && !mayHaveTransfer) {
      await failPayout(trx, current, REFUSED_REASON, context.now());
    }
  });
}

async function handleRefusal(
  context: Context,
  payout: PayoutRow,
  attempts: Attempt[],
  refusal: AirwallexRefusal,
): Promise<void> {
  const mentions = (word: string): boolean => refusal.codes.some((code) => code.toLowerCase().includes(word));
  // An earlier call with this id is still running, and may yet make the transfer.
  if (mentions('request_pending')) throw refusal;
  const isRepeat = mentions('duplicate');
  await recordOutcome(context.db, attempts.at(-1) as Attempt, isRepeat ? 'duplicate' : 'not_made');
  // An empty program wallet is the operator's to fill. The shopper's payout waits for that.
  if (mentions('insufficient')) throw refusal;

  const searchedAt = context.now();
  const transfer = await lookUp(context, payout);
  if (transfer) return applyTransfer(context, payout, transfer);
  context.log.warn({ err: refusal, payoutId: payout.id }, 'Airwallex refused a transfer');
  await refundIfNothingCanArrive(context, payout, attempts, searchedAt);
}

/**
 * Makes one try at giving a requested payout its transfer. It rejects when the outcome is not known, and the
 * payout then stays requested. Airwallex forgets a request id after 7 days, so every retry looks first.
 */
export async function sendPayout(context: Context, payout: PayoutRow): Promise<void> {
  const earlier = await attemptsAt(context.db, payout.id);
  const isNew = earlier.length === 0 && payout.createdAt > shifted(context.now(), -SENT_WITHOUT_LOOKING_MS);
  const existing = isNew ? undefined : await lookUp(context, payout);
  if (existing) return applyTransfer(context, payout, existing);
  if (earlier.some(({ outcome }) => outcome === 'duplicate')) {
    throw new Error('Airwallex has said that a transfer exists, but does not list it');
  }

  const attempt = await recordAttempt(context, payout, earlier.length + 1);
  if (!attempt) return;
  let transfer: Transfer;
  try {
    const order = {
      requestId: payout.id,
      userId: payout.userId,
      beneficiaryId: payout.beneficiaryId as string,
      amountCents: payout.amountCents,
    };
    transfer = await context.airwallex.createTransfer(order);
  } catch (error) {
    // A 400 with no code is not Airwallex's own: a gateway may have sent it after the transfer was made.
    const isRefusal = error instanceof AirwallexRefusal && error.status === 400 && error.codes.length > 0;
    if (!isRefusal) throw error;
    return handleRefusal(context, payout, [...earlier, attempt], error);
  }
  await applyTransfer(context, payout, transfer);
}
