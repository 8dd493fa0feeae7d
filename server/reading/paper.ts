import type { Row } from '../database/tables';
import { compareFingerprints, type Likeness } from './fingerprint/compare';
import { indexKeys } from './fingerprint/indexKeys';

/** All that tells which paper a photo shows. It outlives the photo and its account. */
export type Paper = Pick<Row<'photos'>, 'imageHash' | 'pictureHash' | 'fingerprint'>;

/** The first 48 bits, like the keys of a fingerprint. */
export function keyOfHash(hash: string): number {
  return Number.parseInt(hash.slice(0, 12), 16);
}

/** Two photos of one paper share at least one of these. */
export function paperKeys({ pictureHash, fingerprint }: Omit<Paper, 'imageHash'>): number[] {
  return [
    ...new Set([...(pictureHash ? [keyOfHash(pictureHash)] : []), ...(fingerprint ? indexKeys(fingerprint) : [])]),
  ];
}

export function isOnePicture(a: Paper, b: Paper): boolean {
  return a.imageHash === b.imageHash || (a.pictureHash !== null && a.pictureHash === b.pictureHash);
}

export function comparePapers(a: Paper, b: Paper): Likeness {
  if (isOnePicture(a, b)) return 'same';
  return a.fingerprint && b.fingerprint ? compareFingerprints(a.fingerprint, b.fingerprint) : 'unknown';
}
