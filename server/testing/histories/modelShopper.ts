import { DAY_MS } from '../../platform/time';
import {
  daysOf,
  MOST_CORRECTIONS,
  type ModelPayout,
  type ModelProgram,
  type ModelSubmission,
  TERMS,
  total,
  type Verdict,
} from './moneyModel';

const DAYS_TO_CORRECT_A_SHELFIE = 3;

function freedBy(replaced?: ModelSubmission): number {
  return replaced?.status === 'pending' ? replaced.rewardCents : 0;
}

function isTooLate({ path, day }: ModelSubmission, replaced?: ModelSubmission): boolean {
  if (path !== '/shelfies' || replaced?.status !== 'rejected') return false;
  return Date.parse(day) - Date.parse(replaced.decidedAt?.slice(0, 10) ?? day) > DAYS_TO_CORRECT_A_SHELFIE * DAY_MS;
}

export function wouldPassLimit(
  { rewardCents }: ModelSubmission,
  program: ModelProgram,
  person: ModelShopper[],
  replaced?: ModelSubmission,
): boolean {
  const otherCents = total(person.map(({ pendingCents }) => pendingCents)) - freedBy(replaced);
  return rewardCents > freedBy(replaced) && program.isOverPendingLimit(otherCents, rewardCents);
}

/** Keeps no running balance: both balances follow from what has happened. */
export class ModelShopper {
  readonly submissions: ModelSubmission[] = [];
  readonly payouts: ModelPayout[] = [];
  state: 'open' | 'closing' | 'erased' = 'open';
  hasBankDetails = false;
  isSuspended = false;
  forfeitedCents = 0;
  /** What it has taken over of its mailbox's advances, less what others have of its own. */
  takenOverCents = 0;
  /** It and the other shopper together have had more pending than one person may, since staff last released a payout. */
  wasJointlyOver = false;

  get pendingCents(): number {
    return this.rewardsThatAre('pending');
  }

  /** Below zero once a restore has forgotten rewards that were paid. */
  get netCents(): number {
    const taken = this.payouts.filter(({ status }) => status !== 'failed').map(({ amountCents }) => amountCents);
    return this.rewardsThatAre('approved') - total(taken) - this.forfeitedCents - this.takenOverCents;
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

  duplicateCode(submission: ModelSubmission, program: ModelProgram, except?: ModelSubmission): Verdict | null {
    const { path, subject } = submission;
    const rivals = program.standing.filter((sent) => sent !== except && sent.path === path && sent.subject === subject);
    if (path === '/claims') return rivals.length > 0 ? 'duplicate_receipt' : null;
    const ownDays = rivals.filter((sent) => this.submissions.includes(sent)).flatMap(daysOf);
    return daysOf(submission).some((day) => ownDays.includes(day)) ? 'duplicate_shelfie' : null;
  }

  /** `person` is this shopper, and those who share their limits. */
  submissionVerdict(
    submission: ModelSubmission,
    program: ModelProgram,
    person: ModelShopper[],
    replaced?: ModelSubmission,
  ): Verdict {
    const { path, day, items, earlier, rewardCents } = submission;
    if (this.state !== 'open') return this.accessVerdict;
    if (this.isSuspended) return 'suspended';
    if (replaced?.isCorrected || replaced?.status === 'approved' || replaced?.status === 'deleted')
      return 'already_handled';
    if (earlier.length > MOST_CORRECTIONS || isTooLate(submission, replaced)) return 'not_eligible';
    if (items.some(({ quantity }) => quantity > TERMS.maxUnitsPerItem)) return 'invalid';
    const duplicateCode = this.duplicateCode(submission, program, replaced);
    if (duplicateCode) return duplicateCode;
    const budgetVerdict = program.budgetVerdict(rewardCents - freedBy(replaced));
    if (wouldPassLimit(submission, program, person, replaced))
      return budgetVerdict === 'ok' ? 'pending_limit' : budgetVerdict;
    const today = this.submissions.filter(
      (sent) => sent.path === path && sent.day === day && sent.earlier.length === 0,
    );
    if (path === '/claims' && !replaced && today.length >= TERMS.maxClaimsPerDay) return 'daily_limit';
    return budgetVerdict;
  }

  submit(submission: ModelSubmission, replaced?: ModelSubmission): void {
    this.submissions.push(submission);
    if (replaced) replaced.isCorrected = true;
    if (replaced?.status === 'pending') replaced.status = 'deleted';
  }

  get withdrawalVerdict(): Verdict {
    if (this.state === 'erased') return 'unauthorized';
    if (this.isSuspended) return 'suspended';
    if (this.availableCents < (this.state === 'closing' ? 1 : TERMS.minPayoutCents)) return 'below_minimum';
    return this.hasBankDetails ? 'ok' : 'payout_account_missing';
  }

  get deletionVerdict(): Verdict {
    return this.state === 'open' && (this.isSuspended || this.availableCents >= TERMS.minPayoutCents)
      ? this.withdrawalVerdict
      : this.walletVerdict;
  }

  withdraw(id: string): ModelPayout {
    const payout: ModelPayout = { id, amountCents: this.availableCents, status: 'requested' };
    this.payouts.push(payout);
    return payout;
  }

  /** Follows the last withdrawal, if there was enough for one. */
  close(): void {
    this.forfeitedCents = this.availableCents;
    for (const submission of this.submissions) if (submission.status === 'pending') submission.status = 'deleted';
    this.state = 'closing';
  }
}
