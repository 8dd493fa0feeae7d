import { expect, onTestFinished, test } from 'vitest';
import { connect } from '../../app/openDatabase';
import { inSnapshot } from '../../platform/database/snapshot';
import { readStorageSettings } from '../../platform/settings/settings';
import { MINUTE_MS } from '../../platform/time';
import { useServer } from '../../testing/useServer';
import { changeProgram } from '../program/changeProgram';
import { countingSweep, countSome } from './counting';
import { completeReport } from './figures';
import { Activity, quickClaim, STORES } from './testing/activity';
import { outputOf } from './testing/commands';

const sum = (rows, amount) => rows.reduce((total, row) => total + amount(row), 0);
const having = (rows, facts) =>
  rows.filter((row) => Object.entries(facts).every(([name, value]) => row[name] === value));
const distinct = (values) => [...new Set(values)].sort();
const rewards = (rows) => sum(rows, (row) => (row.status === 'rejected' ? 0 : row.rewardCents));

/** The figures, worked out plainly from every row. */
async function recount({ context: { db } }) {
  const all = await db.selectFrom('submissions').selectAll().where('status', '<>', 'deleted').execute();
  const items = await db.selectFrom('items').selectAll().execute();
  const ledger = await db.selectFrom('ledger').selectAll().execute();
  const approved = having(all, { kind: 'claim', status: 'approved' });
  const rescuedBy = (claims) => claims.flatMap(({ id }) => having(items, { submissionId: id, declined: 0 }));
  const byStatus = (kind) =>
    Object.fromEntries(
      ['pending', 'approved', 'rejected'].map((status) => [status, having(all, { kind, status }).length]),
    );
  const waits = all
    .filter(({ reviewedAt }) => reviewedAt)
    .map(({ submittedAt, reviewedAt }) => Math.round((Date.parse(reviewedAt) - Date.parse(submittedAt)) / MINUTE_MS))
    .sort((a, b) => a - b);
  const waitAt = (tenths) => Number(waits[Math.ceil((waits.length * tenths) / 10) - 1].toPrecision(2));
  const earnings = ledger.filter(({ event }) => ['approved', 'reopened'].includes(event));
  return {
    budget: {
      usedCents: rewards(all),
      pendingCents: sum(ledger, (entry) => entry.pendingCents),
      approvedCents: sum(earnings, (entry) => entry.availableCents),
    },
    claims: byStatus('claim'),
    shelfies: byStatus('shelfie'),
    rescued: {
      items: sum(rescuedBy(approved), (item) => item.quantity),
      valueCents: sum(rescuedBy(approved), (item) => item.quantity * item.priceCents),
    },
    days: distinct(all.map(({ localDate }) => localDate)).map((date) => ({
      date,
      claims: having(all, { localDate: date, kind: 'claim' }).length,
      shelfies: having(all, { localDate: date, kind: 'shelfie' }).length,
      spendCents: rewards(having(all, { localDate: date })),
    })),
    topStores: distinct(approved.map(({ storeName }) => STORES[storeName]))
      .map((name) => {
        const claims = approved.filter(({ storeName }) => STORES[storeName] === name);
        const items = sum(rescuedBy(claims), (item) => item.quantity);
        return { name, claims: claims.length, items, spendCents: rewards(claims) };
      })
      .sort((a, b) => b.claims - a.claims),
    rejections: distinct(having(all, { status: 'rejected' }).map(({ rejectReason }) => rejectReason))
      .map((reason) => ({ reason, count: having(all, { rejectReason: reason }).length }))
      .sort((a, b) => b.count - a.count),
    timeToDecision: waits.length > 0 ? { medianMinutes: waitAt(5), nineInTenMinutes: waitAt(9) } : null,
    isCounting: false,
  };
}

function secondConnection(server) {
  const db = connect(readStorageSettings(server.environment));
  onTestFinished(() => db.destroy());
  return db;
}

async function expectExact(server, reviewer, db) {
  // The report goes first, since the route counts what is left.
  const {
    uncomparedTwins: _,
    uncountedIds,
    forfeitedCents: __,
    ...report
  } = await inSnapshot(db, (snapshot) => completeReport(snapshot, reviewer.today()));
  expect(uncountedIds).toEqual([]);
  expect(report).toMatchObject(await recount(server));
  expect(await reviewer.ok('GET', '/figures')).toEqual(report);
}

test('the figures match a plain recount through random activity, a restart and an erasure', async () => {
  const server = await useServer();
  const [activity, db] = [await Activity.begin(server, 1), secondConnection(server)];
  for (let round = 0; round < 25; round++) {
    await activity.run(8);
    if (round === 12) await server.pause().then(server.resume);
    if (round === 20) await activity.shoppers[0].ok('DELETE', '/me', { confirm: 'DELETE' });
    await expectExact(server, activity.reviewer, db);
  }
  expect(activity.reached).toEqual(Activity.everyAction);
}, 120_000);

test('they stay exact while several connections count at once, during the activity', async () => {
  const server = await useServer();
  const activity = await Activity.begin(server, 2);
  const counters = [secondConnection(server), secondConnection(server)];
  for (let round = 0; round < 40; round++)
    await Promise.all([activity.run(3), ...counters.map((db) => countSome({ ...server.context, db }))]);
  await expectExact(server, activity.reviewer, counters[0]);
}, 120_000);

test('what has never been counted is whole in the report at once, and on the screen after the sweep', async () => {
  const server = await useServer();
  await server.setProgram({ maxClaimsPerDay: 1000 });
  const [shopper, reviewer] = [await server.signIn(), await server.reviewer()];
  for (let count = 0; count < 230; count++) await quickClaim(server, shopper);

  expect(JSON.parse(await outputOf(server, 'report', '--json'))).toMatchObject(await recount(server));
  expect(await reviewer.ok('GET', '/figures')).toMatchObject({ isCounting: true, claims: { pending: 100 } });
  // A pass counts at least one batch.
  for (let pass = 0; pass < 2; pass++) await countingSweep.run(server.context);
  expect(await server.context.db.selectFrom('jobs').selectAll().where('kind', '=', 'count').execute()).toEqual([]);
  expect(await reviewer.ok('GET', '/figures')).toMatchObject(await recount(server));
}, 120_000);

test('the ten busiest stores are listed, each by its commonest spelling', async () => {
  const server = await useServer();
  await server.setProgram({ maxClaimsPerDay: 100 });
  const [shopper, reviewer] = [await server.signIn(), await server.reviewer()];
  for (const storeName of ['zed foods', 'Zed Foods', 'Zed Foods #3', ...'ABCDEFGHIJK'].map((name) => `${name} Co`)) {
    const { body } = await quickClaim(server, shopper, { receipt: { storeName } });
    await reviewer.approve(body);
  }
  const { topStores } = await reviewer.ok('GET', '/figures');
  expect(topStores.map(({ name }) => name)).toEqual(['Zed Foods', ...'ABCDEFGHI'].map((name) => `${name} Co`));
  expect(topStores[0]).toMatchObject({ claims: 3, items: 3, spendCents: 240 });
});

test('the report gives the budget, the day that it runs out and each table', async () => {
  const server = await useServer();
  const [shopper, reviewer] = [await server.signIn(), await server.reviewer()];
  await server.setProgram({ startDate: shopper.today(-5) });
  await changeProgram(server.context.db, { budgetCents: 1000 }, server.clock.now());
  expect(await outputOf(server, 'report')).toContain('Decisions: none yet');

  server.clock.set(`${shopper.today(-1)}T12:00:00Z`);
  const [paid, refused] = [await shopper.claim({ receipt: { storeName: 'Safe Way #1234' } }), await shopper.claim()];
  await shopper.shelfie();
  server.clock.advance(90 * MINUTE_MS);
  await reviewer.approve(paid);
  await reviewer.ok('POST', `/review/${refused.id}/reject`, { reason: 'not_food', note: 'No.' });

  const report = (await outputOf(server, 'report')).replace(/ +/g, ' ');
  for (const line of [
    'Spend: $1.05 of $10.00 (10%): $0.80 approved, $0.25 pending',
    'Outlook: At $1.05 a day, the budget runs out on ',
    'Rescued: 1 item, worth $4.00',
    'Decisions: half took up to 1.5 hours',
    'Claims 0 1 1\nShelfies 1 0 0',
    'Safeway 1 1 $0.80',
    'Not food 1',
    ' 2 1 $1.05',
  ])
    expect(report).toContain(line);
}, 60_000);

test('the report and the audit account for money that was forfeited', async () => {
  const server = await useServer();
  const [shopper, reviewer] = [await server.signIn(), await server.reviewer()];
  await shopper.earn(401, reviewer);
  await shopper.ok('DELETE', '/me', { confirm: 'DELETE' });
  for (const command of ['report', 'audit']) expect(await outputOf(server, command)).toMatch(/^Forfeited: \$4\.01/m);
}, 60_000);
