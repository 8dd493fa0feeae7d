import { useSyncExternalStore } from 'react';
import { z } from 'zod';
import { readRecord, writeRecord } from '../../../utils/device/storage/deviceStorage';
import { watchOtherTabs } from '../../../utils/device/storage/textStorage';

const RECORD = 'desk-keys';

const listeners = new Set<() => void>();
let areOn = true;
let isWatching = false;

function show(value: boolean): void {
  areOn = value;
  for (const listener of listeners) listener();
}

async function load(): Promise<void> {
  show((await readRecord(RECORD, z.boolean())) ?? true);
}

function subscribe(listener: () => void): () => void {
  if (!isWatching) {
    isWatching = true;
    watchOtherTabs((key) => key === RECORD && load());
    load();
  }
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Kept on the device, since it is there that dictation or a screen reader would set the keys off. */
export function useAreKeysOn(): boolean {
  return useSyncExternalStore(subscribe, () => areOn);
}

/** It holds in this tab even if it cannot be stored. */
export function turnKeys(isOn: boolean): Promise<void> {
  show(isOn);
  return writeRecord(RECORD, isOn);
}
