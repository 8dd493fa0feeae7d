import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { deviceToday } from '../../utils/device/deviceDate';
import { type CalendarDate, daysBetween, formatDate } from '../../utils/domain/calendarDate';
import { pressOnSpace } from '../accessibility/pressOnSpace';
import { PRESSED_OPACITY, radius, sizes, spacing } from '../theme/theme';
import { themedStyles } from '../theme/useTheme';
import { Text } from '../ui/Text';
import { DateField } from './DateField';
import type { DateFieldProps } from './dateFieldProps';

type DayPickerProps = DateFieldProps & {
  /** The likely answers, each one tap away. Any other day comes from the date picker. */
  days: CalendarDate[];
};

const NEAR_DAYS: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today' };
const WEEKDAYS = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];

function dayName(date: CalendarDate): string | undefined {
  return NEAR_DAYS[daysBetween(deviceToday(), date)] ?? WEEKDAYS[new Date(date).getUTCDay()];
}

export function DayPicker({ days, ...field }: DayPickerProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.picker}>
      <DateField {...field} />
      <View role="radiogroup" aria-label="Likely days" style={styles.days}>
        {days.map((day) => {
          const isChosen = day === field.value;
          const [monthAndDay] = formatDate(day).split(',');
          const choose = (): void => field.onChange(day);
          return (
            <Pressable
              key={day}
              role="radio"
              aria-checked={isChosen}
              aria-label={`${dayName(day)} ${monthAndDay}`}
              onPress={choose}
              {...pressOnSpace(choose)}
              style={({ pressed }) => [styles.day, isChosen && styles.chosen, pressed && styles.pressed]}
            >
              <Text variant="footnote" color={isChosen ? 'tint' : 'secondaryInk'} maxFontSizeMultiplier={1.3}>
                {dayName(day)}
              </Text>
              <Text variant="subhead" isBold isTabular isCentered color="tint">
                {monthAndDay}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  picker: { gap: spacing.sm },
  days: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  day: {
    flex: 1,
    minWidth: 64,
    minHeight: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xs / 2,
    borderRadius: radius.group,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  chosen: { borderColor: colors.tint, backgroundColor: colors.tintWash },
  pressed: { opacity: PRESSED_OPACITY },
}));
