import fc from 'fast-check';
import { expect, onTestFinished, test } from 'vitest';
import { type Snapshot, takeSnapshot } from '../database/snapshot';
import { startTestServer, type TestServer } from '../testServer';
import { TERMS } from './moneyModel';
import { histories, SHOPPER_COUNT } from './randomSteps';
import * as cheatSteps from './steps/cheatSteps';
import * as operatorSteps from './steps/operatorSteps';
import * as providerSteps from './steps/providerSteps';
import * as reviewerSteps from './steps/reviewerSteps';
import * as shopperSteps from './steps/shopperSteps';
import * as twinSteps from './steps/twinSteps';
import * as walletSteps from './steps/walletSteps';
import { World } from './world';

const HISTORIES = Number(process.env.HISTORIES ?? 150);
const SEED = Number(process.env.SEED ?? 1);
/** The checks read all of the provider's books, so a long run moves to a new server now and then. */
const HISTORIES_PER_SERVER = 75;

const ACTIONS = {
  ...shopperSteps,
  ...walletSteps,
  ...reviewerSteps,
  ...providerSteps,
  ...operatorSteps,
  ...cheatSteps,
  ...twinSteps,
};

const VERDICTS = {
  '/claims': ['ok', 'duplicate_receipt', 'daily_limit', 'budget_spent', 'pending_limit', 'suspended'],
  '/shelfies': ['ok', 'duplicate_shelfie', 'budget_spent'],
  units: ['ok', 'invalid'],
  'no barcode': ['ok', 'duplicate_receipt'],
  correction: ['already_handled', 'not_eligible', 'duplicate_receipt', 'budget_spent', 'suspended'],
  'correction of what is pending': ['ok'],
  'correction of what is rejected': ['ok'],
  'correction at earlier prices': ['ok'],
  'correction for another receipt at new prices': ['ok'],
  deletion: ['ok', 'already_handled'],
  approval: ['ok', 'already_handled', 'possible_duplicate'],
  'approval of what cannot be read': ['ok', 'receipt_unread'],
  increase: ['ok', 'invalid', 'budget_spent'],
  'declined items': ['ok', 'invalid'],
  rejection: ['ok', 'already_handled'],
  'rejection of the last twin': ['ok', 'twin_rejected'],
  'reopening beside a twin that is pending': ['ok'],
  'reopening beside a twin that is approved': ['duplicate_receipt'],
  reopening: ['budget_spent'],
  'reopening of what is approved': ['ok', 'already_handled'],
  'reopening of what is rejected': ['ok', 'already_handled', 'duplicate_receipt'],
  'reopening that the balance covers': ['ok', 'already_handled'],
  'approval after a reopening': ['ok'],
  withdrawal: ['ok', 'below_minimum', 'payout_account_missing', 'suspended'],
  'account deletion': ['ok', 'suspended'],
  'resent to /claims': ['ok', 'not_found'],
  'resent to /shelfies': ['ok'],
  'resent to /payouts': ['ok', 'not_found'],
  'resent while suspended': ['ok'],
  'resent with the budget spent': ['ok'],
};

const MUST_BE_REACHED = [
  ...Object.entries(VERDICTS).flatMap(([tried, verdicts]) => verdicts.map((verdict) => `${tried}: ${verdict}`)),
  'budget set below what is used',
  'payout held by a suspension',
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
  'advance followed its mailbox',
  'jointly over the limit',
  'held, then released',
  'called off by the operator',
  'refused for its amount',
];

async function play(server: TestServer, emptyDatabase: Snapshot, { kinship, steps }): Promise<Set<string>> {
  const world = await World.begin(server, emptyDatabase, kinship);
  await ACTIONS.setBankDetails(world, { who: 0 });
  for (const step of steps) {
    await ACTIONS[step.kind](world, step);
    await world.check();
  }
  for (let who = 0; who < SHOPPER_COUNT; who++) await ACTIONS.setSuspension(world, { who, isSuspended: false });
  await world.settle();
  return world.reached;
}

test(`no cent is lost or paid twice in ${HISTORIES} random histories from seed ${SEED}`, { timeout: 0 }, async () => {
  const counts: Record<string, number> = {};
  let server: TestServer | undefined;
  let emptyDatabase: Snapshot = [];
  let historiesLeft = 0;
  onTestFinished(() => server?.stop());

  const property = fc.asyncProperty(histories, async (history) => {
    if (historiesLeft === 0) {
      await server?.stop();
      server = await startTestServer({ startAt: '2027-03-01T12:00:00Z' });
      await server.setProgram({ ...TERMS, endDate: '2999-12-31' });
      emptyDatabase = await takeSnapshot(server.context);
    }
    // A history that fails leaves its faults behind, so the next one then gets a new server.
    const leftAfterwards = (historiesLeft || HISTORIES_PER_SERVER) - 1;
    historiesLeft = 0;
    for (const name of await play(server, emptyDatabase, history)) counts[name] = (counts[name] ?? 0) + 1;
    historiesLeft = leftAfterwards;
  });
  await fc.assert(property, { numRuns: HISTORIES, seed: SEED, includeErrorInReport: true });

  if (process.env.HISTORIES) console.table(Object.fromEntries(Object.entries(counts).sort()));
  const tooRare = MUST_BE_REACHED.filter((name) => (counts[name] ?? 0) < HISTORIES / 100);
  expect(tooRare, 'states that under 1% of the histories reached').toEqual([]);
});
