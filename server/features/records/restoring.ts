import type { Db } from '../../platform/database/tables';

/** Copies the reasons for an account's suspensions, and its former addresses, from the database that is replaced. */
export async function carryAccountRecords(db: Db, old: Db, userId: string): Promise<void> {
  const records = await old
    .selectFrom('records')
    .selectAll()
    .where('userId', '=', userId)
    .where('action', 'in', ['suspended', 'restored', 'address_changed'])
    .execute();
  for (const record of records) {
    await db
      .insertInto('records')
      .values(record)
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
}
