import { formatCents } from '../../../src/utils/domain/money/money';
import { withdrawalProblem } from '../../../src/utils/domain/money/withdrawal';
import type { PayoutStatus } from '../../../src/utils/domain/schemas/payouts';
import { advanceCentsOf } from '../../features/money/ledger/ledger';
import { termsNow } from '../../features/money/payouts/withdraw';
import { readTerms } from '../../features/program/program';
import type { Db, Row } from '../../platform/database/tables';

async function canWithdraw(db: Db, user: Row<'users'>, now: Date): Promise<string> {
  if (user.availableCents === 0) return '';
  if (user.suspendedAt) return 'cannot be withdrawn during the suspension';
  const terms = termsNow(user, await readTerms(db), now);
  const problem = withdrawalProblem(user.availableCents, user.payoutAccountId !== null, terms);
  if (!problem) return 'can be withdrawn now, in the Wallet';
  return problem.code === 'below_minimum'
    ? `is under the minimum withdrawal of ${formatCents(terms.minPayoutCents)}`
    : 'can be withdrawn once there are bank details';
}

/** What was earned, and where each cent of it is. */
export async function describeMoney(db: Db, user: Row<'users'>, pending: string, now: Date): Promise<string[]> {
  const [earned, payouts, others, advanceCents] = await Promise.all([
    db
      .selectFrom('submissions')
      .select('rewardCents as cents')
      .where('userId', '=', user.id)
      .where('status', '=', 'approved')
      .execute(),
    db.selectFrom('payouts').select(['status', 'amountCents as cents']).where('userId', '=', user.id).execute(),
    db.selectFrom('settlements').select('amountCents as cents').where('userId', '=', user.id).execute(),
    advanceCentsOf(db, user.id),
  ]);
  const forfeit = await db
    .selectFrom('ledger')
    .select('availableCents')
    .where('subjectId', '=', user.id)
    .where('event', '=', 'forfeited')
    .executeTakeFirst();
  const moves = db.selectFrom('advanceMoves').select('amountCents as cents');
  const takenOver = await moves.where('toUserId', '=', user.id).execute();
  const passedOn = await moves.where('fromUserId', '=', user.id).execute();
  const sum = (rows: { cents: number }[]): number => rows.reduce((total, { cents }) => total + cents, 0);
  const inPayouts = (status: PayoutStatus): number => sum(payouts.filter((payout) => payout.status === status));

  type Amount = [label: string, cents: number, remark: string];
  const usual: Amount[] = [
    ['Pending', user.pendingCents, `for ${pending} waiting for review`],
    ['Earned', sum(earned), 'by approved submissions, of which:'],
    ['  Available', user.availableCents, await canWithdraw(db, user, now)],
    ['  Paid', inPayouts('paid'), ''],
  ];
  const occasional: Amount[] = [
    ['  Not yet sent', inPayouts('requested'), user.suspendedAt ? 'waits for the suspension to end' : 'see Payouts'],
    ['  On its way', inPayouts('processing'), 'Airwallex has it'],
    ['  Forfeited', -(forfeit?.availableCents ?? 0), 'under the minimum when the account was deleted'],
    ['  Settled', -sum(others), 'by the operator'],
    ['  Taken over', sum(takenOver), 'the advance of another account of its mailbox'],
    ['  Passed on', -sum(passedOn), 'an advance that another account of its mailbox has taken over'],
    ['  Advance', -advanceCents, 'paid beyond its rewards, and taken from the next ones'],
  ];
  const { payoutAccountType, payoutLast4 } = user;
  return [
    ...[...usual, ...occasional.filter(([, cents]) => cents !== 0)].map(([label, cents, remark]) =>
      `${label.padEnd(14)}${formatCents(cents).padStart(11)}  ${remark}`.trimEnd(),
    ),
    `Bank account: ${payoutLast4 ? `${payoutAccountType}, ending in ${payoutLast4}` : 'none'}`,
  ];
}
