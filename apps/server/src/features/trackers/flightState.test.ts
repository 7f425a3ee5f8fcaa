import { formatInstant, getDestination, MINUTE_MS } from '@flight-logger/core';
import { expect, test } from 'vitest';

import { deriveSpeedKmh } from './fixes';
import { deriveState, isProbableTakeoff } from './flightState';

const START_AT = '2026-05-02T12:00:00.000Z';
const FLYING = { t: START_AT, state: 'flying', stateChangedAt: START_AT };

/** Builds fixes 10 min apart from [northM, altM] pairs. */
function buildFixes(positions, { heightAboveGroundM = null, intervalMs = 10 * MINUTE_MS } = {}) {
  return positions.map(([northM, altM], index) => ({
    ...getDestination({ lat: 46.51, lon: 7.92 }, northM, 0),
    t: formatInstant(Date.parse(START_AT) + index * intervalMs),
    altM,
    heightAboveGroundM,
  }));
}

function buildStep(distanceM, climbM, options?) {
  const start = [0, 1000];
  return buildFixes([start, [distanceM, 1000 + climbM]], options);
}

const STEEP_POSITIONS = [2400, 2000, 1600, 1200, 800].map((altM, index) => [index * 3000, altM]);
const LEVEL_POSITIONS = [800, 820, 790, 760, 780].map((altM, index) => [index * 9000, altM]);
const STOPPED_POSITIONS = [800, 818].map((altM, index) => [index * 40, altM]);

test('steep steps at speed start a flight', () => {
  expect(deriveState(buildFixes(STEEP_POSITIONS))).toBe('flying');
});

test('a drive along a valley starts no flight', () => {
  expect(deriveState(buildFixes(LEVEL_POSITIONS))).toBe('landed');
});

test('level steps high above the terrain start a flight', () => {
  expect(deriveState(buildFixes(LEVEL_POSITIONS, { heightAboveGroundM: 600 }))).toBe('flying');
});

test('a steep drive that follows the terrain starts no flight', () => {
  expect(deriveState(buildFixes(STEEP_POSITIONS, { heightAboveGroundM: 25 }))).toBe('landed');
});

test('evidence from before the landing starts no flight', () => {
  const fixes = buildFixes(STEEP_POSITIONS);
  const pilot = { t: fixes[3].t, state: 'landed', stateChangedAt: fixes[3].t };

  expect(deriveState(fixes, pilot)).toBe('landed');
});

test('a first fix continues the flight that another source has seen', () => {
  expect(deriveState(buildFixes([[0, 2000]]), FLYING)).toBe('flying');
});

test('one slow, sparse step high above the terrain starts a flight', () => {
  expect(deriveState(buildStep(400, 50, { heightAboveGroundM: 300 }))).toBe('flying');
});

test('a stationary tracker with a wrong altitude starts no flight', () => {
  expect(deriveState(buildFixes(STOPPED_POSITIONS, { heightAboveGroundM: 300 }))).toBe('landed');
});

test.each([
  ['a glide', true, buildStep(3000, 0)],
  ['a climb above the launch', true, buildStep(200, 400)],
  ['a brisk walk uphill', false, buildStep(700, 130)],
  ['a drive at 60 km/h', false, buildStep(10_000, 0)],
  ['a slow drive on known terrain', false, buildStep(3000, 0, { heightAboveGroundM: 10 })],
])('isProbableTakeoff of %s is %s', (_, isExpected, fixes) => {
  expect(isProbableTakeoff(fixes)).toBe(isExpected);
});

test('sparse fixes that follow the terrain end the flight without a stop', () => {
  const fixes = buildFixes(LEVEL_POSITIONS.slice(0, 3), { heightAboveGroundM: 20 });

  expect(deriveState(fixes, FLYING)).toBe('landed');
});

test.each([
  [3, 'flying'],
  [5, 'landed'],
])(
  'after %i fixes at one position, 2.5 min apart with no altitude, the state is %s',
  (fixCount, expectedState) => {
    const fixes = buildFixes(Array(fixCount).fill([0, null]), { intervalMs: 2.5 * MINUTE_MS });

    expect(deriveState(fixes, FLYING)).toBe(expectedState);
  },
);

test('sparse fixes of level soaring do not end the flight', () => {
  const positions = [0, 300, 50].map((northM) => [northM, 900]);

  expect(deriveState(buildFixes(positions, { intervalMs: 2.5 * MINUTE_MS }), FLYING)).toBe(
    'flying',
  );
});

test('two sparse fixes at one position end the flight, despite altitude noise', () => {
  expect(deriveState(buildFixes(STOPPED_POSITIONS), FLYING)).toBe('landed');
});

test('passing one position twice above the terrain does not end the flight', () => {
  const fixes = buildFixes(STOPPED_POSITIONS, { heightAboveGroundM: 300 });

  expect(deriveState(fixes, FLYING)).toBe('flying');
});

test('slow progress with no altitude does not end the flight', () => {
  const fixes = buildFixes([0, 600, 1200, 1800].map((northM) => [northM, null]));

  expect(deriveState(fixes, FLYING)).toBe('flying');
});

test('a flight does not continue after two hours of silence', () => {
  const pilot = { ...FLYING, t: '2026-05-02T10:00:00.000Z' };

  expect(deriveState(buildFixes([[0, 2000]]), pilot)).toBe('landed');
});

test.each([
  ['a jump', 1000],
  ['a long gap', 60 * MINUTE_MS],
])('the speed over %s is unknown', (_, intervalMs) => {
  expect(deriveSpeedKmh(buildFixes(LEVEL_POSITIONS, { intervalMs }))).toBeNull();
});
