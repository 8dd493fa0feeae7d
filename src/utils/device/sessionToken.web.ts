import { readText, removeText, writeText } from './textStorage';

const KEY = 'sessionToken';

export function loadToken(): Promise<string | null> {
  return readText(KEY);
}

export function saveToken(token: string): Promise<void> {
  return writeText(KEY, token);
}

export function clearToken(): Promise<void> {
  return removeText(KEY);
}
