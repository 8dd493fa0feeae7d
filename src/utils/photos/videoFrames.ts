import { BarcodeDetector, prepareZXingModule, purgeZXingModule } from 'barcode-detector/ponyfill';
import wasmUrl from 'zxing-wasm/reader/zxing_reader.wasm';
import type { ScanListener } from './scanAgreement';
import { SYMBOLOGIES } from './scannedCodes';

/** A copy of a frame with this long side, showing its middle enlarged `zoom` times. */
type Framing = { longSide?: number; zoom?: number };

// Tried in turn. Thin bars that fail at one size often read at another, and the middle alone leaves out a
// background that would skew what counts as black.
const FRAMINGS: Framing[] = [
  { longSide: 1280 },
  { longSide: 1280, zoom: 2 },
  { longSide: 1920 },
  { longSide: 1280, zoom: 3 },
  { longSide: 800 },
];
const PAUSE_MS = 80;
const PAUSE_AFTER_ERROR_MS = 2_000;

const OWN_COPY = { locateFile: (): string => wasmUrl };

export async function loadDetector(): Promise<BarcodeDetector> {
  try {
    await prepareZXingModule({ overrides: OWN_COPY, fireImmediately: true });
    return new BarcodeDetector({ formats: [...SYMBOLOGIES, 'databar', 'code_128', 'data_matrix', 'qr_code'] });
  } catch (error) {
    // The library would otherwise remember a failed download for good.
    purgeZXingModule();
    throw error;
  }
}

// Safari frees a canvas only when it collects garbage, and refuses new ones once their memory is spent.
let sharedContext: CanvasRenderingContext2D | null = null;

/** Draws the browser camera's present frame over the last, whole and at its own size unless told otherwise. */
function drawFrame(video: HTMLVideoElement, { longSide, zoom = 1 }: Framing = {}): CanvasRenderingContext2D {
  sharedContext ??= document.createElement('canvas').getContext('2d', { willReadFrequently: true });
  if (!sharedContext) throw new Error('No canvas is available');
  const { canvas } = sharedContext;
  const scale = longSide ? longSide / Math.max(video.videoWidth, video.videoHeight) : 1;
  canvas.width = video.videoWidth * scale;
  canvas.height = video.videoHeight * scale;
  const [width, height] = [canvas.width * zoom, canvas.height * zoom];
  sharedContext.drawImage(video, (canvas.width - width) / 2, (canvas.height - height) / 2, width, height);
  return sharedContext;
}

/** The present frame, as the URI of a JPEG. */
export function photographFrame(video: HTMLVideoElement): string {
  return drawFrame(video).canvas.toDataURL('image/jpeg', 0.95);
}

/** Reads barcodes from the browser camera until `signal` aborts. */
export async function scanVideo(video: HTMLVideoElement, signal: AbortSignal, listener: ScanListener): Promise<void> {
  for (let frame = 0; !signal.aborted; frame++) {
    let pauseMs = PAUSE_MS;
    try {
      const detector = await loadDetector();
      const context = drawFrame(video, FRAMINGS[frame % FRAMINGS.length]);
      // Given a canvas, the library would copy it to a new one.
      const found = await detector.detect(context.getImageData(0, 0, context.canvas.width, context.canvas.height));
      if (!signal.aborted) listener.onFound(found);
    } catch {
      if (!signal.aborted) listener.onError();
      pauseMs = PAUSE_AFTER_ERROR_MS;
    }
    await new Promise((resolve) => setTimeout(resolve, pauseMs));
  }
}
