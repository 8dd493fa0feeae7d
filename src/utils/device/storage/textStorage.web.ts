import { get, keys, promisifyRequest, set } from 'idb-keyval';
import { createDurableStore } from './durableStore';

// localStorage reaches the disk many seconds late, so nothing is written there. Release 0.1.0 kept its records in it,
// and each shows through until IndexedDB has an entry for its key.
const texts = createDurableStore('food-waste-rewards-records', 'texts');
const otherTabs = new BroadcastChannel('records');

function shownText(key: string, entry: string | null | undefined): string | null {
  return entry === undefined ? localStorage.getItem(key) : entry;
}

export async function readText(key: string): Promise<string | null> {
  return shownText(key, await get(key, texts));
}

export async function writeText(key: string, text: string): Promise<void> {
  await set(key, text, texts);
  otherTabs.postMessage(key);
}

/** One transaction, so that no other tab writes between the reading and the writing. */
export async function updateText(key: string, change: (text: string | null) => string | null): Promise<void> {
  await texts('readwrite', async (store) => {
    const text = change(shownText(key, await promisifyRequest(store.get(key))));
    // A kill can undo a removal from localStorage, so a null stays behind to cover it.
    if (text === null && localStorage.getItem(key) === null) store.delete(key);
    else store.put(text, key);
    await promisifyRequest(store.transaction);
    if (text === null) localStorage.removeItem(key);
  });
  otherTabs.postMessage(key);
}

export function removeText(key: string): Promise<void> {
  return updateText(key, () => null);
}

export async function textKeys(): Promise<readonly string[]> {
  return [...new Set([...(await keys<string>(texts)), ...Object.keys(localStorage)])];
}

export function watchOtherTabs(listener: (key: string) => void): () => void {
  const report = ({ data }: MessageEvent<string>): void => listener(data);
  otherTabs.addEventListener('message', report);
  return () => otherTabs.removeEventListener('message', report);
}
