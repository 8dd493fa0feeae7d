import assert from 'node:assert/strict';
import type { Fault } from '../../../platform/services/airwallex/standIn/standIn';
import { DAY_MS, MINUTE_MS, shifted } from '../../../platform/time';
import { ANSWERS } from '../../standIns/airwallexAnswers';
import { deliverWebhook, type TransferEvent, transferEvent } from '../../standIns/webhooks';
import { pick, type Steps } from '../randomSteps';
import type { World } from '../world';

/** Where a transfer goes from each status when all is well, and when it is not. */
const NEXT_STATUS: Record<string, [usual: string, failing: string]> = {
  PROCESSING: ['PAID', 'FAILED'],
  PAID: ['FAILED', 'CANCELLED'],
  FAILED: ['CANCELLED', 'CANCELLED'],
};

function toFault(name: Steps['spoilSending']['fault']): Fault {
  return name === 'lost reply' || name === 'late' || name === 'unreachable' ? name : ANSWERS[name];
}

export function spoilSending(world: World, { fault, times }: Steps['spoilSending']): void {
  world.hasProviderRefused ||= fault === 'refusal' || fault === 'tooSmall';
  if (fault === 'tooSmall') world.reached.add('refused for its amount');
  if (fault === 'outageAs400' || fault === 'unlistedCode') world.reached.add('unlisted 400');
  if (fault === 'outageThenTransfer') world.reached.add('unlisted 400 with a late transfer');
  world.server.airwallex.injectFault('createTransfer', toFault(fault), times);
}

export function spoilReading({ server }: World, { endpoint, fault, times }: Steps['spoilReading']): void {
  server.airwallex.injectFault(endpoint, toFault(fault), times);
}

async function deliver({ server }: World, event: object, isForged: boolean): Promise<void> {
  const { status } = await deliverWebhook(server, event, isForged ? 'not the secret' : undefined);
  assert.equal(status, isForged ? 401 : 200, `A webhook was answered with ${status}`);
}

export async function moveTransfer(world: World, { back, fails, isAnnounced }: Steps['moveTransfer']): Promise<void> {
  const transfer = pick(world.transfers(), back);
  const status = transfer && NEXT_STATUS[transfer.status]?.[Number(fails)];
  if (!status) return;
  if (transfer.status === 'PAID' && transfer.created_at < shifted(world.server.clock.now(), -31 * DAY_MS)) {
    world.reached.add('returned after polling has ended');
  }
  world.server.airwallex.books.setStatus(transfer.id, status);
  const event = transferEvent(transfer, status);
  world.events.push(event);
  if (isAnnounced) await deliver(world, event, false);
}

export async function webhook(world: World, { back, isForged, isNested, twice }: Steps['webhook']): Promise<void> {
  const transfer = pick(world.transfers(), back);
  if (!transfer) return;
  const genuine = pick(world.events, back) ?? transferEvent(transfer, 'PROCESSING');
  const event: TransferEvent = isForged ? transferEvent(transfer, 'FAILED') : genuine;
  const body = isNested ? { ...event, data: { object: event.data } } : event;
  await Promise.all([deliver(world, body, isForged), twice && deliver(world, body, isForged)]);
  if (isForged) world.reached.add('forged webhook');
  else if (world.events.indexOf(event) < world.events.length - 1) world.reached.add('stale webhook');
}

export async function wait(world: World, { ms }: Steps['wait']): Promise<void> {
  // A late call outlasts a retry that comes within seconds, but not a longer wait.
  if (ms > MINUTE_MS) world.server.airwallex.finishLateCalls();
  const requested = world.shoppers.flatMap(({ model }) => model.payouts).filter(({ status }) => status === 'requested');
  if (requested.some(({ id }) => world.server.airwallex.books.transfersFor(id).length > 0)) {
    world.reached.add(ms > 7 * DAY_MS ? 'retry after the request id is forgotten' : 'retry after a lost reply');
  }
  await world.pass(ms);
}
