import { randomUUID } from 'node:crypto';

import { getDefaultEquipmentFields } from '@flight-logger/contract';
import { describe, expect, test } from 'vitest';

import {
  createCompetition,
  createDistanceTrack,
  createEditedFile,
  joinCompetition,
} from '../../../../../test/support/competitions';
import { buildFlight, createFlight } from '../../../../../test/support/flights';
import { createPilot, patchRecord } from '../../../../../test/support/pilots';
import { createTestServer } from '../../../../../test/support/testServer';
import { entries } from './tables';

const server = await createTestServer();

/** The pilot is also the organiser. */
async function createEntrant(fields?) {
  const pilot = await createPilot(server);
  const competition = await createCompetition(pilot, fields);
  await joinCompetition(competition, pilot);
  return { pilot, competition };
}

function createPublicFlight(pilot, distanceKm, startAt?, fields?) {
  return createFlight(pilot, {
    visibility: 'public',
    points: createDistanceTrack(distanceKm, startAt),
    ...fields,
  });
}

async function fetchScore(pilot, competition) {
  return (await pilot.client.get(competition.path)).body.ownEntry.score;
}

async function fetchScoreKm(pilot, competition) {
  return Math.round((await fetchScore(pilot, competition)) / 1000);
}

async function fetchOwnFlights(pilot, competition) {
  return (await pilot.client.get(`${competition.path}/entries/${pilot.id}/flights`)).body;
}

test.each([
  ['distance', 18_000, -2],
  ['points', 18, 1],
  ['hours', 0.3, 6],
  ['flights', 2, 6],
])(
  'scoring by %s sums 6 km in 6 min and 12 km in 12 min to %d',
  async (scoring, expectedScore, digitCount) => {
    const { pilot, competition } = await createEntrant({ scoring });

    await createPublicFlight(pilot, 6);
    await createPublicFlight(pilot, 12, '2026-05-03T11:00:00Z');

    expect(await fetchScore(pilot, competition)).toBeCloseTo(expectedScore, digitCount);
  },
);

test.each([
  ['private', undefined, { visibility: 'private' }],
  ['manual', undefined, { source: 'manual', trackSha256: null, manualDistanceM: 5000 }],
  // 00:30 on 1 June at the takeoff.
  ['outside_dates', '2026-05-31T22:30:00Z', {}],
])('a flight with the status %s does not score', async (status, startAt, fields) => {
  const { pilot, competition } = await createEntrant();

  await createPublicFlight(pilot, 5, startAt, fields);

  expect(await fetchScore(pilot, competition)).toBe(0);
  expect(await fetchOwnFlights(pilot, competition)).toMatchObject([{ status }]);
});

test('a flight does not score before its file is uploaded', async () => {
  const { pilot, competition } = await createEntrant({ scoring: 'hours' });
  const flight = buildFlight({ visibility: 'public' });
  await pilot.client.put(flight.path, { fields: flight.fields, updatedAt: {} });

  await pilot.client.post(`${competition.path}/recompute`);

  expect(await fetchScore(pilot, competition)).toBe(0);
  expect(await fetchOwnFlights(pilot, competition)).toMatchObject([{ status: 'not_analyzed' }]);
});

test.each([
  ['overlapping', {}, '2026-05-02T11:02:00Z'],
  ['not_among_best', { bestFlightCount: 1 }, '2026-05-03T11:00:00Z'],
])('the shorter of two flights can be %s', async (status, fields, startAt) => {
  const { pilot, competition } = await createEntrant(fields);

  await createPublicFlight(pilot, 8);
  await createPublicFlight(pilot, 5, startAt);

  expect(await fetchScoreKm(pilot, competition)).toBe(8);
  expect(await fetchOwnFlights(pilot, competition)).toMatchObject([
    { status: 'counted' },
    { status },
  ]);
});

test('the score follows a corrected landing time', async () => {
  const { pilot, competition } = await createEntrant();
  const flight = await createPublicFlight(pilot, 10);

  await patchRecord(pilot, flight.path, { endAt: '2026-05-02T11:04:00.000Z' });
  await server.waitForJobs();

  expect(await fetchScoreKm(pilot, competition)).toBe(4);
});

test('the recompute endpoint repairs a stored score', async () => {
  const { pilot, competition } = await createEntrant();
  await createPublicFlight(pilot, 5);
  await server.database.update(entries).set({ score: 99_000 });

  await pilot.client.post(`${competition.path}/recompute`);

  expect(await fetchScoreKm(pilot, competition)).toBe(5);
});

describe('wing classes', () => {
  test("a flight with no wing has the profile's class", async () => {
    const { pilot, competition } = await createEntrant({ wingClasses: ['hang'] });
    await createPublicFlight(pilot, 5);

    await patchRecord(pilot, `/profiles/${pilot.id}`, { wingClass: 'hang' });

    expect(await fetchScoreKm(pilot, competition)).toBe(5);
  });

  test('a wing that syncs after its flight decides the class', async () => {
    const { pilot, competition } = await createEntrant({ wingClasses: ['para'] });
    const equipmentId = randomUUID();
    await createPublicFlight(pilot, 5, undefined, { equipmentId });
    const fields = { ...getDefaultEquipmentFields('wing', 'paramotor'), model: 'Reflex' };

    await pilot.client.put(`/equipment/${equipmentId}`, { fields, updatedAt: {} });

    expect(await fetchScore(pilot, competition)).toBe(0);
    expect(await fetchOwnFlights(pilot, competition)).toMatchObject([{ status: 'wing_class' }]);
  });
});

test.each([
  { description: 'an edited header', overrides: {}, expectedKm: 0 },
  { description: 'another altitude', overrides: { gpsAltM: 3000, baroAltM: 3000 }, expectedKm: 5 },
])(
  "another pilot's track with the same takeoff and $description scores $expectedKm km",
  async ({ overrides, expectedKm }) => {
    const { pilot: first, competition } = await createEntrant();
    const second = await createPilot(server);
    await joinCompetition(competition, second);
    await createPublicFlight(first, 5);
    const points = createDistanceTrack(5).map((point) => ({ ...point, ...overrides }));

    await createFlight(second, { visibility: 'public', points, file: createEditedFile(points) });

    expect(await fetchScoreKm(second, competition)).toBe(expectedKm);
  },
);

describe('one file saved by two pilots', () => {
  async function createCopies() {
    const { pilot: first, competition } = await createEntrant();
    const second = await createPilot(server);
    await joinCompetition(competition, second);
    const firstFlight = await createPublicFlight(first, 5);
    await createPublicFlight(second, 5);
    return { first, second, firstFlight, competition };
  }

  test('scores for the first only', async () => {
    const { first, second, competition } = await createCopies();

    expect(await fetchScoreKm(first, competition)).toBe(5);
    expect(await fetchScoreKm(second, competition)).toBe(0);
    expect(await fetchOwnFlights(second, competition)).toMatchObject([
      { status: 'duplicate_file' },
    ]);
  });

  test('does not reveal a private copy', async () => {
    const { first, second, firstFlight, competition } = await createCopies();

    await patchRecord(first, firstFlight.path, { visibility: 'private' });

    expect(await fetchOwnFlights(second, competition)).toMatchObject([{ status: 'counted' }]);
  });

  test('scores for the second once the first copy is excluded', async () => {
    const { first, second, firstFlight, competition } = await createCopies();

    await first.client.put(`${competition.path}/exclusions/${firstFlight.id}`, { reason: 'Copy' });

    expect(await fetchScoreKm(second, competition)).toBe(5);
  });
});

describe('an excluded flight', () => {
  async function createExcludedFlight() {
    const { pilot, competition } = await createEntrant();
    const flight = await createPublicFlight(pilot, 5);
    await pilot.client.put(`${competition.path}/exclusions/${flight.id}`, { reason: 'Airspace' });
    return { pilot, competition, flight };
  }

  test('shows its reason', async () => {
    const { pilot, competition } = await createExcludedFlight();

    expect(await fetchOwnFlights(pilot, competition)).toMatchObject([
      { status: 'excluded', exclusionReason: 'Airspace' },
    ]);
  });

  test('stays excluded when another recording replaces it', async () => {
    const { pilot, competition, flight } = await createExcludedFlight();

    await pilot.client.delete(flight.path);
    await createPublicFlight(pilot, 6);

    expect(await fetchScore(pilot, competition)).toBe(0);
  });

  test('stays excluded after leaving and joining again', async () => {
    const { pilot, competition } = await createExcludedFlight();

    await pilot.client.delete(`${competition.path}/entry`);
    await joinCompetition(competition, pilot);

    expect(await fetchScore(pilot, competition)).toBe(0);
  });

  test('counts again once the organiser deletes the exclusion', async () => {
    const { pilot, competition, flight } = await createExcludedFlight();

    await pilot.client.delete(`${competition.path}/exclusions/${flight.id}`);

    expect(await fetchScoreKm(pilot, competition)).toBe(5);
  });
});
