import { calendarDay } from '../../../../../src/utils/domain/calendarDate';
import type { DateParts } from '../findings';
import { MONTH_NAME, MONTH_SYMBOL, monthNamed } from './monthNames';

export type DateOrder = 'MDY' | 'DMY' | 'YMD';

export type DateContext = {
  /** The order of numbers that the pack gives. */
  order: DateOrder | null;
  /** A best-by label leads to the date, so it is one even in a form that a lot code or a price could have. */
  isLabelled: boolean;
  /** The label is one of fresh food's, after which "01/27" is a day and not a month of 2027. */
  isFresh: boolean;
};

type Read = (first: string, second: string, third: string, context: DateContext) => DateParts | null;

/** A year outside these is a misreading or a code. */
const [FIRST_YEAR, LAST_YEAR] = [2010, 2045];
/** Where two digits could also be a day, they are a year only from here on. */
const FIRST_SHORT_YEAR = 18;
const LEAP_YEAR = 2000;

function parts(yearText: string | null, monthText: string, dayText: string | null): DateParts | null {
  const year = yearText === null ? null : Number(yearText) + (yearText.length === 2 ? 2000 : 0);
  const [month, day] = [Number(monthText) || monthNamed(monthText), dayText === null ? null : Number(dayText)];
  if (year !== null && (year < FIRST_YEAR || year > LAST_YEAR)) return null;
  return calendarDay(year ?? LEAP_YEAR, month, day ?? 1) ? { year, month, day } : null;
}

const yearFirst: Read = (year, month, day) => parts(year, month, day);
const monthFirst: Read = (month, day, year) => parts(year, month, day);
const dayFirst: Read = (day, month, year) => parts(year, month, day);
const shortYearFirst: Read = (year, month, day) =>
  Number(year) >= FIRST_SHORT_YEAR && day.length === 2 ? parts(year, month, day) : null;

/** The pack's own order where that gives a date, else the first of `usual` that gives a recent one. */
function inOrder(...usual: DateOrder[]): Read {
  const readers = { MDY: monthFirst, DMY: dayFirst, YMD: shortYearFirst };
  return (a, b, c, context) => {
    const given = usual.find((order) => order === context.order);
    const dates = usual.flatMap((order) => readers[order](a, b, c, context) ?? []);
    const recent = dates.find(({ year }) => Number(year) >= 2000 + FIRST_SHORT_YEAR);
    return (given && readers[given](a, b, c, context)) ?? recent ?? dates[0] ?? null;
  };
}

const threeNumbers = inOrder('MDY', 'DMY', 'YMD');

const twoNumbers: Read = (a, b, _, { order, isFresh }) => {
  const day = order === 'DMY' ? parts(null, b, a) : (parts(null, a, b) ?? parts(null, b, a));
  const month = Number(b) >= FIRST_SHORT_YEAR ? parts(b, a, null) : null;
  return isFresh ? (day ?? month) : (month ?? day);
};

function whenLabelled(read: Read): Read {
  return (a, b, c, context) => (context.isLabelled ? read(a, b, c, context) : null);
}

const START = '(?<!\\d)';
const END = '(?!\\d)';
/** Not the middle of a longer code, such as a phone number. */
const [ALONE_START, ALONE_END] = ['(?<!\\d[.,/-]?)', '(?![.,/-]?\\d)'];
const GAP = "[ ./,:'-]{0,3}";
const MARK = ' ?[./,:-] ?';
const BREAK = `(?:${MARK}| +)`;
const YEAR = '(20[1-4]\\d)';
const TWO = '(\\d\\d)';
const NUMBER = '(\\d\\d?)';
const DAY = `(\\d\\d|\\d${END})(?:ST|ND|RD|TH)?`;
const MONTH = `(${MONTH_NAME})`;

const FORMS: [string, Read][] = [
  [`${YEAR}${GAP}(${MONTH_NAME}|${MONTH_SYMBOL})${GAP}${TWO}`, yearFirst],
  [`${MONTH}${GAP}${NUMBER}(?:ST|ND|RD|TH)?${GAP}${YEAR}`, monthFirst],
  [`${START}${DAY}${GAP}${MONTH}${GAP}${YEAR}`, dayFirst],
  // "JAN2027" may be a month, or the 20th with its space lost.
  [`${MONTH}${GAP}${YEAR}${END}`, (month, year) => parts(year, month, null)],
  // After the day, milk has its plant's code, such as 39-112, or a time that may have lost its colon.
  [`${MONTH}${GAP}${DAY}${GAP}(?!\\d\\d-\\d|1[0-7] [0-5]\\d${END})${TWO}${END}`, monthFirst],
  [`${START}${DAY}${GAP}${MONTH}${GAP}${TWO}${END}`, inOrder('DMY', 'YMD')],
  [`${START}${TWO} ?(${MONTH_SYMBOL}) ?${TWO}${END}`, whenLabelled(yearFirst)],
  [`${YEAR}${BREAK}${NUMBER}${BREAK}${DAY}`, yearFirst],
  [`${START}${NUMBER}${BREAK}${NUMBER}${BREAK}${YEAR}`, threeNumbers],
  [`${ALONE_START}${NUMBER} ?/ ?${NUMBER} ?/ ?${TWO}${END}`, threeNumbers],
  [`${ALONE_START}${TWO}${MARK}${TWO}${MARK}${TWO}${ALONE_END}`, threeNumbers],
  [`${MONTH}${GAP}(?!\\d[BOQDIZ])${DAY}${END}`, (month, day) => parts(null, month, day) ?? parts(day, month, null)],
  [`(?<!\\d ?)${TWO} ${TWO} ${TWO}(?! ?\\d)`, threeNumbers],
  [`${ALONE_START}${YEAR}${GAP}${TWO}${GAP}${TWO}${ALONE_END}`, yearFirst],
  [`${ALONE_START}${TWO}(?:${MARK}${TWO}|${TWO}${MARK})${YEAR}${END}`, threeNumbers],
  [`${ALONE_START}${NUMBER}${BREAK}${YEAR}${END}`, (month, year) => parts(year, month, null)],
  [`${ALONE_START}${YEAR}${MARK}${TWO}${ALONE_END}`, (year, month) => parts(year, month, null)],
  [`${START}${DAY}${GAP}${MONTH}(?![A-Z]|${GAP}\\d| [A-Z]{3})`, (day, month) => parts(null, month, day)],
  [`${START}${NUMBER}${BREAK}${NUMBER}${BREAK}${TWO}${END}`, whenLabelled(threeNumbers)],
  // A year with a lot code run on to it.
  [`${START}${TWO}${MARK}${TWO}${MARK}(?!20[1-4]\\d)(2\\d)`, whenLabelled(threeNumbers)],
  [`${START}${TWO}${GAP}${TWO}${GAP}(20[1-4]\\d|\\d\\d)${END}`, whenLabelled(threeNumbers)],
  [`${ALONE_START}${NUMBER} ?[/-] ?${NUMBER}(?![\\d./-])`, whenLabelled(twoNumbers)],
  [`${ALONE_START}${TWO}\\.${TWO}${ALONE_END}`, whenLabelled(twoNumbers)],
];

/** The fullest forms come first, and what one has read is to be hidden from the rest. */
export const DATE_PATTERNS = FORMS.map(([source, read]) => ({ pattern: new RegExp(source, 'g'), read }));
