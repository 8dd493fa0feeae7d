import type { ClaimRequest } from '../../../../src/utils/domain/schemas/submissionRequests';
import { cancelPayout as callOff } from '../../../features/money/payouts/callOff';
import { dropNotices } from '../../../features/notices/queue';
import { changeProgram } from '../../../features/program/changeProgram';
import { OperatorError } from '../../../platform/operatorError';
import { MINUTE_MS } from '../../../platform/time';
import { restoreSnapshot, takeSnapshot } from '../../database/snapshot';
import { ANSWERS } from '../../standIns/airwallexAnswers';
import { ModelShopper } from '../modelShopper';
import { PLAIN_WITHDRAWAL, pick, type Steps } from '../randomSteps';
import type { World } from '../world';
import { approve } from './reviewerSteps';
import { claim } from './shopperSteps';
import { withdraw } from './walletSteps';

export async function setBudget(
  world: World,
  { roomCents, thenIncreased }: { roomCents: number | null; thenIncreased: boolean },
): Promise<void> {
  const { usedCents } = world.program;
  const budgetCents = roomCents === null ? null : Math.max(usedCents + roomCents, 0);
  await changeProgram(world.server.context.db, { budgetCents }, world.server.clock.now());
  world.budgetCents = budgetCents;
  if (budgetCents !== null && budgetCents < usedCents) world.reached.add('budget set below what is used');
  if (thenIncreased)
    await approve(world, { who: 0, back: 0, isAimed: true, rewardCents: 300, declined: [], despiteUnread: true });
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
    prices: world.prices,
  };
  if (!thenPaid) return;
  if (!thenPaid.isEarnedBefore) await earn();
  await withdraw(world, PLAIN_WITHDRAWAL);
}

/** A backup holds the photos too, which an erasure may have removed since. */
async function restorePhotos({ server, shoppers }: World): Promise<void> {
  const claims = shoppers
    .flatMap(({ model }) => (model.state === 'erased' ? [] : model.submissions))
    .filter(({ path, isUnreadable }) => path === '/claims' && !isUnreadable);
  for (const { id, request } of claims)
    await server.context.photoStore.write((request as ClaimRequest).receipt.photoKey, Buffer.from(id));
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
  // As the command does, since it has probably been sent.
  await dropNotices(server.context.db, { kinds: ['payout_paid'] });
  const forgotten = Object.assign(new ModelShopper(), { state: 'erased' });
  for (const [who, shopper] of world.shoppers.entries()) shopper.model = (backup.models[who] ?? forgotten).copy();
  await restorePhotos(world);
  // Staff may have released it since the backup. The check above has shown that none went without them.
  for (const payout of world.shoppers.flatMap(({ model }) => model.payouts))
    payout.mustWait &&= server.airwallex.books.transfersFor(payout.id).length === 0;
  world.budgetCents = backup.budgetCents;
  world.prices = backup.prices;
  world.reached.add('restored');
  server.airwallex.injectFault('listTransfers', ANSWERS.outage, listingFaults);
  if (withdrawsAtOnce) await withdraw(world, PLAIN_WITHDRAWAL);
}

/** It may be refused, for want of proof. The checks say whether money that came back was free to. */
export async function cancelPayout(world: World, { who, back }: Steps['cancelPayout']): Promise<void> {
  const { payouts } = world.shopper(who).model;
  const payout =
    pick(
      payouts.filter(({ status }) => status === 'requested'),
      back,
    ) ?? pick(payouts, back);
  if (!payout) return;
  payout.isCalledOff = true;
  await callOff(world.server.context, { login: 'operator' }, payout.id).catch((error: unknown) => {
    if (!(error instanceof OperatorError)) throw error;
  });
}

export async function releasePayouts(world: World): Promise<void> {
  await world.releaseHeld();
}
