import { readFileSync } from 'node:fs';

import { airspaceSchema, parseOpenAir } from '@flight-logger/core';
import { describe, expect, test } from 'vitest';

import { getSamplePath } from '../../dev/sampleData';

const readSample = (fileName) =>
  readFileSync(getSamplePath(`formats/airspace/${fileName}`), 'utf8');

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

  test('is unchanged by storage as JSON', () => {
    expect(airspaceSchema.array().parse(JSON.parse(JSON.stringify(airspaces)))).toEqual(airspaces);
  });
});
