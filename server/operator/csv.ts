import { stringify } from 'csv-stringify/sync';
import { type AliasedRawBuilder, type RawBuilder, sql } from 'kysely';

/** With no `toCell`, its value must need no quoting: a number, an id, a date or one of the program's own words. */
export type Column = [heading: string, value: RawBuilder<unknown>, toCell?: (text: string) => string];

type Fields = Record<string, string | null>;

/** What to select for some columns, and how to make their cells of a row. */
export type Layout = {
  headings: string;
  selections: AliasedRawBuilder<string, string>[];
  cellsOf(row: Fields): string;
};

/** Without it Excel reads the file in the machine's own code page. */
const BYTE_ORDER_MARK = '\uFEFF';
export const LINE_END = '\r\n';

const WORDS_IN_A_VALUE =
  /^(?:[aet]|[ap]m|p|jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sept?(?:ember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)$/i;
const NEEDS_NO_CARE = /^[\p{L}\d][^",\r\n]*$/u;

/** Whether Excel would turn it into a number, a date, a time, a truth value or an error: "365", "7-11", "May 5". */
function isLikeValue(text: string): boolean {
  if (/^(?:true$|false$|#)/i.test(text)) return true;
  return /\d/.test(text) && (text.match(/\p{L}+/gu) ?? []).every((word) => WORDS_IN_A_VALUE.test(word));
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

export function joined(values: RawBuilder<unknown>[]): RawBuilder<string> {
  return sql`concat(${sql.join(values, sql`, ',', `)})`;
}

/** The database joins neighbouring cells that need no care, since each field of a row costs time to fetch. */
export function layout(columns: Column[]): Layout {
  const runs: { name: string; values: RawBuilder<unknown>[]; toCell: Column[2] }[] = [];
  for (const [heading, value, toCell] of columns) {
    const last = runs.at(-1);
    if (last && !last.toCell && !toCell) last.values.push(value);
    else runs.push({ name: heading, values: [value], toCell });
  }
  return {
    headings: columns.map(([heading]) => heading).join(','),
    selections: runs.map(({ name, values }) => joined(values).as(name)),
    cellsOf: (row) => runs.map(({ name, toCell }) => (toCell ? toCell(row[name] ?? '') : row[name])).join(','),
  };
}

export async function* csvChunks(
  batches: AsyncIterable<Fields[]>,
  { headings, cellsOf }: Omit<Layout, 'selections'>,
): AsyncGenerator<string> {
  yield BYTE_ORDER_MARK + headings + LINE_END;
  for await (const batch of batches) yield batch.map((row) => cellsOf(row) + LINE_END).join('');
}
