import { randomUUID } from 'node:crypto';
import { existsSync, readFileSync, rmSync } from 'node:fs';
import { getPriority, tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterEach, expect, onTestFinished, test, vi } from 'vitest';
import { fromSource, startNode } from '../../testing/command';
import { WorkerPool } from './pool';

const PATIENTLY = { timeout: 30_000 };
const [ann, bob, cat] = ['ann', 'bob', 'cat'].map((userId) => ({ userId }));
const annsAlias = { userId: 'ann+1', sharesTurnWith: ['ann'] };

afterEach(() => vi.unstubAllEnvs());

function usePool(options = {}) {
  const pool = new WorkerPool({
    folder: 'platform/workers/testing',
    size: 1,
    deadlineMs: 60_000,
    keptBytes: 1e9,
    ...options,
  });
  onTestFinished(() => pool.stop());
  return pool;
}

/** The input of a `block` task, with the means to see it start and to let it finish. */
function useBlock() {
  const file = join(tmpdir(), `block-${randomUUID()}`);
  const release = () => rmSync(file, { force: true });
  onTestFinished(release);
  const pid = () => vi.waitUntil(() => existsSync(file) && Number(readFileSync(file, 'utf8')), PATIENTLY);
  return { file, release, pid };
}

function isRunning(pid) {
  try {
    process.kill(pid, 0);
    // An orphan stays listed until someone collects it.
    return process.platform !== 'linux' || !readFileSync(`/proc/${pid}/stat`, 'utf8').includes(') Z');
  } catch {
    return false;
  }
}

const expectToEnd = (pid) => expect.poll(() => isRunning(pid), PATIENTLY).toBe(false);
const pidIn = async (pool, turn = ann) => (await pool.run('describe', null, turn)).pid;

test('one child, of lower priority, runs task after task, and outlives one that throws', async () => {
  const pool = usePool();
  await pool.start();
  const child = await pool.run('describe', null, ann);
  expect(child.priority).toBeGreaterThanOrEqual(Math.min(19, getPriority() + 1));
  expect(await pool.run('echo', { bytes: Buffer.from('abc') }, ann)).toEqual({ bytes: Buffer.from('abc') });
  await expect(pool.run('fail', 'No luck', ann)).rejects.toMatchObject({
    reason: 'failed',
    message: expect.stringContaining('No luck'),
  });
  expect(await pidIn(pool)).toBe(child.pid);
});

test('whoever has had a turn goes behind whoever has not, and the background goes last', async () => {
  const pool = usePool();
  const order = [];
  const tasks = [{ ...cat, isBackground: true }, ann, annsAlias, bob];
  await Promise.all(tasks.map(async (turn) => order.push(await pool.run('echo', turn.userId, turn))));
  expect(order).toEqual(['ann', 'bob', 'ann+1', 'cat']);
});

test('a background task moves up when someone starts to wait for it', async () => {
  const pool = usePool();
  const order = [];
  const turns = [ann, bob].map((turn) => ({ ...turn, isBackground: true }));
  const tasks = turns.map(async (turn) => order.push(await pool.run('echo', turn.userId, turn)));
  turns[1].isBackground = false;
  await Promise.all(tasks);
  expect(order).toEqual(['bob', 'ann']);
});

test.each([
  ["one user's tasks", [ann, ann]],
  ["one person's accounts", [ann, annsAlias]],
  ['heavy tasks', [ann, bob].map((turn) => ({ ...turn, isHeavy: true }))],
])('%s leave a child for others', async (_, turns) => {
  const pool = usePool({ size: 2 });
  const [first, second] = [useBlock(), useBlock()];
  const blocked = Promise.all([pool.run('block', first.file, turns[0]), pool.run('block', second.file, turns[1])]);
  await first.pid();
  expect(await pool.run('echo', 'served', cat)).toBe('served');
  expect(existsSync(second.file)).toBe(false);
  first.release();
  await second.pid();
  second.release();
  await blocked;
});

test('whoever costs a child waits for its replacement, and leaves the loaded one to others', async () => {
  const pool = usePool({ size: 2 });
  const [heavy, loading] = [useBlock(), useBlock()];
  const first = pool.run('block', heavy.file, { ...ann, isHeavy: true });
  await heavy.pid();
  const spare = await pidIn(pool, bob);
  vi.stubEnv('LOAD_BLOCK', loading.file);
  const order = [];
  const second = pool.run('echo', 'ann', ann).then((name) => order.push(name));
  heavy.release();
  await Promise.all([first, loading.pid()]);
  expect(await pidIn(pool, bob)).toBe(spare);
  expect(order).toEqual([]);
  loading.release();
  await second;
});

test('a slow task has another child loaded before anyone needs it', async () => {
  const pool = usePool({ size: 2 });
  await pool.start();
  const [slow, loading] = [useBlock(), useBlock()];
  vi.stubEnv('LOAD_BLOCK', loading.file);
  const running = pool.run('block', slow.file, ann);
  expect(await loading.pid()).not.toBe(await slow.pid());
  slow.release();
  await running;
});

test('a child that is killed while it loads is replaced, and no task fails', async () => {
  const pool = usePool();
  const loading = useBlock();
  vi.stubEnv('LOAD_BLOCK', loading.file);
  const served = Promise.all([pool.start(), pool.run('echo', 'served', ann)]);
  const pid = await loading.pid();
  vi.unstubAllEnvs();
  process.kill(pid, 'SIGKILL');
  expect(await served).toEqual([undefined, 'served']);
});

test('a child takes no task before its watchdog runs', async () => {
  expect(await usePool().run('isWatched', null, ann)).toBe(true);
});

test('a task is killed at its deadline, and the next one runs', async () => {
  const pool = usePool({ deadlineMs: 2000 });
  const block = useBlock();
  const [overran, next] = [pool.run('block', block.file, ann), pidIn(pool)];
  await expect(overran).rejects.toMatchObject({ reason: 'deadline' });
  expect(await next).not.toBe(await block.pid());
  expect(isRunning(await block.pid())).toBe(false);
});

test('hanging up kills a running task, and drops one that waits', async () => {
  const pool = usePool();
  const hangUp = new AbortController();
  const turn = { ...ann, signal: hangUp.signal };
  const [running, waiting] = [useBlock(), useBlock()];
  const tasks = [running, waiting].map(({ file }) => pool.run('block', file, turn).catch((reason) => reason));
  const pid = await running.pid();
  hangUp.abort('gone');
  expect(await Promise.all(tasks)).toEqual(['gone', 'gone']);
  await expect(pool.run('echo', 'late', turn)).rejects.toBe('gone');
  await pidIn(pool);
  expect([isRunning(pid), existsSync(waiting.file)]).toEqual([false, false]);
});

test.each([
  ['memory', 'growForEver', { mostBytes: 300e6 }],
  ['processor time', 'spinForEver', { mostCpuMs: 100 }],
])('a task that outgrows its %s is killed', async (_, name, limit) => {
  await expect(usePool().run(name, null, { ...ann, ...limit })).rejects.toMatchObject({
    reason: 'crashed',
    message: expect.stringContaining('needed more than'),
  });
});

test('a crash fails its own task alone', async () => {
  const pool = usePool();
  const [crashed, next] = [pool.run('crash', null, ann), pool.run('echo', 'served', ann)];
  await expect(crashed).rejects.toMatchObject({ reason: 'crashed' });
  expect(await next).toBe('served');
});

test.each([
  ['after a heavy task', {}, (pool) => pool.run('echo', 0, { ...ann, isHeavy: true })],
  ['once it holds too much', { keptBytes: 300e6 }, (pool) => pool.run('hoard', 300e6, ann)],
  ['when it is idle', { idleMs: 50 }, () => {}],
])('a child gives its memory back %s', async (_, options, act) => {
  const pool = usePool(options);
  const pid = await pidIn(pool);
  await act(pool);
  await expect.poll(() => isRunning(pid), { timeout: 15_000 }).toBe(false);
  expect(await pidIn(pool)).not.toBe(pid);
});

test('an entry that cannot load says why, at the start and to each task', async () => {
  vi.stubEnv('LOAD_FAILURE', 'No runtime for this platform');
  const pool = usePool({ size: 2 });
  const failure = { reason: 'cannot start', message: expect.stringContaining('No runtime for this platform') };
  await expect(pool.start()).rejects.toMatchObject(failure);
  await expect(pidIn(pool)).rejects.toMatchObject(failure);
});

test.skipIf(process.platform !== 'linux')(
  'a process that the system refuses to start fails only the task',
  async () => {
    const pool = usePool();
    vi.stubEnv('TOO_LONG_FOR_LINUX', 'x'.repeat(200_000));
    await expect(pidIn(pool)).rejects.toMatchObject({
      reason: 'cannot start',
      message: expect.stringContaining('E2BIG'),
    });
    vi.unstubAllEnvs();
    expect(await pool.run('echo', 'served', ann)).toBe('served');
  },
);

test('a child works on through the signals that ask the server to stop, and is gone after the stop', async () => {
  const pool = usePool();
  const pid = await pidIn(pool);
  for (const signal of ['SIGINT', 'SIGTERM']) process.kill(pid, signal);
  const block = useBlock();
  const tasks = [pool.run('block', block.file, ann), pidIn(pool)].map((task) => task.catch(({ reason }) => reason));
  expect(await block.pid()).toBe(pid);
  await pool.stop();
  expect(isRunning(pid)).toBe(false);
  expect(await Promise.all(tasks)).toEqual(['stopped', 'stopped']);
});

test.each([
  ['is killed in the middle of a task', (parent) => parent.child.kill('SIGKILL'), null],
  ['has nothing left to do', (_, block) => block.release(), 0],
])('no child outlives a server that %s', async (_, end, exitCode) => {
  const block = useBlock();
  const parent = startNode([...fromSource('server/platform/workers/testing/parent.ts'), block.file], {});
  const pid = await block.pid();
  end(parent, block);
  expect(await parent.exited).toBe(exitCode);
  await expectToEnd(pid);
});
