import { describe, expect, test } from 'vitest';
import { DAY_MS, HOUR_MS } from '../../platform/time';
import { everythingKeptBy, photoFilesOf } from '../../testing/database/storedText';
import { useGate } from '../../testing/gate';
import { BANK_DETAILS, uniquePhoto } from '../../testing/inputs/fixtures';
import { fundedShopper, PayoutScene } from '../../testing/payoutScene';
import { ANSWERS } from '../../testing/standIns/airwallexAnswers';
import { WITH_BEDROCK } from '../../testing/testServer';
import { useServer } from '../../testing/useServer';

const deleteAccount = (shopper) => shopper.send('DELETE', '/me', { confirm: 'DELETE' });
const isSignedIn = async (shopper) => (await shopper.send('GET', '/me')).status === 200;

/** The account is closing, and its last payout of $12.00 is under way. */
async function closingScene() {
  const scene = await PayoutScene.ready();
  expect((await deleteAccount(scene.shopper)).body).toEqual({ status: 'closing' });
  await scene.server.sweep();
  return scene;
}

test('nothing happens unless DELETE is typed', async () => {
  const { shopper } = await PayoutScene.ready();
  expect(await shopper.send('DELETE', '/me', { confirm: 'delete' })).toMatchObject({
    status: 422,
    body: { fields: [{ path: 'confirm' }] },
  });
  expect(await shopper.ok('GET', '/me')).toMatchObject({ deletionRequestedAt: null, availableCents: 1200 });
});

describe('with at least the minimum', () => {
  test('deletion is refused, and changes nothing, until bank details exist', async () => {
    const server = await useServer();
    const shopper = await server.signIn();
    await shopper.earn(1000, await server.reviewer());
    await shopper.claim();
    expect(await deleteAccount(shopper)).toMatchObject({ status: 422, body: { code: 'payout_account_missing' } });
    expect(await shopper.ok('GET', '/me')).toMatchObject({
      deletionRequestedAt: null,
      availableCents: 1000,
      pendingCents: 80,
    });
  });

  test('pending submissions are cancelled at once, and asking twice pays once', async () => {
    const scene = await PayoutScene.ready();
    const reviewer = await scene.server.reviewer();
    const claim = await scene.shopper.claim();
    await scene.shopper.shelfie();
    await Promise.all([deleteAccount(scene.shopper), deleteAccount(scene.shopper)]);

    await scene.expectStatus('requested');
    expect((await reviewer.ok('GET', '/review/queue')).items).toEqual([]);
    expect((await reviewer.tryToApprove(claim)).body.code).toBe('already_handled');
  });

  test('the account can sign in and reaches only the Wallet', async () => {
    const { server, shopper } = await closingScene();
    const { email } = shopper.user;
    await server.stranger.ok('POST', '/auth/code', { email });
    expect(
      await server.stranger.ok('POST', '/auth/verify', { email, code: server.mailbox.codeFor(email) }),
    ).toMatchObject({
      user: { id: shopper.user.id, deletionRequestedAt: expect.any(String) },
    });
    expect(await shopper.payouts()).toHaveLength(1);
    for (const [method, path] of [
      ['GET', '/home'],
      ['GET', '/submissions'],
      ['POST', '/photos'],
      ['POST', '/claims'],
    ]) {
      expect(await shopper.send(method, path)).toMatchObject({ status: 403, body: { code: 'account_closing' } });
    }
  });

  test('it is erased once the last payout has stood paid for 7 days, and no sooner', async () => {
    const scene = await closingScene();
    await scene.pass(10 * DAY_MS);
    await scene.pay();
    await scene.pass(7 * DAY_MS - 2 * HOUR_MS);
    expect(await isSignedIn(scene.shopper)).toBe(true);
    await scene.pass(2 * HOUR_MS);
    expect(await isSignedIn(scene.shopper)).toBe(false);
    expect(await scene.audit()).toMatchObject({ mismatches: [], owedToErased: [], totals: { paidCents: 1200 } });
  });

  test('a failed last payout keeps the account, and can be sent again to another bank, whatever the minimum', async () => {
    const scene = await closingScene();
    await scene.pay();
    await scene.pass(6 * DAY_MS);
    scene.moveTransfer('FAILED');
    await scene.expectEnding('back in the balance');

    await scene.server.setProgram({ minPayoutCents: 5000 });
    await scene.shopper.addBankDetails();
    await scene.withdraw();
    await scene.pay();
    await scene.pass(8 * DAY_MS);
    expect(await isSignedIn(scene.shopper)).toBe(false);
    expect(scene.airwallex.books.transfers()).toMatchObject([
      { status: 'FAILED' },
      { status: 'PAID', transfer_amount: '12.00' },
    ]);
  });

  test('a payout that Airwallex cannot be asked about has not stood paid, however old it is', async () => {
    const scene = await closingScene();
    await scene.pay();
    scene.moveTransfer('FAILED');
    scene.airwallex.injectFault('getTransfer', 'unreachable', Infinity);
    await scene.pass(8 * DAY_MS);
    expect(await isSignedIn(scene.shopper)).toBe(true);
    scene.airwallex.clearFaults();
    await scene.expectEnding('back in the balance');
    expect(scene.server.logLines.join()).toMatch(/A payout is now paid.*A payout is now failed/s);
  });

  test("audit lists a return after the erasure as owed, and the bank's wording is not kept", async () => {
    const scene = await closingScene();
    await scene.pay();
    await scene.pass(8 * DAY_MS);
    scene.moveTransfer('FAILED', 'No account for Test Shopper');
    await scene.pass(DAY_MS);
    expect(await scene.audit()).toMatchObject({
      mismatches: [],
      owedToErased: [
        { id: scene.shopper.user.id, amountCents: 1200, transferId: scene.airwallex.books.transfers()[0].id },
      ],
    });
    expect((await everythingKeptBy(scene.server)).includes('Test Shopper')).toBe(false);
  });
});

describe('with less than the minimum', () => {
  test('$7.00 is lost, by an entry in the ledger, and the account is erased at once', async () => {
    const scene = await PayoutScene.ready();
    const shopper = await fundedShopper(scene.server, 700);
    expect((await deleteAccount(shopper)).body).toEqual({ status: 'deleted' });
    expect(await isSignedIn(shopper)).toBe(false);
    const forfeits = scene.server.context.db.selectFrom('ledger').selectAll().where('event', '=', 'forfeited');
    expect(await forfeits.execute()).toMatchObject([{ userId: shopper.user.id, availableCents: -700 }]);
    expect(await scene.audit()).toMatchObject({ mismatches: [], owedToErased: [], totals: { availableCents: 1200 } });
  });

  test('a lowered minimum pays the $7.00 out', async () => {
    const server = await useServer();
    const shopper = await fundedShopper(server, 700);
    await server.setProgram({ minPayoutCents: 1 });
    await deleteAccount(shopper);
    expect(await shopper.payouts()).toMatchObject([{ amountCents: 700 }]);
  });

  test('an earlier payout that is still open keeps the account, so that its failure is not lost', async () => {
    const scene = await PayoutScene.ready();
    scene.airwallex.injectFault('createTransfer', ANSWERS.refusal);
    await scene.shopper.withdraw();
    expect((await deleteAccount(scene.shopper)).body).toEqual({ status: 'closing' });
    await scene.server.sweep();
    await scene.expectEnding('back in the balance');
  });
});

describe('erasure', () => {
  test("takes the address, name, beneficiary, readings, notes and photos, and no one else's", async () => {
    const server = await useServer(WITH_BEDROCK);
    const reviewer = await server.reviewer();
    const bystander = await server.signIn();
    const keptKey = await bystander.upload();
    const shopper = await server.signIn('leaving@example.com', { displayName: 'Leaving Shopper' });
    const otherDevice = await server.signIn('leaving@example.com');
    await shopper.addBankDetails();
    await server.stranger.ok('POST', '/auth/code', { email: shopper.user.email });
    server.bedrock.answerWith({
      input: {
        storeName: null,
        purchaseDate: null,
        totalCents: null,
        lines: [{ name: 'Pregnancy test', priceCents: 400 }],
      },
    });
    const { receipt } = await shopper.earn(100, reviewer);
    await shopper.ok('POST', '/receipts/read', { photoKey: receipt.photoKey });
    await reviewer.ok('POST', `/review/${(await shopper.shelfie()).id}/reject`, {
      reason: 'other',
      note: 'A personal note',
    });
    const users = await server.context.db.selectFrom('users').selectAll().execute();
    const beneficiaryId = users.find(({ id }) => id === shopper.user.id).payoutAccountId;
    const personal = ['leaving@example.com', 'Leaving Shopper', 'Pregnancy test', 'A personal note', beneficiaryId];
    const stillKept = (kept) => personal.filter((text) => kept.includes(text));
    expect(stillKept(await everythingKeptBy(server))).toEqual(personal);

    await deleteAccount(shopper);
    expect((await reviewer.send('GET', `/photos/${receipt.photoKey}`)).status).toBe(404);
    await server.sweep();

    expect(stillKept(await everythingKeptBy(server))).toEqual([]);
    expect(server.airwallex.books.hasBeneficiary(beneficiaryId)).toBe(false);
    expect(await isSignedIn(otherDevice)).toBe(false);
    expect(await photoFilesOf(server)).toEqual([expect.stringContaining(keptKey)]);
  });

  test('photos go even while a last payout is stuck', async () => {
    const scene = await PayoutScene.ready();
    scene.airwallex.injectFault('createTransfer', ANSWERS.emptyWallet, Infinity);
    expect(await photoFilesOf(scene.server)).not.toEqual([]);
    await deleteAccount(scene.shopper);
    await scene.pass(29 * DAY_MS);
    await scene.expectStatus('requested');
    expect(await photoFilesOf(scene.server)).toEqual([]);
  });

  test('bank details that were on their way during the erasure are not kept', async () => {
    const server = await useServer();
    const shopper = await server.signIn();
    const gate = useGate();
    server.airwallex.injectFault('createBeneficiary', gate.hold);
    const saving = shopper.send('PUT', '/payout-account', BANK_DETAILS);
    await gate.reached;
    await deleteAccount(shopper);
    gate.open();
    expect((await saving).status).toBe(401);
    await server.sweep();
    expect(server.airwallex.callCount('deleteBeneficiary')).toBe(1);
  });

  test('the address can sign up anew, but not claim its paid receipts again', async () => {
    const server = await useServer();
    const reviewer = await server.reviewer();
    const photo = await uniquePhoto();
    const first = await server.signIn('shopper@example.com');
    const paid = await first.claim({ receipt: { photoKey: await first.upload(photo) } });
    await reviewer.approve(paid);
    await deleteAccount(first);
    await server.sweep();

    const second = await server.signIn('shopper@example.com');
    expect(second.user.id).not.toBe(first.user.id);
    expect(await second.ok('GET', '/home')).toMatchObject({ user: { availableCents: 0 }, latest: [] });
    const samePhoto = await second.claimRequest({ receipt: { photoKey: await second.upload(photo) } });
    expect((await second.send('POST', '/claims', samePhoto)).body.code).toBe('duplicate_receipt');
    const newPhoto = await second.claim({ receipt: { totalCents: paid.receipt.totalCents } });
    expect((await reviewer.ok('GET', `/review/${newPhoto.id}`)).warnings).toMatchObject([
      { code: 'similar_receipt', submissionId: paid.id },
    ]);
  });
});
