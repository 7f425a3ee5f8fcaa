import { AirspaceIndex, METRIC_UNITS } from '@flight-logger/core';
import { expect, test } from 'vitest';

import { buildDataset } from '../../../../../test/support/airspace';
import { formatAnnouncement, formatProximity } from './proximityLabels';

// 0.01° of latitude is 1,111 m here.
function getProximity(zone, fix) {
  const { airspaces } = buildDataset({ south: 45.86, ...zone });
  return new AirspaceIndex(airspaces).getProximity(airspaces[0], {
    lat: 45.87,
    lon: 6.25,
    gpsAltM: 2000,
    ...fix,
  });
}

test.each([
  [{}, { lat: 45.84 }, '2.2 km N · your level'],
  [{ floor: '2500 m' }, { lat: 45.858 }, '222 m N · 500 m above you'],
  [{ ceiling: '1500 m' }, {}, '500 m below you'],
  [{}, {}, 'Exit 1.1 km S'],
  [{ floor: '1940 m' }, {}, 'Exit 60 m down'],
  [{ floor: '1000 m' }, {}, 'Exit 1.1 km S'],
  [{ floor: 'FL60' }, {}, 'Exit 171 m down ±300 m'],
  [{ floor: 'FL75' }, { baroAltM: 2100 }, '186 m above you'],
  [{ floor: 'FL75' }, {}, '286 m above you ±300 m'],
  [{ ceiling: '300 m AGL' }, {}, 'Exit 1.1 km S · height unknown'],
])('describes zone %j from %j as "%s"', (zone, fix, expectedText) => {
  expect(formatProximity(getProximity(zone, fix), METRIC_UNITS).replaceAll('\u00a0', ' ')).toBe(
    expectedText,
  );
});

test("an announcement rounds distances down, in the pilot's units", () => {
  const warning = { ...getProximity({ floor: '2100 m' }, { lat: 45.858 }), level: 'approaching' };

  expect(formatAnnouncement([warning], { ...METRIC_UNITS, altitude: 'ft' })).toBe(
    'Nearing airspace, 220 metres north, 320 feet above you. Test CTR.',
  );
});

test('an announcement rounds the descent to a floor up', () => {
  const warning = { ...getProximity({ floor: '1959 m' }), level: 'inside' };

  expect(formatAnnouncement([warning], METRIC_UNITS)).toBe(
    'Inside airspace, exit 50 metres down. Test CTR.',
  );
});
