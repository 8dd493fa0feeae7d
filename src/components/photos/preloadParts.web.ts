import { watchConnection } from '../../utils/device/connection/watchConnection';
import { loadDetector } from '../../utils/photos/videoFrames';
import { loadGestureParts } from './gallery/useGestureParts.web';

let isWatching = false;

/** Downloads what the first screen did without, so that it is there when the signal is not. */
export function preloadParts(): void {
  if (isWatching) return;
  isWatching = true;
  watchConnection((isOnline) => {
    if (isOnline) Promise.allSettled([loadDetector(), loadGestureParts()]);
  });
}
