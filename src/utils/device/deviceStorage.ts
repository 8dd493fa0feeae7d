import AsyncStorage from '@react-native-async-storage/async-storage';
import type { z } from 'zod';

/** Null for a record that is absent or cannot be read. An unreadable record is left as it is. */
export async function readRecord<Value>(key: string, schema: z.ZodType<Value>): Promise<Value | null> {
  try {
    return schema.parse(JSON.parse((await AsyncStorage.getItem(key)) ?? 'null'));
  } catch {
    return null;
  }
}

async function keysFrom(keyPrefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
}

/** The records as they are stored, whatever their format. Rejects unless every one was read. */
export async function readRecordTexts(keyPrefix: string): Promise<string[]> {
  const texts = await Promise.all((await keysFrom(keyPrefix)).map((key) => AsyncStorage.getItem(key)));
  return texts.filter((text) => text !== null);
}

/** Reads each record alone, so that a damaged one hides no other. */
export async function readRecords<Value>(keyPrefix: string, schema: z.ZodType<Value>): Promise<Value[]> {
  const records = await Promise.all((await keysFrom(keyPrefix)).map((key) => readRecord(key, schema)));
  return records.filter((record) => record !== null);
}

export function writeRecord(key: string, value: unknown): Promise<void> {
  return AsyncStorage.setItem(key, JSON.stringify(value));
}

export function removeRecord(key: string): Promise<void> {
  return AsyncStorage.removeItem(key);
}
