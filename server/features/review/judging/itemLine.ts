import { unitCount } from '../../../../src/utils/domain/money/rewards';
import type { ClaimItem } from '../../../../src/utils/domain/schemas/submissions';
import { matchingLine } from '../../../../src/utils/domain/submissions/lineMatching';
import type { Placed, PlacedLine, PlacedReceipt } from '../../reading/receiptReading';

/** Sales tax and deposits are seldom more than this share of a total. */
const MOST_BEYOND_LINES = 0.12;

function ownLine(item: ClaimItem, { lines, totalCents }: PlacedReceipt): PlacedLine | undefined {
  const product = { upc: item.upc, name: item.productName, brand: item.brand };
  return lines[matchingLine(product, { lines, totalCents: totalCents?.value ?? null }) ?? -1];
}

/** The product's own line where it can be told, whatever its price. Otherwise any line at the price that was entered. */
export function lineFor(item: ClaimItem, receipt: PlacedReceipt): PlacedLine | undefined {
  return ownLine(item, receipt) ?? receipt.lines.find(({ priceCents }) => priceCents === item.priceCents);
}

/** How many units of an item the receipt shows, on one line or several, once `taken` at its price have gone to others. */
export function unitsFor(item: ClaimItem, taken: number, receipt: PlacedReceipt): Placed<number> | undefined {
  const line = lineFor(item, receipt);
  if (!line) return undefined;
  const atPrice = receipt.lines.filter(({ priceCents }) => priceCents === line.priceCents);
  const alike = atPrice.filter(({ name, upc }) => name === line.name || (upc !== null && upc === line.upc));
  // Where its line cannot be told, it may be any one product at that price.
  const most = ownLine(item, receipt)
    ? unitCount(alike)
    : Math.max(...atPrice.map(({ name }) => unitCount(atPrice.filter((other) => other.name === name))));
  return { value: Math.max(0, Math.min(most, unitCount(atPrice) - taken)), region: line.region };
}

/** Whether the lines that were read leave no room in the total for one more at this price. */
export function rulesOut(priceCents: number, { lines, totalCents }: PlacedReceipt): boolean {
  if (!totalCents) return false;
  const unexplained = totalCents.value - lines.reduce((sum, line) => sum + line.priceCents * line.quantity, 0);
  return unexplained >= 0 && unexplained < priceCents && unexplained <= MOST_BEYOND_LINES * totalCents.value;
}
