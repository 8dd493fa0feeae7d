import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatCents } from '../../utils/domain/money/money';
import { radius, spacing } from '../theme/theme';
import { themedStyles } from '../theme/useTheme';
import { FoodSpread } from '../ui/Food';
import { Text } from '../ui/Text';
import { LargeAmount, useAmountFit } from './LargeAmount';

const DRAWING_SIZE = 60;

type BalanceProps = {
  availableCents: number;
  pendingCents: number;
  /** The way to the next withdrawal: what the meter fills up to, and the words under it. */
  goal: { cents: number; message: string } | null;
};

/** The top of a Group: the balance, set large on a yellow sticker. Pending rewards are the meter's paler part. */
export function Balance({ availableCents, pendingCents, goal }: BalanceProps): ReactElement {
  const styles = useStyles();
  const hasRoom = useAmountFit(availableCents).spareWidth >= 1.8 * DRAWING_SIZE;
  const missingCents = Math.max(0, (goal?.cents ?? 0) - availableCents);
  const comingCents = Math.min(pendingCents, missingCents);
  return (
    <View style={styles.sticker}>
      <View style={styles.top}>
        <View accessible testID="available-balance" style={styles.amount}>
          <Text variant="subhead" color="onSticker" isBold>
            Available
          </Text>
          <LargeAmount cents={availableCents} color="onSticker" />
        </View>
        {hasRoom ? <FoodSpread kinds={['milk', 'fruit']} size={DRAWING_SIZE} /> : null}
      </View>
      {goal ? (
        <View style={styles.track}>
          <View style={[styles.earned, { flex: availableCents }]} />
          <View style={[styles.coming, { flex: comingCents }]} />
          <View style={{ flex: missingCents - comingCents }} />
        </View>
      ) : null}
      <View style={styles.legend}>
        {goal ? (
          <Text variant="subhead" color="onSticker" isBold>
            {goal.message}
          </Text>
        ) : null}
        <Text testID="pending-balance" variant="subhead" color="onSticker">
          {formatCents(pendingCents)} pending
        </Text>
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  // It covers the separator of the row below.
  sticker: { zIndex: 1, marginBottom: -1, gap: spacing.sm, padding: spacing.lg, backgroundColor: colors.sticker },
  top: { flexDirection: 'row', alignItems: 'center' },
  amount: { flex: 1 },
  track: {
    flexDirection: 'row',
    height: 10,
    backgroundColor: colors.stickerTrack,
    borderRadius: radius.round,
    overflow: 'hidden',
  },
  earned: { backgroundColor: colors.onSticker },
  coming: { backgroundColor: colors.stickerPending },
  legend: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.sm },
}));
