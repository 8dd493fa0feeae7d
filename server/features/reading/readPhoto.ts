import type { Context } from '../../platform/context';
import type { TaskOptions } from '../../platform/workers/options';
import { recordPictureHash } from '../photos/storedPhotos';
import type { OwnReading } from './fingerprint/fingerprint';
import { canRead, MOST_READER_BYTES, readers, reportFailure } from './readers';
import { findReadPhoto, isRead, type ReadPhoto, type Sought, storeReading } from './stored/storedReadings';
import { findReadReceipt, storeLongReading } from './stored/storedReceipts';
import { inLine, type Wait } from './waiting';

/** A JPEG's headers take about half of this, which leaves too little for a word or a barcode. */
const FEWEST_LEGIBLE_BYTES = 1024;

const BLANK_RECEIPT: OwnReading = {
  findings: { storeName: null, purchaseDate: null, totalCents: null, minuteOfDay: null, lines: [] },
  fingerprint: '',
};
const BLANK_LABEL = { findings: { barcode: null, dates: [] } };

/** `done` includes finding nothing. `failed` is this photo's fault, and `postponed` is not. */
export type ReadOutcome = 'done' | 'failed' | 'postponed';

type Task<Reading> = {
  /** The photos, or nothing once they are read. */
  findUnread(): Promise<ReadPhoto[] | undefined>;
  read(jpegs: Buffer[], turn: TaskOptions): Promise<Reading>;
  /** What is stored for photos that are too small to show anything. */
  nothing: Reading;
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
  if (jpegs.every(({ length }) => length < FEWEST_LEGIBLE_BYTES)) return task.store(task.nothing).then(() => 'done');
  if (!canRead()) return 'postponed';

  const reading = await task
    .read(jpegs, turn)
    .catch((error: unknown): ReadOutcome => (reportFailure(context.log, error) ? 'postponed' : 'failed'));
  if (typeof reading === 'string') return reading;
  await task.store(reading);
  return 'done';
}

/** An owner's tasks go one at a time, so that nothing is read twice and only one task's photos are held in memory. */
async function runTask<Reading extends object>(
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

/** Has the server's own reader read a photo and store what it finds, unless that is stored already. */
export function readPhoto(context: Context, key: string, sought: Sought, wait?: Wait): Promise<ReadOutcome> {
  const { db } = context;
  return runTask(
    context,
    {
      findUnread: () => findReadPhoto(db, key).then((photo) => (photo && !isRead(photo, sought) ? [photo] : undefined)),
      read: ([jpeg], turn) => readers.run(sought, jpeg as Buffer, turn),
      nothing: sought === 'receipt' ? BLANK_RECEIPT : BLANK_LABEL,
      store: (reading) => storeReading(db, key, sought, reading),
    },
    wait,
  );
}

/** The same for a receipt, whose photos are read together. */
export function readReceiptPhotos(context: Context, keys: string[], wait?: Wait): Promise<ReadOutcome> {
  const { db } = context;
  if (keys.length === 1) return readPhoto(context, keys[0] as string, 'receipt', wait);
  return runTask(
    context,
    {
      findUnread: () => findReadReceipt(db, keys).then((found) => (found?.receipt ? undefined : found?.sections)),
      read: (jpegs, turn) => readers.run('longReceipt', jpegs, turn),
      nothing: { whole: BLANK_RECEIPT, sections: keys.map(() => BLANK_RECEIPT) },
      store: (reading) => storeLongReading(db, keys, reading),
    },
    wait,
  );
}
