import { type CameraOutput, isScannedCode, type ScannedObjectType, useObjectOutput } from 'react-native-vision-camera';
import type { ScanListener } from '../../../utils/photos/scanAgreement';

// iOS reports a UPC-A as an EAN-13 with a leading zero. A new list would restart the camera.
const TYPES: ScannedObjectType[] = [
  'upc-e',
  'ean-13',
  'ean-8',
  'gs1-data-bar',
  'gs1-data-bar-expanded',
  'gs1-data-bar-limited',
  'code-128',
  'data-matrix',
  'qr',
];

export function useScannerOutput(listener: ScanListener | undefined): CameraOutput {
  return useObjectOutput({
    types: TYPES,
    onObjectsScanned(objects) {
      const codes = objects.filter(isScannedCode).map(({ type, value }) => ({ format: type, rawValue: value }));
      listener?.onFound(codes);
    },
  });
}
