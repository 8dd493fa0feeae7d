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

/** Stores what `change` makes of the text. Null is no text. */
export async function updateText(key: string, change: (text: string | null) => string | null): Promise<void> {
  const text = change(await readText(key));
  await (text === null ? removeText(key) : writeText(key, text));
}

export function textKeys(): Promise<readonly string[]> {
  return AsyncStorage.getAllKeys();
}

/** Tells of each key that another browser tab changes. A phone runs one copy of the app. */
export function watchOtherTabs(_listener: (key: string) => void): () => void {
  return () => {};
}
