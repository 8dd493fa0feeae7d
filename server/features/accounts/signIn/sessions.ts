import { randomBytes } from 'node:crypto';
import type { User } from '../../../../src/utils/domain/schemas/account';
import type { Program } from '../../../../src/utils/domain/schemas/program';
import type { Context } from '../../../platform/context';
import { prepared } from '../../../platform/database/prepared';
import type { Db, Row, Trx } from '../../../platform/database/tables';
import { sha256 } from '../../../platform/hash';
import { signedOut } from '../../../platform/http/apiError';
import { DAY_MS, HOUR_MS, shifted, type Timestamp } from '../../../platform/time';
import { BUDGET_COLUMNS, isBudgetSpent } from '../../program/budget';
import { TERM_COLUMNS, toProgram } from '../../program/program';
import { isProgramRow } from '../../program/programRow';
import { toUser, USER_COLUMNS } from '../shownUser';

const SESSION_LASTS_MS = 180 * DAY_MS;

/** Who is asking, and the program as it stands now. */
export type Caller = {
  user: User;
  program: Program;
  budgetCents: number | null;
  isBudgetSpent: boolean;
  tokenHash: string;
};

type Session = Omit<Row<'sessions'>, 'tokenHash'>;

/** Gives a new token. Those of one `codeKey` are one sign-in, and end together. */
export async function addToken(db: Db, session: Session): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await db
    .insertInto('sessions')
    .values({ ...session, tokenHash: sha256(token) })
    .execute();
  return token;
}

export function startSession(db: Db, userId: string, now: Date, codeKey: string | null = null): Promise<string> {
  return addToken(db, { userId, expiresAt: shifted(now, SESSION_LASTS_MS), codeKey });
}

/** The sign-in that was begun with this key, at `since` or later, if it still stands. */
export function findSessionFrom(
  db: Db,
  userId: string,
  codeKey: string,
  since: Timestamp,
): Promise<Session | undefined> {
  return db
    .selectFrom('sessions')
    .select(['userId', 'expiresAt', 'codeKey'])
    .where('userId', '=', userId)
    .where('codeKey', '=', codeKey)
    .where('expiresAt', '>=', shifted(since, SESSION_LASTS_MS))
    .executeTakeFirst();
}

// The program rides along, so that an admin command takes effect at once with no cache and no second query.
const selectCaller = prepared((db, { tokenHash, at }: { tokenHash: string; at: Timestamp }) =>
  db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .innerJoin('program', (join) => join.on(isProgramRow))
    .select([...USER_COLUMNS, ...TERM_COLUMNS, ...BUDGET_COLUMNS])
    .where('tokenHash', '=', tokenHash)
    .where('expiresAt', '>', at),
);

export async function findCaller({ db, settings, now }: Context, token: string): Promise<Caller | undefined> {
  const tokenHash = sha256(token);
  const [row] = await selectCaller(db, { tokenHash, at: now().toISOString() });
  return (
    row && {
      user: toUser(row),
      program: toProgram(row, settings.mode),
      budgetCents: row.budgetCents,
      isBudgetSpent: isBudgetSpent(row),
      tokenHash,
    }
  );
}

/** For a request that changes the ways in. The guard has checked this, but the sign-in may have been ended since. */
export async function requireStillSignedIn(trx: Trx, { tokenHash }: Caller): Promise<void> {
  await trx
    .selectFrom('sessions')
    .select('userId')
    .where('tokenHash', '=', tokenHash)
    .executeTakeFirstOrThrow(signedOut);
}

export async function endSession(db: Db, { user, tokenHash }: Caller): Promise<void> {
  const codeKey = db.selectFrom('sessions').select('codeKey').where('tokenHash', '=', tokenHash);
  await db
    .deleteFrom('sessions')
    .where('userId', '=', user.id)
    .where((session) => session('tokenHash', '=', tokenHash).or('codeKey', '=', codeKey))
    .execute();
}

export async function endOtherSessions(trx: Trx, { user, tokenHash }: Caller): Promise<void> {
  await trx.deleteFrom('sessions').where('userId', '=', user.id).where('tokenHash', '<>', tokenHash).execute();
}

const earlierReadings = new WeakMap<Db, Timestamp>();

/** Goes by a reading of the clock that one an hour later bears out, so that a moment's wrong time removes nothing. */
export async function removeExpiredSessions({ db, now }: Context): Promise<void> {
  const [earlier, reading] = [earlierReadings.get(db), now().toISOString()];
  const isBorneOut = earlier !== undefined && shifted(earlier, HOUR_MS) <= reading;
  if (isBorneOut) await db.deleteFrom('sessions').where('expiresAt', '<=', earlier).execute();
  if (isBorneOut || earlier === undefined || reading < earlier) earlierReadings.set(db, reading);
}

/** Photos and submissions are seen only by their owner and by reviewers who are not suspended. */
export function canSee(viewer: User, ownerId: string): boolean {
  return viewer.id === ownerId || (viewer.role === 'reviewer' && !viewer.suspendedAt);
}
