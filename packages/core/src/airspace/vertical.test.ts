import { expect, test } from 'vitest';

import { createRectangle } from './testSupport';
import { getVerticalPosition } from './vertical';

const FROM_FL100 = createRectangle({ floor: 'FL100', ceiling: 'UNL' });
const TO_300_M_AGL = createRectangle({ ceiling: '300m AGL' });

test.each([
  [900, 'below', 100, true],
  [980, 'below', 20, false],
  [1020, 'within', 0, false],
  [1500, 'within', 0, true],
  [1980, 'within', 0, false],
  [2200, 'above', 200, true],
])('resolves %d m against 1,000 to 2,000 m as %s', (gpsAltM, relation, distanceM, isCertain) => {
  const airspace = createRectangle({ floor: '1000m', ceiling: '2000m' });

  expect(getVerticalPosition(airspace, { gpsAltM, baroAltM: 0 })).toEqual({
    relation,
    distanceM,
    isCertain,
    method: 'gps',
  });
});

test('compares a flight level with pressure altitude', () => {
  expect(getVerticalPosition(FROM_FL100, { gpsAltM: 3100, baroAltM: 2948 })).toEqual({
    relation: 'below',
    distanceM: 100,
    isCertain: true,
    method: 'pressure',
  });
});

test('is uncertain 250 m below a flight level without pressure altitude', () => {
  expect(getVerticalPosition(FROM_FL100, { gpsAltM: 2798 })).toEqual({
    relation: 'below',
    distanceM: 250,
    isCertain: false,
    method: 'gpsForPressure',
  });
});

test('adds the terrain height to a limit above ground', () => {
  expect(getVerticalPosition(TO_300_M_AGL, { gpsAltM: 2000 }, 1500)).toEqual({
    relation: 'above',
    distanceM: 200,
    isCertain: true,
    method: 'terrain',
  });
});

test('gives no distance to a limit above unknown terrain', () => {
  expect(getVerticalPosition(TO_300_M_AGL, { gpsAltM: 4000 })).toEqual({
    relation: 'unknownTerrain',
    isCertain: false,
  });
});

test('needs no terrain when the other limit excludes the altitude', () => {
  const airspace = createRectangle({ floor: '300m AGL', ceiling: '2000m' });

  expect(getVerticalPosition(airspace, { gpsAltM: 2500 }).relation).toBe('above');
});

test.each(['GND', '0'])('is never below the floor %s', (floor) => {
  expect(getVerticalPosition(createRectangle({ floor }), { gpsAltM: -50 }, 100).relation).toBe(
    'within',
  );
});
