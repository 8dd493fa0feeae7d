import type { ReactElement } from 'react';
import { PhotoCapture, type PhotoCaptureProps, type Scan } from './PhotoCapture';

type BarcodeCaptureProps = Omit<PhotoCaptureProps, 'kind'> &
  Partial<Pick<PhotoCaptureProps, 'kind'>> & { onScan: (scan: Scan) => void };

/** Scans live and keeps a still. For a code that will not scan, the shutter and the library give the photo alone. */
export function BarcodeCapture({ kind = 'detail', ...props }: BarcodeCaptureProps): ReactElement {
  return <PhotoCapture kind={kind} {...props} />;
}
