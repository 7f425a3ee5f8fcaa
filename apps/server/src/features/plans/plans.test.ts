import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, test } from 'vitest';

import { createFriendship } from '../../../../../test/support/friendships';
import { createPilot, patchRecord } from '../../../../../test/support/pilots';
import {
  buildPlanFields,
  createPlan,
  RACE_TASK,
  STRAIGHT_TASK,
} from '../../../../../test/support/plans';
import { createTestServer } from '../../../../../test/support/testServer';
import { deletionRequests } from '../deletion/tables';
import { profiles } from '../profile/tables';
import { sharedRoutes } from './tables';

const server = await createTestServer();
const owner = await createPilot(server, { displayName: 'Pilot A' });
const viewer = await createPilot(server);
const SHORT_TURNPOINTS = STRAIGHT_TASK.turnpoints.slice(0, 2);

async function pullPlan(planId) {
  const { body } = await owner.client.get('/sync');
  return body.changes.find(({ id }) => id === planId).entity;
}

async function listRoutes(query = '') {
  return (await viewer.client.get(`/routes${query}`)).body;
}

async function listRouteNames(query) {
  return (await listRoutes(query)).map(({ name }) => name);
}

describe('plans', () => {
  test("computes the distance and ignores the client's", async () => {
    const planId = await createPlan(owner, { optimisedDistanceM: 500_000 });

    expect((await pullPlan(planId)).optimisedDistanceM).toBe(19_600);
  });

  test('recomputes the distance when the turnpoints change', async () => {
    const planId = await createPlan(owner);

    await patchRecord(owner, `/plans/${planId}`, { turnpoints: SHORT_TURNPOINTS });

    expect((await pullPlan(planId)).optimisedDistanceM).toBe(9600);
  });

  test('keeps race settings, fractional radii and optional turnpoint fields', async () => {
    const turnpoints = RACE_TASK.turnpoints.map((turnpoint) => ({
      ...turnpoint,
      radiusM: 16_093.44,
    }));

    const planId = await createPlan(owner, { ...RACE_TASK, turnpoints });

    expect(await pullPlan(planId)).toMatchObject({ race: RACE_TASK.race, turnpoints });
  });

  test.each([
    ['a null character', 'Peak\0', 'Peak'],
    ['half an emoji', 'Peak\ud83e', 'Peak'],
    ['an emoji', 'Peak 🪂', 'Peak 🪂'],
  ])('stores a turnpoint name with %s', async (_, name, expectedName) => {
    const turnpoints = SHORT_TURNPOINTS.map((turnpoint) => ({ ...turnpoint, name }));

    const planId = await createPlan(owner, { turnpoints });

    expect((await pullPlan(planId)).turnpoints[0].name).toBe(expectedName);
  });

  test('rejects a patch that leaves a triangle with two turnpoints', async () => {
    const planId = await createPlan(owner, { turnpoints: SHORT_TURNPOINTS });

    const response = await owner.client.patch(`/plans/${planId}`, {
      fields: { type: 'triangle' },
      updatedAt: {},
    });

    expect(response.status).toBe(400);
  });

  test("returns 404 for a write to another pilot's plan", async () => {
    const planId = await createPlan(owner);

    const response = await viewer.client.put(`/plans/${planId}`, {
      fields: buildPlanFields(),
      updatedAt: {},
    });

    expect(response.status).toBe(404);
  });
});

describe('routes', () => {
  beforeEach(async () => {
    await server.database.delete(sharedRoutes);
  });

  function publishRoute(name, lat, lon) {
    const turnpoints = [lat, lat + 0.1].map((turnpointLat) => ({
      name,
      lat: turnpointLat,
      lon,
      radiusM: 400,
    }));
    return createPlan(owner, { name, turnpoints, published: true });
  }

  test('does not list a private plan', async () => {
    await createPlan(owner);

    expect(await listRoutes()).toEqual([]);
  });

  test("lists a published plan with its author's name and without its date", async () => {
    await createPlan(owner, { published: true, date: '2026-05-03' });

    expect(await listRoutes()).toEqual([
      {
        ...STRAIGHT_TASK,
        id: expect.any(String),
        name: 'Sunday',
        race: null,
        optimisedDistanceM: 19_600,
        authorName: 'Pilot A',
      },
    ]);
  });

  test('updates a route when its plan is edited', async () => {
    const planId = await createPlan(owner, { published: true });
    const [{ id }] = await listRoutes();

    await patchRecord(owner, `/plans/${planId}`, { name: 'Monday' });

    expect((await viewer.client.get(`/routes/${id}`)).body.name).toBe('Monday');
  });

  test.each([
    ['unpublished', (path) => patchRecord(owner, path, { published: false })],
    ['deleted', (path) => owner.client.delete(path)],
  ])('returns 404 for a route whose plan was %s', async (_, withdrawPlan) => {
    const planId = await createPlan(owner, { published: true });
    const [{ id }] = await listRoutes();

    await withdrawPlan(`/plans/${planId}`);

    expect((await viewer.client.get(`/routes/${id}`)).status).toBe(404);
  });

  test.each(['author', 'viewer'])('hides a route after a block by the %s', async (blocker) => {
    const author = await createPilot(server);
    await createPlan(author, { published: true });
    const [requester, addressee] = blocker === 'author' ? [author, viewer] : [viewer, author];

    await createFriendship(server, requester, addressee, { status: 'blocked' });

    expect(await listRoutes()).toEqual([]);
  });

  test("makes a route anonymous while its author's deletion is pending", async () => {
    const author = await createPilot(server, { displayName: 'Pilot B' });
    await createPlan(author, { published: true });

    await server.database
      .insert(deletionRequests)
      .values({ pilotId: author.id, requestedAt: '2026-05-02T10:00:00Z', status: 'pending' });

    expect(await listRoutes()).toMatchObject([{ authorName: null }]);
  });

  test('keeps a route, anonymous, after its author is purged', async () => {
    const author = await createPilot(server, { displayName: 'Pilot B' });
    await createPlan(author, { published: true });

    await server.database.delete(profiles).where(eq(profiles.id, author.id));

    expect(await listRoutes()).toMatchObject([{ authorName: null }]);
  });

  test('orders by the distance to the start, across the antimeridian', async () => {
    await publishRoute('210 km west', -17, 177.9);
    await publishRoute('20 km east', -17, -179.9);
    await publishRoute('110 km north', -16, 179.9);

    expect(await listRouteNames('?lat=-17&lon=179.9')).toEqual([
      '20 km east',
      '110 km north',
      '210 km west',
    ]);
  });

  test.each([
    ['?minDistanceM=19600', ['Long']],
    ['?maxDistanceM=19600', ['Short']],
    ['?offset=1', ['Short']],
  ])('applies %s', async (query, expectedNames) => {
    await createPlan(owner, { name: 'Short', turnpoints: SHORT_TURNPOINTS, published: true });
    await createPlan(owner, { name: 'Long', published: true });

    expect(await listRouteNames(query)).toEqual(expectedNames);
  });

  test('rejects lat without lon', async () => {
    expect((await viewer.client.get('/routes?lat=45')).status).toBe(400);
  });
});
