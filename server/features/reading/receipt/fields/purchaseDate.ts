import type { CalendarDate } from '../../../../../src/utils/domain/calendarDate';
import type { TextBox } from '../../text/page';
import { boxesAt, leastChance, type Row } from '../../text/rows';
import { squash, words } from '../rows/words';
import { datesIn, type PrintedDate, timeIn } from './printedDates';

const POINTS = {
  printed: 2,
  timeOnRow: 2,
  timeNearby: 1,
  label: 1,
  otherPurpose: -5,
  warningAbove: -1.5,
  doubtful: -2.7,
  echo: 2,
};
const ENOUGH = 1.5;
const CLEAR_LEAD = 0.9;
/** A date with a letter under this chance is not taken on its own. */
const LEAST_CHANCE = 0.6;

/** What stands before the dates of returns, coupons, surveys and memberships. */
const OTHER_PURPOSE = words`
  EXP(IR|\d|$|DATE) | THRU | THROUGH | UNTIL | VALID | BEFORE | AFTER | RETURN | REFUND | EXCHANGE | REDEEM | ENDS | ENDING | SINCE
  | ASOF | BETWEEN | RENEW | BIRTH | DOB | BORN | OFFER | COUPON | SWEEPSTAKE | DEADLINE | STARTS | STARTING | BEGIN | EFFECTIVE
  | (BY|FROM|DUE|DUEDATE)$`;
const OPENING_HOURS = /hours|daily|(\d|[AP]M) ?(-|T[O0]) ?\d\d?(:|\s?[AP]M)/i;
const LABEL = words`DATE`;

export type PurchaseDate = {
  date: CalendarDate;
  boxes: TextBox[];
  minuteOfDay: number | null;
  /** The chance of its least sure digit. */
  chance: number;
};

type Mention = PurchaseDate & { points: number };

function timeOf(row: Row | undefined): number | null {
  return row && !OPENING_HOURS.test(row.text) ? timeIn(row.text) : null;
}

/** Many tills put the date into the receipt's long reference number. */
function isEchoed(date: CalendarDate, rows: Row[]): boolean {
  const [year = '', month, day] = date.split('-');
  const forms = [`${year.slice(2)}${month}${day}`, `${month}${day}${year.slice(2)}`, `${month}${day}${year}`];
  const numbers = rows.flatMap(({ text }) =>
    text.includes('/') ? [] : (text.replace(/[- ]/g, '').match(/\d{10,}/g) ?? []),
  );
  return numbers.some((number) => forms.some((form) => number.includes(form)));
}

function mention(rows: Row[], at: number, printed: PrintedDate, isAlone: boolean): Mention {
  const [above, row, below] = [rows[at - 1], rows[at] as Row, rows[at + 1]];
  const [before, after] = [row.text.slice(0, printed.start), row.text.slice(printed.end)];
  const timeOnRow = timeIn(after) ?? timeIn(before);
  const timeNearby = timeOf(below) ?? timeOf(above);
  // A month that starts with 0 can start with nothing else, unless it is one of the first two.
  const start = printed.start + Number(/^[0689][3-9]\//.test(row.text.slice(printed.start)));
  const chance = leastChance(row, start, printed.end);
  const points =
    POINTS.printed +
    (timeOnRow !== null ? POINTS.timeOnRow : timeNearby !== null ? POINTS.timeNearby : 0) +
    (LABEL.test(squash(before)) ? POINTS.label : 0) +
    (OTHER_PURPOSE.test(squash(before)) || !isAlone ? POINTS.otherPurpose : 0) +
    (timeOnRow === null && OTHER_PURPOSE.test(squash(above?.text ?? '')) ? POINTS.warningAbove : 0) +
    (printed.isDoubtful ? POINTS.doubtful : 0);
  const boxes = boxesAt(row, printed.start, printed.end);
  const date = printed.orElse && isEchoed(printed.orElse, rows) ? printed.orElse : printed.date;
  return { date, boxes, minuteOfDay: timeOnRow ?? timeNearby, points: (points * (1 + chance)) / 2, chance };
}

export function findPurchaseDate(rows: Row[], isDayFirst: boolean): PurchaseDate | null {
  const mentions = rows
    .flatMap((row, at) => {
      const dates = datesIn(row.text, isDayFirst);
      // Two dates on one row are the ends of a period.
      return dates.map((printed) =>
        mention(
          rows,
          at,
          printed,
          dates.every(({ date }) => date === printed.date),
        ),
      );
    })
    .filter(({ points }) => points > 0)
    .sort((a, b) => b.points - a.points);
  const [best, second] = mentions
    .filter((one, at) => mentions.findIndex(({ date }) => date === one.date) === at)
    .map((one) => {
      const same = mentions.filter(({ date }) => date === one.date);
      const hasEcho = isEchoed(one.date, rows);
      const points = same.reduce((sum, other) => sum + other.points, hasEcho ? POINTS.echo : 0);
      return { ...one, points, isLegible: hasEcho || same.length > 1 || one.chance >= LEAST_CHANCE };
    })
    .sort((a, b) => b.points - a.points);
  if (!best?.isLegible || best.points < ENOUGH || best.points - (second?.points ?? 0) < CLEAR_LEAD) return null;
  return best;
}
