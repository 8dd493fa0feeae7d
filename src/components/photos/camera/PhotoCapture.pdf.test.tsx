import { fireEvent, screen } from '@testing-library/react-native';
import picker from 'expo-document-picker/build/ExpoDocumentPicker';
import { File, Paths } from 'expo-file-system';
import { useState } from 'react';
import NativeFormData from 'react-native/Libraries/Network/FormData';
import { localPhotoUri, photoFormData, removeTemporaryPhotos } from '../../../utils/photos/photoFiles';
import { hardware } from '../../../utils/testing/fakeCameraHardware';
import { renderOnScreen, settle } from '../../testing/renderOnScreen';
import { PhotoCapture } from './PhotoCapture';

const PDF = '%PDF-1.4\n1 0 obj\nnull\nendobj\n%%EOF\n';
const onPhoto = jest.fn();

function Capture() {
  const [photoId, setPhotoId] = useState(null);
  onPhoto.mockImplementation(setPhotoId);
  const photo = photoId && { id: photoId, source: { photoId } };
  return <PhotoCapture kind="receipt" label="Receipt" hint="Fit it all in." photo={photo} onPhoto={onPhoto} takesPdf />;
}

function pickersCopy(content) {
  const copy = new File(Paths.cache, 'DocumentPicker', 'order.pdf');
  copy.create({ intermediates: true, overwrite: true });
  copy.write(content);
  picker.getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: copy.uri }] });
  return copy;
}

const pick = () => settle(() => void fireEvent.press(screen.getByRole('button', { name: 'Choose a PDF' })));

beforeEach(async () => {
  jest.clearAllMocks();
  hardware.reset();
  await renderOnScreen(<Capture />);
});

it('keeps a PDF whole, outside the cache, and sends it as one', async () => {
  const copy = pickersCopy(PDF);
  await pick();
  expect(picker.getDocumentAsync.mock.lastCall[0]).toMatchObject({
    type: ['application/pdf'],
    copyToCacheDirectory: true,
  });
  expect(screen.getByText('PDF added')).toBeOnTheScreen();
  expect(copy.exists).toBe(false);

  removeTemporaryPhotos();
  const [id] = onPhoto.mock.lastCall;
  expect(await new File(await localPhotoUri(id)).text()).toBe(PDF);
  const formData = jest.spyOn(globalThis, 'FormData').mockImplementation(() => new NativeFormData());
  expect((await photoFormData(id)).getParts()[0].headers['content-type']).toBe('application/pdf');
  formData.mockRestore();
});

it.each([
  ['another kind of file', 'milk, eggs', /not a PDF/],
  ['half a PDF', PDF.slice(0, -8), /damaged or incomplete/],
  ['a PDF of 21 MB', new Uint8Array(21 * 2 ** 20), /over 20 MB/],
])('refuses %s by name, and leaves no copy', async (_, content, cause) => {
  const copy = pickersCopy(content);
  await pick();
  expect(screen.getByText(cause)).toBeOnTheScreen();
  expect([onPhoto.mock.calls, copy.exists]).toEqual([[], false]);
});

it('says nothing when the picker is closed, and says so when it fails', async () => {
  picker.getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  await pick();
  expect(screen.queryByText(/could not/)).toBeNull();

  picker.getDocumentAsync.mockRejectedValue(new Error('Failed to read the selected document'));
  await pick();
  expect(screen.getByText(/PDF could not be opened/)).toBeOnTheScreen();
  expect(onPhoto).not.toHaveBeenCalled();
});
