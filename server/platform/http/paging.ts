import { type Expression, type SqlBool, sql } from 'kysely';
import type { Page } from '../../../src/utils/domain/schemas/fields';
import type { Timestamp } from '../time';
import { fieldError } from './apiError';

export const PAGE_SIZE = 20;

/** The last row of the previous page. Paging from a row, not an offset, makes the last page as quick as the first. */
export type Position = { at: Timestamp; id: string };

const CURSOR = /^(\d{4}-\d\d-\d\dT[\d:.]{12}Z) ([\da-f-]{36})$/;

function decode(cursor: string): Position {
  const [, at, id] = CURSOR.exec(Buffer.from(cursor, 'base64url').toString()) ?? [];
  if (!at || !id) throw fieldError('invalid', 'cursor', 'That cursor is not one that this list gave out.');
  return { at, id };
}

export function positionOf(cursor: string | undefined, order: 'newest first' | 'oldest first'): Position {
  return cursor ? decode(cursor) : { at: order === 'newest first' ? '9999' : '', id: '' };
}

export function past(
  timeColumn: string,
  direction: '<' | '>',
  { at, id }: Position,
  idColumn = 'id',
): Expression<SqlBool> {
  return sql`(${sql.ref(timeColumn)}, ${sql.ref(idColumn)}) ${sql.raw(direction)} (${at}, ${id})`;
}

/** `rows` holds one more than a page when there is a next page. */
export function toPage<Item extends { id: string }>(rows: Item[], timeOf: (item: Item) => Timestamp): Page<Item> {
  const items = rows.slice(0, PAGE_SIZE);
  const last = rows.length > PAGE_SIZE ? items.at(-1) : undefined;
  return { items, nextCursor: last ? Buffer.from(`${timeOf(last)} ${last.id}`).toString('base64url') : null };
}
