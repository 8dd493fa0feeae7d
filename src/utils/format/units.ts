import { formatCents } from '../domain/money/money';

/** "3 × $0.26 = $0.78". Each unit earns by itself, so the sum divides evenly. */
export function rewardOfUnits(totalCents: number, quantity: number): string {
  const total = formatCents(totalCents);
  return quantity > 1 && totalCents > 0 ? `${quantity} × ${formatCents(totalCents / quantity)} = ${total}` : total;
}
