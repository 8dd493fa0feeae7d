import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { trialBooksFile } from '../../app/connectAirwallex';
import { describeDatabase, openDatabase, sqliteFile } from '../../app/openDatabase';
import { bucketInUse, recordBucketInUse } from '../../app/openPhotoStore';
import { condemnStrayPhotos } from '../../features/photos/restoring';
import { carryOver } from '../../features/restore/carryOver';
import { makeSafe } from '../../features/restore/makeSafe';
import type { Db } from '../../platform/database/tables';
import { OperatorError } from '../../platform/operatorError';
import { openPhotoBucket } from '../../platform/services/photoBucket';
import { openPhotoFolder } from '../../platform/services/photoStore';
import { readBucketSettings, readStorageSettings, type StorageSettings } from '../../platform/settings/settings';
import { withDatabase } from '../command';
import { runAudit } from '../money/auditCommand';
import { copyPhotos } from './copyPhotos';
import { copySqlite, databaseIn, loadDatabase } from './databaseCopies';
import { describeRestore, type Restored } from './describeRestore';
import { fillNewFolder, UNFINISHED } from './newFolder';
import { type OldDatabase, openOldDatabase } from './oldDatabase';

const PASSWORD_IN_ADDRESS = /^\w+:\/\/(?:[^/]*:[^/]+@|.*[?&]password=)/;

function findDatabase(folder: string, isPostgres: boolean): string {
  const file = databaseIn(folder, isPostgres);
  if (existsSync(databaseIn(folder, !isPostgres)) && !existsSync(file)) {
    const advice = isPostgres ? 'SQLite. Unset DATABASE_URL.' : 'PostgreSQL. Set DATABASE_URL to an empty database.';
    throw new OperatorError(`this is a backup of ${advice}`);
  }
  for (const part of [file, join(folder, 'photos')]) {
    if (!existsSync(part)) throw new OperatorError(`there is no ${part}, so this is no backup, or was never finished.`);
  }
  return file;
}

async function restorePhotos(
  db: Db,
  folder: string,
  dataDir: string,
  old?: OldDatabase,
): Promise<Pick<Restored, 'photos' | 'photosAt' | 'strayPhotos'>> {
  const photoBucket = readBucketSettings(process.env) ?? 'none';
  const [source, own] = [await openPhotoFolder(folder), await openPhotoFolder(dataDir)];
  const knownBuckets = [await bucketInUse(db), old && (await bucketInUse(old.db))];
  await recordBucketInUse(db, { photoBucket });
  if (photoBucket === 'none') {
    return { photos: await copyPhotos(db, source, own), photosAt: join(dataDir, 'photos'), strayPhotos: 0 };
  }
  const bucket = await openPhotoBucket(photoBucket);
  const photos = await copyPhotos(db, source, bucket);
  // Any other bucket may be another installation's, named by mistake.
  const strayPhotos = knownBuckets.includes(photoBucket.name) ? await condemnStrayPhotos(db, bucket, new Date()) : 0;
  return { photos, photosAt: `the bucket ${photoBucket.name}`, strayPhotos };
}

/** The old folder's are the later, and so hold the transfers that were made since the backup. */
async function restoreTrialBooks(folder: string, settings: StorageSettings, old?: OldDatabase): Promise<string | null> {
  const books = [old?.dataDir ?? folder, folder].map((dataDir) => trialBooksFile({ dataDir })).find(existsSync);
  if (books) await copySqlite(books, trialBooksFile(settings));
  return books ?? null;
}

async function prepare(folder: string, settings: StorageSettings, old?: OldDatabase): Promise<Restored> {
  const now = new Date();
  const db = await openDatabase(settings, now, { mustExist: true, isRestoring: true });
  try {
    const carried = old ? await carryOver(db, old.db, now) : null;
    const removed = await makeSafe(db, old?.db, now);
    const trialBooks = await restoreTrialBooks(folder, settings, old);
    // After the erasures, so that no erased account's photo is copied.
    const photos = await restorePhotos(db, folder, settings.dataDir, old);
    return { old, carried, removed, trialBooks, ...photos };
  } finally {
    await db.destroy();
  }
}

async function restoreInto(settings: StorageSettings, folder: string, from?: string): Promise<Restored> {
  const { dataDir, databaseUrl } = settings;
  if (from && PASSWORD_IN_ADDRESS.test(from)) {
    throw new OperatorError(
      'others on this machine can see a command line. Leave the password out of --from, and set PGPASSWORD.',
    );
  }
  const file = findDatabase(folder, Boolean(databaseUrl));
  const old = from === undefined ? undefined : await openOldDatabase(from, settings);
  return fillNewFolder(dataDir, databaseUrl ? null : sqliteFile(dataDir) + UNFINISHED, () => {
    console.log(`Restoring ${folder} to ${describeDatabase(settings)}.`);
    return loadDatabase(file, settings, () => prepare(folder, settings, old));
  }).finally(() => old?.db.destroy());
}

export async function restore(folder: string, from?: string): Promise<void> {
  const settings = readStorageSettings(process.env);
  const restored = await restoreInto(settings, folder, from).catch(({ message, code }: NodeJS.ErrnoException) => {
    throw new OperatorError(`Not restored: ${message || code}`);
  });
  console.log(describeRestore(restored, settings.mode).join('\n'));
  if (restored.photos.missing > 0) process.exitCode = 1;
  await withDatabase(runAudit);
}
