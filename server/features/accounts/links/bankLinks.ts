import type { Logger } from 'pino';
import type { Context } from '../../../platform/context';
import type { Db } from '../../../platform/database/tables';
import { jobSweep } from '../../../platform/jobs/jobSweep';
import { type Job, stageJobs } from '../../../platform/jobs/jobs';
import type { JobOutcome } from '../../../platform/jobs/runJob';
import type { Sweep } from '../../../platform/jobs/sweeps';
import type { AirwallexClient, BankNumbers } from '../../../platform/services/airwallex/client';
import { AirwallexRefusal } from '../../../platform/services/airwallex/transport';
import { SECOND_MS } from '../../../platform/time';
import { readUser, withUserLocked } from '../users';
import { addLinkKey } from './links';

// Account numbers are few enough to try them all, so their hash is keyed, with Airwallex's API key. That is on every
// machine and not in the database, and whoever has it can ask Airwallex for the numbers anyway.

export function secretIdOf(airwallex: AirwallexClient): string {
  return airwallex.keyedHash('secret id').slice(0, 16);
}

/** Under the user's lock. Banks ignore leading zeros. */
export function addBankKey(trx: Db, { airwallex, now }: Context, userId: string, bank: BankNumbers): Promise<void> {
  const linkKey = airwallex.keyedHash(`bank account ${bank.routingNumber} ${bank.accountNumber.replace(/^0+/, '')}`);
  return addLinkKey(trx, { userId, linkKey, kind: 'bank', secretId: secretIdOf(airwallex) }, now());
}

const OUTAGE_STATUSES = [401, 408, 429];

/** Logs why a job's call to Airwallex came to nothing, and says whether every other call would have too. */
export function outcomeOfAirwallexFault(log: Logger, { kind, subject }: Job, error: unknown): 'failed' | 'outage' {
  log.warn({ err: error, kind, subject }, 'A call to Airwallex came to nothing, and will be tried again');
  if (!(error instanceof AirwallexRefusal) || error.status >= 500) return 'outage';
  const isOutage = OUTAGE_STATUSES.includes(error.status) || error.codes.includes('service_unavailable');
  return isOutage ? 'outage' : 'failed';
}

function isWithheld(error: unknown): boolean {
  return error instanceof AirwallexRefusal && (error.status === 403 || error.isNotFound || error.isValidationFailure);
}

async function keyBankAccount(context: Context, job: Job): Promise<JobOutcome> {
  const { db, airwallex, log, settings } = context;
  const { id, payoutAccountId } = await readUser(db, job.subject);
  if (!payoutAccountId) return 'done';
  let bank: BankNumbers | undefined;
  try {
    bank = await airwallex.getBankNumbers(payoutAccountId);
  } catch (error) {
    if (!isWithheld(error)) return outcomeOfAirwallexFault(log, job, error);
  }
  if (bank) await withUserLocked(db, id, async (trx, user) => user.deletedAt ?? addBankKey(trx, context, id, bank));
  else {
    // A trial's stand-in keeps no numbers, so there this is to be expected.
    log[settings.mode === 'live' ? 'warn' : 'info'](
      { userId: id },
      'Airwallex did not give the numbers of a bank account, which links no one until saved again',
    );
  }
  return 'done';
}

async function stageUnkeyedAccounts({ db, airwallex, now }: Context): Promise<void> {
  const keys = db.selectFrom('linkKeys').select('userId').where('secretId', '=', secretIdOf(airwallex));
  const unkeyed = await db
    .selectFrom('users')
    .select('id')
    .where('payoutAccountId', 'is not', null)
    .where(({ not, exists, ref }) => not(exists(keys.where('userId', '=', ref('users.id')))))
    .execute();
  await stageJobs(
    db,
    unkeyed.map(({ id }) => ({ kind: 'key bank account', subject: id })),
    now(),
  );
}

const keying = jobSweep('bank links', 5 * SECOND_MS, [{ kind: 'key bank account', run: keyBankAccount }]);
const started = new WeakSet<AirwallexClient>();

/** Keys the bank accounts that were saved by 0.1.0 or under another API key. The cause of that work is a start. */
export const bankKeyingSweep: Sweep = {
  ...keying,
  async run(context, stopping, progressed) {
    if (!started.has(context.airwallex)) await stageUnkeyedAccounts(context);
    started.add(context.airwallex);
    await keying.run(context, stopping, progressed);
  },
};
