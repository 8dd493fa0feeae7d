import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { useIsTextLarge } from '../../components/accessibility/useIsTextLarge';
import { radius, spacing } from '../../components/theme/theme';
import { themedStyles } from '../../components/theme/useTheme';
import { Icon } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { useGetRescuedQuery } from '../../store/api/progressApi';
import type { CalendarDate } from '../../utils/domain/calendarDate';
import { formatCents } from '../../utils/domain/money/money';
import { daysLeft, programPhase } from '../../utils/domain/programWindow';
import type { User } from '../../utils/domain/schemas/account';
import type { Program } from '../../utils/domain/schemas/program';
import { countOf } from '../../utils/domain/wording/wording';
import { qualifyingDates } from '../../utils/format/help';

type TileProps = { label: string; value: string; detail: string; onPress: () => void };

function Tile({ label, value, detail, onPress }: TileProps): ReactElement {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      aria-label={`${label}: ${value}, ${detail}`}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.tile, pressed && styles.pressed]}
    >
      <View style={styles.label}>
        <Text variant="footnote" color="secondaryInk" isBold style={styles.labelText}>
          {label}
        </Text>
        <Icon name="chevron-right" size={16} color="secondaryInk" />
      </View>
      <Text variant="heading">{value}</Text>
      <Text variant="footnote" color="secondaryInk">
        {detail}
      </Text>
    </Pressable>
  );
}

function RescuedTile({ onPress }: { onPress: () => void }): ReactNode {
  const { data } = useGetRescuedQuery();
  if (!data) return null;
  const detail = `${formatCents(data.earnedCents)} earned so far`;
  return <Tile label="Food you rescued" value={countOf(data.items, 'item')} detail={detail} onPress={onPress} />;
}

type HomeTilesProps = {
  user: User;
  program: Program | null;
  today: CalendarDate;
  onOpenHelp: () => void;
  onOpenHistory: () => void;
};

/** What to look for today, and what it has all come to. */
export function HomeTiles({ user, program, today, onOpenHelp, onOpenHistory }: HomeTilesProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.tiles, !useIsTextLarge() && styles.sideBySide]}>
      {program && programPhase(program, today) === 'open' ? (
        <Tile
          label="Qualifies today"
          value={`Best by\n${qualifyingDates(program, today)}`}
          detail={`Program: ${countOf(daysLeft(program, today), 'day')} left`}
          onPress={onOpenHelp}
        />
      ) : null}
      {/* An approval changes the balance or the advance, so the figures are asked for again at each new one. */}
      <RescuedTile key={user.availableCents - (user.advance?.amountCents ?? 0)} onPress={onOpenHistory} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  tiles: { gap: spacing.md },
  sideBySide: { flexDirection: 'row' },
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    gap: 2,
    padding: spacing.md,
    backgroundColor: colors.surface,
    borderRadius: radius.group,
  },
  pressed: { backgroundColor: colors.pressed },
  label: { flexDirection: 'row', alignItems: 'center' },
  labelText: { flexGrow: 1, flexShrink: 1 },
}));
