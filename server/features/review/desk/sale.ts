import type { Sale } from '../../../../src/utils/domain/schemas/review';
import type { ReadReceipt } from '../../reading/stored/storedReceipts';

/** The reader keeps no place for a transaction number, which is usually within this many rows of the date. */
const ROWS_AROUND = 5;

function widened(start: number, rowSize: number): [start: number, size: number] {
  const from = Math.max(0, start - ROWS_AROUND * rowSize);
  return [from, Math.min(1, start + (ROWS_AROUND + 1) * rowSize) - from];
}

/** The rows around a receipt's date, or else its total, where a reviewer can tell one sale from another. */
export function saleOn(paper: ReadReceipt | undefined): Sale | null {
  const { purchaseDate, totalCents, minuteOfDay = null } = paper?.receipt ?? {};
  const row = (purchaseDate ?? totalCents)?.region;
  const photoKey = row && paper?.sections[row.section ?? 0]?.key;
  if (!photoKey) return null;
  const isSideways = row.height > row.width;
  const [x, width] = isSideways ? widened(row.x, row.width) : [0, 1];
  const [y, height] = isSideways ? [0, 1] : widened(row.y, row.height);
  return { photoKey, region: { x, y, width, height }, minuteOfDay };
}
