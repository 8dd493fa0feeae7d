import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { encodeWithinAllowance, type PhotoKind, shrunkSize } from './photoShrinking';

// The system may empty the cache folder at any time, and a draft can wait days for a signal.
function photoFolder(): Directory {
  return new Directory(Paths.document, 'photos');
}

function existingPhoto(name: string): File {
  const file = new File(photoFolder(), name);
  if (!file.exists) throw new Error(`${name} does not exist`);
  return file;
}

/** The manipulator turns a photo upright as it loads it, and writes none of its metadata. */
export async function preparePhoto(temporaryUri: string, kind: PhotoKind): Promise<File> {
  const context = ImageManipulator.manipulate(temporaryUri);
  try {
    const original = await context.renderAsync();
    const size = shrunkSize(original, kind);
    original.release();
    const shrunk = await context.resize(size).renderAsync();
    return await encodeWithinAllowance(kind, async (compress) => {
      const { uri } = await shrunk.saveAsync({ format: SaveFormat.JPEG, compress });
      return new File(uri);
    }).finally(() => shrunk.release());
  } finally {
    context.release();
  }
}

export async function storePhoto(name: string, photo: File): Promise<void> {
  const folder = photoFolder();
  folder.create({ idempotent: true });
  await photo.move(new File(folder, name));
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
  return { uri: existingPhoto(name).uri, name, type: 'image/jpeg' } as unknown as Blob;
}

export async function deletePhoto(name: string): Promise<void> {
  existingPhoto(name).delete();
}
