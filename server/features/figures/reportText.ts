import { formatDate } from '../../../src/utils/domain/calendarDate';
import { formatCents } from '../../../src/utils/domain/money/money';
import { inWords } from '../../../src/utils/domain/wording/codes';
import { budgetOutlook, formatMinutes, percentUsed } from '../../../src/utils/domain/wording/figureWording';
import { countOf, groupThousands } from '../../../src/utils/domain/wording/wording';
import type { Report } from './figures';
import { forfeitLine } from './forfeits';

const MOST_TWINS_SHOWN = 50;

/** The first column is set to the left and the rest to the right. A table with no rows is left out. */
function table(headings: string[], rows: (string | number)[][]): string[] {
  if (rows.length === 0) return [];
  const lines = [headings, ...rows].map((cells) =>
    cells.map((cell) => (typeof cell === 'number' ? groupThousands(cell) : cell)),
  );
  const widths = headings.map((_, column) => Math.max(...lines.map((cells) => cells[column]?.length ?? 0)));
  const aligned = (cell: string, column: number): string =>
    cell[column === 0 ? 'padEnd' : 'padStart'](widths[column] ?? 0);
  return ['', ...lines.map((cells) => cells.map(aligned).join('   '))];
}

function summary(figures: Report): string[] {
  const { budget, rescued, timeToDecision: time } = figures;
  const share =
    budget.budgetCents === null
      ? ', with no budget'
      : ` of ${formatCents(budget.budgetCents)} (${percentUsed(budget)}%)`;
  return [
    `Program:   ${formatDate(figures.startDate)} to ${formatDate(figures.endDate)}`,
    `Spend:     ${formatCents(budget.usedCents)}${share}: ${formatCents(budget.approvedCents)} approved, ${formatCents(budget.pendingCents)} pending`,
    ...(figures.forfeitedCents > 0 ? [forfeitLine(figures.forfeitedCents)] : []),
    `Outlook:   ${budgetOutlook(figures).words}`,
    `Rescued:   ${countOf(rescued.items, 'item')}, worth ${formatCents(rescued.valueCents)}`,
    `Decisions: ${time ? `half took ${atMost(time.medianMinutes)}, and nine in ten ${atMost(time.nineInTenMinutes)}` : 'none yet'}`,
  ];
}

function atMost(minutes: number): string {
  return minutes < 1 ? formatMinutes(minutes) : `up to ${formatMinutes(minutes)}`;
}

function twinLines(pairs: Report['uncomparedTwins']): string[] {
  if (pairs.length === 0) return [];
  const shown = pairs.slice(0, MOST_TWINS_SHOWN);
  return [
    '',
    `${countOf(pairs.length, 'pair')} of approved claims may show one receipt, with no record that a reviewer compared them:`,
    ...shown.map(({ firstId, secondId }) => `${firstId} and ${secondId}`),
    ...(pairs.length > shown.length ? ['The rest are given by --json.'] : []),
  ];
}

function uncountedLines(ids: string[]): string[] {
  if (ids.length === 0) return [];
  return [
    '',
    `The latest change to ${countOf(ids.length, 'submission')} could not be counted, because of damaged data:`,
    ...ids,
  ];
}

export function reportText(figures: Report): string {
  const { claims, shelfies, topStores, rejections, days } = figures;
  return [
    ...summary(figures),
    ...table(
      ['', 'Pending', 'Approved', 'Rejected'],
      Object.entries({ Claims: claims, Shelfies: shelfies }).map(([name, of]) => [
        name,
        of.pending,
        of.approved,
        of.rejected,
      ]),
    ),
    ...table(
      ['Top stores', 'Approved claims', 'Items', 'Spend'],
      topStores.map((store) => [store.name, store.claims, store.items, formatCents(store.spendCents)]),
    ),
    ...table(
      ['Rejection reasons', 'Count'],
      rejections.map(({ reason, count }) => [inWords(reason), count]),
    ),
    ...table(
      ['Day sent', 'Claims', 'Shelfies', 'Spend'],
      days.map((day) => [day.date, day.claims, day.shelfies, formatCents(day.spendCents)]),
    ),
    ...twinLines(figures.uncomparedTwins),
    ...uncountedLines(figures.uncountedIds),
  ].join('\n');
}
