import type { ReactElement } from 'react';
import { PhotoCapture, type PhotoCaptureProps } from '../../../components/photos/camera/PhotoCapture';
import { isUnreadable } from '../../../store/drafts/corrections/correctionDraft';
import type { DraftPhoto } from '../../../store/drafts/draft';
import { PHOTO_NAMES, photoOf, readTogether } from '../../../store/drafts/draftPhotos';
import { photoAdded } from '../../../store/drafts/draftsSlice';
import { useAppDispatch } from '../../../store/hooks';
import type { PhotoRole } from '../../../utils/domain/submissions/submissionPhotos';
import type { OpenDraft } from '../draft/openDraft';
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

const UNREADABLE = 'The reviewer could not read this photo. Retake it.';

/** A draft's photo as its capture shows it. `whyNeeded` is the error for as long as there is none. */
export function shownPhoto(
  open: OpenDraft,
  photo: DraftPhoto | undefined,
  whyNeeded?: string,
): Pick<PhotoCaptureProps, 'photo' | 'error'> {
  if (!photo) return { photo: null, error: whyNeeded };
  const error = isUnreadable(open.draft, photo) ? UNREADABLE : undefined;
  // Sections share one status, whose message names the one at fault.
  const isRefused = readTogether(open.draft, photo).length === 1 && open.statusOf(photo).state === 'refused';
  return { photo: { id: photo.id, source: open.sourceOf(photo), isRefused: isRefused || error !== undefined }, error };
}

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
  const shown = shownPhoto(open, photo, error);
  const showsNote = !shown.error && (!isQuiet || status?.state === 'refused');
  return (
    <>
      <PhotoCapture
        {...capture}
        {...shown}
        kind="detail"
        label={label ?? PHOTO_NAMES[role]}
        onPhoto={(photoId) => dispatch(photoAdded({ draftId: open.draft.id, role, itemId, photoId }))}
      />
      {photo && status && showsNote && <ReadingNote photo={photo} status={status} />}
    </>
  );
}
