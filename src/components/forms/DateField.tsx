import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactElement, useState } from 'react';
import { Keyboard, Platform, Pressable, StyleSheet } from 'react-native';
import { deviceDateAt, deviceNoonOn, deviceToday } from '../../utils/device/deviceDate';
import { formatDate } from '../../utils/domain/calendarDate';
import { Dialog } from '../feedback/Dialog';
import { PRESSED_OPACITY, spacing } from '../theme/theme';
import { useTheme } from '../theme/useTheme';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import type { DateFieldProps } from './dateFieldProps';
import { Field, useFieldBox } from './Field';

export function DateField({ label, value, onChange, maximumDate, error }: DateFieldProps): ReactElement {
  const { colors } = useTheme();
  const box = useFieldBox({ hasError: Boolean(error) });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [marked, setMarked] = useState(() => new Date());
  const text = value ? formatDate(value) : 'Choose a date';
  const latest = maximumDate ? deviceNoonOn(maximumDate) : undefined;

  function open(): void {
    Keyboard.dismiss();
    const day = value ?? deviceToday();
    const start = deviceNoonOn(maximumDate && day > maximumDate ? maximumDate : day);
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open({
        value: start,
        maximumDate: latest,
        onValueChange: (_, date) => onChange(deviceDateAt(date)),
      });
    } else {
      setMarked(start);
      setIsSheetOpen(true);
    }
  }

  return (
    <Field label={label} error={error}>
      <Pressable
        role="button"
        aria-label={label}
        aria-valuetext={text}
        accessibilityHint={error}
        onPress={open}
        style={({ pressed }) => [box, pressed && styles.pressed]}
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
            maximumDate={latest}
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
