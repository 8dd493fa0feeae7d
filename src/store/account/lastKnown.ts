import { z } from 'zod';
import { readRecord, removeRecord, writeRecord } from '../../utils/device/storage/deviceStorage';
import { textKeys } from '../../utils/device/storage/textStorage';
import { type User, userSchema } from '../../utils/domain/schemas/account';
import { type Program, programSchema } from '../../utils/domain/schemas/program';
import {
  type Submission,
  type SubmissionRow,
  submissionRowSchema,
  submissionSchema,
} from '../../utils/domain/schemas/submissions';

/**
 * The device's copies of what the server last said, on which the app opens offline. A copy that does not fit is asked
 * for again, and nothing else depends on it. Raise the version when a field changes its meaning.
 */
const VERSION = 1;

const PROGRAM_KEY = 'program';
const ACCOUNT_KEY_PREFIX = 'account:';

// Release 0.1.0 wrote no number.
const recordSchema = z.looseObject({ cacheVersion: z.literal(VERSION).optional() });

export type KnownAccount = { user: User | null; latest: SubmissionRow[] | null; correctable?: Submission[] };

/** A role or status that only a newer server knows is kept, as it is in a reply. */
function fitting<Value>(schema: z.ZodType<Value>, copy: unknown): Value | null {
  const { data, error } = schema.safeParse(copy);
  return data ?? (error?.issues.every(({ code }) => code === 'invalid_value') ? (copy as Value) : null);
}

export async function loadAccount(userId: string): Promise<KnownAccount> {
  const record = await readRecord(ACCOUNT_KEY_PREFIX + userId, recordSchema);
  return {
    user: fitting(userSchema, record?.user),
    latest: fitting(z.array(submissionRowSchema), record?.latest),
    correctable: fitting(z.array(submissionSchema), record?.correctable) ?? [],
  };
}

export function saveAccount(account: KnownAccount & { user: User }): Promise<void> {
  return writeRecord(ACCOUNT_KEY_PREFIX + account.user.id, { ...account, cacheVersion: VERSION });
}

export async function forgetAccountsExcept(userId: string | undefined): Promise<void> {
  const keys = (await textKeys()).filter((key) => key.startsWith(ACCOUNT_KEY_PREFIX));
  await Promise.all(keys.filter((key) => key !== ACCOUNT_KEY_PREFIX + userId).map(removeRecord));
}

export async function loadProgram(): Promise<Program | null> {
  return fitting(programSchema, await readRecord(PROGRAM_KEY, recordSchema));
}

export function saveProgram(program: Program): Promise<void> {
  return writeRecord(PROGRAM_KEY, { ...program, cacheVersion: VERSION });
}
