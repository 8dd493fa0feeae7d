import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { STOP_SIGNALS, type TaskReply, type TaskRequest, type Tasks } from './tasks';

// A thread of its own, since a task may hold the main one. It kills, since an exit would wait for native code to finish.
// Standard input closes when the server dies, however it dies. Each message replaces the limits that it keeps.
const WATCHDOG = `
  const die = () => process.kill(process.pid, 'SIGKILL');
  const input = new (require('node:net').Socket)({ fd: 0, writable: false });
  input.on('error', () => {}).on('close', die).resume();

  const { parentPort } = require('node:worker_threads');
  let watching;
  parentPort.on('message', ({ mostBytes, mostCpuMs }) => {
    clearInterval(watching);
    if (!mostBytes && !mostCpuMs) return;
    const start = process.cpuUsage();
    const check = (used, most, unit) => {
      if (!most || used <= most) return;
      require('node:fs').writeSync(2, 'It needed more than ' + most + unit);
      die();
    };
    watching = setInterval(() => {
      const { user, system } = process.cpuUsage(start);
      check(process.memoryUsage.rss(), mostBytes, ' bytes.');
      check((user + system) / 1000, mostCpuMs, ' ms of a processor.');
    }, 10);
  });
  parentPort.postMessage('watching');
`;

function reply(outcome: Omit<TaskReply, 'residentBytes'>): void {
  process.send?.({ ...outcome, residentBytes: process.memoryUsage.rss() } satisfies TaskReply);
}

/** The last line of a `worker.ts`. The child counts as started once `tasks` has resolved and its watchdog runs. */
export async function serveTasks(tasks: Tasks | Promise<Tasks>): Promise<void> {
  for (const signal of STOP_SIGNALS) process.on(signal, () => {});
  const watchdog = new Worker(WATCHDOG, { eval: true, execArgv: [] });

  const [loaded] = await Promise.all([tasks, once(watchdog, 'message')]);
  // An idle child would otherwise hold on to whatever loading left behind.
  globalThis.gc?.();
  process.on('message', async ({ name, input, limits }: TaskRequest) => {
    watchdog.postMessage(limits);
    try {
      reply({ result: await (loaded[name] as Tasks[string])(input as never) });
    } catch (error) {
      reply({ failure: (error instanceof Error && error.stack) || String(error) });
    }
    watchdog.postMessage({});
  });
  reply({});
}
