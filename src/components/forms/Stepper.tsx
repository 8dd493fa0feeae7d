import { type ReactElement, useState } from 'react';
import { Pressable, View } from 'react-native';
import { useAnnouncement } from '../accessibility/useAnnouncement';
import { PRESSED_OPACITY, radius, sizes, spacing, tones } from '../theme/theme';
import { themedStyles } from '../theme/useTheme';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Field } from './Field';

type StepProps = { icon: IconName; label: string; disabled: boolean; onPress: () => void };

function Step({ icon, label, disabled, onPress }: StepProps): ReactElement {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.step, disabled && styles.spent, pressed && styles.pressed]}
    >
      <Icon name={icon} size={22} color={tones[disabled ? 'grey' : 'tint'].ink} />
    </Pressable>
  );
}

type StepperProps = {
  label: string;
  value: number;
  most: number;
  onChange: (value: number) => void;
  hint?: string;
  error?: string;
};

/** A count from 1 up to `most`. */
export function Stepper({ value, most, onChange, ...field }: StepperProps): ReactElement {
  const styles = useStyles();
  const [announcement, setAnnouncement] = useState<string>();
  useAnnouncement(announcement);

  function change(count: number): void {
    onChange(count);
    setAnnouncement(`${field.label}: ${count}`);
  }

  return (
    <Field {...field}>
      <View role="group" aria-label={field.label} style={styles.stepper}>
        <Step icon="minus" label="One fewer" disabled={value <= 1} onPress={() => change(Math.min(most, value - 1))} />
        <Text aria-live="polite" variant="title" isTabular isCentered style={styles.count}>
          {value}
        </Text>
        <Step icon="plus" label="One more" disabled={value >= most} onPress={() => change(value + 1)} />
      </View>
    </Field>
  );
}

const useStyles = themedStyles((colors) => ({
  stepper: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  step: {
    width: sizes.control,
    height: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors[tones.tint.wash],
  },
  spent: { backgroundColor: colors[tones.grey.wash] },
  pressed: { opacity: PRESSED_OPACITY },
  count: { minWidth: sizes.control },
}));
