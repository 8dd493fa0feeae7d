import type { CameraOutput } from 'react-native-vision-camera';
import { type TargetBarcodeFormat, useBarcodeScannerOutput } from 'react-native-vision-camera-barcode-scanner';
import type { ScanListener } from '../../../utils/photos/scanAgreement';

// A new list would make a new output and restart the camera.
const FORMATS: TargetBarcodeFormat[] = ['upc-a', 'upc-e', 'ean-13', 'ean-8', 'code-128', 'data-matrix', 'qr-code'];

/** Android reads codes with ML Kit, whose model ships in the app. It has no DataBar, which the server reads from a still. */
export function useScannerOutput(listener: ScanListener | undefined): CameraOutput {
  return useBarcodeScannerOutput({
    barcodeFormats: FORMATS,
    onBarcodeScanned: (codes) => listener?.onFound(codes),
    onError: () => listener?.onError(),
  });
}
