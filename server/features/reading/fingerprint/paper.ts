import type { CalendarDate } from '../../../../src/utils/domain/calendarDate';
import type { Row } from '../../../platform/database/tables';
import { sha256 } from '../../../platform/hash';
import type { ReceiptFindings } from '../findings';
import { compareFingerprints, type Likeness } from './compare';
import type { Fingerprint } from './fingerprint';
import { indexKeys } from './indexKeys';

export type Picture = Pick<Row<'photos'>, 'key' | 'imageHash' | 'pictureHash' | 'fingerprint'>;

/** All that tells which paper a receipt's photos show. It outlives them and their account. */
export type Paper = {
  /** Of all its photos together. */
  fingerprint: Fingerprint | null;
  sections: Picture[];
};

/** How alike two papers are, and the photo of each that shows it best. */
export type PaperMatch = { likeness: Likeness; photoKey: string; otherPhotoKey: string };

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

export function fingerprintsOf({ fingerprint, sections }: Paper): (Fingerprint | null)[] {
  return sections.length > 1 ? [fingerprint, ...sections.map((section) => section.fingerprint)] : [fingerprint];
}

/** Two photos of one paper share at least one of these. The date and total also find it for one that was only typed. */
export function paperKeys(fingerprints: (Fingerprint | null)[], purchases: Purchase[]): number[] {
  const printed = fingerprints.flatMap((fingerprint) => (fingerprint ? indexKeys(fingerprint) : []));
  return [...new Set([...printed, ...purchases.map(purchaseKey)])];
}

export function isOnePicture(a: Picture, b: Picture): boolean {
  return a.imageHash === b.imageHash || (a.pictureHash !== null && a.pictureHash === b.pictureHash);
}

function comparePictures(a: Picture, b: Picture): Likeness {
  if (isOnePicture(a, b)) return 'same';
  return a.fingerprint && b.fingerprint ? compareFingerprints(a.fingerprint, b.fingerprint) : 'unknown';
}

/** The whole paper, under its first photo's name, and then each of its parts. */
function viewsOf({ fingerprint, sections }: Paper): Picture[] {
  return [{ ...(sections[0] as Picture), fingerprint }, ...(sections.length > 1 ? sections : [])];
}

export function comparePapers(a: Paper, b: Paper): PaperMatch {
  const matches = viewsOf(a).flatMap((one) =>
    viewsOf(b).map((other) => ({ likeness: comparePictures(one, other), photoKey: one.key, otherPhotoKey: other.key })),
  );
  const whole = matches[0] as PaperMatch;
  const first = (wanted: Likeness): PaperMatch | undefined => matches.find(({ likeness }) => likeness === wanted);
  // The middles of two trips for one basket look alike, and the whole papers tell them apart.
  return first('same') ?? (whole.likeness === 'different' ? whole : (first('likely') ?? whole));
}
