import { deserialize, serialize } from 'node:v8';
import sharp from 'sharp';
import { serveTasks } from '../../platform/workers/serveTasks';
import type { ReceiptFindings } from './findings';
import { fingerprintOf, type OwnReading } from './fingerprint/fingerprint';
import type { LabelFindings } from './label/findings';
import { readLabel } from './label/readLabel';
import { nextPhoto, nothingSeen, stepOfLongReceipt } from './receipt/long/readLongReceipt';
import { readReceipt } from './receipt/readReceipt';
import type { Page } from './text/page';
import { rowsOf } from './text/rows';
import { loadTextReader, type TextReader } from './text/textReader';

export type LongReading = { whole: OwnReading; sections: OwnReading[] };

/** What the next step needs. Only a worker opens `sealed`, which holds the pages' text and must never be stored. */
export type PartlyRead = { sealed: Buffer; next: number };

/** One of `count` photos, with what the step before gave. */
type Step = { jpeg: Buffer; count: number; sealed?: Buffer };

/** A finished reading holds no page's text: only fields and a fingerprint. */
export type ReadingTasks = {
  receipt(jpeg: Buffer): Promise<OwnReading>;
  longReceipt(step: Step): Promise<LongReading | PartlyRead>;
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
    async longReceipt({ jpeg, count, sealed }) {
      const result = await stepOfLongReceipt(reader, jpeg, sealed ? deserialize(sealed) : nothingSeen(count));
      if (!('findings' in result)) return { sealed: serialize(result), next: nextPhoto(result) };
      const { findings, rows, sections } = result;
      return { whole: { findings, fingerprint: fingerprintOf(rows, findings) }, sections: sections.map(readingOf) };
    },
    barcode: async (jpeg) => ({ findings: await readLabel(reader, jpeg, 'barcode') }),
    date: async (jpeg) => ({ findings: await readLabel(reader, jpeg, 'date') }),
  };
}

// Otherwise each resizing takes every core for a moment, and requests wait for one.
sharp.concurrency(1);
serveTasks(loadTextReader().then(readingTasks));
