import { expect, test } from 'vitest';

import { getReplayBounds } from './replayFlight';

test('the overview of a group replay contains every flight', () => {
  const southboundFlight = { track: { lats: [46, 45], lons: [6, 6] } };
  const eastboundFlight = { track: { lats: [46, 46], lons: [6, 7] } };

  const bounds = getReplayBounds([southboundFlight, eastboundFlight]);

  expect(bounds).toMatchObject({ south: expect.closeTo(45, 1), east: expect.closeTo(7, 1) });
});
