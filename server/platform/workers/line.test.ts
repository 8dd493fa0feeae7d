import { expect, test } from 'vitest';
import { Line } from './line';

const times = (count, task) => Array.from({ length: count }, () => ({ ...task }));
const ALIASES = ['pat+1', 'pat+2', 'pat+3', 'pat+4'];
const aliases = (task) => ALIASES.map((userId) => ({ userId, sharesTurnWith: ALIASES, ...task }));

function lineOf(tasks) {
  const line = new Line();
  for (const task of tasks) line.join(task);
  return line;
}

/** Runs tasks on one child, each for its `ms`, and gives them in order. `after` may add to the line. */
function serve(line, count, after = () => {}) {
  return Array.from({ length: count }, (_, index) => {
    const task = line.next([], 1);
    line.serve(task);
    line.charge(task, task.ms);
    after(task, index);
    return task;
  });
}

const usersOf = (tasks) => tasks.map(({ userId }) => userId);

test('work is shared by the time that it takes, and aliases have one share', () => {
  const line = lineOf([...aliases({ ms: 1000 }), ...times(8, { userId: 'ann', ms: 300 })]);
  expect(usersOf(serve(line, 10)).join(' ')).toBe('pat+1 ann ann ann ann pat+2 ann ann ann pat+3');
});

test('a new alias takes up the place of its person', () => {
  const line = lineOf([{ userId: 'pat', ms: 1000 }]);
  serve(line, 1);
  line.join({ userId: 'pat+1', sharesTurnWith: ['pat'], ms: 1 });
  line.join({ userId: 'ann', ms: 1 });
  expect(usersOf(serve(line, 2))).toEqual(['ann', 'pat+1']);
});

test.each([
  ['two aliases', ...aliases()],
  ['an account and a newer alias', { userId: 'pat+1', sharesTurnWith: ['pat'] }, { userId: 'pat' }],
  ['a request and the background', { userId: 'pat', isBackground: true }, { userId: 'pat' }],
])('%s never hold both children', (_, running, waiting) => {
  const line = lineOf([waiting]);
  expect([line.next([running], 2), line.next([running], 3)]).toEqual([undefined, waiting]);
});

test('hours of work that kept no one waiting put a person back by less than one task', () => {
  const line = lineOf(times(1001, { userId: 'ann', ms: 10_000 }));
  serve(line, 1000);
  for (const task of times(5, { userId: 'bob', ms: 10_000 })) line.join(task);
  expect(usersOf(serve(line, 2))).toEqual(['bob', 'ann']);
});

test.each([
  ['its own person', () => 'pat'],
  ['newcomers', (index) => `newcomer ${index}`],
])('the background gives way to an endless stream of requests from %s, but not for ever', (_, userOf) => {
  const line = lineOf([
    { userId: 'pat', isBackground: true, ms: 1000 },
    { userId: userOf(-1), ms: 2000 },
  ]);
  const served = serve(line, 8, (_, index) => line.join({ userId: userOf(index), ms: 2000 }));
  expect(served.findIndex(({ isBackground }) => isBackground)).toBeGreaterThan(0);
});

test("strangers' tasks that yield let a later one go first", () => {
  const line = lineOf(['bob', 'cat', 'dan', 'eve'].map((userId) => ({ userId, ms: 1500, yieldsMs: 1500 })));
  serve(line, 1);
  line.join({ userId: 'ann', ms: 300 });
  expect(usersOf(serve(line, 2))).toEqual(['ann', 'cat']);
});
