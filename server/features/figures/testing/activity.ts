import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import type { Submission } from '../../../../src/utils/domain/schemas/submissions';
import { MINUTE_MS } from '../../../platform/time';
import type { Account, ClaimChanges } from '../../../testing/account';
import { upcNumber } from '../../../testing/inputs/fixtures';
import type { TestServer } from '../../../testing/testServer';
import { newPhotoKey } from '../../photos/storedPhotos';

/** Each spelling, and the store that it counts with. */
export const STORES: Record<string, string> = {
  Safeway: 'Safeway',
  'Safe Way #1234': 'Safeway',
  'kroger 447': 'Kroger',
  'Corner Market': 'Corner Market',
  'Corner Market #2': 'Corner Market',
};

const ACTIONS = [
  'claim',
  'claim',
  'claim',
  'shelfie',
  'approve',
  'adjust',
  'decline',
  'reject',
  'reject',
  'reopen',
  'reopen',
  'replace',
  'delete',
  'withdraw',
] as const;

type Action = (typeof ACTIONS)[number];

/** Stores the smallest of files as a photo, since converting real ones would take most of the time. */
async function photoOf({ context: { db, photoStore }, clock }: TestServer, { user }: Account): Promise<string> {
  const photo = {
    key: newPhotoKey(clock.now()),
    userId: user.id,
    imageHash: randomUUID(),
    createdAt: clock.now().toISOString(),
  };
  await db.insertInto('photos').values(photo).execute();
  await photoStore.write(photo.key, Buffer.from(photo.key));
  return photo.key;
}

export async function quickClaim(server: TestServer, shopper: Account, changes: ClaimChanges = {}, replaces?: string) {
  const photoKey = await photoOf(server, shopper);
  const items = (changes.items ?? [{}]).map((item) => ({ ...item, upcPhotoKey: photoKey, datePhotoKey: photoKey }));
  const request = await shopper.claimRequest({ receipt: { ...changes.receipt, photoKey }, items });
  return shopper.send<Submission>('POST', '/claims', { ...request, replaces });
}

/** Shoppers and a reviewer who act at random over some days. The server refuses whatever makes no sense. */
export class Activity {
  /** The actions that the server has accepted. */
  readonly reached = new Set<Action>();
  private readonly sent: { id: string; kind: Submission['kind']; shopper: Account }[] = [];
  private readonly dice: number[];

  private constructor(
    private readonly server: TestServer,
    readonly shoppers: Account[],
    readonly reviewer: Account,
    seed: number,
  ) {
    this.dice = fc.sample(fc.noBias(fc.nat()), { seed, numRuns: 5000 });
  }

  static async begin(server: TestServer, seed: number): Promise<Activity> {
    await server.setProgram({ maxUnitsPerItem: 3, minPayoutCents: 1, maxClaimsPerDay: 100 });
    const zones = ['UTC', 'America/Los_Angeles', 'Pacific/Guam'];
    const shoppers = await Promise.all(zones.map((timeZone) => server.signIn(undefined, { timeZone })));
    for (const shopper of shoppers) await shopper.addBankDetails();
    return new Activity(server, shoppers, await server.reviewer(), seed);
  }

  static get everyAction(): Set<Action> {
    return new Set(ACTIONS);
  }

  async run(steps: number): Promise<void> {
    for (let step = 0; step < steps; step++) {
      this.server.clock.advance(this.below(120) * MINUTE_MS);
      const action = this.sent.length === 0 ? 'claim' : this.oneOf(ACTIONS);
      const { status } = await this.act(action);
      if (status >= 500) throw new Error(`${action} gave ${status}`);
      if (status === 200) this.reached.add(action);
    }
  }

  private below(limit: number): number {
    return (this.dice.pop() as number) % limit;
  }

  private oneOf<Choice>(choices: readonly Choice[]): Choice {
    return choices[this.below(choices.length)] as Choice;
  }

  private async send(shopper: Account, kind: Submission['kind'], replaces?: string): Promise<{ status: number }> {
    const storeName = this.oneOf(Object.keys(STORES));
    const items = Array.from({ length: 1 + this.below(3) }, () => ({
      priceCents: 1 + this.below(800),
      quantity: 1 + this.below(3),
    }));
    const shelfie = async () => ({
      storeName,
      upc: upcNumber(this.below(1000)),
      photoKey: await photoOf(this.server, shopper),
    });
    const reply = await (kind === 'claim'
      ? quickClaim(this.server, shopper, { receipt: { storeName }, items }, replaces)
      : shopper.send<Submission>('POST', '/shelfies', await shopper.shelfieRequest(await shelfie())));
    if (reply.status === 200) this.sent.push({ id: reply.body.id, kind, shopper });
    return reply;
  }

  private act(action: Action): Promise<{ status: number }> {
    if (action === 'claim' || action === 'shelfie') return this.send(this.oneOf(this.shoppers), action);
    const { id, kind, shopper } = this.oneOf(this.sent.slice(-6));
    const decide = (verb: string, body?: object) => this.reviewer.send('POST', `/review/${id}/${verb}`, body);
    return {
      approve: () => decide('approve'),
      adjust: () => decide('approve', { rewardCents: this.oneOf([0, 5, 300, 300]), note: 'As the receipt has it.' }),
      decline: () => decide('approve', { declinedItems: [this.below(2)], rewardCents: this.oneOf([undefined, 77]) }),
      reject: () => decide('reject', { reason: this.oneOf(['not_food', 'duplicate', 'other']), note: 'No.' }),
      reopen: () => decide('reopen'),
      replace: () => this.send(shopper, 'claim', id),
      delete: () => shopper.send('DELETE', `/${kind}s/${id}`),
      withdraw: () => shopper.send('POST', '/payouts', { id: randomUUID() }),
    }[action]();
  }
}
