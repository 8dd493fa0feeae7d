import type { PayoutStatus } from '../../../src/utils/domain/schemas/payouts';
import type { Timestamp } from '../../time';

export type LedgerEvent = 'submitted' | 'approved' | 'rejected' | 'deleted' | 'withdrawn' | 'returned' | 'forfeited';

type LedgerTable = {
  /** The submission or payout that the entry is about; for a forfeit, the user. */
  subjectId: string;
  event: LedgerEvent;
  userId: string;
  /** The change to each balance. */
  pendingCents: number;
  availableCents: number;
  createdAt: Timestamp;
};

type PayoutsTable = {
  id: string;
  userId: string;
  amountCents: number;
  status: PayoutStatus;
  beneficiaryId: string | null;
  providerRef: string | null;
  failureReason: string | null;
  createdAt: Timestamp;
  paidAt: Timestamp | null;
  /** When Airwallex was first seen to call it still paid, 7 days or more after `paidAt`. */
  stoodPaidAt: Timestamp | null;
  /** When the sweep next turns to this payout; null when nothing more can happen to it. */
  nextCheckAt: Timestamp | null;
  /** Checks since the last change of status, which sets the back-off. */
  checkCount: number;
};

/** `unknown`: a transfer may exist. `not_made`: this call made none. `duplicate`: an earlier call made one. */
export type AttemptOutcome = 'unknown' | 'not_made' | 'duplicate';

export type MoneyTables = {
  ledger: LedgerTable;
  payouts: PayoutsTable;
  payoutAttempts: { payoutId: string; number: number; startedAt: Timestamp; outcome: AttemptOutcome };
  /** Beneficiaries to delete at Airwallex once no open payout needs them. */
  retiredBeneficiaries: { id: string; userId: string };
};
