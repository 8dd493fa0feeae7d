import { drawJpeg, MONOSPACE, svgText } from '../../../commands/drawn/drawing';
import { seededRandom } from '../../../commands/drawn/random';

/** As much text as a stored photo holds, with many a number that is nearly a date, and no date. */
export function drawSmallPrint(): Promise<Buffer> {
  const random = seededRandom(1);
  const rows = Array.from({ length: 360 }, (_, at) =>
    svgText(
      `BEST BY ${random.digits(3)}/${random.digits(5)} KEEP COOL`,
      `x="${20 + 420 * (at % 4)}" y="${40 + 25 * Math.floor(at / 4)}" font-family="${MONOSPACE}" font-size="20"`,
    ),
  );
  return drawJpeg(1700, 2300, 'white', rows.join(''));
}
