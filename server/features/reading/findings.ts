import type { CalendarDate } from '../../../src/utils/domain/calendarDate';
import type { Gtin } from '../../../src/utils/domain/products/barcode';

/** A part of the photo as it is stored, in fractions of its width and height, from the top left. */
export type Region = {
  x: number;
  y: number;
  width: number;
  height: number;
  /** Which of a long receipt's photos, from 0. */
  section?: number;
};

export type Found<Value> = { value: Value; region: Region };

export type ReceiptLine = {
  name: string;
  /** One unit, after the line's own discounts. */
  priceCents: number;
  quantity: number;
  /** Set where the line prints the product's code. */
  upc: Gtin | null;
  region: Region;
};

/** What a receipt says. A field of which the reader is unsure is null. */
export type ReceiptFindings = {
  storeName: Found<string> | null;
  purchaseDate: Found<CalendarDate> | null;
  totalCents: Found<number> | null;
  /** Whether the receipt's sums or its payment bear out the total. 0.2.0 did not store this. */
  isTotalConfirmed?: boolean;
  /** The time printed with the purchase date, in minutes after midnight. */
  minuteOfDay: number | null;
  lines: ReceiptLine[];
};
