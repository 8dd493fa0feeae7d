import { writeFile } from 'node:fs/promises';
import sharp from 'sharp';
import { barcodePicture, labelPicture } from './pictures';

/** `denied`: there is a camera and the shopper refuses it. `absent`: the device has none. */
export type CameraMode = 'working' | 'denied' | 'absent';

export type FakeCamera = {
  chromiumArgs: string[];
  /** Holds a picture up to the camera, whether or not a viewfinder is open. It is shrunk to fit, never enlarged. */
  show(picture: Buffer | Promise<Buffer>): Promise<void>;
  showBarcode(digits: string): Promise<void>;
};

const WIDTH = 960;
const HEIGHT = 1280;
const HEADER = `YUV4MPEG2 W${WIDTH} H${HEIGHT} F10:1 Ip A1:1 C420jpeg\nFRAME\n`;

/** A one-frame video: full-size brightness, then two quarter-size colour planes, by BT.601. */
async function toY4m(picture: Buffer): Promise<Buffer> {
  const rgb = await sharp(picture)
    .resize(WIDTH, HEIGHT, { fit: 'contain', withoutEnlargement: true, background: '#808080' })
    .flatten()
    .toColourspace('srgb')
    .raw()
    .toBuffer();
  const area = WIDTH * HEIGHT;
  const planes = Buffer.alloc(area * 1.5);
  for (let pixel = 0; pixel < area; pixel++) {
    const [red = 0, green = 0, blue = 0] = [rgb[pixel * 3], rgb[pixel * 3 + 1], rgb[pixel * 3 + 2]];
    const block = (Math.floor(pixel / WIDTH) >> 1) * (WIDTH / 2) + ((pixel % WIDTH) >> 1);
    planes[pixel] = 16.5 + 0.257 * red + 0.504 * green + 0.098 * blue;
    planes[area + block] = 128.5 - 0.148 * red - 0.291 * green + 0.439 * blue;
    planes[area * 1.25 + block] = 128.5 + 0.439 * red - 0.368 * green - 0.071 * blue;
  }
  return Buffer.concat([Buffer.from(HEADER), planes]);
}

/** Starts on a picture with no barcode in it. */
export async function createFakeCamera(mode: CameraMode, videoFile: string): Promise<FakeCamera> {
  await writeFile(videoFile, await toY4m(await labelPicture()));
  // Chromium reads the open file anew for each frame, so writing over it in place changes the live picture.
  const show: FakeCamera['show'] = async (picture) => writeFile(videoFile, await toY4m(await picture), { flag: 'r+' });
  const device =
    mode === 'absent'
      ? ['--use-fake-device-for-media-stream=device-count=0']
      : ['--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${videoFile}`];
  return {
    chromiumArgs: [...device, mode === 'denied' ? '--deny-permission-prompts' : '--use-fake-ui-for-media-stream'],
    show,
    showBarcode: (digits) => show(barcodePicture(digits)),
  };
}
