import { type CSSProperties, type ReactElement, useId, useState } from 'react';
import { View } from 'react-native';
import type { CalendarDate } from '../../utils/domain/calendarDate';
import { sizes, typography } from '../theme/theme';
import { useTheme } from '../theme/useTheme';
import type { DateFieldProps } from './dateFieldProps';
import { Field, useFieldBox } from './Field';

// Without a maximum, a browser lets the year run to six digits.
const LAST_DATE = '9999-12-31';

/** A browser reports the year 2027 as 0002, 0020 and 0202 on the way. */
function completeDate(typed: string): CalendarDate | null {
  return /^[1-9]\d{3}-/.test(typed) ? typed : null;
}

export function DateField({ label, value, onChange, maximumDate = LAST_DATE, error }: DateFieldProps): ReactElement {
  const { colors } = useTheme();
  const [typed, setTyped] = useState('');
  const [isFocused, setIsFocused] = useState(false);
  const box = useFieldBox({ hasError: Boolean(error), isFocused });
  const messageId = useId();
  return (
    <Field label={label} error={error} messageId={messageId}>
      <View style={box}>
        <input
          type="date"
          aria-label={label}
          aria-invalid={Boolean(error)}
          aria-describedby={error ? messageId : undefined}
          value={value ?? (completeDate(typed) ? '' : typed)}
          max={maximumDate}
          onChange={({ target }) => {
            setTyped(target.value);
            onChange(completeDate(target.value));
          }}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={{ ...inputStyle, color: value ? colors.ink : colors.secondaryInk }}
        />
      </View>
    </Field>
  );
}

const inputStyle: CSSProperties = {
  flex: 1,
  minWidth: 0,
  height: sizes.control - 2,
  padding: 0,
  border: 0,
  outline: 0,
  background: 'none',
  // What react-native-web sets for all other text.
  fontFamily: '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif',
  fontSize: typography.body.fontSize,
};
