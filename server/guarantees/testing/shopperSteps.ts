import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { newPhotoKey } from '../../photos/photoRecords';
import type { Client } from '../../testing/client';
import { BANK_DETAILS, upcNumber } from '../../testing/fixtures';
import { SECOND_MS } from '../../time';
import type { Shopper } from './checks';
import { type ModelSubmission, rewardFor, TERMS, type Verdict } from './moneyModel';
import { spoilSending } from './providerSteps';
import { pick, type Steps } from './steps';
import type { World } from './world';

type Request = [sender: Client, method: string, path: string, body?: object];

/** Sends the request, holds the reply to the model's verdict and to `fields`, and says whether it was accepted. */
async function expectReply(
  world: World,
  [sender, method, path, body]: Request,
  verdict: Verdict,
  fields: object = {},
): Promise<boolean> {
  const reply = await sender.send<Record<string, unknown>>(method, path, body);
  const got = reply.status === 200 ? 'ok' : reply.body.code;
  assert.equal(got, verdict, `${method} ${path} gave ${got}, not ${verdict}`);
  if (verdict === 'ok') assert.deepEqual(reply.body, { ...reply.body, ...fields });
  else world.reached.add(verdict);
  return verdict === 'ok';
}

async function expectReplies(twice: boolean, ...expected: Parameters<typeof expectReply>): Promise<boolean> {
  const [isAccepted] = await Promise.all([expectReply(...expected), twice && expectReply(...expected)]);
  return isAccepted;
}

/** Records a photo with no file. Converting real ones would take most of a history's time, and moves no money. */
async function photoOf({ server }: World, { account }: Shopper, imageHash: string): Promise<string> {
  const now = server.clock.now();
  const photo = { key: newPhotoKey(now), userId: account.user.id, imageHash, createdAt: now.toISOString() };
  await server.context.db.insertInto('photos').values(photo).execute();
  return photo.key;
}

async function submit(
  world: World,
  { account, model }: Shopper,
  twice: boolean,
  details: Omit<ModelSubmission, 'day' | 'status'>,
): Promise<boolean> {
  const submission: ModelSubmission = { ...details, day: account.today(), status: 'pending' };
  const { id, path, request, status, rewardCents } = submission;
  const verdict = model.submissionVerdict(
    submission,
    world.shoppers.map((shopper) => shopper.model),
  );
  const isAccepted = await expectReplies(twice, world, [account, 'POST', path, request], verdict, {
    id,
    status,
    rewardCents,
  });
  if (isAccepted) model.submissions.push(submission);
  return isAccepted;
}

export async function claim(
  world: World,
  { who, twice, receipt, pricesCents, approvedAtOnce }: Steps['claim'],
): Promise<void> {
  const shopper = world.shopper(who);
  const photoKey = await photoOf(world, shopper, `${world.id} ${receipt}`);
  const request = await shopper.account.claimRequest({
    receipt: { photoKey },
    items: pricesCents.map((priceCents) => ({ priceCents, upcPhotoKey: photoKey, datePhotoKey: photoKey })),
  });
  const details = {
    id: request.id,
    request,
    subject: receipt,
    itemCount: pricesCents.length,
    rewardCents: rewardFor(pricesCents),
  };
  const isAccepted = await submit(world, shopper, twice, { ...details, path: '/claims' });
  if (isAccepted && approvedAtOnce) await approve(world, { who, back: 0, rewardCents: undefined });
}

export async function shelfie(world: World, { who, twice, product }: Steps['shelfie']): Promise<void> {
  const shopper = world.shopper(who);
  const photoKey = await photoOf(world, shopper, randomUUID());
  const request = await shopper.account.shelfieRequest({ upc: upcNumber(product), photoKey });
  const details = { id: request.id, request, subject: product, itemCount: 1, rewardCents: TERMS.shelfieRewardCents };
  await submit(world, shopper, twice, { ...details, path: '/shelfies' });
}

/** What the app does when a reply is lost, however much has happened since. */
async function resend(
  world: World,
  sender: Shopper,
  byOther: boolean,
  access: Verdict,
  path: string,
  request: object,
  stored: object,
): Promise<void> {
  const verdict = access === 'ok' && byOther ? 'not_found' : access;
  if (await expectReply(world, [sender.account, 'POST', path, request], verdict, stored))
    world.reached.add(`resent to ${path}`);
}

export async function resendSubmission(world: World, { who, back, byOther }: Steps['resendSubmission']): Promise<void> {
  const submission = pick(world.shopper(who).model.submissions, back);
  if (!submission) return;
  const { id, path, request, status, rewardCents } = submission;
  const sender = world.shopper(who + Number(byOther));
  await resend(world, sender, byOther, sender.model.accessVerdict, path, request, { id, status, rewardCents });
}

export async function resendWithdrawal(world: World, { who, back, byOther }: Steps['resendWithdrawal']): Promise<void> {
  const payout = pick(world.shopper(who).model.payouts, back);
  const sender = world.shopper(who + Number(byOther));
  if (payout) await resend(world, sender, byOther, sender.model.walletVerdict, '/payouts', { id: payout.id }, payout);
}

async function decide(
  world: World,
  submission: ModelSubmission,
  request: Request,
  objection: Verdict,
  outcome: Partial<ModelSubmission>,
): Promise<void> {
  const verdict = objection === 'ok' && submission.status !== 'pending' ? 'already_handled' : objection;
  if (!(await expectReply(world, request, verdict, outcome))) return;
  const isEdited = (outcome.rewardCents ?? submission.rewardCents) !== submission.rewardCents;
  world.reached.add(isEdited ? 'reward edited' : `submission ${outcome.status}`);
  Object.assign(submission, outcome);
}

export async function deleteClaim(world: World, { who, back }: Steps['deleteClaim']): Promise<void> {
  const { account, model } = world.shopper(who);
  const chosen = pick(
    model.submissions.filter(({ path }) => path === '/claims'),
    back,
  );
  if (chosen)
    await decide(world, chosen, [account, 'DELETE', `/claims/${chosen.id}`], model.accessVerdict, {
      status: 'deleted',
    });
}

export async function approve(world: World, { who, back, rewardCents }: Steps['approve']): Promise<void> {
  const chosen = pick(world.shopper(who).model.submissions, back);
  if (!chosen) return;
  const objection = (rewardCents ?? 0) > chosen.itemCount * TERMS.rewardCapCents ? 'invalid' : 'ok';
  const request: Request = [world.reviewer, 'POST', `/review/${chosen.id}/approve`, { rewardCents }];
  await decide(world, chosen, request, objection, {
    status: 'approved',
    rewardCents: rewardCents ?? chosen.rewardCents,
  });
}

export async function reject(world: World, { who, back }: Steps['reject']): Promise<void> {
  const chosen = pick(world.shopper(who).model.submissions, back);
  if (!chosen) return;
  const request: Request = [world.reviewer, 'POST', `/review/${chosen.id}/reject`, { reason: 'other', note: 'No.' }];
  await decide(world, chosen, request, 'ok', { status: 'rejected' });
}

export async function setBankDetails(world: World, { who }: Steps['setBankDetails']): Promise<void> {
  const { account, model } = world.shopper(who);
  const { status } = await account.send('PUT', '/payout-account', BANK_DETAILS);
  // A spoiled login gives 503, and saves nothing.
  assert.ok((model.state === 'erased' ? [401] : [200, 503]).includes(status), `PUT /payout-account gave ${status}`);
  model.hasBankDetails ||= status === 200;
}

export async function withdraw(world: World, { who, twice, faults, triesAtOnce }: Steps['withdraw']): Promise<void> {
  const { account, model } = world.shopper(who);
  const id = randomUUID();
  const expected = { id, amountCents: model.availableCents, status: 'requested' };
  if (!(await expectReplies(twice, world, [account, 'POST', '/payouts', { id }], model.withdrawalVerdict, expected)))
    return;
  if (model.payouts.at(-1)?.status === 'failed') world.reached.add('withdrawn again after a failure');
  model.withdraw(id);
  for (const fault of faults) spoilSending(world, { fault, times: 1 });
  for (let tries = 0; tries < triesAtOnce; tries++) await world.pass(5 * SECOND_MS);
}

export async function deleteAccount(world: World, { who }: Steps['deleteAccount']): Promise<void> {
  const { account, model } = world.shopper(who);
  const isAccepted = await expectReply(world, [account, 'DELETE', '/me', { confirm: 'DELETE' }], model.deletionVerdict);
  if (!isAccepted || model.state !== 'open') return;
  if (model.withdrawalVerdict === 'ok') {
    // The server chooses the id of a last payout.
    const last = (await account.payouts()).find((payout) => !model.payouts.some(({ id }) => id === payout.id));
    assert.ok(last, 'Deleting the account made no last payout');
    model.withdraw(last.id);
    world.reached.add('last payout');
  }
  model.close();
  if (model.forfeitedCents > 0) world.reached.add('balance forfeited');
}
