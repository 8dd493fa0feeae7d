import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import type { Context } from '../../platform/context';
import { isPostgres } from '../../platform/database/dialects';
import { prepared } from '../../platform/database/prepared';
import { inBatches } from '../../platform/database/snapshot';
import type { Db, Trx } from '../../platform/database/tables';
import type { FigureTables, Tally } from '../../platform/database/tables/figures';
import { rescuedUnits, rescuedValueCents } from './progress/rescued';
import { type Countable, type Facts, factsOf, Tallies } from './tallies';

/** Few enough that a batch keeps no request waiting for more than a few milliseconds. */
const BATCH_SIZE = 100;
const BUSY_SHARE = 0.7;

// Each row says for itself whether it has changed since it was counted. So no commit can come too late to be noticed,
// and those who change it have nothing to do. Spelled as in the partial index, which is used only when the two match.
const state = sql<string>`status || coalesce("reviewedAt", '')`;
const isUncounted = sql<boolean>`"countedState" <> ${state}`;

type Uncounted = Countable & { countedFacts: string | null };

function countables(db: Db) {
  return db
    .withTables<FigureTables>()
    .selectFrom('submissions')
    .select(['kind', 'status', 'localDate', 'storeName', 'rewardCents', 'rejectReason', 'submittedAt', 'reviewedAt'])
    .select(['countedFacts', rescuedUnits.as('units'), rescuedValueCents.as('valueCents')]);
}

function oldestUncounted(db: Db, count: number) {
  return db.selectFrom('submissions').select('id').where(isUncounted).orderBy('submittedAt').limit(sql.lit(count));
}

const markCounted = prepared((db, { id, facts }: { id: string; facts: string }) =>
  db
    .withTables<FigureTables>()
    .updateTable('submissions')
    .set({ countedState: state, countedFacts: facts })
    .where('id', '=', id),
);

const addToTally = prepared((db, change: Tally) =>
  db
    .withTables<FigureTables>()
    .insertInto('tallies')
    .values(change)
    .onConflict((conflict) =>
      conflict.columns(['topic', 'key']).doUpdateSet((row) => ({
        count: row('tallies.count', '+', row.ref('excluded.count')),
        rewardCents: row('tallies.rewardCents', '+', row.ref('excluded.rewardCents')),
        units: row('tallies.units', '+', row.ref('excluded.units')),
        valueCents: row('tallies.valueCents', '+', row.ref('excluded.valueCents')),
      })),
    ),
);

export async function storeChanges(trx: Trx, changes: Tallies): Promise<void> {
  const all = changes.all();
  // Kysely's queue for a transaction takes time by the square of its length.
  for (let start = 0; start < all.length; start += BATCH_SIZE) {
    await Promise.all(all.slice(start, start + BATCH_SIZE).map((change) => addToTally(trx, change)));
  }
}

function recount(tallies: Tallies, submission: Uncounted): Facts {
  if (submission.countedFacts) tallies.count(submission, JSON.parse(submission.countedFacts), -1);
  const facts = factsOf(submission);
  tallies.count(submission, facts);
  return facts;
}

/** Gives how many it counted. It takes no user's lock, so it must not wait for a row: what is in use is left for later. */
async function countBatch(trx: Trx): Promise<number> {
  const oldest = oldestUncounted(trx, BATCH_SIZE);
  const ids = (await (isPostgres(trx) ? oldest.forNoKeyUpdate().skipLocked() : oldest).execute()).map(({ id }) => id);
  if (ids.length === 0) return 0;

  // Read only now, since the statement that took the locks may have seen older items.
  const batch = await countables(trx).select('id').where('id', 'in', ids).execute();
  const changes = new Tallies();
  await Promise.all(batch.map((row) => markCounted(trx, { id: row.id, facts: JSON.stringify(recount(changes, row)) })));
  await storeChanges(trx, changes);
  return ids.length;
}

/** Brings the tallies up to date by one batch, and says whether that was all. */
export async function countSome(db: Db): Promise<boolean> {
  const isBehind = await oldestUncounted(db, 1).executeTakeFirst();
  return !isBehind || (await db.transaction().execute(countBatch)) < BATCH_SIZE;
}

/**
 * Also fills in what an earlier release stored. Requests come first: it rests between batches, and if they keep the
 * process busy meanwhile, what is left waits for a later pass.
 */
export async function countSubmissions(
  { db }: Context,
  stopping?: AbortSignal,
  progressed?: () => void,
): Promise<void> {
  while (!stopping?.aborted) {
    const startMs = performance.now();
    if (await countSome(db)) return;
    progressed?.();
    const beforeRest = performance.eventLoopUtilization();
    await sleep(2 * (performance.now() - startMs));
    if (performance.eventLoopUtilization(beforeRest).utilization > BUSY_SHARE) return;
  }
}

/** The tallies as they would be with everything counted. It writes nothing. */
export async function completeTallies(snapshot: Db): Promise<Tallies> {
  const tallies = new Tallies(await snapshot.withTables<FigureTables>().selectFrom('tallies').selectAll().execute());
  for await (const batch of inBatches(snapshot, countables(snapshot).where(isUncounted))) {
    for (const submission of batch) recount(tallies, submission);
  }
  return tallies;
}
