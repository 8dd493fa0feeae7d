import { approvalVerdict, rejectionVerdict, reopeningVerdict } from '../modelReviews';
import type { ModelShopper } from '../modelShopper';
import { type ModelSubmission, total } from '../moneyModel';
import { pick, type Steps } from '../randomSteps';
import { expectReply, type Request } from '../replies';
import type { World } from '../world';

function review({ reviewer }: World, { id }: ModelSubmission, action: string, body?: object): Request {
  return [reviewer, 'POST', `/review/${id}/${action}`, body];
}

function choose(world: World, { who, back, isAimed }: Steps['reject']): ModelSubmission | undefined {
  const choices = world.shopper(who).model.submissions.filter(({ status }) => !isAimed || status === 'pending');
  return pick(choices, back);
}

export async function approveChosen(
  world: World,
  chosen: ModelSubmission,
  rewardCents?: number,
  declined: number[] = [],
  despiteUnread = false,
): Promise<void> {
  const accepted = chosen.items.filter((_item, index) => !declined.includes(index));
  const fields = { status: 'approved', rewardCents: rewardCents ?? total(accepted.map((item) => item.rewardCents)) };
  const reply = await expectReply(
    world,
    review(world, chosen, 'approve', { rewardCents, declinedItems: declined, despiteUnread }),
    {
      tried: [
        'approval',
        chosen.isUnreadable === true && 'approval of what cannot be read',
        fields.rewardCents > chosen.rewardCents && 'increase',
        declined.length > 0 && 'declined items',
        chosen.status === 'pending' && chosen.decidedAt !== undefined && 'approval after a reopening',
      ],
      verdict: approvalVerdict(chosen, declined, fields.rewardCents, world.program, despiteUnread),
      fields,
    },
  );
  if (reply) Object.assign(chosen, fields, { decidedAt: reply.reviewedAt });
}

export async function approve(world: World, step: Steps['approve']): Promise<void> {
  const chosen = choose(world, step);
  if (chosen) await approveChosen(world, chosen, step.rewardCents, step.declined, step.despiteUnread);
}

export async function rejectChosen(
  world: World,
  chosen: ModelSubmission,
  reason = 'other',
  despiteRejectedTwin = false,
): Promise<void> {
  const fields = { status: 'rejected' };
  const reply = await expectReply(
    world,
    review(world, chosen, 'reject', { reason, note: 'No.', despiteRejectedTwin }),
    {
      tried: ['rejection', world.program.twinOf(chosen)?.status === 'rejected' && 'rejection of the last twin'],
      verdict: rejectionVerdict(chosen, world.program, reason === 'duplicate' && !despiteRejectedTwin),
      fields,
    },
  );
  if (reply) Object.assign(chosen, fields, { decidedAt: reply.reviewedAt });
}

export async function reject(world: World, step: Steps['reject']): Promise<void> {
  const chosen = choose(world, step);
  if (chosen) await rejectChosen(world, chosen);
}

export async function reopenChosen(world: World, chosen: ModelSubmission, owner: ModelShopper): Promise<boolean> {
  const fields = { status: 'pending', rewardCents: total(chosen.items.map((item) => item.rewardCents)) };
  const isCovered =
    owner.state === 'open' && chosen.status === 'approved' && owner.availableCents >= chosen.rewardCents;
  const twin = chosen.status === 'rejected' && world.program.twinOf(chosen);
  const reply = await expectReply(world, review(world, chosen, 'reopen'), {
    tried: [
      'reopening',
      `reopening of what is ${chosen.status}`,
      isCovered && 'reopening that the balance covers',
      twin ? `reopening beside a twin that is ${twin.status}` : false,
    ],
    verdict: reopeningVerdict(chosen, owner, world.program),
    fields,
  });
  if (reply) Object.assign(chosen, fields);
  return Boolean(reply);
}

export async function reopen(world: World, { who, back, aim, approvedAgain }: Steps['reopen']): Promise<void> {
  const { model } = world.shopper(who);
  const rejected = model.submissions.filter(({ status }) => status === 'rejected');
  const aimedAt = {
    any: undefined,
    rejected: pick(rejected, back),
    'first approved': model.submissions.find(({ status }) => status === 'approved'),
  }[aim];
  const chosen = aimedAt ?? pick(model.submissions, back);
  if (chosen && (await reopenChosen(world, chosen, model)) && approvedAgain) await approveChosen(world, chosen);
}

export async function setSuspension(world: World, { who, isSuspended }: Steps['setSuspension']): Promise<void> {
  const { account, model } = world.shopper(who);
  if (model.state === 'erased' || model.isSuspended === isSuspended) return;
  const action = isSuspended ? 'suspend' : 'restore';
  const request: Request = [world.reviewer, 'POST', `/review/shoppers/${account.user.id}/${action}`];
  await expectReply(world, request, { tried: [action], verdict: 'ok' });
  model.isSuspended = isSuspended;
}
