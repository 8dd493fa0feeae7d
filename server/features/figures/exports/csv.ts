import { randomBytes } from 'node:crypto';
import { stringify } from 'csv-stringify/sync';
import { type RawBuilder, sql } from 'kysely';
import { remembering } from '../remembering';

/** With no `toCell`, its value must need no quoting: a number, an id, a date or one of the program's own words. */
export type Column = [heading: string, value: RawBuilder<unknown>, toCell?: (text: string) => string];

/** Without it Excel reads the file in the machine's own code page. */
const BYTE_ORDER_MARK = '\uFEFF';
const LINE_END = '\r\n';
/** New for each run, so that nobody can have typed it. */
const MARK = `~${randomBytes(9).toString('base64url')}`;

const ONLY_WORDS_OF_A_VALUE =
  /^(?:[^\p{L}]|(?:[aetp]|[ap]m|jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sept?(?:ember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)(?!\p{L}))*$/iu;
const NEEDS_NO_CARE = /^[\p{L}\d][^",\r\n]*$/u;

/** Whether Excel would turn it into a number, a date, a time, a truth value or an error: "365", "7-11", "May 5". */
function isLikeValue(text: string): boolean {
  if (/^(?:true$|false$|#)/i.test(text)) return true;
  return ONLY_WORDS_OF_A_VALUE.test(text) && /\d/.test(text);
}

/** For anything that someone typed. What a spreadsheet would run or convert gets an apostrophe before it. */
export function textCell(text: string): string {
  if (!text) return '';
  const kept = isLikeValue(text) ? `'${text}` : text;
  // The library takes several times as long for a cell as all the rest of an export, and most cells come out unchanged.
  if (NEEDS_NO_CARE.test(kept)) return kept;
  return stringify([[kept]], { escape_formulas: true, quoted: true, eof: false });
}

/** The one form in which Excel keeps leading zeros, and shows a long code whole. For a column that holds only digits. */
export function digits(column: string): RawBuilder<unknown> {
  return sql`'"=""' || ${sql.ref(column)} || '"""'`;
}

/** In UTC, and in the form that Excel takes for a time. */
export function time(column: string): RawBuilder<unknown> {
  return sql`replace(substr(${sql.ref(column)}, 1, 19), 'T', ' ')`;
}

/**
 * The database makes the whole line, since each field of a row costs time to fetch. It puts a mark on both sides of
 * each value that has a `toCell`, for `csvChunks` to find.
 */
export function line(columns: Column[]): RawBuilder<string> {
  const form = columns.map(([, , toCell]) => (toCell ? `${MARK}%s${MARK}` : '%s')).join(',') + LINE_END;
  return sql`format(${sql.lit(form)}, ${sql.join(columns.map(([, value]) => value))})`;
}

/** Each row holds one or more of `line`, with a `toCell` in the same places as `columns`. */
export async function* csvChunks(
  columns: Column[],
  batches: AsyncIterable<{ lines: string }[]>,
): AsyncGenerator<string> {
  yield BYTE_ORDER_MARK + columns.map(([heading]) => heading).join(',') + LINE_END;
  // Between the marks, finished text and values take turns.
  const turns = columns.flatMap(([, , toCell]) => (toCell ? [undefined, remembering(toCell)] : []));
  const add = (text: string, piece: string, index: number): string =>
    text + (turns[index % turns.length]?.(piece) ?? piece);
  for await (const batch of batches) yield batch.reduce((text, { lines }) => lines.split(MARK).reduce(add, text), '');
}
