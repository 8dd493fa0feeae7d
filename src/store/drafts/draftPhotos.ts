import {
  type PhotoRole,
  type SubmissionPhoto,
  submissionPhotos,
  type WithPhotos,
} from '../../utils/domain/submissionPhotos';
import type { Draft, DraftPhoto } from './draft';

/** What the entry screens call each photo. */
export const PHOTO_NAMES: Record<PhotoRole, string> = {
  receipt: 'Receipt photo',
  barcode: 'Barcode photo',
  date: 'Date photo',
  shelf: 'Shelf photo',
};

export type PhotoPlace = Pick<DraftPhoto, 'role' | 'itemId'>;

export function photoOf<Role extends PhotoRole>(
  draft: Draft,
  role: Role,
  itemId: string | null = null,
): Extract<DraftPhoto, { role: Role }> | undefined {
  return draft.photos.find(
    (photo): photo is Extract<DraftPhoto, { role: Role }> => photo.role === role && photo.itemId === itemId,
  );
}

function placedPhotos(draft: Draft): WithPhotos<DraftPhoto | undefined> {
  if (draft.kind === 'shelfie') {
    return { photoKey: photoOf(draft, 'shelf', draft.id), upcPhotoKey: photoOf(draft, 'barcode', draft.id) };
  }
  return {
    receipt: { photoKey: photoOf(draft, 'receipt') },
    items: draft.items.map(({ id }) => ({
      upcPhotoKey: photoOf(draft, 'barcode', id),
      datePhotoKey: photoOf(draft, 'date', id),
    })),
  };
}

export type ListedPhoto = Omit<SubmissionPhoto, 'key'> & { photo: DraftPhoto };

/** The draft's photos as the server lists a submission's, each with the field of the request that names it. */
export function listedPhotos(draft: Draft): ListedPhoto[] {
  return submissionPhotos(placedPhotos(draft)).flatMap(({ key: photo, ...place }) =>
    photo ? [{ ...place, photo }] : [],
  );
}
