import {
  AirspaceIndex,
  airspaceSchema,
  getAirspaceRing,
  getDistanceM,
  isAtDataEdge,
  parseOpenAir,
} from '@flight-logger/core';
import { describe, expect, test } from 'vitest';

import { readSampleText } from '../../dev/sampleData';
import { splitBlocks } from '../../packages/core/src/airspace/openair/blocks';
import { parseCoordinate } from '../../packages/core/src/airspace/openair/coordinates';

const readSample = (fileName) => readSampleText(`formats/airspace/${fileName}`);

function hasVertex(ring, coordinateText) {
  const { lat, lon } = parseCoordinate(coordinateText);
  return ring.some((vertex) => Math.hypot(vertex[0] - lon, vertex[1] - lat) < 1e-5);
}

function isCircle(ring, block, radiusNm) {
  const centerText = block.find(({ value }) => value.startsWith('X=')).value.slice(2);
  const center = parseCoordinate(centerText);
  return ring.every(
    ([lon, lat]) => Math.abs(getDistanceM(center, { lat, lon }) - 1852 * radiusNm) < 1,
  );
}

describe.each(JSON.parse(readSample('expected.json')))('$file', (expected) => {
  const { airspaces, warnings } = parseOpenAir(readSample(expected.file));

  test('parses without warnings', () => {
    expect(warnings).toEqual([]);
  });

  test('gives the expected counts', () => {
    const limits = airspaces.flatMap(({ floor, ceiling }) => [floor, ceiling]);

    expect(expected).toMatchObject({
      airspaceCount: airspaces.length,
      aglLimitCount: limits.filter(({ reference, value }) => reference === 'ground' && value > 0)
        .length,
      flightLevelLimitCount: limits.filter(({ reference }) => reference === 'standard').length,
      activationCount: airspaces.flatMap(({ activations = [] }) => activations).length,
    });
  });

  test.each([
    ['polygonPointCount', 'DP', (ring, value) => hasVertex(ring, value)],
    ['arcCount', 'DB', (ring, value) => value.split(',').every((end) => hasVertex(ring, end))],
    ['circleCount', 'DC', (ring, value, block) => isCircle(ring, block, Number(value))],
  ])('has the expected %s in its boundaries', (countName, command, isInRing) => {
    const records = splitBlocks(readSample(expected.file)).flatMap((block, blockIndex) => {
      const ring = getAirspaceRing(airspaces[blockIndex]);
      return block.filter(
        (record) => record.command === command && isInRing(ring, record.value, block),
      );
    });

    expect(records.length).toBe(expected[countName]);
  });

  test('is unchanged by storage as JSON', () => {
    expect(airspaceSchema.array().parse(JSON.parse(JSON.stringify(airspaces)))).toEqual(airspaces);
  });
});

describe('with only France loaded', () => {
  const index = new AirspaceIndex(parseOpenAir(readSample('france.txt')).airspaces);

  test.each([
    ['Annecy', 45.85, 6.22],
    ['Chamonix', 45.93, 6.85],
    ['Saint-André', 43.97, 6.48],
  ])('%s is within the data', (_name, lat, lon) => {
    expect(isAtDataEdge(index, { lat, lon })).toBe(false);
  });

  test.each([
    ['Champéry', 46.18, 6.87],
    ['Martigny', 46.1, 7.07],
    ['Courmayeur', 45.79, 6.97],
    ['Castejón de Sos', 42.51, 0.49],
  ])('%s is beyond the edge of the data', (_name, lat, lon) => {
    expect(isAtDataEdge(index, { lat, lon })).toBe(true);
  });
});
