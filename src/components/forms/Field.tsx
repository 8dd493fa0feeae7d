import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { useAnnouncement } from '../accessibility/useAnnouncement';
import { radius, sizes, spacing } from '../theme/theme';
import { useTheme } from '../theme/useTheme';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

type FieldProps = {
  label: string;
  hint?: string;
  /** Takes the hint's place. */
  error?: string;
  /** Lets a browser's input name the hint or error as its description. */
  messageId?: string;
  children: ReactNode;
};

/** The label above a control and the hint or error below it. The control carries the label for screen readers. */
export function Field({ label, hint, error, messageId, children }: FieldProps): ReactElement {
  return (
    <View style={styles.field}>
      <Text aria-hidden variant="subhead" isBold>
        {label}
      </Text>
      {children}
      <FieldError id={messageId} message={error} />
      {hint && !error ? (
        <Text id={messageId} variant="footnote" color="secondaryInk">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

export function FieldError({ message, id }: { message: string | undefined; id?: string }): ReactElement | null {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View role="alert" style={styles.error}>
      <View style={styles.errorIcon}>
        <Icon name="alert-circle" size={16} color="red" />
      </View>
      <Text id={id} variant="subhead" color="red" style={styles.errorText}>
        {message}
      </Text>
    </View>
  );
}

/** The box of a field. Its border marks focus and errors. */
export function useFieldBox({ hasError = false, isFocused = false }): ViewStyle {
  const { colors } = useTheme();
  const accent = hasError ? colors.red : colors.tint;
  return {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.lg - 1,
    backgroundColor: colors.surface,
    borderRadius: radius.tile,
    borderWidth: 1,
    borderColor: hasError || isFocused ? accent : colors.outline,
    ...(isFocused && { outlineStyle: 'solid', outlineWidth: 1, outlineColor: accent }),
  };
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  error: { flexDirection: 'row', gap: spacing.sm },
  errorIcon: { paddingTop: 2 },
  errorText: { flex: 1 },
});
