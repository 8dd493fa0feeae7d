import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { cutLink } from '../../../features/accounts/links/cutLink';
import { changeAddress } from '../../../features/accounts/staff/changeAddress';
import { setSuspended } from '../../../features/accounts/staff/suspension';
import { addReviewer, readUser } from '../../../features/accounts/users';
import { audit } from '../../../features/money/ledger/audit';
import { settleAccount } from '../../../features/money/ledger/settlements';
import { cancelPayout } from '../../../features/money/payouts/callOff';
import { changeProgram } from '../../../features/program/changeProgram';
import { lastSuspensionNote } from '../../../features/records/records';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../platform/time';
import { runCommand } from '../../command';
import { POSTGRES_URL } from '../../database/storage';
import { everythingKeptBy, photoFilesOf } from '../../database/storedText';
import { fundedShopper } from '../../payoutScene';
import { ANSWERS } from '../../standIns/airwallexAnswers';
import { useBucketStandIn } from '../../standIns/bucketStandIn';
import { useServer } from '../../useServer';
import { useOperator } from '../support/operator';
import { useProcesses } from '../support/processes';

const STAFF = { login: 'staff' };
const { cliFile } = useProcesses();

async function useSite(context, environment = {}) {
  const server = await useServer({ environment });
  return { server, db: server.context.db, operator: await useOperator(context, cliFile, server.environment) };
}

const deleteAccount = (shopper) => shopper.ok('DELETE', '/me', { confirm: 'DELETE' });
const auditOf = ({ context, clock }) => audit(context.db, clock.now());
const passkeyIds = async ({ context }) =>
  (await context.db.selectFrom('passkeys').select('id').execute()).map(({ id }) => id);

async function storePasskey(db, { user }) {
  const id = randomUUID();
  const passkey = { id, userId: user.id, credentialId: id, publicKey: '', useCounter: 0, name: 'A phone' };
  await db
    .insertInto('passkeys')
    .values({ ...passkey, createdAt: user.createdAt })
    .execute();
  return id;
}

async function pass(server, ms) {
  server.clock.advance(ms);
  await server.sweep();
}

/** Until every transfer has been paid for long enough that a closing account is erased. */
async function payEverything(server) {
  await server.sweep();
  server.airwallex.books.payTransfersMadeBy(server.clock.now().toISOString());
  for (const ms of [HOUR_MS, 8 * DAY_MS, HOUR_MS]) await pass(server, ms);
}

test('a restore ends every way in, takes roles away, mails nothing twice, and says what it could not keep', async (context) => {
  const { server, db, operator } = await useSite(context);
  const [shopper, staff] = [await fundedShopper(server), await server.signIn()];
  const { email } = shopper.user;
  await addReviewer(db, staff.user.email, new Date());
  await storePasskey(db, shopper);
  await server.stranger.ok('POST', '/auth/code', { email });
  await operator.backUp();
  await pass(server, MINUTE_MS);
  const mailed = server.mailbox.noticesFor(email);
  expect(mailed).not.toEqual([]);

  const output = await operator.restore();
  for (const words of ['Ended every sign-in', `reviewer add ${staff.user.email}`, 'deleted since are back']) {
    expect(output).toContain(words);
  }
  const restored = await useServer({ environment: operator.restored });
  await pass(restored, MINUTE_MS);
  expect(await shopper.at(restored.url).send('GET', '/me')).toMatchObject({ status: 401 });
  const oldCode = { email, code: server.mailbox.codeFor(email) };
  expect((await restored.stranger.send('POST', '/auth/verify', oldCode)).body.code).toBe('wrong_code');
  expect((await restored.signIn(staff.user.email)).user.role).toBe('shopper');
  expect(await passkeyIds(restored)).toEqual([]);
  expect(server.mailbox.noticesFor(email)).toEqual(mailed);
});

test('accounts that were erased since stay erased, and their money is neither paid nor forfeited twice', async (context) => {
  const { server, operator } = await useSite(context);
  const reviewer = await server.reviewer();
  const [paidOut, forfeiting, both] = [
    await fundedShopper(server),
    await fundedShopper(server, 300),
    await fundedShopper(server),
  ];
  await forfeiting.claim();
  await operator.backUp();

  await both.withdraw();
  await both.earn(200, reviewer);
  const erased = [paidOut, forfeiting, both, await fundedShopper(server, 300)];
  for (const shopper of erased) await deleteAccount(shopper);
  await payEverything(server);
  const transfers = server.airwallex.books.transfers();

  const { server: restored, output } = await operator.replace(server);
  expect(output).toMatch(/Accounts deleted: +4/);
  expect(output).not.toContain('Owed to deleted');
  expect(await photoFilesOf(restored)).toEqual([]);
  const kept = await everythingKeptBy(restored);
  for (const { user } of erased) expect(kept.includes(user.email), user.email).toBe(false);
  await pass(restored, HOUR_MS);
  expect(await auditOf(restored)).toMatchObject({
    totals: { pendingCents: 0, availableCents: 0, onItsWayCents: 0, paidCents: 2400 },
    mismatches: [],
    advances: [],
    owedToErased: [],
  });
  expect(server.airwallex.books.transfers()).toEqual(transfers);
});

test('until a restored database has been reconciled, no account is named to be settled, and none can be', async (context) => {
  const { server, operator } = await useSite(context);
  const shopper = await fundedShopper(server);
  await operator.backUp();
  await deleteAccount(shopper);
  await payEverything(server);

  const { server: restored } = await operator.replace(server);
  const settle = () => settleAccount(restored.context.db, shopper.user.id, 'By check', restored.clock.now());
  await expect(settle()).rejects.toThrow('Run: reconcile');
  const { output } = await runCommand(['audit'], restored.environment);
  expect(output).toContain('Run: reconcile');
  expect(output).not.toContain('Owed to deleted');

  await restored.sweep();
  await expect(settle()).rejects.toThrow('nothing to settle');
  expect((await runCommand(['audit'], restored.environment)).output).not.toContain('Run: reconcile');
});

test('an account that was closing goes on closing, and is there for a payment that its bank returns', async (context) => {
  const { server, operator } = await useSite(context);
  const shopper = await fundedShopper(server);
  await operator.backUp();
  await deleteAccount(shopper);
  await server.sweep();

  const { server: restored } = await operator.replace(server);
  await restored.sweep();
  expect(await photoFilesOf(restored)).toEqual([]);
  const closing = { email: shopper.user.email, availableCents: 0, deletionRequestedAt: expect.any(String) };
  expect(await readUser(restored.context.db, shopper.user.id)).toMatchObject(closing);
  await payEverything(restored);
  expect(await readUser(restored.context.db, shopper.user.id)).toMatchObject({ email: null });
  expect(server.airwallex.books.transfers()).toHaveLength(1);
});

test('suspensions, addresses, bank details, removed passkeys and terms are carried over, from a database left as it was', async (context) => {
  const { server, db, operator } = await useSite(context);
  const [cheat, pardoned, banker] = [await server.signIn(), await server.signIn(), await fundedShopper(server)];
  const [one, other] = [await server.signIn('one@example.com'), await server.signIn('other@example.com')];
  const suspend = ({ user }, isSuspended) =>
    setSuspended(db, STAFF, { userId: user.id, isSuspended, note: 'Forged receipts' }, new Date());
  const move = ({ user }, from, to) =>
    changeAddress(db, STAFF, { userId: user.id, from: `${from}@example.com`, to: `${to}@example.com` }, new Date());
  const [keptPasskey, lostPasskey] = [await storePasskey(db, banker), await storePasskey(db, banker)];
  await suspend(pardoned, true);
  await operator.backUp();

  const newCheat = await server.signIn();
  for (const account of [cheat, newCheat]) await suspend(account, true);
  await suspend(pardoned, false);
  await move(one, 'one', 'spare');
  await move(other, 'other', 'one');
  await move(one, 'spare', 'other');
  await banker.addBankDetails();
  await banker.ok('DELETE', `/me/passkeys/${lostPasskey}`);
  await changeProgram(db, { rewardPercent: 7, budgetCents: 50_000 }, new Date());
  await server.sweep();
  await server.pause();
  const oldBytes = () => POSTGRES_URL ?? readFileSync(join(operator.old, 'database.sqlite'), 'base64');
  const before = oldBytes();

  const { server: restored } = await operator.replace(server);
  expect(oldBytes() === before).toBe(true);
  for (const { user } of [cheat, newCheat]) {
    expect((await restored.signIn(user.email)).user).toMatchObject({ id: user.id, suspendedAt: expect.any(String) });
    expect(await lastSuspensionNote(restored.context.db, user.id)).toBe('Forged receipts');
  }
  expect((await restored.signIn(pardoned.user.email)).user.suspendedAt).toBeNull();
  expect((await restored.signIn('one@example.com')).user.id).toBe(other.user.id);
  expect(await passkeyIds(restored)).toEqual([keptPasskey]);
  const program = await restored.context.db.selectFrom('program').selectAll().executeTakeFirst();
  expect(program).toMatchObject({ rewardPercent: 7, budgetCents: 50_000, budgetUsedCents: 1200 });
  await (await restored.signIn(banker.user.email)).withdraw();
  await restored.sweep();
  expect(server.airwallex.books.transfers()).toHaveLength(1);
});

test('each address that an account has left since still says so, also if the account is new', async (context) => {
  const { server, db, operator } = await useSite(context);
  const move = ({ user }, from, to) => changeAddress(db, STAFF, { userId: user.id, from, to }, new Date());
  const [first, second, joined] = ['first@example.com', 'second@example.com', 'joined@example.com'];
  const shopper = await server.signIn(first);
  await operator.backUp();
  await move(shopper, first, second);
  await move(shopper, second, 'third@example.com');
  await move(await server.signIn(joined), joined, 'elsewhere@example.com');

  const { server: restored } = await operator.replace(server);
  for (const email of [first, second, joined]) {
    await restored.stranger.ok('POST', '/auth/code', { email });
    const request = { email, code: restored.mailbox.codeFor(email), unlessMoved: true };
    expect((await restored.stranger.send('POST', '/auth/verify', request)).body.code, email).toBe('address_changed');
  }
});

test('what staff have undone, called off or paid by hand since is not paid after a restore', async (context) => {
  const { server, db, operator } = await useSite(context);
  const [reviewer, cheat] = [await server.reviewer(), await server.signIn()];
  const [returned, calledOff] = [await fundedShopper(server), await fundedShopper(server)];
  const claim = await cheat.earn(300, reviewer);
  await deleteAccount(returned);
  await payEverything(server);
  const payout = await calledOff.withdraw();
  await operator.backUp();

  await reviewer.ok('POST', `/review/${claim.id}/reopen`, {});
  await cancelPayout(server.context, STAFF, payout.id);
  const { books } = server.airwallex;
  books.setStatus(books.transfers()[0].id, 'CANCELLED');
  await pass(server, DAY_MS);
  await settleAccount(db, returned.user.id, 'By check', server.clock.now());

  const { server: restored } = await operator.replace(server);
  await pass(restored, HOUR_MS);
  expect(await (await restored.signIn(cheat.user.email)).balances()).toEqual({ pendingCents: 80, availableCents: 0 });
  expect(await (await restored.signIn(calledOff.user.email)).balances()).toMatchObject({ availableCents: 1200 });
  expect(await auditOf(restored)).toMatchObject({ mismatches: [], advances: [], owedToErased: [] });
  expect(books.transfers()).toHaveLength(1);
});

test('a payout that staff have stopped since is not sent, nor returned while a call may still pay it', async (context) => {
  const { server, operator } = await useSite(context);
  const [stopped, cancelled] = [await fundedShopper(server), await fundedShopper(server)];
  const [attempted, unsent] = [await stopped.withdraw(), await cancelled.withdraw()];
  await operator.backUp();

  server.clock.advance(DAY_MS);
  await cancelPayout(server.context, STAFF, unsent.id);
  const [{ failedAt }] = await cancelled.payouts();
  server.airwallex.injectFault('createTransfer', ANSWERS.unlistedCode);
  await server.sweep();
  await expect(cancelPayout(server.context, STAFF, attempted.id)).rejects.toThrow('No more calls will be made');

  const { server: restored } = await operator.replace(server);
  const payoutOf = async ({ user }) => (await (await restored.signIn(user.email)).payouts())[0];
  await restored.sweep();
  expect(await payoutOf(stopped)).toMatchObject({ status: 'requested' });
  await pass(restored, 2 * HOUR_MS);
  expect(await payoutOf(stopped)).toMatchObject({ status: 'failed' });
  expect(await payoutOf(cancelled)).toMatchObject({ failedAt });
  expect(server.airwallex.books.transfers()).toEqual([]);
});

test("accounts that staff have unlinked since stay two people, so neither pays the other's advance", async (context) => {
  const { server, db, operator } = await useSite(context);
  const [paid, other] = [
    await server.signIn('lee@example.com'),
    await fundedShopper(server, 900, 'lee+jo@example.com'),
  ];
  await operator.backUp();
  await cutLink(db, STAFF, paid.user, other.user, server.clock.now());
  await paid.earn(1200, await server.reviewer());
  await paid.addBankDetails();
  await paid.withdraw();
  await server.sweep();

  const { server: restored } = await operator.replace(server);
  await restored.sweep();
  expect(await readUser(restored.context.db, other.user.id)).toMatchObject({ availableCents: 900 });
});

test('mail that was never sent still goes, and what a bucket gained since the backup is removed', async (context) => {
  const bucket = await useBucketStandIn();
  const { server, operator } = await useSite(context, bucket.environment);
  const shopper = await fundedShopper(server);
  const objects = new Map(bucket.objects);
  await operator.backUp();
  await shopper.claim();

  const { server: restored } = await operator.replace(server);
  await pass(restored, MINUTE_MS);
  expect(server.mailbox.noticesFor(shopper.user.email)).toHaveLength(2);
  expect(bucket.objects.size).toBe(objects.size + 3);
  await pass(restored, DAY_MS);
  expect(bucket.objects).toEqual(objects);
});

test('--from is refused when it names nothing, another database, or an older copy', async (context) => {
  const { server, db, operator } = await useSite(context);
  const another = await useSite(context);
  await operator.backUp();
  await operator.restore();
  await changeProgram(db, { rewardPercent: 7 }, new Date(Date.now() + HOUR_MS));
  const later = await useOperator(context, cliFile, server.environment);
  await later.backUp();

  const older = operator.restored.DATABASE_URL ?? operator.restored.DATA_DIR;
  for (const old of [later.folder.repeat(2), another.operator.old, older]) {
    const ran = await later.run(['restore', later.folder, '--from', old], later.restored);
    expect(ran).toEqual({ code: 1, output: expect.stringMatching(/Not restored: .*--from/) });
  }
  expect(await later.restore('--from', later.old)).toContain('Carried over');
});
