import { routes } from '@flight-logger/contract';
import { describe, expect, test } from 'vitest';

import { createFlight } from '../../../../../test/support/flights';
import { createPilot } from '../../../../../test/support/pilots';
import { createTestServer } from '../../../../../test/support/testServer';
import { createFeatures } from '..';

const METRICS_TOKEN = 'a-token-for-the-scraper';
const server = await createTestServer({ settings: { METRICS_TOKEN } });

const fetchMetrics = (token) =>
  server.client.withHeaders({ Authorization: `Bearer ${token}` }).get('/metrics');

test('every route of the contract has one handler, and every handler has a route', () => {
  const formatRoute = ({ method, path }) => `${method} ${path}`;

  const handlers = createFeatures(server.context).flatMap((feature) => feature.routes);

  expect(handlers.map(({ route }) => formatRoute(route)).sort()).toEqual(
    [...new Set(Object.values(routes).map(formatRoute))].sort(),
  );
});

describe('metrics', () => {
  test.each(['', 'another-token'])('returns 404 for the token "%s"', async (token) => {
    expect((await fetchMetrics(token)).status).toBe(404);
  });

  test('counts requests by route pattern', async () => {
    await createFlight(await createPilot(server));

    const { body } = await fetchMetrics(METRICS_TOKEN);

    expect(body).toContain(
      'http_request_duration_seconds_count{method="PUT",route="/flights/:id/file",status="204"} 1',
    );
  });

  test.each(['jobs_due', 'jobs_failed', 'sockets_open', 'track_storage_free_bytes'])(
    'reports a number for %s',
    async (name) => {
      expect((await fetchMetrics(METRICS_TOKEN)).body).toMatch(new RegExp(`^${name} \\d+$`, 'm'));
    },
  );
});

describe('OpenAPI document', async () => {
  const { paths } = (await server.client.get('/openapi.json')).body;
  const operations = Object.values(paths).flatMap(Object.values);

  test('has an operation for every route', () => {
    const operationIds = operations.map(({ operationId }) => operationId);

    expect(operationIds.sort()).toEqual(Object.keys(routes).sort());
  });

  test("describes a route's parameter, credential and body limit", () => {
    const { parameters, security, requestBody } = paths['/sites/{id}'].put;

    expect(parameters).toMatchObject([{ name: 'id', in: 'path', required: true }]);
    expect(security).toEqual([{ accessToken: [] }]);
    expect(requestBody.content['application/json'].schema.properties.notes.maxLength).toBe(4000);
  });

  test('shows a limit for every text and list in a request body', () => {
    function findUnlimitedPaths(node, path) {
      const isLimited = ['maxLength', 'maxItems', 'enum', 'const', 'pattern'].some(
        (key) => key in node,
      );
      const children = Object.entries(node).filter(([, child]) => child instanceof Object);
      return [
        ...(['string', 'array'].includes(node.type) && !isLimited ? [path] : []),
        ...children.flatMap(([key, child]) => findUnlimitedPaths(child, `${path}.${key}`)),
      ];
    }

    const unlimitedPaths = operations.flatMap(({ operationId, requestBody = {} }) =>
      findUnlimitedPaths(requestBody, operationId),
    );

    // Wind directions are reduced to the eight distinct ones, and unknown OsmAnd keys are dropped.
    expect(unlimitedPaths.filter((path) => !/windDirs$|^ingestOsmAnd/.test(path))).toEqual([]);
  });
});
