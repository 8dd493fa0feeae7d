import type { Region } from '../findings';

export type Point = { x: number; y: number };
export type Size = { width: number; height: number };

/** Top left, top right, bottom right and bottom left, as the text is read. */
export type Corners = [Point, Point, Point, Point];

/** A turned rectangle in the photo, in pixels. Its width runs along the text. */
export type Frame = Size & {
  centre: Point;
  /** The direction of reading, in radians clockwise from the photo's x axis. */
  angle: number;
  /** How far the ends of a curled line hang below its middle. */
  sag: number;
};

export const QUARTER_TURN = Math.PI / 2;

export function rotate({ x, y }: Point, angle: number): Point {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  return { x: x * cos - y * sin, y: x * sin + y * cos };
}

/** The point of the photo that lies `along` and `down` from a frame's centre. */
export function pointIn(frame: Frame, along: number, down: number): Point {
  const offset = rotate({ x: along, y: down + frame.sag * ((2 * along) / frame.width) ** 2 }, frame.angle);
  return { x: frame.centre.x + offset.x, y: frame.centre.y + offset.y };
}

export function cornersOf(frame: Frame): Corners {
  const [along, down] = [frame.width / 2, frame.height / 2];
  return [
    pointIn(frame, -along, -down),
    pointIn(frame, along, -down),
    pointIn(frame, along, down),
    pointIn(frame, -along, down),
  ];
}

export function upsideDown(frame: Frame): Frame {
  return { ...frame, angle: frame.angle + Math.PI, sag: -frame.sag };
}

export function holds(frame: Frame, point: Point): boolean {
  const { x, y } = rotate({ x: point.x - frame.centre.x, y: point.y - frame.centre.y }, -frame.angle);
  return Math.abs(x) < frame.width / 2 && Math.abs(y) < frame.height / 2;
}

/** Whether two frames hold the same letters. */
export function coincide(one: Frame, other: Frame): boolean {
  const apart = Math.hypot(one.centre.x - other.centre.x, one.centre.y - other.centre.y);
  return Math.max(2 * apart, Math.abs(one.width - other.width), Math.abs(one.height - other.height)) < 0.6 * one.height;
}

function boundsOf(points: Point[]): Region {
  const [xs, ys] = [points.map(({ x }) => x), points.map(({ y }) => y)];
  const [x, y] = [Math.min(...xs), Math.min(...ys)];
  return { x, y, width: Math.max(...xs) - x, height: Math.max(...ys) - y };
}

/** The smallest frame at `angle` that holds the points, with a margin on every side. */
export function frameAround(points: Point[], angle: number, margin = 0): Frame {
  const { x, y, width, height } = boundsOf(points.map((point) => rotate(point, -angle)));
  const centre = rotate({ x: x + width / 2, y: y + height / 2 }, angle);
  return { centre, angle, sag: 0, width: width + 2 * margin, height: height + 2 * margin };
}

export function cornersOfRegion({ x, y, width, height }: Region, photo: Size): Corners {
  const at = (across: number, down: number): Point => ({ x: across * photo.width, y: down * photo.height });
  return [at(x, y), at(x + width, y), at(x + width, y + height), at(x, y + height)];
}

/** The part of the photo that holds the points. */
export function regionOf(points: Point[], photo: Size): Region {
  const fraction = (value: number, whole: number): number => Math.min(1, Math.max(0, value / whole));
  return boundsOf(points.map(({ x, y }) => ({ x: fraction(x, photo.width), y: fraction(y, photo.height) })));
}

/** Of regions in several photos, those in the first one's. */
export function regionAround(regions: Region[]): Region {
  const section = regions[0]?.section;
  const inPhoto = regions.filter((region) => region.section === section);
  const bounds = boundsOf(inPhoto.flatMap((region) => cornersOfRegion(region, { width: 1, height: 1 })));
  return section === undefined ? bounds : { ...bounds, section };
}

export function median(values: number[]): number {
  return values.toSorted((a, b) => a - b)[Math.floor(values.length / 2)] ?? 0;
}
