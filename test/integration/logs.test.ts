import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';

import { createLogger } from '../../apps/server/src/logger';
import { createFlight } from '../support/flights';
import { publishPosition, sendSos, setLiveShare } from '../support/live';
import { createPilot, takeCode, TEST_PASSWORD } from '../support/pilots';
import { buildSite } from '../support/sites';
import { createTestServer } from '../support/testServer';

// It has more decimals than a logged duration, which could otherwise match it.
const LAT = 46.51234;

let logText = '';
const logger = createLogger('debug', { write: (line) => (logText += line) });
const server = await createTestServer({ dependencies: { logger } });

const pilot = await createPilot(server);
await server.client.post('/auth/request-password-reset', { email: pilot.email });
const code = await takeCode(server, pilot.email);
await createFlight(pilot);
await setLiveShare(pilot, 'friends');
await publishPosition(pilot, { lat: LAT });
await sendSos(pilot);
await pilot.client.get(`/sites?lat=${LAT}&lon=7.92`);
await pilot.client.post('/live/positions', Buffer.from(`{"lat":${LAT},`));
const link = (await pilot.client.post('/follow-links', { label: 'Home', durationHours: 1 })).body;
await server.client.get(`${link.path}/view`);
const tracker = (await pilot.client.post('/trackers', { type: 'osmand', deviceId: '' })).body;
await server.client.get(`/trackers/osmand?id=${tracker.token}&lat=${LAT}&lon=7.92`);
await server.database.execute(sql`alter table sites rename column notes to renamed_notes`);
await pilot.client.put(`/sites/${pilot.id}`, buildSite({ lat: LAT }));

test.each(['/follow/:token/view', 'Request failed'])('the log contains "%s"', (text) => {
  expect(logText).toContain(text);
});

test.each([
  ['an access token', pilot.tokens.accessToken],
  ['a refresh token', pilot.tokens.refreshToken],
  ['a follow link', link.path],
  ['a tracker token', tracker.token],
  ['a password', TEST_PASSWORD],
  ['a mailed code', new RegExp(`\\b${code}\\b`)],
  ['an email', pilot.email],
  ['a position', String(LAT)],
])('the log does not contain %s', (_, secret) => {
  expect(logText).not.toMatch(secret);
});
