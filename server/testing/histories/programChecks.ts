import assert from 'node:assert/strict';
import { readBudget } from '../../features/program/budget';
import type { Mail } from '../../platform/services/mail';
import type { TestServer } from '../testServer';
import type { Shopper } from './checks';
import type { ModelProgram } from './moneyModel';

export async function checkBudget({ context }: TestServer, { budgetCents, usedCents }: ModelProgram): Promise<void> {
  const expected = budgetCents === null ? null : { budgetCents, usedCents };
  assert.deepEqual(await readBudget(context.db), expected, 'The budget differs from the model');
}

/** The payouts of suspended shoppers that Airwallex has not been asked for, and that must stay so. */
export async function heldPayoutIds({ context }: TestServer, shoppers: Shopper[]): Promise<string[]> {
  const suspended = shoppers.filter(({ model }) => model.isSuspended);
  const unsent = suspended.flatMap(({ model }) => model.payouts).filter(({ status }) => status === 'requested');
  if (unsent.length === 0) return [];
  const attempts = await context.db.selectFrom('payoutAttempts').select('payoutId').execute();
  return unsent.map(({ id }) => id).filter((id) => !attempts.some(({ payoutId }) => payoutId === id));
}

/** Once everything has settled. A restore may leave a payment untold, but none is told of twice. */
export function checkMail(
  { account, model }: Shopper,
  mail: Mail[],
  everPaidCount: number,
  wasRestored: boolean,
): void {
  const toldCount = mail.filter(({ to, subject }) => to === account.user.email && subject.endsWith('been paid')).length;
  const paidCount = model.payouts.filter(({ status }) => status === 'paid').length;
  assert.ok(toldCount <= everPaidCount, 'A paid payout was told of twice');
  assert.ok(toldCount >= paidCount || model.state === 'erased' || wasRestored, 'A paid payout was not told of');
}

/** When an advance moves is the server's choice. The model follows a move only within one mailbox. */
export async function followAdvances({ context }: TestServer, shoppers: Shopper[]): Promise<boolean> {
  const moves = await context.db.selectFrom('advanceMoves').selectAll().execute();
  const shopperWith = (id: string): Shopper => shoppers.find(({ account }) => account.user.id === id) as Shopper;
  for (const { model } of shoppers) model.takenOverCents = 0;
  for (const { fromUserId, toUserId, amountCents } of moves) {
    const [from, to] = [shopperWith(fromUserId), shopperWith(toUserId)];
    assert.equal(from.mailbox, to.mailbox, 'An advance went to a stranger');
    from.model.takenOverCents -= amountCents;
    to.model.takenOverCents += amountCents;
  }
  return moves.length > 0;
}
