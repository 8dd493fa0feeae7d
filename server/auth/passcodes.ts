import { randomBytes, randomInt } from 'node:crypto';
import ipaddr from 'ipaddr.js';
import type { SignIn, VerifyRequest } from '../../src/utils/domain/schemas/account';
import type { Context } from '../context';
import { sha256 } from '../hash';
import { ApiError, fieldError } from '../http/apiError';
import { DAY_MS, MINUTE_MS, shifted } from '../time';
import { returnAllowance, spendAllowance } from '../usage/allowances';
import { toUser, upsertUser } from '../users/users';
import { startSession } from './sessions';

const CODE_LASTS_MINUTES = 10;
const TRIES_PER_CODE = 5;

/** One IPv6 subscriber holds a whole /64, so that counts as one address. */
function networkOf(ip: string): string {
  if (!ipaddr.isValid(ip)) return ip;
  const address = ipaddr.process(ip);
  return address instanceof ipaddr.IPv6 ? address.parts.slice(0, 4).join(':') : address.toString();
}

async function storeCode({ db, now }: Context, email: string, code: string): Promise<void> {
  const salt = randomBytes(16).toString('hex');
  const passcode = {
    salt,
    codeHash: sha256(salt + code),
    triesLeft: TRIES_PER_CODE,
    expiresAt: shifted(now(), CODE_LASTS_MINUTES * MINUTE_MS),
  };
  await db
    .insertInto('passcodes')
    .values({ email, ...passcode })
    .onConflict((conflict) => conflict.column('email').doUpdateSet(passcode))
    .execute();
}

/** A code that cannot be mailed costs the address nothing: its allowance and its last code both stay. */
export async function sendCode(context: Context, email: string, ip: string): Promise<void> {
  const { db, now, log, sendPasscode } = context;
  const forAddress = [
    { key: `codes a day ${email}`, most: 20, windowMs: DAY_MS },
    { key: `codes ${email}`, most: 5, windowMs: 15 * MINUTE_MS },
  ];
  const forNetwork = { key: `codes from ${networkOf(ip)}`, most: 100, windowMs: 15 * MINUTE_MS };
  await db.transaction().execute(async (trx) => {
    for (const allowance of [...forAddress, forNetwork]) {
      await spendAllowance(trx, { ...allowance, refusal: 'Too many codes have been requested.' }, now());
    }
  });

  const code = String(randomInt(1_000_000)).padStart(6, '0');
  try {
    await sendPasscode(email, code, CODE_LASTS_MINUTES);
  } catch (error) {
    // A mail server's refusal can quote the message, and so the code.
    const { code: cause, responseCode } = error as { code?: string; responseCode?: number };
    log.error({ cause, responseCode }, 'A passcode could not be mailed');
    for (const { key } of forAddress) await returnAllowance(db, key);
    throw new ApiError('unavailable', 'We could not send the e-mail. Check the address, or try again in a moment.');
  }
  await storeCode(context, email, code);
}

export async function signIn({ db, now }: Context, { email, code }: VerifyRequest): Promise<SignIn> {
  // A wrong code returns, and does not throw, so that its try is not rolled back.
  const signedIn = await db.transaction().execute(async (trx) => {
    const passcode = await trx
      .updateTable('passcodes')
      .set((row) => ({ triesLeft: row('triesLeft', '-', 1) }))
      .where('email', '=', email)
      .where('triesLeft', '>', 0)
      .where('expiresAt', '>=', now().toISOString())
      .returning(['salt', 'codeHash'])
      .executeTakeFirst();
    if (!passcode || sha256(passcode.salt + code) !== passcode.codeHash) return undefined;

    await trx.deleteFrom('passcodes').where('email', '=', email).execute();
    const user = toUser(await upsertUser(trx, email, now()));
    return { token: await startSession(trx, user.id, now()), user };
  });
  if (!signedIn)
    throw fieldError('wrong_code', 'code', 'That code is wrong or has expired. Check it, or ask for a new one.');
  return signedIn;
}

export async function removeExpiredPasscodes({ db, now }: Context): Promise<void> {
  await db.deleteFrom('passcodes').where('expiresAt', '<', now().toISOString()).execute();
}
