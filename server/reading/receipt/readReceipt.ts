import type { ReceiptFindings } from '../findings';
import type { Page } from '../text/page';
import { openPhoto } from '../text/photo';
import type { TextReader } from '../text/textReader';
import { parseReceipt } from './parseReceipt';

/** `page` holds all that the receipt prints, a card's and a member's details included, and must never be stored. */
export async function readReceipt(
  reader: TextReader,
  jpeg: Uint8Array,
): Promise<{ findings: ReceiptFindings; page: Page }> {
  const page = await reader.read(await openPhoto(jpeg));
  return { findings: parseReceipt(page).findings, page };
}
