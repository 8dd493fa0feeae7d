import { matchingLine } from '../../src/utils/domain/lineMatching';
import type { ClaimItem } from '../../src/utils/domain/schemas/submissions';
import type { PlacedLine, PlacedReceipt } from '../reading/receiptReading';

/** Sales tax and deposits are seldom more than this share of a total. */
const MOST_BEYOND_LINES = 0.12;

/** The product's own line where it can be told, whatever its price. Otherwise any line at the price that was entered. */
export function lineFor(item: ClaimItem, { lines, totalCents }: PlacedReceipt): PlacedLine | undefined {
  const product = { upc: item.upc, name: item.productName, brand: item.brand };
  const own = lines[matchingLine(product, { lines, totalCents: totalCents?.value ?? null }) ?? -1];
  return own ?? lines.find(({ priceCents }) => priceCents === item.priceCents);
}

/** Whether the lines that were read leave no room in the total for one more at this price. */
export function rulesOut(priceCents: number, { lines, totalCents }: PlacedReceipt): boolean {
  if (!totalCents) return false;
  const unexplained = totalCents.value - lines.reduce((sum, line) => sum + line.priceCents * line.quantity, 0);
  return unexplained >= 0 && unexplained < priceCents && unexplained <= MOST_BEYOND_LINES * totalCents.value;
}
