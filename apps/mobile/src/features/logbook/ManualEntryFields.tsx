import { DISTANCE_UNITS } from '@flight-logger/core';
import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';

import { FieldRow } from '../../ui/FieldRow';
import { FormDateTimeField } from '../../ui/FormDateTimeField';
import { FormTextField } from '../../ui/FormTextField';
import { useFormat } from '../profile/useFormat';
import type { ManualEntry, ManualEntryValues } from './manualFlight';

interface ManualEntryFieldsProps {
  control: Control<ManualEntryValues, unknown, ManualEntry>;
}

export function ManualEntryFields({ control }: ManualEntryFieldsProps): ReactNode {
  const { units } = useFormat();
  return (
    <>
      <FieldRow>
        <FormDateTimeField control={control} name="date" mode="date" label="Date" />
        <FormDateTimeField control={control} name="time" mode="time" label="Takeoff time" />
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
