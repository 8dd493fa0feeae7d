import AsyncStorage from '@react-native-async-storage/async-storage';

export function readText(key: string): Promise<string | null> {
  return AsyncStorage.getItem(key);
}

/** Resolves once the text would outlive the app being killed. */
export function writeText(key: string, text: string): Promise<void> {
  return AsyncStorage.setItem(key, text);
}

export function removeText(key: string): Promise<void> {
  return AsyncStorage.removeItem(key);
}

// On iOS a write that failed shows in later reads, so the next try starts from the text that stood before it.
const beforeFailure = new Map<string, { text: string | null }>();

/** Stores what `change` makes of the text. Null is no text. */
export async function updateText(key: string, change: (text: string | null) => string | null): Promise<void> {
  const before = beforeFailure.get(key) ?? { text: await readText(key) };
  const text = change(before.text);
  try {
    await (text === null ? removeText(key) : writeText(key, text));
  } catch (error) {
    beforeFailure.set(key, before);
    throw error;
  }
  beforeFailure.delete(key);
}

export function textKeys(): Promise<readonly string[]> {
  return AsyncStorage.getAllKeys();
}

/** Tells of each key that another browser tab changes. A phone runs one copy of the app. */
export function watchOtherTabs(_listener: (key: string) => void): () => void {
  return () => {};
}
