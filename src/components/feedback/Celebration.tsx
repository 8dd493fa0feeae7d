import { type ReactElement, useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Easing, Platform, View } from 'react-native';
import { feelSuccess } from '../../utils/device/haptics';
import type { FoodKind } from '../../utils/format/foodKinds';
import { useAnnouncement } from '../accessibility/useAnnouncement';
import { radius, spacing } from '../theme/theme';
import { themedStyles } from '../theme/useTheme';
import { Food } from '../ui/Food';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

const BURST_MS = 700;

/** Where each drawing comes to rest, from the middle of the seal. */
const BURST: { kind: FoodKind; x: number; y: number; turn: number }[] = [
  { kind: 'bread', x: -112, y: 8, turn: -18 },
  { kind: 'fruit', x: -62, y: -6, turn: -10 },
  { kind: 'milk', x: 62, y: -6, turn: 12 },
  { kind: 'vegetable', x: 112, y: 8, turn: 20 },
];

/** Runs from 0 to 1 once, or starts at 1 for someone who has asked the system for less motion. */
function useBurst(): Animated.Value {
  const [progress] = useState(() => new Animated.Value(0));
  useEffect(() => {
    feelSuccess();
    const burst = Animated.timing(progress, {
      toValue: 1,
      duration: BURST_MS,
      easing: Easing.out(Easing.back(2)),
      useNativeDriver: Platform.OS !== 'web',
    });
    AccessibilityInfo.isReduceMotionEnabled().then((isReduced) => (isReduced ? progress.setValue(1) : burst.start()));
    return () => burst.stop();
  }, [progress]);
  return progress;
}

/** Good news that has just happened, at the top of its screen. It is felt and heard once, and blocks nothing. */
export function Celebration({ title, message }: { title: string; message: string }): ReactElement {
  const styles = useStyles();
  const progress = useBurst();
  const upTo = (end: number): Animated.AnimatedNode => Animated.multiply(progress, end);
  useAnnouncement(`${title}. ${message}`);
  return (
    <View role="alert" testID="celebration" style={styles.card}>
      <View style={styles.stage}>
        {BURST.map(({ kind, x, y, turn }) => {
          const rotate = progress.interpolate({ inputRange: [0, 1], outputRange: ['0deg', `${turn}deg`] });
          const transform = [{ translateX: upTo(x) }, { translateY: upTo(y) }, { rotate }, { scale: progress }];
          return (
            <Animated.View key={kind} style={[styles.flying, { transform }]}>
              <Food kind={kind} size={48} />
            </Animated.View>
          );
        })}
        <Animated.View style={[styles.seal, { transform: [{ scale: progress }] }]}>
          <Icon name="check" size={34} color="sticker" />
        </Animated.View>
      </View>
      <Text variant="title" color="onSticker" isCentered>
        {title}
      </Text>
      <Text variant="subhead" color="onSticker" isCentered>
        {message}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    gap: spacing.xs,
    padding: spacing.lg,
    backgroundColor: colors.sticker,
    borderRadius: radius.sheet,
    overflow: 'hidden',
  },
  stage: { height: 68, alignItems: 'center', justifyContent: 'center' },
  flying: { position: 'absolute' },
  seal: {
    width: 60,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.onSticker,
    borderRadius: radius.round,
  },
}));
