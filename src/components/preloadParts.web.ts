import { loadDetector } from '../utils/videoFrames';
import { watchConnection } from '../utils/watchConnection';
import { loadGestureParts } from './gallery/useGestureParts.web';

/** Downloads what the first screen did without, so that it is there when the signal is not. */
export function preloadParts(): void {
  watchConnection((isOnline) => {
    if (isOnline) Promise.allSettled([loadDetector(), loadGestureParts()]);
  });
}
