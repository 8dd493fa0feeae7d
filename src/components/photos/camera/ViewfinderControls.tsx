import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable, View } from 'react-native';
import { PRESSED_OPACITY, radius, spacing } from '../../theme/theme';
import { themedStyles, useTheme } from '../../theme/useTheme';
import { Icon } from '../../ui/Icon';

const SHUTTER_SIDE = 68;
const CORNER_SIDE = 28;
const STROKE = 4;

type ShutterProps = { isReady: boolean; isBusy: boolean; onPress: () => void };

export function Shutter({ isReady, isBusy, onPress }: ShutterProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      aria-label="Take photo"
      aria-busy={isBusy}
      disabled={!isReady || isBusy}
      onPress={onPress}
      style={({ pressed }) => [styles.shutter, (pressed || !isReady) && styles.dimmed]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors.surface} />
      ) : (
        <Icon name="camera" size={26} color="surface" />
      )}
    </Pressable>
  );
}

/** Four corners that show where to hold a barcode. */
export function ScanTarget(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.target}>
      <View style={[styles.corner, { top: 0, left: 0 }]} />
      <View style={[styles.corner, { top: 0, right: 0, transform: [{ rotate: '90deg' }] }]} />
      <View style={[styles.corner, { bottom: 0, right: 0, transform: [{ rotate: '180deg' }] }]} />
      <View style={[styles.corner, { bottom: 0, left: 0, transform: [{ rotate: '270deg' }] }]} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  shutter: {
    position: 'absolute',
    bottom: spacing.md,
    alignSelf: 'center',
    width: SHUTTER_SIDE,
    height: SHUTTER_SIDE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: STROKE,
    borderRadius: radius.round,
    borderColor: colors.onViewfinder,
    backgroundColor: colors.tint,
  },
  dimmed: { opacity: PRESSED_OPACITY },
  target: { position: 'absolute', top: '20%', bottom: '30%', left: '14%', right: '14%', pointerEvents: 'none' },
  corner: {
    position: 'absolute',
    width: CORNER_SIDE,
    height: CORNER_SIDE,
    borderTopWidth: STROKE,
    borderLeftWidth: STROKE,
    borderTopLeftRadius: radius.group,
    borderColor: colors.onViewfinder,
  },
}));
