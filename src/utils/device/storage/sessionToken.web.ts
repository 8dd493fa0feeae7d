import { readText, removeText, updateText, writeText } from './textStorage';

const KEY = 'sessionToken';
const TO_REVOKE_KEY = 'tokensToRevoke';

export function loadToken(): Promise<string | null> {
  return readText(KEY);
}

export function saveToken(token: string): Promise<void> {
  return writeText(KEY, token);
}

export function clearToken(): Promise<void> {
  return removeText(KEY);
}

export async function loadTokensToRevoke(): Promise<string[]> {
  return (await readText(TO_REVOKE_KEY))?.split(' ') ?? [];
}

export function changeTokensToRevoke(change: (tokens: string[]) => string[]): Promise<void> {
  return updateText(TO_REVOKE_KEY, (text) => change(text?.split(' ') ?? []).join(' ') || null);
}
