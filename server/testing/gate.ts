import { onTestFinished } from 'vitest';

export type Gate = {
  /** Holds its caller until the gate opens. */
  hold(): Promise<void>;
  /** Resolves once something is being held. */
  reached: Promise<void>;
  open(): void;
};

/** Stops work at a chosen point, so that a test can act in the middle of it. It opens when the test ends. */
export function useGate(): Gate {
  let arrive = (): void => {};
  let open = (): void => {};
  const reached = new Promise<void>((resolve) => {
    arrive = resolve;
  });
  const opened = new Promise<void>((resolve) => {
    open = resolve;
  });
  onTestFinished(open);
  return {
    hold() {
      arrive();
      return opened;
    },
    reached,
    open,
  };
}
