import { regionOf, rotate } from '../../text/geometry';
import type { Photo } from '../../text/photo';
import type { FoundBarcode } from '../findings';
import { edit, unsharpMask } from '../retouch';
import { type Scan, scan } from './scan';

/** `side` is the longer side in pixels, `sharpen` a radius in them, and `turn` in degrees. */
type View = { side: number; sharpen?: number; turn?: number };

/** Most sharp codes give way to the first. Small ones need pixels, blurred ones edges, and slanted ones a turn. */
const QUICK_VIEWS: View[] = [{ side: 1200 }, { side: 2400 }];
const MORE_VIEWS: View[] = [
  { side: 700, sharpen: 1.5 },
  { side: 1200, sharpen: 5 },
  { side: 1200, sharpen: 2.5 },
  { side: 1400, turn: 30 },
  { side: 1400, turn: 60 },
  { side: 1200, sharpen: 3, turn: 12 },
  { side: 1200, sharpen: 3, turn: -12 },
];
const MOST_ENLARGEMENT = 5;
/** A check digit passes one misreading in ten, and those show on two or three lines across the bars. */
const ENOUGH_LINES = 12;
const LEAD_OVER_A_MISREADING = 4;

async function scanView(photo: Photo, { side, sharpen, turn = 0 }: View): Promise<Scan[]> {
  // By area, so that the bars on a long, narrow picture keep their pixels.
  const scale = Math.min(MOST_ENLARGEMENT, side / Math.sqrt((photo.width * photo.height * 4) / 3));
  const image = edit(photo)
    .greyscale()
    .resize(Math.ceil(photo.width * scale))
    .rotate(turn, { background: 'white' });
  if (sharpen) image.sharpen(unsharpMask(sharpen));
  const { data, info } = await image.raw().toBuffer({ resolveWithObject: true });
  const scans = await scan({ levels: data, width: info.width, height: info.height });
  return scans.map((found) => ({
    ...found,
    corners: found.corners.map((corner) => {
      const { x, y } = rotate({ x: corner.x - info.width / 2, y: corner.y - info.height / 2 }, (-turn * Math.PI) / 180);
      return { x: x / scale + photo.width / 2, y: y / scale + photo.height / 2 };
    }),
  }));
}

/** The code that is surely there. Of two products' codes, neither is, unless one is far the larger. */
function surest(scans: Scan[]): Scan | null {
  const linesFor = (upc: string): number =>
    scans
      .filter(({ product }) => product.upc === upc)
      .reduce((sum, { isSelfChecking, lineCount }) => sum + lineCount + (isSelfChecking ? ENOUGH_LINES : 0), 0);
  const [upc, rival] = [...new Set(scans.map(({ product }) => product.upc))].sort((a, b) => linesFor(b) - linesFor(a));
  if (!upc || linesFor(upc) < Math.max(ENOUGH_LINES, LEAD_OVER_A_MISREADING * linesFor(rival ?? ''))) return null;
  const own = scans.filter(({ product }) => product.upc === upc).sort((a, b) => b.lineCount - a.lineCount);
  return own.find(({ product }) => product.bestByDate) ?? own[0] ?? null;
}

/** Reads the bars themselves. `isThorough` adds the views that only a poor photo needs. */
export async function readBars(photo: Photo, isThorough: boolean): Promise<FoundBarcode | null> {
  const isLong = Math.max(photo.width / photo.height, photo.height / photo.width) > 4;
  const scans: Scan[] = [];
  for (const view of isThorough ? [...QUICK_VIEWS, ...MORE_VIEWS] : QUICK_VIEWS) {
    // Turning a long picture would make a vast square of it.
    if (view.turn && isLong) continue;
    scans.push(...(await scanView(photo, view)));
    const found = surest(scans);
    if (found) return { value: found.product, region: regionOf(found.corners, photo) };
  }
  return null;
}
