import { type CalendarDate, calendarDay } from '../../../../../src/utils/domain/calendarDate';
import { asDigits, words } from '../rows/words';

export type PrintedDate = {
  date: CalendarDate;
  /** Where it stands in the text. */
  start: number;
  end: number;
  /** It runs into other digits, or has an unusual form, so that it may be something else. */
  isDoubtful: boolean;
  /** What it would be with a faint 1 before its month. */
  orElse: CalendarDate | null;
};

const MONTHS = [
  words`JAN(?:UARY)?`,
  words`FEB(?:RUARY)?`,
  words`MAR(?:CH)?`,
  words`APR(?:IL)?`,
  words`MAY`,
  words`JUNE?`,
  words`JULY?`,
  words`AUG(?:UST)?`,
  words`SEP(?:T|TEMBER)?`,
  words`OCT(?:OBER)?`,
  words`NOV(?:EMBER)?`,
  words`DEC(?:EMBER)?`,
];
const MONTH = `(?<name>${MONTHS.map(({ source }) => source).join('|')})`;
const CLOCK = String.raw`(?:[01]?\d|2[0-3]):[0-5]\d`;
/** The space before a time is often lost, and "05/08/1921:15" is 2019 at a quarter past nine. */
const year = (digits: string): string => String.raw`(?<year>${digits})(?=${CLOCK}|(?![\d:/]|[-.]\d{3}))`;
const LONG_YEAR = String.raw`20[0-4]\d|199\d`;
const YEAR = year(String.raw`${LONG_YEAR}|[0-49]\d`);

const FORMS = [
  String.raw`(?<![\d/-])(?<year>${LONG_YEAR})(?<mark>[-/.])(?<month>\d\d?)\k<mark>(?<day>\d\d?)(?=${CLOCK}|(?!\d))`,
  String.raw`(?<![/]|\d[-.])(?<first>[0-3]?\d) ?(?<mark>[-/.]) ?(?<second>[0-3]?\d) ?\k<mark> ?${YEAR}`,
  // One stroke is misread.
  String.raw`(?<![\d/])(?<first>[01]\d)[71,.](?<second>[0-3]\d)/(?<year>${LONG_YEAR})(?![\d:])`,
  String.raw`(?<![\d/])(?<first>[01]\d)/(?<second>[0-3]\d)[71,.](?<year>${LONG_YEAR})(?![\d:])`,
  // The year runs into the next number.
  String.raw`(?<first>[01]?\d)(?<mark>/)(?<second>[0-3]?\d)/(?<year>${LONG_YEAR})(?!:)`,
  // The month has its name.
  String.raw`${MONTH}[-./ ]{0,3}(?<day>[0-3]?\d)(?:ST|ND|RD|TH)?[-,.'"*/ ]{1,3}${YEAR}`,
  String.raw`(?<![\d:])(?<day>[0-3]?\d)[- /]?${MONTH}[-., /']{0,2}(?<!\d)${YEAR}(?![,.' ]{1,3}(?:${LONG_YEAR}))`,
  String.raw`${MONTH}[. ]{0,2}(?<day>[0-3]\d)${YEAR}`,
].map((source) => new RegExp(source, 'g'));

/** A zero with a slash or a dot in it reads as 6, 8 or 9. These are the places of a date where none of them can stand. */
const SLASHED_ZERO =
  /(?<!\d)[689](?=\d\/\d\d\/\d\d)|(?<=(?<![\d/])\d\d?\/)[689](?=\d\/\d\d)|(?<=(?<!\d)1)[68](?=\/(?:1[3-9]|[23]\d)\/)|(?<=\d\/\d\d?\/2)[689](?=[0-3]\d(?![\d:]))/g;

function calendarDate(printedYear: number, month: number, day: number): CalendarDate | null {
  const fullYear = printedYear > 99 ? printedYear : printedYear + (printedYear < 90 ? 2000 : 1900);
  return calendarDay(fullYear, month, day);
}

function toDate(match: RegExpExecArray, isDayFirst: boolean): PrintedDate | null {
  const { name, mark, first, second, month, day, year: printedYear } = match.groups ?? {};
  const [start, end] = [match.index, match.index + match[0].length];
  const named = name && MONTHS.findIndex((pattern) => pattern.test(name)) + 1;
  const turned = first !== undefined && (isDayFirst || (Number(first) > 12 && !!mark));
  const [ofMonth, ofDay] = turned ? [second, first] : [named || month || first, day ?? second];
  const date = calendarDate(Number(printedYear), Number(ofMonth), Number(ofDay));
  const runsOn = /\d/.test(match.input.charAt(start - 1)) && !name;
  // Where the day has its zero, so would the month: "2/07" is more often "12/07" with a faint 1.
  const lacksDigit = first?.length === 1 && (runsOn || (Number(first) <= 2 && second?.startsWith('0') === true));
  const mayBeDayFirst = !isDayFirst && mark === '.' && Number(first) <= 12 && Number(second) <= 12;
  const isDoubtful = lacksDigit || mayBeDayFirst;
  const orElse = lacksDigit ? calendarDate(Number(printedYear), Number(`1${first}`), Number(second)) : null;
  return date && !(runsOn && (turned || mark !== '/')) ? { date, start, end, isDoubtful, orElse } : null;
}

/** The dates in a row's text. Where two forms fit the same letters, the earlier form wins. */
export function datesIn(printed: string, isDayFirst: boolean): PrintedDate[] {
  const text = printed
    .replace(/(?<=[\d/])[OoIl](?=[\d/])|\b[OoIl](?=\d\/)/g, asDigits)
    .replace(SLASHED_ZERO, '0')
    .toUpperCase();
  return FORMS.flatMap((form) => [...text.matchAll(form)])
    .flatMap((match) => toDate(match, isDayFirst) ?? [])
    .filter((date, at, all) => all.slice(0, at).every(({ start, end }) => end <= date.start || start >= date.end));
}

/** The first time of day in the text, in minutes after midnight. */
export function timeIn(text: string): number | null {
  const [, hour, minute, half] = /([01]?\d|2[0-3]): ?([0-5]\d)(?::[0-5]\d)?\s*(?:([AP])\.?(?:M|\b))?/i.exec(text) ?? [];
  if (!hour) return null;
  const hours = half ? (Number(hour) % 12) + (/p/i.test(half) ? 12 : 0) : Number(hour);
  return hours * 60 + Number(minute);
}
