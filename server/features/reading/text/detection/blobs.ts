import type { Point } from '../geometry';

const TEXT_CHANCE = 0.3;
const LEAST_MEAN_CHANCE = 0.5;
const LEAST_PIXELS = 10;
/** Between two lines that have run together, the detector's marks thin to under this share. */
const WAIST = 0.55;

/** Marked pixels that touch, as offsets from their centre. */
export type Blob = {
  centre: Point;
  xs: number[];
  ys: number[];
  chances: number[];
  /** The direction in which it spreads most, from a quarter turn one way to a quarter turn the other. */
  angle: number;
  /** Its length over its thickness. */
  elongation: number;
};

export function mean(count: number, valueAt: (index: number) => number): number {
  let sum = 0;
  for (let index = 0; index < count; index++) sum += valueAt(index);
  return sum / count;
}

function toBlobs(columns: number[], rows: number[], chances: number[]): Blob[] {
  const count = chances.length;
  if (count < LEAST_PIXELS || mean(count, (at) => chances[at] as number) < LEAST_MEAN_CHANCE) return [];
  const centre = { x: mean(count, (at) => columns[at] as number), y: mean(count, (at) => rows[at] as number) };
  const [xs, ys] = [columns.map((x) => x - centre.x), rows.map((y) => y - centre.y)];
  const product = (a: number[], b: number[]): number => mean(count, (at) => (a[at] as number) * (b[at] as number));
  const [xx, yy, xy] = [product(xs, xs), product(ys, ys), product(xs, ys)];
  const spread = Math.hypot(xx - yy, 2 * xy);
  const elongation = Math.sqrt((xx + yy + spread) / (xx + yy - spread + 1 / 6));
  return [{ centre, xs, ys, chances, angle: Math.atan2(2 * xy, xx - yy) / 2, elongation }];
}

/** The blobs of the detector's map, which this empties. A pixel of the map is `pixelWidth` wide and 1 high. */
export function takeBlobs(map: Float32Array, width: number, pixelWidth: number): Blob[] {
  const blobs: Blob[] = [];
  for (let start = 0; start < map.length; start++) {
    if ((map[start] as number) <= TEXT_CHANCE) continue;
    const pixels: number[] = [];
    const chances: number[] = [];
    const take = (at: number): void => {
      if (at < 0 || at >= map.length || (map[at] as number) <= TEXT_CHANCE) return;
      chances.push(map[at] as number);
      pixels.push(at);
      map[at] = 0;
    };
    take(start);
    for (const at of pixels) {
      if (at % width > 0) take(at - 1);
      if (at % width < width - 1) take(at + 1);
      take(at - width);
      take(at + width);
    }
    const columns = pixels.map((at) => ((at % width) + 0.5) * pixelWidth);
    blobs.push(
      ...toBlobs(
        columns,
        pixels.map((at) => Math.floor(at / width) + 0.5),
        chances,
      ),
    );
  }
  return blobs;
}

/** Where a profile dips between two peaks. */
function waistsOf(profile: Float64Array): number[] {
  const waists: number[] = [];
  let [peak, low, lowAt] = [0, 0, 0];
  for (const [at, value] of profile.entries()) {
    if (low < WAIST * Math.min(peak, value) && value > LEAST_PIXELS / 2) {
      waists.push(lowAt);
      peak = 0;
    }
    if (value > peak) [peak, low] = [value, value];
    else if (value < low) [low, lowAt] = [value, at];
  }
  return waists;
}

/** Parts lines that run at `angle` and have been marked as one, as tightly printed prices often are. */
export function splitStacked(blob: Blob, angle: number): Blob[] {
  const { centre, xs, ys, chances } = blob;
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  const depths = xs.map((x, at) => (ys[at] as number) * cos - x * sin);
  const top = depths.reduce((a, b) => Math.min(a, b));
  const profile = new Float64Array(Math.ceil(depths.reduce((a, b) => Math.max(a, b)) - top) + 2);
  for (const [at, depth] of depths.entries()) {
    const [level, part, weight] = [Math.floor(depth - top), (depth - top) % 1, (chances[at] as number) ** 2];
    (profile[level] as number) += weight * (1 - part);
    (profile[level + 1] as number) += weight * part;
  }
  const waists = waistsOf(profile);
  if (waists.length === 0) return [blob];
  const parts = [...waists, profile.length].map((): number[] => []);
  for (const [at, depth] of depths.entries()) {
    const level = Math.round(depth - top);
    if (!waists.includes(level)) parts[waists.findLastIndex((waist) => waist < level) + 1]?.push(at);
  }
  return parts.flatMap((part) => {
    const pick = (values: number[], offset = 0): number[] => part.map((at) => (values[at] as number) + offset);
    return toBlobs(pick(xs, centre.x), pick(ys, centre.y), pick(chances));
  });
}
