import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { localPhotoUri } from '../../utils/photos/photoFiles';
import { hardware } from '../../utils/testing/fakeCameraHardware';
import { describePhoto } from '../../utils/testing/fakePhotoEditor';
import { renderOnScreen, settle } from '../testing/renderOnScreen';
import { PhotoCapture } from './PhotoCapture';

const MILK = ['upc-a', '050000463916'];
const onScan = jest.fn();
const onPhoto = jest.fn();

function Capture() {
  const [photoId, setPhotoId] = useState(null);
  onScan.mockImplementation((scan) => setPhotoId(scan.photoId));
  return (
    <PhotoCapture
      kind="detail"
      label="Barcode"
      hint="Hold it still."
      photoId={photoId}
      onPhoto={onPhoto}
      onScan={onScan}
    />
  );
}

function showFrames(...codes) {
  return settle(() => {
    for (const code of codes) hardware.see(code);
  });
}

beforeEach(async () => {
  jest.clearAllMocks();
  hardware.reset();
  await renderOnScreen(<Capture />);
});

it.each([
  [MILK, '00050000463916'],
  [['ean-13', '3017620422003'], '03017620422003'],
  [['upc-e', '01234565'], '00012345000065'],
  [['ean-8', '01234565'], '00000001234565'],
])('scans %j once however many frames follow, and keeps a still', async (code, upc) => {
  await showFrames(code, code, code, code);

  expect(onScan.mock.calls).toEqual([[{ upc, photoId: expect.any(String) }]]);
  expect(describePhoto(await localPhotoUri(onScan.mock.lastCall[0].photoId)).format).toBe('jpeg');
  expect(onPhoto).not.toHaveBeenCalled();
  expect(hardware.runningSessions()).toHaveLength(0);
});

it('ignores one stray frame of another code', async () => {
  await showFrames(['upc-a', '036000291452'], MILK);
  expect(onScan).not.toHaveBeenCalled();
  await showFrames(MILK);
  expect(onScan.mock.lastCall[0].upc).toBe('00050000463916');
});

it('says that a coupon is one, and goes on scanning', async () => {
  const coupon = ['upc-a', '512345678900'];
  await showFrames(coupon, coupon);
  expect(screen.getByText(/is a coupon/)).toBeOnTheScreen();
  expect(onScan).not.toHaveBeenCalled();

  await showFrames(MILK, MILK);
  expect(onScan).toHaveBeenCalledTimes(1);
});

it('gives the photo alone for a code that will not scan', async () => {
  await settle(() => fireEvent.press(screen.getByRole('button', { name: 'Take photo' })));
  expect(onPhoto).toHaveBeenCalledTimes(1);
  expect(onScan).not.toHaveBeenCalled();
});
