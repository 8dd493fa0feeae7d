import type { Claim, Shelfie, Submission } from '../../src/utils/domain/schemas/submissions';
import { prepared } from '../database/prepared';
import type { Db, Row } from '../database/tables';

export type SubmissionRecord = { submission: Row<'submissions'>; items: Row<'items'>[] };

// The casts below are of columns that are null for a Shelfie only.
function toClaim({ submission, items }: SubmissionRecord): Claim {
  return {
    ...submission,
    kind: 'claim',
    receipt: {
      photoKey: submission.receiptPhotoKey as string,
      imageHash: submission.receiptHash as string,
      storeName: submission.storeName,
      purchaseDate: submission.purchaseDate as string,
      totalCents: submission.totalCents as number,
    },
    items: items.map((item) => ({ ...item, upcPhotoKey: item.photoKey, datePhotoKey: item.datePhotoKey as string })),
  };
}

function toShelfie({ submission, items }: SubmissionRecord): Shelfie {
  const item = items[0] as Row<'items'>;
  return {
    ...item,
    ...submission,
    kind: 'shelfie',
    createdAt: submission.submittedAt,
    shelfPriceCents: item.priceCents,
  };
}

export function toSubmission(record: SubmissionRecord): Submission {
  return record.submission.kind === 'claim' ? toClaim(record) : toShelfie(record);
}

export function photoKeysOf({ submission, items }: SubmissionRecord): string[] {
  const keys = [submission.receiptPhotoKey, ...items.flatMap((item) => [item.photoKey, item.datePhotoKey])];
  return keys.filter((key) => key !== null);
}

const selectSubmission = prepared((db, { id }: { id: string }) =>
  db.selectFrom('submissions').selectAll().where('id', '=', id),
);

const selectItems = prepared((db, { id }: { id: string }) =>
  db.selectFrom('items').selectAll().where('submissionId', '=', id).orderBy('position'),
);

export async function findRecord(db: Db, id: string): Promise<SubmissionRecord | undefined> {
  const [submission] = await selectSubmission(db, { id });
  return submission && { submission, items: await selectItems(db, { id }) };
}
