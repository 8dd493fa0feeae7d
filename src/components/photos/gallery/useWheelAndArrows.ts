import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

const STEP = 80;
const ARROWS: Record<string, [right: number, down: number]> = {
  ArrowLeft: [-STEP, 0],
  ArrowRight: [STEP, 0],
  ArrowUp: [0, -STEP],
  ArrowDown: [0, STEP],
};

/** In a browser, reports scrolling by wheel or arrow key anywhere on the page. For a view that covers it. */
export function useWheelAndArrows(onScroll: (right: number, down: number, isKey: boolean) => void): void {
  const scroll = useEffectEvent(onScroll);
  useEffect(() => {
    if (Platform.OS !== 'web') return;
    const listening = new AbortController();
    const { signal } = listening;
    function onWheel(event: WheelEvent): void {
      if (event.ctrlKey) return;
      // The browser would take a sideways swipe on a trackpad for its Back button.
      event.preventDefault();
      scroll(event.deltaX, event.deltaY, false);
    }
    function onKey({ key, altKey, ctrlKey, metaKey }: KeyboardEvent): void {
      if (ARROWS[key] && !altKey && !ctrlKey && !metaKey) scroll(...ARROWS[key], true);
    }
    window.addEventListener('wheel', onWheel, { signal, passive: false });
    window.addEventListener('keydown', onKey, { signal });
    return () => listening.abort();
  }, []);
}
