import { describe, expect, test } from 'vitest';
import { DAY_MS, HOUR_MS } from '../../../platform/time';
import { runCommand } from '../../../testing/command';
import { BANK_DETAILS } from '../../../testing/inputs/fixtures';
import { fundedShopper } from '../../../testing/payoutScene';
import { useServer } from '../../../testing/useServer';
import { linkedAccounts } from '../../accounts/links/links';
import { accountsOfPerson } from '../../accounts/links/person';
import { changeProgram } from '../../program/changeProgram';
import { audit } from '../ledger/audit';
import { cancelPayout } from '../payouts/callOff';
import { releasePayout } from './holds';

const STAFF = { login: 'operator' };
/** It earns $21.00, and a person may have $30.00 pending. */
const LARGE = { items: Array.from({ length: 7 }, () => ({ priceCents: 1500 })) };

const transferCount = (server) => server.airwallex.books.transfers().length;
const heldIds = async ({ context, clock }) => (await audit(context.db, clock.now())).heldPayouts.map(({ id }) => id);

async function pass(server, ms) {
  server.clock.advance(ms);
  await server.sweep();
}

/** Two accounts with $21.00 each and one bank account. The first has been sent its money. */
async function twoAccounts({ areAtOnce = true, isBudgetLate = false } = {}) {
  const server = await useServer();
  const setBudget = () => changeProgram(server.context.db, { budgetCents: 50_000 }, server.clock.now());
  if (!isBudgetLate) await setBudget();
  const [first, second, reviewer] = [await server.signIn(), await server.signIn(), await server.reviewer()];
  const approve = ({ id }) => reviewer.approve({ id }, { despiteUnread: true });
  for (const shopper of [first, second]) await shopper.addBankDetails();
  const earlier = await first.claim(LARGE);
  if (!areAtOnce) await approve(earlier);
  await approve(await second.claim(LARGE));
  if (areAtOnce) await approve(earlier);
  await setBudget();
  await first.withdraw();
  await server.sweep();
  return { server, first, second };
}

test('its owner sees that a payout waits for staff, and nothing of why', async () => {
  const { server, first, second } = await twoAccounts();
  await second.withdraw();
  await pass(server, DAY_MS);
  const [held] = await second.payouts();
  expect(held).toMatchObject({ status: 'requested', delay: 'held' });
  expect(JSON.stringify(held)).not.toMatch(new RegExp(`limit|${first.user.id}`));
  await releasePayout(server.context.db, STAFF, held.id, server.clock.now());
  expect(await second.payouts()).toMatchObject([{ delay: null }]);
});

test('accounts are one person once each has asked for a payout to one bank account', async () => {
  const { server, first, second } = await twoAccounts({ areAtOnce: false });
  expect(await accountsOfPerson(server.context.db, first.user.id)).toEqual([first.user.id]);
  await second.withdraw();
  await server.sweep();
  expect(transferCount(server)).toBe(2);
  await first.claim(LARGE);
  const { body } = await second.send('POST', '/claims', await second.claimRequest(LARGE));
  expect(JSON.stringify(body)).toContain('pending_limit');

  const unlink = () => runCommand(['user', 'unlink', first.user.email, second.user.email], server.environment);
  expect(await unlink()).toMatchObject({ code: 0 });
  expect(await linkedAccounts(server.context.db, second.user.id)).toEqual([]);
  await second.claim(LARGE);
  expect(await unlink()).toMatchObject({ code: 1, output: expect.stringContaining('are not linked') });
});

test('what was pending before there was a budget broke no limit', async () => {
  const { server, second } = await twoAccounts({ isBudgetLate: true });
  await second.withdraw();
  await server.sweep();
  expect(transferCount(server)).toBe(2);
});

describe('a withdrawal that shows a person to have been over the limit', () => {
  test('waits until it is released, and the next one does not', async () => {
    const { server, first, second } = await twoAccounts();
    const { id } = await second.withdraw();
    await pass(server, DAY_MS);
    expect(transferCount(server)).toBe(1);
    const shown = await second.payouts();
    expect(shown).toMatchObject([{ status: 'requested', failureReason: null }]);
    expect(JSON.stringify(shown)).not.toContain(first.user.id);

    expect(await runCommand(['payout', 'release', id], server.environment)).toMatchObject({ code: 0 });
    await server.sweep();
    await second.earn(1200, await server.reviewer());
    await second.withdraw();
    await server.sweep();
    expect(transferCount(server)).toBe(3);
    const { output } = await runCommand(['user', 'show', second.user.email], server.environment);
    expect(output).toMatch(new RegExp(`payout released by .*${id}`));
  });

  test('is named with its reason, also as the last payout of a deleted account', async () => {
    const { server, second } = await twoAccounts();
    await second.ok('DELETE', '/me', { confirm: 'DELETE' });
    await pass(server, 9 * DAY_MS);
    expect(transferCount(server)).toBe(1);
    const { output } = await runCommand(['user', 'show', second.user.email], server.environment);
    expect(output).toMatch(/waits for staff.*\$42\.00 pending.*\$30\.00/);
  });

  test('waits again after a cancellation, a new bank account and the erasure of the other account', async () => {
    const { server, first, second } = await twoAccounts();
    const { id } = await second.withdraw();
    await server.sweep();
    await cancelPayout(server.context, STAFF, id);
    await second.ok('PUT', '/payout-account', { ...BANK_DETAILS, accountNumber: '55554321' });
    await first.ok('DELETE', '/me', { confirm: 'DELETE' });
    server.airwallex.books.payTransfersMadeBy(server.clock.now().toISOString());
    for (const ms of [HOUR_MS, 8 * DAY_MS, DAY_MS]) await pass(server, ms);
    expect((await first.send('GET', '/me')).status).toBe(401);

    const again = await second.withdraw();
    await server.sweep();
    expect(await heldIds(server)).toEqual([again.id]);
  });

  test('waits though the other account is erased before it is first tried', async () => {
    const { server, first, second } = await twoAccounts();
    server.airwallex.books.payTransfersMadeBy(server.clock.now().toISOString());
    for (const ms of [HOUR_MS, 8 * DAY_MS, DAY_MS]) await pass(server, ms);
    const { id } = await second.withdraw();
    expect(await first.ok('DELETE', '/me', { confirm: 'DELETE' })).toEqual({ status: 'deleted' });
    await server.sweep();
    expect(await heldIds(server)).toEqual([id]);
    expect(transferCount(server)).toBe(1);
  });
});

test('only a payout that waits can be released', async () => {
  const server = await useServer();
  const { id } = await (await fundedShopper(server)).withdraw();
  await expect(releasePayout(server.context.db, STAFF, id, new Date())).rejects.toThrow('is not waiting for staff');
});
