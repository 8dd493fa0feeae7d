import type { ReactElement } from 'react';
import { Linking, Platform, View } from 'react-native';
import { radius, spacing } from '../../theme/theme';
import { themedStyles } from '../../theme/useTheme';
import { Button } from '../../ui/Button';
import { IconTile } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import type { CameraProblem } from './cameraViewProps';

type CameraNoticeProps = { problem: CameraProblem; isScanning: boolean; onRetry: () => void };

// A page cannot open the browser's settings.
const CAN_OPEN_SETTINGS = Platform.OS !== 'web';

const WORDING: Record<CameraProblem, { title: string; advice: string }> = {
  denied: {
    title: 'Camera access is off',
    advice: `Allow the camera in ${CAN_OPEN_SETTINGS ? 'Settings' : "your browser's settings for this site"}, or choose`,
  },
  absent: { title: 'No camera available', advice: 'You can choose' },
  busy: { title: 'The camera is busy', advice: 'End any video call or close the app that is using it, or choose' },
  failed: { title: 'The camera stopped', advice: 'Close any other app that is using it and try again, or choose' },
};

/** Why there is no viewfinder, and what to do instead. */
export function CameraNotice({ problem, isScanning, onRetry }: CameraNoticeProps): ReactElement {
  const styles = useStyles();
  const { title, advice } = WORDING[problem];
  return (
    <View aria-live="polite" style={styles.notice}>
      <IconTile name="camera-off" tone="grey" size={48} />
      <Text variant="headline" isCentered>
        {title}
      </Text>
      <Text variant="subhead" color="secondaryInk" isCentered>
        {advice} a photo from your library{isScanning ? ' and type the digits under the barcode' : ''}.
      </Text>
      {problem === 'denied' && CAN_OPEN_SETTINGS ? (
        <Button label="Open settings" variant="plain" onPress={() => Linking.openSettings()} />
      ) : (
        <Button label="Try the camera again" variant="plain" onPress={onRetry} />
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  notice: {
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
    paddingBottom: spacing.md,
    borderRadius: radius.group,
    backgroundColor: colors.surface,
  },
}));
