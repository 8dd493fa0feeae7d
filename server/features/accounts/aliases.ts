import { randomUUID } from 'node:crypto';
import type { Db, Row, Trx } from '../../platform/database/tables';
import type { Timestamp } from '../../platform/time';
import { findHolderOf } from './users';

// What staff may have called an account in their notes: each name and address that it has had.

/** It stands for the account in notes that were written from `since` to `until`, or from then on. */
export type Alias = { text: string; since: Timestamp; until: Timestamp | null };

type HeldName = Row<'heldNames'>;

/** So many former names, those held longest, may be remembered and written later. The rest count only while held. */
const LASTING_NAMES = 5;
/** Whoever has more than these under which notes were written is making work, and risks only their own privacy. */
const MOST_BRIEF_NAMES = 50;

/** The note of an `address_changed` record. */
export function addressChangeNote(from: string, to: string): string {
  return `from ${from} to ${to}`;
}

/** Each address that the account's records say it has left, and when. */
export async function addressesLeftBy(db: Db, userId: string): Promise<{ text: string; at: Timestamp }[]> {
  const changes = await db
    .selectFrom('records')
    .select(['note', 'at'])
    .where('userId', '=', userId)
    .where('action', '=', 'address_changed')
    .execute();
  return changes
    .map(({ note, at }) => ({ text: note?.split(' ')[1] ?? '', at }))
    .filter(({ text }) => text.includes('@'));
}

/** An address that another account has now is this one's only until it was given up. */
export async function addressesOf(db: Db, { id, email, createdAt: since }: Row<'users'>): Promise<Alias[]> {
  const aliases: Alias[] = email ? [{ text: email, since, until: null }] : [];
  for (const { text, at } of await addressesLeftBy(db, id)) {
    const holderId = await findHolderOf(db, text);
    aliases.push({ text, since, until: holderId && holderId !== id ? at : null });
  }
  return aliases;
}

function heldNames(db: Db, userId: string) {
  return db.selectFrom('heldNames').selectAll().where('userId', '=', userId);
}

function briefOnes(names: HeldName[]): HeldName[] {
  const heldMs = ({ since, until }: HeldName): number => Date.parse(until ?? since) - Date.parse(since);
  return names
    .filter(({ until }) => until)
    .sort((a, b) => heldMs(b) - heldMs(a))
    .slice(LASTING_NAMES);
}

export async function namesOf(db: Db, { id, displayName, createdAt }: Row<'users'>): Promise<Alias[]> {
  const held = await heldNames(db, id).execute();
  const brief = new Set(briefOnes(held));
  const names = held.map((row) => ({ text: row.name, since: row.since, until: brief.has(row) ? row.until : null }));
  const isRecorded = held.some(({ name, until }) => name === displayName && !until);
  return displayName && !isRecorded ? [...names, { text: displayName, since: createdAt, until: null }] : names;
}

/** A brief name under which no note was written can be in none, so changing names without end keeps few rows. */
async function dropUnseenNames(trx: Trx, userId: string): Promise<void> {
  const notesMeanwhile = trx.selectFrom('records').select('at').where('note', 'is not', null);
  const unseen = await heldNames(trx, userId)
    .where(({ not, exists, ref }) =>
      not(exists(notesMeanwhile.where('at', '>=', ref('heldNames.since')).where('at', '<=', ref('heldNames.until')))),
    )
    .execute();
  const beyondMost = briefOnes(await heldNames(trx, userId).execute()).slice(MOST_BRIEF_NAMES);
  for (const { id } of [...briefOnes(unseen), ...beyondMost])
    await trx.deleteFrom('heldNames').where('id', '=', id).execute();
}

/** Under the user's lock, with the row as it was before the change. */
export async function noteNewName(trx: Trx, user: Row<'users'>, name: string, now: Date): Promise<void> {
  const { id: userId, displayName: former, createdAt } = user;
  if (name === former) return;
  const at = now.toISOString();
  const ended = await trx
    .updateTable('heldNames')
    .set({ until: at })
    .where('userId', '=', userId)
    .where('until', 'is', null)
    .returning('id')
    .executeTakeFirst();
  const unrecorded = former && !ended ? [{ name: former, since: createdAt, until: at }] : [];
  const rows = [...unrecorded, { name, since: at, until: null }].map((row) => ({ id: randomUUID(), userId, ...row }));
  await trx.insertInto('heldNames').values(rows).execute();
  await dropUnseenNames(trx, userId);
}
