import type { ReceiptFields } from '../../../src/utils/domain/schemas/photos';
import { tidyLine } from '../../../src/utils/domain/typedText';
import type { Context } from '../../platform/context';
import { inTurn } from '../../platform/database/turns';
import { changeReadings, receiptName } from '../photos/readingRows';
import { isPersonal } from './receipt/rows/personal';
import { receiptAnswersIn } from './stored/storedForms';
import { findReadReceipt, type ReadReceipt } from './stored/storedReceipts';
import type { Wait } from './waiting';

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

/** Stores Bedrock's reading of a receipt's photos, if a model is set. Its first useful one stands. */
export async function askBedrock(
  context: Context,
  keys: string[],
  { wait, evenIfAnswered = false }: { wait?: Wait; evenIfAnswered?: boolean },
): Promise<void> {
  if (!context.readReceipt) return;
  const isWanted = (receipt?: ReadReceipt): boolean =>
    Boolean(receipt?.userId && !receipt.bedrock && (evenIfAnswered || !receipt.hasBedrockAnswered));

  async function askIfWanted(): Promise<void> {
    if (!wait?.aborted && isWanted(await findReadReceipt(context.db, keys))) await ask(context, keys);
  }
  await inTurn(context.db, `Bedrock on ${receiptName(keys)}`, askIfWanted, { isPatient: true });
}
