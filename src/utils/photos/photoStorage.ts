import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { Platform } from 'react-native';
import { type PickedFile, requireSendablePdf, requireWhole } from './photoChecks';
import { encodeWithinAllowance, type PhotoKind, shrunkSize } from './photoShrinking';

// On Android the camera and the picker each have a prefix. On iOS both name a photo by a UUID.
const TEMPORARY_PHOTO = /^(VisionCamera_|rn_image_picker_lib_temp_|[\dA-F-]{36}\.(jpe?g|png|gif|hei[cf])$)/;

// The system may empty the cache folder at any time, and a draft can wait days for a signal.
function photoFolder(): Directory {
  return new Directory(Paths.document, 'photos');
}

function existingPhoto(name: string): File {
  const file = new File(photoFolder(), name);
  if (!file.exists) throw new Error(`${name} does not exist`);
  return file;
}

/** A file that stays is found by `removeTemporaryPhotos`, and is no reason to lose the photo. */
function discard(entry: File | Directory | undefined): void {
  try {
    entry?.delete();
  } catch {}
}

/** The manipulator turns a photo upright as it loads it, and writes none of its metadata. */
async function shrink(temporaryUri: string, kind: PhotoKind): Promise<File> {
  const context = ImageManipulator.manipulate(temporaryUri);
  try {
    const original = await context.renderAsync();
    const { width, height } = original;
    original.release();
    const shrunk = await context.resize(shrunkSize({ width, height }, kind)).renderAsync();
    let lastTry: File | undefined;
    return await encodeWithinAllowance(kind, async (compress) => {
      discard(lastTry);
      lastTry = new File((await shrunk.saveAsync({ format: SaveFormat.JPEG, compress })).uri);
      return lastTry;
    }).finally(() => shrunk.release());
  } finally {
    context.release();
  }
}

/** Uses up the temporary file, which is the camera's own or the picker's copy of a photo in the library. */
export async function preparePhoto(temporaryUri: string, kind: PhotoKind): Promise<File> {
  const temporary = new File(temporaryUri);
  try {
    requireWhole(await temporary.bytes());
    return await shrink(temporaryUri, kind);
  } finally {
    discard(temporary);
  }
}

/** Gives the picker's own copy, which `writePhoto` then moves. */
export async function preparePdf({ uri }: PickedFile): Promise<File> {
  const copy = new File(uri);
  try {
    await requireSendablePdf(copy.size, () => copy.bytes());
    return copy;
  } catch (error) {
    discard(copy);
    throw error;
  }
}

/** Removes what the camera, the pickers and the manipulator wrote, where the app was closed before it could. */
export function removeTemporaryPhotos(): void {
  for (const name of ['ImageManipulator', 'DocumentPicker']) discard(new Directory(Paths.cache, name));
  const folder = Platform.OS === 'ios' ? new Directory(Paths.document.parentDirectory, 'tmp') : Paths.cache;
  if (folder.exists)
    folder
      .list()
      .filter(({ name }) => TEMPORARY_PHOTO.test(name))
      .forEach(discard);
}

export async function writePhoto(name: string, photo: File): Promise<void> {
  try {
    const folder = photoFolder();
    folder.create({ idempotent: true });
    await photo.move(new File(folder, name));
  } catch (error) {
    discard(photo);
    throw error;
  }
}

export async function storedPhotoNames(): Promise<string[]> {
  const folder = photoFolder();
  return folder.exists ? folder.list().map(({ name }) => name) : [];
}

export async function storedPhotoUri(name: string): Promise<string> {
  return existingPhoto(name).uri;
}

/** React Native's FormData takes this description in place of a Blob, and streams the file from disk. */
export async function storedPhotoPart(name: string): Promise<Blob> {
  const type = name.endsWith('.pdf') ? 'application/pdf' : 'image/jpeg';
  return { uri: existingPhoto(name).uri, name, type } as unknown as Blob;
}

export async function deletePhoto(name: string): Promise<void> {
  existingPhoto(name).delete();
}
