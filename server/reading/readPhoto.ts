import type { Context } from '../context';
import { recordPictureHash } from '../photos/pictureHash';
import { canRead, MOST_READER_BYTES, readers, reportFailure } from './readers';
import { findReadPhoto, isRead, type Sought, storeReading } from './storedReadings';
import { inLine, type Wait } from './waiting';

/** A JPEG's headers take about half of this, which leaves too little for a word or a barcode. */
const FEWEST_LEGIBLE_BYTES = 1024;

/** `done` includes finding nothing. `failed` is this photo's fault, and `postponed` is not. */
export type ReadOutcome = 'done' | 'failed' | 'postponed';

type Job = { key: string; sought: Sought; userId: string };

async function readUnread(
  context: Context,
  { key, sought, userId }: Job,
  isAwaited: () => boolean,
): Promise<ReadOutcome> {
  const jpeg = await context.photoStore.read(key);
  if (!jpeg) {
    context.log.warn({ photoKey: key }, 'A photo could not be read, because its file is missing');
    return 'failed';
  }
  if (jpeg.length < FEWEST_LEGIBLE_BYTES) return 'done';
  if (!canRead()) return 'postponed';

  const turn = {
    userId,
    mostBytes: MOST_READER_BYTES,
    get isBackground() {
      return !isAwaited();
    },
  };
  const reading = await readers
    .run(sought, jpeg, turn)
    .catch((error: unknown): ReadOutcome => (reportFailure(context.log, error) ? 'postponed' : 'failed'));
  if (typeof reading === 'string') return reading;
  await storeReading(context.db, key, sought, reading);
  return 'done';
}

/**
 * Has the server's own reader read a photo and store what it finds, unless that is stored already. An owner's photos
 * go one at a time, so that none is read twice and only one is held in memory.
 */
export async function readPhoto(context: Context, key: string, sought: Sought, wait?: Wait): Promise<ReadOutcome> {
  const photo = await findReadPhoto(context.db, key);
  if (!photo?.userId || isRead(photo, sought)) return 'done';
  const { userId } = photo;
  if (!photo.pictureHash) await recordPictureHash(context, key);

  return inLine(`photos of ${userId}`, wait, async (isAwaited) => {
    if (wait?.aborted) return 'postponed';
    const latest = await findReadPhoto(context.db, key);
    return !latest?.userId || isRead(latest, sought) ? 'done' : readUnread(context, { key, sought, userId }, isAwaited);
  });
}
