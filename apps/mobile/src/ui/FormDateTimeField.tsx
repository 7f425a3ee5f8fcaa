import type { ReactNode } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';

import type { DateTimePickerProps } from '../services/views';
import { DateTimeField } from './DateTimeField';

interface FormDateTimeFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  label: string;
  mode: DateTimePickerProps['mode'];
}

/** A DateTimeField bound to one value of a react-hook-form form. */
export function FormDateTimeField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: FormDateTimeFieldProps<Values, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <DateTimeField
      value={field.value}
      onChange={field.onChange}
      errorMessage={fieldState.error?.message}
      {...fieldProps}
    />
  );
}
