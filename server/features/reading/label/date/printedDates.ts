import type { Allowance } from '../../text/allowance';
import { cornersOf, regionOf } from '../../text/geometry';
import type { TextBox } from '../../text/page';
import type { Photo } from '../../text/photo';
import type { TextReader } from '../../text/textReader';
import type { PackDate } from '../findings';
import { grown } from '../retouch';
import { readingsOfLine } from './lineLooks';
import { countVotes, type Verdict } from './lineVotes';
import { MONTH_NAME } from './monthNames';
import { type PackText, packText, toPackDates } from './packText';

export type DateSearch = {
  /** The lines to search. */
  boxes: TextBox[];
  /** All that has been read of the pack, in which to find labels. */
  lines: TextBox[];
  isYearFirst: boolean;
  /** Also reads again the lines that only look as if they might hold a date. */
  isThorough: boolean;
  /** Once this is spent, such lines are left. */
  allowance: Allowance;
};

const MOST_LINES = 8;
/** A line that has been read as a date is checked even past the allowance, by up to this much. */
const OVERDRAFT_MS = 1000;
const DATE_LIKE = new RegExp(
  `\\d[./-]\\d\\d?[./-]|20[1-4]\\d|\\d\\d/\\d|(?:${MONTH_NAME}).?\\d|\\d.?(?:${MONTH_NAME})`,
  'i',
);
const PROMISE = { date: 4, labelled: 3, dateLike: 2 };
/** A line that reads this surely, and is no date, will not become one. */
const CLEAR = 0.97;
/** 21.12.22 is in 2022 in Europe, and in 2021 in East Asia. */
const EITHER_END_A_YEAR = /^[12]\d[ .,:]*\d\d[ .,:]*[123]\d$/;

/** Zero for a line that is not worth reading again. */
function promise(box: TextBox, pack: PackText): number {
  const digits = box.text.replace(/\D/g, '').length;
  if (pack.datesIn(box).length > 0) return PROMISE.date;
  if (box.text.length > 32 || /%|\dm?g/.test(box.text)) return 0;
  if (pack.isLabelled(box)) return digits > 0 || box.confidence < CLEAR ? PROMISE.labelled : 0;
  if (DATE_LIKE.test(box.text)) return PROMISE.dateLike;
  return digits >= 3 && digits >= 0.35 * box.text.length && box.confidence < CLEAR ? 1 + Math.min(digits, 8) / 10 : 0;
}

/** Whether the text around a line is East Asian. The model knows no Hangul, and gives Chinese letters for it. */
async function isAmidEastAsianText(reader: TextReader, photo: Photo, { frame }: TextBox): Promise<boolean> {
  for (const stretch of [0.8, 1, 1.3]) {
    const line = await reader.readLine(photo, grown(frame, 1.2, 0.1), { anyScript: true, contrast: true, stretch });
    // The word for "until" follows a Korean date.
    if (/\d\d ?\p{Script=Han}/u.test(line.text)) return true;
  }
  const region = regionOf(cornersOf(grown(frame, 8, 6)), photo);
  const { boxes } = await reader.read(photo, { region, angle: frame.angle, anyScript: true });
  const text = boxes.map((box) => box.text).join(' ');
  return (text.match(/\p{Script=Han}/gu) ?? []).length > 1 + 2 * (text.match(/[a-z]{4,}/gi) ?? []).length;
}

async function readAgain(reader: TextReader, photo: Photo, box: TextBox, search: DateSearch): Promise<Verdict> {
  const readings = [box];
  const verdict = (isYearFirst: boolean): Verdict => {
    const pack = packText(search.lines, isYearFirst);
    return countVotes(readings.map((reading) => ({ reading, dates: pack.datesIn(reading) })));
  };
  for await (const round of readingsOfLine(reader, photo, box)) {
    readings.push(...round);
    const { dates, isUnanimous } = verdict(search.isYearFirst);
    if (isUnanimous && (dates.length > 0 || readings.every(({ confidence }) => confidence >= CLEAR))) break;
  }
  const first = verdict(search.isYearFirst);
  const isOrderOpen = !search.isYearFirst && first.dates.some(({ printed }) => EITHER_END_A_YEAR.test(printed));
  if (!isOrderOpen) return first;
  if (await isAmidEastAsianText(reader, photo, box)) return verdict(true);
  // With no work left, the text around it went unread.
  return search.allowance.ms > 0 ? first : { ...first, dates: [], isDisputed: true };
}

/** The dates that may be a pack's best-by date. Each line that may hold one is read in several ways, which must agree. */
export async function readPrintedDates(reader: TextReader, photo: Photo, search: DateSearch): Promise<PackDate[]> {
  const pack = packText(search.lines, search.isYearFirst);
  const suspects = search.boxes
    .map((box) => ({ box, promise: promise(box, pack) }))
    .filter((suspect) => suspect.promise >= (search.isThorough ? 1 : PROMISE.date))
    .sort((a, b) => b.promise - a.promise)
    .slice(0, MOST_LINES);
  const found: PackDate[] = [];
  let isInDoubt = false;
  for (const { box, promise } of suspects) {
    if (promise < PROMISE.labelled && found.some(({ isLabelled }) => isLabelled)) break;
    if (promise < PROMISE.date && search.allowance.ms <= 0) break;
    // One of the dates that are left unchecked may be the one that counts.
    if (search.allowance.ms <= -OVERDRAFT_MS) return [];
    const { dates, isDisputed } = await readAgain(reader, photo, box, search);
    isInDoubt ||= isDisputed;
    found.push(...toPackDates(dates, box.region));
  }
  // Beside a date that could not be made out, one with no label may be the day of packing.
  return found.filter(({ isLabelled }) => isLabelled || !isInDoubt);
}
