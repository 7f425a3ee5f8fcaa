import { expect, test } from 'vitest';

import { VarioToneModel } from './varioTone';

/** Plays [varioMps, durationMs] steps at 10 Hz and returns the last tone. */
function getLastTone(steps, { source = 'barometer', altitudeNoiseM = 0, ...options } = {}) {
  const toneModel = new VarioToneModel();
  const valuesMps = steps.flatMap(([varioMps, durationMs]) =>
    Array(durationMs / 100).fill(varioMps),
  );
  const tones = valuesMps.map((varioMps, index) =>
    toneModel.updateTone(
      { source, timeMs: index * 100, varioMps, altitudeNoiseM },
      { isAirborne: true, ...options },
    ),
  );
  return tones.at(-1);
}

test('beeps after 0.5 s above 0.3 m/s', () => {
  expect(getLastTone([[0.35, 600]]).kind).toBe('climb');
});

test.each([
  [1000, undefined],
  [1500, 'climb'],
])(
  'with 0.1 m of altitude noise, %d ms at 0.4 m/s gives the tone %s',
  (durationMs, expectedKind) => {
    expect(getLastTone([[0.4, durationMs]], { altitudeNoiseM: 0.1 })?.kind).toBe(expectedKind);
  },
);

test('ignores a shorter climb', () => {
  expect(getLastTone([[2, 400]])).toBeUndefined();
});

test('does not start between the two thresholds', () => {
  expect(getLastTone([[0.25, 5000]])).toBeUndefined();
});

test.each([
  [0.25, 'climb'],
  [0.15, undefined],
  [undefined, undefined],
])('after a climb, a vario of %s gives the tone %s', (varioMps, expectedKind) => {
  const climb = [1, 1000];

  expect(getLastTone([climb, [varioMps, 100]])?.kind).toBe(expectedKind);
});

test.each([
  [2000, undefined],
  [3100, 'climb'],
])('on GPS, %d ms of climb gives the tone %s', (durationMs, expectedKind) => {
  expect(getLastTone([[1, durationMs]], { source: 'gps' })?.kind).toBe(expectedKind);
});

test.each([
  [1, 540, 462],
  [5, 1100, 240],
  [10, 1800, 150],
  [14, 1800, 150],
])('plays %d m/s at %d Hz every %d ms', (varioMps, frequencyHz, periodMs) => {
  expect(getLastTone([[varioMps, 1000]])).toMatchObject({
    frequencyHz,
    periodMs: expect.closeTo(periodMs, 0),
  });
});

test('is silent on the ground', () => {
  expect(getLastTone([[2, 1000]], { isAirborne: false })).toBeUndefined();
});

test('is silent in sink when no alarm is set', () => {
  expect(getLastTone([[-8, 1000]])).toBeUndefined();
});

test('plays a low tone below the sink alarm', () => {
  expect(getLastTone([[-5, 1000]], { sinkAlarmMps: -2.5 })).toEqual({
    kind: 'sink',
    frequencyHz: 300,
  });
});

test.each([
  [-2.4, 'sink'],
  [-2.2, undefined],
])('after a sink alarm, a vario of %s gives the tone %s', (varioMps, expectedKind) => {
  const sink = [-5, 1000];

  expect(getLastTone([sink, [varioMps, 100]], { sinkAlarmMps: -2.5 })?.kind).toBe(expectedKind);
});
