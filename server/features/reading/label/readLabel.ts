import type { TextBox } from '../text/page';
import { openPhoto } from '../text/photo';
import type { Look, TextReader } from '../text/textReader';
import { readBars } from './barcode/bars';
import { readDigitsUnderBars } from './barcode/digitsUnderBars';
import { readPrintedDates } from './date/printedDates';
import type { LabelFindings, PackDate } from './findings';
import { pagesOf } from './pageLooks';

/** The work for one label. With what is not counted, such as its bars, it ends well before the reading's deadline. */
const ALLOWANCE_MS = 7000;
/** Leaves out a pack's small print, which is most of the work. */
const GLANCE: Look = { pixels: 350_000, lineHeight: 32 };
/** GS1's prefixes for Japan, Taiwan, China and Korea, whose packs put the year first. */
const YEAR_FIRST_MAKER = /^0(45|49|471|69|880)/;

/** Reads a photo of a pack. Both kinds of finding may come back, but only what is `sought` gets second looks. */
export async function readLabel(
  textReader: TextReader,
  jpeg: Uint8Array,
  sought: 'barcode' | 'date',
): Promise<LabelFindings> {
  const allowance = { ms: ALLOWANCE_MS };
  const reader = textReader.chargingTo(allowance);
  const photo = await openPhoto(jpeg);
  let barcode = await readBars(photo, sought === 'barcode');
  let dates: PackDate[] = [];
  if (barcode?.value.bestByDate) return { barcode, dates };

  const isThorough = sought === 'date';
  const pages = barcode && !isThorough ? [await reader.read(photo, GLANCE)] : pagesOf(reader, photo, allowance);
  const lines: TextBox[] = [];
  for await (const page of pages) {
    lines.push(...page.boxes);
    if (allowance.ms > 0) barcode ??= await readDigitsUnderBars(reader, photo, page);
    if (dates.length === 0) {
      const isYearFirst = YEAR_FIRST_MAKER.test(barcode?.value.upc ?? '');
      dates = await readPrintedDates(reader, photo, { boxes: page.boxes, lines, isYearFirst, isThorough, allowance });
    }
    if (sought === 'barcode' ? barcode : dates.length > 0) break;
  }
  return { barcode, dates };
}
