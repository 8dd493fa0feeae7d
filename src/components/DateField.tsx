import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactElement, useState } from 'react';
import { Keyboard, Platform, Pressable, StyleSheet } from 'react-native';
import { deviceDateAt, deviceNoonOn, deviceToday } from '../utils/deviceDate';
import { type CalendarDate, formatDate } from '../utils/domain/calendarDate';
import { Dialog } from './Dialog';
import type { DateFieldProps } from './dateFieldProps';
import { Field, fieldBox } from './Field';
import { Icon } from './Icon';
import { Text } from './Text';
import { colors, PRESSED_OPACITY, spacing } from './theme';

function withinLimits(date: CalendarDate, minimumDate = date, maximumDate?: CalendarDate): CalendarDate {
  if (maximumDate && date > maximumDate) return maximumDate;
  return date < minimumDate ? minimumDate : date;
}

export function DateField(props: DateFieldProps): ReactElement {
  const { label, value, onChange, minimumDate, maximumDate, hint, error } = props;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [marked, setMarked] = useState(() => new Date());
  const text = value ? formatDate(value) : 'Choose a date';
  const limits = {
    minimumDate: minimumDate ? deviceNoonOn(minimumDate) : undefined,
    maximumDate: maximumDate ? deviceNoonOn(maximumDate) : undefined,
  };

  function open(): void {
    Keyboard.dismiss();
    const start = deviceNoonOn(withinLimits(value ?? deviceToday(), minimumDate, maximumDate));
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open({ ...limits, value: start, onValueChange: (_, date) => onChange(deviceDateAt(date)) });
    } else {
      setMarked(start);
      setIsSheetOpen(true);
    }
  }

  return (
    <Field label={label} hint={hint} error={error}>
      <Pressable
        role="button"
        aria-label={label}
        aria-valuetext={text}
        accessibilityHint={error ?? hint}
        onPress={open}
        style={({ pressed }) => [fieldBox({ hasError: Boolean(error) }), pressed && styles.pressed]}
      >
        <Text color={value ? 'ink' : 'secondaryInk'} style={styles.value}>
          {text}
        </Text>
        <Icon name="calendar" color="tint" />
      </Pressable>
      {/* iOS reports nothing for a tap on the day already marked, so without Done today could not be chosen. */}
      {Platform.OS === 'ios' ? (
        <Dialog
          title={label}
          isVisible={isSheetOpen}
          confirmLabel="Done"
          onConfirm={() => {
            setIsSheetOpen(false);
            onChange(deviceDateAt(marked));
          }}
          onCancel={() => setIsSheetOpen(false)}
        >
          <DateTimePicker
            {...limits}
            value={marked}
            display="inline"
            accentColor={colors.tint}
            onValueChange={(_, date) => setMarked(date)}
            style={styles.calendar}
          />
        </Dialog>
      ) : null}
    </Field>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1, paddingVertical: spacing.md },
  calendar: { alignSelf: 'center' },
  pressed: { opacity: PRESSED_OPACITY },
});
