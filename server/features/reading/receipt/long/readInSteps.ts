import type { Context } from '../../../../platform/context';
import { inTurn } from '../../../../platform/database/turns';
import { HOUR_MS } from '../../../../platform/time';
import { receiptName } from '../../../photos/readingRows';
import { ownerOfPhoto } from '../../../photos/storedPhotos';
import { readers } from '../../asking/readers';
import { type ReadOutcome, readInTurn } from '../../asking/readInTurn';
import type { Wait } from '../../asking/waiting';
import { BLANK_RECEIPT, isDue } from '../../stored/storedForms';
import type { ReadPhoto } from '../../stored/storedReadings';
import { findReadReceipt, storeLongReading } from '../../stored/storedReceipts';
import type { LongReading, PartlyRead } from '../../worker';

export type StepOutcome = ReadOutcome | 'unfinished';

/** Past this many, a receipt is read to its end and not put down, so that memory is bounded and no work is lost. */
const MOST_PARTLY_READ = 50;

/** Kept in memory alone, since it holds the pages' text. Another server, or this one restarted, begins again. */
const partlyRead = new Map<string, PartlyRead & { expiry: NodeJS.Timeout }>();

function forget(name: string): void {
  clearTimeout(partlyRead.get(name)?.expiry);
  partlyRead.delete(name);
}

function keep(name: string, part: PartlyRead): void {
  forget(name);
  partlyRead.set(name, { ...part, expiry: setTimeout(forget, HOUR_MS, name).unref() });
}

async function dueSections({ db }: Context, keys: string[]): Promise<ReadPhoto[] | undefined> {
  const found = await findReadReceipt(db, keys);
  if (isDue(found?.receipt) && found?.sections.every(({ userId }) => userId)) return found.sections;
  forget(receiptName(keys));
}

/** One task of a worker, with a turn and a deadline of its own. */
async function takeStep(context: Context, keys: string[], wait?: Wait): Promise<StepOutcome> {
  const name = receiptName(keys);
  const part = partlyRead.get(name);
  const at = part?.next ?? 0;
  const outcome = await readInTurn<LongReading | PartlyRead>(
    context,
    {
      async findUnread() {
        const sections = await dueSections(context, keys);
        // Someone else may have taken this step meanwhile.
        if (partlyRead.get(name) !== part) return undefined;
        // The first step opens every file, to learn that none is missing and that some show something.
        return part ? sections?.slice(at, at + 1) : sections;
      },
      read: ([jpeg], turn) =>
        readers.run('longReceipt', { jpeg: jpeg as Buffer, count: keys.length, sealed: part?.sealed }, turn),
      nothing: part ? undefined : { whole: BLANK_RECEIPT, sections: keys.map(() => BLANK_RECEIPT) },
      store: async (result) => ('sealed' in result ? keep(name, result) : storeLongReading(context.db, keys, result)),
    },
    wait,
  );
  return outcome === 'done' && (await dueSections(context, keys)) ? 'unfinished' : outcome;
}

/** An owner's go one at a time, since no request holds them back any longer. */
async function finishUnawaited(context: Context, keys: string[]): Promise<ReadOutcome> {
  const ownerId = await ownerOfPhoto(context.db, keys[0] as string);
  return inTurn(context.db, `long receipts of ${ownerId}`, () => readAllSteps(context, keys), { isPatient: true });
}

/** Once it has begun, it goes on in the background when the wait ends. */
export async function readAllSteps(context: Context, keys: string[], wait?: Wait): Promise<ReadOutcome> {
  const name = receiptName(keys);
  let outcome: StepOutcome = 'unfinished';
  while (outcome === 'unfinished') outcome = await takeStep(context, keys, wait);
  if (outcome === 'postponed' && wait?.aborted && partlyRead.has(name)) return finishUnawaited(context, keys);
  if (partlyRead.size > MOST_PARTLY_READ) forget(name);
  return outcome;
}

export function readNextStep(context: Context, keys: string[]): Promise<StepOutcome> {
  const canPutDown = partlyRead.size < MOST_PARTLY_READ || partlyRead.has(receiptName(keys));
  return canPutDown ? takeStep(context, keys) : readAllSteps(context, keys);
}
