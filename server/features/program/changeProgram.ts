import type { ProgramTerms } from '../../../src/utils/domain/schemas/program';
import { takeLock } from '../../platform/database/locks';
import type { Db } from '../../platform/database/tables';
import { addRecord, commandActor } from '../records/records';
import { pauseLedger, setBudget } from './budget';
import { setTerms, TERM_COLUMNS } from './program';

/** Everything that `program set` can change. */
export type ProgramSettings = ProgramTerms & { budgetCents: number | null };

const SETTINGS = [...TERM_COLUMNS, 'budgetCents'] as const;

function describeChanges(before: ProgramSettings | undefined, after: ProgramSettings): string {
  return SETTINGS.filter((name) => (before?.[name] ?? null) !== after[name])
    .map((name) => `${name} ${before?.[name] ?? 'none'} to ${after[name] ?? 'none'}`)
    .join(', ');
}

/** Makes and records all of the changes or none, and gives the program as it then stands. */
export function changeProgram(db: Db, changes: Partial<ProgramSettings>, now: Date): Promise<ProgramSettings> {
  const { budgetCents, ...termChanges } = changes;
  return db.transaction().execute(async (trx) => {
    if (budgetCents !== undefined) await pauseLedger(trx);
    // An update locks the row, so that what is recorded as the earlier terms is what these replace.
    const before = await takeLock(trx, 'program', () =>
      trx
        .updateTable('program')
        .set((program) => ({ startDate: program.ref('startDate') }))
        .returning(SETTINGS)
        .executeTakeFirst(),
    );
    await setTerms(trx, termChanges);
    if (budgetCents !== undefined) await setBudget(trx, budgetCents, now);

    const after = await trx.selectFrom('program').select(SETTINGS).executeTakeFirstOrThrow();
    const detail = describeChanges(before, after);
    if (detail) await addRecord(trx, commandActor(), { action: 'terms_changed', detail }, now);
    return after;
  });
}
