import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import type { PayoutStatus } from '../../../src/utils/domain/schemas/payouts';
import { audit } from '../../ledger/audit';
import type { StandInTransfer } from '../../services/airwallex/standIn/books';
import type { Account } from '../../testing/account';
import type { TestServer } from '../../testing/testServer';
import type { TransferEvent } from '../../testing/webhooks';
import { DAY_MS, HOUR_MS, shifted } from '../../time';
import { type ModelPayout, ModelShopper, total } from './moneyModel';
import { SHOPPER_COUNT } from './steps';

const ERROR_LEVEL = 50;

export type Shopper = { account: Account; model: ModelShopper };

type Stored = { pendingCents: number; availableCents: number; ledgerPending: number; ledgerAvailable: number };

function isLive({ status }: StandInTransfer): boolean {
  return status !== 'FAILED' && status !== 'CANCELLED';
}

function centsOf({ transfer_amount }: StandInTransfer): number {
  return Number(transfer_amount.replace('.', ''));
}

/** One history's shoppers, as the server, the provider and the model each see them. */
export class World {
  readonly id = randomUUID();
  /** Every event that the provider has raised, delivered or not. */
  readonly events: TransferEvent[] = [];
  /** The notable things that have happened. */
  readonly reached = new Set<string>();
  hasProviderRefused = false;
  private readonly earlierTransferCount: number;

  private constructor(
    readonly server: TestServer,
    readonly reviewer: Account,
    readonly shoppers: Shopper[],
  ) {
    this.earlierTransferCount = server.airwallex.books.transfers().length;
  }

  static async begin(server: TestServer): Promise<World> {
    // No sum of waits comes near midnight from here, so the real time that passes never changes a date.
    server.clock.set(`${shifted(server.clock.now(), DAY_MS).slice(0, 10)}T12:05:00Z`);
    const accounts = await Promise.all(Array.from({ length: SHOPPER_COUNT }, () => server.signIn()));
    const shoppers = accounts.map((account) => ({ account, model: new ModelShopper() }));
    const world = new World(server, await server.reviewer(), shoppers);
    // A history can outlast a session.
    const expiresAt = shifted(server.clock.now(), 3650 * DAY_MS);
    const ids = [world.reviewer, ...accounts].map(({ user }) => user.id);
    await server.context.db.updateTable('sessions').set({ expiresAt }).where('userId', 'in', ids).execute();
    return world;
  }

  shopper(who: number): Shopper {
    return this.shoppers[who % SHOPPER_COUNT] as Shopper;
  }

  transfers(): StandInTransfer[] {
    return this.shoppers
      .flatMap(({ model }) => model.payouts)
      .flatMap(({ id }) => this.server.airwallex.books.transfersFor(id));
  }

  /** Holds after every step. */
  async check(): Promise<void> {
    for (const shopper of this.shoppers) {
      await this.checkPayouts(shopper);
      await this.checkBalances(shopper);
    }
    this.checkLog();
  }

  /** A table's constraint is the last defence. If one has stopped a write, the guard in front of it is broken. */
  private checkLog(): void {
    for (const line of this.server.logLines.splice(0)) {
      const { level, msg, err } = JSON.parse(line);
      const isExpected = level < ERROR_LEVEL && !/constraint/i.test(err?.message ?? '');
      assert.ok(isExpected, `The server logged: ${msg}: ${err?.message}`);
    }
  }

  /** When a payout moves is the server's choice. The model follows a move only if the provider's books justify it. */
  private follow(payout: ModelPayout, status: PayoutStatus, { state }: ModelShopper): void {
    const transfers = this.server.airwallex.books.transfersFor(payout.id);
    assert.ok(transfers.length <= 1, 'One payout was sent twice');
    const [transfer] = transfers;
    if (transfer) assert.equal(centsOf(transfer), payout.amountCents, 'A transfer is for the wrong amount');
    if (status === 'failed') {
      assert.ok(transfer ? !isLive(transfer) : this.hasProviderRefused, 'A payout was refunded that had not failed');
    }
    if (status === payout.status) return;

    assert.notEqual(payout.status, 'failed', 'A failed payout came back');
    if (status === 'paid') {
      const wasPaid = transfer && (transfer.status === 'PAID' || !isLive(transfer));
      assert.ok(wasPaid, 'A payout is shown as paid before its transfer is');
    }
    this.reached.add(transfer ? `${payout.status}, then ${status}` : 'refused and refunded');
    if (state !== 'open') this.reached.add(`${status} while ${state}`);
    payout.status = status;
  }

  private async checkPayouts({ account, model }: Shopper): Promise<void> {
    if (model.payouts.length === 0) return;
    const stored = await sql<ModelPayout>`
      select id, "amountCents", status from payouts where "userId" = ${account.user.id}`.execute(
      this.server.context.db,
    );
    assert.equal(stored.rows.length, model.payouts.length, 'The server has a payout that no one asked for');
    for (const payout of model.payouts) {
      const row = stored.rows.find(({ id }) => id === payout.id);
      assert.equal(row?.amountCents, payout.amountCents, 'A payout is not for the whole balance');
      this.follow(payout, row.status, model);
    }
  }

  private async checkBalances({ account, model }: Shopper): Promise<void> {
    const { id } = account.user;
    const { rows } = await sql<Stored & { deletedAt: string | null }>`
      select "pendingCents", "availableCents", "deletedAt", "ledgerPending", "ledgerAvailable"
      from users, (
        select coalesce(sum("pendingCents"), 0) as "ledgerPending", coalesce(sum("availableCents"), 0) as "ledgerAvailable"
        from ledger where "userId" = ${id}
      ) as entries
      where id = ${id}`.execute(this.server.context.db);
    const { deletedAt, ...stored } = rows[0] as (typeof rows)[number];
    const { pendingCents, availableCents } = model;
    const expected = { pendingCents, availableCents, ledgerPending: pendingCents, ledgerAvailable: availableCents };
    assert.deepEqual(stored, expected, `Balances differ from the model: ${JSON.stringify({ stored, expected })}`);
    assert.ok(pendingCents >= 0 && availableCents >= 0, 'A balance is negative');

    if (deletedAt && model.state !== 'erased') {
      const isSettled = model.payouts.every(({ status }) => status === 'paid' || status === 'failed');
      assert.ok(
        model.state === 'closing' && availableCents === 0 && isSettled,
        'An account was erased while owed money',
      );
      if (model.payouts.length > 0) this.reached.add('erased after a payout');
      model.state = 'erased';
    }
  }

  async pass(ms: number): Promise<void> {
    this.server.clock.advance(ms);
    await this.server.sweep();
    await this.check();
  }

  /** Ends the faults, has the provider finish its work, and delivers no webhook. Everything then has to settle. */
  async settle(): Promise<void> {
    const { airwallex } = this.server;
    airwallex.finishLateCalls();
    airwallex.clearFaults();
    await this.pass(HOUR_MS);
    for (const transfer of this.transfers().filter(isLive)) airwallex.books.setStatus(transfer.id, 'PAID');
    await this.pass(DAY_MS);
    // Long enough for closing accounts to be erased, and for polling to end before the next history.
    await this.pass(31 * DAY_MS);

    const made = airwallex.books.transfers().slice(this.earlierTransferCount);
    assert.equal(made.length, this.transfers().length, 'The provider has a transfer that belongs to no payout');
    for (const shopper of this.shoppers) await this.checkSettled(shopper, made.filter(isLive));
    const { mismatches, stuckPayouts } = await audit(this.server.context.db, this.server.clock.now());
    assert.deepEqual([...mismatches, ...stuckPayouts], []);
  }

  private async checkSettled({ account, model }: Shopper, paid: StandInTransfer[]): Promise<void> {
    for (const { id, status } of model.payouts) {
      const isPaid = paid.some(({ request_id }) => request_id === id);
      assert.equal(status, isPaid ? 'paid' : 'failed', `A payout is still ${status} after the faults have stopped`);
    }
    const entries = await this.server.context.db
      .selectFrom('ledger')
      .select('availableCents')
      .where('userId', '=', account.user.id)
      .where('event', 'in', ['withdrawn', 'returned'])
      .execute();
    const paidCents = total(
      paid.filter(({ metadata }) => JSON.parse(metadata).user_id === account.user.id).map(centsOf),
    );
    assert.equal(paidCents, total(entries.map((entry) => -entry.availableCents)), 'The provider and the ledger differ');
    assert.ok(model.state !== 'closing' || model.availableCents > 0, 'An account that is owed nothing was not erased');
  }
}
