import { sql } from 'kysely';
import { submissionPhotos } from '../../../../src/utils/domain/submissions/submissionPhotos';
import type { Context } from '../../../platform/context';
import { prepared } from '../../../platform/database/prepared';
import type { Db } from '../../../platform/database/tables';
import { allOf, packList, unpackList } from '../../../platform/database/valueLists';
import { jobSweep } from '../../../platform/jobs/jobSweep';
import type { Job } from '../../../platform/jobs/jobs';
import { SECOND_MS } from '../../../platform/time';
import { basketKeys } from '../../reading/fingerprint/indexKeys';
import { fingerprintsOf, keyOfHash, keysOfAll, type Picture, paperKeys } from '../../reading/fingerprint/paper';
import { findReadings } from '../reading/photoReading';
import { findStored, receiptKeysIn, type StoredSubmission, toSubmission } from '../storedSubmissions';

// Anyone can put thousands of rows under one key or picture, so every search of those stops after a few. Only a
// reviewer can add to this index, so no flood hides what has been paid.

/** An item's picture has another key than the same picture as a receipt. */
export function pictureKey(hash: string, isReceipt: boolean): number {
  return (isReceipt ? 1 : -1) * keyOfHash(hash);
}

export function hashesOf(pictures: Pick<Picture, 'imageHash' | 'pictureHash'>[]): string[] {
  return pictures.flatMap(({ imageHash, pictureHash }) => (pictureHash ? [imageHash, pictureHash] : imageHash));
}

const insertKeys = prepared((db, { id, keys, photoKeys }: { id: string; keys: string; photoKeys: string }) => {
  // These hold the date and total that were read, which erasure leaves nowhere else.
  const stored = sql<{ value: number }>`select "paperKey" as value from "paperKeys"
    where "photoKey" in (${unpackList(db, photoKeys, 'text')})`;
  return db
    .insertInto('approvedKeys')
    .columns(['key', 'submissionId'])
    .expression(
      // In one order, so that two who index one submission cannot wait for each other.
      sql`select value, ${id} from (${allOf(unpackList(db, keys, 'bigint'), stored)}) as keys where true order by 1`,
    )
    .onConflict((conflict) => conflict.doNothing());
});

/** Belongs in the approval's transaction, and is to be repeated when more has been read. */
export async function indexApproved(db: Db, stored: StoredSubmission): Promise<void> {
  const submission = toSubmission(stored);
  const { photos, receipt } = await findReadings(db, stored);
  const fingerprints = receipt ? fingerprintsOf(receipt) : [];
  const keys = [
    ...paperKeys(fingerprints, submission.kind === 'claim' ? [submission.receipt] : []),
    ...keysOfAll(fingerprints, (fingerprint) => basketKeys(fingerprint).stored),
    ...submissionPhotos(submission).flatMap(({ key, role }) => {
      const photo = photos.get(key);
      return photo ? pictureKey(photo.pictureHash ?? photo.imageHash, role === 'receipt') : [];
    }),
  ];
  const photoKeys = packList(db, receiptKeysIn(stored.submission));
  await insertKeys(db, { id: submission.id, keys: packList(db, keys), photoKeys });
}

async function indexAll({ db }: Context, jobs: Job[]): Promise<void> {
  await db.transaction().execute(async (trx) => {
    for (const { subject } of jobs) {
      const stored = await findStored(trx, subject);
      if (stored) await indexApproved(trx, stored);
    }
  });
}

/** For what was approved before there was this index. */
export const indexingSweep = jobSweep('indexing', SECOND_MS, [
  { kind: 'index', run: (context, job) => indexAll(context, [job]).then(() => 'done'), runTogether: indexAll },
]);
