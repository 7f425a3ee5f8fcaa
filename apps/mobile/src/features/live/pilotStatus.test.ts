import { expect, test } from 'vitest';

import { describePosition, getActivePilots } from './pilotStatus';

const NOW_MS = Date.parse('2026-05-02T13:00:00Z');
const SOS = { id: 'sos', pressedAt: '2026-05-01T10:00:00Z', seenBy: [] };

function buildPilot(ageS, overrides = {}) {
  const position = { t: new Date(NOW_MS - ageS * 1000).toISOString(), state: 'flying' };
  return {
    displayName: 'Anna',
    position,
    landingReport: null,
    sos: null,
    alert: null,
    ...overrides,
  };
}

test.each([
  [120, 'success'],
  [121, 'textSecondary'],
])('a fix that is %i s old has the colour %s', (ageS, expectedColor) => {
  expect(getActivePilots([buildPilot(ageS)], NOW_MS)[0].color).toBe(expectedColor);
});

test('hides a fix after 24 h', () => {
  expect(getActivePilots([buildPilot(86_400)], NOW_MS)).toEqual([]);
});

test('an SOS stays red however old its fix is', () => {
  expect(getActivePilots([buildPilot(90_000, { sos: SOS })], NOW_MS)[0].color).toBe('danger');
});

test('lists the most urgent pilot first', () => {
  const pilots = [
    buildPilot(0),
    buildPilot(0, { landingReport: { status: 'need_lift' } }),
    buildPilot(0, { alert: 'no_response' }),
    buildPilot(0, { sos: SOS, position: null }),
  ];

  expect(getActivePilots(pilots, NOW_MS).map(({ title }) => title)).toEqual([
    'SOS from Anna',
    'Check on Anna',
    'Anna needs a lift',
    'Anna',
  ]);
});

test.each([
  ['phone', 'Flying · 8 s ago'],
  ['ogn', 'Flying · 8 s ago\nVia Open Glider Network'],
])('describes a fix from %s that has no altitude or speed', (source, expectedText) => {
  const position = { ...buildPilot(8).position, altM: null, speedKmh: null, source };

  expect(describePosition({ position, isStale: false }, { nowMs: NOW_MS })).toBe(expectedText);
});
