import type { Sharp } from 'sharp';

/** Claude shrinks a picture until its long edge is this long. */
const LONGEST_EDGE = 1568;
/** Several printed lines, so that one slice has the whole of any line that the next cuts through. */
const OVERLAP = 160;
/** A camera's usual picture is no longer than this for its width, and stays legible when shrunk. */
const USUAL_SHAPE = 1.5;
const MOST_IMAGES = 20;

/** Loaded on demand, since a server without a model leaves all pictures to its workers. */
async function open(jpeg: Buffer): Promise<Sharp> {
  const { default: sharp } = await import('sharp');
  // The server would keep decoded pictures for as long as it runs.
  sharp.cache(false);
  return sharp(jpeg);
}

type Cut = { jpeg: Buffer; width: number; height: number; count: number };

async function cutFor(jpeg: Buffer): Promise<Cut> {
  const { width, height } = await (await open(jpeg)).metadata();
  const length = Math.max(width, height);
  const isLong = length > LONGEST_EDGE && length > USUAL_SHAPE * Math.min(width, height);
  return { jpeg, width, height, count: isLong ? Math.ceil((length - OVERLAP) / (LONGEST_EDGE - OVERLAP)) : 1 };
}

async function slicesOf({ jpeg, width, height, count }: Cut): Promise<Buffer[]> {
  if (count === 1) return [jpeg];
  const length = Math.max(width, height);
  const size = Math.ceil((length - OVERLAP) / count) + OVERLAP;
  const slices: Buffer[] = [];
  // One at a time, which leaves the other threads of the pool to requests.
  for (let at = 0; at < count; at++) {
    const start = Math.round((at * (length - size)) / (count - 1));
    const area =
      height > width ? { left: 0, top: start, width, height: size } : { left: start, top: 0, width: size, height };
    slices.push(await (await open(jpeg)).extract(area).jpeg({ quality: 85 }).toBuffer());
  }
  return slices;
}

/** A receipt's photos in order, with each long one in slices that the model need not shrink, as far as a request allows. */
export async function imagesFor(jpegs: Buffer[]): Promise<Buffer[]> {
  const cuts = await Promise.all(jpegs.map(cutFor));
  for (let total = cuts.reduce((sum, { count }) => sum + count, 0); total > MOST_IMAGES; total--) {
    cuts.reduce((most, cut) => (cut.count > most.count ? cut : most)).count--;
  }
  const images: Buffer[] = [];
  for (const cut of cuts) images.push(...(await slicesOf(cut)));
  return images;
}
