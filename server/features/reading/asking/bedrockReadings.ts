import type { ReceiptFields } from '../../../../src/utils/domain/schemas/photos';
import { tidyLine } from '../../../../src/utils/domain/typedText';
import type { Context } from '../../../platform/context';
import { SECOND_MS } from '../../../platform/time';
import { changeReadings, receiptName } from '../../photos/readingRows';
import { isPersonal } from '../receipt/rows/personal';
import { receiptAnswersIn } from '../stored/storedForms';
import { findReadReceipt } from '../stored/storedReceipts';
import { startWait, type Wait } from './waiting';

export const GRACE_MS = { short: 3 * SECOND_MS, long: 10 * SECOND_MS };

const LONG_NUMBER = /\d(?:[ -]?\d){7,}/g;

/** A model may take a payment for a product. No product's name needs a long number, whatever that is of. */
function withoutPersonalText(fields: ReceiptFields): ReceiptFields {
  const plain = (name: string | null): string | null =>
    (name && !isPersonal(name) && tidyLine(name.replace(LONG_NUMBER, ''))) || null;
  const lines = fields.lines.flatMap((line) => {
    const name = plain(line.name);
    return name ? { ...line, name } : [];
  });
  return { ...fields, storeName: plain(fields.storeName), lines };
}

async function ask({ db, log, photoStore, readReceipt }: Context, keys: string[]): Promise<void> {
  const jpegs = (await Promise.all(keys.map((key) => photoStore.read(key)))).flatMap((jpeg) => jpeg ?? []);
  const answer =
    jpegs.length === keys.length &&
    (await readReceipt?.(...jpegs).catch((error: unknown) =>
      log.warn({ err: error }, 'Bedrock could not read a receipt'),
    ));
  if (!answer) return;

  const reading = answer.reading && withoutPersonalText(answer.reading);
  const columns = { ocrRaw: JSON.stringify(answer.rawWith(reading)), reading: reading && JSON.stringify(reading) };
  await db
    .transaction()
    .execute((trx) => changeReadings(trx, keys, (row) => (receiptAnswersIn(row).bedrock ? {} : columns)));
}

/** Each call in progress, by its receipt's name. Whoever asks meanwhile shares it, and its failure too. */
const calls = new Map<string, Promise<void>>();

async function askIfWanted(context: Context, keys: string[], evenIfAnswered: boolean): Promise<void> {
  const receipt = await findReadReceipt(context.db, keys);
  if (receipt?.userId && !receipt.bedrock && (evenIfAnswered || !receipt.hasBedrockAnswered)) await ask(context, keys);
}

/** Stores Bedrock's reading of a receipt's photos, if a model is set. Its first useful one stands. */
export async function askBedrock(context: Context, keys: string[], { evenIfAnswered = false } = {}): Promise<void> {
  if (!context.readReceipt) return;
  const name = receiptName(keys);
  const call = calls.get(name) ?? askIfWanted(context, keys, evenIfAnswered).finally(() => calls.delete(name));
  calls.set(name, call);
  await call;
}

/** How long anyone waits for Bedrock once the built-in reader has had its try. A later answer is still stored. */
export async function startGrace({ db }: Context, keys: string[]): Promise<Wait> {
  const own = (await findReadReceipt(db, keys))?.receipt;
  const hasFound = own && (own.purchaseDate || own.totalCents || own.lines.length > 0);
  return startWait(hasFound ? GRACE_MS.short : GRACE_MS.long);
}
