import { del, get, keys, set } from 'idb-keyval';
import { createDurableStore } from './durableStore';

// localStorage reaches the disk many seconds late, so nothing is written there. Release 0.1.0 kept its records in it,
// and each shows through until IndexedDB has an entry for its key.
const texts = createDurableStore('food-waste-rewards-records', 'texts');
const otherTabs = new BroadcastChannel('records');

export async function readText(key: string): Promise<string | null> {
  const text = await get<string | null>(key, texts);
  return text === undefined ? localStorage.getItem(key) : text;
}

export async function writeText(key: string, text: string): Promise<void> {
  await set(key, text, texts);
  otherTabs.postMessage(key);
}

export async function removeText(key: string): Promise<void> {
  // A kill can undo a removal from localStorage, so a null stays behind to cover it.
  await (localStorage.getItem(key) === null ? del(key, texts) : set(key, null, texts));
  localStorage.removeItem(key);
  otherTabs.postMessage(key);
}

export async function textKeys(): Promise<readonly string[]> {
  return [...new Set([...(await keys<string>(texts)), ...Object.keys(localStorage)])];
}

export function watchOtherTabs(listener: (key: string) => void): () => void {
  const report = ({ data }: MessageEvent<string>): void => listener(data);
  otherTabs.addEventListener('message', report);
  return () => otherTabs.removeEventListener('message', report);
}
