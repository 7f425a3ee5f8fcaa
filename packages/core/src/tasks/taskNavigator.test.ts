import { describe, expect, test } from 'vitest';

import { TaskNavigator } from './taskNavigator';
import { createPosition, createRaceSettings, createTurnpoint } from './testFactories';

const OUT_AND_RETURN = {
  type: 'out_return',
  turnpoints: [createTurnpoint(0, 0), createTurnpoint(10_000, 0, { name: 'Peak', radiusM: 1000 })],
};

function createFix(eastM, timeMs) {
  return { ...createPosition(eastM, 0), timeMs };
}

function createNavigatorAfter(eastingsM) {
  const taskNavigator = new TaskNavigator(OUT_AND_RETURN);
  eastingsM.forEach((eastM, index) => taskNavigator.addFix(createFix(eastM, index * 1000)));
  return taskNavigator;
}

describe('a plan', () => {
  test('has no guidance before the first fix', () => {
    expect(createNavigatorAfter([]).getGuidance()).toBeUndefined();
  });

  test('guides to the second turnpoint from a first fix inside the first cylinder', () => {
    expect(createNavigatorAfter([0]).getGuidance()).toMatchObject({
      nextTurnpoint: { name: 'Peak' },
      distanceToEdgeM: expect.closeTo(9000, 0),
      bearingDeg: expect.closeTo(90, 1),
      remainingDistanceM: expect.closeTo(17_600, 0),
    });
  });

  test('guides to the first turnpoint from a first fix outside its cylinder', () => {
    expect(createNavigatorAfter([2000]).getGuidance()).toMatchObject({
      nextIndex: 0,
      distanceToEdgeM: expect.closeTo(1600, 0),
      bearingDeg: expect.closeTo(270, 1),
    });
  });

  test.each([
    { eastM: 10, expectedDistanceM: 17_590 },
    { eastM: 12_000, expectedDistanceM: 11_600 },
  ])('updates the remaining distance after moving $eastM m', ({ eastM, expectedDistanceM }) => {
    const taskNavigator = createNavigatorAfter([0]);
    taskNavigator.getGuidance();

    taskNavigator.addFix(createFix(eastM, 1_800_000));

    expect(taskNavigator.getGuidance().remainingDistanceM).toBeCloseTo(expectedDistanceM, 0);
  });

  test('moves the touch point when the pilot approaches from another side', () => {
    const taskNavigator = createNavigatorAfter([0, 9100]);
    taskNavigator.getGuidance();

    taskNavigator.addFix({ ...createPosition(0, 3000), timeMs: 1_800_000 });

    expect(taskNavigator.getGuidance().remainingDistanceM).toBeCloseTo(2600, 0);
  });

  test('points at the edge while the pilot drifts along it, 20 m away', () => {
    const taskNavigator = createNavigatorAfter([0, 8980]);
    taskNavigator.getGuidance();

    taskNavigator.addFix({ ...createPosition(8980, 20), timeMs: 3000 });

    expect(Math.abs(taskNavigator.getGuidance().bearingDeg - 90)).toBeLessThan(6);
  });

  test('reports goal on returning to the first cylinder', () => {
    const taskNavigator = createNavigatorAfter([0, 9100]);

    expect(taskNavigator.addFix(createFix(300, 2000))).toMatchObject([{ index: 2 }]);
    expect(taskNavigator.isComplete()).toBe(true);
  });

  test('is not complete on returning without the turnpoint', () => {
    expect(createNavigatorAfter([0, 8000, 0]).isComplete()).toBe(false);
  });

  test('ignores a fix older than the previous one', () => {
    expect(createNavigatorAfter([0, 100]).addFix(createFix(9500, 500))).toEqual([]);
  });

  test('detects a crossing that spans a restart', () => {
    const json = JSON.stringify(createNavigatorAfter([0, 8950]).getProgress());
    const progress = JSON.parse(json);

    const reached = new TaskNavigator(OUT_AND_RETURN, progress).addFix(createFix(9200, 30_000));

    expect(reached).toMatchObject([{ turnpoint: { name: 'Peak' } }]);
  });
});

describe('manual selection', () => {
  test('skips to the next turnpoint without another fix', () => {
    const taskNavigator = createNavigatorAfter([0, 5000]);
    taskNavigator.getGuidance();

    taskNavigator.selectNextTurnpoint();

    expect(taskNavigator.getGuidance().remainingDistanceM).toBeCloseTo(4600, 0);
  });

  test('returns to the goal in one step after skipping past the end', () => {
    const taskNavigator = createNavigatorAfter([0, 9100, 0]);

    taskNavigator.selectNextTurnpoint();
    taskNavigator.selectPreviousTurnpoint();

    expect(taskNavigator.getGuidance().nextIndex).toBe(2);
  });

  test('stops at the first turnpoint', () => {
    const taskNavigator = createNavigatorAfter([2000]);

    taskNavigator.selectPreviousTurnpoint();

    expect(taskNavigator.getGuidance().nextIndex).toBe(0);
  });
});

describe('a race', () => {
  function createRaceNavigator(time, raceOverrides) {
    const turnpoints = [
      createTurnpoint(0, 0, { role: 'takeoff' }),
      createTurnpoint(0, 0, { role: 'start', radiusM: 3000 }),
      createTurnpoint(10_000, 0),
    ];
    const race = createRaceSettings({ gateTimes: ['11:00:00Z', '11:15:00Z'], ...raceOverrides });
    const taskNavigator = new TaskNavigator({ type: 'goal', turnpoints, race });
    taskNavigator.addFix(createFix(1000, Date.parse(`2026-06-01T${time}Z`)));
    return taskNavigator;
  }

  test('guides to the edge of the start from outside the takeoff cylinder', () => {
    expect(createRaceNavigator('10:00').getGuidance()).toMatchObject({
      nextIndex: 1,
      isInsideCylinder: true,
      distanceToEdgeM: expect.closeTo(2000, 0),
    });
  });

  test.each([
    ['10:50', { isStartOpen: false, timeUntilGateMs: 600_000 }],
    ['11:00', { isStartOpen: true, timeUntilGateMs: 900_000 }],
    ['11:20', { isStartOpen: true, timeUntilGateMs: undefined }],
  ])('reports the gates at %s as %j', (time, expectedGuidance) => {
    expect(createRaceNavigator(time).getGuidance()).toMatchObject(expectedGuidance);
  });

  test('stops the gate countdown once the pilot has started', () => {
    const taskNavigator = createRaceNavigator('11:01');

    taskNavigator.addFix(createFix(3100, Date.parse('2026-06-01T11:05Z')));

    expect(taskNavigator.getGuidance().timeUntilGateMs).toBeUndefined();
  });

  test('counts down to a gate after midnight UTC', () => {
    const taskNavigator = createRaceNavigator('23:50', { gateTimes: ['00:10:00Z'] });

    expect(taskNavigator.getGuidance().timeUntilGateMs).toBe(1_200_000);
  });

  test('keeps the start open after midnight UTC', () => {
    const taskNavigator = createRaceNavigator('00:10', { gateTimes: ['23:50:00Z'] });

    expect(taskNavigator.getGuidance().isStartOpen).toBe(true);
  });

  test('counts down to a deadline more than 12 h ahead', () => {
    const taskNavigator = createRaceNavigator('08:00', { deadlineTime: '21:00:00Z' });

    expect(taskNavigator.getGuidance().timeUntilDeadlineMs).toBe(13 * 3_600_000);
  });
});
