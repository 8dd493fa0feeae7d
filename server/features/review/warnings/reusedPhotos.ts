import type { Warning } from '../../../../src/utils/domain/schemas/review';
import { submissionPhotos } from '../../../../src/utils/domain/submissions/submissionPhotos';
import type { Db } from '../../../platform/database/tables';
import { isOnePicture } from '../../reading/fingerprint/paper';
import { findFlooded, findPictureUsers, findRepeatedKeys } from '../../submissions/duplicates/pictureUsers';
import type { Evidence } from '../judging/evidence';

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

async function usesElsewhere(db: Db, { submission, photos }: Evidence): Promise<Warning[]> {
  const own = submissionPhotos(submission).flatMap(({ key, role }) => {
    const photo = photos.get(key);
    return photo ? { ...photo, isReceipt: role === 'receipt' } : [];
  });
  return (await findPictureUsers(db, submission.id, own)).flatMap(({ id, status, pictures }) => {
    for (const copy of pictures) {
      // One receipt photo in two claims makes them twins, which have warnings of their own.
      const photo = own.find((one) => isOnePicture(one, copy) && !(one.isReceipt && copy.isReceipt));
      if (!photo) continue;
      const message = `This photo is also in another ${status} submission.`;
      const keys = { photoKey: photo.key, otherPhotoKey: copy.userId ? copy.key : undefined };
      return { code: 'reused_photo', message, ...keys, submissionId: id, blocksApproval: false };
    }
    return [];
  });
}

async function manyCopies(db: Db, { photos }: Evidence): Promise<Warning[]> {
  const flooded = await findFlooded(db, [...photos.values()]);
  const message = 'This photo has been uploaded many times, and may be in another submission.';
  return flooded ? [{ code: 'reused_photo', message, photoKey: flooded.key, blocksApproval: false }] : [];
}

async function repeats(db: Db, evidence: Evidence): Promise<Warning[]> {
  const keys = await findRepeatedKeys(db, evidence.submission.status, [...evidence.photos.keys()]);
  if (keys.size === 0) return [];
  const repeated = { ...evidence, photos: new Map([...evidence.photos].filter(([key]) => keys.has(key))) };
  const uses = await usesElsewhere(db, repeated);
  return uses.length > 0 ? uses : manyCopies(db, repeated);
}

export async function reusedPhotos(db: Db, evidence: Evidence): Promise<Warning[]> {
  return [...receiptAsItemPhoto(evidence), ...(await repeats(db, evidence))];
}
