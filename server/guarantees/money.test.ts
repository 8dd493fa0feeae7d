import fc from 'fast-check';
import { expect, onTestFinished, test } from 'vitest';
import { type Snapshot, takeSnapshot } from '../testing/snapshot';
import { startTestServer, type TestServer } from '../testing/testServer';
import { TERMS } from './testing/moneyModel';
import * as operatorSteps from './testing/operatorSteps';
import * as providerSteps from './testing/providerSteps';
import * as shopperSteps from './testing/shopperSteps';
import { histories, type Step } from './testing/steps';
import { World } from './testing/world';

const HISTORIES = Number(process.env.HISTORIES ?? 150);
const SEED = Number(process.env.SEED ?? 1);
/** The checks read all of the provider's books, so a long run moves to a new server now and then. */
const HISTORIES_PER_SERVER = 75;

const ACTIONS = { ...shopperSteps, ...providerSteps, ...operatorSteps };

const MUST_BE_REACHED = [
  'resent to /claims',
  'resent to /shelfies',
  'resent to /payouts',
  'not_found',
  'duplicate_receipt',
  'duplicate_shelfie',
  'daily_limit',
  'already_handled',
  'submission approved',
  'submission rejected',
  'submission deleted',
  'reward edited',
  'below_minimum',
  'payout_account_missing',
  'retry after a lost reply',
  'retry after the request id is forgotten',
  'refused and refunded',
  'processing, then paid',
  'processing, then failed',
  'paid, then failed',
  'withdrawn again after a failure',
  'stale webhook',
  'forged webhook',
  'balance forfeited',
  'last payout',
  'failed while closing',
  'erased after a payout',
  'unlisted 400',
  'unlisted 400 with a late transfer',
  'returned after polling has ended',
  'forgotten transfer recorded',
  'called off after a restore',
  'paid beyond the recorded rewards',
];

async function play(server: TestServer, emptyDatabase: Snapshot, steps: Step[]): Promise<Set<string>> {
  const world = await World.begin(server, emptyDatabase);
  await ACTIONS.setBankDetails(world, { who: 0 });
  for (const step of steps) {
    await ACTIONS[step.kind](world, step);
    await world.check();
  }
  await world.settle();
  return world.reached;
}

test(`no cent is lost or paid twice in ${HISTORIES} random histories from seed ${SEED}`, { timeout: 0 }, async () => {
  const counts: Record<string, number> = {};
  let server: TestServer | undefined;
  let emptyDatabase: Snapshot = [];
  let historiesLeft = 0;
  onTestFinished(() => server?.stop());

  const property = fc.asyncProperty(histories, async (steps) => {
    if (historiesLeft === 0) {
      await server?.stop();
      server = await startTestServer({ startAt: '2027-03-01T12:00:00Z', environment: { BEDROCK_MODEL_ID: '' } });
      await server.setProgram({ ...TERMS, endDate: '2999-12-31' });
      emptyDatabase = await takeSnapshot(server.context);
    }
    // A history that fails leaves its faults behind, so the next one then gets a new server.
    const leftAfterwards = (historiesLeft || HISTORIES_PER_SERVER) - 1;
    historiesLeft = 0;
    for (const name of await play(server, emptyDatabase, steps)) counts[name] = (counts[name] ?? 0) + 1;
    historiesLeft = leftAfterwards;
  });
  await fc.assert(property, { numRuns: HISTORIES, seed: SEED, includeErrorInReport: true });

  if (process.env.HISTORIES) console.table(counts);
  const tooRare = MUST_BE_REACHED.filter((name) => (counts[name] ?? 0) < HISTORIES / 100);
  expect(tooRare, 'states that under 1% of the histories reached').toEqual([]);
});
