import type { Generated, Kysely, Selectable, Transaction } from 'kysely';
import type { CalendarDate } from '../../src/utils/domain/calendarDate';
import type { User } from '../../src/utils/domain/schemas/account';
import type { AccountType, PayoutStatus } from '../../src/utils/domain/schemas/payouts';
import type { Mode, ProgramTerms } from '../../src/utils/domain/schemas/program';
import type { RejectReason, Submission, SubmissionStatus } from '../../src/utils/domain/schemas/submissions';
import type { Timestamp } from '../time';

type UsersTable = {
  id: string;
  /** Null once the account is erased. */
  email: string | null;
  displayName: string | null;
  role: Generated<User['role']>;
  timeZone: Generated<string>;
  availableCents: Generated<number>;
  pendingCents: Generated<number>;
  /** Airwallex's id for the beneficiary. */
  payoutAccountId: string | null;
  payoutLast4: string | null;
  payoutAccountType: AccountType | null;
  createdAt: Timestamp;
  deletionRequestedAt: Timestamp | null;
  deletedAt: Timestamp | null;
};

type PhotosTable = {
  key: string;
  /** Null once the photo is condemned: no one can reach it, and the sweep removes its file. */
  userId: string | null;
  imageHash: string;
  /** How many submissions that are not deleted show this photo. */
  useCount: Generated<number>;
  createdAt: Timestamp;
  /** Set when the file is gone but the row stays, because a submission's hash must. */
  removedAt: Timestamp | null;
  /** The receipt reader's reply as it came, and the checked fields from it, both as JSON. */
  ocrRaw: string | null;
  reading: string | null;
};

/** Claims and Shelfies. A Shelfie has one item and no receipt. */
type SubmissionsTable = {
  id: string;
  kind: Submission['kind'];
  userId: string;
  status: SubmissionStatus;
  rewardCents: number;
  submittedAt: Timestamp;
  /** The shopper's date at submission, by which daily limits count. */
  localDate: CalendarDate;
  storeName: string;
  storeKey: string;
  /** The first item's name and the number of items, so that a list reads this table alone. */
  productName: string;
  itemCount: number;
  receiptPhotoKey: string | null;
  receiptHash: string | null;
  purchaseDate: CalendarDate | null;
  totalCents: number | null;
  reviewedAt: Timestamp | null;
  reviewerId: string | null;
  rejectReason: RejectReason | null;
  rejectNote: string | null;
};

type ItemsTable = {
  submissionId: string;
  position: number;
  upc: string;
  productName: string;
  brand: string | null;
  imageUrl: string | null;
  priceCents: number;
  bestByDate: CalendarDate;
  daysBefore: number;
  rewardCents: number;
  /** A claim's barcode photo, or a Shelfie's only photo. */
  photoKey: string;
  datePhotoKey: string | null;
};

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

export type Tables = {
  installation: { id: string; mode: Mode };
  program: ProgramTerms & { id: string };
  users: UsersTable;
  passcodes: { email: string; salt: string; codeHash: string; triesLeft: number; expiresAt: Timestamp };
  sessions: { tokenHash: string; userId: string; expiresAt: Timestamp };
  usageCounts: { key: string; used: number; resetsAt: Timestamp };
  photos: PhotosTable;
  submissions: SubmissionsTable;
  items: ItemsTable;
  ledger: LedgerTable;
  payouts: PayoutsTable;
  payoutAttempts: { payoutId: string; number: number; startedAt: Timestamp; outcome: AttemptOutcome };
  /** Beneficiaries to delete at Airwallex once no open payout needs them. */
  retiredBeneficiaries: { id: string; userId: string };
};

export type Db = Kysely<Tables>;
export type Trx = Transaction<Tables>;
export type Row<Table extends keyof Tables> = Selectable<Tables[Table]>;
