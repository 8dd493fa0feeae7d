import type { Context } from '../../../platform/context';
import { inTurn, type TurnKey } from '../../../platform/database/turns';
import type { TaskOptions } from '../../../platform/workers/tasks';
import { accountsOfPerson } from '../../accounts/links/person';
import { recordPictureHash } from '../../photos/storedPhotos';
import type { ReadPhoto } from '../stored/storedReadings';
import { canRead, MOST_READER_BYTES, reportFailure } from './readers';
import type { Wait } from './waiting';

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

/** Every reading that has been asked for and has not ended, by the name of its photos. */
const asked = new Set<{ name: string; wait?: Wait }>();

/**
 * Photos are read by one task at a time, so that nothing is read twice. Before that, a request waits for its own other
 * readings and for its person's, so that neither fills the readers' line, or memory with photos. The background reads
 * one at a time anyway, and must not be held up in one person's queue.
 */
export async function readInTurn<Reading extends object>(
  context: Context,
  task: Task<Reading>,
  wait?: Wait,
): Promise<ReadOutcome> {
  const { db } = context;
  const photos = (await task.findUnread()) ?? [];
  const userId = photos[0]?.userId;
  if (!userId) return 'done';
  for (const { key, pictureHash } of photos) if (!pictureHash) await recordPictureHash(context, key);

  const keys = photos.map(({ key }) => key);
  const name = `reading of ${keys}`;
  const accounts = await accountsOfPerson(db, userId);
  const turn: TaskOptions = {
    userId,
    sharesTurnWith: accounts,
    mostBytes: MOST_READER_BYTES,
    get isBackground() {
      return !wait && ![...asked].some((other) => other.name === name && other.wait?.aborted === false);
    },
  };
  async function readAfter([queue, ...later]: TurnKey[]): Promise<ReadOutcome> {
    if (wait?.aborted) return 'postponed';
    if (queue) return inTurn(db, queue, () => readAfter(later), { isPatient: true });
    return (await task.findUnread())?.[0]?.userId ? readUnread(context, task, keys, turn) : 'done';
  }

  const asking = { name, wait };
  asked.add(asking);
  const queues = wait ? [wait, `readings for ${accounts.toSorted()[0]}`, name] : [name];
  return readAfter(queues).finally(() => asked.delete(asking));
}
