import { expect, test } from 'vitest';
import { REJECTION, refusal, useDesk } from '../../features/review/testing/desk';
import { runCommand } from '../../testing/command';
import { everythingKeptBy } from '../../testing/database/storedText';
import { useProcesses } from '../../testing/guarantees/support/processes';

const { cliFile } = useProcesses();

async function useCommands() {
  const desk = await useDesk();
  const environment = { ...desk.server.environment, SUDO_USER: 'robin' };
  const run = (...args) => runCommand(args, environment, [cliFile]);
  return { ...desk, run, show: async (email, ...flags) => (await run('user', 'show', email, ...flags)).output };
}

test('show says where each cent is, and who did what', async () => {
  const { server, shopper, reviewer, run, show } = await useCommands();
  await server.signIn('pat+2@example.com');
  await shopper.earn(1100, reviewer);
  expect(await show(' Pat@Example.com ')).toMatch(
    /Available +\$11\.00 {2}can be withdrawn once there are bank details/,
  );
  await shopper.addBankDetails();
  const payout = await shopper.withdraw();
  await shopper.earn(250, reviewer);
  await reviewer.ok('POST', `/review/${(await shopper.shelfie()).id}/reject`, REJECTION);
  await shopper.claim();
  await run('program', 'set', '--min-payout-cents', '900');
  expect(await show('pat@example.com')).toMatch(/\$2\.50 {2}is under the minimum withdrawal of \$9\.00/);

  await run('user', 'suspend', 'pat@example.com', '--note', 'Two aliases.');
  const output = await show('pat@example.com');
  for (const line of [
    /^SUSPENDED since \d{4}-/m,
    /Pending +\$0\.80 {2}for 1 submission waiting/,
    /Earned +\$13\.50/,
    /Not yet sent +\$11\.00 {2}waits for the suspension to end/,
    /pat\+2@example\.com.*by a mailbox/,
    /Submissions \(1 pending, 2 approved, 1 rejected\)/,
    /shelfie, rejected \(date_mismatch\).*note: The date in the photo differs\./,
    new RegExp(`${payout.id} {2}\\$11\\.00 to 0123 {2}not yet sent`),
    /suspended by robin \(by command\) {2}Two aliases\./,
    /approved by reviewer@example\.com .* \$2\.50 \(submitted at \$0\.80\)/,
    /terms changed by robin .*900/,
  ]) {
    expect(output).toMatch(line);
  }
});

test('stored text cannot control the terminal, and long lists are cut unless all is asked for', async () => {
  const { server, shopper, show } = await useCommands();
  await server.setProgram({ maxClaimsPerDay: 21 });
  await Promise.all(Array.from({ length: 21 }, () => shopper.claim()));
  const hostile = 'A\u001b[2J\u009b1m\u0007\r\nPaid $99\u202e\u2028Z';
  const { db } = server.context;
  await db.updateTable('users').set({ displayName: hostile }).execute();
  await db.updateTable('submissions').set({ storeName: hostile, productName: hostile, rejectNote: hostile }).execute();

  const [some, all] = [await show('pat@example.com'), await show('pat@example.com', '--all')];
  expect(all).not.toMatch(/[^\n -~]|^Paid/m);
  expect([some, all].map((output) => output.match(/claim, pending/g).length)).toEqual([20, 21]);
  expect([some, all].map((output) => output.includes('--all'))).toEqual([true, false]);
});

test('a suspended reviewer cannot review until restored, and changes of reviewer are recorded', async () => {
  const { colleague, run, show } = await useCommands();
  expect((await run('user', 'suspend', 'staff@example.com')).output).toContain('is suspended');
  expect((await run('user', 'suspend', 'staff@example.com')).output).toContain('already suspended');
  expect(await colleague.send('GET', '/review/queue')).toMatchObject(refusal(403, 'suspended'));
  await run('user', 'restore', 'staff@example.com');
  await colleague.ok('GET', '/review/queue');

  for (const change of ['add', 'remove']) await run('reviewer', change, 'staff@example.com');
  const actions = (await show('staff@example.com')).match(/[a-z][a-z ]+(?= by )/g);
  expect(actions.slice(-4)).toEqual(['reviewer removed', 'restored', 'suspended', 'reviewer added']);
  expect(await run('user', 'restore', 'nobody@example.com')).toMatchObject({
    code: 1,
    output: expect.stringContaining('No account has the address nobody@example.com.'),
  });
});

test('a new address keeps the money and the links, signs devices out, and is erased with the old one', async () => {
  const { server, shopper, reviewer, run, show } = await useCommands();
  await shopper.earn(80, reviewer);
  const alias = await server.signIn('pat+2@example.com');
  for (const taken of ['staff@example.com', 'pat@example.com', 'no address']) {
    expect((await run('user', 'set-email', 'pat@example.com', taken)).code).toBe(1);
  }
  await shopper.ok('GET', '/me');

  await run('user', 'set-email', 'pat@example.com', 'Staff+New@example.com');
  expect((await shopper.send('GET', '/me')).status).toBe(401);
  const moved = await server.signIn('staff+new@example.com');
  expect(moved.user).toMatchObject({ id: shopper.user.id, availableCents: 80 });
  expect(await show('staff+new@example.com')).toMatch(
    /staff@example\.com.*pat\+2@example\.com.*address changed by robin .* from pat@example\.com to staff\+new@/s,
  );

  for (const account of [alias, moved]) await account.ok('DELETE', '/me', { confirm: 'DELETE' });
  expect(await everythingKeptBy(server)).not.toMatch(/pat@example|staff\+new/);
});
