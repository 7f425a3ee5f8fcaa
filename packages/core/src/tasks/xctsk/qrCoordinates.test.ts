import { expect, test } from 'vitest';

import {
  decodeQrCoordinates,
  encodedCoordinatesSchema,
  encodeQrCoordinates,
} from './qrCoordinates';

const COORDINATES = { lon: -120.2, lat: 38.5, altitudeM: -1, radiusM: 16 };
const ENCODED_COORDINATES = '~ps|U_p~iF@_@';

test('decodes four integers without adding deltas', () => {
  expect(decodeQrCoordinates(ENCODED_COORDINATES)).toEqual(COORDINATES);
});

test('encodes four integers without subtracting deltas', () => {
  expect(encodeQrCoordinates(COORDINATES)).toBe(ENCODED_COORDINATES);
});

test.each(['', '??', '?????', '???_', '? ??', '~~~~~~~???'])('rejects %j', (text) => {
  expect(() => encodedCoordinatesSchema.parse(text)).toThrow('Expected 3 or 4 polyline integers');
});
