import { DISTANCE_UNITS } from '@flight-logger/core';
import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';

import { DateTimeField } from '../../ui/DateTimeField';
import { FieldRow } from '../../ui/FieldRow';
import { FormTextField } from '../../ui/FormTextField';
import { useFormat } from '../profile/useFormat';
import type { ManualEntry, ManualEntryValues } from './manualFlight';

interface ManualEntryFieldsProps {
  control: Control<ManualEntryValues, unknown, ManualEntry>;
}

function StartField({
  control,
  name,
  label,
}: ManualEntryFieldsProps & { name: 'date' | 'time'; label: string }): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <DateTimeField
      label={label}
      mode={name}
      value={field.value}
      onChange={field.onChange}
      errorMessage={fieldState.error?.message}
    />
  );
}

export function ManualEntryFields({ control }: ManualEntryFieldsProps): ReactNode {
  const { units } = useFormat();
  return (
    <>
      <FieldRow>
        <StartField control={control} name="date" label="Date" />
        <StartField control={control} name="time" label="Takeoff time" />
      </FieldRow>
      <FieldRow>
        <FormTextField
          control={control}
          name="hours"
          label="Airtime hours"
          placeholder="0"
          inputMode="decimal"
        />
        <FormTextField
          control={control}
          name="minutes"
          label="Airtime minutes"
          placeholder="0"
          inputMode="numeric"
        />
      </FieldRow>
      <FormTextField
        control={control}
        name="distance"
        label={`Distance (${DISTANCE_UNITS[units.distance].symbol}, optional)`}
        hint="Without a track, a flight counts in your totals but not in bests or competitions."
        inputMode="decimal"
      />
    </>
  );
}
