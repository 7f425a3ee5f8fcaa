import type { ReactNode } from 'react';

import { useServices } from '../RuntimeContext';
import type { DateTimePickerProps } from '../services/views';
import { Field, type FieldProps } from './Field';

export function DateTimeField(
  props: FieldProps & Omit<DateTimePickerProps, 'accessibilityLabel'>,
): ReactNode {
  const { DateTimePicker } = useServices();
  return (
    <Field {...props}>
      <DateTimePicker
        mode={props.mode}
        value={props.value}
        onChange={props.onChange}
        accessibilityLabel={props.label}
      />
    </Field>
  );
}
