import { randomBytes, randomInt } from 'node:crypto';
import type { Context } from '../../../platform/context';
import type { Row } from '../../../platform/database/tables';
import { inTurn } from '../../../platform/database/turns';
import { sha256 } from '../../../platform/hash';
import { ApiError } from '../../../platform/http/apiError';
import { faultOf, type MailFault, type SmtpError } from '../../../platform/services/mailFaults';
import { DAY_MS, MINUTE_MS, shifted } from '../../../platform/time';
import { countMail } from '../../notices/pace';
import { returnAllowance, spendAllowance } from '../usage/allowances';
import { networkHashOf, networkOf } from './network';

export const CODE_LASTS_MINUTES = 10;
const TRIES_PER_CODE = 5;

const CHECK_ADDRESS = 'Check the address, or try again in a moment.';
const TRY_SOON = 'The trouble is on our side, so try again in a moment.';
const ADVICE: Record<MailFault, string> = {
  refused: CHECK_ADDRESS,
  deferred: CHECK_ADDRESS,
  outage: TRY_SOON,
  throttled: TRY_SOON,
  'over quota': 'The trouble is on our side: we have sent all the mail that we can for now. Try again in a few hours.',
};

type Passcode = Row<'passcodes'>;

/** Each network has its own. The last, which one network cannot reach, keeps a mailbox from being flooded. */
function allowancesOfAddress({ email, networkHash }: Passcode): { key: string; most: number; windowMs: number }[] {
  return [
    { key: `codes a day ${email} ${networkHash}`, most: 20, windowMs: DAY_MS },
    { key: `codes ${email} ${networkHash}`, most: 5, windowMs: 15 * MINUTE_MS },
    { key: `codes a day ${email}`, most: 100, windowMs: DAY_MS },
  ];
}

function countAndStore({ db, now }: Context, passcode: Passcode, ip: string): Promise<void> {
  const forNetwork = { key: `codes from ${networkOf(ip)}`, most: 100, windowMs: 15 * MINUTE_MS };
  const transact = (): Promise<void> =>
    db.transaction().execute(async (trx) => {
      for (const allowance of [...allowancesOfAddress(passcode), forNetwork]) {
        await spendAllowance(trx, { ...allowance, refusal: 'Too many codes have been requested.' }, now());
      }
      await trx.insertInto('passcodes').values(passcode).execute();
    });
  return inTurn(db, `codes for ${passcode.email}`, () => inTurn(db, forNetwork.key, transact));
}

/**
 * The code is counted and stored before it is mailed, so that whatever arrives works. One that surely was not mailed
 * costs the address nothing. Only one that surely was replaces the last that its network asked for.
 */
export async function sendCode(context: Context, email: string, ip: string): Promise<void> {
  const { db, now, log, sendPasscode } = context;
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const salt = randomBytes(16).toString('hex');
  const passcode = {
    email,
    salt,
    codeHash: sha256(salt + code),
    networkHash: networkHashOf(email, ip),
    triesAllowed: TRIES_PER_CODE,
    expiresAt: shifted(now(), CODE_LASTS_MINUTES * MINUTE_MS),
  };
  await countAndStore(context, passcode, ip);

  const removal = db.deleteFrom('passcodes').where('email', '=', email).where('networkHash', '=', passcode.networkHash);
  const handover = await sendPasscode(email, code, CODE_LASTS_MINUTES).catch(async (error: unknown) => {
    // A mail server's refusal can quote the message, and so the code.
    const { code: cause, responseCode } = error as SmtpError;
    const fault = faultOf(error);
    log.error({ cause, responseCode }, 'A passcode could not be mailed');
    await removal.where('salt', '=', salt).execute();
    for (const { key } of allowancesOfAddress(passcode)) await returnAllowance(db, key);
    await countMail(context, fault);
    throw new ApiError('unavailable', `We could not send the e-mail. ${ADVICE[fault]}`);
  });
  await countMail(context, 'code');
  if (handover === 'acknowledged') await removal.where('expiresAt', '<', passcode.expiresAt).execute();
  else log.warn('The mail server took a passcode and did not acknowledge it');
}

export async function removeExpiredPasscodes({ db, now }: Context): Promise<void> {
  for (const table of ['passcodes', 'wrongGuesses'] as const) {
    await db.deleteFrom(table).where('expiresAt', '<', now().toISOString()).execute();
  }
}
