import type { CalendarDate } from '../../../../src/utils/domain/calendarDate';
import type { Row } from '../../../platform/database/tables';
import { sha256 } from '../../../platform/hash';
import type { ReceiptFindings } from '../findings';
import { type Comparison, comparisonOf, type Likeness } from './compare';
import type { Fingerprint } from './fingerprint';
import { indexKeys, lineKeys } from './indexKeys';
import { overlaps } from './sharedLines';

export type Picture = Pick<Row<'photos'>, 'key' | 'imageHash' | 'pictureHash' | 'fingerprint'>;

/** All that tells which paper a receipt's photos show. It outlives them and their account. */
export type Paper = {
  /** Of all its photos together. */
  fingerprint: Fingerprint | null;
  sections: Picture[];
};

/** How alike two papers are, and the photo of each that shows it best. */
export type PaperMatch = {
  likeness: Likeness;
  photoKey: string;
  otherPhotoKey: string;
  /** Their lines fit one paper, though perhaps too few of them to rule out chance. */
  sharesLines: boolean;
};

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

export function keysOfAll(fingerprints: (Fingerprint | null)[], keysOf: (one: Fingerprint) => number[]): number[] {
  return [...new Set(fingerprints.flatMap((fingerprint) => (fingerprint ? keysOf(fingerprint) : [])))];
}

/** Those of `paperKeys` that name one sale. The date and total also find a paper for one that was only typed. */
export function saleKeys(fingerprints: (Fingerprint | null)[], purchases: Purchase[]): number[] {
  return [...new Set([...keysOfAll(fingerprints, indexKeys), ...purchases.map(purchaseKey)])];
}

/** Two photos of one paper, or of overlapping parts of it, share at least one of these. */
export function paperKeys(fingerprints: (Fingerprint | null)[], purchases: Purchase[]): number[] {
  return [...saleKeys(fingerprints, purchases), ...keysOfAll(fingerprints, lineKeys)];
}

export function isOnePicture(a: Picture, b: Picture): boolean {
  return a.imageHash === b.imageHash || (a.pictureHash !== null && a.pictureHash === b.pictureHash);
}

const UNCOMPARED: Comparison = { likeness: 'unknown', lines: 'none', isTwoTrips: false, sharesSale: false };

function comparePictures(a: Picture, b: Picture): Comparison {
  if (isOnePicture(a, b)) return { ...UNCOMPARED, likeness: 'same' };
  return a.fingerprint && b.fingerprint ? comparisonOf(a.fingerprint, b.fingerprint) : UNCOMPARED;
}

/** The whole paper, under its first photo's name, and then each of its parts. */
function viewsOf({ fingerprint, sections }: Paper): Picture[] {
  return [{ ...(sections[0] as Picture), fingerprint }, ...(sections.length > 1 ? sections : [])];
}

/** Whether each photo repeats some of the one above, which shows that they are of one paper. */
function isUnbroken({ sections }: Paper): boolean {
  const fingerprints = sections.map(({ fingerprint }) => fingerprint ?? '');
  return fingerprints.slice(1).every((fingerprint, above) => overlaps(fingerprints[above] as string, fingerprint));
}

export function comparePapers(a: Paper, b: Paper): PaperMatch {
  const views = viewsOf(a).flatMap((one) =>
    viewsOf(b).map((other) => ({ ...comparePictures(one, other), photoKey: one.key, otherPhotoKey: other.key })),
  );
  const whole = views[0] as (typeof views)[number];
  // The middles of two trips for one basket look alike. A foot tells them apart only if it is the same paper's.
  const isTwoTrips = whole.isTwoTrips && isUnbroken(a) && isUnbroken(b);
  const telling = views.filter(({ sharesSale }) => sharesSale || !isTwoTrips);
  const { likeness, photoKey, otherPhotoKey } =
    views.find(({ likeness }) => likeness === 'same') ?? telling.find(({ likeness }) => likeness === 'likely') ?? whole;
  return { likeness, photoKey, otherPhotoKey, sharesLines: telling.some(({ lines }) => lines !== 'none') };
}
