import { randomBytes } from 'node:crypto';
import { openPhotoBucket } from '../../platform/services/photoBucket';
import { photoPath } from '../../platform/services/photoStore';
import type { BucketSettings } from '../../platform/settings/settings';
import { SECOND_MS } from '../../platform/time';
import { type Finding, failure } from './finding';

const ADVICE: [RegExp, string][] = [
  [
    /only marked/,
    'Allow s3:ListBucketVersions on the bucket and s3:DeleteObjectVersion on its objects, or use a bucket that has never had versioning.',
  ],
  [/NoSuchBucket/, 'Make the bucket, or correct PHOTO_BUCKET.'],
  [/Credentials|InvalidAccessKeyId|Signature|ExpiredToken/, "Check AWS's credential variables."],
  [
    /AccessDenied/,
    'Allow s3:PutObject, s3:GetObject and s3:DeleteObject on its objects, and s3:ListBucket on the bucket.',
  ],
  [/Redirect|AuthorizationHeaderMalformed/, "Set AWS_REGION to the bucket's region."],
];

async function isPublic({ name, region, endpoint }: BucketSettings, key: string): Promise<boolean> {
  const root = (endpoint ?? `https://s3.${region}.amazonaws.com`).replace(/\/$/, '');
  const response = await fetch(`${root}/${name}/${photoPath(key)}`, { signal: AbortSignal.timeout(8 * SECOND_MS) });
  await response.body?.cancel();
  return response.ok;
}

export async function checkBucket(settings: BucketSettings): Promise<Finding> {
  const [key, bytes] = [`check-${randomBytes(8).toString('hex')}`, randomBytes(1024)];
  try {
    const bucket = await openPhotoBucket(settings);
    await bucket.write(key, bytes);
    const [copy, isOpen] = await Promise.all([bucket.read(key), isPublic(settings, key)]).finally(() =>
      bucket.remove(key),
    );
    if (!copy?.equals(bytes)) {
      return {
        said: 'What was read back is not what was stored.',
        mend: 'Point AWS_ENDPOINT_URL_S3 at the store itself, with no cache between.',
      };
    }
    if (isOpen)
      return {
        said: 'Anyone can read its objects without signing in.',
        mend: "Block public access: it holds shoppers' receipts.",
      };
    // Without the right to list, S3 calls a missing object forbidden, which the server takes for an outage.
    await bucket.read(key);
    return { said: 'Stored, read and removed an object, which a stranger could not read.' };
  } catch (error) {
    return failure(error, ADVICE, 'Check AWS_ENDPOINT_URL_S3 and AWS_REGION.');
  }
}
