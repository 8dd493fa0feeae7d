import sharp from 'sharp';
import { regionOf } from '../text/geometry';
import type { Photo } from '../text/photo';
import type { FoundBarcode } from './findings';
import { scan } from './scan';

export async function readBars(photo: Photo): Promise<FoundBarcode | null> {
  const { width, height } = photo;
  const levels = await sharp(photo.pixels, { raw: { width, height, channels: 3 } })
    .greyscale()
    .raw()
    .toBuffer();
  const [found] = await scan({ levels, width, height });
  return found ? { value: found.product, region: regionOf(found.corners, photo) } : null;
}
