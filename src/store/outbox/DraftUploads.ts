import type { PhotoId } from '../../utils/photos/photoFiles';
import { type Result, UNREACHABLE } from '../api/failure';
import { sessionClient } from '../api/http';
import { uploadsChanged } from '../drafts/draftsSlice';
import type { StoreAccess } from '../types';
import { type UploadOptions, uploadPhoto } from './uploadPhoto';

type Upload = { key: Promise<Result<string>>; signal?: AbortSignal };

/** Sends each photo of a draft once, though both its reading and its submission need it. */
export class DraftUploads {
  private readonly underWay = new Map<PhotoId, Upload>();

  constructor(private readonly store: StoreAccess) {}

  async keyFor(draftId: string, photoId: PhotoId, options: UploadOptions = {}): Promise<Result<string>> {
    const known = this.store.getState().drafts.byId[draftId]?.photos.find(({ id }) => id === photoId)?.key;
    if (known) return { data: known };
    const running = this.underWay.get(photoId);
    if (running && !running.signal?.aborted) return running.key;

    const upload = { key: this.upload(draftId, photoId, options), signal: options.signal };
    this.underWay.set(photoId, upload);
    return upload.key.finally(() => this.underWay.get(photoId) === upload && this.underWay.delete(photoId));
  }

  private async upload(draftId: string, photoId: PhotoId, options: UploadOptions): Promise<Result<string>> {
    const { data, error } = await uploadPhoto(sessionClient(this.store), photoId, options);
    if (error) return { error };
    if (typeof data?.photoKey !== 'string') return { error: UNREACHABLE };
    this.store.dispatch(uploadsChanged({ draftId, photoIds: [photoId], key: data.photoKey }));
    return { data: data.photoKey };
  }
}
