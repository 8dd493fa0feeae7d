import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { localPhotoUri } from '../../../utils/photos/photoFiles';
import { hardware } from '../../../utils/testing/fakeCameraHardware';
import { describePhoto } from '../../../utils/testing/fakePhotoEditor';
import { placesFocused, renderOnScreen, settle } from '../../testing/renderOnScreen';
import { PhotoCapture } from './PhotoCapture';

const IS_IOS = Platform.OS === 'ios';
const QR = IS_IOS ? 'qr' : 'qr-code';
const MILK = ['upc-a', '050000463916'];
const onScan = jest.fn();
const onPhoto = jest.fn();

function Capture() {
  const [photoId, setPhotoId] = useState(null);
  onScan.mockImplementation(setPhotoId);
  return (
    <PhotoCapture
      kind="detail"
      label="Barcode"
      hint="Hold it still."
      photo={photoId && { id: photoId, source: { photoId } }}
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

afterEach(() => jest.useRealTimers());

beforeEach(async () => {
  jest.clearAllMocks();
  hardware.reset();
  await renderOnScreen(<Capture />);
});

it.each([
  [MILK, '050000463916', null],
  [['ean-13', '3017620422003'], '3017620422003', null],
  [['upc-e', '01234565'], '012345000065', null],
  [['ean-8', '01234565'], '000001234565', null],
  [['code-128', `${IS_IOS ? '' : ']C1'}0190614141000411320200015015270106`], '90614141000411', '2027-01-06'],
  [['data-matrix', '\x1d010061414100012810L42\x1d15270106'], '614141000128', '2027-01-06'],
  [[QR, 'https://id.example.com/01/00614141000128?17=270106'], '614141000128', '2027-01-06'],
  [['code-128', '9710036000291452001994'], '9710036000291452001994', null],
])('scans %j once however many frames follow, and keeps a still', async (code, barcode, bestByDate) => {
  await showFrames(code, code, code, code);

  expect(onScan.mock.calls).toEqual([[expect.any(String), { barcode, bestByDate }]]);
  expect(describePhoto(await localPhotoUri(onScan.mock.lastCall[0])).format).toBe('jpeg');
  expect(onPhoto).not.toHaveBeenCalled();
  expect(hardware.runningSessions()).toHaveLength(0);
});

it('says that it has scanned, and moves a screen reader to the photo', async () => {
  expect(AccessibilityInfo.sendAccessibilityEvent).not.toHaveBeenCalled();
  await showFrames(MILK, MILK);

  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([['Barcode scanned']]);
  await waitFor(() => expect(placesFocused()).toEqual(['Barcode, Scanned']));
});

it('scans a DataBar on iOS, whose reader alone has it', async () => {
  const code = ['gs1-data-bar', '0100614141000128'];
  await showFrames(code, code);
  expect(onScan.mock.calls.map(([, { barcode }]) => barcode)).toEqual(IS_IOS ? ['614141000128'] : []);
});

it("passes over a pack's other codes, and after a while says that it has found none", async () => {
  screen.unmount();
  jest.useFakeTimers({ advanceTimers: true });
  await renderOnScreen(<Capture />);
  const others = [
    [QR, 'https://example.com/recipes'],
    [QR, '4133'],
    ['code-128', 'LOT 4471'],
  ];
  await showFrames(...others.flatMap((code) => [code, code]));
  expect(screen.queryByRole('alert')).toBeNull();

  await settle(() => jest.advanceTimersByTime(6000));
  expect(screen.getByRole('alert')).toHaveTextContent(/No barcode found yet/);
  expect(onScan).not.toHaveBeenCalled();
});

it('ignores one stray frame of another code', async () => {
  await showFrames(['upc-a', '036000291452'], MILK);
  expect(onScan).not.toHaveBeenCalled();
  await showFrames(MILK);
  expect(onScan.mock.lastCall[1].barcode).toBe('050000463916');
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
