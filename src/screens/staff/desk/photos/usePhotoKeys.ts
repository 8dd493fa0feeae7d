import type { KeyHint } from '../../keys/KeyHints';
import { useKeys } from '../../keys/useKeys';

const SCREENS_PER_KEY = 0.4;

export const PHOTO_HINTS: KeyHint[] = [
  ['← →', 'Photos'],
  ['↑ ↓', 'Scroll'],
  ['F', 'Full size'],
];

type PhotoActions = { step: (by: number) => void; scrollBy: (screens: number) => void; enlarge: () => void };

export function usePhotoKeys({ step, scrollBy, enlarge }: PhotoActions): void {
  useKeys({
    ArrowLeft: { press: () => step(-1), repeats: true },
    ArrowRight: { press: () => step(1), repeats: true },
    ArrowUp: { press: () => scrollBy(-SCREENS_PER_KEY), repeats: true },
    ArrowDown: { press: () => scrollBy(SCREENS_PER_KEY), repeats: true },
    f: { press: enlarge },
  });
}
