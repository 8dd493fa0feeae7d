import type { Shelfie, ShelfieRequest } from '../../utils/domain/schemas/submissions';
import type { PhotoId } from '../../utils/photos/photoFiles';
import type { Result } from './failure';
import type { SessionClient } from './http';
import { uploadPhoto } from './uploadPhoto';

/** The form keeps `id` for as long as it is open, so a retry after a lost reply finds the same Shelfie. */
export type ShelfieToSend = Omit<ShelfieRequest, 'photoKey'> & { photoId: PhotoId };

export async function sendShelfie(
  client: SessionClient,
  { photoId, ...fields }: ShelfieToSend,
): Promise<Result<Shelfie>> {
  const upload = await uploadPhoto(client, photoId);
  if (upload.error) return upload;
  return client.call({ method: 'POST', url: '/shelfies', data: { ...fields, photoKey: upload.data.photoKey } });
}
