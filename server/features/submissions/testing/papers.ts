import { afterEach, beforeAll, beforeEach, vi } from 'vitest';
import type { Claim } from '../../../../src/utils/domain/schemas/submissions';
import { drawReceipt } from '../../../commands/drawn/receiptPicture';
import type { Db } from '../../../platform/database/tables';
import { BACKLOG_TURN } from '../../../platform/jobs/jobs';
import { HOUR_MS, MINUTE_MS } from '../../../platform/time';
import { WorkerError } from '../../../platform/workers/tasks';
import type { Account, ClaimChanges } from '../../../testing/account';
import type { TestServer, TestServerOptions } from '../../../testing/testServer';
import { useServer } from '../../../testing/useServer';
import { readers } from '../../reading/asking/readers';
import { LONG_WAIT_MS, WAIT_MS } from '../../reading/asking/waiting';
import { anotherPhoto } from '../../reading/testing/anotherPhoto';

export const BOUGHT_ON = '2027-03-10';

/** What the drawn receipts say, as an honest shopper types it. */
export const AS_PRINTED = {
  receipt: { storeName: 'Corner Market', purchaseDate: BOUGHT_ON, totalCents: 1048 },
  items: [{ productName: 'Greek yogurt', priceCents: 400 }],
} satisfies ClaimChanges;

export const RETYPED = { receipt: { storeName: 'Hillside Foods', purchaseDate: '2027-03-09', totalCents: 2250 } };

export type Papers = { morning: Buffer; morningAgain: Buffer; evening: Buffer };

/** Two photos of one paper, and the paper of a second trip for the same things. */
export async function drawPapers(): Promise<Papers> {
  const morning = await drawReceipt({ date: BOUGHT_ON, time: '09:10', card: '7391', member: '555000111222' });
  const evening = await drawReceipt({ date: BOUGHT_ON, time: '17:45', card: '7391', member: '555000111222' });
  return { morning, morningAgain: await anotherPhoto(morning), evening };
}

const realTimeout = AbortSignal.timeout.bind(AbortSignal);

function replaceWaits(wait: () => AbortSignal): void {
  vi.spyOn(AbortSignal, 'timeout').mockImplementation((ms) =>
    [WAIT_MS, LONG_WAIT_MS].includes(ms) ? wait() : realTimeout(ms),
  );
}

const waitWithoutEnd = (): void => replaceWaits(() => new AbortController().signal);

/** Loads the models, and lets a wait for a reading run out only when a test says so, however busy the machine is. */
export function useReaders(): void {
  vi.setConfig({ testTimeout: 2 * MINUTE_MS });
  beforeAll(() => readers.start(), MINUTE_MS);
  beforeEach(waitWithoutEnd);
  afterEach(() => void vi.restoreAllMocks());
}

export type Scene = { server: TestServer; first: Account; second: Account; reviewer: Account };

/** The evening of the purchase, on default settings. */
export async function useScene(options?: TestServerOptions): Promise<Scene> {
  const server = await useServer({
    startAt: `${BOUGHT_ON}T20:00:00Z`,
    ...options,
  });
  await server.setProgram({ startDate: '2027-03-01' });
  return { server, first: await server.signIn(), second: await server.signIn(), reviewer: await server.reviewer() };
}

/** As an outbox sends it, with no reading asked for. */
export async function claimPaper(shopper: Account, photo: Buffer, changes: ClaimChanges = AS_PRINTED): Promise<Claim> {
  return shopper.claim({ ...changes, receipt: { ...changes.receipt, photoKey: await shopper.upload(photo) } });
}

export function readingJobs(db: Db) {
  return db.selectFrom('jobs').selectAll().where('kind', '=', 'read');
}

/** Leaves the rows as the migration leaves those of 0.1.0. */
export async function asBeforeUpgrade({ context: { db } }: TestServer): Promise<void> {
  await db.updateTable('submissions').set({ pictureHash: null, dayEndsAt: null }).execute();
  await db.updateTable('photos').set({ pictureHash: null }).execute();
  await db.deleteFrom('jobs').where('kind', '=', 'ask bedrock').execute();
  for (const [age, { subject }] of (await readingJobs(db).orderBy('createdAt', 'desc').execute()).entries()) {
    await db
      .updateTable('jobs')
      .set({ turn: BACKLOG_TURN + age })
      .where('kind', '=', 'read')
      .where('subject', '=', subject)
      .execute();
  }
}

/** Ends every wait for a reading at once, as if its time had run out, until the function that it gives is called. */
export function runOutOfTime(): () => void {
  replaceWaits(() => AbortSignal.abort());
  return waitWithoutEnd;
}

/** Gives a function that mends the reader. */
export function crashReader(): () => void {
  const run = vi.spyOn(readers, 'run').mockRejectedValue(new WorkerError('crashed', 'The reader crashed.'));
  return () => run.mockRestore();
}

export async function sweepHourly(server: TestServer, hours: number): Promise<void> {
  for (let hour = 0; hour < hours; hour++) {
    await server.sweep();
    server.clock.advance(HOUR_MS);
  }
}
