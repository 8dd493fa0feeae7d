import sharp, { type Sharp, type SharpenOptions } from 'sharp';
import type { Frame } from '../text/geometry';
import { cutOut, type Photo, stretchContrast } from '../text/photo';

/** The picture in sharp's hands. */
export function edit({ pixels, width, height }: Photo): Sharp {
  return sharp(pixels, { raw: { width, height, channels: 3 } });
}

export function inverted(photo: Photo): Photo {
  return { ...photo, pixels: photo.pixels.map((level) => 255 - level) };
}

/** Spreads dark print by `reach` pixels, so that the dots of an inkjet's letters join. sharp's own is for pure black. */
export function thickened(photo: Photo, reach: number): Photo {
  let pixels = photo.pixels;
  for (const step of [3, 3 * photo.width]) {
    for (let pass = 0; pass < reach; pass++) {
      const from = pixels;
      pixels = Uint8Array.from(from);
      for (let at = step; at < from.length - step; at++) {
        pixels[at] = Math.min(from[at - step] as number, from[at] as number, from[at + step] as number);
      }
    }
  }
  return { ...photo, pixels };
}

export async function blurred(photo: Photo, sigma: number): Promise<Photo> {
  return { ...photo, pixels: await edit(photo).blur(sigma).raw().toBuffer() };
}

/** Far stronger than sharp's default, which is meant to please the eye. */
export function unsharpMask(sigma: number): SharpenOptions {
  return { sigma, m1: 3, m2: 3, y2: 100, y3: 100 };
}

export async function sharpened(photo: Photo, sigma: number): Promise<Photo> {
  return { ...photo, pixels: await edit(photo).sharpen(unsharpMask(sigma)).raw().toBuffer() };
}

const BACKGROUND_PIXELS = 48;
const PAPER_LEVEL = 200;

/** Takes each pixel against its surroundings, so that print on a dark or coloured pack stands as if on pale paper. */
export async function evened(photo: Photo): Promise<Photo> {
  const { width, height } = photo;
  const small = await edit(photo).resize(BACKGROUND_PIXELS, BACKGROUND_PIXELS, { fit: 'fill' }).raw().toBuffer();
  const background = await edit({ pixels: small, width: BACKGROUND_PIXELS, height: BACKGROUND_PIXELS })
    .resize(width, height, { fit: 'fill', kernel: 'linear' })
    .raw()
    .toBuffer();
  const sumAt = (levels: Uint8Array, at: number): number =>
    24 + (levels[at] as number) + (levels[at + 1] as number) + (levels[at + 2] as number);
  const pixels = new Uint8Array(photo.pixels.length);
  for (let at = 0; at < pixels.length; at += 3) {
    const level = Math.min(255, PAPER_LEVEL * (sumAt(photo.pixels, at) / sumAt(background, at)) ** 2);
    pixels[at] = pixels[at + 1] = pixels[at + 2] = level;
  }
  return { width, height, pixels };
}

/** A line of the photo by itself: level, grey, at full contrast and `height` pixels high. */
export function lineAlone(photo: Photo, frame: Frame, height: number): Photo {
  const width = Math.max(height, Math.min(40 * height, Math.round((height * frame.width) / frame.height)));
  const planes = cutOut(photo, frame, { width, height });
  const count = width * height;
  const grey = planes
    .slice(0, count)
    .map((blue, at) => (blue + (planes[count + at] as number) + (planes[2 * count + at] as number)) / 3);
  stretchContrast(grey);
  const pixels = new Uint8Array(3 * count);
  for (let at = 0; at < count; at++) pixels.fill(((grey[at] as number) + 1) * 127.5, 3 * at, 3 * at + 3);
  return { width, height, pixels };
}

export function wholeFrame({ width, height }: Photo): Frame {
  return { width, height, centre: { x: width / 2, y: height / 2 }, angle: 0, sag: 0 };
}

/** Longer at each end, and taller on each side, by these shares of its height. */
export function grown(frame: Frame, along: number, across = 0): Frame {
  const width = frame.width + 2 * along * frame.height;
  return { ...frame, width, height: frame.height * (1 + 2 * across), sag: frame.sag * (width / frame.width) ** 2 };
}
