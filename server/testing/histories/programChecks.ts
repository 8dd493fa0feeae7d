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

/** Once everything has settled. After a restore, what may have been told of already is not. */
export function checkMail({ account, model }: Shopper, mail: Mail[]): void {
  const toldCount = mail.filter(({ to, subject }) => to === account.user.email && subject.endsWith('been paid')).length;
  const paidCount = model.payouts.filter(({ status }) => status === 'paid').length;
  assert.ok(toldCount >= paidCount || model.state === 'erased', 'A paid payout was not told of');
}
