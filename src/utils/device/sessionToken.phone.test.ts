import { keychain, nativeModule } from '../testing/fakeKeychain';
import { clearToken, loadToken, saveToken } from './sessionToken';

beforeEach(() => keychain.clear());

it('gives back the latest token until it is cleared', async () => {
  expect(await loadToken()).toBeNull();
  await saveToken('first');
  await saveToken('second');
  expect(await loadToken()).toBe('second');
  await clearToken();
  expect(await loadToken()).toBeNull();
});

it('keeps the token in the secure store, on this device only', async () => {
  await saveToken('secret');
  expect([...keychain.values()]).toEqual([
    { value: 'secret', options: { keychainAccessible: nativeModule.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY } },
  ]);
});
