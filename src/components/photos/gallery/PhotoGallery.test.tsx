import NetInfo from '@react-native-community/netinfo';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { settle } from '../../testing/renderOnScreen';
import { Photo } from '../Photo';
import { PhotoGallery } from './PhotoGallery';

// The carousel's frames would otherwise run on after each test.
jest.useFakeTimers();

const remote = (key) => ({ url: `http://localhost/photos/${key}`, token: 'secret' });
const press = (name) => settle(() => fireEvent.press(screen.getByRole('button', { name })));

function layOut() {
  for (const view of screen.UNSAFE_root.findAll((node) => typeof node.type === 'string' && node.props.onLayout)) {
    fireEvent(view, 'layout', { nativeEvent: { layout: { x: 0, y: 0, width: 358, height: 300 } } });
  }
}

describe('a photo', () => {
  it("is fetched with the session's token and kept off the disk", () => {
    render(<Photo source={remote('a')} label="Receipt" />);
    expect(screen.UNSAFE_getByType(Image).props).toMatchObject({
      source: { uri: remote('a').url, headers: { Authorization: 'Bearer secret' } },
      cachePolicy: 'memory',
    });
  });

  it('says when its file is gone', async () => {
    render(<Photo source={{ photoId: 'gone.jpg' }} label="Receipt" />);
    expect(await screen.findByLabelText('Receipt: Photo not available')).toBeOnTheScreen();
  });

  it('can be tried again by hand', async () => {
    render(<Photo source={remote('a')} label="Receipt" />);
    await settle(() => screen.UNSAFE_getByType(Image).props.onError());
    layOut();
    await press('Try again to load Receipt');
    expect(screen.getByLabelText('Receipt')).toBeOnTheScreen();
  });

  it('outlines a region where the fitted photo has it', async () => {
    render(
      <Photo source={remote('a')} label="Receipt" fit="contain" region={{ x: 0.5, y: 0.1, width: 0.5, height: 0.1 }} />,
    );
    await settle(() => screen.UNSAFE_getByType(Image).props.onLoad({ source: { width: 1000, height: 3000 } }));
    layOut();
    // In 358 by 300 the photo is 100 wide, and starts 129 from the left.
    const [shade] = screen.UNSAFE_root.findAll((node) => node.type === 'View' && node.props.style?.[2]);
    expect(shade.props.style[2]).toEqual({
      borderLeftWidth: 176,
      borderRightWidth: 126,
      borderTopWidth: 27,
      borderBottomWidth: 237,
    });
  });

  it('is tried again when the connection returns', async () => {
    render(<Photo source={remote('a')} label="Receipt" />);
    await settle(() => screen.UNSAFE_getByType(Image).props.onError());
    const [report] = NetInfo.addEventListener.mock.lastCall;
    await settle(() => report({ isConnected: false }));
    expect(screen.getByLabelText('Receipt: Photo not available')).toBeOnTheScreen();

    await settle(() => report({ isConnected: true }));
    expect(screen.getByLabelText('Receipt')).toBeOnTheScreen();
  });
});

it('steps through a gallery and opens the current photo at full resolution', async () => {
  render(<PhotoGallery photos={['Receipt', 'Barcode', 'Date'].map((label) => ({ label, source: remote(label) }))} />);
  layOut();
  await press('Next photo');
  expect(screen.getByText('2 of 3')).toBeOnTheScreen();

  await press('Enlarge photo');
  layOut();
  const enlarged = screen.UNSAFE_getAllByType(Image).filter((image) => !image.props.allowDownscaling);
  expect(enlarged.map((image) => image.props.source.uri)).toEqual([remote('Barcode').url]);

  await press('Close');
  expect(screen.queryByRole('button', { name: 'Zoom in' })).toBeNull();
});
