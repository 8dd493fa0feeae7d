import { onTestFinished } from 'vitest';
import { openDatabase } from '../../app/openDatabase';
import { type Deadlines, REQUEST_DEADLINES } from '../../platform/database/deadlines';
import type { Db } from '../../platform/database/tables';
import { readStorageSettings } from '../../platform/settings/settings';
import { createStorage, type Storage } from './storage';

type Opening = { url?: string; deadlines?: Partial<Deadlines> };

export async function useStorage(): Promise<Storage['environment']> {
  const storage = await createStorage();
  onTestFinished(storage.remove);
  return storage.environment;
}

/** Connections for the running test alone, with a server's deadlines unless others are given. */
export async function useDatabase(environment: Storage['environment'], { url, deadlines }: Opening = {}): Promise<Db> {
  const settings = readStorageSettings({ ...environment, ...(url && { DATABASE_URL: url }) });
  const db = await openDatabase(settings, new Date(), { deadlines: { ...REQUEST_DEADLINES, ...deadlines } });
  onTestFinished(() => db.destroy());
  return db;
}
