import { expect, test } from 'vitest';

import { MemoryKeyValueStore } from '../../../../dev/fakes/memoryStores';
import { DiagnosticLog } from './diagnosticLog';

test.each([
  ['Invalid position 45.85312 6.22291', 'Invalid position # #'],
  ['Bad record B1100004551186N00613374E', 'Bad record B#N#E'],
  ['Bad vertex 45:51:11 N', 'Bad vertex # N'],
  ['No account for pilot@pilots.example', 'No account for #'],
])('masks the private part of "%s"', (message, expected) => {
  const log = new DiagnosticLog({
    keyValueStore: new MemoryKeyValueStore(),
    clock: { getTimeMs: () => 0 },
  });

  log.recordError('Import', new Error(message));

  expect(log.getText()).toBe(`1970-01-01T00:00:00.000Z Import: Error: ${expected}`);
});
