import { sql } from 'kysely';
import type { Context } from '../../platform/context';
import { isPostgres } from '../../platform/database/dialects';
import { inOneTrip, prepared } from '../../platform/database/prepared';
import { inBatches } from '../../platform/database/snapshot';
import type { Db, Row, Trx } from '../../platform/database/tables';
import type { Tally } from '../../platform/database/tables/figures';
import { jobSweep, runNext } from '../../platform/jobs/jobSweep';
import type { Job } from '../../platform/jobs/jobs';
import { isAnyReady } from '../../platform/jobs/leases';
import type { JobHandler } from '../../platform/jobs/runJob';
import { SECOND_MS } from '../../platform/time';
import { rescuedUnits, rescuedValueCents } from './progress/rescued';
import { type Countable, FACTS_VERSION, type Facts, factsOf, parseFacts, Tallies } from './tallies';

const CHANGES_AT_ONCE = 100;

/** With what it added to the tallies when it was last counted, if it ever was. */
type Recountable = Countable & { version: number | null; facts: string | null };

function toBeCounted(db: Db) {
  return db
    .selectFrom('jobs')
    .innerJoin('submissions', 'submissions.id', 'subject')
    .leftJoin('countedSubmissions as counted', 'counted.submissionId', 'submissions.id')
    .select(['id', 'submissions.kind', 'status', 'localDate', 'storeName', 'rewardCents', 'rejectReason'])
    .select(['submittedAt', 'reviewedAt', 'version', 'facts'])
    .select([rescuedUnits.as('units'), rescuedValueCents.as('valueCents')])
    .where('jobs.kind', '=', sql.lit('count'));
}

const storeCounted = prepared((db, counted: Row<'countedSubmissions'>) =>
  db
    .insertInto('countedSubmissions')
    .values(counted)
    .onConflict((conflict) =>
      conflict.column('submissionId').doUpdateSet({ version: counted.version, facts: counted.facts }),
    ),
);

const addToTally = prepared((db, change: Tally) =>
  db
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
  for (let start = 0; start < all.length; start += CHANGES_AT_ONCE) {
    await inOneTrip(...all.slice(start, start + CHANGES_AT_ONCE).map((change) => addToTally(trx, change)));
  }
}

/** Changes nothing if it throws. */
function recount(tallies: Tallies, submission: Recountable): Facts {
  const earlier = submission.facts === null ? undefined : parseFacts(submission.version, submission.facts);
  const facts = factsOf(submission);
  if (earlier) tallies.count(submission, earlier, -1);
  tallies.count(submission, facts);
  return facts;
}

function count({ db }: Context, jobs: Job[]): Promise<void> {
  return db.transaction().execute(async (trx) => {
    // A server that has outstayed its lease must not take out what another has just taken out.
    if (isPostgres(trx)) await sql`lock table tallies in exclusive mode`.execute(trx);
    const subjects = jobs.map(({ subject }) => subject);
    const changes = new Tallies();
    const counted = (await toBeCounted(trx).where('subject', 'in', subjects).execute()).map((submission) => ({
      submissionId: submission.id,
      version: FACTS_VERSION,
      facts: JSON.stringify(recount(changes, submission)),
    }));
    await inOneTrip(...counted.map((row) => storeCounted(trx, row)));
    await storeChanges(trx, changes);
  });
}

const counting: JobHandler = {
  kind: 'count',
  run: (context, job) => count(context, [job]).then(() => 'done'),
  runTogether: count,
};

export const countingSweep = jobSweep('counting', 2 * SECOND_MS, [counting]);

/** Brings the tallies up to date by one batch, and says whether that was all. */
export async function countSome(context: Context): Promise<boolean> {
  await runNext(context, counting);
  return !(await isAnyReady(context.db, 'count', context.now()));
}

/** The tallies as they would be with everything counted, and the submissions that cannot be. It writes nothing. */
export async function completeTallies(snapshot: Db): Promise<{ tallies: Tallies; uncountedIds: string[] }> {
  const tallies = new Tallies(await snapshot.selectFrom('tallies').selectAll().execute());
  const uncountedIds: string[] = [];
  for await (const batch of inBatches(snapshot, toBeCounted(snapshot))) {
    for (const submission of batch) {
      try {
        recount(tallies, submission);
      } catch {
        uncountedIds.push(submission.id);
      }
    }
  }
  return { tallies, uncountedIds };
}
