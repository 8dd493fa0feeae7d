import type { ReactElement } from 'react';
import { PhotoCapture, type PhotoCaptureProps } from '../../components/photos/PhotoCapture';
import { PHOTO_NAMES, photoOf } from '../../store/drafts/draftPhotos';
import { photoAdded } from '../../store/drafts/draftsSlice';
import { useAppDispatch } from '../../store/hooks';
import type { PhotoRole } from '../../utils/domain/submissionPhotos';
import type { OpenDraft } from './openDraft';
import { ReadingNote } from './ReadingNote';

type PhotoFieldProps = Pick<PhotoCaptureProps, 'hint' | 'onScan' | 'alternative'> & {
  open: OpenDraft;
  of: Exclude<PhotoRole, 'receipt'>;
  itemId: string;
  label?: string;
  /** Why the photo is needed, while there is none. */
  error?: string;
  /** Leaves out how its reading is going, where the shopper has no need of it. */
  isQuiet?: boolean;
};

/** One photo of an item, and how its reading is going. */
export function PhotoField({
  open,
  of: role,
  itemId,
  label,
  error,
  isQuiet,
  ...capture
}: PhotoFieldProps): ReactElement {
  const dispatch = useAppDispatch();
  const photo = photoOf(open.draft, role, itemId);
  const status = photo && open.statusOf(photo);
  const isRefused = status?.state === 'refused';
  return (
    <>
      <PhotoCapture
        {...capture}
        kind="detail"
        label={label ?? PHOTO_NAMES[role]}
        photo={photo ? { id: photo.id, source: open.sourceOf(photo), isRefused } : null}
        onPhoto={(photoId) => dispatch(photoAdded({ draftId: open.draft.id, role, itemId, photoId }))}
        error={photo ? undefined : error}
      />
      {photo && status && (!isQuiet || isRefused) && <ReadingNote photo={photo} status={status} />}
    </>
  );
}
