import type { Found } from '../findings';
import { type Fingerprint, fingerprintOf, type OwnReading } from '../fingerprint/fingerprint';

const region = { x: 0, y: 0, width: 1, height: 1 };
const found = <Value>(value: Value | undefined): Found<Value> | null => (value ? { value, region } : null);
const cents = (dollars?: string): number => Math.round(100 * Number(dollars));

/** What the reader would make of some rows of a drawn receipt, for tests that need no model. */
export function readingOfRows(rows: string[]): OwnReading {
  const text = rows.join('\n');
  const [, month, day, year] = /(\d\d)\/(\d\d)\/(\d{4})/.exec(text) ?? [];
  const [, hour, minute] = /(\d\d):(\d\d)/.exec(text) ?? [];
  const findings = {
    storeName: found(/^CORNER MARKET/m.test(text) ? 'Corner Market' : undefined),
    purchaseDate: found(year && `${year}-${month}-${day}`),
    totalCents: found(cents(/^TOTAL +([\d.]+)/m.exec(text)?.[1])),
    minuteOfDay: hour ? Number(hour) * 60 + Number(minute) : null,
    lines: [...text.matchAll(/^(.*?) *(\d+\.\d\d) F$/gm)].map(([, name = '', price]) => ({
      name,
      priceCents: cents(price),
      quantity: 1,
      upc: null,
      region,
    })),
  };
  return { findings, fingerprint: fingerprintOf(rows, findings) };
}

/** The kinds of trait that 0.2.0 kept come first, and each trait begins with its kind. */
const EARLIER_KINDS = 9;

/** The fingerprint that 0.2.0 made of the same reading. */
export function withoutLines(fingerprint: Fingerprint): Fingerprint {
  const bytes = Buffer.from(fingerprint, 'base64url');
  const end = bytes.findIndex((byte, at) => at % 4 === 0 && byte >= EARLIER_KINDS);
  return bytes.subarray(0, end < 0 ? undefined : end).toString('base64url');
}
