import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { releasePayout } from '../../features/money/holds/holds';
import { audit } from '../../features/money/ledger/audit';
import { isHeld } from '../../features/money/payouts/storedPayouts';
import type { StandInTransfer } from '../../platform/services/airwallex/standIn/books';
import type { Mail } from '../../platform/services/mail';
import { DAY_MS, HOUR_MS, shifted } from '../../platform/time';
import type { Account } from '../account';
import { restoreSnapshot, type Snapshot } from '../database/snapshot';
import type { TransferEvent } from '../standIns/webhooks';
import type { TestServer } from '../testServer';
import { checkBalances, checkLog, checkNotOverpaid, checkPayouts, checkSettled, isLive, type Shopper } from './checks';
import { ModelShopper } from './modelShopper';
import { type Kinship, ModelProgram, type Prices, TERMS } from './moneyModel';
import { checkBudget, checkMail, followAdvances, heldPayoutIds } from './programChecks';
import { SHOPPER_COUNT } from './randomSteps';

/** A history can outlast a session. */
async function lasting({ context, clock }: TestServer, account: Account): Promise<Account> {
  const expiresAt = shifted(clock.now(), 3650 * DAY_MS);
  await context.db.updateTable('sessions').set({ expiresAt }).where('userId', '=', account.user.id).execute();
  return account;
}

/** One history's shoppers, as the server, the provider and the model each see them. */
export class World {
  readonly id = randomUUID();
  /** Every event that the provider has raised, delivered or not. */
  readonly events: TransferEvent[] = [];
  /** The notable things that have happened. */
  readonly reached = new Set<string>();
  hasProviderRefused = false;
  paperCount = 0;
  budgetCents: number | null = null;
  prices: Prices = TERMS;
  backup: { snapshot: Snapshot; models: ModelShopper[]; budgetCents: number | null; prices: Prices } | undefined;
  private readonly mail: Mail[] = [];
  private readonly earlierTransferCount: number;
  private checkedTransferCount = 0;
  private readonly everPaid = new Map<string, StandInTransfer>();

  private constructor(
    readonly server: TestServer,
    readonly reviewer: Account,
    /** Those past `SHOPPER_COUNT` joined later, for one step alone. */
    readonly shoppers: Shopper[],
    readonly kinship: Kinship,
  ) {
    this.earlierTransferCount = server.airwallex.books.transfers().length;
    // The loopback mail server greets each connection after a tenth of a second, which would be most of a history.
    server.context.sendMail = async (mail) => {
      this.mail.push(mail);
      return 'acknowledged';
    };
  }

  static async begin(server: TestServer, emptyDatabase: Snapshot, kinship: Kinship): Promise<World> {
    // No sum of waits comes near midnight from here, so the real time that passes never changes a date.
    server.clock.set(`${shifted(server.clock.now(), DAY_MS).slice(0, 10)}T12:05:00Z`);
    await restoreSnapshot(server.context, emptyDatabase);
    // Transfers from before its first account are not this program's, which keeps the histories apart.
    await server.context.db.updateTable('users').set({ createdAt: server.clock.now().toISOString() }).execute();
    const world = new World(server, await lasting(server, await server.reviewer()), [], kinship);
    for (let who = 0; who < SHOPPER_COUNT; who++) await world.join(kinship === 'mailbox' ? 'both' : `shopper${who}`);
    return world;
  }

  /** Signs in as a new alias of the mailbox. */
  async join(mailbox: string): Promise<void> {
    const account = await this.server.signIn(`${mailbox}+${this.shoppers.length}@example.com`);
    this.shoppers.push({ account: await lasting(this.server, account), model: new ModelShopper(), mailbox });
  }

  /** `NEWCOMER` is whoever joined last. */
  shopper(who: number): Shopper {
    return this.shoppers.at(who % SHOPPER_COUNT) as Shopper;
  }

  /** The two whose steps are random, if they share a bank account and this is one of them. */
  sharersOfBank(shopper: Shopper): ModelShopper[] {
    const pair = this.shoppers.slice(0, SHOPPER_COUNT);
    const isShared = this.kinship === 'bank account' && pair.includes(shopper);
    return isShared ? pair.map(({ model }) => model).filter(({ state }) => state !== 'erased') : [];
  }

  personOf(shopper: Shopper): ModelShopper[] {
    const paidTo = this.sharersOfBank(shopper).filter(({ payouts }) => payouts.length > 0);
    return paidTo.includes(shopper.model) ? paidTo : this.aliasesOf(shopper).map(({ model }) => model);
  }

  private aliasesOf({ mailbox }: Shopper): Shopper[] {
    return this.shoppers.filter((other) => other.mailbox === mailbox);
  }

  get program(): ModelProgram {
    return new ModelProgram(
      this.shoppers.map(({ model }) => model),
      this.budgetCents,
      this.prices,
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
    for (const transfer of transfers) if (transfer.status === 'PAID') this.everPaid.set(transfer.id, transfer);
    if (this.reached.has('restored') && (await followAdvances(this.server, this.shoppers))) {
      this.reached.add('advance followed its mailbox');
    }
    for (const shopper of this.shoppers) {
      await checkPayouts(this, shopper);
      await checkBalances(this, shopper);
      if (justMade.some(({ metadata }) => metadata.includes(shopper.account.user.id)))
        checkNotOverpaid(this.aliasesOf(shopper), transfers);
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

  /** Says whether any payout was waiting for staff. */
  async releaseHeld(): Promise<boolean> {
    const { db, now } = this.server.context;
    const waiting = db
      .selectFrom('payouts')
      .selectAll()
      .where('status', '=', 'requested')
      .where('calledOffAt', 'is', null);
    const held = (await waiting.execute()).filter(isHeld);
    for (const { id, userId } of held) {
      const { model } = this.shoppers.find(({ account }) => account.user.id === userId) as Shopper;
      const mayBeHeld =
        this.reached.has('restored') || (this.kinship === 'bank account' && this.reached.has('jointly over the limit'));
      assert.ok(mayBeHeld, 'A payout waits for staff for no reason');
      await releasePayout(db, { login: 'operator' }, id, now());
      for (const payout of model.payouts) payout.mustWait = false;
      model.wasJointlyOver = false;
      this.reached.add('held, then released');
    }
    return held.length > 0;
  }

  /** Ends the faults, has the provider finish its work, and delivers no webhook. Everything then has to settle. */
  async settle(): Promise<void> {
    const { airwallex } = this.server;
    airwallex.finishLateCalls();
    airwallex.clearFaults();
    await this.pass(HOUR_MS);
    if (await this.releaseHeld()) await this.pass(HOUR_MS);
    for (const transfer of this.transfers().filter(isLive)) airwallex.books.setStatus(transfer.id, 'PAID');
    await this.pass(DAY_MS);
    // Long enough for closing accounts to be erased, and for polling to end before the next history.
    await this.pass(31 * DAY_MS);

    for (const shopper of this.shoppers) {
      await checkSettled(this, shopper, this.transfers().filter(isLive));
      const everPaid = [...this.everPaid.values()].filter(({ metadata }) => metadata.includes(shopper.account.user.id));
      checkMail(shopper, this.mail, everPaid.length, this.reached.has('restored'));
    }
    const { mismatches, budgetMismatch, stuckPayouts } = await audit(this.server.context.db, this.server.clock.now());
    assert.deepEqual([budgetMismatch, ...mismatches, ...stuckPayouts], [null]);
  }
}
