import { createHash, randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { mkdir, readdir, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { LIMITS, megabytes } from '../../../src/utils/domain/limits';
import type { Context } from '../../platform/context';
import { ApiError } from '../../platform/http/apiError';
import { HOUR_MS } from '../../platform/time';
import type { Sender } from './conversion/converters';

/** An upload as it was sent. It waits on disk, so that memory does not grow with the number of uploads. */
export type IncomingPhoto = { path: string; imageHash: string };

async function incomingFolder({ settings }: Context): Promise<string> {
  const folder = join(settings.dataDir, 'incoming');
  await mkdir(folder, { recursive: true, mode: 0o700 });
  return folder;
}

const bytesOnTheWay = new Map<string, number>();

/** Bounds the disk that one person's uploads can take in this process while they arrive and wait. */
export async function withRoomFor<Result>(sender: Sender, bytes: number, work: () => Promise<Result>): Promise<Result> {
  const { userId, sharesTurnWith } = sender;
  const bytesOf = (account: string): number => bytesOnTheWay.get(account) ?? 0;
  if (sharesTurnWith.reduce((sum, account) => sum + bytesOf(account), bytes) > LIMITS.incomingPhotoBytes) {
    const message = `Only ${megabytes(LIMITS.incomingPhotoBytes)} of photos can be on the way at once. Try again in a moment.`;
    throw new ApiError('rate_limited', message, { retryAfterSeconds: 5 });
  }
  bytesOnTheWay.set(userId, bytesOf(userId) + bytes);
  try {
    return await work();
  } finally {
    bytesOnTheWay.set(userId, bytesOf(userId) - bytes);
    if (bytesOf(userId) === 0) bytesOnTheWay.delete(userId);
  }
}

export async function withIncomingPhoto<Result>(
  context: Context,
  upload: Readable,
  work: (photo: IncomingPhoto) => Promise<Result>,
): Promise<Result> {
  const path = join(await incomingFolder(context), randomUUID());
  const hash = createHash('sha256');
  async function* hashing(chunks: AsyncIterable<Buffer>): AsyncGenerator<Buffer> {
    for await (const chunk of chunks) {
      hash.update(chunk);
      yield chunk;
    }
  }
  try {
    await pipeline(upload, hashing, createWriteStream(path, { mode: 0o600, highWaterMark: 512 * 1024 })).catch(
      (error: NodeJS.ErrnoException) => {
        // Only a failure of our own disk names a system call.
        throw error.syscall ? error : new ApiError('bad_request', 'The photo did not arrive whole. Send it again.');
      },
    );
    return await work({ path, imageHash: hash.digest('hex') });
  } finally {
    await rm(path, { force: true });
  }
}

/** What a crash left behind. */
export async function removeAbandonedUploads(context: Context): Promise<void> {
  const folder = await incomingFolder(context);
  for (const name of await readdir(folder)) {
    // An upload in progress can finish, and go, between the listing and this look.
    const file = await stat(join(folder, name)).catch(() => undefined);
    if (file && file.mtimeMs < context.now().getTime() - HOUR_MS) await rm(join(folder, name), { force: true });
  }
}
