import type { UploadedPhoto } from '../../utils/domain/schemas/photos';
import { type PhotoId, photoFormData } from '../../utils/photos/photoFiles';
import type { Failure, Result } from '../api/failure';
import type { SessionClient } from '../api/http';

// A receipt of about a megabyte, over one bar of signal.
const UPLOAD_TIMEOUT_MS = 180_000;

const PHOTO_LOST: Failure = {
  code: 'device',
  message: 'It is no longer on this device. Take it again.',
  fields: [],
  isTemporary: false,
};

export type UploadOptions = { signal?: AbortSignal; onProgress?: (fraction: number) => void };

export async function uploadPhoto(
  client: SessionClient,
  photoId: PhotoId,
  { signal, onProgress }: UploadOptions = {},
): Promise<Result<UploadedPhoto>> {
  const data = await photoFormData(photoId).catch(() => null);
  if (!data) return { error: PHOTO_LOST };
  return client.call({
    method: 'POST',
    url: '/photos',
    data,
    // Outside a browser axios would label the body as URL-encoded, which Android refuses to send.
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: UPLOAD_TIMEOUT_MS,
    signal,
    onUploadProgress: ({ progress }) => onProgress?.(progress ?? 0),
  });
}
