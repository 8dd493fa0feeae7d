import type { S3ClientConfig } from '@aws-sdk/client-s3';
import type { BucketSettings } from '../settings/settings';
import { SECOND_MS } from '../time';
import { type PhotoStore, PhotoStoreUnavailable, photoPath } from './photoStore';

/** For a whole call: finding credentials, the SDK's retries and the last byte. The app waits 30 s for an upload. */
const DEADLINE_MS = 8 * SECOND_MS;

export type BucketOptions = Pick<S3ClientConfig, 'credentials'> & { deadlineMs?: number };

export type PhotoBucket = PhotoStore & {
  /** The keys of all its photos, up to 1,000 at a time. No page is empty. */
  keyPages(): AsyncGenerator<string[]>;
};

/** None for an object that this program did not put there. */
function photoKeyOf({ Key = '' }: { Key?: string }): string[] {
  const key = /([0-9a-f]+)\.jpg$/.exec(Key)?.[1];
  return key && photoPath(key) === Key ? [key] : [];
}

/** A missing bucket or a refusal must never pass for a missing photo, which is given up on. */
function unlessMissing(error: Error): undefined {
  if (error.name !== 'NoSuchKey') throw error;
}

function causeOf(error: unknown): string {
  const { name, message, code } = error as NodeJS.ErrnoException;
  return name === 'Error' ? message : `${code ?? name}: ${message}`;
}

/** No object is given an ACL or an address of its own: every photo is served through the API. */
export async function openPhotoBucket(
  { name: Bucket, region, endpoint }: BucketSettings,
  { credentials, deadlineMs = DEADLINE_MS }: BucketOptions = {},
): Promise<PhotoBucket> {
  // Loaded on demand, since it is large and a server without a bucket never needs it.
  const s3 = await import('@aws-sdk/client-s3');
  const { S3Client, PutObjectCommand, GetObjectCommand, DeleteObjectCommand } = s3;
  const { ListObjectsV2Command, ListObjectVersionsCommand } = s3;
  const client = new S3Client({
    region,
    endpoint,
    forcePathStyle: endpoint !== undefined,
    credentials,
    // Some stores refuse the SDK's CRC32 headers. The signature covers a photo's bytes anyway.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
  });
  // Remembered, since a store need not answer with a marker again when a removal is retried.
  let keepsVersions = false;

  /** The markers come last, so that a removal which is cut short uncovers no photo. */
  async function versionsOf(Key: string, abortSignal: AbortSignal): Promise<(string | undefined)[]> {
    const listed = await client.send(new ListObjectVersionsCommand({ Bucket, Prefix: Key }), { abortSignal });
    const versions = [...(listed.Versions ?? []), ...(listed.DeleteMarkers ?? [])];
    return versions.filter((version) => version.Key === Key).map(({ VersionId }) => VersionId);
  }

  async function removeVersions(Key: string, isMarked: boolean, abortSignal: AbortSignal): Promise<void> {
    const versionIds = await versionsOf(Key, abortSignal);
    if (isMarked && versionIds.length === 0) throw new Error('none was listed');
    for (const VersionId of versionIds) {
      await client.send(new DeleteObjectCommand({ Bucket, Key, VersionId }), { abortSignal });
    }
    if ((await versionsOf(Key, abortSignal)).length > 0) throw new Error('some are still listed');
  }

  async function call<Result>(task: string, work: (abortSignal: AbortSignal) => Promise<Result>): Promise<Result> {
    const stop = new AbortController();
    const timer = setTimeout(() => stop.abort(), deadlineMs);
    // The signal stops the request, but not the search for credentials.
    const deadline = new Promise<never>((_, reject) =>
      stop.signal.addEventListener('abort', () => reject(new Error(`no answer in ${deadlineMs / SECOND_MS} s`))),
    );
    try {
      return await Promise.race([work(stop.signal), deadline]);
    } catch (error) {
      throw new PhotoStoreUnavailable(`The bucket ${Bucket} could not ${task} (${causeOf(error)})`);
    } finally {
      clearTimeout(timer);
    }
  }

  async function* keyPages(): AsyncGenerator<string[]> {
    let ContinuationToken: string | undefined;
    do {
      const command = new ListObjectsV2Command({ Bucket, Prefix: 'photos/', ContinuationToken });
      const page = await call('list its photos', (abortSignal) => client.send(command, { abortSignal }));
      const keys = (page.Contents ?? []).flatMap(photoKeyOf);
      if (keys.length > 0) yield keys;
      ContinuationToken = page.NextContinuationToken;
    } while (ContinuationToken);
  }

  return {
    keyPages,
    write: (key, Body) =>
      call('store a photo', async (abortSignal) => {
        const command = new PutObjectCommand({ Bucket, Key: photoPath(key), Body, ContentType: 'image/jpeg' });
        await client.send(command, { abortSignal });
      }),
    read: (key) =>
      call('give a photo', async (abortSignal) => {
        const command = new GetObjectCommand({ Bucket, Key: photoPath(key) });
        const object = await client.send(command, { abortSignal }).catch(unlessMissing);
        return object?.Body && Buffer.from(await object.Body.transformToByteArray());
      }),
    remove: (key) =>
      call('remove a photo', async (abortSignal) => {
        const Key = photoPath(key);
        const reply = await client.send(new DeleteObjectCommand({ Bucket, Key }), { abortSignal }).catch(unlessMissing);
        const isMarked = reply?.DeleteMarker === true;
        keepsVersions ||= isMarked;
        if (!keepsVersions) return;
        await removeVersions(Key, isMarked, abortSignal).catch((error: unknown) => {
          throw new Error(`it is only marked as deleted, and its versions could not be removed: ${causeOf(error)}`);
        });
      }),
  };
}
