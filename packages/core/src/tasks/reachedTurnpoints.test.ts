import { describe, expect, test } from 'vitest';

import { findReachedTurnpoints } from './reachedTurnpoints';
import { createPosition, createRaceSettings, createTurnpoint } from './testFactories';

const GATE_MS = Date.parse('2026-06-01T11:00:00Z');
const TAKEOFF = createTurnpoint(-10_000, 0);

function createSegment(from, to, { startMs = GATE_MS, durationMs = 10_000 } = {}) {
  return {
    from: { ...createPosition(...from), timeMs: startMs },
    to: { ...createPosition(...to), timeMs: startMs + durationMs },
  };
}

function findReachedIndices(task, segment) {
  return findReachedTurnpoints(task, 1, segment).map(({ index }) => index);
}

describe('a 400 m cylinder', () => {
  const task = { type: 'open', turnpoints: [TAKEOFF, createTurnpoint(0, 0)] };

  test.each([
    ['entering', [-450, 0], [-350, 0]],
    ['leaving', [350, 0], [450, 0]],
    ['coming within 5 m from outside', [-450, 0], [-404, 0]],
    ['coming within 5 m from inside', [350, 0], [396, 0]],
    ['clipping it between two fixes outside', [-150, 390], [150, 390]],
  ])('is reached by %s', (_, from, to) => {
    expect(findReachedIndices(task, createSegment(from, to))).toEqual([1]);
  });

  test.each([
    ['stopping 6 m short', [-450, 0], [-406, 0]],
    ['passing 6 m outside', [-150, 406], [150, 406]],
    ['flying away from it', [450, 0], [550, 0]],
    ['staying inside', [-100, 0], [100, 0]],
    ['standing still', [-450, 0], [-450, 0]],
  ])('is not reached by %s', (_, from, to) => {
    expect(findReachedIndices(task, createSegment(from, to))).toEqual([]);
  });

  test('is not reached by the straight line across a 10 min gap', () => {
    const segment = createSegment([-3000, 0], [3000, 0], { durationMs: 600_000 });

    expect(findReachedIndices(task, segment)).toEqual([]);
  });

  test('is reached by a fix inside it after a 10 min gap', () => {
    const segment = createSegment([-3000, 0], [0, 0], { durationMs: 600_000 });

    expect(findReachedIndices(task, segment)).toEqual([1]);
  });
});

test.each([
  { radiiM: [500, 400], expectedIndices: [1, 2] },
  { radiiM: [400, 500], expectedIndices: [1] },
])('one inbound segment reaches radii $radiiM only in order', ({ radiiM, expectedIndices }) => {
  const cylinders = radiiM.map((radiusM) => createTurnpoint(0, 0, { radiusM }));
  const task = { type: 'open', turnpoints: [TAKEOFF, ...cylinders] };

  expect(findReachedIndices(task, createSegment([-550, 0], [-350, 0]))).toEqual(expectedIndices);
});

describe('a start cylinder', () => {
  const task = {
    type: 'goal',
    turnpoints: [TAKEOFF, createTurnpoint(0, 0, { role: 'start' }), createTurnpoint(9000, 0)],
    race: createRaceSettings({ gateTimes: ['11:00:00Z'] }),
  };

  function crossStart(crossingMs) {
    const segment = createSegment([345, 0], [445, 0], { startMs: crossingMs - 5000 });
    return findReachedTurnpoints(task, 1, segment);
  }

  test.each([60_000, 2000])('ignores a crossing %i ms before the gate', (leadMs) => {
    expect(crossStart(GATE_MS - leadMs)).toEqual([]);
  });

  test('reports the interpolated time of a crossing after the gate', () => {
    expect(crossStart(GATE_MS + 1000)).toMatchObject([{ timeMs: GATE_MS + 1000 }]);
  });
});

describe('a 200 m goal line', () => {
  const task = {
    type: 'goal',
    turnpoints: [TAKEOFF, createTurnpoint(0, 0, { radiusM: 100 })],
    race: createRaceSettings({ goalType: 'line' }),
  };

  test.each([
    ['crossing it', [-80, 90], [80, 90]],
    ['entering the semicircle behind it', [50, 150], [50, 50]],
  ])('is reached by %s', (_, from, to) => {
    expect(findReachedIndices(task, createSegment(from, to))).toEqual([1]);
  });

  test.each([
    ['landing 20 m short', [-120, 0], [-20, 0]],
    ['passing beyond its end', [-50, 110], [50, 110]],
  ])('is not reached by %s', (_, from, to) => {
    expect(findReachedIndices(task, createSegment(from, to))).toEqual([]);
  });
});
