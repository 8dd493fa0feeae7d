import { SECOND_MS } from '../time';
import { type Child, startChild } from './child';
import { Line, type Turn } from './line';
import { type PoolOptions, type TaskOptions, type TaskRequest, type Tasks, WorkerError } from './tasks';

/** A task that runs for this long has another child loaded, so that whoever comes next does not wait for that. */
const SLOW_MS = SECOND_MS;

type Task = Turn & { request: TaskRequest; resolve(result: unknown): void; reject(error: unknown): void };

/** A task that costs a child keeps its hold until another has loaded, so that its own person pays for that. */
type Hold = { task: Task; sinceMs: number };

type Slot = { child: Child; state: 'loading' | 'ready' | 'ending'; hold?: Hold; timer?: NodeJS.Timeout };

/**
 * Child processes, because only a process can be stopped in the middle of native code, or be made to give all its
 * memory back. Make one pool for each entry, for the whole process: idle children do not keep that from exiting.
 */
export class WorkerPool<Work extends Tasks> {
  private readonly slots = new Set<Slot>();
  private readonly line = new Line<Task>();

  constructor(private readonly options: PoolOptions) {}

  /** Has a child ready before the first task, which would otherwise start one. Rejects if the entry cannot load. */
  async start(): Promise<void> {
    const [slot = this.addChild()] = [...this.slots].filter(({ state }) => state !== 'ending');
    await slot.child.ready.catch((error: unknown) => {
      throw slot.state === 'ending' ? this.stopped() : error;
    });
  }

  run<Name extends keyof Work & string>(
    name: Name,
    input: Parameters<Work[Name]>[0],
    options: TaskOptions,
  ): Promise<Awaited<ReturnType<Work[Name]>>> {
    const { mostBytes, mostCpuMs, signal, ...turn } = options;
    let hangUp = (): void => {};
    return new Promise<Awaited<ReturnType<Work[Name]>>>((resolve, reject) => {
      signal?.throwIfAborted();
      const task: Task = {
        ...turn,
        get isBackground() {
          return options.isBackground;
        },
        request: { name, input, limits: { mostBytes, mostCpuMs } },
        resolve,
        reject,
      };
      hangUp = () => this.cancel(task, signal?.reason);
      signal?.addEventListener('abort', hangUp);
      this.line.join(task);
      this.dispatch();
    }).finally(() => signal?.removeEventListener('abort', hangUp));
  }

  /** Fails the tasks in hand, and resolves once every child is gone. */
  async stop(): Promise<void> {
    for (const task of [...this.line.waiting(), ...this.running()]) this.cancel(task, this.stopped());
    const slots = [...this.slots];
    this.slots.clear();
    await Promise.all(slots.map((slot) => this.end(slot)));
  }

  private stopped(): WorkerError {
    return new WorkerError('stopped', `The ${this.options.folder} workers were stopped.`);
  }

  private running(): Task[] {
    return [...this.slots].flatMap(({ hold }) => hold?.task ?? []);
  }

  private cancel(task: Task, error: unknown): void {
    task.reject(error);
    this.line.leave(task);
    for (const slot of this.slots) if (slot.hold?.task === task) this.end(slot);
  }

  private end(slot: Slot): Promise<unknown> {
    slot.state = 'ending';
    clearTimeout(slot.timer);
    return slot.child.kill();
  }

  private addChild(hold?: Hold): Slot {
    const slot: Slot = { child: startChild(this.options.folder), state: 'loading', hold };
    this.slots.add(slot);
    this.watch(slot);
    return slot;
  }

  private addSpareChild(): void {
    const isAnyFree = [...this.slots].some(({ state, hold }) => state === 'loading' || (state === 'ready' && !hold));
    if (!isAnyFree && this.slots.size < this.options.size) this.addChild();
  }

  private async watch(slot: Slot): Promise<void> {
    const loadError: unknown = await slot.child.ready.then(
      () => void (slot.state === 'loading' && this.free(slot)),
      (error: unknown) => error,
    );
    await slot.child.ended;
    clearTimeout(slot.timer);
    if (!this.slots.delete(slot)) return;
    if (loadError) {
      // With another child alive the line still moves. With none, it would wait for ever.
      if (this.slots.size === 0) for (const task of this.line.waiting()) this.cancel(task, loadError);
      else if (slot.hold) this.dispatch();
      return;
    }
    // One that died by itself with no task is replaced only on demand, so that a broken entry does not start for ever.
    if (slot.hold || (this.slots.size === 0 && slot.state === 'ending')) this.addChild(slot.hold);
    this.dispatch();
  }

  private free(slot: Slot): void {
    const { idleMs = 20 * SECOND_MS } = this.options;
    const { hold } = slot;
    if (hold) this.line.charge(hold.task, performance.now() - hold.sinceMs);
    clearTimeout(slot.timer);
    const standsBy = slot.state === 'loading' && this.slots.size === 1;
    const endUnlessSpare = (): unknown => (this.running().length > 0 ? slot.timer?.refresh() : this.end(slot));
    slot.timer = standsBy ? undefined : setTimeout(endUnlessSpare, idleMs).unref();
    slot.state = 'ready';
    slot.hold = undefined;
    slot.child.holdOpen(false);
    this.dispatch();
  }

  private dispatch(): void {
    const task = this.line.next(this.running(), this.options.size);
    if (!task) return;
    const free = [...this.slots].filter(({ state, hold }) => state === 'ready' && !hold);
    // A heavy task costs its child, so it leaves the older one, which has warmed up.
    const slot = free.at(task.isHeavy ? -1 : 0);
    if (slot) {
      this.line.serve(task);
      this.work(slot, task);
      this.dispatch();
    } else {
      this.addSpareChild();
    }
  }

  /** A child that has to go keeps its task until it is gone, so that the memory of two heavy tasks never overlaps. */
  private async work(slot: Slot, task: Task): Promise<void> {
    const { deadlineMs, keptBytes } = this.options;
    const overran = (): void =>
      this.cancel(task, new WorkerError('deadline', `The task "${task.request.name}" ran past ${deadlineMs} ms.`));
    clearTimeout(slot.timer);
    slot.timer = setTimeout(overran, deadlineMs);
    slot.hold = { task, sinceMs: performance.now() };
    const slow = setTimeout(() => slot.state === 'ready' && this.addSpareChild(), SLOW_MS);
    try {
      const { result, failure, residentBytes } = await slot.child.ask(task.request);
      if (failure === undefined) task.resolve(result);
      else task.reject(new WorkerError('failed', failure));
      if (slot.state === 'ending' || task.isHeavy || residentBytes > keptBytes) this.end(slot);
      else this.free(slot);
    } catch (error) {
      task.reject(error);
      this.end(slot);
    }
    clearTimeout(slow);
  }
}
