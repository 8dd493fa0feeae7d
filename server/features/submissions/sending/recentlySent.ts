import { type Expression, type SqlBool, sql } from 'kysely';
import { addDays } from '../../../../src/utils/domain/calendarDate';
import { isPostgres } from '../../../platform/database/dialects';
import { takeLock } from '../../../platform/database/locks';
import { prepared } from '../../../platform/database/prepared';
import type { Db, Trx } from '../../../platform/database/tables';
import type { Timestamp } from '../../../platform/time';
import { personLinksOf } from '../../accounts/links/person';
import { countsToward, type UserDay } from '../../accounts/usage/userDay';
import type { Purchase } from '../../reading/fingerprint/paper';
import { isStanding, type Sender } from '../storedSubmissions';
import { isIdClosed } from './closedIds';

export type RecentlySent = {
  /** Set when a submission has this id already. */
  storedId: string | null;
  /** Whether the sender has closed this id. It rides along, to cost no statement. */
  isIdClosed: SqlBool;
  /** Of this kind, corrections aside. */
  sentToday: number;
  /** Pending and approved claims with this date and total. */
  samePurchases: number;
  /** Only after a restore. It rides along, to cost other databases no statement. */
  hasPaidReceipts: SqlBool;
  /** Whether the sender's person has any. It rides along too. */
  hasOtherAccounts: SqlBool;
};

type Given = {
  sender: Sender;
  today: UserDay;
  since: Timestamp;
  purchaseDate: string | null;
  totalCents: number | null;
  receiptKeys: string[];
};

/**
 * A unique index decides between copies of a receipt's first photo only. So that a claim also sees a racing one that
 * has its picture further down, each takes its pictures' locks, which are apart from those of `lockTwins`.
 */
function lockPictures(db: Db, keys: string[]): Expression<number> {
  if (!isPostgres(db) || keys.length === 0) return sql.lit(0);
  return sql`(select count(pg_advisory_xact_lock(1, lock)) from (
    select hashtext(coalesce("pictureHash", "imageHash")) as lock from photos where key in (${sql.join(keys)}) order by 1
  ) as pictures)`;
}

const selectRecentlySent = prepared((db, given: Given) => {
  const countWhere = (condition: Expression<SqlBool>) => sql<number>`count(*) filter (where ${condition})`;
  const isOfToday = countsToward(given.today, 'submissions', 'submittedAt');
  const isSamePurchase = sql`"purchaseDate" = ${given.purchaseDate} and "totalCents" = ${given.totalCents}`;
  return db
    .selectFrom('submissions')
    .select([
      db.selectFrom('submissions').select('id').where('id', '=', given.sender.id).as('storedId'),
      sql<SqlBool>`${isIdClosed(given.sender)}`.as('isIdClosed'),
      countWhere(sql`kind = ${given.sender.kind} and replaces is null and ${isOfToday}`).as('sentToday'),
      countWhere(sql`${isSamePurchase} and ${isStanding}`).as('samePurchases'),
      sql<SqlBool>`exists (select 1 from "paidReceipts")`.as('hasPaidReceipts'),
      sql<SqlBool>`exists ${personLinksOf(db, given.sender.userId).select('other.userId')}`.as('hasOtherAccounts'),
      sql`${lockPictures(db, given.receiptKeys)}`.as('lockedPictures'),
    ])
    .where('userId', '=', given.sender.userId)
    .where('submittedAt', '>=', given.since);
});

/** All that a new submission needs to know of its sender's recent ones, from one pass over them. */
export async function findRecentlySent(
  trx: Trx,
  sender: Sender,
  today: UserDay,
  { purchase, receiptKeys }: { purchase?: Purchase; receiptKeys: string[] },
): Promise<RecentlySent> {
  const { purchaseDate = null, totalCents = null } = purchase ?? {};
  // No zone is a whole day ahead of UTC, so no claim for a purchase was sent before the day before.
  const since = purchaseDate && purchaseDate < today.date ? addDays(purchaseDate, -1) : today.earliest;
  const [recent] = await takeLock(trx, 'pictures', () =>
    selectRecentlySent(trx, { sender, today, since, purchaseDate, totalCents, receiptKeys }),
  );
  return recent as RecentlySent;
}
