import type { Generated } from 'kysely';
import type { Timestamp } from '../../time';

/** The columns of `submissions` that only the review desk uses. */
export type DeskColumns = {
  /** How many times its status has changed. */
  revision: Generated<number>;
  heldBy: Generated<string | null>;
  holdEndsAt: Generated<Timestamp | null>;
  /** Separated by spaces. Null until they are first worked out. */
  marks: Generated<string | null>;
  isClean: Generated<0 | 1>;
  /** Set while its own marks, or those of the submissions that resemble it, may be behind a change. */
  marksDue: Generated<0 | 1>;
  /** Raised by each such change, so that marks worked out before it are not stored after it. */
  marksVersion: Generated<number>;
};

export type RecordedAction =
  | 'approved'
  | 'rejected'
  | 'reopened'
  | 'suspended'
  | 'restored'
  | 'address_changed'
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
};

export type StaffTables = {
  records: RecordsTable;
  linkKeys: LinkKeysTable;
  /** Accounts whose links or suspension have changed since the queue's marks were brought up to date. */
  changedAccounts: { id: string; userId: string };
};
