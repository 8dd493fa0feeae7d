import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { audit } from '../../features/money/ledger/audit';
import type { StandInTransfer } from '../../platform/services/airwallex/standIn/books';
import type { Mail } from '../../platform/services/mail';
import { DAY_MS, HOUR_MS, shifted } from '../../platform/time';
import type { Account } from '../account';
import { restoreSnapshot, type Snapshot } from '../database/snapshot';
import type { TransferEvent } from '../standIns/webhooks';
import type { TestServer } from '../testServer';
import { checkBalances, checkLog, checkNotOverpaid, checkPayouts, checkSettled, isLive, type Shopper } from './checks';
import { ModelShopper } from './modelShopper';
import { ModelProgram } from './moneyModel';
import { checkBudget, checkMail, heldPayoutIds } from './programChecks';
import { SHOPPER_COUNT } from './randomSteps';

/** One history's shoppers, as the server, the provider and the model each see them. */
export class World {
  readonly id = randomUUID();
  /** Every event that the provider has raised, delivered or not. */
  readonly events: TransferEvent[] = [];
  /** The notable things that have happened. */
  readonly reached = new Set<string>();
  hasProviderRefused = false;
  budgetCents: number | null = null;
  backup: { snapshot: Snapshot; models: ModelShopper[]; budgetCents: number | null } | undefined;
  private readonly mail: Mail[] = [];
  private readonly earlierTransferCount: number;
  private checkedTransferCount = 0;

  private constructor(
    readonly server: TestServer,
    readonly reviewer: Account,
    readonly shoppers: Shopper[],
  ) {
    this.earlierTransferCount = server.airwallex.books.transfers().length;
    // The loopback mail server greets each connection after a tenth of a second, which would be most of a history.
    server.context.sendMail = async (mail) => {
      this.mail.push(mail);
      return 'acknowledged';
    };
  }

  static async begin(server: TestServer, emptyDatabase: Snapshot): Promise<World> {
    // No sum of waits comes near midnight from here, so the real time that passes never changes a date.
    server.clock.set(`${shifted(server.clock.now(), DAY_MS).slice(0, 10)}T12:05:00Z`);
    await restoreSnapshot(server.context, emptyDatabase);
    // Transfers from before its first account are not this program's, which keeps the histories apart.
    await server.context.db.updateTable('users').set({ createdAt: server.clock.now().toISOString() }).execute();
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

  get program(): ModelProgram {
    return new ModelProgram(
      this.shoppers.map(({ model }) => model),
      this.budgetCents,
    );
  }

  transfers(): StandInTransfer[] {
    return this.server.airwallex.books.transfers().slice(this.earlierTransferCount);
  }

  /** Holds after every step. */
  async check(): Promise<void> {
    const transfers = this.transfers();
    const justMade = transfers.slice(this.checkedTransferCount);
    this.checkedTransferCount = transfers.length;
    for (const shopper of this.shoppers) {
      await checkPayouts(this, shopper);
      await checkBalances(this, shopper);
      if (justMade.some(({ metadata }) => metadata.includes(shopper.account.user.id)))
        checkNotOverpaid(shopper, transfers);
    }
    await checkBudget(this.server, this.program);
    checkLog(this.server);
  }

  async pass(ms: number): Promise<void> {
    const heldIds = await heldPayoutIds(this.server, this.shoppers);
    this.server.clock.advance(ms);
    await this.server.sweep();
    assert.deepEqual(await heldPayoutIds(this.server, this.shoppers), heldIds, 'A suspended shopper was sent money');
    if (heldIds.length > 0) this.reached.add('payout held by a suspension');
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

    for (const shopper of this.shoppers) {
      await checkSettled(this, shopper, this.transfers().filter(isLive));
      if (!this.reached.has('restored')) checkMail(shopper, this.mail);
    }
    const { mismatches, budgetMismatch, stuckPayouts } = await audit(this.server.context.db, this.server.clock.now());
    assert.deepEqual([budgetMismatch, ...mismatches, ...stuckPayouts], [null]);
  }
}
