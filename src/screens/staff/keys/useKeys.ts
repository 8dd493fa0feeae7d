export type KeyBinding = {
  press: () => void;
  /** Goes on while the key is held down. Any other binding wants a press of its own, after a pause. */
  repeats?: boolean;
};

/** By `KeyboardEvent.key`, with letters in lower case. */
export type KeyBindings = Record<string, KeyBinding | false | undefined>;

/** A screen's keys rest while any dialog is open. */
export type KeyLayer = 'screen' | 'dialog';

export const HAS_KEYS: boolean = false;

/** Only a browser reports keys. Each of them is also a button. */
export function useKeys(_bindings: KeyBindings | false, _layer: KeyLayer = 'screen'): void {}
