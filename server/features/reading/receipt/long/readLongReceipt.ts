import type { ReceiptFindings } from '../../findings';
import type { Page } from '../../text/page';
import { openPhoto } from '../../text/photo';
import type { TextReader } from '../../text/textReader';
import { type ParsedBill, type ParsedReceipt, parseBill, parseReceipt } from '../parseReceipt';
import { ALLOWANCE_MS, closerAttempt, firstAttempt, isWanting, LEFT_FOR_ANOTHER, merge } from '../readReceipt';
import { joinPages } from './joinPages';

// A receipt's photos are read as one paper, in steps that each look at one photo or join what has been seen: a first
// look at each from the top, and if the whole is wanting, closer looks from the bottom, where the total and dates are.

/** For all the photos together, so that an ordinary receipt is read while its shopper waits. */
const MOST_MS = 2 * ALLOWANCE_MS;

/** Its pages hold all that the receipt prints, and must never be stored. */
export type Progress = {
  count: number;
  leftMs: number;
  first: Page[];
  /** Of the last photos. Null until the first looks have been joined. */
  closer: Page[] | null;
};

/** The same goes for `rows` and `sections`. */
export type LongReceipt = { findings: ReceiptFindings; rows: string[]; sections: ParsedReceipt[] };

export function nothingSeen(count: number): Progress {
  return { count, leftMs: MOST_MS, first: [], closer: null };
}

/** Which photo the next step is to be given. One that only joins does not look at it. */
export function nextPhoto({ count, first, closer }: Progress): number {
  return closer ? Math.max(0, count - 1 - closer.length) : Math.min(count - 1, first.length);
}

async function firstLook(reader: TextReader, jpeg: Uint8Array, progress: Progress): Promise<Progress> {
  const { count, leftMs, first } = progress;
  const shareMs = Math.min(ALLOWANCE_MS, leftMs / (count - first.length));
  const share = { ms: shareMs };
  const { page } = await firstAttempt(reader.chargingTo(share), await openPhoto(jpeg, 'b-w'), share);
  return { ...progress, leftMs: leftMs - shareMs + share.ms, first: [...first, page] };
}

async function closerLook(reader: TextReader, jpeg: Uint8Array, progress: Progress): Promise<Progress> {
  const share = { ms: Math.min(ALLOWANCE_MS, progress.leftMs) };
  const keptMs = progress.leftMs - share.ms;
  const section = parseReceipt(progress.first[nextPhoto(progress)] as Page);
  const { page } = (await closerAttempt(reader.chargingTo(share), await openPhoto(jpeg, 'b-w'), section)) ?? section;
  return { ...progress, leftMs: keptMs + share.ms, closer: [page, ...(progress.closer ?? [])] };
}

function joined(pages: Page[]): ParsedBill {
  return parseBill(joinPages(pages));
}

export async function stepOfLongReceipt(
  reader: TextReader,
  jpeg: Uint8Array,
  progress: Progress,
): Promise<Progress | LongReceipt> {
  const { count, leftMs, first, closer } = progress;
  if (first.length < count) return firstLook(reader, jpeg, progress);
  const canLookCloser = leftMs >= LEFT_FOR_ANOTHER.closerLook;
  if (closer && closer.length < count && canLookCloser) return closerLook(reader, jpeg, progress);

  const whole = joined(first);
  if (!closer && canLookCloser && isWanting(whole)) return { ...progress, closer: [] };
  return {
    findings: closer ? merge(whole, joined([...first.slice(0, count - closer.length), ...closer])) : whole.findings,
    rows: [...new Set(whole.bill.entries.map(({ row }) => row))].map(({ text }) => text),
    sections: first.map(parseReceipt),
  };
}
