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

/** Reads each record alone, so that a damaged one hides no other. */
export async function readRecords<Value>(keyPrefix: string, schema: z.ZodType<Value>): Promise<Value[]> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
  const records = await Promise.all(keys.map((key) => readRecord(key, schema)));
  return records.filter((record) => record !== null);
}

export function writeRecord(key: string, value: unknown): Promise<void> {
  return AsyncStorage.setItem(key, JSON.stringify(value));
}

export function removeRecord(key: string): Promise<void> {
  return AsyncStorage.removeItem(key);
}
