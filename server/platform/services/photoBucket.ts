import type { S3ClientConfig } from '@aws-sdk/client-s3';
import type { BucketSettings } from '../settings/settings';
import { SECOND_MS } from '../time';
import { type PhotoStore, PhotoStoreUnavailable, photoPath } from './photoStore';

/** For a whole call: finding credentials, the SDK's retries and the last byte. The app waits 30 s for an upload. */
const DEADLINE_MS = 8 * SECOND_MS;

export type BucketOptions = Pick<S3ClientConfig, 'credentials'> & { deadlineMs?: number };

/** A missing bucket or a refusal must never pass for a missing photo, which is given up on. */
function unlessMissing(error: Error): undefined {
  if (error.name !== 'NoSuchKey') throw error;
}

/** No object is given an ACL or an address of its own: every photo is served through the API. */
export async function openPhotoBucket(
  { name: Bucket, region, endpoint }: BucketSettings,
  { credentials, deadlineMs = DEADLINE_MS }: BucketOptions = {},
): Promise<PhotoStore> {
  // Loaded on demand, since it is large and a server without a bucket never needs it.
  const { S3Client, PutObjectCommand, GetObjectCommand, DeleteObjectCommand } = await import('@aws-sdk/client-s3');
  const client = new S3Client({ region, endpoint, forcePathStyle: endpoint !== undefined, credentials });

  async function call<Result>(verb: string, work: (abortSignal: AbortSignal) => Promise<Result>): Promise<Result> {
    const stop = new AbortController();
    const timer = setTimeout(() => stop.abort(), deadlineMs);
    // The signal stops the request, but not the search for credentials.
    const deadline = new Promise<never>((_, reject) =>
      stop.signal.addEventListener('abort', () => reject(new Error(`no answer in ${deadlineMs / SECOND_MS} s`))),
    );
    try {
      return await Promise.race([work(stop.signal), deadline]);
    } catch (error) {
      const { name, message, code } = error as NodeJS.ErrnoException;
      const cause = name === 'Error' ? message : `${code ?? name}: ${message}`;
      throw new PhotoStoreUnavailable(`The bucket ${Bucket} could not ${verb} a photo (${cause})`);
    } finally {
      clearTimeout(timer);
    }
  }

  return {
    write: (key, Body) =>
      call('store', async (abortSignal) => {
        const command = new PutObjectCommand({ Bucket, Key: photoPath(key), Body, ContentType: 'image/jpeg' });
        await client.send(command, { abortSignal });
      }),
    read: (key) =>
      call('give', async (abortSignal) => {
        const command = new GetObjectCommand({ Bucket, Key: photoPath(key) });
        const object = await client.send(command, { abortSignal }).catch(unlessMissing);
        return object?.Body && Buffer.from(await object.Body.transformToByteArray());
      }),
    remove: (key) =>
      call('remove', async (abortSignal) => {
        const command = new DeleteObjectCommand({ Bucket, Key: photoPath(key) });
        await client.send(command, { abortSignal }).catch(unlessMissing);
      }),
  };
}
