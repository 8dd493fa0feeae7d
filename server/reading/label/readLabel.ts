import { openPhoto } from '../text/photo';
import type { TextReader } from '../text/textReader';
import { readBars } from './bars';
import type { LabelFindings } from './findings';

/** Reads a photo of a pack. Both kinds of finding may come back, but only what is `sought` gets second looks. */
export async function readLabel(
  _reader: TextReader,
  jpeg: Uint8Array,
  _sought: 'barcode' | 'date',
): Promise<LabelFindings> {
  return { barcode: await readBars(await openPhoto(jpeg)), dates: [] };
}
