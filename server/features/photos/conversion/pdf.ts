import type { PDFiumDocument } from '@hyzyla/pdfium';
import sharp, { type OverlayOptions, type Sharp } from 'sharp';
import { LIMITS, photoSizeProblem } from '../../../../src/utils/domain/limits';
import { DAMAGED_PDF_MESSAGE, isPdfCutShort } from '../../../../src/utils/domain/submissions/photoFormats';
import { type Refusal, type Size, storedLongSide } from './conversion';
import { type Area, inkedBands } from './inkedBands';

// Lengths are in points, and a scale is in pixels to the point.
const MARGIN = 18;
/** 216 to the inch, at which a till's smallest print is sharp. */
const LARGEST_SCALE = 3;
/** The library draws only whole pages, however little of one is kept. */
const MOST_PAGE_PIXELS = { survey: 1_000_000, drawing: 12_000_000 };

type Page = Size & { index: number };

const unreadable = (message: string): Refusal => ({ outcome: 'photo_unreadable', message });

const LOCKED = unreadable('That PDF is locked with a password. Save an unlocked copy, or use a screenshot.');
const BLANK = unreadable('That PDF is blank. Download it again, or use a screenshot.');
const OVERSIZED: Refusal = { outcome: 'too_large', message: "That PDF's pages are too large. Use a screenshot." };

function tooLong(count: number): Refusal {
  const message = `A PDF can have at most ${LIMITS.pagesPerPdf} pages, and that one has ${count}. Save only the receipt's pages, or use screenshots.`;
  return { outcome: 'too_large', message };
}

async function openPdf(bytes: Buffer): Promise<PDFiumDocument | Refusal> {
  const { PDFiumLibrary } = await import('@hyzyla/pdfium');
  // An instance for each file: its memory goes with it, and one bad file cannot spoil it for the next.
  const library = await PDFiumLibrary.init();
  // The library tells its failures apart only by their words.
  return library
    .loadDocument(bytes)
    .catch(({ message }: Error) => (/password|security/i.test(message) ? LOCKED : unreadable(DAMAGED_PDF_MESSAGE)));
}

function scaleWithin(pixels: number, { width, height }: Size): number {
  return Math.min(LARGEST_SCALE, Math.sqrt(pixels / (width * height)));
}

/** Drawing a page also closes it, so it is opened afresh each time. */
function drawPage(pdf: PDFiumDocument, page: Page, scale: number, colorSpace: 'Gray' | 'BGRA') {
  const [width, height] = [Math.ceil(page.width * scale), Math.ceil(page.height * scale)];
  return pdf.getPage(page.index).render({ width, height, scale: 1, colorSpace, render: 'bitmap' });
}

/** Where a page has print, found on a small grey copy. */
async function survey(pdf: PDFiumDocument, page: Page): Promise<Page & { bands: Area[] }> {
  const scale = scaleWithin(MOST_PAGE_PIXELS.survey, page);
  const found = inkedBands(await drawPage(pdf, page, scale, 'Gray'), 2 * MARGIN * scale);
  const bands = found.map(({ left, top, right, bottom }) => ({
    left: left / scale,
    top: top / scale,
    right: right / scale,
    bottom: bottom / scale,
  }));
  return { ...page, bands };
}

/** Every band keeps its place from the left, so that a column of prices stays a column from page to page. */
async function stack(pdf: PDFiumDocument, pages: (Page & { bands: Area[] })[]): Promise<Size & { image: Sharp }> {
  const bands = pages.flatMap((page) => page.bands);
  const leftEdge = Math.min(...bands.map(({ left }) => left)) - MARGIN;
  const whole = {
    width: Math.max(...bands.map(({ right }) => right)) + MARGIN - leftEdge,
    height: bands.reduce((sum, { top, bottom }) => sum + bottom - top + MARGIN, MARGIN),
  };
  const largestScale = Math.min(...pages.map((page) => scaleWithin(MOST_PAGE_PIXELS.drawing, page)));
  const scale = storedLongSide(whole, largestScale) / Math.max(whole.width, whole.height);
  const pixels = (points: number): number => Math.floor(points * scale);

  const parts: OverlayOptions[] = [];
  let place = MARGIN;
  for (const page of pages) {
    // Despite the name of this colour space, the library gives red first.
    const { data, width, height } = await drawPage(pdf, page, scale, 'BGRA');
    for (const { left, top, right, bottom } of page.bands) {
      const area = { left: pixels(left), top: pixels(top) };
      const size = {
        width: Math.min(width - area.left, pixels(right - left) + 1),
        height: Math.min(height - area.top, pixels(bottom - top) + 1),
      };
      const input = await sharp(data, { raw: { width, height, channels: 4 } })
        .extract({ ...area, ...size })
        .toBuffer();
      parts.push({ input, raw: { ...size, channels: 4 }, left: pixels(left - leftEdge), top: pixels(place) });
      place += bottom - top + MARGIN;
    }
  }
  const size = { width: pixels(whole.width), height: pixels(whole.height) };
  return { ...size, image: sharp({ create: { ...size, channels: 3, background: 'white' } }).composite(parts) };
}

/** A PDF's pages as one tall picture, less their empty margins and long gaps, or why it is refused. */
export async function drawPdf(bytes: Buffer): Promise<(Size & { image: Sharp }) | Refusal> {
  if (isPdfCutShort(bytes)) return unreadable(DAMAGED_PDF_MESSAGE);
  const pdf = await openPdf(bytes);
  if ('outcome' in pdf) return pdf;
  if (pdf.getPageCount() > LIMITS.pagesPerPdf) return tooLong(pdf.getPageCount());

  const pages = [...pdf.pages()].map((page): Page => {
    const { originalWidth: width, originalHeight: height } = page.getOriginalSize();
    return { index: page.number, width, height };
  });
  // A page that cannot be opened has no size.
  if (pages.some(({ width, height }) => width < 1 || height < 1)) return unreadable(DAMAGED_PDF_MESSAGE);
  if (pages.some(photoSizeProblem)) return OVERSIZED;

  const surveyed = [];
  for (const page of pages) surveyed.push(await survey(pdf, page));
  const printed = surveyed.filter(({ bands }) => bands.length > 0);
  return printed.length > 0 ? stack(pdf, printed) : BLANK;
}
