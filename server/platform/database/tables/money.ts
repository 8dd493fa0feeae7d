import type { Generated } from 'kysely';
import type { CalendarDate } from '../../../../src/utils/domain/calendarDate';
import type { AccountType, PayoutStatus } from '../../../../src/utils/domain/schemas/payouts';
import type { Timestamp } from '../../time';

export type LedgerEvent =
  | 'submitted'
  | 'approved'
  | 'rejected'
  | 'deleted'
  | 'reopened'
  | 'withdrawn'
  | 'returned'
  | 'forfeited'
  | 'settled'
  | 'advance_passed_on'
  | 'advance_taken_over';

type LedgerTable = {
  /** The submission, payout or settlement that the entry is about; for a forfeit, the user. */
  subjectId: string;
  event: LedgerEvent;
  /** How often the submission had been reopened before. A reopening has the round of the decision that it undoes. */
  round: Generated<number>;
  userId: string;
  /** The change to each balance. */
  pendingCents: number;
  availableCents: number;
  createdAt: Timestamp;
  /** The budget that a `submitted` entry was made under, and so the limit that its sender had. */
  budgetCents: number | null;
};

/** Why a payout was returned unsent, where other bank details would not have helped. */
export type PayoutRefusal = 'too_small' | 'too_large' | 'account_type' | 'called_off';

type PayoutsTable = {
  id: string;
  userId: string;
  amountCents: number;
  status: PayoutStatus;
  beneficiaryId: string | null;
  accountLast4: string | null;
  accountType: AccountType | null;
  providerRef: string | null;
  failureReason: string | null;
  createdAt: Timestamp;
  paidAt: Timestamp | null;
  failedAt: Timestamp | null;
  /** When Airwallex was first seen to call it still paid, 7 days or more after `paidAt`. */
  stoodPaidAt: Timestamp | null;
  /** When the sweep next turns to this payout; null when nothing more can happen to it. */
  nextCheckAt: Timestamp | null;
  /** Checks since the last change of status, which sets the back-off. */
  checkCount: number;
  refusal: PayoutRefusal | null;
  /** When staff stopped its attempts, so that it can be returned once the last has had its time. */
  calledOffAt: Timestamp | null;
  /** Why it was kept for staff, in words for them. It is not sent until it has a `releasedAt`. */
  heldFor: string | null;
  releasedAt: Timestamp | null;
};

/** `unknown`: a transfer may exist. `not_made`: this call made none. `duplicate`: an earlier call made one. */
export type AttemptOutcome = 'unknown' | 'not_made' | 'duplicate';

type PayoutAttemptsTable = {
  payoutId: string;
  number: number;
  startedAt: Timestamp;
  outcome: AttemptOutcome;
  /** What went wrong, for the operator. */
  fault: string | null;
};

export type BudgetAlert = 'budget_low' | 'budget_spent';

/** The columns of the program's row that shoppers are not shown. */
export type ProgramFunds = {
  budgetCents: number | null;
  /** Pending and approved rewards. It is kept only while there is a budget. */
  budgetUsedCents: number | null;
  /** The last that the operator was told of this budget. */
  budgetAlert: BudgetAlert | null;
  /** The end date whose closing shoppers have been told of. */
  closingToldFor: CalendarDate | null;
};

export type NoticeKind =
  | 'decision'
  | 'reopened'
  | 'payout_paid'
  | 'payout_failed'
  | 'bank_account'
  | 'passkey'
  | 'suspended'
  | 'restored'
  | 'new_address'
  | 'old_address'
  | 'money_left'
  | 'paid_twin'
  | BudgetAlert;

/** Mail still to be sent. Its words and the account's address are found when it is sent, so no row holds either. */
type NoticesTable = {
  id: string;
  kind: NoticeKind;
  /** Null for mail to the support address. */
  userId: string | null;
  /** What it is about: see `NewNotice`. */
  subject: string | null;
  createdAt: Timestamp;
  /** When the mail server first refused it outright. */
  refusedSince: Timestamp | null;
};

/** A mail that the provider took, or its word that a limit is reached. */
export type MailEvent = 'code' | 'notice' | 'over quota' | 'throttled';

export type MoneyTables = {
  notices: NoticesTable;
  /** When each user may next be mailed about decisions. */
  decisionMails: { userId: string; nextAt: Timestamp };
  /** The last day's, by the hour in UTC, as in 2027-01-05T19. */
  mailCounts: { hour: string; event: MailEvent; count: number; lastAt: Timestamp };
  ledger: LedgerTable;
  payouts: PayoutsTable;
  payoutAttempts: PayoutAttemptsTable;
  /** What Airwallex has paid a user beyond their recorded rewards. Later credits pay it off first. */
  advances: { userId: string; amountCents: number };
  /** How much of an approved reward or a returned payout went to an advance, and so is in no balance. */
  repayments: { subjectId: string; amountCents: number };
  /** Keyed hashes of the mailboxes and bank accounts that an advance was paid to. They end with the advance. */
  advanceKeys: { userId: string; hash: string; kind: 'mailbox' | 'bank' };
  /** Advances that followed a mailbox to another account, or went back when their transfers failed. */
  advanceMoves: { id: string; fromUserId: string; toUserId: string; amountCents: number; createdAt: Timestamp };
  /** One row, which tells this installation's transfers from another's. */
  installationName: { name: string };
  /** Money that the operator squared outside the program: negative when paid to a user, positive when written off. */
  settlements: { id: string; userId: string; amountCents: number; note: string; createdAt: Timestamp };
};
