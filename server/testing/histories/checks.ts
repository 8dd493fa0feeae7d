import assert from 'node:assert/strict';
import { sql } from 'kysely';
import type { PayoutStatus } from '../../../src/utils/domain/schemas/payouts';
import type { StandInTransfer } from '../../platform/services/airwallex/standIn/books';
import type { Account } from '../account';
import type { TestServer } from '../testServer';
import type { ModelShopper } from './modelShopper';
import { type ModelPayout, total } from './moneyModel';

const ERROR_LEVEL = 50;

export type Shopper = { account: Account; model: ModelShopper; mailbox: string };

/** What the checks need to know of a history. */
type History = { server: TestServer; reached: Set<string>; hasProviderRefused: boolean };

type Stored = { pendingCents: number; availableCents: number; ledgerPending: number; ledgerAvailable: number };

export function isLive({ status }: StandInTransfer): boolean {
  return status !== 'FAILED' && status !== 'CANCELLED';
}

function centsOf({ transfer_amount }: StandInTransfer): number {
  return Number(transfer_amount.replace('.', ''));
}

function liveCentsOf({ account }: Shopper, transfers: StandInTransfer[]): number {
  return total(transfers.filter((made) => isLive(made) && made.metadata.includes(account.user.id)).map(centsOf));
}

/** A table's constraint is the last defence. If one has stopped a write, the guard in front of it is broken. */
export function checkLog({ logLines }: TestServer): void {
  for (const line of logLines.splice(0)) {
    const { level, msg, err, kind } = JSON.parse(line);
    // Some receipts can never be read.
    if (msg === 'A job has been set aside' && kind === 'read') continue;
    const isExpected = level < ERROR_LEVEL && !/constraint/i.test(err?.message ?? '');
    assert.ok(isExpected, `The server logged: ${msg}: ${err?.message}`);
  }
}

/** Holds whenever a transfer has just been made for one of a mailbox's accounts, whatever a restore has forgotten. */
export function checkNotOverpaid(aliases: Shopper[], transfers: StandInTransfer[]): void {
  const earnedCents = total(aliases.map(({ model }) => model.rewardsThatAre('approved') - model.forfeitedCents));
  const sentCents = total(aliases.map((shopper) => liveCentsOf(shopper, transfers)));
  assert.ok(sentCents <= earnedCents, 'A shopper was sent more than they earned');
}

/** When a payout moves is the server's choice. The model follows a move only if the provider's books justify it. */
function follow(history: History, payout: ModelPayout, status: PayoutStatus, { state }: ModelShopper): void {
  const { server, reached, hasProviderRefused } = history;
  const transfers = server.airwallex.books.transfersFor(payout.id);
  assert.ok(transfers.length <= 1, 'One payout was sent twice');
  const [transfer] = transfers;
  assert.ok(!(transfer && payout.mustWait), 'A payout that had to wait for staff was sent');
  if (transfer) assert.equal(centsOf(transfer), payout.amountCents, 'A transfer is for the wrong amount');
  if (status === 'failed') {
    const mayBeCalledOff = hasProviderRefused || payout.isCalledOff || reached.has('restored');
    assert.ok(transfer ? !isLive(transfer) : mayBeCalledOff, 'A payout was refunded that had not failed');
  }
  if (status === payout.status) return;

  assert.notEqual(payout.status, 'failed', 'A failed payout came back');
  if (status === 'paid') {
    const wasPaid = transfer && (transfer.status === 'PAID' || !isLive(transfer));
    assert.ok(wasPaid, 'A payout is shown as paid before its transfer is');
  }
  if (transfer) reached.add(`${payout.status}, then ${status}`);
  else if (payout.isCalledOff) reached.add('called off by the operator');
  else reached.add(hasProviderRefused ? 'refused and refunded' : 'called off after a restore');
  if (state !== 'open') reached.add(`${status} while ${state}`);
  payout.status = status;
}

export async function checkPayouts(history: History, { account, model }: Shopper): Promise<void> {
  const { server, reached } = history;
  const { rows } = await sql<ModelPayout>`
    select id, "amountCents", status, "createdAt" from payouts where "userId" = ${account.user.id}`.execute(
    server.context.db,
  );
  for (const { id } of rows.filter((row) => !model.payouts.some((known) => known.id === row.id))) {
    const [transfer] = server.airwallex.books.transfersFor(id);
    assert.ok(transfer && reached.has('restored'), 'The server has a payout that no one asked for');
    model.payouts.push({ id, amountCents: centsOf(transfer), status: 'processing' });
    reached.add('forgotten transfer recorded');
  }
  for (const payout of model.payouts) {
    const row = rows.find(({ id }) => id === payout.id);
    assert.equal(row?.amountCents, payout.amountCents, 'A payout is not for the whole balance');
    payout.createdAt = row.createdAt;
    follow(history, payout, row.status, model);
  }
}

export async function checkBalances({ server, reached }: History, { account, model }: Shopper): Promise<void> {
  const { id } = account.user;
  const { rows } = await sql<Stored & { deletedAt: string | null }>`
      select "pendingCents", "availableCents", "deletedAt", "ledgerPending", "ledgerAvailable"
      from users, (
        select coalesce(sum("pendingCents"), 0) as "ledgerPending", coalesce(sum("availableCents"), 0) as "ledgerAvailable"
        from ledger where "userId" = ${id}
      ) as entries
      where id = ${id}`.execute(server.context.db);
  // An account that a restore has forgotten has no row, unless it was paid.
  if (!rows[0]) return assert.deepEqual([model.state, model.netCents], ['erased', 0]);
  const { deletedAt, ...stored } = rows[0];
  const { pendingCents, availableCents, netCents } = model;
  const expected = { pendingCents, availableCents, ledgerPending: pendingCents, ledgerAvailable: netCents };
  assert.deepEqual(stored, expected, `Balances differ from the model: ${JSON.stringify({ stored, expected })}`);
  assert.ok(netCents >= 0 || reached.has('restored'), 'A balance is negative');
  if (netCents < 0) reached.add('paid beyond the recorded rewards');

  if (deletedAt && model.state !== 'erased') {
    const isSettled = model.payouts.every(({ status }) => status === 'paid' || status === 'failed');
    assert.ok(model.state === 'closing' && availableCents === 0 && isSettled, 'An account was erased while owed money');
    if (model.payouts.length > 0) reached.add('erased after a payout');
    model.state = 'erased';
  }
}

export async function checkSettled({ server }: History, shopper: Shopper, paid: StandInTransfer[]): Promise<void> {
  const { account, model } = shopper;
  for (const { id, status } of model.payouts) {
    const isPaid = paid.some(({ request_id }) => request_id === id);
    assert.equal(status, isPaid ? 'paid' : 'failed', `A payout is still ${status} after the faults have stopped`);
  }
  const entries = await server.context.db
    .selectFrom('ledger')
    .select('availableCents')
    .where('userId', '=', account.user.id)
    .where('event', 'in', ['withdrawn', 'returned'])
    .execute();
  const takenCents = total(entries.map((entry) => -entry.availableCents));
  assert.equal(liveCentsOf(shopper, paid), takenCents, 'The provider and the ledger differ');
  assert.ok(model.state !== 'closing' || model.availableCents > 0, 'An account that is owed nothing was not erased');
}
