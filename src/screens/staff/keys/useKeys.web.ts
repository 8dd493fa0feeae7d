import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { DOUBLE_TAP_MS } from '../../../components/layout/useDoubleTapGuard';
import { useAreKeysOn } from './keysSetting';
import type { KeyBindings, KeyLayer } from './useKeys';

export const HAS_KEYS = true;

const TYPING = 'input, textarea, select';
const PRESSED_BY_ENTER = 'button, a, [role=button], [role=checkbox]';

/** Outlives each screen, since a key may stay down while the next submission opens. */
let last = { key: '', at: 0, isShortcut: false };

// Some remote desktops send a held key as quick presses, which the browser does not mark as repeats.
const echoes = new WeakSet<KeyboardEvent>();

function noteKey(event: KeyboardEvent): void {
  const isEcho = event.key === last.key && (event.repeat || event.timeStamp - last.at < DOUBLE_TAP_MS);
  if (isEcho || event.repeat) echoes.add(event);
  // A shortcut that is still down must not type into the field that it opened.
  if (isEcho && last.isShortcut) event.preventDefault();
  last = { key: event.key, at: event.timeStamp, isShortcut: isEcho && last.isShortcut };
}

const TYPING_PAUSE_MS = 2_000;
const ENDS_TYPING = ['Enter', 'Escape', 'Tab'];

/** A field goes when its submission is settled elsewhere. The rest of the sentence must not set off shortcuts. */
let typingUntil = 0;

function noteTyping({ key, target, timeStamp }: KeyboardEvent): void {
  const isTyping = timeStamp < typingUntil || (target instanceof Element && target.closest(TYPING));
  typingUntil = isTyping && !ENDS_TYPING.includes(key) ? timeStamp + TYPING_PAUSE_MS : 0;
}

window.addEventListener('keydown', noteKey, true);
window.addEventListener('keydown', noteTyping, true);
window.addEventListener(
  'pointerdown',
  () => {
    typingUntil = 0;
  },
  true,
);

function isMeantForThePage(event: KeyboardEvent, layer: KeyLayer): boolean {
  if (event.altKey || event.ctrlKey || event.metaKey || event.shiftKey) return true;
  if (event.timeStamp < typingUntil) return true;
  if (event.target instanceof Element && event.target.closest(TYPING)) return true;
  if (event.key === 'Enter' && event.target instanceof Element && event.target.closest(PRESSED_BY_ENTER)) return true;
  return layer === 'screen' && document.querySelector('[aria-modal=true]') !== null;
}

export function useKeys(bindings: KeyBindings | false, layer: KeyLayer = 'screen'): void {
  const isFocused = useIsFocused();
  const areOn = useAreKeysOn();
  const onKey = useEffectEvent((event: KeyboardEvent) => {
    if (!isFocused || !areOn || !bindings) return;
    const binding = bindings[/^[A-Z]$/.test(event.key) ? event.key.toLowerCase() : event.key];
    if (!binding || isMeantForThePage(event, layer)) return;
    // One press does one thing, though what it opens may listen for the same key.
    event.preventDefault();
    event.stopImmediatePropagation();
    last.isShortcut = true;
    if (binding.repeats || !echoes.has(event)) binding.press();
  });
  useEffect(() => {
    const listener = (event: KeyboardEvent): void => onKey(event);
    window.addEventListener('keydown', listener, true);
    return () => window.removeEventListener('keydown', listener, true);
  }, []);
}
