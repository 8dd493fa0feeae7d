import { type ReactElement, useContext, useEffect, useRef, useState, useSyncExternalStore } from 'react';
import { ActivityIndicator, AppState, useWindowDimensions, View } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { createScanJudge, type ScanListener } from '../../../utils/photos/scanAgreement';
import { useAnnouncement } from '../../accessibility/useAnnouncement';
import { radius, spacing } from '../../theme/theme';
import { themedStyles, useTheme } from '../../theme/useTheme';
import { Button } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { CameraNotice } from './CameraNotice';
import { CameraView } from './CameraView';
import type { CameraHandle, CameraStatus } from './cameraViewProps';
import { useCameraTurn } from './useCameraTurn';
import type { KeepPhoto } from './usePhotoKeeper';
import { CameraControls, type OtherSource, ScanTarget, SourceButtons } from './ViewfinderControls';

type ViewfinderProps = {
  isTall: boolean;
  isScanning: boolean;
  /** Takes the camera from any other viewfinder on the screen. */
  isUrgent: boolean;
  isBusy: boolean;
  onCapture: KeepPhoto;
  otherSources: OtherSource[];
};

const SHARE_OF_WINDOW = { tall: 0.52, short: 0.38 };
/** What else must be in sight: the header, the hint and the footer, and under a date's camera what may be offered. */
const ROOM_FOR_THE_REST = { usual: 345, withOffer: 420 };
const MIN_HEIGHT = 160;
const NOTICE_MS = 4_000;
const PATIENCE_MS = 6_000;
const NOTHING_SCANNED = 'No barcode found yet. Move closer, or take a photo of it.';

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** A message that goes away by itself once nothing repeats it. */
function usePassingNotice(): [string | undefined, (message: string) => void] {
  const [notice, setNotice] = useState<{ message: string }>();
  useEffect(() => {
    if (!notice) return;
    const timer = setTimeout(() => setNotice(undefined), NOTICE_MS);
    return () => clearTimeout(timer);
  }, [notice]);
  useAnnouncement(notice?.message);
  return [notice?.message, (message) => setNotice({ message })];
}

/** True once a scan has gone on for longer than a legible code takes. */
function useIsFruitless(isRunning: boolean): boolean {
  const [isFruitless, setIsFruitless] = useState(false);
  useEffect(() => {
    if (!isRunning) return setIsFruitless(false);
    const timer = setTimeout(() => setIsFruitless(true), PATIENCE_MS);
    return () => clearTimeout(timer);
  }, [isRunning]);
  useAnnouncement(isFruitless ? NOTHING_SCANNED : undefined);
  return isFruitless;
}

function useHeight({ isTall, isScanning }: ViewfinderProps): number {
  const { height } = useWindowDimensions();
  const { top, bottom } = useContext(SafeAreaInsetsContext) ?? { top: 0, bottom: 0 };
  const room = height - top - bottom - ROOM_FOR_THE_REST[isTall || isScanning ? 'usual' : 'withOffer'];
  return Math.max(MIN_HEIGHT, Math.min(room, height * SHARE_OF_WINDOW[isTall ? 'tall' : 'short']));
}

export function Viewfinder(props: ViewfinderProps): ReactElement {
  const { isScanning, isUrgent, isBusy, onCapture, otherSources } = props;
  const { colors } = useTheme();
  const styles = useStyles();
  const height = useHeight(props);
  const { hasCamera, isWaiting, takeTurn } = useCameraTurn(isUrgent);
  const isInFront = useSyncExternalStore(subscribeToAppState, () => AppState.currentState !== 'background');
  const camera = useRef<CameraHandle>(null);
  const [status, setStatus] = useState<CameraStatus>('starting');
  const [attempt, setAttempt] = useState(0);
  const [judge] = useState(createScanJudge);
  const [notice, showNotice] = usePassingNotice();
  const isFruitless = useIsFruitless(isScanning && hasCamera && status === 'ready' && !notice && !isBusy);

  async function takePhoto(): Promise<string | null> {
    try {
      return (await camera.current?.takePhoto()) ?? null;
    } catch (cause) {
      throw new Error('The camera could not take the photo. Try again.', { cause });
    }
  }

  const scanListener: ScanListener = {
    onFound(codes) {
      const verdict = judge(codes);
      if (verdict?.ok) onCapture(takePhoto, verdict.value);
      else if (verdict) showNotice(verdict.message);
    },
    onError: () => showNotice('Scanning is not working. Take a photo and type the digits.'),
  };

  const sourceButtons = <SourceButtons sources={otherSources} isBusy={isBusy} />;
  if (isWaiting) {
    return (
      <View style={styles.parts}>
        <Button label="Open camera" icon="camera" variant="tinted" onPress={takeTurn} />
        {sourceButtons}
      </View>
    );
  }

  const hasProblem = status !== 'starting' && status !== 'ready';
  return (
    <View style={styles.parts}>
      {/* The camera stays mounted behind a notice, to learn when permission has been given. */}
      <View style={hasProblem ? styles.hidden : [styles.frame, { height }]}>
        {hasCamera ? (
          <CameraView
            key={attempt}
            ref={camera}
            isActive={isInFront}
            onStatus={setStatus}
            scanListener={isScanning ? scanListener : undefined}
          />
        ) : null}
        {status === 'starting' ? (
          <ActivityIndicator aria-label="Starting the camera" color={colors.onViewfinder} />
        ) : null}
        {status === 'ready' && isScanning ? <ScanTarget /> : null}
        {notice ? (
          <Text role="alert" variant="subhead" color="surface" isCentered style={styles.notice}>
            {notice}
          </Text>
        ) : null}
        {isFruitless ? (
          <Text role="alert" variant="subhead" color="onViewfinder" isCentered style={[styles.notice, styles.advice]}>
            {NOTHING_SCANNED}
          </Text>
        ) : null}
        {hasProblem ? null : (
          <CameraControls
            sources={otherSources}
            isReady={status === 'ready'}
            isBusy={isBusy}
            onPress={() => onCapture(takePhoto)}
          />
        )}
      </View>
      {hasProblem ? sourceButtons : null}
      {hasProblem ? (
        <CameraNotice problem={status} isScanning={isScanning} onRetry={() => setAttempt(attempt + 1)} />
      ) : null}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  parts: { gap: spacing.md },
  frame: {
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.group,
    backgroundColor: colors.viewfinder,
  },
  hidden: { display: 'none' },
  notice: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: colors.red,
  },
  advice: { backgroundColor: colors.viewfinder },
}));
