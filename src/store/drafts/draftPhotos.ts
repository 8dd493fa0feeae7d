import {
  type PhotoRole,
  type SubmissionPhoto,
  submissionPhotos,
  type WithPhotos,
} from '../../utils/domain/submissions/submissionPhotos';
import type { Draft, DraftPhoto } from './draft';

/** What the entry screens call each photo. */
export const PHOTO_NAMES: Record<PhotoRole, string> = {
  receipt: 'Receipt photo',
  barcode: 'Barcode photo',
  date: 'Date photo',
  shelf: 'Shelf photo',
};

/** `section` counts a receipt's photos from 0. One past the last adds a section. */
export type PhotoPlace = Pick<DraftPhoto, 'role' | 'itemId'> & { section?: number };

export function photoOf<Role extends PhotoRole>(
  draft: Draft,
  role: Role,
  itemId: string | null = null,
): Extract<DraftPhoto, { role: Role }> | undefined {
  return draft.photos.find(
    (photo): photo is Extract<DraftPhoto, { role: Role }> => photo.role === role && photo.itemId === itemId,
  );
}

export function devicePhotoIds(photos: DraftPhoto[] = []): string[] {
  return photos.filter(({ isOnDevice }) => isOnDevice).map(({ id }) => id);
}

/** From top to bottom. */
export function receiptSections(draft: Draft): DraftPhoto[] {
  return draft.photos.filter(({ role }) => role === 'receipt');
}

/** The photos that are read as one with this one. The first of them holds the reading. */
export function readTogether(draft: Draft, photo: DraftPhoto): DraftPhoto[] {
  return photo.role === 'receipt' ? receiptSections(draft) : [photo];
}

/** Tells a receipt's sections apart, and a label from a barcode. */
export function photoName(draft: Draft, { id, role, itemId }: DraftPhoto): string {
  const sections = receiptSections(draft);
  if (role === 'receipt' && sections.length > 1) {
    return `${PHOTO_NAMES.receipt} ${sections.findIndex((section) => section.id === id) + 1}`;
  }
  const isLabel = role === 'barcode' && draft.items.some((item) => item.id === itemId && item.hasNoBarcode);
  return isLabel ? 'Label photo' : PHOTO_NAMES[role];
}

function placedPhotos(draft: Draft): WithPhotos<DraftPhoto | undefined> {
  if (draft.kind === 'shelfie') {
    return { photoKey: photoOf(draft, 'shelf', draft.id), upcPhotoKey: photoOf(draft, 'barcode', draft.id) };
  }
  return {
    receipt: { photoKey: photoOf(draft, 'receipt'), morePhotoKeys: receiptSections(draft).slice(1) },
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
