import type { Generated } from 'kysely';
import type { Timestamp } from '../../time';

export type MailJobKind = 'urgent mail' | 'mail' | 'closing mail';

/** The kinds are stored, so a new name needs a migration. Beside each is what its subject is. */
export type JobKind =
  | 'erase' // a user
  | 'remove photo' // a photo's key
  | 'delete beneficiary' // Airwallex's id for it
  | 'follow advance' // a user
  | 'reconcile' // its cause, which is a restore
  | 'key bank account' // a user
  | MailJobKind // a notice
  | 'read' // a submission
  | 'ask bedrock' // a claim
  | 'compare' // a submission
  | 'index' // an approved submission
  | 'mark' // a submission
  | 'mark account' // a user
  | 'count'; // a submission

type JobsTable = {
  kind: JobKind;
  subject: string;
  /** Whose turn it takes, for the kinds that are shared out by person. */
  userId: string | null;
  /** New each time that it is staged, so that a run which began before does not end it. */
  staging: string;
  createdAt: Timestamp;
  /** The lowest goes first. It is a time in milliseconds, but for `URGENT_TURN` and from `BACKLOG_TURN` on. */
  turn: number;
  /** Null when it need not wait. */
  dueAt: Timestamp | null;
  leaseEndsAt: Timestamp | null;
  /** Runs that have come to nothing, and those of them that were not an outage's fault. */
  tries: Generated<number>;
  failures: Generated<number>;
};

export type JobTables = { jobs: JobsTable };
