import { expect } from 'vitest';
import type { Payout } from '../../src/utils/domain/schemas/payouts';
import { type Audit, audit } from '../features/money/ledger/audit';
import type { StandInTransfer } from '../platform/services/airwallex/standIn/books';
import type { AirwallexStandIn } from '../platform/services/airwallex/standIn/standIn';
import { DAY_MS, HOUR_MS } from '../platform/time';
import type { Account } from './account';
import type { TestServer, TestServerOptions } from './testServer';
import { useServer } from './useServer';

/** A new shopper with bank details and `cents` available. */
export async function fundedShopper(server: TestServer, cents = 1200, email?: string): Promise<Account> {
  const shopper = await server.signIn(email);
  await shopper.earn(cents, await server.reviewer());
  await shopper.addBankDetails();
  return shopper;
}

/** A server of the running test's own, and a shopper with $12.00 available. */
export class PayoutScene {
  readonly airwallex: AirwallexStandIn;

  private constructor(
    readonly server: TestServer,
    readonly shopper: Account,
  ) {
    this.airwallex = server.airwallex;
  }

  static async ready(options?: TestServerOptions): Promise<PayoutScene> {
    const server = await useServer(options);
    return new PayoutScene(server, await fundedShopper(server));
  }

  /** The $12.00 has been withdrawn, and its transfer is under way. */
  static async sent(): Promise<PayoutScene> {
    const scene = await PayoutScene.ready();
    await scene.withdraw();
    return scene;
  }

  /** Withdraws, and lets the server make its first attempt. */
  async withdraw(): Promise<void> {
    await this.shopper.withdraw();
    await this.server.sweep();
  }

  async pass(ms: number): Promise<void> {
    this.server.clock.advance(ms);
    await this.server.sweep();
  }

  /** The newest transfer. */
  get transfer(): StandInTransfer {
    const transfer = this.airwallex.books.transfers().at(-1);
    if (!transfer) throw new Error('Airwallex has no transfer');
    return transfer;
  }

  moveTransfer(status: string, failureReason?: string): void {
    this.airwallex.books.setStatus(this.transfer.id, status, failureReason);
  }

  /** Has the bank pay the transfer, and the server learn of it by polling. */
  async pay(): Promise<void> {
    this.moveTransfer('PAID');
    await this.pass(HOUR_MS);
  }

  audit(): Promise<Audit> {
    return audit(this.server.context.db, this.server.clock.now());
  }

  /** The money is where a payout of this status puts it. */
  async expectStatus(status: Payout['status']): Promise<void> {
    expect(await this.shopper.payouts()).toMatchObject([{ status, amountCents: 1200 }]);
    expect(await this.shopper.balances()).toEqual({ pendingCents: 0, availableCents: status === 'failed' ? 1200 : 0 });
  }

  /** Lets the provider and the server finish, and finds exactly $12.00 in the one place and nothing in the other. */
  async expectEnding(ending: 'paid' | 'back in the balance'): Promise<void> {
    const { books } = this.airwallex;
    this.airwallex.clearFaults();
    await this.pass(HOUR_MS);
    books.payTransfersMadeBy(this.server.clock.now().toISOString());
    await this.pass(8 * DAY_MS);

    await this.expectStatus(ending === 'paid' ? 'paid' : 'failed');
    const live = books.transfers().filter(({ status }) => status !== 'FAILED' && status !== 'CANCELLED');
    expect(live).toMatchObject(ending === 'paid' ? [{ status: 'PAID', transfer_amount: '12.00' }] : []);
    expect(await this.audit()).toMatchObject({ mismatches: [], stuckPayouts: [] });
  }
}
