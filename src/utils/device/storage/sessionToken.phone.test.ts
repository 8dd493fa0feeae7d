import { keychain, nativeModule } from '../../testing/fakeKeychain';
import { changeTokensToRevoke, clearToken, loadToken, loadTokensToRevoke, saveToken } from './sessionToken';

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

it('keeps tokens to revoke in the secure store too, apart from the sign-in, and loses none to a race', async () => {
  await Promise.all(['first', 'second'].map((token) => changeTokensToRevoke((tokens) => [...tokens, token])));
  expect([await loadToken(), await loadTokensToRevoke()]).toEqual([null, ['first', 'second']]);
  expect([...keychain.values()]).toMatchObject([
    { options: { keychainAccessible: nativeModule.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY } },
  ]);
  await changeTokensToRevoke(() => []);
  expect([keychain.size, await loadTokensToRevoke()]).toEqual([0, []]);
});
