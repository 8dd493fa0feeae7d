import { readdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { daysBetween } from '../../src/utils/domain/calendarDate';
import { connect, openDatabase } from '../app/openDatabase';
import { readStorageSettings } from '../platform/settings/settings';
import { Account } from '../testing/account';
import { Client } from '../testing/client';
import { CLI, runCommand, startNode, startServe } from '../testing/command';
import { useDatabase, useStorage } from '../testing/database/useDatabase';
import { BANK_DETAILS } from '../testing/inputs/fixtures';
import { serviceEnvironment } from '../testing/testServer';
import { signInFromTerminal } from '../testing/trialSignIn';
import { useServer } from '../testing/useServer';

async function useServe(environment) {
  const server = await startServe(environment);
  onTestFinished(() => server.stop());
  return server;
}

test('a trial needs no settings, prints its codes, pays by itself and remembers it all', async () => {
  const environment = await useStorage();
  const server = await useServe(environment);
  expect(server.output()).toMatch(/no real money moves.*reviewer@example\.com/s);
  const shopper = await signInFromTerminal(server, 'shopper@example.com');
  const { mode, startDate, endDate } = await shopper.ok('GET', '/program');
  expect([mode, daysBetween(startDate, endDate) + 1]).toEqual(['trial', 90]);
  await shopper.earn(1200, await signInFromTerminal(server, 'reviewer@example.com'));
  await shopper.addBankDetails();
  expect(await server.stop()).toBe(0);

  const returning = shopper.at((await useServe(environment)).url);
  await returning.withdraw();
  await expect.poll(() => returning.payouts(), { timeout: 30_000 }).toMatchObject([{ status: 'paid' }]);
  expect(await runCommand(['audit'], environment)).toEqual({
    code: 0,
    output: expect.stringMatching(/Paid: +\$12\.00/),
  });
});

test('live mode needs program dates, makes no account, and prints no code, token or bank number', async () => {
  const { mailbox, airwallex } = await useServer();
  const environment = {
    ...(await useStorage()),
    ...serviceEnvironment(mailbox, airwallex.settings),
    MODE: 'live',
    TRUST_PROXY: 'none',
  };
  expect(await runCommand(['serve'], environment)).toEqual({
    code: 1,
    output: expect.stringContaining('program set --start'),
  });
  await runCommand(['program', 'set', '--start', '2027-01-01', '--end', '2027-03-31'], environment);
  const server = await useServe(environment);
  expect((await runCommand(['audit'], environment)).output).toContain('(0 accounts)');

  const email = 'reviewer@example.com';
  const stranger = new Client(server.url);
  const { headers } = await stranger.send('POST', '/auth/code', { email });
  expect(headers.get('strict-transport-security')).toContain('max-age');
  const code = mailbox.codeFor(email);
  const { token, user } = await stranger.ok('POST', '/auth/verify', { email, code });
  expect(user.role).toBe('shopper');
  await new Account(server.url, token, user).addBankDetails();

  await server.stop();
  expect(server.output()).toContain('/payout-account');
  for (const secret of [code, token, email, BANK_DETAILS.accountNumber, BANK_DETAILS.routingNumber]) {
    expect(server.output()).not.toMatch(new RegExp(`\\b${secret}\\b`));
  }
});

test.each([
  ['trial', 'live'],
  ['live', 'trial'],
])('a %s database refuses %s mode', async (made, other) => {
  const environment = await useStorage();
  const begin = 'program set --start 2027-01-01 --end 2027-03-31'.split(' ');
  expect((await runCommand(begin, { ...environment, MODE: made })).output).toContain('a new one has been made');
  expect(await runCommand(['audit'], { ...environment, MODE: other })).toEqual({
    code: 1,
    output: expect.stringContaining(`made in ${made} mode`),
  });
});

test('a reviewer is added before their account exists, and removed, while the server runs', async () => {
  const server = await useServer();
  await runCommand(['reviewer', 'add', ' Staff@Example.com'], server.environment);
  const staff = await server.signIn('staff@example.com');
  expect((await staff.send('GET', '/review/queue')).status).toBe(200);
  await runCommand(['reviewer', 'remove', 'staff@example.com'], server.environment);
  expect((await staff.send('GET', '/review/queue')).status).toBe(403);
  expect(await runCommand(['reviewer', 'remove', 'nobody@example.com'], server.environment)).toEqual({
    code: 0,
    output: expect.stringMatching(/^Database: .+ \(trial\)\nnobody@example.com was not a reviewer/),
  });
});

test('program set changes the given terms at once and keeps the rest', async () => {
  const server = await useServer();
  const shopper = await server.signIn();
  const before = (await shopper.ok('GET', '/home')).program;
  await runCommand(['program', 'set', '--end', '2099-01-31', '--min-payout-cents', '1'], server.environment);
  expect((await shopper.ok('GET', '/home')).program).toEqual({ ...before, endDate: '2099-01-31', minPayoutCents: 1 });
});

test.each([
  ['program set --start 2027-02-30', 'Use a real date'],
  ['program set --reward-percent 101', 'from 0 to 100'],
  ['program set --min-payout-cents 10.00', 'whole number'],
  ['reviewer add staff', 'Enter an e-mail address'],
])('"%s" is refused: %s', async (words, message) => {
  expect(await runCommand(words.split(' '), await useStorage())).toEqual({
    code: 1,
    output: expect.stringContaining(message),
  });
});

test.each([
  ['audit', 'nothing has been stored there'],
  ['reviewer add staff@example.com', 'nothing has been stored there'],
  ['reviewer remove staff@example.com', 'nothing has been stored there'],
  ['program set --end 2099-01-31', 'nothing has been stored there'],
  ['program set --start 2027-01-02 --end 2027-01-01', 'is before the start'],
])('"%s" makes nothing in a mistyped place', async (words, message) => {
  const storage = await useStorage();
  const environment = { ...storage, DATA_DIR: join(storage.DATA_DIR, 'mistyped') };
  expect(await runCommand(words.split(' '), environment)).toEqual({
    code: 1,
    output: expect.stringContaining(message),
  });
  expect(await readdir(storage.DATA_DIR)).toEqual([]);
  await expect(openDatabase(readStorageSettings(environment), new Date(), { mustExist: true })).rejects.toThrow(
    'nothing has been',
  );
});

test("another program's database is not taken for ours", async () => {
  const environment = await useStorage();
  const db = connect(readStorageSettings(environment));
  onTestFinished(() => db.destroy());
  await db.schema.createTable('recipes').addColumn('name', 'text').execute();
  expect((await runCommand(['reviewer', 'add', 'staff@example.com'], environment)).code).toBe(1);
  expect(await db.introspection.getTables({ withInternalKyselyTables: true })).toMatchObject([{ name: 'recipes' }]);
});

test('an end before the stored start is refused', async () => {
  const environment = await useStorage();
  await useDatabase(environment);
  expect(await runCommand(['program', 'set', '--end', '2001-01-01'], environment)).toEqual({
    code: 1,
    output: expect.stringContaining('is before the start'),
  });
});

test('a minimum payout of 0 is one of a cent', async () => {
  const server = await useServer();
  expect(await runCommand(['program', 'set', '--min-payout-cents', '0'], server.environment)).toEqual({
    code: 0,
    output: expect.stringContaining('minPayoutCents: 1\n'),
  });
  expect((await server.stranger.ok('GET', '/program')).minPayoutCents).toBe(1);
});

test('settings are read from .env, and a wrong one is named with no stack trace', async () => {
  const { DATA_DIR } = await useStorage();
  await writeFile(join(DATA_DIR, '.env'), '\ufeffPORT = "eighty"\r\n# A comment\r\n');
  const command = startNode([...CLI, 'serve'], {}, DATA_DIR);
  expect([await command.exited, command.output()]).toEqual([
    1,
    'These settings need attention:\n  PORT must be a whole number from 0 to 65535\n',
  ]);
});

test('a port that is taken is named', async () => {
  const { url, environment } = await useServer();
  const { port } = new URL(url);
  expect(await runCommand(['serve'], { ...environment, PORT: port })).toEqual({
    code: 1,
    output: expect.stringContaining(`PORT ${port}`),
  });
});
