import type { Generated } from 'kysely';
import type { Timestamp } from '../../time';

type PhotosTable = {
  key: string;
  /** Null once the photo is condemned: no one can reach it, and a job removes its file. */
  userId: string | null;
  /** SHA-256 of the bytes as they were sent. */
  imageHash: string;
  /** SHA-256 of the stored JPEG. Null for a photo that 0.1.0 stored, until `recordPictureHash` is called for it. */
  pictureHash: string | null;
  /** How many submissions that are not deleted show this photo. */
  useCount: Generated<number>;
  createdAt: Timestamp;
  /** Set when the file is gone but the row stays, because a submission's hash must. */
  removedAt: Timestamp | null;
  /** The receipt reader's reply as it came, and the checked fields from it, both as JSON. */
  ocrRaw: string | null;
  reading: string | null;
  /** What the server's own reader found, as JSON. Like the two above, these go when the photo is condemned. */
  receiptFindings: string | null;
  barcodeFindings: string | null;
  dateFindings: string | null;
  /** Holds no readable text, and so outlives the account, as the hashes do. */
  fingerprint: string | null;
};

/** What was read of several photos as one receipt. `key` joins their keys, and `photoKey` is the first. */
type LongReceiptsTable = Pick<
  PhotosTable,
  'key' | 'userId' | 'ocrRaw' | 'reading' | 'receiptFindings' | 'fingerprint'
> & {
  photoKey: string;
};

export type PhotoTables = { photos: PhotosTable; longReceipts: LongReceiptsTable };
