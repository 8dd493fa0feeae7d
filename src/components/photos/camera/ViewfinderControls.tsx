import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable, View } from 'react-native';
import { PRESSED_OPACITY, radius, sizes, spacing } from '../../theme/theme';
import { themedStyles, useTheme } from '../../theme/useTheme';
import { Button } from '../../ui/Button';
import { Icon, type IconName } from '../../ui/Icon';
import { Text } from '../../ui/Text';

const SHUTTER_SIDE = 68;
const CORNER_SIDE = 28;
const STROKE = 4;

type ShutterProps = { isReady: boolean; isBusy: boolean; onPress: () => void };

function Shutter({ isReady, isBusy, onPress }: ShutterProps): ReactElement {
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

/** A way to a photo other than the camera. */
export type OtherSource = { label: string; shortLabel: string; icon: IconName; onPress: () => void };

type SourcesProps = { sources: OtherSource[]; isBusy: boolean };

function BesideShutter({ source, isBusy }: { source: OtherSource | undefined; isBusy: boolean }): ReactElement {
  const styles = useStyles();
  if (!source) return <View style={styles.place} />;
  return (
    <Pressable
      role="button"
      aria-label={source.label}
      disabled={isBusy}
      onPress={() => source.onPress()}
      style={({ pressed }) => [styles.place, styles.source, pressed && styles.dimmed]}
    >
      <Icon name={source.icon} color="tint" />
      <Text variant="footnote" color="tint" maxFontSizeMultiplier={1.4}>
        {source.shortLabel}
      </Text>
    </Pressable>
  );
}

/** Along the foot of the picture, as in a phone's own camera: whoever can see the shutter can see the other ways. */
export function CameraControls({ sources, ...shutter }: SourcesProps & ShutterProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.controls}>
      <BesideShutter source={sources[0]} isBusy={shutter.isBusy} />
      <Shutter {...shutter} />
      <BesideShutter source={sources[1]} isBusy={shutter.isBusy} />
    </View>
  );
}

/** The other ways, where there is no picture. */
export function SourceButtons({ sources, isBusy }: SourcesProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.buttons}>
      {sources.map(({ label, shortLabel, ...source }) => (
        <Button
          {...source}
          key={label}
          label={sources.length > 1 ? shortLabel : label}
          accessibilityLabel={label}
          variant="tinted"
          disabled={isBusy}
          style={styles.button}
        />
      ))}
    </View>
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
  controls: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-evenly',
    pointerEvents: 'box-none',
  },
  place: { width: '29%', maxWidth: 72, pointerEvents: 'none' },
  source: {
    minHeight: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tile,
    backgroundColor: colors.tintWash,
    pointerEvents: 'auto',
  },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, flexShrink: 1 },
  shutter: {
    width: '36%',
    maxWidth: SHUTTER_SIDE,
    aspectRatio: 1,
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
