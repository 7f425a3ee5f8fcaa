import { describe, expect, test } from 'vitest';

import {
  createCompetition,
  createDistanceTrack,
  fetchLeaderboard,
  insertEntrants,
  joinCompetition,
} from '../../../../../test/support/competitions';
import { createFlight } from '../../../../../test/support/flights';
import { createFriendship } from '../../../../../test/support/friendships';
import { createPilot } from '../../../../../test/support/pilots';
import { createTestServer } from '../../../../../test/support/testServer';

const server = await createTestServer();

async function createJoinedCompetition(fields?) {
  const organiser = await createPilot(server, { displayName: 'Olga' });
  const entrant = await createPilot(server, { displayName: 'Emil' });
  const competition = await createCompetition(organiser, fields);
  await joinCompetition(competition, entrant);
  return {
    organiser,
    entrant,
    competition,
    flightsPath: `${competition.path}/entries/${entrant.id}/flights`,
  };
}

test('lists joined competitions first and finished ones last', async () => {
  const pilot = await createPilot(server);
  const finished = await createCompetition(pilot, { name: 'Finished', endsAt: '2026-05-09' });
  await createCompetition(pilot, { name: 'Ends today', endsAt: '2026-05-10' });
  await joinCompetition(await createCompetition(pilot, { name: 'Joined' }), pilot);
  await joinCompetition(finished, pilot);

  const { body } = await pilot.client.get('/competitions?today=2026-05-10');

  const names = body.filter(({ organiserId }) => organiserId === pilot.id).map(({ name }) => name);
  expect(names).toEqual(['Joined', 'Ends today', 'Finished']);
});

describe('the organiser', () => {
  test.each([{ endsAt: '2026-04-30' }, { name: ' ' }, { bestFlightCount: 0 }, { wingClasses: [] }])(
    'cannot save %o',
    async (changes) => {
      const { organiser, competition } = await createJoinedCompetition();

      const response = await organiser.client.put(competition.path, {
        ...competition.fields,
        ...changes,
      });

      expect(response.status).toBe(400);
    },
  );

  test.each([
    ['PUT', ''],
    ['DELETE', ''],
    ['POST', '/recompute'],
    ['PUT', '/exclusions/:flightId'],
    ['DELETE', '/exclusions/:flightId'],
  ])('alone may %s /competitions/:id%s', async (method, suffix) => {
    const { entrant, competition } = await createJoinedCompetition();
    const flight = await createFlight(entrant, { visibility: 'public' });
    const path = competition.path + suffix.replace(':flightId', flight.id);

    const response = await entrant.client.send(method, path, {
      ...competition.fields,
      reason: 'Airspace',
    });

    expect(response.status).toBe(404);
  });

  test('deletes a competition that nobody else has joined', async () => {
    const organiser = await createPilot(server);
    const competition = await createCompetition(organiser);
    await joinCompetition(competition, organiser);

    await organiser.client.delete(competition.path);

    expect((await organiser.client.get(competition.path)).status).toBe(404);
  });

  test("cannot delete other pilots' results", async () => {
    const { organiser, competition } = await createJoinedCompetition();

    expect((await organiser.client.delete(competition.path)).status).toBe(409);
  });

  test('is anonymous to a pilot whom they block', async () => {
    const { organiser, entrant, competition } = await createJoinedCompetition();

    await organiser.client.put(`/blocks/${entrant.id}`);

    expect((await entrant.client.get(competition.path)).body).toMatchObject({
      organiserId: null,
      organiserName: null,
    });
  });
});

describe('the leaderboard', () => {
  test('gives equal scores one rank', async () => {
    const { entrant, competition } = await createJoinedCompetition();
    await insertEntrants(server.database, competition.id, [5000, 9000, 5000]);

    const rows = await fetchLeaderboard(entrant, competition);

    expect(rows.map(({ rank }) => rank)).toEqual([1, 2, 2, 4]);
  });

  test('continues a tie on the next page', async () => {
    const { entrant, competition } = await createJoinedCompetition();
    await insertEntrants(server.database, competition.id, Array(51).fill(5000));

    const { body } = await entrant.client.get(`${competition.path}/leaderboard?offset=50`);

    expect(body).toMatchObject([{ rank: 1 }, { rank: 52, pilotName: 'Emil' }]);
  });

  test("comes with the viewer's own rank when it is not on the first page", async () => {
    const { entrant, competition } = await createJoinedCompetition();
    await insertEntrants(server.database, competition.id, Array(60).fill(5000));

    const { body } = await entrant.client.get(competition.path);

    expect(body).toMatchObject({ entryCount: 61, ownEntry: { rank: 61, score: 0 } });
  });

  test("omits a blocking pilot without improving the viewer's rank", async () => {
    const { organiser, entrant, competition } = await createJoinedCompetition();
    await joinCompetition(competition, organiser);
    await createFlight(entrant, { visibility: 'public' });

    await entrant.client.put(`/blocks/${organiser.id}`);

    expect(await fetchLeaderboard(organiser, competition)).toMatchObject([
      { pilotName: 'Olga', rank: 2 },
    ]);
  });
});

describe('a friends-only flight', () => {
  test('scores without being listed for a stranger', async () => {
    const { organiser, entrant, competition, flightsPath } = await createJoinedCompetition({
      scoring: 'flights',
    });

    await createFlight(entrant, { visibility: 'friends' });

    expect(await fetchLeaderboard(organiser, competition)).toEqual([
      { pilotId: entrant.id, pilotName: 'Emil', rank: 1, score: 1 },
    ]);
    expect((await organiser.client.get(flightsPath)).body).toEqual([]);
  });

  test('is listed for a friend', async () => {
    const { organiser, entrant, flightsPath } = await createJoinedCompetition();
    await createFriendship(server, organiser, entrant);

    const { id } = await createFlight(entrant, { visibility: 'friends' });

    expect((await organiser.client.get(flightsPath)).body).toMatchObject([{ flight: { id } }]);
  });

  test('is not revealed by the status of a public flight that it displaces', async () => {
    const { organiser, entrant, flightsPath } = await createJoinedCompetition();

    await createFlight(entrant, { visibility: 'friends', points: createDistanceTrack(8) });
    await createFlight(entrant, { visibility: 'public', points: createDistanceTrack(5) });

    expect((await organiser.client.get(flightsPath)).body).toEqual([]);
  });

  test('cannot be excluded by an organiser who may not see it', async () => {
    const { organiser, entrant, competition } = await createJoinedCompetition();
    const flight = await createFlight(entrant, { visibility: 'friends' });

    const response = await organiser.client.put(`${competition.path}/exclusions/${flight.id}`, {
      reason: 'Airspace',
    });

    expect(response.status).toBe(404);
  });
});

test("an exclusion's reason is shown to the organiser and not to other pilots", async () => {
  const { organiser, entrant, competition, flightsPath } = await createJoinedCompetition();
  const stranger = await createPilot(server);
  const flight = await createFlight(entrant, { visibility: 'public' });

  await organiser.client.put(`${competition.path}/exclusions/${flight.id}`, { reason: 'Airspace' });

  expect((await organiser.client.get(flightsPath)).body).toMatchObject([
    { exclusionReason: 'Airspace' },
  ]);
  expect((await stranger.client.get(flightsPath)).body).toEqual([]);
});
