import type { Context } from '../../platform/context';
import type { TaskOptions } from '../../platform/workers/options';
import { recordPictureHash } from '../photos/storedPhotos';
import { canRead, MOST_READER_BYTES, reportFailure } from './readers';
import type { ReadPhoto } from './stored/storedReadings';
import { inLine, type Wait } from './waiting';

/** A JPEG's headers take about half of this, which leaves too little for a word or a barcode. */
const FEWEST_LEGIBLE_BYTES = 1024;

/** `done` includes finding nothing. `failed` is this photo's fault, and `postponed` is not. */
export type ReadOutcome = 'done' | 'failed' | 'postponed';

type Task<Reading> = {
  /** The photos, or nothing once they are read. */
  findUnread(): Promise<ReadPhoto[] | undefined>;
  read(jpegs: Buffer[], turn: TaskOptions): Promise<Reading>;
  /** What is stored for photos that are too small to show anything. Without it they are read like any other. */
  nothing?: Reading;
  store(reading: Reading): Promise<void>;
};

async function readUnread<Reading extends object>(
  context: Context,
  task: Task<Reading>,
  keys: string[],
  turn: TaskOptions,
): Promise<ReadOutcome> {
  const files = await Promise.all(keys.map((key) => context.photoStore.read(key)));
  const jpegs = files.flatMap((jpeg) => jpeg ?? []);
  if (jpegs.length < keys.length) {
    const photoKey = keys[files.findIndex((jpeg) => !jpeg)];
    context.log.warn({ photoKey }, 'A photo could not be read, because its file is missing');
    return 'failed';
  }
  if (task.nothing && jpegs.every(({ length }) => length < FEWEST_LEGIBLE_BYTES))
    return task.store(task.nothing).then(() => 'done');
  if (!canRead()) return 'postponed';

  const reading = await task
    .read(jpegs, turn)
    .catch((error: unknown): ReadOutcome => (reportFailure(context.log, error) ? 'postponed' : 'failed'));
  if (typeof reading === 'string') return reading;
  await task.store(reading);
  return 'done';
}

/** An owner's tasks go one at a time, so that nothing is read twice and only one task's photos are held in memory. */
export async function readInTurn<Reading extends object>(
  context: Context,
  task: Task<Reading>,
  wait?: Wait,
): Promise<ReadOutcome> {
  const photos = (await task.findUnread()) ?? [];
  const userId = photos[0]?.userId;
  if (!userId) return 'done';
  for (const { key, pictureHash } of photos) if (!pictureHash) await recordPictureHash(context, key);

  return inLine(`photos of ${userId}`, wait, async (isAwaited) => {
    if (wait?.aborted) return 'postponed';
    if (!(await task.findUnread())?.[0]?.userId) return 'done';
    const keys = photos.map(({ key }) => key);
    return readUnread(context, task, keys, {
      userId,
      mostBytes: MOST_READER_BYTES,
      get isBackground() {
        return !isAwaited();
      },
    });
  });
}
