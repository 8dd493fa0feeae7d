import { useEffect, useState } from 'react';
import type { GestureParts } from './useGestureParts';

let downloaded: GestureParts | null = null;

export async function loadGestureParts(): Promise<GestureParts> {
  downloaded = await import('./gestureParts');
  return downloaded;
}

export function useGestureParts(): GestureParts | null {
  const [parts, setParts] = useState(downloaded);
  useEffect(() => {
    loadGestureParts().then(setParts, () => setParts(null));
  }, []);
  return parts;
}
