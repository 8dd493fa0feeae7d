import { readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { sql } from 'kysely';
import type { Context } from '../../../platform/context';
import type { Db, Row } from '../../../platform/database/tables';

// A database that is behind Airwallex at a start was either stopped, and its shoppers are still to be told, or restored,
// and they have been. It cannot know which. So the latest outcome that was told of is also noted in the data folder,
// where no backup has it: a database that lacks that outcome, or a folder that lacks the note, may have been restored.

type Teller = Pick<Context, 'db' | 'log' | 'settings' | 'reconciliation'>;
type Outcome = Pick<Row<'payouts'>, 'id' | 'status'>;

const noteFile = ({ settings }: Teller): string => join(settings.dataDir, 'last-payout-told');

/** A return after a payment is a second outcome. */
async function countOutcomes(db: Db): Promise<number> {
  const count = sql<number>`coalesce(sum(case status when 'paid' then 1 when 'failed' then 2 end), 0)`.as('count');
  return (await db.selectFrom('payouts').select(count).executeTakeFirstOrThrow()).count;
}

async function isUnbroken(context: Teller): Promise<boolean> {
  const [id, status, count] = (await readFile(noteFile(context), 'utf8').catch(() => '')).split(' ');
  if (!id) return false;
  const payout = await context.db.selectFrom('payouts').select('status').where('id', '=', id).executeTakeFirst();
  const hasOutcome = id === 'none' || (payout && [status, 'failed'].includes(payout.status));
  if (hasOutcome && (!count || (await countOutcomes(context.db)) >= Number(count))) return true;
  // Catching up would soon make it true again, for a process that starts meanwhile.
  await rm(noteFile(context), { force: true }).catch(() => {});
  return false;
}

/** Whether what Airwallex now says of a payout cannot have been told already. Ask outside any transaction. */
export async function isNews(context: Teller): Promise<boolean> {
  const { reconciliation } = context;
  if (reconciliation.dueAt) return true;
  reconciliation.isUnbroken ??= isUnbroken(context).catch((error: unknown) => {
    reconciliation.isUnbroken = undefined;
    throw error;
  });
  return reconciliation.isUnbroken;
}

export async function noteTold(context: Teller, outcome: Outcome | undefined, count?: number): Promise<void> {
  await writeFile(noteFile(context), outcome ? [outcome.id, outcome.status, count].join(' ') : 'none').catch(
    (error: unknown) =>
      context.log.warn({ err: error }, 'The latest payout that was told of could not be noted in the data folder'),
  );
}

/** For a server that has just reconciled for the first time. */
export async function noteCaughtUp(context: Teller): Promise<void> {
  if (await isNews(context)) return;
  const latest = await context.db
    .selectFrom('payouts')
    .select(['id', 'status'])
    .where('status', 'in', ['paid', 'failed'])
    .orderBy(sql`coalesce("failedAt", "paidAt", "createdAt")`, 'desc')
    .limit(1)
    .executeTakeFirst();
  // Outcomes are not learnt in the order of their dates, so a backup may have the latest and lack another.
  await noteTold(context, latest, await countOutcomes(context.db));
}
