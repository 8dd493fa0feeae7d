import type { Ref } from 'react';
import type { ScanListener } from '../../../utils/photos/scanAgreement';

export type CameraProblem = 'denied' | 'absent' | 'busy' | 'failed';
export type CameraStatus = 'starting' | 'ready' | CameraProblem;

export type CameraHandle = {
  /** Gives a temporary URI. */
  takePhoto(): Promise<string>;
};

/** The camera's picture and nothing else. It fills its parent, and asks for permission when it is mounted. */
export type CameraViewProps = {
  ref: Ref<CameraHandle>;
  /** False while the app is in the background. */
  isActive: boolean;
  /** Must keep its identity between renders. */
  onStatus: (status: CameraStatus) => void;
  scanListener?: ScanListener;
};
