import type { Region } from '../findings';
import type { Corners, Frame, Size } from './geometry';
import type { Reading } from './recognition/decode';

/** A run of text on one line. A wide gap, as between a name and its price, usually starts another box. */
export type TextBox = Reading & {
  /** Where the box lies in the stored photo, in pixels. */
  frame: Frame;
  corners: Corners;
  region: Region;
};

/** The text of a photo, whose size this gives. */
export type Page = Size & {
  boxes: TextBox[];
  /** The direction of most of the text, in radians clockwise: about π in a photo that is upside down. */
  angle: number;
};
