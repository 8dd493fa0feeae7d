import { z } from 'zod';
import { readRecord, removeRecord, writeRecord } from '../../utils/device/deviceStorage';
import { clearToken, loadToken, saveToken } from '../../utils/device/sessionToken';
import { userSchema } from '../../utils/domain/schemas/account';
import { type Program, programSchema } from '../../utils/domain/schemas/program';
import { submissionRowSchema } from '../../utils/domain/schemas/submissions';

const PROGRAM_KEY = 'program';

const accountSchema = z.object({ user: userSchema, latest: z.array(submissionRowSchema).nullable() });

type Account = z.infer<typeof accountSchema>;

function accountKey(userId: string): string {
  return `account:${userId}`;
}

// One record holds both, so that no crash or second tab can pair one account's token with another's drafts.
function credentialOf(userId: string, token: string): string {
  return `${userId} ${token}`;
}

export async function loadSession(): Promise<(Account & { token: string }) | null> {
  const [userId, token] = (await loadToken().catch(() => null))?.split(' ') ?? [];
  if (!userId || !token) return null;
  const account = await readRecord(accountKey(userId), accountSchema);
  return account && { ...account, token };
}

export function saveCredential(userId: string, token: string): Promise<void> {
  return saveToken(credentialOf(userId, token));
}

export function saveAccount(account: Account): Promise<void> {
  return writeRecord(accountKey(account.user.id), account);
}

/** Leaves alone a newer sign-in that another browser tab has stored. */
export async function forgetSession(userId: string, token: string): Promise<void> {
  const stored = await loadToken();
  const isOwn = stored === credentialOf(userId, token);
  if (isOwn) await clearToken();
  if (isOwn || !stored?.startsWith(credentialOf(userId, ''))) await removeRecord(accountKey(userId));
}

export function loadProgram(): Promise<Program | null> {
  return readRecord(PROGRAM_KEY, programSchema);
}

export function saveProgram(program: Program): Promise<void> {
  return writeRecord(PROGRAM_KEY, program);
}
