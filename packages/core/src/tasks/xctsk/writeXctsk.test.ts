import { describe, expect, test } from 'vitest';

import { parseXctsk } from './parseXctsk';
import { writeCompressedXctskQr, writeXctskFile, writeXctskQr } from './writeXctsk';

const TURNPOINTS = [
  { name: 'Planfait', lat: 45.85301, lon: 6.22302, radiusM: 400, altitudeM: 950 },
  { name: 'Dent d’Arclusaz 🪂', lat: 45.6, lon: 6.2, radiusM: 25_000, description: 'Crête "sud"' },
  { name: 'Doussard', lat: 45.78, lon: 6.22, radiusM: 100 },
];
const ROLES = ['takeoff', 'start', 'speed_section_end'];
const RACE_TASK = {
  type: 'goal',
  turnpoints: TURNPOINTS.map((turnpoint, index) => ({ ...turnpoint, role: ROLES[index] })),
  race: {
    earthModel: 'fai_sphere',
    takeoffOpenTime: '10:00:00Z',
    takeoffCloseTime: '12:00:00Z',
    startType: 'elapsed_time',
    gateTimes: ['11:00:00Z', '11:15:00Z'],
    goalType: 'line',
    deadlineTime: '16:30:00Z',
    finishHeightM: 50,
  },
};

describe.each([
  ['file', writeXctskFile],
  ['QR code', writeXctskQr],
  ['compressed QR code', writeCompressedXctskQr],
])('a round trip through a %s', (_, writeTask) => {
  test('keeps every race setting', () => {
    expect(parseXctsk(writeTask(RACE_TASK))).toEqual(RACE_TASK);
  });

  test.each([
    ['open', 3],
    ['out_return', 2],
    ['triangle', 3],
    ['goal', 3],
  ])('keeps a plan of type %s', (type, turnpointCount) => {
    const task = { type, turnpoints: TURNPOINTS.slice(0, turnpointCount) };

    expect(parseXctsk(writeTask(task))).toMatchObject(task);
  });
});

test('writes the closing turnpoint of a triangle', () => {
  const file = JSON.parse(writeXctskFile({ type: 'triangle', turnpoints: TURNPOINTS }));

  expect(file.turnpoints.map(({ radius }) => radius)).toEqual([400, 25_000, 100, 400]);
});

test('writes the numeric codes of the QR format', () => {
  const qr = JSON.parse(writeXctskQr(RACE_TASK).replace('XCTSK:', ''));

  expect(qr).toMatchObject({
    version: 2,
    e: 1,
    t: [{}, { t: 2 }, { t: 3 }],
    s: { t: 2, d: 2 },
    g: { t: 1 },
  });
});
