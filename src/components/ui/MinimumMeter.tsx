import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatCents } from '../../utils/domain/money';
import { radius, spacing } from '../theme/theme';
import { themedStyles } from '../theme/useTheme';
import { Text } from './Text';

/** How far a balance is from the minimum withdrawal. */
export function MinimumMeter({ cents, minimumCents }: { cents: number; minimumCents: number }): ReactElement {
  const styles = useStyles();
  const missingCents = Math.max(0, minimumCents - cents);
  return (
    <View style={styles.meter}>
      <View style={styles.track}>
        <View style={[styles.fill, { flex: cents }]} />
        <View style={{ flex: missingCents }} />
      </View>
      <View accessible style={styles.legend}>
        <Text variant="subhead" isBold isTabular>
          {missingCents > 0 ? `${formatCents(missingCents)} to go` : 'Enough to withdraw'}
        </Text>
        <Text variant="subhead" color="secondaryInk" isTabular>
          Minimum {formatCents(minimumCents)}
        </Text>
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  meter: { gap: spacing.sm },
  track: { flexDirection: 'row', height: 6, backgroundColor: colors.pressed, borderRadius: radius.round },
  fill: { backgroundColor: colors.tint, borderRadius: radius.round },
  legend: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.sm },
}));
