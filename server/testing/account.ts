import { randomUUID } from 'node:crypto';
import { addDays, type CalendarDate, dateInZone } from '../../src/utils/domain/calendarDate';
import type { User } from '../../src/utils/domain/schemas/account';
import type { Page } from '../../src/utils/domain/schemas/fields';
import type { Payout } from '../../src/utils/domain/schemas/payouts';
import type { UploadedPhoto } from '../../src/utils/domain/schemas/photos';
import type { ClaimRequest, ShelfieRequest } from '../../src/utils/domain/schemas/submissionRequests';
import type { Claim, Shelfie } from '../../src/utils/domain/schemas/submissions';
import { Client } from './client';
import { BANK_DETAILS, photoForm, uniquePhoto, upcNumber } from './inputs/fixtures';

export type ClaimChanges = {
  id?: string;
  replaces?: string;
  receipt?: Partial<ClaimRequest['receipt']>;
  items?: Partial<ClaimRequest['items'][number]>[];
};

let claimsMade = 0;

/** A signed-in user, who does everything through the API. */
export class Account extends Client {
  constructor(
    url: string,
    override readonly token: string,
    readonly user: User,
    private readonly now: () => Date = () => new Date(),
  ) {
    super(url, token);
  }

  /** The same user, talking to another process. */
  at(url: string): Account {
    return new Account(url, this.token, this.user, this.now);
  }

  today(plusDays = 0): CalendarDate {
    return addDays(dateInZone(this.now(), this.user.timeZone), plusDays);
  }

  async balances(): Promise<Pick<User, 'pendingCents' | 'availableCents'>> {
    const { pendingCents, availableCents } = await this.ok<User>('GET', '/me');
    return { pendingCents, availableCents };
  }

  async upload(bytes?: Uint8Array): Promise<string> {
    return (await this.ok<UploadedPhoto>('POST', '/photos', photoForm(bytes ?? (await uniquePhoto())))).photoKey;
  }

  /** A claim for one $4.00 item bought today, two days before its best-by date, with its photos uploaded. */
  async claimRequest({
    id = randomUUID(),
    replaces,
    receipt = {},
    items = [{}],
  }: ClaimChanges = {}): Promise<ClaimRequest> {
    const { purchaseDate = this.today() } = receipt;
    return {
      id,
      replaces,
      receipt: {
        storeName: 'Corner Market',
        purchaseDate,
        // Its own, since two claims with one store, date, total and barcode are taken for one receipt.
        totalCents: 10_000 + (claimsMade++ % 900_000),
        ...receipt,
        photoKey: receipt.photoKey ?? (await this.upload()),
      },
      items: await Promise.all(
        items.map(async (item, index) => ({
          upc: upcNumber(index),
          productName: 'Whole milk',
          priceCents: 400,
          bestByDate: addDays(purchaseDate, 2),
          ...item,
          upcPhotoKey: item.upcPhotoKey ?? (await this.upload()),
          datePhotoKey: item.datePhotoKey ?? (await this.upload()),
        })),
      ),
    };
  }

  async claim(changes?: ClaimChanges): Promise<Claim> {
    return this.ok('POST', '/claims', await this.claimRequest(changes));
  }

  /** The same claim with the same photos, as a correction of it. `item` changes the first item. */
  correctionRequest({ id, receipt, items }: Claim, item: Partial<ClaimRequest['items'][number]> = {}): ClaimRequest {
    return {
      id: randomUUID(),
      replaces: id,
      receipt,
      items: items.map((old, index) => (index ? old : { ...old, ...item })),
    };
  }

  correct(claim: Claim, item?: Partial<ClaimRequest['items'][number]>): Promise<Claim> {
    return this.ok('POST', '/claims', this.correctionRequest(claim, item));
  }

  async shelfieRequest(changes: Partial<ShelfieRequest> = {}): Promise<ShelfieRequest> {
    return {
      id: randomUUID(),
      upc: upcNumber(0),
      productName: 'Greek yogurt',
      storeName: 'Corner Market',
      bestByDate: this.today(1),
      shelfPriceCents: 349,
      ...changes,
      photoKey: changes.photoKey ?? (await this.upload()),
    };
  }

  async shelfie(changes?: Partial<ShelfieRequest>): Promise<Shelfie> {
    return this.ok('POST', '/shelfies', await this.shelfieRequest(changes));
  }

  /** Adds `cents` to the available balance, by a claim that `reviewer` approves. Assumes the default cap. */
  async earn(cents: number, reviewer: Client): Promise<Claim> {
    const { id } = await this.claim({ items: Array.from({ length: Math.ceil(cents / 300) }, () => ({})) });
    return (await reviewer.approve({ id }, { rewardCents: cents })) as Claim;
  }

  addBankDetails(): Promise<User> {
    return this.ok('PUT', '/payout-account', BANK_DETAILS);
  }

  withdraw(): Promise<Payout> {
    return this.ok('POST', '/payouts', { id: randomUUID() });
  }

  async payouts(): Promise<Payout[]> {
    return (await this.ok<Page<Payout>>('GET', '/payouts')).items;
  }
}
