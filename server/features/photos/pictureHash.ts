import { createHash } from 'node:crypto';
import type { Context } from '../../platform/context';

/** Unlike the hash of an upload, this is blind to metadata and to bytes after the picture. */
export function pictureHashOf(storedJpeg: Buffer): string {
  return createHash('sha256').update(storedJpeg).digest('hex');
}

/** For a photo that 0.1.0 stored, which has none. Gives null when the file is gone. */
export async function recordPictureHash({ db, photoStore }: Context, key: string): Promise<string | null> {
  const jpeg = await photoStore.read(key);
  if (!jpeg) return null;
  const pictureHash = pictureHashOf(jpeg);
  await db.updateTable('photos').set({ pictureHash }).where('key', '=', key).execute();
  return pictureHash;
}
