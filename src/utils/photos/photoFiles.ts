import { newId } from '../device/newId';
import { LIMITS } from '../domain/limits';
import { NOT_A_PHOTO_MESSAGE } from '../domain/submissions/photoFormats';
import { PhotoRefusal, type PickedFile } from './photoChecks';
import type { PhotoKind } from './photoShrinking';
import {
  deletePhoto,
  preparePdf,
  preparePhoto,
  storedPhotoNames,
  storedPhotoPart,
  storedPhotoUri,
  writePhoto,
} from './photoStorage';

export { removeTemporaryPhotos } from './photoStorage';
export type { PhotoKind, PickedFile };

/** A file's name, which begins with the time it was kept. Never a path: iOS moves the app's folder at each update. */
export type PhotoId = string;

const HEIC_SUFFIX = '.heic';
const PDF_SUFFIX = '.pdf';

function failWith(message: string): (cause: unknown) => never {
  return (cause) => {
    throw cause instanceof PhotoRefusal ? cause : new Error(message, { cause });
  };
}

async function store(file: Parameters<typeof writePhoto>[1], suffix: string, noun: string): Promise<PhotoId> {
  const id = `${Date.now()}-${newId()}${suffix}`;
  await writePhoto(id, file).catch(failWith(`The ${noun} could not be saved. Free some space and try again.`));
  return id;
}

/** Puts an upright, shrunk copy in the place of the camera's or picker's temporary file, or says why not. */
export async function keepPhoto(temporaryUri: string, kind: PhotoKind): Promise<PhotoId> {
  const photo = await preparePhoto(temporaryUri, kind).catch(failWith(NOT_A_PHOTO_MESSAGE));
  if (photo.size > LIMITS.photoBytes) {
    throw new Error(`That photo is over ${LIMITS.photoBytes / 1024 / 1024} MB. Choose a smaller one.`);
  }
  return store(photo, photo.type === 'image/heic' ? HEIC_SUFFIX : '.jpg', 'photo');
}

/** A PDF is kept and sent as it is, in the place of a photo. */
export async function keepPdf(picked: PickedFile): Promise<PhotoId> {
  const pdf = await preparePdf(picked).catch(failWith('That file could not be opened. Try again, or choose another.'));
  return store(pdf, PDF_SUFFIX, 'PDF');
}

export function isKeptPdf(id: PhotoId): boolean {
  return id.endsWith(PDF_SUFFIX);
}

/** False for a PDF, and a HEIC that this browser could not open. The server converts them, so they show once sent. */
export function canPreviewPhoto(id: PhotoId): boolean {
  return !id.endsWith(HEIC_SUFFIX) && !isKeptPdf(id);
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
