import { type ReactElement, type Ref, useId, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';
import { sizes, spacing, typography } from '../theme/theme';
import { themedStyles, useTheme } from '../theme/useTheme';
import { Text } from '../ui/Text';
import { Field, useFieldBox } from './Field';

export type TextFieldProps = Omit<TextInputProps, 'style'> & {
  label: string;
  hint?: string;
  error?: string;
  /** Fixed text before the value, such as "$". */
  prefix?: string;
  ref?: Ref<TextInput>;
};

export function TextField({ label, hint, error, prefix, onFocus, onBlur, ...input }: TextFieldProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const box = useFieldBox({ hasError: Boolean(error), isFocused });
  const messageId = useId();
  const message = error ?? hint;
  return (
    <Field label={label} hint={hint} error={error} messageId={messageId}>
      <View style={box}>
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

const useStyles = themedStyles((colors) => ({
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
}));
