import { type CalendarDate, formatDate } from '../domain/calendarDate';
import { formatCents } from '../domain/money/money';
import { firstDayWithNoMinimum, reachesMinimum, withdrawalTerms } from '../domain/money/withdrawal';
import { programPhase } from '../domain/programWindow';
import type { User } from '../domain/schemas/account';
import type { ProgramTerms } from '../domain/schemas/program';

type Standing = { user: User; program: ProgramTerms; today: CalendarDate; isBudgetSpent: boolean };

/** The way to the next withdrawal. It never tells a shopper to earn more when they cannot. */
export function withdrawalGoal({
  user,
  program,
  today,
  isBudgetSpent,
}: Standing): { cents: number; message: string } | null {
  if (user.suspendedAt || user.advance) return null;
  const terms = withdrawalTerms(user, program, today);
  const cents = terms.minPayoutCents;
  if (reachesMinimum(user.availableCents, terms)) return { cents, message: 'Ready to withdraw' };
  if (cents === 1) return null;

  const canEarn = programPhase(program, today) !== 'ended' && !isBudgetSpent;
  if (canEarn) return { cents, message: `Earn ${formatCents(cents - user.availableCents)} more to withdraw` };
  return { cents, message: `Withdraw any amount from ${formatDate(firstDayWithNoMinimum(program))}` };
}
