import { fireEvent, screen, within } from '@testing-library/react-native';
import { useState } from 'react';
import { AppState, Linking, Platform } from 'react-native';
import { launchImageLibrary } from 'react-native-image-picker';
import { localPhotoUri } from '../../../utils/photos/photoFiles';
import { BACK_CAMERAS, hardware } from '../../../utils/testing/fakeCameraHardware';
import { describePhoto, temporaryPhoto } from '../../../utils/testing/fakePhotoEditor';
import { renderOnScreen, settle } from '../../testing/renderOnScreen';
import { PhotoCapture } from './PhotoCapture';

const onPhoto = jest.fn();

function Capture({ label = 'Receipt' }) {
  const [photoId, setPhotoId] = useState(null);
  onPhoto.mockImplementation(setPhotoId);
  return (
    <PhotoCapture
      kind="receipt"
      label={label}
      hint="Fit it all in."
      photo={photoId && { id: photoId, source: { photoId } }}
      onPhoto={onPhoto}
    />
  );
}

const press = (name) => settle(() => void fireEvent.press(screen.getByRole('button', { name })));
const keptPhoto = async () => describePhoto(await localPhotoUri(onPhoto.mock.lastCall[0]));

function moveApp(state) {
  AppState.currentState = state;
  return settle(() => {
    for (const [, listener] of AppState.addEventListener.mock.calls) listener(state);
  });
}

beforeEach(() => {
  jest.clearAllMocks();
  hardware.reset();
  AppState.currentState = 'active';
});

describe('with a camera', () => {
  it('asks for permission, takes a JPEG, keeps it and turns the camera off', async () => {
    hardware.permission = 'not-determined';
    await renderOnScreen(<Capture />);
    await press('Take photo');

    expect(hardware.timesAsked).toBe(1);
    expect(hardware.photoFormats).toEqual(['jpeg']);
    expect(await keptPhoto()).toMatchObject({ width: 1732, height: 2309 });
    expect(screen.getByText('Photo added')).toBeOnTheScreen();
    expect(hardware.runningSessions()).toHaveLength(0);
  });

  it('takes one photo for a double tap', async () => {
    await renderOnScreen(<Capture />);
    const shutter = screen.getByRole('button', { name: 'Take photo' });
    await settle(() => [fireEvent.press(shutter), fireEvent.press(shutter)]);
    expect(onPhoto).toHaveBeenCalledTimes(1);
  });

  it('keeps the old photo when a retake is cancelled, and gives a new one when it is not', async () => {
    await renderOnScreen(<Capture />);
    await press('Take photo');
    await press('Retake');
    await press('Cancel retake');
    expect(onPhoto).toHaveBeenCalledTimes(1);

    await press('Retake');
    await press('Take photo');
    expect(new Set(onPhoto.mock.calls.flat()).size).toBe(2);
  });

  it('says when the shutter fails, and can try again', async () => {
    hardware.isShutterJammed = true;
    await renderOnScreen(<Capture />);
    await press('Take photo');
    expect(screen.getByText(/could not take the photo/)).toBeOnTheScreen();

    hardware.isShutterJammed = false;
    await press('Take photo');
    expect(onPhoto).toHaveBeenCalledTimes(1);
  });

  it('is off behind another screen and in the background', async () => {
    const navigation = await renderOnScreen(<Capture />);
    const counts = [];
    for (const change of [
      () => settle(() => navigation.navigate('Other')),
      () => settle(() => navigation.goBack()),
      () => moveApp('background'),
      () => moveApp('active'),
    ]) {
      await change();
      counts.push(hardware.runningSessions().length);
    }
    expect(counts).toEqual([0, 1, 0, 1]);
  });

  it('gives the camera to one of two viewfinders at a time', async () => {
    await renderOnScreen([<Capture key="a" label="Shelf" />, <Capture key="b" label="Barcode" />]);
    const hasShutter = (label) => within(screen.getByLabelText(label)).queryByLabelText('Take photo') !== null;
    expect([hasShutter('Shelf'), hasShutter('Barcode')]).toEqual([true, false]);

    await press('Open camera');
    expect([hasShutter('Shelf'), hasShutter('Barcode')]).toEqual([false, true]);
    expect(hardware.runningSessions()).toHaveLength(1);
  });

  it.each([
    ['pro', Platform.OS === 'ios' ? ['dual-wide', 2] : ['wide-angle', undefined]],
    ['withTelephoto', ['wide-angle', undefined]],
    ['one', ['wide-angle', undefined]],
  ])('with the lenses of %s, shows the usual view through those that focus nearest', async (phone, view) => {
    hardware.cameras = BACK_CAMERAS[phone];
    await renderOnScreen(<Capture />);
    expect(hardware.runningSessions()[0].view).toEqual(view);
  });

  it('says when another app has the camera, and starts once it is free', async () => {
    hardware.isHeldByAnotherApp = true;
    await renderOnScreen(<Capture />);
    expect(screen.getByText('The camera is busy')).toBeOnTheScreen();

    await settle(() => hardware.sessions.at(-1).resume());
    expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
  });

  it('does not call the camera busy for a trip to the background', async () => {
    await renderOnScreen(<Capture />);
    await settle(() => hardware.runningSessions()[0].interrupt('video-device-not-available-in-background'));
    expect(screen.queryByText('The camera is busy')).toBeNull();
  });

  it('can be restarted after it fails', async () => {
    await renderOnScreen(<Capture />);
    await settle(() => hardware.runningSessions()[0].fail());
    expect(screen.getByText('The camera stopped')).toBeOnTheScreen();

    await press('Try the camera again');
    expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
  });
});

describe('without a camera', () => {
  // Android reports a first refusal as still undetermined.
  it.each(['denied', 'not-determined'])('explains a refusal reported as %s, and asks once', async (answer) => {
    Object.assign(hardware, { permission: 'not-determined', permissionAfterAsking: answer });
    await renderOnScreen(<Capture />);
    await moveApp('background');
    await moveApp('active');

    expect(screen.getByText('Camera access is off')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Take photo' })).toBeNull();
    expect(hardware.timesAsked).toBe(1);
  });

  it('opens Settings, and starts the camera on coming back with permission', async () => {
    hardware.permission = 'denied';
    await renderOnScreen(<Capture />);
    await press('Open settings');
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);

    hardware.permission = 'authorized';
    await moveApp('active');
    expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
  });

  it('says that the phone has none, and takes a photo from the library', async () => {
    hardware.cameras = [];
    launchImageLibrary.mockResolvedValue({ assets: [temporaryPhoto({ width: 800, height: 600 })] });
    await renderOnScreen(<Capture />);
    expect(screen.getByText('No camera available')).toBeOnTheScreen();

    await press('Choose from library');
    expect(await keptPhoto()).toMatchObject({ width: 800, height: 600 });
  });

  it('is silent when the library is closed, and speaks when it fails', async () => {
    launchImageLibrary.mockResolvedValueOnce({ didCancel: true }).mockResolvedValueOnce({ errorCode: 'others' });
    await renderOnScreen(<Capture />);
    await press('Choose from library');
    expect(screen.queryByText(/could not/)).toBeNull();

    await press('Choose from library');
    expect(screen.getByText(/could not be opened/)).toBeOnTheScreen();
    expect(onPhoto).not.toHaveBeenCalled();
  });
});
