import { sql } from 'kysely';
import { LIMITS } from '../../../src/utils/domain/limits';
import type { RewardTerms } from '../../../src/utils/domain/schemas/program';
import type { Claim, ClaimItem, Shelfie, Submission } from '../../../src/utils/domain/schemas/submissions';
import { prepared } from '../../platform/database/prepared';
import type { Db, Row } from '../../platform/database/tables';
import { notFound } from '../../platform/http/apiError';

export type Sender = { id: string; kind: Submission['kind']; userId: string };
export type StoredSubmission = { submission: Row<'submissions'>; items: Row<'items'>[] };

// Spelled as in the partial indexes on a receipt's hashes, which are used only when the two match.
export const isStanding = sql<boolean>`status in ('pending', 'approved')`;
export const isRejected = sql<boolean>`status = 'rejected'`;

/** Top to bottom, and none for a Shelfie. */
export function receiptKeysIn(row: Pick<Row<'submissions'>, 'receiptPhotoKey' | 'morePhotoKeys'>): string[] {
  return row.receiptPhotoKey ? [row.receiptPhotoKey, ...(row.morePhotoKeys?.split(' ') ?? [])] : [];
}

export function rewardTermsIn({ rewardPercent, rewardCapCents }: Row<'submissions'>): RewardTerms | null {
  return rewardPercent === null || rewardCapCents === null ? null : { rewardPercent, rewardCapCents };
}

function replacementsLeft({ replacementNumber }: Row<'submissions'>): number {
  return LIMITS.replacementsInARow - (replacementNumber ?? 0);
}

// The casts below are of columns that are null for a Shelfie only.
function toClaim({ submission, items }: StoredSubmission): Claim {
  return {
    kind: 'claim',
    id: submission.id,
    userId: submission.userId,
    status: submission.status,
    rewardCents: submission.rewardCents,
    submittedAt: submission.submittedAt,
    reviewedAt: submission.reviewedAt,
    reviewerId: submission.reviewerId,
    rejectReason: submission.rejectReason,
    rejectNote: submission.rejectNote,
    rejectPhotoKey: submission.rejectPhotoKey,
    approvalNote: submission.approvalNote,
    replaces: submission.replaces,
    replacedBy: submission.replacedBy,
    firstSentOn: submission.firstSentOn ?? submission.localDate,
    replacementsLeft: replacementsLeft(submission),
    receipt: {
      photoKey: submission.receiptPhotoKey as string,
      morePhotoKeys: receiptKeysIn(submission).slice(1),
      imageHash: submission.receiptHash as string,
      storeName: submission.storeName,
      purchaseDate: submission.purchaseDate as string,
      totalCents: submission.totalCents as number,
    },
    items: items.map((item) => ({ upcPhotoKey: item.photoKey, ...item, declined: item.declined === 1 }) as ClaimItem),
    rewardTerms: rewardTermsIn(submission),
  };
}

function toShelfie({ submission, items }: StoredSubmission): Shelfie {
  const item = items[0] as Row<'items'>;
  return {
    ...item,
    ...submission,
    kind: 'shelfie',
    upc: item.upc as string,
    createdAt: submission.submittedAt,
    firstSentOn: submission.firstSentOn ?? submission.localDate,
    replacementsLeft: replacementsLeft(submission),
    shelfPriceCents: item.priceCents,
    upcPhotoKey: item.shelfieUpcPhotoKey,
  };
}

export function toSubmission(stored: StoredSubmission): Submission {
  return stored.submission.kind === 'claim' ? toClaim(stored) : toShelfie(stored);
}

const selectSubmission = prepared((db, { id }: { id: string }) =>
  db.selectFrom('submissions').selectAll().where('id', '=', id),
);

const selectItems = prepared((db, { id }: { id: string }) =>
  db.selectFrom('items').selectAll().where('submissionId', '=', id).orderBy('position'),
);

export async function findStored(db: Db, id: string): Promise<StoredSubmission | undefined> {
  const [submission] = await selectSubmission(db, { id });
  return submission && { submission, items: await selectItems(db, { id }) };
}

/** What this sender stored under this id, if anything. An id that is someone else's, or of the other kind, is refused. */
export async function findOwn(db: Db, { id, kind, userId }: Sender): Promise<Submission | undefined> {
  const stored = await findStored(db, id);
  if (stored && (stored.submission.userId !== userId || stored.submission.kind !== kind)) throw notFound();
  return stored && toSubmission(stored);
}
