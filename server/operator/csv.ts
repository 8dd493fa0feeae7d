import { stringify } from 'csv-stringify/sync';
import type { Timestamp } from '../time';

/** Ready to be written: a number, an id, one of the program's own words, or what a function below gave. */
export type Cell = string | number | null;

/** Without it Excel reads the file in the machine's own code page. */
const BYTE_ORDER_MARK = '\uFEFF';
const LINE_END = '\r\n';

const WORDS_IN_A_VALUE =
  /^(?:[aet]|[ap]m|p|jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sept?(?:ember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)$/i;
const NEEDS_NO_CARE = /^[\p{L}\d][^",\r\n]*$/u;

/** Whether Excel would turn it into a number, a date, a time, a truth value or an error: "365", "7-11", "May 5". */
function isLikeValue(text: string): boolean {
  if (/^(?:true$|false$|#)/i.test(text)) return true;
  return /\d/.test(text) && (text.match(/\p{L}+/gu) ?? []).every((word) => WORDS_IN_A_VALUE.test(word));
}

/** For anything that someone typed. What a spreadsheet would run or convert gets an apostrophe before it. */
export function textCell(text: string | null): Cell {
  if (!text) return null;
  const kept = isLikeValue(text) ? `'${text}` : text;
  // The library takes several times as long for a cell as all the rest of an export, and most cells come out unchanged.
  if (NEEDS_NO_CARE.test(kept)) return kept;
  return stringify([[kept]], { escape_formulas: true, quoted: true, eof: false });
}

/** The one form in which Excel keeps leading zeros, and shows a long code whole. Only digits are let into it. */
export function digitsCell(digits: string | null): Cell {
  return digits && /^\d+$/.test(digits) ? `"=""${digits}"""` : textCell(digits);
}

/** In UTC, and in the form that Excel takes for a time. */
export function timeCell(instant: Timestamp | null): Cell {
  return instant && `${instant.slice(0, 10)} ${instant.slice(11, 19)}`;
}

/** `headings` are separated by spaces. `linesOf` gives a row's lines, each with a cell for every heading. */
export async function* csvChunks<Row>(
  headings: string,
  batches: AsyncIterable<Row[]>,
  linesOf: (row: Row) => Cell[][],
): AsyncGenerator<string> {
  yield BYTE_ORDER_MARK + headings.replaceAll(' ', ',') + LINE_END;
  for await (const batch of batches) {
    let chunk = '';
    for (const row of batch) for (const cells of linesOf(row)) chunk += cells.join(',') + LINE_END;
    yield chunk;
  }
}
