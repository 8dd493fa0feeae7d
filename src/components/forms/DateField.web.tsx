import { type CSSProperties, type ReactElement, useId, useState } from 'react';
import { View } from 'react-native';
import type { CalendarDate } from '../../utils/domain/calendarDate';
import { useIsTextLarge } from '../accessibility/useIsTextLarge';
import { sizes, spacing, typography } from '../theme/theme';
import { themedStyles, useTheme } from '../theme/useTheme';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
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
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  const [typed, setTyped] = useState('');
  const [isFocused, setIsFocused] = useState(false);
  const [hasBegunTyping, setHasBegunTyping] = useState(false);
  const isEmpty = !value && !hasBegunTyping;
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
          onBlur={() => {
            setIsFocused(false);
            setHasBegunTyping(false);
          }}
          onKeyDown={({ key }) => key !== 'Tab' && setHasBegunTyping(true)}
          onClick={({ currentTarget }) => isEmpty && currentTarget.showPicker?.()}
          style={{ ...inputStyle, color: value ? colors.ink : colors.secondaryInk }}
        />
        {/* Safari draws today's date in an empty field, so the field's own text is covered. */}
        {isEmpty ? (
          <View aria-hidden style={styles.cover}>
            <Text color="secondaryInk" numberOfLines={1} style={styles.prompt}>
              Choose a date
            </Text>
            {isTextLarge ? null : <Icon name="calendar" color="tint" />}
          </View>
        ) : null}
      </View>
    </Field>
  );
}

const useStyles = themedStyles((colors) => ({
  cover: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: spacing.lg - 1,
    right: spacing.lg - 1,
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
  prompt: { flex: 1 },
}));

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
