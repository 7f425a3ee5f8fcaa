import { describe, expect, test } from 'vitest';

import { AirspaceIndex } from './airspaceIndex';
import { AirspaceMonitor } from './airspaceMonitor';
import { createFix, createRectangle, START_MS } from './testSupport';

const AIRSPACE = createRectangle();
const createMonitor = (airspaces = [AIRSPACE], options = {}) =>
  new AirspaceMonitor(new AirspaceIndex(airspaces), options);
const createInsideFix = (elapsedS) => createFix(elapsedS, 1000, 0, 2000);
const createCirclingFix = (elapsedS, centerEastM) =>
  createFix(elapsedS, centerEastM + 40 * Math.sin(elapsedS / 4), 40 * Math.cos(elapsedS / 4), 2000);

/** Returns the first warning, if any, at each second. */
function collectWarnings(monitor, durationS, getFix) {
  return Array.from(
    { length: durationS },
    (_, elapsedS) => monitor.addFix(getFix(elapsedS)).warnings[0],
  );
}

function getAnnouncementTimesS(warnings) {
  return warnings.flatMap((warning, elapsedS) => (warning?.isAnnouncementDue ? [elapsedS] : []));
}

function getLevelSequence(warnings) {
  const levels = warnings.map((warning) => warning?.level ?? 'none');
  return levels.filter((level, index) => level !== levels[index - 1]);
}

describe('warnings', () => {
  test.each([
    ['parallel to the boundary', {}, (elapsedS) => createFix(elapsedS, -150, 10 * elapsedS, 2000)],
    [
      'away from the boundary',
      {},
      (elapsedS) => createFix(elapsedS, -150 - 10 * elapsedS, 0, 2000),
    ],
    [
      'under the floor',
      { floor: '2100m' },
      (elapsedS) => createFix(elapsedS, 10 * elapsedS, 0, 2000 - elapsedS),
    ],
    [
      'with one GPS jump',
      {},
      (elapsedS) => createFix(elapsedS, elapsedS === 50 ? -1500 : -2000, 0, 2000),
    ],
  ])('gives none on a flight %s', (_description, options, getFix) => {
    const warnings = collectWarnings(createMonitor([createRectangle(options)]), 120, getFix);

    expect(getLevelSequence(warnings)).toEqual(['none']);
  });

  test('warns in level flight 80 m under a floor', () => {
    const monitor = createMonitor([createRectangle({ floor: '2080m' })]);

    expect(monitor.addFix(createInsideFix(0)).warnings).toMatchObject([{ level: 'approaching' }]);
  });

  test('holds one warning while circling near the boundary', () => {
    const warnings = collectWarnings(createMonitor(), 600, (elapsedS) =>
      createCirclingFix(elapsedS, -300),
    );

    expect(getLevelSequence(warnings)).toEqual(['none', 'approaching']);
  });

  test('holds the level while circling over the boundary', () => {
    const warnings = collectWarnings(createMonitor(), 600, (elapsedS) =>
      createCirclingFix(elapsedS, 0),
    );

    expect(getLevelSequence(warnings)).toEqual(['possiblyInside', 'inside']);
  });

  test('ends the warning after leaving', () => {
    const warnings = collectWarnings(createMonitor(), 90, (elapsedS) =>
      createFix(elapsedS, 200 - 10 * elapsedS, 0, 2000),
    );

    expect(getLevelSequence(warnings)).toEqual(['inside', 'possiblyInside', 'approaching', 'none']);
  });

  test('warns at any height over a limit above unknown terrain', () => {
    const monitor = createMonitor([createRectangle({ ceiling: '300m AGL' })]);

    expect(monitor.addFix(createInsideFix(0)).warnings).toMatchObject([
      { level: 'possiblyInside', vertical: { relation: 'unknownTerrain' } },
    ]);
  });

  test('warns of an airspace whose published times have run out', () => {
    const activation = '2026-05-31T08:00Z/2026-05-31T16:00Z';
    const monitor = createMonitor([createRectangle({ activation })]);

    expect(monitor.addFix(createInsideFix(0)).warnings).toMatchObject([{ level: 'inside' }]);
  });

  test('warns of a flight level when the barometer is stuck 1,000 m lower', () => {
    const monitor = createMonitor([createRectangle({ floor: 'FL70' })]);

    expect(monitor.addFix({ ...createInsideFix(0), baroAltM: 1000 }).warnings).toMatchObject([
      { level: 'possiblyInside', vertical: { method: 'gpsForPressure' } },
    ]);
  });

  test('lists the most severe warning first', () => {
    const monitor = createMonitor([createRectangle({ westM: 1050 }), AIRSPACE]);

    expect(monitor.addFix(createInsideFix(0)).warnings).toMatchObject([
      { level: 'inside' },
      { level: 'approaching' },
    ]);
  });
});

describe('announcements', () => {
  test('announces each escalation once', () => {
    const warnings = collectWarnings(createMonitor(), 130, (elapsedS) =>
      createFix(elapsedS, 10 * elapsedS - 1000, 0, 2000),
    );

    const announcedLevels = getAnnouncementTimesS(warnings).map((timeS) => warnings[timeS].level);

    expect(announcedLevels).toEqual(['approaching', 'possiblyInside', 'inside']);
  });

  test('repeats every minute while inside', () => {
    expect(getAnnouncementTimesS(collectWarnings(createMonitor(), 130, createInsideFix))).toEqual([
      0, 60, 120,
    ]);
  });

  test('announces an activation a minute ahead and when it starts', () => {
    const monitor = createMonitor([createRectangle({ activation: '2026-06-01T12:05Z/NONE' })]);

    expect(getAnnouncementTimesS(collectWarnings(monitor, 310, createInsideFix))).toEqual([
      240, 300,
    ]);
  });
});

describe('muting', () => {
  function createMutedMonitor(airspaces, durationMs) {
    const monitor = createMonitor(airspaces);
    monitor.addFix(createInsideFix(0));
    monitor.muteAirspace(AIRSPACE.id, durationMs);
    return monitor;
  }

  test('announces again when the mute expires', () => {
    expect(
      getAnnouncementTimesS(collectWarnings(createMutedMonitor(), 310, createInsideFix)),
    ).toEqual([300]);
  });

  test('limits a mute to one hour', () => {
    const { warnings } = createMutedMonitor([AIRSPACE], Infinity).addFix(createInsideFix(1));

    expect(warnings[0].mutedUntilMs).toBe(START_MS + 3_600_000);
  });

  test('leaves other airspaces unmuted', () => {
    const other = createRectangle({ name: 'Other area' });

    const { warnings } = createMutedMonitor([AIRSPACE, other]).addFix(createInsideFix(1));

    expect(warnings[0]).toMatchObject({ airspace: other, mutedUntilMs: undefined });
  });

  test('ends a mute when the clock steps back', () => {
    const { warnings } = createMutedMonitor().addFix(createInsideFix(-3600));

    expect(warnings[0].isAnnouncementDue).toBe(true);
  });
});

describe('filters and data', () => {
  test.each([
    ['class E', { airspaceClass: 'E' }],
    ['airspace that is not yet active', { activation: '2026-06-01T13:00Z/NONE' }],
    [
      'airspace between two activations',
      { activation: 'NONE/2026-06-01T11:00Z\nAA 2026-06-01T13:00Z/NONE' },
    ],
  ])('ignores %s by default', (_description, options) => {
    expect(createMonitor([createRectangle(options)]).addFix(createInsideFix(0))).toMatchObject({
      nearest: undefined,
      warnings: [],
      hasAirspaceData: true,
    });
  });

  test('ends a warning at once when its category is deselected', () => {
    const monitor = createMonitor();
    monitor.addFix(createInsideFix(0));

    monitor.setCategories(['prohibited']);

    expect(monitor.addFix(createInsideFix(1)).warnings).toEqual([]);
  });

  test.each([
    ['no airspace', []],
    ['only distant airspace', [createRectangle({ westM: 80_000, eastM: 90_000 })]],
  ])('reports missing data with %s loaded', (_description, airspaces) => {
    expect(createMonitor(airspaces).addFix(createInsideFix(0))).toMatchObject({
      hasAirspaceData: false,
      hasTerrainData: false,
    });
  });
});

test('does not repeat a warning when the same airspace is loaded again', () => {
  const monitor = createMonitor();
  monitor.addFix(createInsideFix(0));

  monitor.setIndex(new AirspaceIndex([createRectangle()]));

  expect(monitor.addFix(createInsideFix(1)).warnings).toMatchObject([{ isAnnouncementDue: false }]);
});
