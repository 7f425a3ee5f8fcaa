import { expect, test } from 'vitest';

import { getAirspaceCategory } from './categories';

test.each([
  ['P', undefined, 'prohibited'],
  ['UNC', 'P', 'prohibited'],
  ['G', 'R', 'restricted'],
  ['Q', undefined, 'danger'],
  ['CTR', undefined, 'controlled'],
  ['UNC', 'TMA', 'controlled'],
  ['D', 'GSEC', 'controlled'],
  ['E', 'TMZ', 'radioOrTransponder'],
  ['G', 'GSEC', 'airSport'],
  ['E', 'TMA', 'classE'],
  ['E', undefined, 'classE'],
  ['F', undefined, 'other'],
  ['G', undefined, 'other'],
  ['G', 'ATZ', 'other'],
  ['UNC', undefined, 'other'],
])('files class %s with type %s as %s', (airspaceClass, type, expectedCategory) => {
  expect(getAirspaceCategory({ airspaceClass, type })).toBe(expectedCategory);
});
