import { ANSWERS } from '../../testing/airwallexAnswers';
import { restoreSnapshot, takeSnapshot } from '../../testing/snapshot';
import { MINUTE_MS } from '../../time';
import { withdraw } from './shopperSteps';
import type { Steps } from './steps';
import type { World } from './world';

export async function backUp(world: World): Promise<void> {
  world.backup = {
    snapshot: await takeSnapshot(world.server.context),
    models: world.shoppers.map(({ model }) => model.copy()),
  };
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
  world.reached.add('restored');
  server.airwallex.injectFault('listTransfers', ANSWERS.outage, listingFaults);
  if (withdrawsAtOnce) await withdraw(world, { who: 0, twice: false, faults: [], triesAtOnce: 2 });
}
