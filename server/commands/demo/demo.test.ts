import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { runCommand, startServe } from '../../testing/command';
import { useStorage } from '../../testing/database/useDatabase';
import { signInFromTerminal } from '../../testing/trialSignIn';
import { useServer } from '../../testing/useServer';
import { requireRoom } from './requireRoom';

test('beside a running server, on a machine with no fonts, it fills a trial that has been tried, once', {
  timeout: 330_000,
}, async () => {
  const environment = await useStorage();
  const server = await startServe(environment);
  onTestFinished(() => server.stop());
  const apple = await signInFromTerminal(server, 'apple@example.com');
  await apple.ok('PATCH', '/me', { displayName: 'Ann' });
  const ownClaim = await apple.claim();
  const FONTCONFIG_FILE = join(environment.DATA_DIR, 'fonts.conf');
  writeFileSync(FONTCONFIG_FILE, '<fontconfig/>');
  const demo = await runCommand(['demo'], { ...environment, FONTCONFIG_FILE });
  expect(demo.code, demo.output).toBe(0);

  const reviewer = await signInFromTerminal(server, 'reviewer@example.com');
  const marks = async () => (await reviewer.ok('GET', '/review/queue')).items.map((row) => row.marks);
  await expect.poll(async () => (await marks()).flat(), { timeout: 120_000 }).not.toContain('unread');
  expect((await marks()).flat()).toEqual(
    expect.arrayContaining([
      'same_receipt',
      'linked_account',
      'differs_from_receipt',
      'differs_from_date',
      'no_barcode',
    ]),
  );
  expect((await marks()).filter((ofRow) => ofRow.length === 0).length).toBeGreaterThanOrEqual(3);

  expect(await (await signInFromTerminal(server, 'basil@example.com')).payouts()).toMatchObject([{ status: 'paid' }]);
  expect(await (await signInFromTerminal(server, 'cherry@example.com')).payouts()).toMatchObject([
    { status: 'failed' },
  ]);
  expect(await apple.withdraw()).toMatchObject({ amountCents: 1200 });
  expect(await apple.ok('GET', '/me')).toMatchObject({ displayName: 'Ann', mailsDecisions: true });
  expect(await apple.ok('GET', `/claims/${ownClaim.id}`)).toEqual(ownClaim);
  expect(await runCommand(['audit'], environment)).toMatchObject({ code: 0 });
  expect(await runCommand(['demo'], environment)).toMatchObject({
    code: 1,
    output: expect.stringContaining('already'),
  });
});

test('a trial that would refuse part of the week is told all that it lacks, and gets none of it', async () => {
  const environment = await useStorage();
  const terms = '--start 2020-01-01 --end 2020-01-02 --max-claims-per-day 0 --reward-cap-cents 100 --budget-cents 1000';
  await runCommand(['program', 'set', ...terms.split(' ')], environment);
  await runCommand(['user', 'suspend', 'reviewer@example.com'], environment);
  await runCommand(['reviewer', 'remove', 'reviewer@example.com'], environment);

  const { code, output } = await runCommand(['demo'], environment);
  expect(code).toBe(1);
  for (const need of ['its dates', '--max-claims', '$4.00', '--budget-cents', 'reviewer add', 'user restore']) {
    expect(output).toContain(need);
  }
  expect((await runCommand(['audit'], environment)).output).toContain('(1 account)');
});

test('so is one whose shoppers are suspended, or have used up their claims', async () => {
  const server = await useServer();
  await server.setProgram({ maxClaimsPerDay: 1 });
  await (await server.signIn('apple@example.com')).claim();
  await server.signIn('basil@example.com');
  await runCommand(['user', 'suspend', 'basil@example.com'], server.environment);

  await expect(requireRoom(server.context.db, 'UTC')).rejects.toThrow(/--max-claims-per-day 2.*user restore basil@/s);
});

test('live mode refuses it, and so does a live database that is opened as a trial', async () => {
  const environment = await useStorage();
  const live = { ...environment, MODE: 'live' };
  await runCommand(['program', 'set', '--start', '2020-01-01', '--end', '2099-01-01'], live);

  expect(await runCommand(['demo'], live)).toEqual({ code: 1, output: 'Live mode takes no made-up data.\n' });
  expect(await runCommand(['demo'], environment)).toMatchObject({ code: 1, output: expect.stringContaining('live') });
  expect((await runCommand(['audit'], live)).output).toContain('0 accounts');
});
