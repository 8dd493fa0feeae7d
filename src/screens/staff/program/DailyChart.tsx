import { type ReactElement, useState } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import { spacing } from '../../../components/theme/theme';
import { Button } from '../../../components/ui/Button';
import { Group } from '../../../components/ui/Group';
import { FactRow } from '../../../components/ui/Row';
import { Text } from '../../../components/ui/Text';
import { formatDate } from '../../../utils/domain/calendarDate';
import { formatCents } from '../../../utils/domain/money/money';
import type { DayFigures, Figures } from '../../../utils/domain/schemas/figures';
import { countOf, groupThousands } from '../../../utils/domain/wording/wording';
import { Bars } from './Bars';
import { chartDays } from './chartDays';

const MOST_DAYS = { narrow: 35, wide: 120 };
const FOOTNOTE = 'By the day of sending. Spend is what pending and approved submissions earn.';

function describe({ claims, shelfies, spendCents }: Omit<DayFigures, 'date'>): string {
  const sent = [countOf(claims, 'claim'), ...(shelfies > 0 ? [countOf(shelfies, 'Shelfie')] : [])];
  return [...sent, formatCents(spendCents)].join(', ');
}

function summarise(days: DayFigures[]): string {
  const total = (field: Exclude<keyof DayFigures, 'date'>): number => days.reduce((sum, day) => sum + day[field], 0);
  const all = describe({ claims: total('claims'), shelfies: total('shelfies'), spendCents: total('spendCents') });
  const dearest = days.reduce((most, day) => (day.spendCents >= most.spendCents ? day : most));
  const peak = `Spend was highest on ${formatDate(dearest.date)}, at ${formatCents(dearest.spendCents)}.`;
  return `Chart of ${countOf(days.length, 'day')}: ${all}. ${dearest.spendCents > 0 ? peak : ''}`.trim();
}

function Chart({ days }: { days: DayFigures[] }): ReactElement {
  const [width, setWidth] = useState(1);
  const [chosenDate, setChosenDate] = useState<string>();
  const [first, last] = [days[0], days.at(-1)] as [DayFigures, DayFigures];
  const day = days.find(({ date }) => date === chosenDate) ?? last;
  const chosen = days.indexOf(day);
  const chooseAt = (x: number): void => setChosenDate(days[Math.floor((days.length * x) / width)]?.date);
  const follow = ({ nativeEvent }: GestureResponderEvent): void => chooseAt(nativeEvent.locationX);
  return (
    <>
      <Text isTabular>
        <Text isBold>{formatDate(day.date)}</Text>
        {`: ${describe(day)}`}
      </Text>
      <View
        accessible
        role="img"
        aria-label={summarise(days)}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderGrant={follow}
        onResponderMove={follow}
        onPointerMove={({ nativeEvent }) => chooseAt(nativeEvent.offsetX)}
        style={styles.plot}
      >
        <Bars
          title="Claims"
          values={days.map(({ claims }) => claims)}
          chosen={chosen}
          color="tint"
          format={groupThousands}
        />
        <Bars
          title="Spend"
          values={days.map(({ spendCents }) => spendCents)}
          chosen={chosen}
          color="green"
          format={formatCents}
        />
        <View style={styles.dates}>
          {[first, last].map(({ date }) => (
            <Text key={date} variant="footnote" color="secondaryInk">
              {formatDate(date)}
            </Text>
          ))}
        </View>
      </View>
    </>
  );
}

/** The list holds every day, for a keyboard, a screen reader, and the days that the chart has no room for. */
export function DailyChart({ figures, isWide }: { figures: Figures; isWide: boolean }): ReactElement {
  const [isList, setIsList] = useState(false);
  const toggle = (
    <Button label={isList ? 'Show chart' : 'Show list'} variant="plain" onPress={() => setIsList(!isList)} />
  );
  return (
    <Group title="By day" action={toggle} footnote={FOOTNOTE} isPadded={!isList}>
      {isList ? (
        [...figures.days]
          .reverse()
          .map((day) => <FactRow key={day.date} label={formatDate(day.date)} value={describe(day)} />)
      ) : (
        <Chart days={chartDays(figures, MOST_DAYS[isWide ? 'wide' : 'narrow'])} />
      )}
    </Group>
  );
}

const styles = StyleSheet.create({
  // So that a touch is measured from the plot's edge, and not from a bar's.
  plot: { gap: spacing.sm, pointerEvents: 'box-only' },
  dates: { flexDirection: 'row', justifyContent: 'space-between' },
});
