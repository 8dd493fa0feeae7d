import type { Size } from '../../utils/photos/photoChecks';

const WIDEST_TO_READ = 720;
/** A photo that would be narrower than this share of the reading width is a strip. */
const LEAST_SHARE = 0.7;

/** How wide a photo starts on `stage`: whole if it can be read so, and otherwise at a reading width, to be scrolled. */
export function legibleWidth(aspectRatio: number, stage: Size): number {
  const whole = Math.min(stage.width, stage.height * aspectRatio);
  const reading = Math.min(stage.width, WIDEST_TO_READ);
  return whole < reading * LEAST_SHARE ? reading : whole;
}
