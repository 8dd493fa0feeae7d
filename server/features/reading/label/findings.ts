import type { CalendarDate } from '../../../../src/utils/domain/calendarDate';
import type { Gtin } from '../../../../src/utils/domain/products/barcode';
import type { Found, Region } from '../findings';

/** A pack may leave out the year or the day. */
export type DateParts = { year: number | null; month: number; day: number | null };

/** A date on a pack that may be its best-by date. Packed-on dates are not kept. */
export type PackDate = DateParts & {
  /** Words such as "best by" go with it. */
  isLabelled: boolean;
  /** The date's own characters, as they were read. */
  printed: string;
  region: Region;
};

export type FoundBarcode = Found<{ upc: Gtin; bestByDate: CalendarDate | null }>;

/** What a photo of a pack says. It holds no other text, and does not depend on the day of the purchase. */
export type LabelFindings = { barcode: FoundBarcode | null; dates: PackDate[] };
