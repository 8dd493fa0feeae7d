import assert from 'node:assert/strict';
import type { ClaimRequest } from '../../../../src/utils/domain/schemas/submissionRequests';
import { readAsPaper } from '../../../features/review/testing/twins';
import type { ModelSubmission } from '../moneyModel';
import type { Steps } from '../randomSteps';
import type { World } from '../world';
import { approveChosen, rejectChosen, reopenChosen } from './reviewerSteps';
import { claim } from './shopperSteps';

/** Past the receipts of every other step. */
const FIRST_TWIN_PHOTO = 10_000;
const PAYING_BOTH = [
  [0, 'reopen'],
  [1, 'reopen'],
  [0, 'approve'],
  [1, 'approve'],
] as const;
const ITEM = { priceCents: 1000, quantity: 1, lacksBarcode: false };

/** Both are read only once they are stored, as when they were sent from offline. */
async function sendTwins(world: World): Promise<ModelSubmission[]> {
  const paper = world.paperCount++;
  const halves: ModelSubmission[] = [];
  for (const who of [0, 1]) {
    const receipt = FIRST_TWIN_PHOTO + 2 * paper + who;
    await claim(world, { who, twice: false, receipt, items: [ITEM], approvedAtOnce: false });
    halves.push(...world.shopper(who).model.submissions.filter(({ subject }) => subject === receipt));
  }
  if (halves.length < 2) return [];
  for (const half of halves) {
    half.paper = paper;
    await readAsPaper(world.server.context.db, (half.request as ClaimRequest).receipt, paper);
  }
  return halves;
}

export async function decideTwins(world: World, { decisions }: Steps['decideTwins']): Promise<void> {
  const halves = await sendTwins(world);
  // At the end, someone tries to have both paid.
  for (const [who, decision] of [...decisions, ...PAYING_BOTH]) {
    const half = halves[who];
    if (!half) return;
    if (decision === 'approve') await approveChosen(world, half);
    else if (decision === 'reopen') await reopenChosen(world, half, world.shopper(who).model);
    else await rejectChosen(world, half, 'duplicate', decision === 'reject both');
    assert.ok(
      halves.some(({ status }) => status !== 'approved'),
      'One paper was approved twice',
    );
  }
}
