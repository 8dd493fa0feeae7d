import { cornersOf, type Frame, frameAround, pointIn, regionOf, upsideDown } from '../../text/geometry';
import type { Page, TextBox } from '../../text/page';
import { cutOut, type Photo } from '../../text/photo';
import { rowsOf } from '../../text/rows';
import type { TextReader } from '../../text/textReader';
import type { FoundBarcode } from '../findings';
import { grown, lineAlone, sharpened, wholeFrame } from '../retouch';
import { fit, likeness, rank } from './barMatch';
import { codesNear, codesWith, type InnerDigits, innerDigitsIn } from './retailCodes';

const MOST_LINES = 4;
/** Outer digits stand apart, so a line is also read longer by these shares of its height. */
const EXTENSIONS = [0, 0.8, 1.5, 2.5];
const PROFILE_LENGTH = 600;
const FAIR_READING = 0.8;
/** The bars must match this well when a check digit was read too, and this well when they have to supply it. */
const [FAIR_MATCH, GOOD_MATCH] = [0.78, 0.86];
const LEAD = 0.012;
const LEAST_STEADINESS = 0.4;
/** How far above the digits to look for bars, in their heights. */
const LIFTS = [0.9, 1.5];

const digitsOf = ({ text }: TextBox): string => text.replace(/\D/g, '');
const isMostlyDigits = (box: TextBox): boolean => digitsOf(box).length >= 0.7 * box.text.replace(/["' ]/g, '').length;

/** Lines of the page that could be the digits under a barcode. */
function digitLines(page: Page): Frame[] {
  return rowsOf(page)
    .map(({ boxes }) => boxes.filter((box) => isMostlyDigits(box) && digitsOf(box).length >= 3))
    .flatMap((boxes) => (boxes.length > 1 ? [boxes, ...boxes.map((box) => [box])] : [boxes]))
    .map((boxes) => ({ boxes, count: boxes.map(digitsOf).join('').length }))
    .filter(({ count }) => count >= 5 && count <= 15)
    .sort((a, b) => b.count - a.count)
    .slice(0, MOST_LINES)
    .map(({ boxes }) => {
      const [{ frame }, last] = [boxes[0] as TextBox, boxes.at(-1) as TextBox];
      if (boxes.length === 1) return frame;
      const angle = Math.atan2(last.frame.centre.y - frame.centre.y, last.frame.centre.x - frame.centre.x);
      return frameAround([...cornersOf(frame), ...last.corners], angle);
    });
}

/** A strip `lift` heights above a line, and wider than it. */
function stripAbove(line: Frame, lift: number): Frame {
  const strip = grown(line, (0.35 * line.width) / line.height, -0.25);
  return { ...strip, centre: pointIn(line, 0, -lift * line.height) };
}

function profileOf(photo: Photo, strip: Frame): Float32Array {
  const profile = new Float32Array(PROFILE_LENGTH);
  cutOut(photo, strip, { width: PROFILE_LENGTH, height: 4 }).forEach((level, at) => {
    (profile[at % PROFILE_LENGTH] as number) += level;
  });
  return profile;
}

/** The strip above a line that is most like bars. */
function barsAbove(photo: Photo, line: Frame): { strip: Frame; profile: Float32Array; steadiness: number } {
  return LIFTS.map((lift) => {
    const strip = stripAbove(line, lift);
    const profile = profileOf(photo, strip);
    return { strip, profile, steadiness: likeness(profile, profileOf(photo, stripAbove(line, lift + 0.4))) };
  }).reduce((best, other) => (other.steadiness > best.steadiness + 0.1 ? other : best));
}

async function runsOfDigits(reader: TextReader, photo: Photo, line: Frame): Promise<string[]> {
  const runs: string[] = [];
  for (const [index, extension] of EXTENSIONS.entries()) {
    const frame = grown(line, extension);
    const crisp = await sharpened(lineAlone(photo, frame, 48), 3);
    for (const box of [
      await reader.readLine(photo, frame, { stretch: index % 2 ? 1 : 0.75, contrast: true }),
      await reader.readLine(crisp, wholeFrame(crisp), { stretch: 1 }),
    ]) {
      if (box.confidence >= FAIR_READING && isMostlyDigits(box)) runs.push(digitsOf(box));
    }
  }
  return runs;
}

/** The code with these digits that the bars above them bear out. `runs` are the line's readings. */
function confirmed(inner: InnerDigits, runs: string[], profile: Float32Array): string | null {
  const codes = codesWith(inner);
  const whole = codes.find(({ printed }) => runs.includes(printed));
  const guess = whole ?? codes[0];
  if (!guess) return null;
  const { placement, match } = fit(profile, guess.modules);
  if (match < FAIR_MATCH - 0.1) return null;
  const [best, next] = rank(profile, [...codes, ...codesNear(inner)], placement);
  if (!best || !codes.includes(best.code)) return null;
  const isBorneOut =
    best.code === whole
      ? best.match >= FAIR_MATCH
      : best.match >= GOOD_MATCH && best.match - (next?.match ?? 0) >= LEAD;
  return isBorneOut ? best.code.upc : null;
}

/**
 * For bars too blurred to scan. The digits under them say which few codes they can be, and the bars, however soft,
 * must then match one of those better than any code that a misread digit would hide.
 */
export async function readDigitsUnderBars(reader: TextReader, photo: Photo, page: Page): Promise<FoundBarcode | null> {
  for (const line of digitLines(page).flatMap((frame) => [frame, upsideDown(frame)])) {
    const { strip, profile, steadiness } = barsAbove(photo, line);
    if (steadiness < LEAST_STEADINESS) continue;
    const runs = await runsOfDigits(reader, photo, line);
    const guesses = new Map(runs.flatMap(innerDigitsIn).map((inner) => [inner.digits, inner]));
    for (const inner of guesses.values()) {
      const upc = confirmed(inner, runs, profile);
      const region = regionOf([...cornersOf(strip), ...cornersOf(line)], photo);
      if (upc) return { value: { upc, bestByDate: null }, region };
    }
  }
  return null;
}
