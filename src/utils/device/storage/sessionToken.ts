import * as SecureStore from 'expo-secure-store';

const KEY = 'sessionToken';
const TO_REVOKE_KEY = 'tokensToRevoke';
// "This device only" keeps the token out of backups and off a replacement phone.
const OPTIONS: SecureStore.SecureStoreOptions = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export function loadToken(): Promise<string | null> {
  return SecureStore.getItemAsync(KEY, OPTIONS);
}

export function saveToken(token: string): Promise<void> {
  return SecureStore.setItemAsync(KEY, token, OPTIONS);
}

export function clearToken(): Promise<void> {
  return SecureStore.deleteItemAsync(KEY, OPTIONS);
}

export async function loadTokensToRevoke(): Promise<string[]> {
  return (await SecureStore.getItemAsync(TO_REVOKE_KEY, OPTIONS))?.split(' ') ?? [];
}

let lastChange: Promise<unknown> = Promise.resolve();

/** One change at a time, so that none undoes another. */
export function changeTokensToRevoke(change: (tokens: string[]) => string[]): Promise<void> {
  const changed = lastChange.then(async () => {
    const text = change(await loadTokensToRevoke()).join(' ');
    if (text) await SecureStore.setItemAsync(TO_REVOKE_KEY, text, OPTIONS);
    else await SecureStore.deleteItemAsync(TO_REVOKE_KEY, OPTIONS);
  });
  lastChange = changed.catch(() => {});
  return changed;
}
