import { createHash } from 'node:crypto';

import { expect, test } from 'vitest';

import { createQrPath, getTaskQrText } from './taskQrCode';

/** The names are hashes, which compress poorly. */
function createTask(turnpointCount) {
  const turnpoints = Array.from({ length: turnpointCount }, (_, index) => ({
    name: createHash('sha256').update(String(index)).digest('base64'),
    lat: 45 + index / 100,
    lon: 6,
    radiusM: 400,
  }));
  return { type: 'open', turnpoints };
}

test.each([
  [5, /^XCTSK:/],
  [20, /^XCTSKZ:/],
])('writes %i turnpoints as %s', (turnpointCount, expectedPrefix) => {
  expect(getTaskQrText(createTask(turnpointCount))).toMatch(expectedPrefix);
});

test('returns undefined for a task that exceeds the largest QR code', () => {
  expect(getTaskQrText(createTask(100))).toBeUndefined();
});

test('fits the longest text in 177 modules and a quiet zone of 4 on each side', () => {
  expect(createQrPath('x'.repeat(2953)).moduleCount).toBe(185);
});
