import { useIsFocused } from '@react-navigation/native';
import { useEffect, useId, useSyncExternalStore } from 'react';

let queue: string[] = [];
const listeners = new Set<() => void>();

function setQueue(next: string[]): void {
  queue = next;
  for (const listener of listeners) listener();
}

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

function othersThan(id: string): string[] {
  return queue.filter((waiting) => waiting !== id);
}

type CameraTurn = { hasCamera: boolean; isWaiting: boolean; takeTurn: () => void };

/**
 * A phone runs one camera session at a time, and a screen may hold two viewfinders. Those on the focused screen get
 * the camera in the order they appeared, except that an urgent one goes first.
 */
export function useCameraTurn(isUrgent: boolean): CameraTurn {
  const id = useId();
  const isFocused = useIsFocused();
  const place = useSyncExternalStore(subscribe, () => queue.indexOf(id));

  useEffect(() => {
    if (!isFocused) return;
    setQueue(isUrgent ? [id, ...queue] : [...queue, id]);
    return () => setQueue(othersThan(id));
  }, [id, isFocused, isUrgent]);

  return { hasCamera: place === 0, isWaiting: place > 0, takeTurn: () => setQueue([id, ...othersThan(id)]) };
}
