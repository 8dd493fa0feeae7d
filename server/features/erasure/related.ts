import { type Expression, type SqlBool, sql } from 'kysely';
import type { Db } from '../../platform/database/tables';

const ITEM_PHOTO_COLUMNS = ['items.photoKey', 'items.datePhotoKey', 'items.shelfieUpcPhotoKey'] as const;
const ASKED_AT_ONCE = 500;

type Trait = { id: string; trait: string | number | null };

/** What makes the desk show two submissions together. Unlike its warnings, these outlast a rejection or a deletion. */
async function traitsOf(db: Db, isChosen: Expression<SqlBool>): Promise<Trait[]> {
  const chosen = db.selectFrom('submissions').select('submissions.id').where(isChosen);
  const queries = [
    chosen.select(sql<string>`"purchaseDate" || ' ' || "totalCents"`.as('trait')),
    chosen.select('receiptHash as trait'),
    chosen.select('pictureHash as trait'),
    chosen.innerJoin('paperKeys', 'photoKey', 'receiptPhotoKey').select('paperKey as trait'),
    ...ITEM_PHOTO_COLUMNS.map((column) =>
      chosen
        .innerJoin('items', 'submissionId', 'submissions.id')
        .innerJoin('photos', 'key', column)
        .select(sql<string>`coalesce(photos."pictureHash", "imageHash")`.as('trait')),
    ),
  ];
  const traits: Trait[][] = [];
  for (const query of queries) traits.push(await query.execute());
  return traits.flat().filter(({ trait }) => trait !== null);
}

export type Comparison = {
  /** Those that share a receipt, a picture, or a date and total with one of the account's own. */
  twinIds: Set<string>;
  /** The store and the products of each, which its note may rightly name. */
  subjects: Map<string, string[]>;
};

export async function compareWithOwn(db: Db, userId: string, submissionIds: string[]): Promise<Comparison> {
  const comparison: Comparison = { twinIds: new Set(), subjects: new Map() };
  if (submissionIds.length === 0) return comparison;
  const own = new Set((await traitsOf(db, sql`submissions."userId" = ${userId}`)).map(({ trait }) => trait));
  for (let start = 0; start < submissionIds.length; start += ASKED_AT_ONCE) {
    const isChosen = sql<SqlBool>`submissions.id in (${sql.join(submissionIds.slice(start, start + ASKED_AT_ONCE))})`;
    for (const { id, trait } of await traitsOf(db, isChosen)) if (own.has(trait)) comparison.twinIds.add(id);
    const items = await db
      .selectFrom('submissions')
      .innerJoin('items', 'submissionId', 'id')
      .select(['id', 'storeName', 'items.productName'])
      .where(isChosen)
      .execute();
    for (const { id, storeName, productName } of items) {
      comparison.subjects.set(id, [...(comparison.subjects.get(id) ?? [storeName]), productName]);
    }
  }
  return comparison;
}
