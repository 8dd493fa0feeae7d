import type { CalendarDate } from '../../../src/utils/domain/calendarDate';
import type { RejectReason, Submission, SubmissionStatus } from '../../../src/utils/domain/schemas/submissions';
import type { Timestamp } from '../../time';

/** Claims and Shelfies. A Shelfie has one item and no receipt. */
type SubmissionsTable = {
  id: string;
  kind: Submission['kind'];
  userId: string;
  status: SubmissionStatus;
  rewardCents: number;
  submittedAt: Timestamp;
  /** The shopper's date at submission, by which daily limits count. */
  localDate: CalendarDate;
  storeName: string;
  storeKey: string;
  /** The first item's name and the number of items, so that a list reads this table alone. */
  productName: string;
  itemCount: number;
  receiptPhotoKey: string | null;
  receiptHash: string | null;
  purchaseDate: CalendarDate | null;
  totalCents: number | null;
  reviewedAt: Timestamp | null;
  reviewerId: string | null;
  rejectReason: RejectReason | null;
  rejectNote: string | null;
};

type ItemsTable = {
  submissionId: string;
  position: number;
  upc: string;
  productName: string;
  brand: string | null;
  imageUrl: string | null;
  priceCents: number;
  bestByDate: CalendarDate;
  daysBefore: number;
  rewardCents: number;
  /** A claim's barcode photo, or a Shelfie's shelf photo. */
  photoKey: string;
  datePhotoKey: string | null;
  shelfieUpcPhotoKey: string | null;
};

export type SubmissionTables = { submissions: SubmissionsTable; items: ItemsTable };
