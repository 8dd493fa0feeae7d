import { randomUUID } from 'node:crypto';
import { addDays } from '../../../../src/utils/domain/calendarDate';
import { newPhotoKey } from '../../../features/photos/storedPhotos';
import { upcNumber } from '../../inputs/fixtures';
import type { Shopper } from '../checks';
import { wouldPassLimit } from '../modelShopper';
import { type BoughtItem, type ModelSubmission, priced, pricesFor, total } from '../moneyModel';
import { pick, type Steps } from '../randomSteps';
import { expectReply } from '../replies';
import type { World } from '../world';
import { approveChosen, reject, reopen } from './reviewerSteps';

type Draft = Pick<ModelSubmission, 'path' | 'subject' | 'isUnreadable'> & {
  request: { id: string };
  items: BoughtItem[];
};

/** Past every receipt that another step uses. */
const NEW_RECEIPT = 1000;

/** Stores a few bytes as a photo. Converting real ones would take most of a history's time, and moves no money. */
async function photoOf({ server }: World, { account }: Shopper, imageHash: string, hasFile = true): Promise<string> {
  const now = server.clock.now();
  const photo = { key: newPhotoKey(now), userId: account.user.id, imageHash, createdAt: now.toISOString() };
  await server.context.db.insertInto('photos').values(photo).execute();
  if (hasFile) await server.context.photoStore.write(photo.key, Buffer.from(imageHash));
  return photo.key;
}

async function draftClaim(
  world: World,
  shopper: Shopper,
  receipt: number,
  items: Steps['claim']['items'],
  isUnreadable = false,
): Promise<Draft> {
  const photoKey = await photoOf(world, shopper, `${world.id} ${receipt}`, !isUnreadable);
  const request = await shopper.account.claimRequest({
    receipt: { photoKey },
    items: items.map(({ priceCents, quantity, lacksBarcode }, index) => ({
      priceCents,
      quantity,
      ...(lacksBarcode && { upc: null, productName: `Loaf ${index}` }),
      upcPhotoKey: photoKey,
      datePhotoKey: photoKey,
    })),
  });
  return { path: '/claims', request, subject: receipt, items, isUnreadable };
}

async function draftShelfie(
  world: World,
  shopper: Shopper,
  product: number,
  seenOn = shopper.account.today(),
): Promise<Draft> {
  const photoKey = await photoOf(world, shopper, randomUUID());
  const request = await shopper.account.shelfieRequest({
    upc: upcNumber(product),
    photoKey,
    bestByDate: addDays(seenOn, 1),
  });
  const items = [{ quantity: 1, lacksBarcode: false, priceCents: request.shelfPriceCents }];
  return { path: '/shelfies', request, subject: product, items };
}

async function submit(
  world: World,
  shopper: Shopper,
  twice: boolean,
  draft: Draft,
  replaced?: ModelSubmission,
): Promise<ModelSubmission | undefined> {
  const { account, model } = shopper;
  const { path } = draft;
  const earlier = replaced ? [...replaced.earlier, replaced] : [];
  const unpriced = { ...draft, day: account.today(), earlier, prices: world.prices };
  const items = draft.items.map((item) => priced(item, unpriced));
  const fields = {
    id: draft.request.id,
    status: 'pending',
    rewardCents: total(items.map((item) => item.rewardCents)),
  } as const;
  const request = { ...draft.request, replaces: replaced?.id };
  const submission = { ...unpriced, ...fields, request, items };
  const verdict = model.submissionVerdict(submission, world.program, world.personOf(shopper), replaced);
  const tried = [
    replaced ? 'correction' : path,
    replaced ? `correction of what is ${replaced.status}` : false,
    pricesFor(submission) !== world.prices && 'correction at earlier prices',
    earlier.some((sent) => sent.subject !== draft.subject && sent.prices !== world.prices) &&
      'correction for another receipt at new prices',
    items.some(({ quantity }) => quantity > 1) && 'units',
    items.some(({ lacksBarcode }) => lacksBarcode) && 'no barcode',
  ] as const;
  const reply = await expectReply(world, [account, 'POST', path, request], {
    tried: [...tried],
    verdict,
    fields,
    twice,
  });
  if (!reply) return undefined;
  const sharers = world.sharersOfBank(shopper);
  if (sharers.length > 0 && wouldPassLimit(submission, world.program, sharers, replaced)) {
    for (const sharer of sharers) sharer.wasJointlyOver = true;
    world.reached.add('jointly over the limit');
  }
  model.submit(submission, replaced);
  return submission;
}

export async function claim(
  world: World,
  {
    who,
    twice,
    receipt,
    items,
    approvedAtOnce,
    isUnreadable,
  }: Omit<Steps['claim'], 'isUnreadable'> & { isUnreadable?: boolean },
): Promise<void> {
  const shopper = world.shopper(who);
  const accepted = await submit(world, shopper, twice, await draftClaim(world, shopper, receipt, items, isUnreadable));
  if (accepted && approvedAtOnce) await approveChosen(world, accepted);
}

export async function claimAgain(world: World, { who, back, items, byOther }: Steps['claimAgain']): Promise<void> {
  await reject(world, { who, back, isAimed: true });
  const rejected = world.shopper(who).model.submissions.findLast(({ status }) => status === 'rejected');
  if (rejected?.path !== '/claims') return;
  const receipt = rejected.subject;
  await claim(world, { who: who + Number(byOther), twice: false, receipt, items, approvedAtOnce: false });
  await reopen(world, { who, back: 0, aim: 'rejected', approvedAgain: false });
}

export async function shelfie(world: World, { who, twice, product }: Steps['shelfie']): Promise<void> {
  const shopper = world.shopper(who);
  await submit(world, shopper, twice, await draftShelfie(world, shopper, product));
}

export async function correct(world: World, step: Steps['correct']): Promise<void> {
  const { who, back, twice, showsClaimedReceipt, showsNewReceipt, prices, items, inARow } = step;
  if (prices) {
    await world.server.setProgram(prices);
    world.prices = prices;
  }
  const shopper = world.shopper(who);
  let chosen = pick(shopper.model.submissions, back);
  const claimed = world.program.standing.find(({ path }) => showsClaimedReceipt && path === '/claims');
  for (let count = 0; chosen && count < inARow; count++) {
    // A row of corrections goes back and forth between the two.
    const ownReceipt = showsNewReceipt ? (chosen.subject + NEW_RECEIPT) % (2 * NEW_RECEIPT) : chosen.subject;
    const draft =
      chosen.path === '/claims'
        ? await draftClaim(world, shopper, claimed?.subject ?? ownReceipt, items)
        : await draftShelfie(world, shopper, chosen.subject, (chosen.earlier[0] ?? chosen).day);
    chosen = await submit(world, shopper, twice, draft, chosen);
  }
}

/** What the app does when a reply is lost, however much has happened since. */
export async function resendSubmission(world: World, { who, back, byOther }: Steps['resendSubmission']): Promise<void> {
  const submission = pick(world.shopper(who).model.submissions, back);
  if (!submission) return;
  const { id, path, request, status, rewardCents } = submission;
  const { account, model } = world.shopper(who + Number(byOther));
  // Another's id is a new submission to this sender, which any rule may refuse before the id does.
  if (byOther && (model.isSuspended || submission.earlier.length > 0)) return;
  await expectReply(world, [account, 'POST', path, request], {
    tried: [
      `resent to ${path}`,
      model.isSuspended && 'resent while suspended',
      world.program.budgetVerdict(rewardCents) !== 'ok' && 'resent with the budget spent',
    ],
    verdict: model.accessVerdict === 'ok' && byOther ? 'not_found' : model.accessVerdict,
    fields: { id, status, rewardCents },
  });
}

export async function deleteClaim(world: World, { who, back }: Steps['deleteClaim']): Promise<void> {
  const { account, model } = world.shopper(who);
  const claims = model.submissions.filter(({ path }) => path === '/claims');
  const chosen = pick(claims, back);
  if (!chosen) return;
  const verdict = model.accessVerdict === 'ok' && chosen.status !== 'pending' ? 'already_handled' : model.accessVerdict;
  const fields = { status: 'deleted' };
  if (await expectReply(world, [account, 'DELETE', `/claims/${chosen.id}`], { tried: ['deletion'], verdict, fields })) {
    Object.assign(chosen, fields);
  }
}
