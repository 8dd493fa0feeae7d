import { type Insertable, type RawBuilder, sql } from 'kysely';
import type { LinkedAccount } from '../../../../src/utils/domain/schemas/staff';
import { prepared } from '../../../platform/database/prepared';
import type { Db, Tables } from '../../../platform/database/tables';
import { stageJobs } from '../../../platform/jobs/jobs';

const GMAIL_HOSTS = ['gmail.com', 'googlemail.com'];

/** Where mail to this address arrives. */
export function mailboxKey(email: string): string {
  const [tagged = '', host = ''] = email.split('@');
  const name = tagged.split('+')[0] || tagged;
  return GMAIL_HOSTS.includes(host) ? `${name.replaceAll('.', '')}@gmail.com` : `${name}@${host}`;
}

/** Has the queue's marks worked out again, for this account and those linked to it. */
export async function noteAccountChanged(db: Db, userId: string, now: Date): Promise<void> {
  await stageJobs(db, [{ kind: 'mark account', subject: userId, userId }], now);
}

/** An account keeps its keys until it is erased, so a new address or bank account sheds no link. */
export async function addLinkKey(db: Db, key: Insertable<Tables['linkKeys']>, now: Date): Promise<boolean> {
  const added = await db
    .insertInto('linkKeys')
    .values(key)
    .onConflict((conflict) => conflict.doNothing())
    .returning('userId')
    .executeTakeFirst();
  if (added) await noteAccountChanged(db, key.userId, now);
  return added !== undefined;
}

export async function addMailboxKey(db: Db, userId: string, email: string, now: Date): Promise<void> {
  const isNew = await addLinkKey(db, { userId, linkKey: mailboxKey(email), kind: 'mailbox', secretId: null }, now);
  if (isNew && (await db.selectFrom('advanceKeys').select('userId').limit(1).executeTakeFirst())) {
    await stageJobs(db, [{ kind: 'follow advance', subject: userId }], now);
  }
}

/** Whether staff have not cut the link between this account and the one in that column. */
export function isUncut(userId: string, otherColumn: string): RawBuilder<boolean> {
  return sql`not exists (select 1 from "cutLinks" as cut
    where cut."userId" = ${userId} and cut."otherId" = ${sql.ref(otherColumn)})`;
}

/** A row for each key that another account shares with this one. */
export function linksOf(db: Db, userId: string) {
  return db
    .selectFrom('linkKeys as own')
    .innerJoin('linkKeys as other', 'other.linkKey', 'own.linkKey')
    .where('own.userId', '=', userId)
    .where('other.userId', '<>', userId)
    .where(isUncut(userId, 'other.userId'));
}

const selectLinkedIds = prepared((db, { userId }: { userId: string }) =>
  linksOf(db, userId).select('other.userId').distinct(),
);

export async function linkedIds(db: Db, userId: string): Promise<string[]> {
  return (await selectLinkedIds(db, { userId })).map((link) => link.userId);
}

const selectLinks = prepared((db, { userId }: { userId: string }) =>
  linksOf(db, userId)
    .innerJoin('users', 'users.id', 'other.userId')
    .select(['id', 'displayName as name', 'email', 'suspendedAt', 'own.kind'])
    .orderBy('createdAt')
    .orderBy('own.kind', 'desc'),
);

/** Oldest first. */
export async function linkedAccounts(db: Db, userId: string): Promise<LinkedAccount[]> {
  const accounts = new Map<string, LinkedAccount>();
  for (const { kind, ...account } of await selectLinks(db, { userId })) {
    accounts.set(account.id, { ...account, by: [...new Set(accounts.get(account.id)?.by).add(kind)] });
  }
  return [...accounts.values()];
}

/** As in "a mailbox and a bank account". */
export function whatIsShared(links: LinkedAccount[]): string {
  const kinds = new Set(links.flatMap(({ by }) => by));
  return [kinds.has('mailbox') && 'a mailbox', kinds.has('bank') && 'a bank account'].filter(Boolean).join(' and ');
}
