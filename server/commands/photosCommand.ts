import { existsSync } from 'node:fs';
import { join } from 'node:path';
import type { Command } from 'commander';
import { countOf } from '../../src/utils/domain/wording/wording';
import { bucketInUse } from '../app/openPhotoStore';
import { countPhotoFiles, movePhotos } from '../features/photos/movePhotos';
import type { Db } from '../platform/database/tables';
import { OperatorError } from '../platform/operatorError';
import { openPhotoBucket } from '../platform/services/photoBucket';
import { type BucketSettings, readBucketSettings, readStorageSettings } from '../platform/settings/settings';
import { withDatabase } from './command';
import { withProgress } from './progress';

async function requireServedBucket(db: Db): Promise<BucketSettings> {
  const bucket = readBucketSettings(process.env);
  if (!bucket || bucket === 'none') throw new OperatorError('Set PHOTO_BUCKET to the bucket that the photos go to.');
  if ((await bucketInUse(db)) === bucket.name) return bucket;
  throw new OperatorError(
    `Restart every server with PHOTO_BUCKET=${bucket.name} first. Without it, a server loses sight of each photo that moves.`,
  );
}

async function runMove(db: Db): Promise<void> {
  const settings = await requireServedBucket(db);
  const { dataDir } = readStorageSettings(process.env);
  const folder = join(dataDir, 'photos');
  if (!existsSync(folder)) throw new OperatorError(`There is no folder ${folder}. Check DATA_DIR.`);
  const [bucket, total] = await Promise.all([openPhotoBucket(settings), countPhotoFiles(dataDir)]);
  console.log(`Moving ${countOf(total, 'photo')} from ${folder} to the bucket ${settings.name}.`);

  const counts = { moved: 0, left: 0 };
  try {
    await withProgress(total, (step) =>
      movePhotos(db, dataDir, bucket, (outcome) => {
        counts[outcome]++;
        step();
      }),
    );
  } catch (error) {
    throw new OperatorError(`${(error as Error).message}.\nNothing is lost. Run the command again to carry on.`);
  } finally {
    console.log(`Moved ${countOf(counts.moved, 'photo')}.`);
  }
  if (counts.left > 0) console.log(`Left ${countOf(counts.left, 'file')} that no account in this database has.`);
}

export function photosCommand(cli: Command): void {
  cli
    .command('photos')
    .description('look after the stored photos')
    .command('move')
    .description('move the photos in DATA_DIR into PHOTO_BUCKET; safe while serving, and to stop and run again')
    .action(() => withDatabase(runMove));
}
