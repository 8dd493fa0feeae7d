import { z } from 'zod';
import { newId } from '../../utils/device/newId';
import { readRecord, removeRecord, writeRecord } from '../../utils/device/storage/deviceStorage';
import { clearToken, loadToken, saveToken } from '../../utils/device/storage/sessionToken';
import { forgetAccountsExcept } from '../account/lastKnown';

const AWAITED_CODE_KEY = 'awaitedCode';
const SIGN_IN_ID_KEY = 'signInId';
const PASSKEY_OFFERED_PREFIX = 'passkeyOffered:';
// As long as the server honours a code.
const CODE_AWAITED_MS = 10 * 60_000;

const awaitedCodeSchema = z.object({ email: z.string(), untilMs: z.number() });

type Credential = { userId: string; token: string };

// One record holds both, so that no crash or second tab can pair one account's token with another's drafts.
export function saveCredential({ userId, token }: Credential): Promise<void> {
  return saveToken(`${userId} ${token}`);
}

export async function loadCredential(): Promise<Credential | null> {
  const [userId, token] = (await loadToken().catch(() => null))?.split(' ') ?? [];
  return userId && token ? { userId, token } : null;
}

/** Leaves alone a newer sign-in that another browser tab has stored. */
export async function forgetSession(token: string): Promise<void> {
  const stored = await loadCredential();
  const newer = stored?.token === token ? null : stored;
  if (!newer) await clearToken();
  await forgetAccountsExcept(newer?.userId);
}

/** A phone may close the app while the shopper reads their mail. Never rejects, since this is only a convenience. */
export async function saveAwaitedCode(email: string | null): Promise<void> {
  const untilMs = Date.now() + CODE_AWAITED_MS;
  await (email ? writeRecord(AWAITED_CODE_KEY, { email, untilMs }) : removeRecord(AWAITED_CODE_KEY)).catch(() => {});
}

export async function loadAwaitedCode(): Promise<string | null> {
  const awaited = await readRecord(AWAITED_CODE_KEY, awaitedCodeSchema);
  if (awaited && awaited.untilMs > Date.now()) return awaited.email;
  if (awaited) await saveAwaitedCode(null);
  return null;
}

/** Lets this device use a code again after a lost reply, even past a restart. It lasts until a sign-in succeeds. */
export async function signInId(): Promise<string> {
  const id = (await readRecord(SIGN_IN_ID_KEY, z.uuid())) ?? newId();
  await writeRecord(SIGN_IN_ID_KEY, id).catch(() => {});
  return id;
}

export function forgetSignInId(): Promise<void> {
  return removeRecord(SIGN_IN_ID_KEY);
}

export async function wasPasskeyOffered(userId: string): Promise<boolean> {
  return (await readRecord(PASSKEY_OFFERED_PREFIX + userId, z.literal(true))) ?? false;
}

/** Never rejects: at worst the offer is made again. */
export function notePasskeyOffered(userId: string): Promise<void> {
  return writeRecord(PASSKEY_OFFERED_PREFIX + userId, true).catch(() => {});
}
