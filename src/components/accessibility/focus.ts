import { type RefObject, useEffect, useRef } from 'react';
import { AccessibilityInfo, Platform, TextInput, type View } from 'react-native';

/** A phone places its screen reader by itself while a screen slides in, which would undo an earlier move. */
const TRANSITION_MS = 500;

/** The screens lower in a browser's stack stay in the page, hidden. */
function isShown(element: Element): boolean {
  return element.getClientRects().length > 0;
}

function focusInBrowser(element: HTMLElement | null | undefined): void {
  const holder = document.activeElement;
  const isTyping = holder?.matches('input, textarea') && isShown(holder);
  if (!element || isTyping) return;
  element.tabIndex = -1;
  // It cannot be pressed, so it draws no ring.
  element.style.outline = 'none';
  element.focus({ preventScroll: true });
}

/** A ref for an accessible view, which takes the focus whenever `isDue` turns true, unless a field is being typed in. */
export function useFocusWhen(isDue: boolean): RefObject<View | null> {
  const target = useRef<View>(null);
  useEffect(() => {
    if (!isDue) return;
    if (Platform.OS === 'web') return focusInBrowser(target.current as unknown as HTMLElement | null);
    const timer = setTimeout(() => {
      if (!target.current || TextInput.State.currentlyFocusedInput()) return;
      AccessibilityInfo.sendAccessibilityEvent(target.current, 'focus');
    }, TRANSITION_MS);
    return () => clearTimeout(timer);
  }, [isDue]);
  return target;
}

/** A browser's focus goes to the heading of a screen that comes to the front. A phone's stack sees to that itself. */
export function useHeadingFocus(isInFront: boolean): void {
  useEffect(() => {
    if (Platform.OS !== 'web' || !isInFront) return;
    const holder = document.activeElement;
    const isLost = !holder || holder === document.body || !isShown(holder);
    if (isLost) focusInBrowser([...document.querySelectorAll('h1')].find(isShown));
  }, [isInFront]);
}
