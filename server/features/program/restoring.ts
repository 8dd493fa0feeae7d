import type { Db } from '../../platform/database/tables';
import { changeProgram } from './changeProgram';
import { TERM_COLUMNS } from './program';

/** With them goes whether the program's closing has been announced. */
export async function carryTerms(db: Db, old: Db, now: Date): Promise<void> {
  const program = await old
    .selectFrom('program')
    .select([...TERM_COLUMNS, 'budgetCents', 'closingToldFor'])
    .executeTakeFirst();
  if (!program) return;
  const { closingToldFor, ...settings } = program;
  await changeProgram(db, settings, now);
  await db.updateTable('program').set({ closingToldFor }).execute();
}
