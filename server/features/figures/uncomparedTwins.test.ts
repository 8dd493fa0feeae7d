import { expect, test } from 'vitest';
import { upcNumber } from '../../testing/inputs/fixtures';
import { uncomparedTwins } from '../review/judging/approvedTwins';
import { claimPaper, drawPapers, RETYPED, runOutOfTime, useReaders, useScene } from '../submissions/testing/papers';
import { outputOf } from './testing/commands';

useReaders();

test('two photos of one paper that were approved unread are named, until a reviewer has compared them', async () => {
  const { morning, morningAgain } = await drawPapers();
  const { server, first, second, reviewer } = await useScene();
  const restoreTime = runOutOfTime();
  const earlier = await claimPaper(first, morning);
  const later = await claimPaper(second, morningAgain, { ...RETYPED, items: [{ upc: upcNumber(2) }] });
  for (const { id } of [earlier, later]) await reviewer.approve({ id }, { despiteUnread: true });
  restoreTime();
  await server.sweep();
  expect(await outputOf(server, 'report')).toContain([earlier.id, later.id].sort().join(' and '));

  await reviewer.ok('POST', `/review/${later.id}/reopen`);
  expect(await uncomparedTwins(server.context.db)).toEqual([]);
  await reviewer.approve(later, { distinctFrom: [earlier.id] });
  await server.sweep();
  expect(await uncomparedTwins(server.context.db)).toEqual([]);
});
