import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { sql } from 'kysely';
import type { TestServer } from '../testServer';

async function filesIn(folder: string): Promise<string[]> {
  const entries = await readdir(folder, { recursive: true, withFileTypes: true });
  return entries.filter((entry) => entry.isFile()).map((entry) => join(entry.parentPath, entry.name));
}

export async function photoFilesOf({ context }: TestServer): Promise<string[]> {
  return filesIn(join(context.settings.dataDir, 'photos'));
}

/** Every row, every file of the data folder as a clean stop leaves it, and the log, for a test to search. */
export async function everythingKeptBy(server: TestServer): Promise<string> {
  const { db, settings } = server.context;
  const tables = await db.introspection.getTables();
  const results = await Promise.all(tables.map(({ name }) => sql`select * from ${sql.table(name)}`.execute(db)));
  await server.pause();
  const files = await Promise.all((await filesIn(settings.dataDir)).map((file) => readFile(file, 'latin1')));
  await server.resume();
  return [JSON.stringify(results.map(({ rows }) => rows)), ...files, ...server.logLines].join('\n');
}
