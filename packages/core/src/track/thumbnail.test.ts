import { expect, test } from 'vitest';

import { simulateFlight } from '../../../../dev/simulator';
import { getDistanceM } from '../geo';
import { decodeThumbnail, encodeThumbnail } from './thumbnail';

const { points } = simulateFlight({ seed: 1, profile: 'triangle' });

test('reduces a three-hour flight to between 40 and 80 points', () => {
  const outline = decodeThumbnail(encodeThumbnail(points));

  expect(outline.length).toBeGreaterThanOrEqual(40);
  expect(outline.length).toBeLessThanOrEqual(80);
});

test('keeps both ends of the track', () => {
  const outline = decodeThumbnail(encodeThumbnail(points));

  expect(getDistanceM(outline[0], points[0])).toBeLessThan(1);
  expect(getDistanceM(outline.at(-1), points.at(-1))).toBeLessThan(1);
});

test('keeps longitudes continuous across the antimeridian', () => {
  const text = encodeThumbnail([179.9, -179.9].map((lon) => ({ lat: -17, lon })));

  expect(decodeThumbnail(text).map(({ lon }) => lon)).toEqual([179.9, 180.1]);
});

test('round-trips an empty track', () => {
  expect(decodeThumbnail(encodeThumbnail([]))).toEqual([]);
});
