import { sql } from 'kysely';
import type { Warning } from '../../../../src/utils/domain/schemas/review';
import { submissionPhotos } from '../../../../src/utils/domain/submissionPhotos';
import { prepared } from '../../../platform/database/prepared';
import type { Db } from '../../../platform/database/tables';
import { isOnePicture } from '../../reading/fingerprint/paper';
import { isStanding } from '../../submissions/storedSubmissions';
import type { Evidence } from '../judging/evidence';

const ITEM_PHOTO_COLUMNS = ['items.photoKey', 'items.datePhotoKey', 'items.shelfieUpcPhotoKey'] as const;
const MOST_USES = 100;
const IS_COPY = sql<boolean>`(copy."imageHash" = own."imageHash" or copy."pictureHash" = own."pictureHash")`;

/** One label may be both the barcode photo and the date photo, but a receipt is neither. */
function receiptAsItemPhoto({ submission, photos, receipt }: Evidence): Warning[] {
  const copy = submissionPhotos(submission).find(({ role, key }) => {
    const photo = photos.get(key);
    return role !== 'receipt' && photo && receipt?.sections.some((section) => isOnePicture(section, photo));
  });
  if (!copy) return [];
  const message = `The receipt photo is also the ${copy.role} photo of an item.`;
  return [{ code: 'reused_photo', message, photoKey: copy.key, blocksApproval: false }];
}

type Search = { submissionId: string; keys: string[]; labelKeys: string[] };

const selectUses = prepared((db, { submissionId, keys, labelKeys }: Search) => {
  const copiesOf = (own: string[]) =>
    db
      .selectFrom('photos as own')
      .innerJoin('photos as copy', (join) => join.on(IS_COPY))
      .where('own.key', 'in', own)
      .select(['own.key as photoKey', 'copy.key as copyKey', 'copy.userId as copyOwnerId']);
  // One receipt photo in two claims makes them twins, which have warnings of their own.
  const asReceipt = copiesOf(labelKeys)
    .innerJoin('submissions', 'receiptHash', 'copy.imageHash')
    .whereRef('receiptPhotoKey', '=', 'copy.key');
  const asLaterSection = copiesOf(labelKeys)
    .innerJoin('laterSections', 'laterSections.imageHash', 'copy.imageHash')
    .innerJoin('submissions', 'submissions.id', 'submissionId')
    .where(sql<boolean>`"morePhotoKeys" like '%' || copy.key || '%'`);
  const asItemPhoto = ITEM_PHOTO_COLUMNS.map((column) =>
    copiesOf(keys).innerJoin('items', column, 'copy.key').innerJoin('submissions', 'submissions.id', 'submissionId'),
  );

  return [...([asReceipt, asLaterSection] as unknown as typeof asItemPhoto), ...asItemPhoto]
    .map((query) =>
      query.select(['id', 'status']).where('id', '<>', submissionId).where(isStanding).limit(sql.lit(MOST_USES)),
    )
    .map((uses) => db.selectFrom(uses.as('uses')).select(['id', 'status', 'photoKey', 'copyKey', 'copyOwnerId']))
    .reduce((earlier, next) => earlier.unionAll(next));
});

async function usesElsewhere(db: Db, { submission }: Evidence): Promise<Warning[]> {
  const photos = submissionPhotos(submission);
  const uses = await selectUses(db, {
    submissionId: submission.id,
    keys: photos.map(({ key }) => key),
    labelKeys: photos.filter(({ role }) => role !== 'receipt').map(({ key }) => key),
  });
  const bySubmission = new Map(uses.map((use) => [use.id, use]));
  return [...bySubmission.values()].map(({ id, status, photoKey, copyKey, copyOwnerId }) => ({
    code: 'reused_photo',
    message: `This photo is also in another ${status} submission.`,
    photoKey,
    otherPhotoKey: copyOwnerId ? copyKey : undefined,
    submissionId: id,
    blocksApproval: false,
  }));
}

export async function reusedPhotos(db: Db, evidence: Evidence): Promise<Warning[]> {
  return [...receiptAsItemPhoto(evidence), ...(await usesElsewhere(db, evidence))];
}
