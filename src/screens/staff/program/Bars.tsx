import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';
import { spacing } from '../../../components/theme/theme';
import { type ColorName, useTheme } from '../../../components/theme/useTheme';
import { Text } from '../../../components/ui/Text';
import { axisTop } from './chartDays';

const HEIGHT = 96;
const BAR_SHARE = 0.72;
/** So that a day with little is not taken for a day with nothing. */
const SHORTEST_BAR = 2;

type BarsProps = {
  title: string;
  values: number[];
  chosen: number;
  color: ColorName;
  format: (value: number) => string;
};

/** One series, with the chosen day picked out. Its scale is written over it. */
export function Bars({ title, values, chosen, color, format }: BarsProps): ReactElement {
  const { colors } = useTheme();
  const top = axisTop(Math.max(...values));
  const across = (days: number): string => `${(100 * days) / values.length}%`;
  return (
    <View style={styles.series}>
      <View style={styles.caption}>
        <Text variant="footnote" color={color} isBold>
          {title}
        </Text>
        <Text variant="footnote" color="secondaryInk" isTabular>
          {`0 to ${format(top)}`}
        </Text>
      </View>
      <Svg width="100%" height={HEIGHT}>
        <Rect x={across(chosen)} width={across(1)} height={HEIGHT} fill={colors.pressed} />
        {[0.5, HEIGHT / 2, HEIGHT - 0.5].map((y) => (
          <Line key={y} x1="0" x2="100%" y1={y} y2={y} stroke={colors.separator} />
        ))}
        {values.map((value, index) => {
          const height = value > 0 ? Math.max((HEIGHT * value) / top, SHORTEST_BAR) : 0;
          return (
            <Rect
              key={index}
              x={across(index + (1 - BAR_SHARE) / 2)}
              y={HEIGHT - height}
              width={across(BAR_SHARE)}
              height={height}
              rx={2}
              fill={colors[index === chosen ? 'ink' : color]}
            />
          );
        })}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  series: { gap: spacing.xs },
  caption: { flexDirection: 'row', justifyContent: 'space-between' },
});
