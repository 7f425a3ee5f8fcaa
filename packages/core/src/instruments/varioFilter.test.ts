import { expect, test } from 'vitest';

import { createRandom } from '../../../../dev/simulator';
import { VarioFilter } from './varioFilter';
import { VarioToneModel } from './varioTone';

const NOISE_M = 0.1;

function createSeeds(count) {
  return Array.from({ length: count }, (_, index) => index + 1);
}

function measureStepResponseMs(seed, intervalMs, stepMs = 10_000) {
  const random = createRandom(seed);
  const filter = new VarioFilter({ timeMs: 0, altitudeM: random.getGaussian(NOISE_M) }, NOISE_M);
  for (let timeMs = intervalMs; timeMs <= 2 * stepMs; timeMs += intervalMs) {
    const trueAltitudeM = (2 * Math.max(0, timeMs - stepMs)) / 1000;
    filter.addSample({ timeMs, altitudeM: trueAltitudeM + random.getGaussian(NOISE_M) });
    if (filter.getVarioMps() >= 1.8) {
      return timeMs - stepMs;
    }
  }
  return Infinity;
}

function hasBeepInStillHour(seed, intervalMs, noiseM) {
  const random = createRandom(seed);
  const filter = new VarioFilter({ timeMs: 0, altitudeM: random.getGaussian(noiseM) }, NOISE_M);
  const toneModel = new VarioToneModel();
  for (let timeMs = intervalMs; timeMs <= 3_600_000; timeMs += intervalMs) {
    filter.addSample({ timeMs, altitudeM: random.getGaussian(noiseM) });
    const reading = {
      source: 'barometer',
      timeMs,
      varioMps: filter.getVarioMps(),
      altitudeNoiseM: filter.getAltitudeNoiseM(),
    };
    if (toneModel.updateTone(reading, { isAirborne: true })) {
      return true;
    }
  }
  return false;
}

function filterSamples(timesMs, getAltitudeM) {
  const filter = new VarioFilter({ timeMs: 0, altitudeM: getAltitudeM(0) }, NOISE_M);
  timesMs.forEach((timeMs, index) => {
    filter.addSample({ timeMs, altitudeM: getAltitudeM(timeMs, index + 1) });
  });
  return filter;
}

function createTimesMs(durationMs) {
  return Array.from({ length: durationMs / 100 }, (_, index) => (index + 1) * 100);
}

test.each([
  { rateHz: 10, maxResponseMs: 1000 },
  { rateHz: 50, maxResponseMs: 1000 },
  { rateHz: 1, maxResponseMs: 2000 },
])(
  'at $rateHz Hz, 95 % of 2 m/s steps reach 90 % within $maxResponseMs ms',
  ({ rateHz, maxResponseMs }) => {
    const responsesMs = createSeeds(500).map((seed) => measureStepResponseMs(seed, 1000 / rateHz));

    const fastCount = responsesMs.filter((responseMs) => responseMs <= maxResponseMs).length;

    expect(fastCount).toBeGreaterThanOrEqual(475);
  },
);

test('at 10 Hz, 95 % of 2 m/s steps that start between samples reach 90 % within 1000 ms', () => {
  const responsesMs = createSeeds(2000).map((seed) =>
    measureStepResponseMs(seed, 100, 10_000 + seed),
  );

  const fastCount = responsesMs.filter((responseMs) => responseMs <= 1000).length;

  expect(fastCount).toBeGreaterThanOrEqual(1900);
});

test.each([10, 2, 1])('at %d Hz, 99 of 100 hours in still air have no beep', (rateHz) => {
  const silentSeeds = createSeeds(100).filter(
    (seed) => !hasBeepInStillHour(seed, 1000 / rateHz, NOISE_M),
  );

  expect(silentSeeds.length).toBeGreaterThanOrEqual(99);
});

test.each([
  { rateHz: 10, noiseM: 0.2 },
  { rateHz: 10, noiseM: 0.5 },
  { rateHz: 2, noiseM: 0.2 },
  { rateHz: 1, noiseM: 0.2 },
])('a $rateHz Hz sensor with $noiseM m of noise is silent in still air', ({ rateHz, noiseM }) => {
  const beepingSeeds = createSeeds(20).filter((seed) =>
    hasBeepInStillHour(seed, 1000 / rateHz, noiseM),
  );

  expect(beepingSeeds).toEqual([]);
});

test('does not mistake a turbulent climb at 1 Hz for sensor noise', () => {
  const timesMs = createSeeds(300).map((second) => second * 1000);

  const filter = filterSamples(timesMs, (timeMs) => timeMs / 500 + 2 * Math.sin(timeMs / 1000));

  expect(filter.getAltitudeNoiseM()).toBeLessThan(0.1);
});

test('reports no vario during the first 5 s', () => {
  const filter = filterSamples(createTimesMs(4900), (timeMs) => timeMs / 500);

  expect(filter.getVarioMps()).toBeUndefined();
});

test('averages 5 s of level flight and 5 s at 2 m/s to 1 m/s', () => {
  const filter = filterSamples(
    createTimesMs(30_000),
    (timeMs) => Math.max(0, timeMs - 25_000) / 500,
  );

  expect(filter.getAverageVarioMps()).toBeCloseTo(1, 1);
});

test('reports no average before it has 10 s of samples', () => {
  expect(filterSamples(createTimesMs(9000), () => 0).getAverageVarioMps()).toBeUndefined();
});

test('measures the climb when 10 Hz samples arrive in bursts of three', () => {
  const arrivalTimesMs = createTimesMs(30_000).map(
    (timeMs, index) => Math.ceil(timeMs / 300) * 300 + (index % 3),
  );

  const filter = filterSamples(arrivalTimesMs, (_timeMs, sampleIndex = 0) => 0.2 * sampleIndex);

  expect(filter.getVarioMps()).toBeCloseTo(2, 1);
});
