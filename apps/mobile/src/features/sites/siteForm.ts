import { latLonSchema, siteFieldsSchema, type SiteFields } from '@flight-logger/contract';
import type { LatLon, UnitDefinition } from '@flight-logger/core';
import { z } from 'zod';

import { createDecimalTextSchema } from '../../ui/decimalText';

// "1.250" would otherwise be saved as 1 m.
const THOUSANDS_SEPARATOR = /[.,]\d{3}$/;

interface SiteFormValues extends Pick<SiteFields, 'name' | 'windDirs' | 'notes'> {
  position: LatLon | null;
  /** In the pilot's unit. */
  altitude: string;
}

export function getSiteFormValues(
  site: SiteFields | undefined,
  altitudeUnit: UnitDefinition,
): SiteFormValues {
  if (!site) {
    return { name: '', position: null, altitude: '', windDirs: [], notes: '' };
  }
  const { name, lat, lon, altM, windDirs, notes } = site;
  const altitude = altM === null ? '' : (altM / altitudeUnit.size).toFixed(0);
  return { name, position: { lat, lon }, altitude, windDirs, notes };
}

export function createSiteFormSchema(
  altitudeUnit: UnitDefinition,
): z.ZodType<SiteFields, SiteFormValues> {
  const { name, altM, windDirs, notes } = siteFieldsSchema.shape;
  return z
    .object({
      name,
      windDirs,
      notes,
      position: latLonSchema
        .nullable()
        .pipe(z.object(latLonSchema.shape, 'Choose where the takeoff is.')),
      altitude: z
        .string()
        .trim()
        .refine((text) => !THOUSANDS_SEPARATOR.test(text), 'Leave out the thousands separator.')
        .pipe(createDecimalTextSchema(altM.unwrap(), altitudeUnit))
        .transform((altitudeM) => (altitudeM === null ? null : Math.round(altitudeM))),
    })
    .transform(({ position, altitude, ...fields }) => ({ ...fields, ...position, altM: altitude }));
}
