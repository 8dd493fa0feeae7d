import type { ReactElement, Ref } from 'react';
import { View } from 'react-native';
import { radius, spacing } from '../theme/theme';
import { themedStyles } from '../theme/useTheme';
import { Text } from '../ui/Text';

type ProgressBarProps = {
  label: string;
  /** Beside the label, such as "40%". */
  detail: string;
  /** How full each part of the bar is, from 0 to 1. */
  segments: number[];
  /** Says more than the label, for someone who arrives here by ear. */
  accessibilityLabel?: string;
  ref?: Ref<View>;
};

export function ProgressBar({
  label,
  detail,
  segments,
  accessibilityLabel = label,
  ref,
}: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const percent = Math.round((100 * segments.reduce((sum, fraction) => sum + fraction, 0)) / segments.length);
  return (
    <View
      ref={ref}
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      aria-valuetext={detail}
      style={styles.progress}
    >
      <View style={styles.caption}>
        <Text variant="subhead" isBold>
          {label}
        </Text>
        <Text variant="subhead" color="secondaryInk" isTabular>
          {detail}
        </Text>
      </View>
      <View style={styles.bar}>
        {segments.map((fraction, place) => (
          <View key={place} style={styles.track}>
            <View style={[styles.fill, { width: `${fraction * 100}%` }]} />
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  progress: { gap: spacing.sm, marginBottom: spacing.xs },
  caption: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.md },
  bar: { flexDirection: 'row', gap: spacing.xs },
  track: { flex: 1, height: 6, borderRadius: radius.round, backgroundColor: colors.separator, overflow: 'hidden' },
  fill: { height: '100%', backgroundColor: colors.tint },
}));
