import type { TextBox } from '../text/page';
import { openPhoto } from '../text/photo';
import type { TextReader } from '../text/textReader';
import { readBars } from './bars';
import { readDigitsUnderBars } from './digitsUnderBars';
import type { FoundBarcode, LabelFindings, PackDate } from './findings';
import { pagesOf } from './pageLooks';
import { readPrintedDates } from './printedDates';

/** No second look starts after this, so that what was found is given before the reading's deadline. */
const SECOND_LOOKS_MS = 7000;
/** GS1's prefixes for Japan, Taiwan, China and Korea, whose packs put the year first. */
const YEAR_FIRST_MAKER = /^0(45|49|471|69|880)/;

/** Reads a photo of a pack. Both kinds of finding may come back, but only what is `sought` gets second looks. */
export async function readLabel(
  reader: TextReader,
  jpeg: Uint8Array,
  sought: 'barcode' | 'date',
): Promise<LabelFindings> {
  const until = performance.now() + SECOND_LOOKS_MS;
  const photo = await openPhoto(jpeg);
  let barcode: FoundBarcode | null = await readBars(photo, sought === 'barcode');
  let dates: PackDate[] = [];
  if (barcode?.value.bestByDate) return { barcode, dates };

  const lines: TextBox[] = [];
  for await (const page of pagesOf(reader, photo, until)) {
    lines.push(...page.boxes);
    barcode ??= await readDigitsUnderBars(reader, photo, page);
    if (dates.length === 0) {
      const isYearFirst = YEAR_FIRST_MAKER.test(barcode?.value.upc ?? '');
      dates = await readPrintedDates(reader, photo, {
        boxes: page.boxes,
        lines,
        isYearFirst,
        isThorough: sought === 'date',
      });
    }
    if (sought === 'barcode' ? barcode : dates.length > 0) break;
  }
  return { barcode, dates };
}
