import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { createValueAxis, getTimeTicksMs, selectPeakIndices } from './chartData';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 30 };
const valuesArbitrary = fc.array(fc.integer({ min: -400, max: 9000 }), {
  minLength: 2,
  maxLength: 2000,
  size: 'max',
});

describe('selectPeakIndices', () => {
  test('keeps the highest and the lowest value', () => {
    const property = fc.property(valuesArbitrary, (values) => {
      const keptValues = selectPeakIndices(values).map((index) => values[index]);

      expect(keptValues).toContain(Math.max(...values));
      expect(keptValues).toContain(Math.min(...values));
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('returns ascending indices from the first value to the last', () => {
    const property = fc.property(valuesArbitrary, (values) => {
      const indices = selectPeakIndices(values);

      expect(indices).toEqual([...indices].sort((first, second) => first - second));
      expect([indices[0], indices.at(-1)]).toEqual([0, values.length - 1]);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('reduces 11 hours of fixes to at most 362', () => {
    const values = Array.from({ length: 39_600 }, (_, index) => Math.sin(index));

    expect(selectPeakIndices(values).length).toBeLessThanOrEqual(362);
  });
});

test.each([
  { values: [450, 2536], expectedTicks: [500, 1000, 1500, 2000, 2500] },
  { values: [-3.9, 5.6], expectedTicks: [-4, -2, 0, 2, 4, 6] },
  { values: [950, 950], expectedTicks: [950] },
])('the axis of $values has the ticks $expectedTicks', ({ values, expectedTicks }) => {
  expect(createValueAxis(values).ticks).toEqual(expectedTicks);
});

test('time ticks are whole local hours at an offset of 5 h 45', () => {
  const timeRange = {
    startMs: Date.parse('2026-05-02T10:20+05:45'),
    endMs: Date.parse('2026-05-02T13:30+05:45'),
  };
  const expectedTimes = ['11:00', '12:00', '13:00'];

  expect(getTimeTicksMs(timeRange, 345)).toEqual(
    expectedTimes.map((time) => Date.parse(`2026-05-02T${time}+05:45`)),
  );
});
