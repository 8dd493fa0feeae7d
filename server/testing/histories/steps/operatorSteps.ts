import { changeProgram } from '../../../features/program/changeProgram';
import { MINUTE_MS } from '../../../platform/time';
import { restoreSnapshot, takeSnapshot } from '../../database/snapshot';
import { ANSWERS } from '../../standIns/airwallexAnswers';
import { PLAIN_WITHDRAWAL, type Steps } from '../randomSteps';
import type { World } from '../world';
import { approve } from './reviewerSteps';
import { claim } from './shopperSteps';
import { withdraw } from './walletSteps';

export async function setBudget(world: World, { roomCents, thenIncreased }: Steps['setBudget']): Promise<void> {
  const { usedCents } = world.program;
  const budgetCents = roomCents === null ? null : Math.max(usedCents + roomCents, 0);
  await changeProgram(world.server.context.db, { budgetCents }, world.server.clock.now());
  world.budgetCents = budgetCents;
  if (budgetCents !== null && budgetCents < usedCents) world.reached.add('budget set below what is used');
  if (thenIncreased) await approve(world, { who: 0, back: 0, isAimed: true, rewardCents: 300, declined: [] });
}

/** `thenPaid` gives a restore a transfer to forget, with or without the reward behind it. */
export async function backUp(world: World, { thenPaid }: Steps['backUp']): Promise<void> {
  const earn = async (): Promise<void> => {
    if (thenPaid) await claim(world, { who: 0, twice: false, ...thenPaid, approvedAtOnce: true });
  };
  if (thenPaid?.isEarnedBefore) await earn();
  world.backup = {
    snapshot: await takeSnapshot(world.server.context),
    models: world.shoppers.map(({ model }) => model.copy()),
    budgetCents: world.budgetCents,
  };
  if (!thenPaid) return;
  if (!thenPaid.isEarnedBefore) await earn();
  await withdraw(world, PLAIN_WITHDRAWAL);
}

/** The database and the model go back. The provider's books do not. */
export async function restore(world: World, { listingFaults, withdrawsAtOnce }: Steps['restore']): Promise<void> {
  const { server, backup } = world;
  if (!backup) return;
  // A restore takes longer than any call that is still running.
  server.airwallex.finishLateCalls();
  await world.check();
  server.clock.advance(10 * MINUTE_MS);

  await restoreSnapshot(server.context, backup.snapshot);
  for (const [who, model] of backup.models.entries()) world.shopper(who).model = model.copy();
  world.budgetCents = backup.budgetCents;
  world.reached.add('restored');
  server.airwallex.injectFault('listTransfers', ANSWERS.outage, listingFaults);
  if (withdrawsAtOnce) await withdraw(world, PLAIN_WITHDRAWAL);
}
