import type { SignIn, VerifyRequest } from '../../../../src/utils/domain/schemas/account';
import type { Context } from '../../../platform/context';
import type { Row, Trx } from '../../../platform/database/tables';
import { inTurn } from '../../../platform/database/turns';
import { sha256 } from '../../../platform/hash';
import { type ApiError, fieldError } from '../../../platform/http/apiError';
import { DAY_MS, shifted } from '../../../platform/time';
import { tooMany } from '../usage/allowances';
import { toUser, upsertUser } from '../users';
import { judge, type Verdict } from './guessing';
import { networkHashOf } from './network';
import { startSession } from './sessions';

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

/** Locks the user before the codes, as deleting the account does. In the other order the two would deadlock. */
async function redeem(trx: Trx, email: string, salt: string, now: Date): Promise<SignIn> {
  const user = toUser(await upsertUser(trx, email, now));
  const spent = await trx.deleteFrom('passcodes').where('email', '=', email).returning('salt').execute();
  if (!spent.some((passcode) => passcode.salt === salt)) throw wrongCode();
  return { token: await startSession(trx, user.id, now), user };
}

export function signIn({ db, now }: Context, request: VerifyRequest, ip: string): Promise<SignIn> {
  const { email } = request;
  return inTurn(db, `sign-in ${email}`, async () => {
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
    return db.transaction().execute((trx) => redeem(trx, email, verdict.salt, now()));
  });
}

/** For an account that is being erased, under its lock. */
export async function forgetSignIns(trx: Trx, email: string | null): Promise<void> {
  if (email === null) return;
  await trx.deleteFrom('passcodes').where('email', '=', email).execute();
  await trx.deleteFrom('wrongGuesses').where('emailHash', '=', sha256(email)).execute();
}
