import { SECOND_MS } from '../time';
import { type Child, startChild } from './child';
import { nextInLine, sentToBack, type Turn } from './line';
import type { JobOptions, PoolOptions } from './options';
import { type JobRequest, type Jobs, STOP_SIGNALS, WorkerError } from './tasks';

type Job = Turn & { request: JobRequest; resolve(result: unknown): void; reject(error: unknown): void };

type Slot = { child: Child; state: 'loading' | 'ready' | 'ending'; job?: Job; timer?: NodeJS.Timeout };

/**
 * Child processes, because only a process can be stopped in the middle of native code, or be made to give all its
 * memory back. Make one pool for each entry, for the whole process: idle children do not keep that from exiting.
 */
export class WorkerPool<Work extends Jobs> {
  private readonly slots = new Set<Slot>();
  private waiting: Job[] = [];

  constructor(private readonly options: PoolOptions) {}

  /** Has a child ready before the first job, which would otherwise start one. Rejects if the entry cannot load. */
  async start(): Promise<void> {
    const [slot = this.addChild()] = [...this.slots].filter(({ state }) => state !== 'ending');
    await slot.child.ready;
  }

  run<Name extends keyof Work & string>(
    name: Name,
    input: Parameters<Work[Name]>[0],
    options: JobOptions,
  ): Promise<Awaited<ReturnType<Work[Name]>>> {
    const { userId, isHeavy, mostBytes, signal } = options;
    let hangUp = (): void => {};
    return new Promise<Awaited<ReturnType<Work[Name]>>>((resolve, reject) => {
      signal?.throwIfAborted();
      const job: Job = {
        userId,
        isHeavy,
        get isBackground() {
          return options.isBackground;
        },
        request: { name, input, mostBytes },
        resolve,
        reject,
      };
      hangUp = () => this.cancel(job, signal?.reason);
      signal?.addEventListener('abort', hangUp);
      this.waiting.push(job);
      this.dispatch();
    }).finally(() => signal?.removeEventListener('abort', hangUp));
  }

  /** Fails the jobs in hand, and resolves once every child is gone. */
  async stop(): Promise<void> {
    const error = new WorkerError('stopped', `The ${this.options.folder} workers were stopped.`);
    for (const job of [...this.waiting, ...this.running()]) this.cancel(job, error);
    const slots = [...this.slots];
    this.slots.clear();
    await Promise.all(slots.map((slot) => this.end(slot)));
  }

  private running(): Job[] {
    return [...this.slots].flatMap(({ job }) => job ?? []);
  }

  private cancel(job: Job, error: unknown): void {
    job.reject(error);
    this.waiting = this.waiting.filter((other) => other !== job);
    for (const slot of this.slots) if (slot.job === job) this.end(slot);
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
      if (this.slots.size === 0) for (const job of this.waiting) this.cancel(job, loadError);
      return;
    }
    if (slot.job) this.waiting = sentToBack(this.waiting, slot.job.userId);
    // One that died by itself with no job is replaced only on demand, so that a broken entry does not start for ever.
    if (this.slots.size === 0 && (slot.job || slot.state === 'ending')) this.addChild();
    this.dispatch();
  }

  private free(slot: Slot): void {
    const { idleMs = 20 * SECOND_MS } = this.options;
    const { job } = slot;
    if (job) this.waiting = sentToBack(this.waiting, job.userId);
    clearTimeout(slot.timer);
    const standsBy = !job && this.slots.size === 1;
    slot.timer = standsBy ? undefined : setTimeout(() => this.end(slot), idleMs).unref();
    slot.state = 'ready';
    slot.job = undefined;
    slot.child.holdOpen(false);
    this.dispatch();
  }

  private dispatch(): void {
    const { size } = this.options;
    const job = nextInLine(this.waiting, this.running(), size);
    if (!job) return;
    const unused = [...this.slots].filter((slot) => !slot.job);
    const slot = unused.find(({ state }) => state === 'ready');
    if (slot) {
      const others = this.waiting.filter((other) => other !== job);
      this.waiting = sentToBack(others, job.userId);
      this.work(slot, job);
      this.dispatch();
    } else if (this.slots.size < size && !unused.some(({ state }) => state === 'loading')) {
      this.addChild();
    }
  }

  /** A child that has to go keeps its job until it is gone, so that the memory of two heavy jobs never overlaps. */
  private async work(slot: Slot, job: Job): Promise<void> {
    const { deadlineMs, keptBytes } = this.options;
    const overran = (): void =>
      this.cancel(job, new WorkerError('deadline', `The job "${job.request.name}" ran past ${deadlineMs} ms.`));
    clearTimeout(slot.timer);
    slot.timer = setTimeout(overran, deadlineMs);
    slot.job = job;
    try {
      const { result, failure, residentBytes } = await slot.child.ask(job.request);
      if (failure === undefined) job.resolve(result);
      else job.reject(new WorkerError('failed', failure));
      if (slot.state === 'ending' || job.isHeavy || residentBytes > keptBytes) this.end(slot);
      else this.free(slot);
    } catch (error) {
      this.cancel(job, error);
    }
  }
}
