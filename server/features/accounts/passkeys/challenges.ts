import { createHmac, randomBytes, timingSafeEqual } from 'node:crypto';
import type { Context } from '../../../platform/context';
import type { Trx } from '../../../platform/database/tables';
import { HOUR_MS, MINUTE_MS, shifted } from '../../../platform/time';

// A challenge is a time, random bytes and a signature of both. Nothing is stored until a passkey has answered it,
// so strangers can ask for any number without filling the database.

export const CHALLENGE_LASTS_MS = 5 * MINUTE_MS;

const TIME_BYTES = 6;
const SIGNED_BYTES = TIME_BYTES + 18;

/** A challenge is good for nothing but what it was given out for. */
export type Purpose = 'sign in' | `add for ${string}`;

async function withSignature({ db }: Context, purpose: Purpose, signed: Buffer): Promise<string> {
  const { secret } = await db.selectFrom('challengeKey').select('secret').executeTakeFirstOrThrow();
  const signature = createHmac('sha256', secret).update(signed).update(purpose).digest();
  return Buffer.concat([signed, signature]).toString('base64url');
}

export function newChallenge(context: Context, purpose: Purpose): Promise<string> {
  const signed = randomBytes(SIGNED_BYTES);
  signed.writeUIntBE(context.now().getTime(), 0, TIME_BYTES);
  return withSignature(context, purpose, signed);
}

/** Compares the text, so that no second spelling of a spent challenge passes. */
export async function isFreshChallenge(context: Context, purpose: Purpose, challenge: string): Promise<boolean> {
  const signed = Buffer.from(challenge, 'base64url').subarray(0, SIGNED_BYTES);
  const [given, expected] = [Buffer.from(challenge), Buffer.from(await withSignature(context, purpose, signed))];
  if (given.length !== expected.length || !timingSafeEqual(given, expected)) return false;
  // Another machine's clock may be a little ahead.
  return Math.abs(context.now().getTime() - signed.readUIntBE(0, TIME_BYTES)) < CHALLENGE_LASTS_MS;
}

/** True the first time alone, in any process. The record outlasts the challenge by more than clocks disagree. */
export async function spendChallenge(trx: Trx, challenge: string, now: Date): Promise<boolean> {
  const spent = await trx
    .insertInto('spentChallenges')
    .values({ challenge, expiresAt: shifted(now, HOUR_MS) })
    .onConflict((conflict) => conflict.doNothing())
    .returning('challenge')
    .executeTakeFirst();
  return spent !== undefined;
}

export async function removeSpentChallenges({ db, now }: Context): Promise<void> {
  await db.deleteFrom('spentChallenges').where('expiresAt', '<', now().toISOString()).execute();
}
