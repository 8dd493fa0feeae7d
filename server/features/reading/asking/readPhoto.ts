import type { Context } from '../../../platform/context';
import { readAllSteps, readNextStep, type StepOutcome } from '../receipt/long/readInSteps';
import { BLANK_RECEIPT, isDue, type Sought } from '../stored/storedForms';
import { findingsOf, findReadPhoto, storeReading } from '../stored/storedReadings';
import { readers } from './readers';
import { type ReadOutcome, readInTurn } from './readInTurn';
import type { Wait } from './waiting';

const BLANK_LABEL = { findings: { barcode: null, dates: [] } };

/** Has the server's own reader read a photo and store what it finds, unless that is stored already. */
export function readPhoto(context: Context, key: string, sought: Sought, wait?: Wait): Promise<ReadOutcome> {
  const { db } = context;
  return readInTurn(
    context,
    {
      findUnread: () =>
        findReadPhoto(db, key).then((photo) => (photo && isDue(findingsOf(photo, sought)) ? [photo] : undefined)),
      read: ([jpeg], turn) => readers.run(sought, jpeg as Buffer, turn),
      nothing: sought === 'receipt' ? BLANK_RECEIPT : BLANK_LABEL,
      store: (reading) => storeReading(db, key, sought, reading),
    },
    wait,
  );
}

/** The same for a receipt, whose photos are read as one paper. */
export function readReceiptPhotos(context: Context, keys: string[], wait?: Wait): Promise<ReadOutcome> {
  return keys.length > 1 ? readAllSteps(context, keys, wait) : readPhoto(context, keys[0] as string, 'receipt', wait);
}

/** As much of that as one photo takes, for the background, which has others to serve. */
export function readNextOfReceipt(context: Context, keys: string[]): Promise<StepOutcome> {
  return keys.length > 1 ? readNextStep(context, keys) : readReceiptPhotos(context, keys);
}
