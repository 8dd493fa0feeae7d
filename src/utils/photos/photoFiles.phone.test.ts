import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import NativeFormData from 'react-native/Libraries/Network/FormData';
import { cachedFiles, describePhoto, temporaryPhoto } from '../testing/fakePhotoEditor';
import {
  keepPhoto,
  localPhotoUri,
  photoFormData,
  photosKeptBefore,
  removePhotos,
  removeTemporaryPhotos,
} from './photoFiles';

afterEach(() => jest.restoreAllMocks());

it('keeps a shrunk JPEG in the documents folder, under a name that holds no path', async () => {
  const temporary = temporaryPhoto({ width: 3000, height: 4000 });
  const id = await keepPhoto(temporary.uri, 'receipt');

  expect(id).toMatch(/^\d+-[\da-f]{8}-[\da-f]{4}-7[\da-f]{3}-[89ab][\da-f]{3}-[\da-f]{12}\.jpg$/);
  const uri = await localPhotoUri(id);
  expect(uri).toBe(`${Paths.document.uri}photos/${id}`);
  expect(describePhoto(uri)).toMatchObject({ width: 1732, height: 2309, format: 'jpeg' });
});

it("describes the upload in the form that React Native's networking reads", async () => {
  jest.spyOn(globalThis, 'FormData').mockImplementation(() => new NativeFormData());
  const id = await keepPhoto(temporaryPhoto().uri, 'detail');
  const [part] = (await photoFormData(id)).getParts();
  expect(part.uri).toBe(await localPhotoUri(id));
  expect(part.headers['content-type']).toBe('image/jpeg');
  expect(part.headers['content-disposition']).toContain(`name="photo"; filename="${id}"`);
});

it('removes the named photos and no others, even when one is already gone', async () => {
  const removed = await keepPhoto(temporaryPhoto().uri, 'detail');
  const kept = await keepPhoto(temporaryPhoto().uri, 'detail');
  await removePhotos(['gone.jpg', removed]);

  await expect(localPhotoUri(removed)).rejects.toThrow('no longer on this device');
  await expect(photoFormData(removed)).rejects.toThrow('no longer on this device');
  expect(new File(await localPhotoUri(kept)).exists).toBe(true);
});

it('lists the photos kept before a given time', async () => {
  const now = jest.spyOn(Date, 'now').mockReturnValue(1_000);
  const old = await keepPhoto(temporaryPhoto().uri, 'detail');
  now.mockReturnValue(3_000);
  await keepPhoto(temporaryPhoto().uri, 'detail');
  expect(await photosKeptBefore(2_000)).toEqual([old]);
});

it('says when a file is not a photo', async () => {
  const file = new File(Paths.cache, 'notes.txt');
  file.write('milk, eggs');
  await expect(keepPhoto(file.uri, 'receipt')).rejects.toThrow('not a photo we can read');
});

it('says when the copy cannot be saved', async () => {
  jest.spyOn(File.prototype, 'move').mockRejectedValue(new Error('No space left on device'));
  await expect(keepPhoto(temporaryPhoto().uri, 'receipt')).rejects.toThrow('Free some space');
});

it('shrinks 64 megapixels, and refuses half a JPEG and a strip that is too thin', async () => {
  const id = await keepPhoto(temporaryPhoto({ width: 6936, height: 9248 }).uri, 'receipt');
  expect(describePhoto(await localPhotoUri(id))).toMatchObject({ width: 1732, height: 2309 });

  const half = new File(Paths.cache, 'half.jpg');
  half.write(new Uint8Array([0xff, 0xd8, 0xff, 0xda, 0, 2, 1, 2, 3]));
  await expect(keepPhoto(half.uri, 'receipt')).rejects.toThrow('damaged or incomplete');
  await expect(keepPhoto(temporaryPhoto({ width: 60, height: 6100 }).uri, 'receipt')).rejects.toThrow(
    '100 times as long',
  );
});

describe('temporary files', () => {
  beforeEach(() => {
    for (const entry of Paths.cache.list()) entry.delete();
  });

  it('are gone once a photo is kept, even one that took several tries to fit', async () => {
    const id = await keepPhoto(temporaryPhoto({ width: 3000, height: 4000, weight: 500_000 }).uri, 'detail');
    expect(describePhoto(await localPhotoUri(id)).compress).toBe(0.5);
    expect(cachedFiles()).toEqual([]);
  });

  it('are gone when it is refused or cannot be saved', async () => {
    await expect(keepPhoto(temporaryPhoto({ width: 1, height: 999 }).uri, 'detail')).rejects.toThrow();
    jest.spyOn(File.prototype, 'move').mockRejectedValue(new Error('No space left on device'));
    await expect(keepPhoto(temporaryPhoto().uri, 'detail')).rejects.toThrow();
    expect(cachedFiles()).toEqual([]);
  });

  it('that a closed app left are swept up, and nothing else is', async () => {
    const [folder, names] =
      Platform.OS === 'ios'
        ? [
            new Directory('file:///mock/tmp'),
            ['0B7A3F52-6C1D-4E0A-9B77-2F4D5A6C7E81.jpeg', '1C8B4A63-7D2E-4F1B-8C88-3A5E6B7D8F92.jpg'],
          ]
        : [Paths.cache, ['VisionCamera_4815162342.jpg', 'rn_image_picker_lib_temp_0b7a3f52.heic']];
    for (const name of [...names, 'font.ttf']) new File(folder, name).create({ intermediates: true });
    const shrunk = new File(Paths.cache, 'ImageManipulator', 'shrunk.jpg');
    shrunk.create({ intermediates: true });
    const kept = await keepPhoto(temporaryPhoto().uri, 'detail');

    removeTemporaryPhotos();
    expect([folder.list().map(({ name }) => name), shrunk.exists]).toEqual([['font.ttf'], false]);
    expect(new File(await localPhotoUri(kept)).exists).toBe(true);
  });
});
