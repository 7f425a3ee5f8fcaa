import { parseIgc, parseXctsk, TaskNavigator } from '@flight-logger/core';
import { expect, test } from 'vitest';

import { readSampleText } from '../../dev/sampleData';

// Official times belong to a fix, whereas the navigator interpolates to the 5 m tolerance.
const TIME_TOLERANCE_MS = 2000;

function replayRace(directory) {
  const task = parseXctsk(readSampleText(`${directory}/task.xctsk`));
  return JSON.parse(readSampleText(`${directory}/expected.json`)).pilots.map((expected) => {
    const taskNavigator = new TaskNavigator(task);
    const { points } = parseIgc(readSampleText(`${directory}/${expected.file}`));
    const reachedTurnpoints = points.flatMap((point) => taskNavigator.addFix(point));
    return { expected, reachedTurnpoints, isComplete: taskNavigator.isComplete() };
  });
}

const results = [...replayRace('formats/race'), ...replayRace('formats/race/original-igc')];
const finishers = results.filter(({ expected }) => expected.inGoal);
const nonFinishers = results.filter(({ expected }) => !expected.inGoal);

test.each(results)('$expected.file is in goal: $expected.inGoal', ({ expected, isComplete }) => {
  expect(isComplete).toBe(expected.inGoal);
});

test.each(finishers)('$expected.file ends the speed section at the scored time', (result) => {
  const expectedTimeMs = Date.parse(result.expected.endOfSpeedSectionTime);

  const { timeMs } = result.reachedTurnpoints.find(
    ({ turnpoint }) => turnpoint.role === 'speed_section_end',
  );

  expect(Math.abs(timeMs - expectedTimeMs)).toBeLessThan(TIME_TOLERANCE_MS);
});

test.each(nonFinishers)('$expected.file stops after the expected turnpoint', (result) => {
  expect(result.reachedTurnpoints.at(-1).index).toBe(result.expected.computedLastTurnpointIndex);
});
