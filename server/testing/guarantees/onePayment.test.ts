import { expect, test } from 'vitest';
import { AS_DUPLICATE, readAsPaper } from '../../features/review/testing/twins';
import { claimPaper, drawPapers, readingJobs } from '../../features/submissions/testing/papers';
import { uniquePhoto } from '../inputs/fixtures';
import { useServer } from '../useServer';
import { useProcesses } from './support/processes';
import { twoProcesses } from './support/racing';

const PAIRS = 15;
const processes = useProcesses();
const { morning, morningAgain } = await drawPapers();

const forEachPair = async (make) => (await Promise.all(Array.from({ length: PAIRS }, (_, pair) => make(pair)))).flat();
const twice = (make) => Promise.all([make(0), make(1)]);
const approval = (reviewer, { id }) => [reviewer, 'POST', `/review/${id}/approve`];

async function twoReviewers(server) {
  const other = await server.signIn();
  await server.context.db.updateTable('users').set({ role: 'reviewer' }).where('id', '=', other.user.id).execute();
  return [await server.reviewer(), other];
}

test('two reviewers approve the two halves of a pair at once, in two processes: one wins', async () => {
  const { server, race } = await twoProcesses(processes);
  const reviewers = await twoReviewers(server);
  const claims = await twice(async (half) => claimPaper(await server.signIn(), [morning, morningAgain][half], {}));
  // So that a slow machine cannot run either approval into its wait's end.
  const queued = () => readingJobs(server.context.db).execute();
  await expect.poll(queued, { timeout: 50_000 }).toEqual([]);

  const { counts } = await race(claims.map((claim, half) => approval(reviewers[half], claim)));
  expect(counts).toEqual({ won: 1, possible_duplicate: 1 });
}, 90_000);

test('of each pair of twins approved at once one wins, whether they are known by readings or by typed fields', async () => {
  const server = await useServer();
  const reviewers = await twoReviewers(server);
  const requests = await forEachPair(async (pair) => [
    ...(await twice(async (half) => {
      const claim = await (await server.signIn()).claim({ receipt: { totalCents: 500 + pair } });
      return approval(reviewers[half], claim);
    })),
    ...(await twice(async (half) => {
      const shopper = await server.signIn();
      const claim = await shopper.claim();
      await readAsPaper(server.context.db, claim.receipt, pair);
      return approval(reviewers[half], claim);
    })),
  ]);
  const { race } = await twoProcesses(processes, server);
  expect((await race(requests)).counts).toEqual({ won: 2 * PAIRS, possible_duplicate: 2 * PAIRS });
});

test('twins that are rejected at once leave one standing, and no reopening then gets both paid', async () => {
  const server = await useServer();
  const { db } = server.context;
  const reviewers = await twoReviewers(server);
  const claims = await forEachPair(async (pair) => {
    const halves = await twice(async () => (await server.signIn()).claim());
    for (const { receipt } of halves) await readAsPaper(db, receipt, pair);
    return halves;
  });
  const { race } = await twoProcesses(processes, server);
  const raceAll = async (requestFor) => {
    const rows = await db.selectFrom('submissions').select(['id', 'status']).execute();
    const requests = claims.map(({ id }, at) => {
      const [action, body] = requestFor(rows.find((row) => row.id === id).status);
      return [reviewers[at % 2], 'POST', `/review/${id}/${action}`, body];
    });
    return (await race(requests)).counts;
  };
  expect(await raceAll(() => ['reject', AS_DUPLICATE])).toEqual({ won: PAIRS, twin_rejected: PAIRS });
  expect(
    await raceAll((status) => (status === 'rejected' ? ['reopen'] : ['reject', { ...AS_DUPLICATE, reason: 'other' }])),
  ).toEqual({ won: 2 * PAIRS });

  // A reopening that comes before its twin's approval leaves a pending claim, which that approval then blocks.
  const { won, duplicate_receipt = 0 } = await raceAll((status) => [status === 'rejected' ? 'reopen' : 'approve']);
  expect(won + duplicate_receipt).toBe(2 * PAIRS);
  expect(await raceAll(() => ['approve'])).not.toHaveProperty('won');
  await raceAll((status) => [status === 'approved' ? 'reopen' : 'approve']);
  await raceAll((status) => [status === 'rejected' ? 'reopen' : 'approve']);
  await raceAll(() => ['approve']);
  const approved = await db.selectFrom('submissions').select('id').where('status', '=', 'approved').execute();
  const paidPairs = approved.map(({ id }) => Math.floor(claims.findIndex((claim) => claim.id === id) / 2));
  expect(paidPairs.sort((a, b) => a - b)).toEqual([...Array(PAIRS).keys()]);
}, 90_000);

test('of each pair of shoppers sending one paper at once one wins, be it one picture or two that were read', async () => {
  const { server, race } = await twoProcesses(processes);
  const requests = await forEachPair(async (pair) => {
    const picture = await uniquePhoto();
    return [
      ...(await twice(async (half) => {
        const shopper = await server.signIn();
        const photoKey = await shopper.upload(Buffer.concat([picture, Buffer.alloc(half)]));
        return [shopper, 'POST', '/claims', await shopper.claimRequest({ receipt: { photoKey } })];
      })),
      ...(await twice(async () => {
        const shopper = await server.signIn();
        const request = await shopper.claimRequest();
        await readAsPaper(server.context.db, request.receipt, pair);
        return [shopper, 'POST', '/claims', request];
      })),
    ];
  });
  expect((await race(requests)).counts).toEqual({ won: 2 * PAIRS, duplicate_receipt: 2 * PAIRS });
});

test("of one shopper's racing repeats of a purchase one wins", async () => {
  const { server, race } = await twoProcesses(processes);
  const shopper = await server.signIn();
  const repeat = async () => [
    [shopper, 'POST', '/claims', await shopper.claimRequest({ receipt: { totalCents: 500 } })],
  ];
  expect((await race(await forEachPair(repeat))).counts).toEqual({ won: 1, duplicate_receipt: PAIRS - 1 });
});

test('a server that is killed while it reads loses no reading', async () => {
  const server = await useServer();
  const { id } = await claimPaper(await server.signIn(), morning, {});
  const doomed = await processes.serve(server.environment);
  const jobs = readingJobs(server.context.db);
  const lease = async () => (await jobs.executeTakeFirst()).leaseEndsAt;
  await expect.poll(lease, { interval: 10, timeout: 20_000 }).not.toBeNull();
  await doomed.stop('SIGKILL');

  server.clock.set(await lease());
  server.clock.advance(1);
  await server.sweep();
  expect(await jobs.execute()).toEqual([]);
  expect((await (await server.reviewer()).ok('GET', `/review/${id}`)).reading).toMatchObject({ totalCents: 1048 });
}, 90_000);

const WITHOUT_RUNTIME = `const { dlopen } = process;
  process.dlopen = (module, file, ...rest) => {
    if (file.includes('onnxruntime')) throw new Error('No build for this platform');
    return dlopen(module, file, ...rest);
  };`;

test('where the runtime cannot load, the server says so, shoppers type, and readings stay queued', async () => {
  const server = await useServer();
  const NODE_OPTIONS = `--import=data:text/javascript,${encodeURIComponent(WITHOUT_RUNTIME)}`;
  const { url, printed } = await processes.serve({ ...server.environment, NODE_OPTIONS });
  const [shopper, reviewer] = [(await server.signIn()).at(url), (await server.reviewer()).at(url)];

  const photoKey = await shopper.upload(morning);
  expect(await shopper.ok('POST', '/receipts/read', { photoKey })).toMatchObject({
    totalCents: null,
    unavailable: true,
  });
  expect(await printed(/.*The photo reader cannot load.*/)).toContain('No build for this platform');
  const { id } = await shopper.claim({ receipt: { photoKey } });
  expect((await reviewer.tryToApprove({ id })).body.code).toBe('receipt_unread');
  await reviewer.approve({ id }, { despiteUnread: true });
  await shopper.ok('GET', '/health');
  expect(await readingJobs(server.context.db).execute()).toMatchObject([{ failures: 0 }]);
});
