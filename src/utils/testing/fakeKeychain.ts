export const keychain = new Map();

export const nativeModule = {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'after first unlock, this device only',
  getValueWithKeyAsync: async (key) => keychain.get(key)?.value ?? null,
  setValueWithKeyAsync: async (value, key, options) => void keychain.set(key, { value, options }),
  deleteValueWithKeyAsync: async (key) => void keychain.delete(key),
};
