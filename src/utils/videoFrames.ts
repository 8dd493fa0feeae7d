import { BarcodeDetector, prepareZXingModule, purgeZXingModule } from 'barcode-detector/ponyfill';
import wasmUrl from 'zxing-wasm/reader/zxing_reader.wasm';
import { barcodeReads, type ScanListener, SYMBOLOGIES } from './scanAgreement';

// Frames are tried with these long sides in turn, since thin bars that fail at one size often read at another.
const SCAN_SIDES = [1280, 2560, 1920, 800];
const PAUSE_MS = 80;
const PAUSE_AFTER_ERROR_MS = 2_000;

const OWN_COPY = { locateFile: (): string => wasmUrl };

export async function loadDetector(): Promise<BarcodeDetector> {
  try {
    await prepareZXingModule({ overrides: OWN_COPY, fireImmediately: true });
    return new BarcodeDetector({ formats: SYMBOLOGIES });
  } catch (error) {
    // The library would otherwise remember a failed download for good.
    purgeZXingModule();
    throw error;
  }
}

/** The browser camera's present frame, at its own size unless a long side is given. */
export function copyFrame(video: HTMLVideoElement, longSide?: number): HTMLCanvasElement {
  const scale = longSide ? longSide / Math.max(video.videoWidth, video.videoHeight) : 1;
  const canvas = document.createElement('canvas');
  canvas.width = video.videoWidth * scale;
  canvas.height = video.videoHeight * scale;
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error('No canvas is available');
  context.drawImage(video, 0, 0, canvas.width, canvas.height);
  return canvas;
}

/** Reads barcodes from the browser camera until `signal` aborts. */
export async function scanVideo(video: HTMLVideoElement, signal: AbortSignal, listener: ScanListener): Promise<void> {
  for (let frame = 0; !signal.aborted; frame++) {
    let pauseMs = PAUSE_MS;
    try {
      const detector = await loadDetector();
      const found = await detector.detect(copyFrame(video, SCAN_SIDES[frame % SCAN_SIDES.length]));
      if (!signal.aborted) listener.onReads(barcodeReads(found));
    } catch {
      if (!signal.aborted) listener.onError();
      pauseMs = PAUSE_AFTER_ERROR_MS;
    }
    await new Promise((resolve) => setTimeout(resolve, pauseMs));
  }
}
