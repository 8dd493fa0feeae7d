import { SECOND_MS } from '../time';
import { type Child, startChild } from './child';
import { nextInLine, sentToBack, type Turn } from './line';
import type { PoolOptions, TaskOptions } from './options';
import { STOP_SIGNALS, type TaskRequest, type Tasks, WorkerError } from './tasks';

type Task = Turn & { request: TaskRequest; resolve(result: unknown): void; reject(error: unknown): void };

type Slot = { child: Child; state: 'loading' | 'ready' | 'ending'; task?: Task; timer?: NodeJS.Timeout };

/**
 * Child processes, because only a process can be stopped in the middle of native code, or be made to give all its
 * memory back. Make one pool for each entry, for the whole process: idle children do not keep that from exiting.
 */
export class WorkerPool<Work extends Tasks> {
  private readonly slots = new Set<Slot>();
  private waiting: Task[] = [];

  constructor(private readonly options: PoolOptions) {}

  /** Has a child ready before the first task, which would otherwise start one. Rejects if the entry cannot load. */
  async start(): Promise<void> {
    const [slot = this.addChild()] = [...this.slots].filter(({ state }) => state !== 'ending');
    await slot.child.ready;
  }

  run<Name extends keyof Work & string>(
    name: Name,
    input: Parameters<Work[Name]>[0],
    options: TaskOptions,
  ): Promise<Awaited<ReturnType<Work[Name]>>> {
    const { userId, isHeavy, mostBytes, signal } = options;
    let hangUp = (): void => {};
    return new Promise<Awaited<ReturnType<Work[Name]>>>((resolve, reject) => {
      signal?.throwIfAborted();
      const task: Task = {
        userId,
        isHeavy,
        get isBackground() {
          return options.isBackground;
        },
        request: { name, input, mostBytes },
        resolve,
        reject,
      };
      hangUp = () => this.cancel(task, signal?.reason);
      signal?.addEventListener('abort', hangUp);
      this.waiting.push(task);
      this.dispatch();
    }).finally(() => signal?.removeEventListener('abort', hangUp));
  }

  /** Fails the tasks in hand, and resolves once every child is gone. */
  async stop(): Promise<void> {
    const error = new WorkerError('stopped', `The ${this.options.folder} workers were stopped.`);
    for (const task of [...this.waiting, ...this.running()]) this.cancel(task, error);
    const slots = [...this.slots];
    this.slots.clear();
    await Promise.all(slots.map((slot) => this.end(slot)));
  }

  private running(): Task[] {
    return [...this.slots].flatMap(({ task }) => task ?? []);
  }

  private cancel(task: Task, error: unknown): void {
    task.reject(error);
    this.waiting = this.waiting.filter((other) => other !== task);
    for (const slot of this.slots) if (slot.task === task) this.end(slot);
  }

  private end(slot: Slot): Promise<unknown> {
    slot.state = 'ending';
    clearTimeout(slot.timer);
    return slot.child.kill();
  }

  private addChild(): Slot {
    const slot: Slot = { child: startChild(this.options.folder), state: 'loading' };
    this.slots.add(slot);
    this.watch(slot);
    return slot;
  }

  private async watch(slot: Slot): Promise<void> {
    const loadError: unknown = await slot.child.ready.then(
      () => void (slot.state === 'loading' && this.free(slot)),
      (error: unknown) => error,
    );
    const signal = await slot.child.ended;
    clearTimeout(slot.timer);
    if (!this.slots.delete(slot)) return;
    // A child cannot ignore Ctrl-C until it has loaded, so that is no fault of its entry.
    if (loadError && !STOP_SIGNALS.some((other) => other === signal)) {
      // With another child alive the line still moves. With none, it would wait for ever.
      if (this.slots.size === 0) for (const task of this.waiting) this.cancel(task, loadError);
      return;
    }
    if (slot.task) this.waiting = sentToBack(this.waiting, slot.task.userId);
    // One that died by itself with no task is replaced only on demand, so that a broken entry does not start for ever.
    if (this.slots.size === 0 && (slot.task || slot.state === 'ending')) this.addChild();
    this.dispatch();
  }

  private free(slot: Slot): void {
    const { idleMs = 20 * SECOND_MS } = this.options;
    const { task } = slot;
    if (task) this.waiting = sentToBack(this.waiting, task.userId);
    clearTimeout(slot.timer);
    const standsBy = !task && this.slots.size === 1;
    slot.timer = standsBy ? undefined : setTimeout(() => this.end(slot), idleMs).unref();
    slot.state = 'ready';
    slot.task = undefined;
    slot.child.holdOpen(false);
    this.dispatch();
  }

  private dispatch(): void {
    const { size } = this.options;
    const task = nextInLine(this.waiting, this.running(), size);
    if (!task) return;
    const unused = [...this.slots].filter((slot) => !slot.task);
    const slot = unused.find(({ state }) => state === 'ready');
    if (slot) {
      const others = this.waiting.filter((other) => other !== task);
      this.waiting = sentToBack(others, task.userId);
      this.work(slot, task);
      this.dispatch();
    } else if (this.slots.size < size && !unused.some(({ state }) => state === 'loading')) {
      this.addChild();
    }
  }

  /** A child that has to go keeps its task until it is gone, so that the memory of two heavy tasks never overlaps. */
  private async work(slot: Slot, task: Task): Promise<void> {
    const { deadlineMs, keptBytes } = this.options;
    const overran = (): void =>
      this.cancel(task, new WorkerError('deadline', `The task "${task.request.name}" ran past ${deadlineMs} ms.`));
    clearTimeout(slot.timer);
    slot.timer = setTimeout(overran, deadlineMs);
    slot.task = task;
    try {
      const { result, failure, residentBytes } = await slot.child.ask(task.request);
      if (failure === undefined) task.resolve(result);
      else task.reject(new WorkerError('failed', failure));
      if (slot.state === 'ending' || task.isHeavy || residentBytes > keptBytes) this.end(slot);
      else this.free(slot);
    } catch (error) {
      this.cancel(task, error);
    }
  }
}
