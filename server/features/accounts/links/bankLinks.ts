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
import { markPaidTo } from './person';

// Account numbers are few enough to try them all, so their hash is keyed, with Airwallex's API key. That is on every
// machine and not in the database, and whoever has it can ask Airwallex for the numbers anyway.

export function secretIdOf(airwallex: AirwallexClient): string {
  return airwallex.keyedHash('secret id').slice(0, 16);
}

type SavedBank = BankNumbers & { userId: string; beneficiaryId: string };

/** Under the user's lock. Banks ignore leading zeros. */
export async function addBankKey(trx: Db, { airwallex, now }: Context, bank: SavedBank): Promise<string> {
  const { userId, beneficiaryId } = bank;
  const linkKey = airwallex.keyedHash(`bank account ${bank.routingNumber} ${bank.accountNumber.replace(/^0+/, '')}`);
  const saved = { secretId: secretIdOf(airwallex), beneficiaryId };
  if (!(await addLinkKey(trx, { userId, linkKey, kind: 'bank', ...saved }, now()))) {
    await trx.updateTable('linkKeys').set(saved).where('userId', '=', userId).where('linkKey', '=', linkKey).execute();
  }
  return linkKey;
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

/** Asks Airwallex for the numbers if their key is not on record. Undefined when it will not give them. */
export async function bankKeyOf(context: Context, userId: string, beneficiaryId: string): Promise<string | undefined> {
  const { db, airwallex } = context;
  const known = await db
    .selectFrom('linkKeys')
    .select('linkKey')
    .where('userId', '=', userId)
    .where('beneficiaryId', '=', beneficiaryId)
    .where('secretId', '=', secretIdOf(airwallex))
    .executeTakeFirst();
  if (known) return known.linkKey;

  const bank = await airwallex.getBankNumbers(beneficiaryId).catch((error: unknown) => {
    if (!isWithheld(error)) throw error;
  });
  if (!bank) return undefined;
  return withUserLocked(db, userId, async (trx, user) => {
    if (user.deletedAt) return undefined;
    const linkKey = await addBankKey(trx, context, { ...bank, userId, beneficiaryId });
    const payouts = trx.selectFrom('payouts').select('id').where('userId', '=', userId);
    if (await payouts.where('beneficiaryId', '=', beneficiaryId).executeTakeFirst())
      await markPaidTo(trx, userId, beneficiaryId);
    return linkKey;
  });
}

async function keyBankAccount(context: Context, job: Job): Promise<JobOutcome> {
  const { db, log, settings } = context;
  const { id, payoutAccountId } = await readUser(db, job.subject);
  try {
    if (!payoutAccountId || (await bankKeyOf(context, id, payoutAccountId))) return 'done';
  } catch (error) {
    return outcomeOfAirwallexFault(log, job, error);
  }
  // A trial's stand-in keeps no numbers, so there this is to be expected.
  log[settings.mode === 'live' ? 'warn' : 'info'](
    { userId: id },
    'Airwallex did not give the numbers of a bank account, which links no one until saved again',
  );
  return 'done';
}

async function stageUnkeyedAccounts({ db, airwallex, now }: Context): Promise<void> {
  const keys = db.selectFrom('linkKeys').select('userId').where('secretId', '=', secretIdOf(airwallex));
  const unkeyed = await db
    .selectFrom('users')
    .select('id')
    .where('payoutAccountId', 'is not', null)
    .where(({ not, exists, ref }) =>
      not(exists(keys.where('userId', '=', ref('users.id')).where('beneficiaryId', '=', ref('users.payoutAccountId')))),
    )
    .execute();
  await stageJobs(
    db,
    unkeyed.map(({ id }) => ({ kind: 'key bank account', subject: id })),
    now(),
  );
}

const keying = jobSweep('bank links', 5 * SECOND_MS, [{ kind: 'key bank account', run: keyBankAccount }]);
const started = new WeakSet<AirwallexClient>();

/** Keys the bank accounts that were saved by an earlier release or under another API key. The cause of that work is a start. */
export const bankKeyingSweep: Sweep = {
  ...keying,
  async run(context, stopping, progressed) {
    if (!started.has(context.airwallex)) await stageUnkeyedAccounts(context);
    started.add(context.airwallex);
    await keying.run(context, stopping, progressed);
  },
};
