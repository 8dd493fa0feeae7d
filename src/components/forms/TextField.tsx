import { type ReactElement, type Ref, useId, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import { colors, sizes, spacing, typography } from '../theme/theme';
import { Text } from '../ui/Text';
import { Field, fieldBox } from './Field';

export type TextFieldProps = Omit<TextInputProps, 'style'> & {
  label: string;
  hint?: string;
  error?: string;
  /** Fixed text before the value, such as "$". */
  prefix?: string;
  ref?: Ref<TextInput>;
};

export function TextField({ label, hint, error, prefix, onFocus, onBlur, ...input }: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const messageId = useId();
  const message = error ?? hint;
  return (
    <Field label={label} hint={hint} error={error} messageId={messageId}>
      <View style={fieldBox({ hasError: Boolean(error), isFocused })}>
        {prefix ? (
          <Text aria-hidden color="secondaryInk" style={styles.prefix}>
            {prefix}
          </Text>
        ) : null}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          aria-describedby={message ? messageId : undefined}
          accessibilityHint={message}
          placeholderTextColor={colors.secondaryInk}
          {...input}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, input.multiline && styles.paragraph]}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  prefix: { marginRight: spacing.xs },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control - 2,
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    fontSize: typography.body.fontSize,
    color: colors.ink,
    // The box around the input shows its focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  paragraph: { minHeight: 96, textAlignVertical: 'top' },
});
