import type { ReactElement } from 'react';
import { PhotoCapture } from '../../components/photos/PhotoCapture';
import { PHOTO_NAMES, photoOf } from '../../store/drafts/draftPhotos';
import { photoAdded } from '../../store/drafts/draftsSlice';
import { useAppDispatch } from '../../store/hooks';
import type { Gtin } from '../../utils/domain/barcode';
import type { PhotoRole } from '../../utils/domain/submissionPhotos';
import type { PhotoId } from '../../utils/photos/photoFiles';
import type { OpenDraft } from './openDraft';
import { ReadingNote } from './ReadingNote';

type PhotoFieldProps = {
  open: OpenDraft;
  of: PhotoRole;
  itemId?: string;
  hint: string;
  /** Why the photo is needed, while there is none. */
  error?: string;
  onScan?: (upc: Gtin) => void;
  /** Leaves out how its reading is going, where the shopper has no need of it. */
  isQuiet?: boolean;
};

/** One photo of a draft, and how its reading is going. */
export function PhotoField({ open, of: role, itemId, hint, error, onScan, isQuiet }: PhotoFieldProps): ReactElement {
  const dispatch = useAppDispatch();
  const photo = photoOf(open.draft, role, itemId);
  const status = photo && open.statusOf(photo);

  function add(photoId: PhotoId): void {
    dispatch(photoAdded({ draftId: open.draft.id, role, itemId: itemId ?? null, photoId }));
  }

  function addScan({ upc, photoId }: { upc: Gtin; photoId: PhotoId }): void {
    add(photoId);
    onScan?.(upc);
  }

  return (
    <>
      <PhotoCapture
        kind={role === 'receipt' ? 'receipt' : 'detail'}
        label={PHOTO_NAMES[role]}
        hint={hint}
        photoId={photo?.id ?? null}
        onPhoto={add}
        onScan={onScan && addScan}
        error={photo ? undefined : error}
      />
      {photo && status && (!isQuiet || status.state === 'refused') && <ReadingNote photo={photo} status={status} />}
    </>
  );
}
