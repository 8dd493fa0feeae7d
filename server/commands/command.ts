import { InvalidArgumentError } from 'commander';
import type { z } from 'zod';
import { describeDatabase, openDatabase } from '../app/openDatabase';
import type { Db } from '../platform/database/tables';
import { readStorageSettings } from '../platform/settings/settings';

type Options = {
  mustExist?: boolean;
  /** Where remarks go. `console.error` leaves standard output to a command's data. */
  say?: (line: string) => void;
};

export async function withDatabase(
  work: (db: Db) => Promise<void>,
  { mustExist = true, say = console.log }: Options = {},
): Promise<void> {
  const settings = readStorageSettings(process.env);
  const onMade = (): void => say('There was no database, so a new one has been made.');
  const db = await openDatabase(settings, new Date(), { mustExist, onMade });
  // Run from the wrong folder, a command finds no .env and so another database.
  say(`Database: ${describeDatabase(settings)} (${settings.mode})`);
  await work(db).finally(() => db.destroy());
}

/** Reads an argument by the same rule as the API's field. */
export function checked(field: z.ZodType<string>): (text: string) => string {
  return (text) => {
    const parsed = field.safeParse(text);
    if (!parsed.success) throw new InvalidArgumentError(parsed.error.issues[0]?.message ?? '');
    return parsed.data;
  };
}
