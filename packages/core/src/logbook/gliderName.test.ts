import { expect, test } from 'vitest';

import { matchGliderName } from './gliderName';

const WINGS = [
  { id: 'retired Delta', make: 'Ozone', model: 'Delta 4 MS', retired: true },
  { id: 'Delta', make: 'Ozone', model: 'Delta 4 ML', retired: false },
  { id: 'Buzz', make: 'Ozone', model: 'Buzz Z6', retired: false },
  { id: 'Zeno', make: '', model: 'Ozone Zeno', retired: false },
  { id: 'Queen', make: '', model: '777 Queen 2', retired: false },
];

test.each([
  ['OZONE Delta 4', 'Delta'],
  ['delta4', 'Delta'],
  ['Ozone_Delta-4_MS', 'retired Delta'],
  ['OZONE Buzz Z6', 'Buzz'],
  ['OZONE Zeno', 'Zeno'],
  ['OZONE Zeno ML', 'Zeno'],
  ['777 Queen 2 M', 'Queen'],
  ['Queen 2 M', 'Queen'],
  ['Queen 3', undefined],
  ['777 Rook 2', undefined],
  ['OZONE Zeno 2', undefined],
  ['OZONE Zeno Light', undefined],
  ['OZONE Delta 3', undefined],
  ['OZONE Buzz Z5', undefined],
  ['Ozone', undefined],
  ['', undefined],
])('matches "%s" to %s', (gliderName, expectedId) => {
  expect(matchGliderName(WINGS, gliderName)?.id).toBe(expectedId);
});
