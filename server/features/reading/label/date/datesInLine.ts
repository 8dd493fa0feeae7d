import type { DateParts } from '../findings';
import { DATE_PATTERNS, type DateOrder } from './datePatterns';
import { MONTH_NAME } from './monthNames';
import { type LabelKind, labelsIn } from './packWords';

/** What the rest of the pack says about a line. */
export type LineContext = {
  order: DateOrder | null;
  /** The label, elsewhere on the pack, that goes with what starts at this place in the line. */
  labelNear(start: number, end: number): LabelKind | null;
};

export type LineDate = DateParts & { label: LabelKind | null; start: number; end: number; printed: string };

const HIDDEN = '_';
/** Not the tail of "2027:01:06", whose dots were read as colons. */
const TIME = /(?<!20\d\d[:.]\d?)(?<![\d:]:)(?:[01]\d|2[0-3]|(?<!\d)\d):[0-5]\d(?::[0-5]\d)?(?![\d./-]\d)/g;
/** "0CT" is October. */
const UNIT = '(?:(?:FL[ .]*)?OZ|LBS?|KG|MG|ML|KCAL|(?<!0|\\b0 )CT|COUNT|EGGS|GALLONS?|GAL|PINTS?|CUPS?|DAYS)(?![A-Z])';
/** Numbers that would otherwise be taken for a date, or for its year. */
const MEASURE = new RegExp(
  [
    '[$€£]\\s?[\\d.,]+',
    `(?<![\\d./-])(?:\\d+(?:[.,]\\d+)?|[13]/[234]) ?(?:%|${UNIT})`,
    '(?<![\\d./-])(?:\\d+[.,]\\d+ ?G|\\d\\d?-\\d\\d? ?DAYS)',
    // A price or a plant's code, after a month and a day.
    `(?<=(?:(?<![\\d./-])\\d\\d?[/-]|(?:${MONTH_NAME})[ .]?)\\d\\d? +)\\d\\d(?:\\.\\d\\d|-\\d+)(?![./-]?\\d)`,
  ].join('|'),
  'g',
);
const DIGIT_LOOK_ALIKES: Record<string, string> = { O: '0', Q: '0', D: '0', I: '1', '|': '1', Z: '2', S: '5', B: '8' };
/** A letter counts as a digit inside a number, and O and I also at either end of one. */
const MISREAD_DIGIT = new RegExp(
  `${MONTH_NAME}|((?<=\\d[./-]?)[OQDI|ZSB](?=[./-]?\\d)|(?<=\\d[./-]?)[OI](?![A-Z])|(?<![A-Z])[OI](?=\\d)|(?<=${MONTH_NAME})O(?=\\d))`,
  'g',
);
/** Between a label and its date there may be "DATE:" or "(MM/DD/YY)", but no other number. */
const AFTER_LABEL = /^[^\d_]{0,24}$/;

/** Upper case, with every character in its place. */
export function tidy(text: string): string {
  return text.replace(/[a-z]/g, (letter) => letter.toUpperCase()).replaceAll('_', ' ');
}

function hide(text: string, start: number, end: number): string {
  return text.slice(0, start) + HIDDEN.repeat(end - start) + text.slice(end);
}

/** Every date in one line of a pack's text, whatever its label. */
export function datesInLine(line: string, context: LineContext): LineDate[] {
  const text = tidy(line);
  const labels = labelsIn(text);
  const mended = text.replace(MISREAD_DIGIT, (month, letter?: string) => DIGIT_LOOK_ALIKES[letter ?? ''] ?? month);
  const blank = (found: string): string => HIDDEN.repeat(found.length);
  let rest = mended.replace(TIME, blank).replace(MEASURE, blank);

  const dates: LineDate[] = [];
  for (const { pattern, read } of DATE_PATTERNS) {
    for (const found of rest.matchAll(pattern)) {
      const [start, end] = [found.index, found.index + found[0].length];
      const own = labels.findLast((label) => label.end <= start && AFTER_LABEL.test(text.slice(label.end, start)));
      const label = own?.kind ?? context.labelNear(start, end);
      const startsLine = start <= 1 && !/[A-Z]/.test(text.charAt(end));
      const isLabelled = (label === 'bestBy' || label === 'fresh') && (own !== undefined || startsLine);
      const [a = '', b = '', c = ''] = found.slice(1).filter(Boolean);
      const parts = read(a, b, c, { order: context.order, isLabelled, isFresh: label === 'fresh' });
      if (!parts) continue;
      dates.push({ ...parts, label, start, end, printed: mended.slice(start, end) });
      rest = hide(rest, start, end);
    }
  }
  return dates;
}
