import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { tmpdir } from 'node:os';
import { text } from 'node:stream/consumers';
import { expect, test, vi } from 'vitest';
import { claimRows } from '../../../../bench/seed/history';
import { insertRows } from '../../../../bench/seed/rows';
import { DAY_MS, MINUTE_MS } from '../../../platform/time';
import { CLI, runCommand } from '../../../testing/command';
import { restoreSnapshot, takeSnapshot } from '../../../testing/database/snapshot';
import { PayoutScene } from '../../../testing/payoutScene';
import { useServer } from '../../../testing/useServer';
import { audit } from '../../money/ledger/audit';
import { settleAccount } from '../../money/ledger/settlements';
import { Activity, quickClaim } from '../testing/activity';
import { outputOf, readCsv } from '../testing/commands';
import { textCell } from './csv';

vi.setConfig({ testTimeout: 2 * MINUTE_MS });

const exportAll = (server) =>
  Promise.all(['items', 'ledger', 'payouts'].map((name) => outputOf(server, 'export', name)));
const sum = (rows, column) => rows.reduce((total, row) => total + Number(row[column]), 0);
const where = (rows, column, ...values) => rows.filter((row) => values.includes(row[column]));

/** Each submission, payout and account, and not only the totals. */
async function expectToAddUp(server) {
  const [items, ledger, payouts] = (await exportAll(server)).map(readCsv);
  for (const { subject_id: id } of where(ledger, 'event', 'submitted')) {
    const [lines, entries] = [where(items, 'submission_id', id), where(ledger, 'subject_id', id)];
    expect(sum(lines, 'claimed_cents')).toBe(sum(where(entries, 'event', 'submitted'), 'pending_cents'));
    expect(sum(lines, 'pending_cents')).toBe(sum(entries, 'pending_cents'));
    expect(sum(lines, 'approved_cents')).toBe(sum(entries, 'available_cents'));
  }
  for (const { payout_id: id, withdrawn_cents: cents } of payouts) {
    expect(Number(cents) + sum(where(ledger, 'subject_id', id), 'available_cents')).toBe(0);
  }
  const { totals, advances } = await audit(server.context.db, server.clock.now());
  const ownedCents = totals.availableCents - sum(advances, 'amountCents');
  const otherCents = sum(where(ledger, 'event', 'forfeited', 'settled'), 'available_cents');
  expect(sum(items, 'pending_cents')).toBe(totals.pendingCents);
  expect(sum(ledger, 'available_cents')).toBe(ownedCents);
  expect(sum(items, 'approved_cents') - sum(payouts, 'withdrawn_cents') + otherCents).toBe(ownedCents);
  return { items, ledger, payouts };
}

test('the exports add up to the ledger after random activity', async () => {
  const server = await useServer();
  const activity = await Activity.begin(server, 1);
  await activity.run(200);
  await activity.shoppers[0].earn(300, activity.reviewer);
  const { items, ledger } = await expectToAddUp(server);

  const adjustments = where(items, 'line', 'adjustment').map((line) => Math.sign(Number(line.approved_cents)));
  expect(new Set(adjustments)).toEqual(new Set([-1, 1]));
  expect(new Set(items.map(({ status }) => status))).toEqual(new Set(['pending', 'approved', 'rejected', 'deleted']));
  expect(new Set(where(items, 'declined', 'yes').map((line) => line.approved_cents))).toEqual(new Set(['0']));
  expect(where(ledger, 'event', 'reopened')).not.toEqual([]);
  expect(where(items, 'store', 'Safe Way #1234')[0].store_group).toBe('safeway');
});

test('they add up with an advance, and once it is written off', async () => {
  const scene = await PayoutScene.ready();
  const { server, shopper } = scene;
  const backup = await takeSnapshot(server.context);
  await shopper.earn(300, await server.reviewer());
  await scene.withdraw();
  await restoreSnapshot(server.context, backup);
  await server.sweep();
  expect(sum((await expectToAddUp(server)).ledger, 'available_cents')).toBe(-300);

  server.clock.advance(20 * DAY_MS);
  await settleAccount(server.context.db, shopper.user.id, 'Written off', server.clock.now());
  expect(sum((await expectToAddUp(server)).ledger, 'available_cents')).toBe(0);
});

test('an erased account leaves no name, address or bank digits, and its money still adds up', async () => {
  const scene = await PayoutScene.sent();
  const { server, shopper } = scene;
  const { id } = await shopper.claim();
  await (await server.reviewer()).ok('POST', `/review/${id}/reject`, { reason: 'other', note: 'Sorry, Test Shopper.' });
  const traces = [shopper.user.email, 'Test Shopper', '"0123"'];
  for (const trace of traces) expect(await outputOf(server, 'export', 'payouts')).toContain(trace);

  await shopper.ok('DELETE', '/me', { confirm: 'DELETE' });
  await scene.pay();
  await scene.pass(8 * DAY_MS);
  scene.moveTransfer('FAILED', 'No account of Test Shopper');
  await scene.pass(DAY_MS);
  await settleAccount(server.context.db, shopper.user.id, 'Check to Test Shopper', server.clock.now());

  const tables = await expectToAddUp(server);
  expect(tables.payouts).toMatchObject([{ status: 'failed', amount_cents: '1200', email: '', bank_last4: '' }]);
  for (const trace of traces) expect(JSON.stringify(tables)).not.toContain(trace);
});

test("a spreadsheet gets UTF-8, whole barcodes, negative numbers, and shoppers' text as text", async () => {
  const server = await useServer({ startAt: '2027-03-10T20:00:00Z' });
  const item = { upc: '036000291452', productName: 'Crème "fraîche", 8 oz', brand: '365' };
  const { body } = await quickClaim(server, await server.signIn(), { receipt: { storeName: '=1+1' }, items: [item] });
  await (await server.reviewer()).approve(body, { rewardCents: 50 });

  const csv = await outputOf(server, 'export', 'items');
  expect(csv).toMatch(/^\uFEFFsubmission_id,/);
  expect(csv).toMatch(/,adjustment,,,,,,,,,0,-30\r\n$/);
  expect(readCsv(csv)[0]).toMatchObject({
    submitted_utc: expect.stringMatching(/^2027-03-10 20:\d\d:\d\d$/),
    store: "'=1+1",
    barcode: `="${body.items[0].upc}"`,
    product: item.productName,
    brand: "'365",
  });
});

const cellOf = (typed) => readCsv(`\uFEFFcell\r\n${textCell(typed)}\r\n`)[0].cell;

test.each([
  '=A1',
  '+1 tea',
  '-2+3',
  '@SUM(A1)',
  '＝A1',
  '\t=A1',
  '7-11',
  '1/2',
  '1E5',
  'May 5',
  '$5',
  '9 PM',
  'TRUE',
  '#N/A',
])('%j is kept from being run or converted', (typed) => expect(cellOf(typed)).toBe(`'${typed}`));

test.each(['2% milk', '7-Eleven', 'May', 'a,=b', '"x",=y', 'two\r\nlines', '大華超市', '🍎'])(
  '%j is left as it is',
  (typed) => expect(cellOf(typed)).toBe(typed),
);

/** With more rows than a pipe and one batch hold, so that it has to wait for its reader. */
async function startLongExport(rowCount = 4000) {
  const server = await useServer();
  const [shopper, reviewer] = [await server.signIn(), await server.reviewer()];
  await insertRows(
    server.context.db,
    Array.from({ length: rowCount }, () => claimRows(shopper.user.id, new Date(0))),
  );
  const last = await (await server.signIn()).claim();
  const child = spawn(process.execPath, [...CLI, 'export', 'items'], { env: server.environment, cwd: tmpdir() });
  const [exited, remarks] = [once(child, 'close'), text(child.stderr)];
  // Its rows have begun once more than the headings has come.
  await vi.waitFor(() => expect(child.stdout.read(0) ?? child.stdout.readableLength).toBeGreaterThan(1000), MINUTE_MS);
  return { server, reviewer, last, child, exited, remarks };
}

test('an export shows one moment, and holds up no writer while its reader pauses', async () => {
  const { server, reviewer, last, child, exited } = await startLongExport();
  await reviewer.ok('POST', `/review/${last.id}/reject`, { reason: 'other', note: 'No.' });
  await (await server.signIn()).claim();
  expect(child.exitCode).toBeNull();

  const items = readCsv(Buffer.concat(await child.stdout.toArray()).toString());
  expect(where(items, 'status', 'pending')).toHaveLength(4001);
  expect(await exited).toEqual([0, null]);
});

test('it ends quietly when its reader leaves', async () => {
  const { child, exited, remarks } = await startLongExport();
  child.stdout.destroy();
  expect(await exited).toEqual([0, null]);
  expect(await remarks).toMatch(/^Database: .*\n$/);
});

test('an unknown table is refused with the choices', async () => {
  expect(await runCommand(['export', 'users'], {})).toMatchObject({
    code: 1,
    output: expect.stringContaining('items, ledger, payouts'),
  });
});
