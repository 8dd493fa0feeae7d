import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../time';

export type Deadlines = {
  /** For a connection, and for a turn at something that others in this process are using. */
  queueMs: number;
  /** PostgreSQL then ends the transaction, which frees the locks of a connection that has gone silent. */
  idleInTransactionMs: number;
  lockMs: number;
  statementMs: number;
  /** With no word from PostgreSQL for this long, not even of a timeout, the connection is dropped. */
  answerMs: number;
};

/** A lock is awaited for longer than a silent transaction can hold it, so that the first retry succeeds. */
export const REQUEST_DEADLINES: Deadlines = {
  queueMs: 10 * SECOND_MS,
  idleInTransactionMs: 8 * SECOND_MS,
  lockMs: 10 * SECOND_MS,
  statementMs: 12 * SECOND_MS,
  answerMs: 15 * SECOND_MS,
};

/** For migrations and admin commands, which go through whole tables and wait for each other. */
export const COMMAND_DEADLINES: Deadlines = {
  queueMs: MINUTE_MS,
  idleInTransactionMs: MINUTE_MS,
  lockMs: HOUR_MS,
  statementMs: HOUR_MS,
  answerMs: HOUR_MS + MINUTE_MS,
};

/** The database was out of reach or too slow. A write that was already sent may still have been stored. */
export class DatabaseUnavailable extends Error {
  override readonly name = 'DatabaseUnavailable';
}
