import type { Context } from '../../platform/context';
import type { OwnReading } from './fingerprint/fingerprint';
import { readers } from './readers';
import { type ReadOutcome, readInTurn } from './readInTurn';
import { isDue, type Sought } from './stored/storedForms';
import { findingsOf, findReadPhoto, storeReading } from './stored/storedReadings';
import { findReadReceipt, storeLongReading } from './stored/storedReceipts';
import type { Wait } from './waiting';

const BLANK_RECEIPT: OwnReading = {
  findings: { storeName: null, purchaseDate: null, totalCents: null, minuteOfDay: null, lines: [] },
  fingerprint: '',
};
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

/** The same for a receipt, whose photos are read together. */
export function readReceiptPhotos(context: Context, keys: string[], wait?: Wait): Promise<ReadOutcome> {
  const { db } = context;
  if (keys.length === 1) return readPhoto(context, keys[0] as string, 'receipt', wait);
  return readInTurn(
    context,
    {
      findUnread: () =>
        findReadReceipt(db, keys).then((found) => (isDue(found?.receipt) ? found?.sections : undefined)),
      read: (jpegs, turn) => readers.run('longReceipt', jpegs, turn),
      nothing: { whole: BLANK_RECEIPT, sections: keys.map(() => BLANK_RECEIPT) },
      store: (reading) => storeLongReading(db, keys, reading),
    },
    wait,
  );
}
