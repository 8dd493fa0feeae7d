import * as SecureStore from 'expo-secure-store';

const KEY = 'sessionToken';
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
