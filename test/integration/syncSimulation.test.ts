import { expect, test } from 'vitest';

import { simulateSync } from '../support/syncSimulation/simulateSync';
import { createTestServer } from '../support/testServer';

const server = await createTestServer();

test('three phones converge on what the pilot did, under every kind of fault', async () => {
  const result = await simulateSync(server, { seed: 1, operationCount: 400 });

  expect(result).toMatchObject({ lostFlightCount: 0, extraFlightCount: 0, staleFlightCount: 0 });
  expect([result.flightCount, ...Object.values(result.faultCounts)]).not.toContain(0);
}, 180_000);
