import { writeXctskFile, writeXctskQr } from '@flight-logger/core';
import { expect, test } from 'vitest';

import { RACE_TASK } from '../../../../../test/support/plans';
import { parseTaskText } from './taskImport';

test.each([
  ['"radius": 15000', '"radius": -5', 'The radius of turnpoint 2'],
  ['"radius": 15000', '"radius": "15 km"', 'The radius of turnpoint 2'],
  ['"lat": 45.85', '"lat": 145.85', 'The position of turnpoint 1'],
  ['"lat": 45.85,', '', 'The position of turnpoint 1'],
  ['"altSmoothed": 956', '"altSmoothed": 95600', 'The altitude of turnpoint 1'],
  ['"name": "B12",', '', 'The name of turnpoint 2'],
  ['"ESS"', '"FINISH"', 'The type of turnpoint 3'],
  ['"ESS"', '"SSS"', 'The order of takeoff, start and end of speed section'],
  ['11:00:00Z', '11:00', 'The start gate'],
  ['"LINE"', '"ARCH"', 'The goal'],
  ['"CLASSIC"', '"AAT"', 'The setting "taskType"'],
])('names the cause when %s in a file becomes %j', (validText, invalidText, expectedSubject) => {
  const text = writeXctskFile(RACE_TASK).replace(validText, invalidText);

  expect(() => parseTaskText(text)).toThrow(`${expectedSubject} is missing or wrong`);
});

test('names the turnpoint whose position is damaged in a QR code', () => {
  const text = writeXctskQr(RACE_TASK).replace('"t":2,"z":"', '"t":2,"z":"!');

  expect(() => parseTaskText(text)).toThrow('The position of turnpoint 2 is missing or wrong');
});
