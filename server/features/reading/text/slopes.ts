/** A box on the page turned upright, by its centre. */
export type Placed = { x: number; y: number; width: number; height: number; slope: number; sag: number };

/** The slope of the printed lines at a point. */
export type SlopeField = (x: number, y: number) => number;

export const STEEPEST = 0.35;
/** How far one box's slope carries, in heights of a line. */
const REACH = { across: 5, down: 4 };
/** A long box is taken in pieces of this many heights, since it may curl. */
const PIECE = 6;
/** The weight of the belief that a line is level. */
const LEVEL = 0.05;

/** Paper curls and photos have perspective, so the slope at a point is taken from the boxes near it. */
export function slopeField(boxes: Placed[], lineHeight: number): SlopeField {
  const samples = boxes
    .filter(({ slope, width, height }) => Math.abs(slope) < STEEPEST && width > 1.8 * height)
    .flatMap(({ x, y, width, height, slope, sag }) => {
      const pieces = Math.ceil(width / height / PIECE);
      return Array.from({ length: pieces }, (_, piece) => {
        const along = ((piece + 0.5) / pieces - 0.5) * width;
        const weight = Math.min(PIECE, width / height - 1) ** 2;
        return { x: x + along, y: y + along * slope, slope: slope + (8 * sag * along) / width ** 2, weight };
      });
    });
  const cell = 2 * lineHeight;
  const known = new Map<number, number>();
  const slopeAt = (x: number, y: number): number => {
    let sum = 0;
    let weights = LEVEL;
    for (const sample of samples) {
      const distance = ((sample.x - x) / REACH.across) ** 2 + ((sample.y - y) / REACH.down) ** 2;
      const weight = sample.weight / (1 + distance / lineHeight ** 2) ** 3;
      sum += weight * sample.slope;
      weights += weight;
    }
    return sum / weights;
  };
  return (x, y) => {
    const [column, row] = [Math.round(x / cell), Math.round(y / cell)];
    const key = column * 100_000 + row;
    if (!known.has(key)) known.set(key, slopeAt(column * cell, row * cell));
    return known.get(key) as number;
  };
}

const STEPS = 6;

/** The height at which the printed line through a point crosses `toX`. */
export function follow(field: SlopeField, from: { x: number; y: number }, toX: number): number {
  const step = (toX - from.x) / STEPS;
  let { y } = from;
  for (let at = 0; at < STEPS; at++) y += step * field(from.x + (at + 0.5) * step, y);
  return y;
}
