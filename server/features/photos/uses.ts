import { type SqlBool, sql } from 'kysely';
import type { SubmissionPhoto } from '../../../src/utils/domain/submissions/submissionPhotos';
import { prepared } from '../../platform/database/prepared';
import type { Db, Row, Trx } from '../../platform/database/tables';
import { ApiError } from '../../platform/http/apiError';

export const PHOTO_MISSING_MESSAGE = 'That photo is no longer on the server. Send it again.';

function changeUseCounts(db: Db, userId: string, keys: string[], by: number) {
  return db
    .updateTable('photos')
    .set((photo) => ({ useCount: photo('useCount', '+', by) }))
    .where('key', 'in', keys)
    .where('userId', '=', userId);
}

type Use = { submissionId: string; userId: string; keys: string[] };

/** Keeps those of the photos that are the user's and still there, and gives them. A submission that is sent again keeps none. */
export const retainPhotos = prepared((db, { submissionId, userId, keys }: Use) =>
  changeUseCounts(db, userId, keys, 1)
    .where(sql<SqlBool>`not exists (select 1 from submissions where id = ${submissionId})`)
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
  await changeUseCounts(trx, userId, keys, -1).execute();
}
