import { type ReactElement, useEffect, useImperativeHandle, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import {
  Camera,
  type CameraDevice,
  type DeviceFilter,
  useCameraDevice,
  useCameraPermission,
  usePhotoOutput,
} from 'react-native-vision-camera';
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

// Android's default camera already spans its lenses.
const CLOSE_UP: DeviceFilter | undefined =
  Platform.OS === 'ios' ? { physicalDevices: ['ultra-wide-angle', 'wide-angle'] } : undefined;

/**
 * The main lens of a Pro iPhone cannot focus within about 20 cm. Paired with the ultra-wide one, iOS changes lens by
 * itself for a close-up. The pair starts at the ultra-wide view, so it is zoomed to where the main lens takes over.
 */
function useBackCamera(): { device: CameraDevice | undefined; zoom?: number } {
  const main = useCameraDevice('back');
  const pair = useCameraDevice('back', CLOSE_UP);
  if (!CLOSE_UP || !pair?.physicalDevices.some(({ type }) => type === 'ultra-wide-angle')) return { device: main };
  return { device: pair, zoom: pair.zoomLensSwitchFactors[0] };
}

function statusOf(access: Access, hasDevice: boolean, sessionStatus: CameraStatus): CameraStatus {
  if (access === 'asking') return 'starting';
  if (access === 'denied') return 'denied';
  return hasDevice ? sessionStatus : 'absent';
}

export function CameraView({ ref, isActive, onStatus, scanListener }: CameraViewProps): ReactElement | null {
  const access = useCameraAccess();
  const { device, zoom } = useBackCamera();
  const [isInterrupted, setIsInterrupted] = useState(false);
  const [sessionStatus, setSessionStatus] = useState<CameraStatus>('starting');
  // iOS would otherwise give HEIC.
  const photoOutput = usePhotoOutput({ containerFormat: 'jpeg' });
  const scannerOutput = useScannerOutput(scanListener);

  const status = statusOf(access, device !== undefined, isInterrupted ? 'busy' : sessionStatus);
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
      zoom={zoom}
      isActive={isActive}
      outputs={scanListener ? [photoOutput, scannerOutput] : [photoOutput]}
      // A phone held flat over a receipt cannot tell which way is up, so the screen decides.
      orientationSource="interface"
      // Android's default surface ignores rounded corners and scrolling.
      implementationMode="compatible"
      resizeMode="cover"
      enableNativeTapToFocusGesture
      onStarted={() => {
        setIsInterrupted(false);
        setSessionStatus('ready');
      }}
      // A camera that another app holds is no error to either system, which waits for it to come free.
      onInterruptionStarted={(reason) => setIsInterrupted(reason !== 'video-device-not-available-in-background')}
      onInterruptionEnded={() => setIsInterrupted(false)}
      onStopped={() => setSessionStatus((current) => (current === 'failed' ? current : 'starting'))}
      onError={() => setSessionStatus('failed')}
      style={StyleSheet.absoluteFill}
    />
  );
}
