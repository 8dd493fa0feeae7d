import { hasTable } from '../../../platform/database/dialects';
import { inPages } from '../../../platform/database/pages';
import type { Db, Row, Trx } from '../../../platform/database/tables';
import { noteAccountChanged } from '../links/links';

const CARRIED = [
  'email',
  'suspendedAt',
  'mailsDecisions',
  'payoutAccountId',
  'payoutLast4',
  'payoutAccountType',
] as const;
const COMPARED = [...CARRIED, 'deletionRequestedAt', 'deletedAt'] as const;
const COLUMNS = [...COMPARED, 'id', 'displayName', 'timeZone', 'createdAt'] as const;

type Account = Pick<Row<'users'>, (typeof COLUMNS)[number]>;

/** An account as the replaced database has it, and as the backup does, unless it was made since. */
export type ChangedAccount = { later: Account; before?: Account };

/** `sharedCount` is of the accounts that both databases have, changed or not. */
export async function findChangedAccounts(
  db: Db,
  old: Db,
): Promise<{ changed: ChangedAccount[]; sharedCount: number }> {
  const changed: ChangedAccount[] = [];
  let sharedCount = 0;
  for await (const page of inPages(old.selectFrom('users').select(COLUMNS), 'id')) {
    const ids = page.map(({ id }) => id);
    const shared = await db.selectFrom('users').select(COLUMNS).where('id', 'in', ids).execute();
    const byId = new Map(shared.map((account) => [account.id, account]));
    sharedCount += shared.length;
    for (const later of page) {
      const before = byId.get(later.id);
      if (COMPARED.some((column) => before?.[column] !== later[column])) changed.push({ later, before });
    }
  }
  return { changed, sharedCount };
}

/** With nothing earned, and no address yet, since an account of the backup may still have it. */
export async function addLaterAccount(db: Db, account: Account): Promise<void> {
  await db
    .insertInto('users')
    .values({ ...account, email: null })
    .execute();
}

export async function freeAddress(db: Db, userId: string): Promise<void> {
  await db.updateTable('users').set({ email: null }).where('id', '=', userId).execute();
}

/** Gives an account that is not erased its later address, suspension, bank details and links. */
export async function carryAccount(trx: Trx, old: Db, later: Account, now: Date): Promise<void> {
  const values = Object.fromEntries(CARRIED.map((column) => [column, later[column]]));
  await trx.updateTable('users').set(values).where('id', '=', later.id).execute();
  for (const key of await old.selectFrom('linkKeys').selectAll().where('userId', '=', later.id).execute()) {
    await trx
      .insertInto('linkKeys')
      .values(key)
      .onConflict((conflict) => conflict.columns(['linkKey', 'userId']).doUpdateSet(key))
      .execute();
  }
  await noteAccountChanged(trx, later.id, now);
}

/** 0.2.0 had none. */
export async function carryCutLinks(db: Db, old: Db, now: Date): Promise<void> {
  if (!(await hasTable(old, 'cutLinks'))) return;
  for (const cut of await old.selectFrom('cutLinks').selectAll().execute()) {
    await db
      .insertInto('cutLinks')
      .values(cut)
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    await noteAccountChanged(db, cut.userId, now);
  }
}
