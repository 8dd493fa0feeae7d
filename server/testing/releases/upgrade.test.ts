import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { sql } from 'kysely';
import { describe, expect, type TestContext, test } from 'vitest';
import { connect } from '../../app/openDatabase';
import { audit } from '../../features/money/ledger/audit';
import { readBudget } from '../../features/program/budget';
import { changeProgram } from '../../features/program/changeProgram';
import { useReaders } from '../../features/submissions/testing/papers';
import { readStorageSettings } from '../../platform/settings/settings';
import { HOUR_MS } from '../../platform/time';
import { Account } from '../account';
import { useServer } from '../useServer';
import { unpackRelease } from './unpackRelease';

// Each archive was written by that release's own server, and is never changed. It holds the data folder, a dump for
// PostgreSQL, the books of the stand-in for Airwallex, and `seen.json`: tokens, and the replies that the release gave.
// 0.2.0's was stopped with work of every kind waiting, and `again/` has a second photo of each of its drawn receipts.
const RELEASES = ['0.1.0', '0.2.0'];

async function upgradeFrom(release: string, context: TestContext, beforehand?: (db) => Promise<unknown>) {
  const { folder, seen, environment } = await unpackRelease(release, context);
  if (beforehand) {
    const db = connect(readStorageSettings(environment));
    await beforehand(db).finally(() => db.destroy());
  }
  const server = await useServer({
    startAt: seen.at,
    airwallexFile: join(folder, 'airwallex.sqlite'),
    environment,
  });
  const as = (who) => {
    const user = seen.replies.find((reply) => reply.who === who && reply.path === '/me')?.body;
    return new Account(server.url, seen.tokens[who], user, server.clock.now);
  };
  return { server, seen, as, folder, photosFolder: join(folder, 'data', 'photos') };
}

describe.each(RELEASES)('what %s stored', (release) => {
  test('gives every reply that it gave, to the same tokens, and every photo', async (context) => {
    const { server, seen, as, photosFolder } = await upgradeFrom(release, context);
    // Backwards, since opening a submission renews the hold that the queue shows.
    for (const { who, path, body } of seen.replies.toReversed())
      expect(await as(who).ok('GET', path), path).toMatchObject(body);

    const files = readdirSync(photosFolder, { recursive: true }).filter((name) => name.endsWith('.jpg'));
    const shown = files.filter((name) =>
      JSON.stringify([seen.replies, seen.unusedPhotoKey]).includes(basename(name, '.jpg')),
    );
    expect(shown.length).toBeGreaterThan(10);
    for (const name of shown) {
      const photo = await as('reviewer').ok('GET', `/photos/${basename(name, '.jpg')}`);
      expect(photo.equals(readFileSync(join(photosFolder, name)))).toBe(true);
    }
    expect((await audit(server.context.db, server.clock.now())).mismatches).toEqual([]);
  });

  test('is in the figures, to the cent', async (context) => {
    const { server, as } = await upgradeFrom(release, context);
    const stored = await server.context.db.selectFrom('submissions').selectAll().execute();
    const centsOf = (status) => stored.reduce((sum, row) => sum + (row.status === status ? row.rewardCents : 0), 0);
    const { budget, rescued } = await as('reviewer').ok('GET', '/figures');
    expect(budget).toMatchObject({ approvedCents: centsOf('approved'), pendingCents: centsOf('pending') });
    expect(rescued.items).toBeGreaterThan(0);
  });

  test('carries on: codes, repeated ids, duplicates, decisions and unused uploads', async (context) => {
    const { server, seen, as } = await upgradeFrom(release, context);
    const shopper = as('shopper');
    const signedIn = await server.stranger.ok('POST', '/auth/verify', { email: shopper.user.email, code: seen.code });
    expect(signedIn.user.id).toBe(shopper.user.id);
    expect(await shopper.ok('POST', '/claims', seen.pendingRequest)).toMatchObject({ status: 'pending' });

    const photoKey = await shopper.upload(Buffer.from(seen.receiptBase64, 'base64'));
    const again = await shopper.send('POST', '/claims', await shopper.claimRequest({ receipt: { photoKey } }));
    expect(again.body.code).toBe('duplicate_receipt');
    await shopper.claim({ receipt: { photoKey: seen.unusedPhotoKey, totalCents: 777 } });
    const { rewardCents } = await as('reviewer').approve(seen.pendingRequest);
    expect(await shopper.withdraw()).toMatchObject({ amountCents: shopper.user.availableCents + rewardCents });
  });

  test('lets its decisions be reopened and its claims be corrected, within a budget that counts them', async (context) => {
    const { server, seen, as } = await upgradeFrom(release, context);
    const { db, now } = server.context;
    const [shopper, reviewer] = [as('shopper'), as('reviewer')];
    const claims = seen.replies.filter(({ path }) => path.startsWith('/claims/')).map(({ body }) => body);
    const [pending, rejected, available, withdrawn] = claims;
    const reopen = ({ id }) => reviewer.send('POST', `/review/${id}/reopen`);
    await changeProgram(db, { budgetCents: 100_000 }, now());
    const { usedCents } = await readBudget(db);

    expect((await reopen(withdrawn)).body.code).toBe('already_handled');
    expect((await reopen(rejected)).body).toMatchObject({ status: 'pending', rewardCents: 80 });
    expect((await reopen(available)).body).toMatchObject({ status: 'pending' });
    await reviewer.approve(available, { rewardCents: available.rewardCents });
    await reviewer.ok('POST', `/review/${rejected.id}/reject`, { reason: 'other', note: 'Still no.' });
    expect(await shopper.correct(rejected, { priceCents: 450 })).toMatchObject({ rewardCents: 90 });
    expect(await shopper.correct(pending)).toMatchObject({ replaces: pending.id, rewardCents: pending.rewardCents });

    const { pendingCents, availableCents } = shopper.user;
    expect(await shopper.balances()).toEqual({ pendingCents: pendingCents + 90, availableCents });
    expect(await readBudget(db)).toMatchObject({ usedCents: usedCents + 90 });
    expect(await audit(db, now())).toMatchObject({ mismatches: [], budgetMismatch: null });
    await expect(db.deleteFrom('ledger').execute()).rejects.toThrow('append-only');
  });

  test('has each open payout sent once, and knows the account of those that went to the one on file', async (context) => {
    const { server, as } = await upgradeFrom(release, context);
    const { books } = server.airwallex;
    const madeBefore = books.transfers().length;
    await server.sweep();
    books.payTransfersMadeBy(server.clock.now().toISOString());
    server.clock.advance(HOUR_MS);
    await server.sweep();

    expect(books.transfers()).toHaveLength(madeBefore + 1);
    for (const who of ['closing', 'unanswered', 'unsent'])
      expect(await as(who).payouts()).toMatchObject([{ status: 'paid' }]);
    expect(await as('shopper').payouts()).toMatchObject([
      { status: 'paid', account: { last4: '7070' }, paidAt: expect.any(String) },
      { status: 'failed', account: release === '0.1.0' ? null : { last4: '1111' }, failedAt: expect.any(String) },
    ]);
    expect(await audit(server.context.db, server.clock.now())).toMatchObject({ mismatches: [], advances: [] });
    // That release's stand-in for Airwallex kept no account numbers.
    const lines = server.logLines.filter((line) => !line.includes('did not give the numbers'));
    expect(lines.filter((line) => JSON.parse(line).level >= 40)).toEqual([]);
  });
});

test('what 0.1.0 stored brings no mail about what had already happened, the closing of claims included', async (context) => {
  const { server } = await upgradeFrom('0.1.0', context, (db) =>
    db.updateTable('program').set({ startDate: '2020-01-01', endDate: '2020-03-31' }).execute(),
  );
  await server.sweep();
  server.clock.advance(25 * HOUR_MS);
  await server.sweep();
  expect(server.mailbox.messages).toEqual([]);
});

describe('the work that 0.2.0 left waiting', () => {
  useReaders();

  /** The later passes show that nothing is done twice. */
  async function caughtUp(context, beforehand?) {
    const upgraded = await upgradeFrom('0.2.0', context, beforehand);
    for (let pass = 0; pass < 3; pass++) {
      upgraded.server.clock.advance(HOUR_MS);
      await upgraded.server.sweep();
    }
    return upgraded;
  }

  test('is read and marked, and each receipt is known again, also one that it had given up on', async (context) => {
    // What it took for clean is judged again, since it knew fewer twins.
    const { seen, as, folder } = await caughtUp(context, (db) =>
      db.updateTable('submissions').set({ marks: '', isClean: 1 }).where('marks', 'is not', null).execute(),
    );
    const { unread, unmarked, ...approved } = seen.waiting.claimIds;
    const { items } = await as('reviewer').ok('GET', '/review/queue?filter=clean');
    expect(items.map(({ id }) => id)).toEqual([unmarked, unread]);

    for (const name of ['unread', 'unmarked', ...Object.keys(approved)]) {
      const photoKey = await as('shopper').upload(readFileSync(join(folder, 'again', `${name}.jpg`)));
      expect(await as('shopper').ok('POST', '/receipts/read', { photoKey }), name).toMatchObject({
        alreadyClaimed: true,
      });
    }
  });

  test('is mailed once, counted and cleaned up', async (context) => {
    const { server, seen, photosFolder } = await caughtUp(context);
    expect(
      server.mailbox
        .noticesFor('waiting@example.com')
        .map(({ subject }) => subject)
        .sort(),
    ).toEqual(['A bank account was added to Food Waste Rewards', 'Your claim was approved: you earned $0.80']);

    const { db } = server.context;
    expect(await db.selectFrom('jobs').selectAll().where('dueAt', 'is', null).execute()).toEqual([]);
    const { rows } = await sql`select (select sum(count) from tallies where topic = 'day') as counted,
      (select count(*) from submissions where status <> 'deleted') as stored`.execute(db);
    expect(rows).toEqual([{ counted: 13, stored: 13 }]);

    const { condemnedKeys, retiredBeneficiaries } = seen.waiting;
    const files = readdirSync(photosFolder, { recursive: true }).join();
    expect(condemnedKeys.map((key) => files.includes(key))).toEqual([false, false, false]);
    expect(retiredBeneficiaries.map((id) => server.airwallex.books.hasBeneficiary(id))).toEqual([false, false]);
  });
});
