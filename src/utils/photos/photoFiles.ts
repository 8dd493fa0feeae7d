import { newId } from '../device/newId';
import { LIMITS } from '../domain/limits';
import { NOT_A_PHOTO_MESSAGE } from '../domain/photoFormats';
import { PhotoRefusal } from './photoChecks';
import type { PhotoKind } from './photoShrinking';
import {
  deletePhoto,
  preparePhoto,
  storedPhotoNames,
  storedPhotoPart,
  storedPhotoUri,
  writePhoto,
} from './photoStorage';

export { removeTemporaryPhotos } from './photoStorage';
export type { PhotoKind };

/** A file's name, which begins with the time it was kept. Never a path: iOS moves the app's folder at each update. */
export type PhotoId = string;

const HEIC_SUFFIX = '.heic';

function failWith(message: string): (cause: unknown) => never {
  return (cause) => {
    throw cause instanceof PhotoRefusal ? cause : new Error(message, { cause });
  };
}

/** Puts an upright, shrunk copy in the place of the camera's or picker's temporary file, or says why not. */
export async function keepPhoto(temporaryUri: string, kind: PhotoKind): Promise<PhotoId> {
  const photo = await preparePhoto(temporaryUri, kind).catch(failWith(NOT_A_PHOTO_MESSAGE));
  if (photo.size > LIMITS.photoBytes) {
    throw new Error(`That photo is over ${LIMITS.photoBytes / 1024 / 1024} MB. Choose a smaller one.`);
  }
  const id = `${Date.now()}-${newId()}${photo.type === 'image/heic' ? HEIC_SUFFIX : '.jpg'}`;
  await writePhoto(id, photo).catch(failWith('The photo could not be saved. Free some space and try again.'));
  return id;
}

/** False for a HEIC that this browser could not open. The server converts it, so it shows once it is sent. */
export function canPreviewPhoto(id: PhotoId): boolean {
  return !id.endsWith(HEIC_SUFFIX);
}

const failAsMissing = failWith('A photo is no longer on this device. Take it again.');

export function localPhotoUri(id: PhotoId): Promise<string> {
  return storedPhotoUri(id).catch(failAsMissing);
}

/** The body of `POST /photos`. */
export async function photoFormData(id: PhotoId): Promise<FormData> {
  const form = new FormData();
  form.append('photo', await storedPhotoPart(id).catch(failAsMissing), id);
  return form;
}

/** Never rejects: a file left behind costs a little space and is no reason to stop the shopper. */
export async function removePhotos(ids: PhotoId[]): Promise<void> {
  await Promise.allSettled(ids.map(deletePhoto));
}

export async function photosKeptBefore(timeMs: number): Promise<PhotoId[]> {
  return (await storedPhotoNames()).filter((id) => Number(id.split('-')[0]) < timeMs);
}
