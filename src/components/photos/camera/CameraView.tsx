import { type ReactElement, useEffect, useImperativeHandle, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Camera, useCameraDevice, useCameraPermission, usePhotoOutput } from 'react-native-vision-camera';
import type { CameraStatus, CameraViewProps } from './cameraViewProps';
import { useScannerOutput } from './useScannerOutput';

type Access = 'granted' | 'asking' | 'denied';

/** Asks once. Android goes on offering to ask after a refusal, and the shopper has already answered. */
function useCameraAccess(): Access {
  const { hasPermission, canRequestPermission, requestPermission } = useCameraPermission();
  const [isAsking, setIsAsking] = useState(canRequestPermission);
  useEffect(() => {
    if (!isAsking) return;
    const stopAsking = (): void => setIsAsking(false);
    requestPermission().then(stopAsking, stopAsking);
  }, [isAsking, requestPermission]);
  if (hasPermission) return 'granted';
  return isAsking ? 'asking' : 'denied';
}

function statusOf(access: Access, hasDevice: boolean, sessionStatus: CameraStatus): CameraStatus {
  if (access === 'asking') return 'starting';
  if (access === 'denied') return 'denied';
  return hasDevice ? sessionStatus : 'absent';
}

export function CameraView({ ref, isActive, onStatus, scanListener }: CameraViewProps): ReactElement | null {
  const access = useCameraAccess();
  const device = useCameraDevice('back');
  const [sessionStatus, setSessionStatus] = useState<CameraStatus>('starting');
  // iOS would otherwise give HEIC.
  const photoOutput = usePhotoOutput({ containerFormat: 'jpeg' });
  const scannerOutput = useScannerOutput(scanListener);

  const status = statusOf(access, device !== undefined, sessionStatus);
  useEffect(() => onStatus(status), [onStatus, status]);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const { filePath } = await photoOutput.capturePhotoToFile({ flashMode: 'off' }, {});
      return `file://${filePath}`;
    },
  }));

  if (access !== 'granted' || !device) return null;
  return (
    <Camera
      device={device}
      isActive={isActive}
      outputs={scanListener ? [photoOutput, scannerOutput] : [photoOutput]}
      // A phone held flat over a receipt cannot tell which way is up, so the screen decides.
      orientationSource="interface"
      // Android's default surface ignores rounded corners and scrolling.
      implementationMode="compatible"
      resizeMode="cover"
      enableNativeTapToFocusGesture
      onStarted={() => setSessionStatus('ready')}
      onStopped={() => setSessionStatus((current) => (current === 'failed' ? current : 'starting'))}
      onError={() => setSessionStatus('failed')}
      style={StyleSheet.absoluteFill}
    />
  );
}
