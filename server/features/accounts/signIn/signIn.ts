import type { SignIn, VerifyRequest } from '../../../../src/utils/domain/schemas/account';
import type { Context } from '../../../platform/context';
import type { Row, Trx } from '../../../platform/database/tables';
import { inTurn } from '../../../platform/database/turns';
import { sha256 } from '../../../platform/hash';
import { type ApiError, fieldError } from '../../../platform/http/apiError';
import { DAY_MS, MINUTE_MS, shifted } from '../../../platform/time';
import { requireNotMoved } from '../moving';
import { showUser } from '../shownUser';
import { tooMany } from '../usage/allowances';
import { findHolderOf, upsertUser, withUserLocked } from '../users';
import { judge, type Verdict } from './guessing';
import { networkHashOf } from './network';
import { CODE_LASTS_MINUTES } from './passcodes';
import { addToken, findSessionFrom, startSession } from './sessions';

function wrongCode(areTriesUsedUp = false): ApiError {
  const message = areTriesUsedUp
    ? 'The tries for that code are used up. Ask for a new one.'
    : 'That code is wrong or has expired. Check it, or ask for a new one.';
  return fieldError('wrong_code', 'code', message);
}

/** Opens with a write of the address's one row of guesses, so that no two are judged at once, in any process. */
async function judgeAndRecord(
  trx: Trx,
  { email, code }: VerifyRequest,
  ip: string,
  passcodes: Row<'passcodes'>[],
  now: Date,
): Promise<Verdict> {
  const [emailHash, expiresAt] = [sha256(email), shifted(now, DAY_MS)];
  const { guesses } = await trx
    .insertInto('wrongGuesses')
    .values({ emailHash, guesses: '[]', expiresAt })
    .onConflict((conflict) => conflict.column('emailHash').doUpdateSet({ expiresAt }))
    .returning('guesses')
    .executeTakeFirstOrThrow();

  const attempt = { code, networkHash: networkHashOf(email, ip), atMs: now.getTime() };
  const verdict = judge(attempt, passcodes, JSON.parse(guesses));
  if (verdict.is === 'wrong') {
    await trx
      .updateTable('wrongGuesses')
      .set({ guesses: JSON.stringify(verdict.wrongGuesses) })
      .where('emailHash', '=', emailHash)
      .execute();
  }
  return verdict;
}

/** It holds nothing of the address, since a session outlives its account's erasure. */
function codeKeyOf({ id, code }: VerifyRequest): string | undefined {
  return id && sha256(`${id} ${code}`);
}

/** For a request whose reply was lost. No guess is counted, since only the device that spent the code has its id. */
async function signInAgain({ db, now }: Context, request: VerifyRequest): Promise<SignIn | undefined> {
  const codeKey = codeKeyOf(request);
  if (!codeKey) return undefined;
  const ownerId = await findHolderOf(db, request.email);
  const since = shifted(now(), -CODE_LASTS_MINUTES * MINUTE_MS);
  if (!ownerId || !(await findSessionFrom(db, ownerId, codeKey, since))) return undefined;
  return withUserLocked(db, ownerId, async (trx, { id }) => {
    const session = await findSessionFrom(trx, id, codeKey, since);
    return session && { token: await addToken(trx, session), user: await showUser(trx, id) };
  });
}

/** Locks the user before the codes, as deleting the account does. In the other order the two would deadlock. */
async function redeem(trx: Trx, request: VerifyRequest, salt: string, now: Date): Promise<SignIn> {
  const { email } = request;
  const { id } = await upsertUser(trx, email, now);
  const spent = await trx.deleteFrom('passcodes').where('email', '=', email).returning('salt').execute();
  if (!spent.some((passcode) => passcode.salt === salt)) throw wrongCode();
  return { token: await startSession(trx, id, now, codeKeyOf(request)), user: await showUser(trx, id) };
}

export function signIn(context: Context, request: VerifyRequest, ip: string): Promise<SignIn> {
  const { db, now } = context;
  const { email } = request;
  return inTurn(db, `sign-in ${email}`, async () => {
    const repeated = await signInAgain(context, request);
    if (repeated) return repeated;
    const passcodes = await db
      .selectFrom('passcodes')
      .selectAll()
      .where('email', '=', email)
      .where('expiresAt', '>=', now().toISOString())
      .execute();
    if (passcodes.length === 0) throw wrongCode();

    const verdict = await db.transaction().execute((trx) => judgeAndRecord(trx, request, ip, passcodes, now()));
    if (verdict.is === 'barred') throw tooMany('The tries for this address are used up.', verdict.waitMs);
    if (verdict.is === 'wrong') throw wrongCode(verdict.areTriesUsedUp);
    if (request.unlessMoved) await requireNotMoved(db, email);
    return db.transaction().execute((trx) => redeem(trx, request, verdict.salt, now()));
  });
}

/** For an account that is being erased, under its lock. */
export async function forgetSignIns(trx: Trx, email: string | null): Promise<void> {
  if (email === null) return;
  await trx.deleteFrom('passcodes').where('email', '=', email).execute();
  await trx.deleteFrom('wrongGuesses').where('emailHash', '=', sha256(email)).execute();
}
