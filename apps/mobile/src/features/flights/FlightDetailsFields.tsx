import { flightFieldsSchema } from '@flight-logger/contract';
import type { LatLon } from '@flight-logger/core';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { Controller, useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

import { getChangedFields } from '../../sync/getChangedFields';
import { FormTextField } from '../../ui/FormTextField';
import { FlightEquipmentFields } from '../equipment/FlightEquipmentFields';
import { FlightSiteField } from '../sites/FlightSiteField';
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

/** siteId and siteName go together: the server or another phone may have set both meanwhile. */
export function getChangedDetails(
  initialValues: FlightDetails,
  values: FlightDetails,
): Partial<FlightDetails> {
  const changes = getChangedFields(initialValues, values);
  const { siteId, siteName } = values;
  return 'siteId' in changes || 'siteName' in changes ? { ...changes, siteId, siteName } : changes;
}

interface FlightDetailsFieldsProps {
  form: FlightDetailsForm;
  /** The site picker lists the sites nearest to it first. */
  takeoff?: LatLon;
}

/** What the pilot says about a flight, in every form that saves or edits one. */
export function FlightDetailsFields({ form, takeoff }: FlightDetailsFieldsProps): ReactNode {
  const [siteName, equipmentId, harnessId, reserveId, motorId] = useWatch({
    control: form.control,
    name: ['siteName', 'equipmentId', 'harnessId', 'reserveId', 'motorId'],
  });
  return (
    <>
      <FlightSiteField
        siteName={siteName}
        takeoff={takeoff}
        onChange={(site) => {
          form.setValue('siteId', site.siteId, { shouldDirty: true });
          form.setValue('siteName', site.siteName, { shouldDirty: true });
        }}
      />
      <FlightEquipmentFields
        value={{ equipmentId, harnessId, reserveId, motorId }}
        onChange={(fieldName, itemId) => form.setValue(fieldName, itemId, { shouldDirty: true })}
      />
      <Controller
        control={form.control}
        name="visibility"
        render={({ field }) => <VisibilityField value={field.value} onChange={field.onChange} />}
      />
      <FormTextField control={form.control} name="notes" label="Notes" multiline />
    </>
  );
}
