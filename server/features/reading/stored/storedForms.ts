import { z } from 'zod';
import { type ReceiptFields, receiptFieldsSchema } from '../../../../src/utils/domain/schemas/photos';
import type { ReadingColumns } from '../../photos/readingRows';
import type { ReceiptFindings } from '../findings';
import type { Fingerprint, OwnReading } from '../fingerprint/fingerprint';
import type { LabelFindings } from '../label/findings';

/**
 * Raise one when that reader has become better. What an earlier one stored goes on serving, and is replaced once a
 * pending submission needs it or its owner asks. The schemas below must go on taking every earlier form.
 */
export const READER_VERSIONS = { receipt: 1, barcode: 1, date: 1 };

export type Sought = keyof typeof READER_VERSIONS;

export type Stored<Findings> = Findings & { isOutdated: boolean };

/** What the server's own reader and Bedrock have made of a receipt. Whatever is damaged is null. */
export type ReceiptAnswers = {
  fingerprint: Fingerprint | null;
  receipt: Stored<ReceiptFindings> | null;
  bedrock: ReceiptFields | null;
  hasBedrockAnswered: boolean;
};

export const BLANK_RECEIPT: OwnReading = {
  findings: { storeName: null, purchaseDate: null, totalCents: null, minuteOfDay: null, lines: [] },
  fingerprint: '',
};

const date = z.iso.date();
const region = z.object({
  x: z.number(),
  y: z.number(),
  width: z.number(),
  height: z.number(),
  section: z.int().min(0).optional(),
});
const found = <Value extends z.ZodType>(value: Value) => z.object({ value, region }).nullable();
const line = receiptFieldsSchema.shape.lines.element;

/** 0.2.0 stored none. */
const version = z.int().min(1).default(1);

const receiptSchema = z.object({
  version,
  storeName: found(z.string()),
  purchaseDate: found(date),
  totalCents: found(z.int()),
  isTotalConfirmed: z.boolean().optional(),
  minuteOfDay: z.int().nullable(),
  lines: z.array(line.extend({ region })),
}) satisfies z.ZodType<ReceiptFindings>;

const labelSchema = z.object({
  version,
  barcode: found(z.object({ upc: z.string(), bestByDate: date.nullable() })),
  dates: z.array(
    z.object({
      year: z.int().nullable(),
      month: z.int(),
      day: z.int().nullable(),
      isLabelled: z.boolean(),
      printed: z.string(),
      region,
    }),
  ),
}) satisfies z.ZodType<LabelFindings>;

/** 0.1.0 stored lines with a name and a price alone. */
const bedrockSchema = receiptFieldsSchema.extend({
  purchaseDate: date.nullable(),
  lines: z.array(line.extend({ quantity: z.int().default(1), upc: z.string().nullable().default(null) })),
});

const fingerprintSchema = z.string().regex(/^[\w-]*$/);

function parsed<Value>(schema: z.ZodType<Value>, json: string | null = null): Value | null {
  if (json === null) return null;
  try {
    return schema.parse(JSON.parse(json));
  } catch {
    return null;
  }
}

function withAge<Findings extends { version: number }>(findings: Findings | null, sought: Sought) {
  return findings && { ...findings, isOutdated: findings.version < READER_VERSIONS[sought] };
}

export function labelIn(row: ReadingColumns, sought: 'barcode' | 'date'): Stored<LabelFindings> | null {
  return withAge(parsed(labelSchema, row[`${sought}Findings`]), sought);
}

export function receiptAnswersIn(row: ReadingColumns = {}): ReceiptAnswers {
  const fingerprint = fingerprintSchema.safeParse(row.fingerprint).data ?? null;
  const bedrock = parsed(bedrockSchema, row.reading);
  return {
    fingerprint,
    // Findings alone would pass for a receipt that has been compared with the others.
    receipt: fingerprint === null ? null : withAge(parsed(receiptSchema, row.receiptFindings), 'receipt'),
    bedrock,
    hasBedrockAnswered: row.reading ? bedrock !== null : Boolean(row.ocrRaw),
  };
}

/** Throws for findings that could not be opened again, since their photo would then be read without end. */
export function storedForm(findings: ReceiptFindings | LabelFindings, sought: Sought): string {
  const schema = sought === 'receipt' ? receiptSchema : labelSchema;
  return JSON.stringify(schema.parse({ ...findings, version: READER_VERSIONS[sought] }));
}

/** Whether the reader has yet to make its one reading, which then stands. */
export function isDue(findings: Stored<object> | null | undefined): boolean {
  return findings?.isOutdated ?? true;
}
