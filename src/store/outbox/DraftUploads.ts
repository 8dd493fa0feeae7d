import type { PhotoId } from '../../utils/photos/photoFiles';
import type { Result } from '../api/failure';
import type { SessionClient } from '../api/http';
import { type UploadOptions, uploadPhoto } from '../api/uploadPhoto';
import type { DraftKeeper } from '../drafts/DraftKeeper';
import { photoUploaded } from '../drafts/draftsSlice';
import type { StoreAccess } from '../types';

/** Sends each photo of a draft once, though the receipt reader and the outbox both need the receipt. */
export class DraftUploads {
  private readonly underWay = new Map<PhotoId, Promise<Result<string>>>();

  constructor(
    private readonly store: StoreAccess,
    private readonly keeper: DraftKeeper,
  ) {}

  async keyFor(
    client: SessionClient,
    draftId: string,
    photoId: PhotoId,
    options?: UploadOptions,
  ): Promise<Result<string>> {
    const known = this.store.getState().drafts.byId[draftId]?.photoKeys[photoId];
    if (known) return { data: known };
    const upload =
      this.underWay.get(photoId) ??
      this.upload(client, draftId, photoId, options).finally(() => this.underWay.delete(photoId));
    this.underWay.set(photoId, upload);
    return upload;
  }

  private async upload(
    client: SessionClient,
    draftId: string,
    photoId: PhotoId,
    options?: UploadOptions,
  ): Promise<Result<string>> {
    const { data, error } = await uploadPhoto(client, photoId, options);
    // Another tab may have sent or changed the draft meanwhile, and saving this tab's copy would undo that.
    await this.keeper.load();
    if (error) return { error };
    this.store.dispatch(photoUploaded({ draftId, photoId, photoKey: data.photoKey }));
    return { data: data.photoKey };
  }
}
