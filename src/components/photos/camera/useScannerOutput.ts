import type { CameraOutput } from 'react-native-vision-camera';
import { type TargetBarcodeFormat, useBarcodeScannerOutput } from 'react-native-vision-camera-barcode-scanner';
import { barcodeReads, type ScanListener } from '../../../utils/photos/scanAgreement';

// A new list would make a new output and restart the camera.
const FORMATS: TargetBarcodeFormat[] = ['upc-a', 'upc-e', 'ean-13', 'ean-8'];

/** Android reads barcodes with ML Kit, whose model ships in the app and needs no signal. */
export function useScannerOutput(listener: ScanListener | undefined): CameraOutput {
  return useBarcodeScannerOutput({
    barcodeFormats: FORMATS,
    onBarcodeScanned: (codes) => listener?.onReads(barcodeReads(codes)),
    onError: () => listener?.onError(),
  });
}
