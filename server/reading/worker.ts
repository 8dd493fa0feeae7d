import { serveJobs } from '../workers/serveJobs';
import type { ReceiptFindings } from './findings';
import { type Fingerprint, fingerprintOf } from './fingerprint/fingerprint';
import type { LabelFindings } from './label/findings';
import { readLabel } from './label/readLabel';
import { readReceipt } from './receipt/readReceipt';
import { rowsOf } from './text/rows';
import { loadTextReader, type TextReader } from './text/textReader';

/** A page's text never leaves the worker: only fields and a fingerprint do. */
export type ReadingJobs = {
  receipt(jpeg: Buffer): Promise<{ findings: ReceiptFindings; fingerprint: Fingerprint }>;
  barcode(jpeg: Buffer): Promise<{ findings: LabelFindings }>;
  date(jpeg: Buffer): Promise<{ findings: LabelFindings }>;
};

function readingJobs(reader: TextReader): ReadingJobs {
  return {
    async receipt(jpeg) {
      const { findings, page } = await readReceipt(reader, jpeg);
      const rows = rowsOf(page).map(({ text }) => text);
      return {
        findings,
        fingerprint: fingerprintOf(rows, findings),
      };
    },
    barcode: async (jpeg) => ({ findings: await readLabel(reader, jpeg, 'barcode') }),
    date: async (jpeg) => ({ findings: await readLabel(reader, jpeg, 'date') }),
  };
}

serveJobs(loadTextReader().then(readingJobs));
