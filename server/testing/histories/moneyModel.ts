import type { PayoutStatus } from '../../../src/utils/domain/schemas/payouts';

// The rules of the money, written again on purpose: a model that shared the server's code would share its mistakes.

export const TERMS = {
  rewardPercent: 20,
  rewardCapCents: 300,
  shelfieRewardCents: 25,
  minPayoutCents: 200,
  maxClaimsPerDay: 4,
  maxUnitsPerItem: 3,
};
export const MOST_CORRECTIONS = 3;

/** The terms that change in the course of a history. */
export type Prices = Pick<typeof TERMS, 'rewardPercent' | 'rewardCapCents' | 'shelfieRewardCents'>;

export type BoughtItem = { priceCents: number; quantity: number; lacksBarcode: boolean };
type ModelItem = BoughtItem & { rewardCents: number };

export type ModelSubmission = {
  id: string;
  path: '/claims' | '/shelfies';
  request: object;
  day: string;
  /** The receipt of a claim, or the product of a Shelfie. */
  subject: number;
  items: ModelItem[];
  /** The submissions that this one follows, the first of them first. */
  earlier: ModelSubmission[];
  /** Those that stood when it was sent. */
  prices: Prices;
  isCorrected?: boolean;
  isUnreadable?: boolean;
  /** Two claims with one of these are different photos that the reader knows for one paper. */
  paper?: number;
  decidedAt?: string;
  status: 'pending' | 'approved' | 'rejected' | 'deleted';
  rewardCents: number;
};

export type ModelPayout = {
  id: string;
  amountCents: number;
  status: PayoutStatus;
  createdAt?: string;
  isCalledOff?: boolean;
  /** It showed its owner to be part of a person who had been over a limit, and staff have not released it. */
  mustWait?: boolean;
};

/** What a history's two shoppers have in common. */
export type Kinship = 'nothing' | 'mailbox' | 'bank account';

/** `ok`, or the code of the error that the server has to give. */
export type Verdict = string;

export function total(amounts: number[]): number {
  return amounts.reduce((sum, amount) => sum + amount, 0);
}

function isStanding({ status }: ModelSubmission): boolean {
  return status === 'pending' || status === 'approved';
}

type Unpriced = Pick<ModelSubmission, 'path' | 'day' | 'subject' | 'earlier' | 'prices'>;

/** A claim's purchase is of the day that it is sent, so a later day's is another paper. */
export function pricesFor({ path, day, subject, earlier, prices }: Unpriced): Prices {
  const first = earlier.find((sent) => path === '/shelfies' || (sent.subject === subject && sent.day === day));
  return first?.prices ?? prices;
}

export function priced(item: BoughtItem, submission: Unpriced): ModelItem {
  const { rewardPercent, rewardCapCents, shelfieRewardCents } = pricesFor(submission);
  const unitCents = Math.min(Math.floor((item.priceCents * rewardPercent + 50) / 100), rewardCapCents);
  return { ...item, rewardCents: submission.path === '/claims' ? unitCents * item.quantity : shelfieRewardCents };
}

/** A Shelfie tells of the day when it was first sent, and is a repeat on the day that it arrives as well. */
export function daysOf({ day, earlier }: ModelSubmission): string[] {
  return [earlier[0]?.day ?? day, day];
}

/** What all shoppers share. Like a balance, what is used of the budget follows from what has happened. */
export class ModelProgram {
  constructor(
    readonly shoppers: { submissions: ModelSubmission[]; netCents: number }[],
    readonly budgetCents: number | null,
    readonly prices: Prices,
  ) {}

  get standing(): ModelSubmission[] {
    return this.shoppers.flatMap(({ submissions }) => submissions).filter(isStanding);
  }

  twinOf(submission: ModelSubmission): ModelSubmission | undefined {
    const all = this.shoppers.flatMap(({ submissions }) => submissions);
    return all.find((other) => other !== submission && other.paper !== undefined && other.paper === submission.paper);
  }

  get usedCents(): number {
    const advanceCents = total(this.shoppers.map(({ netCents }) => Math.max(-netCents, 0)));
    return total(this.standing.map(({ rewardCents }) => rewardCents)) + advanceCents;
  }

  /** What of a reward for this submission would pay off its owner's advance, which the budget has counted already. */
  repaidCents(submission: ModelSubmission, grantedCents: number): number {
    const owner = this.shoppers.find(({ submissions }) => submissions.includes(submission));
    return Math.min(Math.max(-(owner?.netCents ?? 0), 0), grantedCents);
  }

  /** For a reward that adds to what its person has pending, of which `otherCents` is for other submissions. */
  isOverPendingLimit(otherCents: number, rewardCents: number): boolean {
    if (this.budgetCents === null || otherCents === 0) return false;
    const pendingCents = otherCents + rewardCents;
    return pendingCents > 3000 && pendingCents * 20 > this.budgetCents;
  }

  budgetVerdict(addedCents: number): Verdict {
    const fits = addedCents <= 0 || this.budgetCents === null || this.usedCents + addedCents <= this.budgetCents;
    return fits ? 'ok' : 'budget_spent';
  }
}
