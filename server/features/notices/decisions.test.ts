import { expect, test } from 'vitest';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../platform/time';
import { useGate } from '../../testing/gate';
import { useServer } from '../../testing/useServer';
import { mailSweep } from './sweep';

async function desk() {
  const server = await useServer({ environment: { PUBLIC_URL: 'https://rewards.example.com' } });
  const [shopper, reviewer] = [await server.signIn(), await server.reviewer()];
  return {
    server,
    shopper,
    approve: ({ id }, body?) => reviewer.approve({ id }, body),
    reject: ({ id }, note = 'No.') => reviewer.ok('POST', `/review/${id}/reject`, { reason: 'other', note }),
    reopen: ({ id }) => reviewer.ok('POST', `/review/${id}/reopen`),
    /** All of the shopper's mail, after a wait. */
    async mailAfter(ms) {
      server.clock.advance(ms);
      await mailSweep.run(server.context);
      return server.mailbox.noticesFor(shopper.user.email);
    },
  };
}

test('decisions are gathered into at most one mail in 15 minutes', async () => {
  const { shopper, approve, reject, mailAfter } = await desk();
  const first = await approve(await shopper.claim());
  expect(await mailAfter(MINUTE_MS)).toMatchObject([
    {
      subject: 'Your claim was approved: you earned $0.80',
      text: expect.stringContaining(`https://rewards.example.com/app/claim/${first.id}`),
    },
  ]);

  await approve(await shopper.claim({ items: [{}, {}] }), { rewardCents: 70, note: 'One was not on the receipt.' });
  expect(await mailAfter(5 * MINUTE_MS)).toHaveLength(1);
  await reject(await shopper.shelfie(), 'The date is hidden.');
  expect(await mailAfter(9 * MINUTE_MS)).toHaveLength(1);
  const [, gathered, ...others] = await mailAfter(MINUTE_MS + 1000);
  expect(gathered.subject).toBe('2 of your submissions were reviewed: you earned $0.70');
  expect(gathered.text).toMatch(
    /^Approved, \$0\.70.* and 1 other item.*One was not on.*Rejected: your Shelfie.*The date is hidden.*\$1\.50 available/s,
  );
  expect(others).toEqual([]);
  expect(await mailAfter(HOUR_MS)).toHaveLength(2);
});

test('a mail tells what is true when it is sent, and an undone decision uses up no turn', async () => {
  const { shopper, approve, reject, reopen, mailAfter } = await desk();
  const claim = await reject(await shopper.claim());
  expect(await mailAfter(0)).toEqual([]);
  await reopen(claim);
  expect(await mailAfter(MINUTE_MS)).toEqual([]);

  await reopen(await reject(claim));
  await approve(claim);
  expect(await mailAfter(MINUTE_MS)).toMatchObject([{ subject: 'Your claim was approved: you earned $0.80' }]);
});

test('with mail about decisions turned off none comes, then or later, and other mail still does', async () => {
  const { shopper, approve, mailAfter } = await desk();
  await approve(await shopper.claim());
  await shopper.ok('PATCH', '/me', { mailsDecisions: false });
  await shopper.addBankDetails();
  await mailAfter(MINUTE_MS);
  await shopper.ok('PATCH', '/me', { mailsDecisions: true });
  expect(await mailAfter(HOUR_MS)).toMatchObject([{ subject: expect.stringContaining('bank account') }]);
});

test('decisions that waited out an outage come as one mail', async () => {
  const { server, shopper, approve, mailAfter } = await desk();
  server.mailbox.isDown = true;
  for (let count = 0; count < 3; count++) {
    await approve(await shopper.claim());
    await mailAfter(HOUR_MS);
  }
  server.mailbox.isDown = false;
  await mailAfter(15 * MINUTE_MS);
  expect(await mailAfter(HOUR_MS)).toMatchObject([{ subject: expect.stringMatching(/^3 of .*\$2\.40$/) }]);
});

test('a decision made while a mail is on its way waits for the next turn, whichever sweep finds it', async () => {
  const { server, shopper, approve, reject, mailAfter } = await desk();
  await approve(await shopper.claim());
  const gate = useGate();
  server.mailbox.beforeAnswer = gate.hold;
  const sending = mailAfter(MINUTE_MS);
  await gate.reached;
  await reject(await shopper.claim());
  expect(await mailAfter(MINUTE_MS)).toHaveLength(1);
  gate.open();
  await sending;
  expect(await mailAfter(14 * MINUTE_MS + 30_000)).toHaveLength(1);
  expect((await mailAfter(MINUTE_MS))[1].subject).toBe('Your claim was rejected');
});

test("shoppers' and reviewers' text stays text, and reaches no header", async () => {
  const { server, shopper, reject, mailAfter } = await desk();
  const note = 'Sorry.\n.\nBcc: other@example.com';
  const claim = await shopper.claim({
    receipt: { storeName: '<b>Café</b> 東京' },
    items: [{ productName: '<img src=x> $& =3D' }],
  });
  await reject(claim, note);
  const [{ text, headers }] = await mailAfter(MINUTE_MS);
  expect(text).toContain(`for <img src=x> $& =3D, at <b>Café</b> 東京.\nThe reviewer wrote: ${note}\n`);
  expect(headers).toMatch(/^Content-Type: text\/plain/m);
  expect(headers).not.toMatch(/img|Caf|Bcc/);
  expect(server.mailbox.messages).toHaveLength(1);
});

test("a damaged submission keeps none of its shopper's other decisions from being told", async () => {
  const { server, shopper, approve, reject, mailAfter } = await desk();
  const { id } = await approve(await shopper.claim());
  await reject(await shopper.claim());
  await server.context.db.updateTable('submissions').set({ submittedAt: 'damaged' }).where('id', '=', id).execute();
  await mailAfter(MINUTE_MS);
  expect(await mailAfter(MINUTE_MS)).toMatchObject([{ subject: 'Your claim was rejected' }]);
});

test('the last decision of a run has its time to be undone, as the first has', async () => {
  const { shopper, approve, reject, reopen, mailAfter } = await desk();
  const [first, slip] = [await shopper.claim(), await shopper.claim()];
  await approve(first);
  await mailAfter(10 * SECOND_MS);
  await reject(slip);
  expect(await mailAfter(6 * SECOND_MS)).toEqual([]);
  await approve(await reopen(slip));
  expect(await mailAfter(MINUTE_MS)).toMatchObject([{ subject: expect.stringMatching(/^2 of .*\$1\.60$/) }]);
});

test('an approval names what was approved, and apart from that what was declined', async () => {
  const { shopper, approve, mailAfter } = await desk();
  const claim = await shopper.claim({ items: [{ productName: 'Salmon fillets' }, { productName: 'Rye bread' }] });
  await approve(claim, { declinedItems: [0], note: 'The salmon is not on the receipt.' });
  const [{ text }] = await mailAfter(MINUTE_MS);
  expect(text).toMatch(/^Approved, \$0\.80: .* for Rye bread, at Corner Market\.\nDeclined: Salmon fillets\./);
});

test('an approval that was mailed and is then reopened is told, and one that was undone in time is not', async () => {
  const { shopper, approve, reject, reopen, mailAfter } = await desk();
  const [claim, slip] = [await approve(await shopper.claim()), await shopper.claim()];
  await mailAfter(MINUTE_MS);
  await reopen(await approve(slip));
  expect(await mailAfter(HOUR_MS)).toHaveLength(1);

  await reopen(claim);
  expect((await mailAfter(HOUR_MS))[1]).toMatchObject({
    subject: 'Your claim is being reviewed again',
    text: expect.stringMatching(/earlier approval.*\$0\.00 available/s),
  });
  expect((await shopper.ok('GET', `/claims/${claim.id}`)).reopenedAt).toEqual(expect.any(String));

  await approve(claim);
  await mailAfter(HOUR_MS);
  await reject(await reopen(claim));
  expect((await mailAfter(HOUR_MS)).slice(3)).toMatchObject([
    { subject: 'Your claim was rejected', text: expect.stringContaining('earlier approval') },
  ]);
});

test('submissions that wait for review again are not said to have been reviewed', async () => {
  const { shopper, approve, reject, reopen, mailAfter } = await desk();
  const approved = [];
  for (let count = 0; count < 3; count++) approved.push(await approve(await shopper.claim()));
  await mailAfter(MINUTE_MS);
  for (const claim of approved.slice(1)) await reopen(claim);
  await mailAfter(HOUR_MS);
  await reopen(approved[0]);
  await reject(approved[1]);
  expect((await mailAfter(HOUR_MS)).slice(1).map(({ subject }) => subject)).toEqual([
    '2 of your submissions are being reviewed again',
    'News of 2 of your submissions',
  ]);
});
