import type { CalendarDate } from '../../src/utils/domain/calendarDate';
import type { Row } from '../database/tables';
import { sha256 } from '../hash';
import type { ReceiptFindings } from './findings';
import { compareFingerprints, type Likeness } from './fingerprint/compare';
import type { Fingerprint } from './fingerprint/fingerprint';
import { indexKeys } from './fingerprint/indexKeys';

/** All that tells which paper a photo shows. It outlives the photo and its account. */
export type Paper = Pick<Row<'photos'>, 'imageHash' | 'pictureHash' | 'fingerprint'>;

export type Purchase = { purchaseDate: CalendarDate; totalCents: number };

/** The first 48 bits, like the keys of a fingerprint. */
export function keyOfHash(hash: string): number {
  return Number.parseInt(hash.slice(0, 12), 16);
}

export function purchaseKey({ purchaseDate, totalCents }: Purchase): number {
  return keyOfHash(sha256(`${purchaseDate} ${totalCents}`));
}

export function printedPurchases(findings: ReceiptFindings | null): Purchase[] {
  const { purchaseDate, totalCents } = findings ?? {};
  return purchaseDate && totalCents ? [{ purchaseDate: purchaseDate.value, totalCents: totalCents.value }] : [];
}

/** Two photos of one paper share at least one of these. The date and total also find it for one that was only typed. */
export function paperKeys(fingerprint: Fingerprint | null, purchases: Purchase[]): number[] {
  return [...new Set([...(fingerprint ? indexKeys(fingerprint) : []), ...purchases.map(purchaseKey)])];
}

export function isOnePicture(a: Paper, b: Paper): boolean {
  return a.imageHash === b.imageHash || (a.pictureHash !== null && a.pictureHash === b.pictureHash);
}

export function comparePapers(a: Paper, b: Paper): Likeness {
  if (isOnePicture(a, b)) return 'same';
  return a.fingerprint && b.fingerprint ? compareFingerprints(a.fingerprint, b.fingerprint) : 'unknown';
}
