import { ALTITUDE_UNITS } from '@flight-logger/core';
import { expect, test } from 'vitest';

import { createSiteFormSchema } from './siteForm';

const VALUES = { name: 'Hill', position: { lat: 46, lon: 7 }, windDirs: [], notes: '' };

test.each([
  ['1250', 'm', 1250],
  ['956,4', 'm', 956],
  ['1000', 'ft', 305],
  ['', 'm', null],
])('the altitude "%s" in %s is stored as %s', (altitude, unit, expectedAltM) => {
  const site = createSiteFormSchema(ALTITUDE_UNITS[unit]).parse({ ...VALUES, altitude });

  expect(site.altM).toBe(expectedAltM);
});

test.each(['1.250', '1,250', '12500', 'high'])('rejects the altitude "%s"', (altitude) => {
  const result = createSiteFormSchema(ALTITUDE_UNITS.m).safeParse({ ...VALUES, altitude });

  expect(result.error.issues[0].path).toEqual(['altitude']);
});
