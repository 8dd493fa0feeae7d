import { serveTasks } from '../../platform/workers/serveTasks';
import type { ReceiptFindings } from './findings';
import { fingerprintOf, type OwnReading } from './fingerprint/fingerprint';
import type { LabelFindings } from './label/findings';
import { readLabel } from './label/readLabel';
import { readLongReceipt } from './receipt/long/readLongReceipt';
import { readReceipt } from './receipt/readReceipt';
import type { Page } from './text/page';
import { rowsOf } from './text/rows';
import { loadTextReader, type TextReader } from './text/textReader';

/** A page's text never leaves the worker: only fields and a fingerprint do. */
export type ReadingTasks = {
  receipt(jpeg: Buffer): Promise<OwnReading>;
  longReceipt(jpegs: Buffer[]): Promise<{ whole: OwnReading; sections: OwnReading[] }>;
  barcode(jpeg: Buffer): Promise<{ findings: LabelFindings }>;
  date(jpeg: Buffer): Promise<{ findings: LabelFindings }>;
};

function readingOf({ findings, page }: { findings: ReceiptFindings; page: Page }): OwnReading {
  const rows = rowsOf(page).map(({ text }) => text);
  return { findings, fingerprint: fingerprintOf(rows, findings) };
}

function readingTasks(reader: TextReader): ReadingTasks {
  return {
    receipt: async (jpeg) => readingOf(await readReceipt(reader, jpeg)),
    async longReceipt(jpegs) {
      const { findings, rows, sections } = await readLongReceipt(reader, jpegs);
      return { whole: { findings, fingerprint: fingerprintOf(rows, findings) }, sections: sections.map(readingOf) };
    },
    barcode: async (jpeg) => ({ findings: await readLabel(reader, jpeg, 'barcode') }),
    date: async (jpeg) => ({ findings: await readLabel(reader, jpeg, 'date') }),
  };
}

serveTasks(loadTextReader().then(readingTasks));
