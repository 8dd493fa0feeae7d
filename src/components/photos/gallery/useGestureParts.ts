import * as gestureParts from './gestureParts';

export type GestureParts = typeof gestureParts;

/** Null in a browser that has not downloaded them yet. Photos still show then, without swiping or zoom. */
export function useGestureParts(): GestureParts | null {
  return gestureParts;
}
