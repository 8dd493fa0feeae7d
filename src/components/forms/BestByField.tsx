import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { addDays, type CalendarDate } from '../../utils/domain/calendarDate';
import type { ProgramTerms } from '../../utils/domain/schemas/program';
import { checkEligibility, type Eligibility } from '../../utils/domain/submissions/eligibility';
import { useAnnouncement } from '../accessibility/useAnnouncement';
import { radius, spacing, tones } from '../theme/theme';
import { useTheme } from '../theme/useTheme';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { DayPicker } from './DayPicker';

const MOST_DAYS_OFFERED = 8;

type BestByFieldProps = {
  /** A claim's purchase date, or the day when a Shelfie is first sent. */
  seenOn: CalendarDate;
  program: ProgramTerms;
  value: CalendarDate | null;
  onChange: (date: CalendarDate | null) => void;
  error?: string;
};

function EligibilityNote({ isEligible, message }: Eligibility): ReactElement {
  const { colors } = useTheme();
  const { ink, wash } = tones[isEligible ? 'green' : 'red'];
  useAnnouncement(message);
  return (
    <View role="alert" style={[styles.note, { backgroundColor: colors[wash] }]}>
      <Icon name={isEligible ? 'check-circle' : 'x-circle'} color={ink} />
      <Text variant="subhead" isBold color={ink} style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

/** No day is chosen in advance: the answer has to come from the package. */
export function BestByField({ seenOn, program, ...field }: BestByFieldProps): ReactElement {
  const length = Math.min(program.eligibilityDays + 1, MOST_DAYS_OFFERED);
  return (
    <View style={styles.field}>
      <DayPicker label="Best-by date" days={Array.from({ length }, (_, days) => addDays(seenOn, days))} {...field} />
      {field.value ? <EligibilityNote {...checkEligibility(seenOn, field.value, program)} /> : null}
      <Text variant="footnote" color="secondaryInk">
        Sell-by and use-by dates count as best-by.
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.group,
  },
  message: { flex: 1 },
});
