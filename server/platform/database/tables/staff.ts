import type { Generated } from 'kysely';
import type { Timestamp } from '../../time';

export type RecordedAction =
  | 'approved'
  | 'rejected'
  | 'reopened'
  | 'suspended'
  | 'restored'
  | 'address_changed'
  | 'unlinked'
  | 'payout_cancelled'
  | 'payout_stopped'
  | 'payout_released'
  | 'reviewer_added'
  | 'reviewer_removed'
  | 'terms_changed';

/** Its ids have no foreign keys, which on PostgreSQL would lock a second user's row. */
type RecordsTable = {
  id: string;
  at: Timestamp;
  action: RecordedAction;
  /** A reviewer, or else the login on the machine where a command was run. */
  actorId: string | null;
  actorLogin: string | null;
  /** Whom it is about. Null for a change of terms. */
  userId: string | null;
  submissionId: string | null;
  /** Facts that name no shopper. */
  detail: string | null;
  /** Free text and addresses, which are erased with the account. */
  note: string | null;
};

/** Accounts that share a key are linked. */
type LinkKeysTable = {
  linkKey: string;
  userId: string;
  kind: 'mailbox' | 'bank';
  /** Which secret a bank account's key was made with. */
  secretId: string | null;
  /** Airwallex's id for a bank account, as it was last saved. */
  beneficiaryId: string | null;
  /** Whether the account has asked for a payout to this bank account, and not merely typed its numbers. */
  isPaidTo: Generated<0 | 1>;
};

export type StaffTables = {
  records: RecordsTable;
  linkKeys: LinkKeysTable;
  /** Accounts that staff have found to be two people, with a row for each direction. */
  cutLinks: { userId: string; otherId: string; cutAt: Timestamp };
  /** Claims that looked like one receipt while both were approved. The lower id is first. */
  approvedTwins: { firstId: string; secondId: string };
};
