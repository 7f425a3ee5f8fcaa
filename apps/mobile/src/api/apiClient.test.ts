import { BODY_LENGTH_HEADER, routes } from '@flight-logger/contract';
import { expect, test } from 'vitest';

import { ApiClient } from './apiClient';
import { NetworkError } from './errors';

function fetchTrack({ receivedLength, declaredLength }) {
  const headers = { [BODY_LENGTH_HEADER]: declaredLength };
  const api = new ApiClient({
    serverUrl: 'https://flights.example.com',
    clock: { getTimeMs: () => 0 },
    network: { fetch: async () => new Response(new Uint8Array(receivedLength), { headers }) },
  });
  return api.fetchBytes(routes.getFlightTrack, { params: { id: 'flight-1' } });
}

test('returns a body that has its declared length', async () => {
  expect(await fetchTrack({ receivedLength: 10, declaredLength: 10 })).toHaveLength(10);
});

test('rejects a partial body with a NetworkError', async () => {
  await expect(fetchTrack({ receivedLength: 4, declaredLength: 10 })).rejects.toThrow(NetworkError);
});
