import { flightFieldsSchema } from '@flight-logger/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { Controller, useForm, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

import { FormTextField } from '../../ui/FormTextField';
import { VisibilityField } from './VisibilityField';

const flightDetailsSchema = flightFieldsSchema.pick({
  siteId: true,
  siteName: true,
  equipmentId: true,
  harnessId: true,
  reserveId: true,
  motorId: true,
  notes: true,
  visibility: true,
});

export type FlightDetails = z.infer<typeof flightDetailsSchema>;
export type FlightDetailsForm = UseFormReturn<FlightDetails>;

export function useFlightDetailsForm(defaultValues: FlightDetails): FlightDetailsForm {
  return useForm({ resolver: zodResolver(flightDetailsSchema), defaultValues });
}

/** What the pilot says about a flight, in every form that saves or edits one. */
export function FlightDetailsFields({ form }: { form: FlightDetailsForm }): ReactNode {
  return (
    <>
      <FormTextField control={form.control} name="notes" label="Notes" multiline />
      <Controller
        control={form.control}
        name="visibility"
        render={({ field }) => <VisibilityField value={field.value} onChange={field.onChange} />}
      />
    </>
  );
}
