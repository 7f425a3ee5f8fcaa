import { sql } from 'drizzle-orm';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import {
  createCompetition,
  createDistanceTrack,
  createEditedFile,
  joinCompetition,
} from '../../../../../test/support/competitions';
import { createFlight } from '../../../../../test/support/flights';
import { requireSuccess } from '../../../../../test/support/httpClient';
import { createPilot, patchRecord } from '../../../../../test/support/pilots';
import { createTestServer } from '../../../../../test/support/testServer';

const server = await createTestServer();

// Few tracks, so that pilots often hold the same file. The first three overlap in a chain.
const TRACKS = [
  createDistanceTrack(4, '2026-05-02T11:00:00Z'),
  createDistanceTrack(5, '2026-05-02T11:03:00Z'),
  createDistanceTrack(6, '2026-05-02T11:07:00Z'),
  createDistanceTrack(3, '2026-05-03T11:00:00Z'),
  createDistanceTrack(7, '2026-05-04T11:00:00Z'),
];

/** Each resolves once the server has accepted the change. */
const OPERATIONS = {
  async saveFlight({ pilot, flights }, { trackIndex, isEdited, visibility }) {
    const points = TRACKS[trackIndex];
    const file = isEdited ? createEditedFile(points) : undefined;
    flights.push(await createFlight(pilot, { points, file, visibility }));
  },
  setVisibility: ({ pilot, flight }, { visibility }) =>
    flight && patchRecord(pilot, flight.path, { visibility }),
  correctLanding: ({ pilot, flight }) =>
    flight &&
    patchRecord(pilot, flight.path, {
      endAt: new Date(Date.parse(flight.fields.startAt) + 120_000),
    }),
  correctTakeoff: ({ pilot, flight }) =>
    flight &&
    patchRecord(pilot, flight.path, {
      startAt: new Date(Date.parse(flight.fields.startAt) + 30_000),
    }),
  deleteFlight: ({ pilot, flight }) =>
    flight && pilot.client.delete(flight.path).then(requireSuccess),
  setWingClass: ({ pilot }, { wingClass }) =>
    patchRecord(pilot, `/profiles/${pilot.id}`, { wingClass }),
  joinCompetition: ({ pilot, competition }) => joinCompetition(competition, pilot),
  leaveCompetition: ({ pilot, competition }) =>
    pilot.client.delete(`${competition.path}/entry`).then(requireSuccess),
  editRules: ({ organiser, competition }, { rules }) =>
    organiser.client
      .put(competition.path, { ...competition.fields, ...rules })
      .then(requireSuccess),
};

const operationArbitrary = fc.record({
  name: fc.constantFrom('saveFlight', 'saveFlight', 'saveFlight', ...Object.keys(OPERATIONS)),
  pilotIndex: fc.nat(2),
  competitionIndex: fc.nat(1),
  flightIndex: fc.nat(9),
  trackIndex: fc.nat(TRACKS.length - 1),
  isEdited: fc.boolean(),
  visibility: fc.constantFrom('public', 'friends', 'private'),
  wingClass: fc.constantFrom('para', 'hang'),
  rules: fc.record({
    scoring: fc.constantFrom('distance', 'points', 'hours', 'flights'),
    startsAt: fc.constantFrom('2026-05-02', '2026-05-03'),
    endsAt: fc.constantFrom('2026-05-03', '2026-05-04'),
    bestFlightCount: fc.constantFrom(null, 1, 2),
    wingClasses: fc.constantFrom(['para'], ['para', 'hang', 'paramotor']),
  }),
});

async function queryRows(query) {
  return (await server.database.execute(query)).rows;
}

/** Recounts one entry from the tables, with none of the product's scoring code. */
async function recountEntry(entry) {
  const eligibleFlights = await queryRows(sql`
    select flights.* from flights
    join entries using (pilot_id)
    join profiles on profiles.id = pilot_id
    join competitions on competitions.id = competition_id
    where competition_id = ${entry.competition_id} and visibility <> 'private'
      and analysis_version is not null and local_date between starts_at and ends_at
      and wing_class = any(wing_classes)
    order by flights.created_at, flights.id`);
  const isFirstPilotWith = (flight, columns) =>
    eligibleFlights.find((other) => columns.every((column) => other[column] === flight[column]))
      .pilot_id === flight.pilot_id;
  const longestFirst = eligibleFlights
    .filter((flight) => flight.pilot_id === entry.pilot_id)
    .filter((flight) => isFirstPilotWith(flight, ['track_sha256']))
    .filter((flight) => isFirstPilotWith(flight, ['start_at', 'takeoff_lat', 'takeoff_lon']))
    .sort(
      (first, second) => second.duration_ms - first.duration_ms || (first.id < second.id ? -1 : 1),
    );
  const distinctFlights = [];
  for (const flight of longestFirst) {
    if (
      distinctFlights.every(
        (other) => other.end_at <= flight.start_at || flight.end_at <= other.start_at,
      )
    ) {
      distinctFlights.push(flight);
    }
  }
  return distinctFlights
    .map(
      (flight) =>
        ({
          distance: flight.free_distance_m,
          points: flight.xc_route.score,
          hours: flight.duration_ms / 3_600_000,
          flights: 1,
        })[entry.scoring],
    )
    .map((score) => (entry.scoring === 'points' ? Number(score.toFixed(2)) : score))
    .sort((first, second) => second - first)
    .slice(0, entry.best_flight_count ?? undefined)
    .reduce((sum, score) => sum + score, 0);
}

async function checkStoredScores() {
  await server.waitForJobs();
  const entries = await queryRows(
    sql`select * from entries join competitions on id = competition_id`,
  );
  for (const entry of entries) {
    expect(entry.score).toBeCloseTo(await recountEntry(entry), 6);
  }
}

/** Runs the operations of each batch concurrently, and checks the scores after each batch. */
async function runBatches(batches) {
  await server.database.execute(sql`delete from competitions`);
  const pilots = await Promise.all([0, 1, 2].map(() => createPilot(server)));
  const [organiser] = pilots;
  const competitions = [
    await createCompetition(organiser),
    await createCompetition(organiser, { scoring: 'hours', wingClasses: ['para'] }),
  ];
  await joinCompetition(competitions[0], pilots[0], pilots[1]);
  await joinCompetition(competitions[1], ...pilots);
  const flightsByPilot = [[], [], []];

  function runOperation(operation) {
    const flights = flightsByPilot[operation.pilotIndex];
    const subjects = {
      organiser,
      pilot: pilots[operation.pilotIndex],
      competition: competitions[operation.competitionIndex],
      flights,
      flight: flights[operation.flightIndex % flights.length],
    };
    return OPERATIONS[operation.name](subjects, operation);
  }

  for (const batch of batches) {
    await Promise.all(batch.map(runOperation));
    await checkStoredScores();
  }
}

test.each([
  { batchSize: 1, batchCount: 40 },
  { batchSize: 10, batchCount: 8 },
])(
  'stored scores equal a recount after random changes, $batchSize at a time',
  { timeout: 120_000 },
  async ({ batchSize, batchCount }) => {
    const batch = fc.array(operationArbitrary, { minLength: batchSize, maxLength: batchSize });
    const batches = fc.array(batch, { minLength: batchCount, maxLength: batchCount });

    await fc.assert(fc.asyncProperty(batches, runBatches), {
      seed: 1,
      numRuns: 4,
      endOnFailure: true,
    });
  },
);
