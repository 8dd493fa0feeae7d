import { type SqlBool, sql } from 'kysely';
import type { SubmissionPhoto } from '../../../src/utils/domain/submissionPhotos';
import { prepared } from '../../platform/database/prepared';
import type { Row, Trx } from '../../platform/database/tables';
import { ApiError } from '../../platform/http/apiError';

export const PHOTO_MISSING_MESSAGE = 'That photo is no longer on the server. Send it again.';

const changeUseCounts = prepared((db, { userId, keys, by }: { userId: string; keys: string[]; by: number }) =>
  db
    .updateTable('photos')
    .set((photo) => ({ useCount: photo('useCount', '+', by) }))
    .where('key', 'in', keys)
    .where('userId', '=', userId)
    .returning(['key', 'imageHash', 'pictureHash', 'fingerprint'])
    .returning(
      sql<SqlBool>`exists (select 1 from "laterSections" as later where later."pictureHash" = photos."pictureHash")`.as(
        'isLaterSection',
      ),
    ),
);

export type RetainedPhoto = Pick<Row<'photos'>, 'key' | 'imageHash' | 'pictureHash' | 'fingerprint'> & {
  /** Whether some claim has, or had, this picture among its `morePhotoKeys`. */
  isLaterSection: SqlBool;
};

/** Keeps those of the photos that are the user's and still there, and gives them. */
export function retainPhotos(trx: Trx, userId: string, keys: string[]): Promise<RetainedPhoto[]> {
  return changeUseCounts(trx, { userId, keys, by: 1 });
}

/** Refuses a submission of which any photo could not be kept. Gives a look-up of the photos by key. */
export function requireRetained(
  photos: Pick<SubmissionPhoto, 'path' | 'key'>[],
  retained: RetainedPhoto[],
): (key: string) => RetainedPhoto {
  const byKey = new Map(retained.map((photo) => [photo.key, photo]));
  const fields = photos
    .filter(({ key }) => !byKey.has(key))
    .map(({ path }) => ({ path, message: PHOTO_MISSING_MESSAGE }));
  if (fields.length > 0) throw new ApiError('photo_missing', PHOTO_MISSING_MESSAGE, { fields });
  return (key) => byKey.get(key) as RetainedPhoto;
}

export async function releasePhotos(trx: Trx, userId: string, keys: string[]): Promise<void> {
  await changeUseCounts(trx, { userId, keys, by: -1 });
}
