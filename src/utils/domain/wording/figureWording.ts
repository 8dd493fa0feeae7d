import { formatDate } from '../calendarDate';
import { formatCents } from '../money/money';
import { lastDayToClaim } from '../programWindow';
import type { Figures } from '../schemas/figures';
import { countOf } from './wording';

// Shared by the Program screen and the `report` command.

/** Rounded down, so that 100% is never said of less. */
export function percentUsed({ budgetCents, usedCents }: Figures['budget']): number {
  return budgetCents ? Math.floor((100 * usedCents) / budgetCents) : 100;
}

export type Outlook = { words: string; isShort: boolean };

/** Where spending is heading. `isShort` if the budget will not see the program out. */
export function budgetOutlook(figures: Figures): Outlook {
  const { budgetCents, isSpent, dailyCents, runsOutOn } = figures.budget;
  const lastDay = lastDayToClaim(figures);
  const calm = (words: string): Outlook => ({ words, isShort: false });
  if (figures.today > lastDay) return calm(`Claims closed on ${formatDate(lastDay)}.`);
  if (isSpent) return { words: 'The budget is spent.', isShort: true };
  if (dailyCents === null) return calm('The rate of spending will show after the first day of claims.');

  const rate = `${formatCents(dailyCents)} a day`;
  if (budgetCents === null) return calm(`Spending runs at ${rate}.`);
  if (runsOutOn === null) return calm('Nothing was spent in the seven days before today.');
  if (runsOutOn > lastDay) return calm(`At ${rate}, the budget lasts until claims close on ${formatDate(lastDay)}.`);
  const when = runsOutOn === figures.today ? 'today' : `on ${formatDate(runsOutOn)}`;
  return { words: `At ${rate}, the budget runs out ${when}.`, isShort: true };
}

/** "40 minutes", "3.5 hours", "2 days". */
export function formatMinutes(minutes: number): string {
  if (minutes < 1) return 'under a minute';
  if (minutes < 60) return countOf(minutes, 'minute');
  const [amount, unit] = minutes < 48 * 60 ? [minutes / 60, 'hour'] : [minutes / (24 * 60), 'day'];
  return countOf(amount < 10 ? Math.round(amount * 10) / 10 : Math.round(amount), unit);
}
