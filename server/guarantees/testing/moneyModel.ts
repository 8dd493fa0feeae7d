import type { PayoutStatus } from '../../../src/utils/domain/schemas/payouts';

// The rules of the money, written again on purpose: a model that shared the server's code would share its mistakes.

export const TERMS = {
  rewardPercent: 20,
  rewardCapCents: 300,
  shelfieRewardCents: 25,
  minPayoutCents: 200,
  maxClaimsPerDay: 4,
};

export type ModelSubmission = {
  id: string;
  path: '/claims' | '/shelfies';
  request: object;
  day: string;
  /** The receipt of a claim, or the product of a Shelfie. */
  subject: number;
  itemCount: number;
  status: 'pending' | 'approved' | 'rejected' | 'deleted';
  rewardCents: number;
};

export type ModelPayout = { id: string; amountCents: number; status: PayoutStatus };

/** `ok`, or the code of the error that the server has to give. */
export type Verdict = string;

export function total(amounts: number[]): number {
  return amounts.reduce((sum, amount) => sum + amount, 0);
}

function isStanding({ status }: ModelSubmission): boolean {
  return status === 'pending' || status === 'approved';
}

export function rewardFor(pricesCents: number[]): number {
  return total(
    pricesCents.map((cents) => Math.min(Math.floor((cents * TERMS.rewardPercent + 50) / 100), TERMS.rewardCapCents)),
  );
}

/** Keeps no running balance: both balances follow from what has happened. */
export class ModelShopper {
  readonly submissions: ModelSubmission[] = [];
  readonly payouts: ModelPayout[] = [];
  state: 'open' | 'closing' | 'erased' = 'open';
  hasBankDetails = false;
  forfeitedCents = 0;

  get pendingCents(): number {
    return this.rewardsThatAre('pending');
  }

  /** Below zero once a restore has forgotten rewards that were paid. */
  get netCents(): number {
    const taken = this.payouts.filter(({ status }) => status !== 'failed').map(({ amountCents }) => amountCents);
    return this.rewardsThatAre('approved') - total(taken) - this.forfeitedCents;
  }

  get availableCents(): number {
    return Math.max(this.netCents, 0);
  }

  copy(): ModelShopper {
    return Object.assign(new ModelShopper(), structuredClone({ ...this }));
  }

  rewardsThatAre(wanted: ModelSubmission['status']): number {
    return total(this.submissions.filter(({ status }) => status === wanted).map(({ rewardCents }) => rewardCents));
  }

  /** For the routes that only an open account reaches. */
  get accessVerdict(): Verdict {
    return { open: 'ok', closing: 'account_closing', erased: 'unauthorized' }[this.state];
  }

  get walletVerdict(): Verdict {
    return this.state === 'erased' ? 'unauthorized' : 'ok';
  }

  submissionVerdict({ path, day, subject }: ModelSubmission, everyone: ModelShopper[]): Verdict {
    if (this.state !== 'open') return this.accessVerdict;
    const today = this.submissions.filter((sent) => sent.path === path && sent.day === day);
    if (path === '/shelfies')
      return today.some((sent) => sent.subject === subject && isStanding(sent)) ? 'duplicate_shelfie' : 'ok';
    const isClaimed = everyone
      .flatMap(({ submissions }) => submissions)
      .some((sent) => sent.path === path && sent.subject === subject && isStanding(sent));
    if (isClaimed) return 'duplicate_receipt';
    return today.length >= TERMS.maxClaimsPerDay ? 'daily_limit' : 'ok';
  }

  get withdrawalVerdict(): Verdict {
    if (this.state === 'erased') return 'unauthorized';
    if (this.availableCents < (this.state === 'closing' ? 1 : TERMS.minPayoutCents)) return 'below_minimum';
    return this.hasBankDetails ? 'ok' : 'payout_account_missing';
  }

  get deletionVerdict(): Verdict {
    return this.state === 'open' && this.availableCents >= TERMS.minPayoutCents
      ? this.withdrawalVerdict
      : this.walletVerdict;
  }

  withdraw(id: string): void {
    this.payouts.push({ id, amountCents: this.availableCents, status: 'requested' });
  }

  /** Follows the last withdrawal, if there was enough for one. */
  close(): void {
    this.forfeitedCents = this.availableCents;
    for (const submission of this.submissions) if (submission.status === 'pending') submission.status = 'deleted';
    this.state = 'closing';
  }
}
