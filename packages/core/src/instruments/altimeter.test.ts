import { describe, expect, test } from 'vitest';

import { createRandom } from '../../../../dev/simulator';
import { Altimeter } from './altimeter';
import { VarioToneModel } from './varioTone';

const SENSORS = [
  { source: 'bluetooth', intervalMs: 100, biasM: -112, noiseM: 0.1 },
  { source: 'barometer', intervalMs: 100, biasM: -100, noiseM: 0.1 },
  { source: 'gps', intervalMs: 1000, biasM: 0, noiseM: 1 },
];

/** Returns a reading for every 100 ms of a flight that starts at 1,000 m. */
function simulateReadings({
  durationMs = 120_000,
  climbMps = 0,
  isAvailable = () => true,
  getErrorM = () => 0,
}) {
  const random = createRandom(1);
  const altimeter = new Altimeter();
  const readings = [];
  for (let timeMs = 0; timeMs <= durationMs; timeMs += 100) {
    for (const { source, intervalMs, biasM, noiseM } of SENSORS) {
      if (timeMs % intervalMs === 0 && isAvailable(source, timeMs)) {
        const errorM = biasM + random.getGaussian(noiseM) + getErrorM(source, timeMs);
        altimeter.addSample(source, {
          timeMs,
          altitudeM: 1000 + (climbMps * timeMs) / 1000 + errorM,
        });
      }
    }
    readings.push(altimeter.getReading(timeMs));
  }
  return { altimeter, readings };
}

function getMaxAltitudeStepM(readings) {
  const altitudesM = readings.slice(200).map(({ altitudeM }) => altitudeM);
  return Math.max(
    ...altitudesM.slice(1).map((valueM, index) => Math.abs(valueM - altitudesM[index])),
  );
}

function getTones(readings) {
  const toneModel = new VarioToneModel();
  const options = { isAirborne: true, sinkAlarmMps: -2.5 };
  return readings.flatMap((reading) => toneModel.updateTone(reading, options) ?? []);
}

function getSourceSequence(readings) {
  const sources = readings.map((reading) => reading?.source);
  return sources.filter((source, index) => source !== sources[index - 1]);
}

describe('when Bluetooth and then the barometer drop out and return', () => {
  function isAvailable(source, timeMs) {
    const outageMs = { bluetooth: 60_000, barometer: 30_000, gps: 0 }[source];
    return Math.abs(timeMs - 60_000) >= outageMs / 2;
  }

  test('uses the best available source, with no gap in the readings', () => {
    const { readings } = simulateReadings({ isAvailable });

    expect(getSourceSequence(readings)).toEqual([
      'bluetooth',
      'barometer',
      'gps',
      'barometer',
      'bluetooth',
    ]);
  });

  test('keeps the altitude continuous in a climb', () => {
    const { readings } = simulateReadings({ isAvailable, climbMps: 3 });

    expect(getMaxAltitudeStepM(readings)).toBeLessThan(2);
  });

  test('stays silent in still air', () => {
    expect(getTones(simulateReadings({ isAvailable }).readings)).toEqual([]);
  });
});

describe.each([
  ['a spike', (timeMs) => (timeMs === 60_000 ? 80 : 0)],
  ['a step', (timeMs) => (timeMs >= 60_000 ? 80 : 0)],
  ['a NaN', (timeMs) => (timeMs === 60_000 ? NaN : 0)],
])('after %s in the active source', (_name, getFaultM) => {
  const getErrorM = (source, timeMs) => (source === 'bluetooth' ? getFaultM(timeMs) : 0);

  test('keeps the altitude continuous', () => {
    expect(getMaxAltitudeStepM(simulateReadings({ getErrorM }).readings)).toBeLessThan(1);
  });

  test('stays silent', () => {
    expect(getTones(simulateReadings({ getErrorM }).readings)).toEqual([]);
  });
});

test('stays silent while the Bluetooth link drops every few seconds', () => {
  const isAvailable = (source, timeMs) => source !== 'bluetooth' || timeMs % 20_000 < 10_000;

  const { readings } = simulateReadings({ isAvailable, durationMs: 3_600_000 });

  expect(getTones(readings)).toEqual([]);
});

test('references the altitude to GPS', () => {
  const { readings } = simulateReadings({ climbMps: 2 });

  expect(readings.at(-1).altitudeM).toBeCloseTo(1240, 0);
});

test('reports the pressure altitude without the GPS reference', () => {
  expect(simulateReadings({}).readings.at(-1).pressureAltitudeM).toBeCloseTo(888, 0);
});

test('reports no pressure altitude from GPS', () => {
  const { readings } = simulateReadings({ isAvailable: (source) => source === 'gps' });

  expect(readings.at(-1)).toMatchObject({ source: 'gps', pressureAltitudeM: undefined });
});

test('reports a vario but no altitude before the first fix', () => {
  const { readings } = simulateReadings({ climbMps: 2, isAvailable: (source) => source !== 'gps' });

  expect(readings.at(-1)).toMatchObject({ altitudeM: undefined, varioMps: expect.closeTo(2, 0) });
});

test('keeps the altitude above sea level after GPS is lost', () => {
  const isAvailable = (source, timeMs) => source !== 'gps' || timeMs < 60_000;

  const { readings } = simulateReadings({ climbMps: 2, isAvailable });

  expect(readings.at(-1).altitudeM).toBeCloseTo(1240, 0);
});

test('does not show a correction of the reference as climb', () => {
  const getErrorM = (source, timeMs) => (source === 'gps' && timeMs >= 110_000 ? 35 : 0);

  expect(simulateReadings({ getErrorM }).readings.at(-1).averageVarioMps).toBeCloseTo(0, 1);
});

test('reports nothing once every source has stopped for over 5 s', () => {
  expect(simulateReadings({}).altimeter.getReading(125_100)).toBeUndefined();
});

test('keeps the pressure source when a batch of fixes arrives late', () => {
  const isAvailable = (source, timeMs) => source !== 'gps' || timeMs <= 110_000;
  const { altimeter } = simulateReadings({ isAvailable });

  altimeter.addSample('gps', { timeMs: 111_000, altitudeM: 1000 });

  expect(altimeter.getReading(120_000).source).toBe('bluetooth');
});

test('recovers when the clock is set back', () => {
  const { altimeter } = simulateReadings({});

  altimeter.addSample('gps', { timeMs: -3_600_000, altitudeM: 1000 });

  expect(altimeter.getReading(-3_600_000)).toMatchObject({ source: 'gps', altitudeM: 1000 });
});
