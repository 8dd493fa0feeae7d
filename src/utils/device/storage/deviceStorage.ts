import type { z } from 'zod';
import { readText, removeText, textKeys, updateText, writeText } from './textStorage';

function parseRecord<Value>(text: string | null, schema: z.ZodType<Value>): Value | null {
  try {
    return schema.parse(JSON.parse(text ?? 'null'));
  } catch {
    return null;
  }
}

/** Null for a record that is absent or cannot be read. An unreadable record is left as it is. */
export async function readRecord<Value>(key: string, schema: z.ZodType<Value>): Promise<Value | null> {
  return parseRecord(await readText(key).catch(() => null), schema);
}

/** The records as they are stored, whatever their format. Rejects unless every one was read. */
export async function readRecordTexts(keyPrefix: string): Promise<string[]> {
  const keys = (await textKeys()).filter((key) => key.startsWith(keyPrefix));
  return (await Promise.all(keys.map(readText))).filter((text) => text !== null);
}

/** A damaged record hides no other. Rejects when the storage itself fails, which must not pass for no records. */
export async function readRecords<Value>(keyPrefix: string, schema: z.ZodType<Value>): Promise<Value[]> {
  const texts = await readRecordTexts(keyPrefix);
  return texts.map((text) => parseRecord(text, schema)).filter((record) => record !== null);
}

/** Resolves once the record would outlive the app being killed. */
export function writeRecord(key: string, value: unknown): Promise<void> {
  return writeText(key, JSON.stringify(value));
}

/** Stores what `change` makes of the record, with no other tab's write between. Null is no record. */
export function updateRecord<Value>(
  key: string,
  schema: z.ZodType<Value>,
  change: (stored: Value | null, isUnreadable: boolean) => object | null,
): Promise<void> {
  return updateText(key, (text) => {
    const stored = parseRecord(text, schema);
    const record = change(stored, stored === null && text !== null);
    return record && JSON.stringify(record);
  });
}

export function removeRecord(key: string): Promise<void> {
  return removeText(key);
}
