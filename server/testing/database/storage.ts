import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';

export type Storage = { environment: { DATA_DIR: string; DATABASE_URL?: string }; remove(): Promise<void> };

/** Set by `npm run test:postgres`. Without it, tests run on SQLite. */
export const POSTGRES_URL = process.env.TEST_POSTGRES_URL;

async function administer(serverUrl: string, statement: string): Promise<void> {
  const client = new pg.Client(serverUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty data folder and, on PostgreSQL, an empty database. */
export async function createStorage(postgresUrl: string | undefined = POSTGRES_URL): Promise<Storage> {
  const dataDir = await mkdtemp(join(tmpdir(), 'food-waste-rewards-'));
  const removeFolder = (): Promise<void> => rm(dataDir, { recursive: true, force: true });
  if (!postgresUrl) return { environment: { DATA_DIR: dataDir }, remove: removeFolder };

  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await administer(postgresUrl, `create database ${name}`);
  return {
    environment: { DATA_DIR: dataDir, DATABASE_URL: new URL(`/${name}`, postgresUrl).href },
    async remove() {
      await removeFolder();
      await administer(postgresUrl, `drop database ${name} with (force)`);
    },
  };
}
