import { existsSync } from 'node:fs';
import { countOf } from '../../../src/utils/domain/wording/wording';
import { trialBooksFile } from '../../app/connectAirwallex';
import { connect, describeDatabase, isOurs, sqliteFile } from '../../app/openDatabase';
import { openPhotoStore } from '../../app/openPhotoStore';
import type { Db } from '../../platform/database/tables';
import { OperatorError } from '../../platform/operatorError';
import { openPhotoFolder, type PhotoStore } from '../../platform/services/photoStore';
import { readBucketSettings, readStorageSettings, type StorageSettings } from '../../platform/settings/settings';
import { copyPhotos, type PhotoCounts } from './copyPhotos';
import { copySqlite, databaseIn, dumpDatabase } from './databaseCopies';
import { fillNewFolder, finish, UNFINISHED } from './newFolder';

function nothingStored(settings: StorageSettings): OperatorError {
  return new OperatorError(`Nothing is stored at ${describeDatabase(settings)}. Check DATA_DIR and DATABASE_URL.`);
}

async function photosOf(db: Db, { dataDir }: StorageSettings): Promise<PhotoStore> {
  const installation = await db.selectFrom('installation').selectAll().executeTakeFirstOrThrow();
  // 0.1.0 had no buckets.
  if (installation.photoBucket === undefined) return openPhotoFolder(dataDir);
  return openPhotoStore(db, { dataDir, photoBucket: readBucketSettings(process.env) });
}

/** The database goes first, so that each of its claims finds its photos, and gets its name last. */
async function copyInto(folder: string, db: Db, settings: StorageSettings): Promise<PhotoCounts> {
  if (!(await isOurs(db))) throw nothingStored(settings);
  const photos = await photosOf(db, settings);
  const file = databaseIn(folder, Boolean(settings.databaseUrl));
  return fillNewFolder(folder, file + UNFINISHED, async () => {
    console.log(`Copying the database at ${describeDatabase(settings)}.`);
    await dumpDatabase(settings, file + UNFINISHED);
    const books = trialBooksFile(settings);
    if (existsSync(books)) await copySqlite(books, trialBooksFile({ dataDir: folder }));
    const counts = await copyPhotos(db, photos, await openPhotoFolder(folder));
    await finish(file);
    return counts;
  });
}

/** Does not migrate the database, so that a backup can come before an upgrade. */
export async function backUp(folder: string): Promise<void> {
  const settings = readStorageSettings(process.env);
  if (!settings.databaseUrl && !existsSync(sqliteFile(settings.dataDir))) throw nothingStored(settings);
  const db = connect(settings);
  const { copied, missing } = await copyInto(folder, db, settings)
    .catch(({ message, code }: NodeJS.ErrnoException) => {
      throw new OperatorError(`No backup was made: ${message || code}`);
    })
    .finally(() => db.destroy());

  console.log(`Backed up the database and ${countOf(copied, 'photo')} to ${folder}. Settings are not included.`);
  if (missing === 0) return;
  console.log(`MISSING: ${countOf(missing, 'photo')} could not be found. Check DATA_DIR and PHOTO_BUCKET.`);
  process.exitCode = 1;
}
