import { readdir } from 'node:fs/promises';
import { type ClientRequest, request } from 'node:http';
import { join } from 'node:path';
import { expect, onTestFinished } from 'vitest';
import type { Context } from '../../../platform/context';
import type { Client } from '../../../testing/client';
import type { TestServer } from '../../../testing/testServer';
import { condemnUnusedPhotos, photoRemovalSweep } from '../storedPhotos';

const OPENING = '--x\r\ncontent-disposition: form-data; name="photo"; filename="a"\r\n\r\n';
const CLOSING = '\r\n--x--\r\n';

export type OpenUpload = {
  sending: ClientRequest;
  status: Promise<number | undefined>;
  /** Sends the rest. */
  finish(): void;
};

/** Sends the first bytes of `photo`, and then waits. */
export function beginUpload({ url, token }: Client, photo: Buffer): OpenUpload {
  const headers = {
    authorization: `Bearer ${token}`,
    'content-type': 'multipart/form-data; boundary=x',
    'content-length': OPENING.length + photo.length + CLOSING.length,
  };
  const sending = request(`${url}/photos`, { method: 'POST', headers }).on('error', () => {});
  onTestFinished(() => void sending.destroy());
  sending.write(OPENING);
  sending.write(photo.subarray(0, 50));
  return {
    sending,
    status: new Promise((resolve) => sending.on('response', (response) => resolve(response.resume().statusCode))),
    finish: () => void sending.end(Buffer.concat([photo.subarray(50), Buffer.from(CLOSING)])),
  };
}

export async function filesIn({ context }: TestServer, folder: 'incoming' | 'photos'): Promise<string[]> {
  const entries = await readdir(join(context.settings.dataDir, folder), { recursive: true, withFileTypes: true });
  return entries.filter((entry) => entry.isFile()).map(({ name }) => name);
}

export async function expectIncoming(server: TestServer, count: number, timeout = 20_000): Promise<void> {
  await expect.poll(() => filesIn(server, 'incoming'), { timeout }).toHaveLength(count);
}

export async function removeUnneededPhotos(context: Context): Promise<void> {
  await condemnUnusedPhotos(context);
  await photoRemovalSweep.run(context);
}
