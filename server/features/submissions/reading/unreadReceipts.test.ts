import { expect, test, vi } from 'vitest';
import { DAY_MS } from '../../../platform/time';
import { runCommand } from '../../../testing/command';
import { readers } from '../../reading/asking/readers';
import {
  claimPaper,
  crashReader,
  drawPapers,
  RETYPED,
  runOutOfTime,
  sweepHourly,
  useReaders,
  useScene,
} from '../testing/papers';

useReaders();
const { morning, morningAgain } = await drawPapers();

const approve = (reviewer, { id }, body) => reviewer.tryToApprove({ id }, body);
const UNREAD = { status: 409, body: { code: 'receipt_unread' } };

test('a receipt that crashed the reader again and again is still read later, and its twin is then refused', async () => {
  const { server, first, second, reviewer } = await useScene();
  const claim = await claimPaper(first, morning);
  const mend = crashReader();
  await sweepHourly(server, 8);
  expect((await approve(reviewer, claim, { despiteUnread: true })).status).toBe(200);
  await sweepHourly(server, 8);
  mend();
  server.clock.advance(DAY_MS);
  await server.sweep();

  const photoKey = await second.upload(morningAgain);
  expect(await second.ok('POST', '/receipts/read', { photoKey })).toMatchObject({ alreadyClaimed: true });
});

test('opening a claim reads its receipt again, however often that has failed', async () => {
  const { server, first, reviewer } = await useScene();
  const { id } = await claimPaper(first, morning);
  const mend = crashReader();
  await sweepHourly(server, 8);
  await server.sweep();
  expect((await reviewer.ok('GET', '/review/queue')).items[0].marks).toContain('unread');
  mend();

  expect((await reviewer.ok('GET', `/review/${id}`)).reading).toMatchObject({ totalCents: 1048 });
  await server.sweep();
  expect((await reviewer.ok('GET', '/review/queue')).items[0].marks).not.toContain('unread');
});

test.each([
  ['crashes', crashReader],
  [
    'is too busy',
    () => {
      vi.spyOn(readers, 'run').mockImplementation(() => new Promise(() => {}));
      runOutOfTime();
    },
  ],
])('while the reader %s, only a reviewer who says to go on can approve, and that is recorded', async (_, hinder) => {
  const { server, first, reviewer } = await useScene();
  const claim = await claimPaper(first, morning);
  hinder();

  expect(await approve(reviewer, claim)).toMatchObject(UNREAD);
  expect(await first.balances()).toEqual({ pendingCents: 80, availableCents: 0 });
  expect((await approve(reviewer, claim, { despiteUnread: true })).body.status).toBe('approved');
  const record = await server.context.db.selectFrom('records').select('detail').executeTakeFirst();
  expect(record.detail).toContain('receipt unread');
  expect((await approve(reviewer, claim)).body.code).toBe('already_handled');
});

test('a reading that found nothing counts as read', async () => {
  const { first, reviewer } = await useScene();
  expect((await approve(reviewer, await first.claim())).body.status).toBe('approved');
});

test('a receipt that turns out to be a paid twin is put before staff, once', async () => {
  const { server, first, second, reviewer } = await useScene();
  await server.setProgram({ supportEmail: 'help@example.org' });
  const claims = [await claimPaper(first, morning), await claimPaper(second, morningAgain, RETYPED)];
  const mend = crashReader();
  for (const claim of claims) await approve(reviewer, claim, { despiteUnread: true });
  await sweepHourly(server, 4);
  mend();
  server.clock.advance(DAY_MS);
  await sweepHourly(server, 3);

  const mails = server.mailbox.noticesFor('help@example.org');
  expect(mails).toHaveLength(1);
  const audited = await runCommand(['audit'], server.environment);
  for (const { id } of claims)
    expect([mails[0].text, audited.output]).toEqual(Array(2).fill(expect.stringContaining(id)));

  await reviewer.ok('POST', `/review/${claims[1].id}/reopen`);
  expect((await runCommand(['audit'], server.environment)).output).not.toContain(claims[1].id);
});

test('a receipt that keeps failing is given up once its claim is rejected, and taken up if that is undone', async () => {
  const { server, first, reviewer } = await useScene();
  const { id } = await claimPaper(first, morning);
  const mend = crashReader();
  await sweepHourly(server, 8);
  expect((await runCommand(['audit'], server.environment)).output).toContain(id);
  await reviewer.ok('POST', `/review/${id}/reject`, { reason: 'other', note: 'It cannot be read.' });
  await sweepHourly(server, 7);
  expect((await runCommand(['audit'], server.environment)).output).not.toContain(id);

  mend();
  await reviewer.ok('POST', `/review/${id}/reopen`);
  await server.sweep();
  expect((await reviewer.ok('GET', '/review/queue')).items[0].marks).not.toContain('unread');
});
