import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';

import { afterAll, expect, test, vi } from 'vitest';

import { createPushMessage } from './messages';

const requests = [];
const expoServer = createServer(async (request, response) => {
  const { url, headers } = request;
  requests.push({ url, authorization: headers.authorization, body: await json(request) });
  response.end(JSON.stringify({ data: [{ status: 'ok', id: 'receipt-1' }] }));
}).listen(0, '127.0.0.1');
await once(expoServer, 'listening');
afterAll(() => expoServer.close());

// The SDK reads its address when it is imported.
vi.stubEnv('EXPO_BASE_URL', `http://127.0.0.1:${expoServer.address().port}`);
const { createExpoPushSender } = await import('./pushSender');

test("posts a message with the access token through Expo's SDK", async () => {
  const sender = createExpoPushSender({ EXPO_ACCESS_TOKEN: 'access-token' });
  const data = { kind: 'sos', pilotId: 'pilot-1' };
  const message = createPushMessage('ExponentPushToken[a]', data, { pilot: 'Zoé', actor: 'Zoé' });

  const tickets = await sender.sendPushNotificationsAsync([message]);

  expect(tickets).toEqual([{ status: 'ok', id: 'receipt-1' }]);
  expect(requests).toMatchObject([
    {
      url: '/--/api/v2/push/send',
      authorization: 'Bearer access-token',
      body: [{ to: 'ExponentPushToken[a]', title: 'SOS from Zoé', data }],
    },
  ]);
});
