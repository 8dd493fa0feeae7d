import { SECOND_MS } from '../../../platform/time';
import { NEWCOMER, PLAIN_WITHDRAWAL, SHOPPER_COUNT, type Steps } from '../randomSteps';
import type { World } from '../world';
import { backUp, restore, setBudget } from './operatorSteps';
import { claim } from './shopperSteps';
import { setBankDetails, withdraw } from './walletSteps';

/** Past the receipts that other steps choose from. */
const FIRST_SPARE_RECEIPT = 100;
const NINE_DOLLARS = { priceCents: 1500, quantity: 3, lacksBarcode: false };

export async function crowdTheLimit(world: World, { receipt, thenWithdrawn }: Steps['crowdTheLimit']): Promise<void> {
  await setBudget(world, { roomCents: 20_000, thenIncreased: false });
  const send = (who: number, number: number, itemCount: number, approvedAtOnce: boolean): Promise<void> =>
    claim(world, {
      who,
      twice: false,
      receipt: FIRST_SPARE_RECEIPT * (number + 1) + receipt,
      items: Array(itemCount).fill(NINE_DOLLARS),
      approvedAtOnce,
    });
  await send(0, 0, 2, false);
  await send(1, 1, 2, thenWithdrawn);
  if (!thenWithdrawn) return;
  await send(0, 2, 1, true);
  for (let who = 0; who < SHOPPER_COUNT; who++) {
    await setBankDetails(world, { who });
    await withdraw(world, { ...PLAIN_WITHDRAWAL, who });
  }
}

export async function rejoin(world: World, { isReconciledFirst }: Steps['rejoin']): Promise<void> {
  const number = world.shoppers.length;
  async function joinAndGetPaid(): Promise<void> {
    await world.join(`newcomer${number}`);
    await setBankDetails(world, { who: NEWCOMER });
    await claim(world, { who: NEWCOMER, twice: false, receipt: -number, items: [NINE_DOLLARS], approvedAtOnce: true });
    await withdraw(world, { ...PLAIN_WITHDRAWAL, who: NEWCOMER });
  }
  await backUp(world, { thenPaid: null });
  await joinAndGetPaid();
  await restore(world, { listingFaults: 0, withdrawsAtOnce: false });
  if (isReconciledFirst) await world.pass(5 * SECOND_MS);
  await joinAndGetPaid();
}
