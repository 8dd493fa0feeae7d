import { type CSSProperties, type ReactElement, useEffect, useImperativeHandle, useRef, useState } from 'react';
import { photographFrame, scanVideo } from '../../../utils/photos/videoFrames';
import type { CameraProblem, CameraViewProps } from './cameraViewProps';

// A browser gives 640 by 480 unless asked for more, which is too little for a receipt.
const BACK_CAMERA: MediaStreamConstraints = {
  video: { facingMode: 'environment', width: { ideal: 2560 }, height: { ideal: 1920 } },
};

const PROBLEMS: Record<string, CameraProblem> = {
  NotAllowedError: 'denied',
  SecurityError: 'denied',
  NotFoundError: 'absent',
  NotReadableError: 'busy',
  // `navigator.mediaDevices` is missing from a page that was not served over HTTPS.
  TypeError: 'absent',
};

export function CameraView({ ref, isActive, onStatus, scanListener }: CameraViewProps): ReactElement {
  const videoRef = useRef<HTMLVideoElement>(null);
  const [isPlaying, setIsPlaying] = useState(false);
  const listener = useRef(scanListener);
  listener.current = scanListener;

  useEffect(() => {
    const video = videoRef.current;
    if (!video || !isActive) return;
    const closing = new AbortController();
    const { signal } = closing;

    async function start(video: HTMLVideoElement): Promise<void> {
      const stream = await navigator.mediaDevices.getUserMedia(BACK_CAMERA);
      for (const track of stream.getTracks()) {
        if (signal.aborted) track.stop();
        signal.addEventListener('abort', () => track.stop());
        track.addEventListener('ended', () => onStatus('failed'), { signal });
      }
      signal.throwIfAborted();
      video.srcObject = stream;
      await video.play();
      signal.throwIfAborted();
      onStatus('ready');
      setIsPlaying(true);
      signal.addEventListener('abort', () => setIsPlaying(false));
    }

    onStatus('starting');
    start(video).catch((error: Error) => {
      if (!signal.aborted) onStatus(PROBLEMS[error.name] ?? 'failed');
    });
    return () => closing.abort();
  }, [isActive, onStatus]);

  const isScanning = isPlaying && scanListener !== undefined;
  useEffect(() => {
    if (!isScanning || !videoRef.current) return;
    const closing = new AbortController();
    scanVideo(videoRef.current, closing.signal, {
      onFound: (codes) => listener.current?.onFound(codes),
      onError: () => listener.current?.onError(),
    });
    return () => closing.abort();
  }, [isScanning]);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      if (!videoRef.current) throw new Error('The camera is closed');
      return photographFrame(videoRef.current);
    },
  }));

  return <video ref={videoRef} aria-label="Camera view" muted playsInline disablePictureInPicture style={fill} />;
}

const fill: CSSProperties = { position: 'absolute', inset: 0, width: '100%', height: '100%', objectFit: 'cover' };
