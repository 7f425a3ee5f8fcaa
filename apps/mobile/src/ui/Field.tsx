import type { ReactNode, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { SegmentedControl, type SegmentedControlProps } from './SegmentedControl';
import { Column } from './Stack';
import { Caption } from './Text';
import { RADIUS, SPACING, TYPOGRAPHY, useTheme } from './theme';

export interface FieldProps {
  label: string;
  hint?: string;
  errorMessage?: string;
}

/** A control with its label above, and its error or hint below. */
export function Field({
  label,
  hint,
  errorMessage,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  return (
    <Column gap="xs">
      <Caption variant="captionBold">{label}</Caption>
      {children}
      {errorMessage ? (
        <Caption role="alert" color="danger">
          {errorMessage}
        </Caption>
      ) : (
        Boolean(hint) && <Caption>{hint}</Caption>
      )}
    </Column>
  );
}

export type TextFieldProps = FieldProps & TextInputProps & { ref?: Ref<TextInput> };

export function TextField({ label, hint, errorMessage, ...inputProps }: TextFieldProps): ReactNode {
  const { colors } = useTheme();
  const borderColor = errorMessage ? colors.danger : colors.border;
  return (
    <Field label={label} hint={hint} errorMessage={errorMessage}>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.textSecondary}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          { color: colors.text, backgroundColor: colors.surface, borderColor },
        ]}
        {...inputProps}
      />
    </Field>
  );
}

export function ChoiceField<Value>(props: FieldProps & SegmentedControlProps<Value>): ReactNode {
  return (
    <Field {...props}>
      <SegmentedControl {...props} />
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: 50,
    padding: SPACING.m,
    borderWidth: 1,
    borderRadius: RADIUS.m,
    fontSize: TYPOGRAPHY.body.fontSize,
  },
  multiline: { minHeight: 100, textAlignVertical: 'top' },
});
