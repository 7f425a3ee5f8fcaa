import { expect, test } from 'vitest';

import { createMapData, openMapSources } from '../../apps/server/src/features/maps/mapData';
import { mapSettingsSchema } from '../../apps/server/src/features/maps/settings';
import { findSampleMapSettings } from '../../dev/maps/mapData';
import { getSamplePath } from '../../dev/sampleData';

const settings = {
  ...findSampleMapSettings(),
  TERRAIN_ARCHIVE: getSamplePath('maps/terrain.pmtiles'),
};
const maps = createMapData(openMapSources(mapSettingsSchema.parse(settings)));

test.each([
  ['Patscherkofel', 2246, 47.2088, 11.4606],
  ['Achensee', 929, 47.455, 11.71],
  ['Lake Annecy', 447, 45.86, 6.17],
])('%s is within 10 m of its published %i m', async (_name, expectedM, lat, lon) => {
  const [elevationM] = await maps.getElevationsM([{ lat, lon }]);

  expect(Math.abs(elevationM - expectedM)).toBeLessThanOrEqual(10);
});

test.each([
  ['the interpolated margin of the western Alps', 46.55, 7.6],
  ['the Himalayas', 32.05, 76.72],
])('there is no elevation in %s', async (_name, lat, lon) => {
  expect(await maps.getElevationsM([{ lat, lon }])).toEqual([null]);
});
