import { del, get, keys, set } from 'idb-keyval';
import { createDurableStore } from '../device/storage/durableStore';
import { photoFormatOf } from '../domain/submissions/photoFormats';
import { heicSize } from './heicSize';
import { type PickedFile, requireAcceptedSize, requireSendablePdf, requireWhole } from './photoChecks';
import { encodeWithinAllowance, type PhotoKind, shrunkSize } from './photoShrinking';

// Safari's private windows refuse to store a Blob, and take its bytes.
type StoredPhoto = { bytes: ArrayBuffer; type: string };

const photos = createDurableStore('food-waste-rewards', 'photos');
const objectUrls = new Map<string, string>();

/** Browsers turn a photo upright as they draw it. */
function shrink(image: HTMLImageElement, kind: PhotoKind): Promise<Blob> {
  const { width, height } = shrunkSize({ width: image.naturalWidth, height: image.naturalHeight }, kind);
  const canvas = new OffscreenCanvas(width, height);
  // This keeps the canvas off the graphics card, so that one photo always gives the same bytes and the same hash.
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error('No canvas is available');
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, width, height);
  return encodeWithinAllowance(kind, (quality) => canvas.convertToBlob({ type: 'image/jpeg', quality }));
}

/** Only Safari opens HEIC. From other browsers it goes to the server as it is. */
function untouchedHeic(bytes: Uint8Array<ArrayBuffer>): Blob {
  if (photoFormatOf(bytes) !== 'heic') throw new Error('The file is not an image');
  requireAcceptedSize(heicSize(bytes));
  return new Blob([bytes], { type: 'image/heic' });
}

function bytesOf(dataUri: string): Uint8Array<ArrayBuffer> {
  const binary = atob(dataUri.slice(dataUri.indexOf(',') + 1));
  const bytes = new Uint8Array(binary.length);
  for (let at = 0; at < binary.length; at++) bytes[at] = binary.charCodeAt(at);
  return bytes;
}

/** In a browser both the camera and the picker give `data:` URIs. */
export async function preparePhoto(temporaryUri: string, kind: PhotoKind): Promise<Blob> {
  const bytes = bytesOf(temporaryUri);
  requireWhole(bytes);
  const image = new Image();
  image.src = temporaryUri;
  return image.decode().then(
    () => shrink(image, kind),
    () => untouchedHeic(bytes),
  );
}

export async function preparePdf({ uri, file }: PickedFile): Promise<Blob> {
  URL.revokeObjectURL(uri);
  if (!file) throw new Error('The picker gave no file');
  await requireSendablePdf(file.size, async () => new Uint8Array(await file.arrayBuffer()));
  return file;
}

/** A browser's camera and picker write no files. */
export function removeTemporaryPhotos(): void {}

export async function writePhoto(name: string, photo: Blob): Promise<void> {
  const stored: StoredPhoto = { bytes: await photo.arrayBuffer(), type: photo.type };
  await set(name, stored, photos);
}

export function storedPhotoNames(): Promise<string[]> {
  return keys<string>(photos);
}

export async function storedPhotoPart(name: string): Promise<Blob> {
  const stored = await get<StoredPhoto>(name, photos);
  if (!stored) throw new Error(`${name} does not exist`);
  return new Blob([stored.bytes], { type: stored.type });
}

export async function storedPhotoUri(name: string): Promise<string> {
  const photo = await storedPhotoPart(name);
  const url = objectUrls.get(name) ?? URL.createObjectURL(photo);
  objectUrls.set(name, url);
  return url;
}

export async function deletePhoto(name: string): Promise<void> {
  await del(name, photos);
  const url = objectUrls.get(name);
  if (url) URL.revokeObjectURL(url);
  objectUrls.delete(name);
}
