import { EventEmitter, once } from 'node:events';
import type { Payout } from '../../../../src/utils/domain/schemas/payouts';
import type { Claim } from '../../../../src/utils/domain/schemas/submissions';
import type { Account } from '../../account';

export type Load = {
  /** What the servers have acknowledged so far. */
  claims: Claim[];
  approvedIds: string[];
  payouts: Payout[];
  /** Waits until this many more claims have been acknowledged. */
  more(count: number): Promise<void>;
  /** Gives the number of shoppers whose server went away under them. */
  stop(): Promise<number>;
};

/** Each shopper claims, is approved and withdraws, over and over. The program's limits have to allow that. */
export function startLoad(shoppers: Account[], reviewer: Account): Load {
  const done: Pick<Load, 'claims' | 'approvedIds' | 'payouts'> = { claims: [], approvedIds: [], payouts: [] };
  const progress = new EventEmitter();
  let isStopping = false;

  async function isCutOff(shopper: Account): Promise<boolean> {
    try {
      while (!isStopping) {
        const claim = await shopper.claim();
        done.claims.push(claim);
        progress.emit('claim');
        await reviewer.at(shopper.url).approve(claim);
        done.approvedIds.push(claim.id);
        done.payouts.push(await shopper.withdraw());
      }
      return false;
    } catch (error) {
      // How fetch reports a broken connection. An error that a server answered with fails the test.
      if (error instanceof TypeError && error.cause) return true;
      throw error;
    }
  }
  const running = Promise.all(shoppers.map(isCutOff));

  return {
    ...done,
    async more(count) {
      for (let seen = 0; seen < count; seen++) await Promise.race([once(progress, 'claim'), running]);
    },
    async stop() {
      isStopping = true;
      return (await running).filter(Boolean).length;
    },
  };
}
