import { existsSync, writeFileSync } from 'node:fs';
import { getPriority } from 'node:os';

const hoard: Buffer[] = [];

let isWatchdogUp = false;
process.on('worker', (watchdog) =>
  watchdog.on('message', (message) => {
    isWatchdogUp ||= message === 'watching';
  }),
);

/** As it was when the child began to listen for tasks. By the time that one arrives, a late watchdog has caught up. */
let isWatched = false;
process.on('newListener', (event) => {
  if (event === 'message') isWatched = isWatchdogUp;
});

export const testJobs = {
  echo: (input: unknown): unknown => input,
  describe: (): { pid: number; priority: number } => ({ pid: process.pid, priority: getPriority() }),
  isWatched: (): boolean => isWatched,
  hoard: (bytes: number): number => hoard.push(Buffer.alloc(bytes, 1)),
  growForEver(): never {
    for (;;) {
      if (hoard.length < 100) hoard.push(Buffer.alloc(10e6, 1));
    }
  },
  spinForEver(): never {
    for (;;);
  },
  fail(message: string): never {
    throw new Error(message);
  },
  crash: (): boolean => process.kill(process.pid, 'SIGKILL'),
  /** Writes its process id to `file`, then holds its thread, as native code does, until that file is removed. */
  block(file: string): number {
    writeFileSync(file, String(process.pid));
    while (existsSync(file)) Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, 10);
    return process.pid;
  },
};
