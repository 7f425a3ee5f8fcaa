import { expect, test } from 'vitest';

import { getTimeUntilGateMs } from './taskReadings';

test.each([
  [20_000, 40_000],
  [59_900, 1000],
  [60_000, undefined],
])('%i ms after a fix that was 60 s before the gate, returns %s ms', (nowMs, expectedMs) => {
  const loadedTask = {
    guidance: { timeUntilGateMs: 60_000 },
    progress: { lastFix: { timeMs: 0 } },
  };

  expect(getTimeUntilGateMs(loadedTask, nowMs)).toBe(expectedMs);
});
