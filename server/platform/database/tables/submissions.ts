import type { Generated } from 'kysely';
import type { CalendarDate } from '../../../../src/utils/domain/calendarDate';
import type { RejectReason, Submission, SubmissionStatus } from '../../../../src/utils/domain/schemas/submissions';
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
  /** When that date ends in the zone that it was sent from. Null in what 0.1.0 stored. */
  dayEndsAt: Timestamp | null;
  storeName: string;
  storeKey: string;
  /** The first item's name and picture, and the number of items, so that a list reads this table alone. */
  productName: string;
  imageUrl: string | null;
  itemCount: number;
  receiptPhotoKey: string | null;
  /** A long receipt's photos after the first, with spaces between their keys. */
  morePhotoKeys: string | null;
  /** The receipt photo's `imageHash` and `pictureHash`. No two pending or approved claims share either. */
  receiptHash: string | null;
  pictureHash: string | null;
  purchaseDate: CalendarDate | null;
  totalCents: number | null;
  reviewedAt: Timestamp | null;
  reviewerId: string | null;
  rejectReason: RejectReason | null;
  rejectNote: string | null;
  rejectPhotoKey: string | null;
  approvalNote: string | null;
  replaces: string | null;
  replacedBy: string | null;
  /** How many came before it in its row of corrections, and the `localDate` of the first. Null for the first itself. */
  replacementNumber: number | null;
  firstSentOn: CalendarDate | null;
  /** What a claim was priced by. Null for a Shelfie, and for a claim that 0.2.0 left approved or deleted. */
  rewardPercent: number | null;
  rewardCapCents: number | null;
  /** Those are the terms of an earlier submission of its paper, and no longer stood when it was sent. */
  hasEarlierTerms: Generated<0 | 1>;
  /** How many times its status has changed. */
  revision: Generated<number>;
};

/** A row for each pending submission. Any change of status removes it, and so ends its hold and its marks. */
type QueueTable = {
  submissionId: string;
  /** The submission's `userId` and `submittedAt`, so that the queue is searched in this table alone. */
  senderId: string;
  sentAt: Timestamp;
  /** Separated by spaces. Null until they are first worked out. */
  marks: string | null;
  isClean: Generated<0 | 1>;
  heldBy: string | null;
  holdEndsAt: Timestamp | null;
  /** The ids of those of its holder's desks that have it open, end to end. */
  holdDesks: Generated<string>;
};

type ItemsTable = {
  submissionId: string;
  position: number;
  upc: string | null;
  productName: string;
  brand: string | null;
  imageUrl: string | null;
  priceCents: number;
  quantity: number;
  declined: 0 | 1;
  bestByDate: CalendarDate;
  daysBefore: number;
  rewardCents: number;
  /** A claim's barcode photo, or a Shelfie's shelf photo. */
  photoKey: string;
  datePhotoKey: string | null;
  shelfieUpcPhotoKey: string | null;
};

/** The index by which a receipt's twins are found. Each receipt photo that has been read has a few rows. */
type PaperKeysTable = { paperKey: number; photoKey: string };

/** The index by which an approved submission is found, however many others share its keys. Reopening leaves it. */
type ApprovedKeysTable = { key: number; submissionId: string };

/** The index by which a claim is found from its `morePhotoKeys`, whatever its status. */
type LaterSectionsTable = { imageHash: string; submissionId: string; pictureHash: string | null };

/** Claims that were approved in a database that a restore replaced. `facts` is JSON: see `PaidFacts`. */
type PaidReceiptsTable = { claimId: string; ownerId: string; storeName: string; storeKey: string; facts: string };

/** Ids under which a user's late request is refused. `serial` counts that user's. */
type ClosedIdsTable = { userId: string; id: string; serial: number };

export type SubmissionTables = {
  closedIds: ClosedIdsTable;
  approvedKeys: ApprovedKeysTable;
  paidReceipts: PaidReceiptsTable;
  paidReceiptKeys: { paperKey: number; claimId: string };
  laterSections: LaterSectionsTable;
  submissions: SubmissionsTable;
  queue: QueueTable;
  items: ItemsTable;
  paperKeys: PaperKeysTable;
};
