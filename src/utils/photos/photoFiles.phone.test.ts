import { File, Paths } from 'expo-file-system';
import NativeFormData from 'react-native/Libraries/Network/FormData';
import { describePhoto, temporaryPhoto } from '../testing/fakePhotoEditor';
import { keepPhoto, localPhotoUri, photoFormData, photosKeptBefore, removePhotos } from './photoFiles';

afterEach(() => jest.restoreAllMocks());

it('keeps a shrunk JPEG in the documents folder, under a name that holds no path', async () => {
  const temporary = temporaryPhoto({ width: 3000, height: 4000 });
  const id = await keepPhoto(temporary.uri, 'receipt');
  temporary.delete();

  expect(id).toMatch(/^\d+-[\da-f]{8}-[\da-f]{4}-4[\da-f]{3}-[89ab][\da-f]{3}-[\da-f]{12}\.jpg$/);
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
