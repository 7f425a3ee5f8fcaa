import { expect, test } from 'vitest';

import { FakePushSender } from '../../dev/fakes/fakePushSender';
import { createPhone } from '../support/createPhone';
import { createFlyingGroup, sendSos } from '../support/live';
import { createTestServer } from '../support/testServer';
import { waitUntil } from '../support/waitUntil';

const pushSender = new FakePushSender();
const server = await createTestServer({ dependencies: { pushSender } });

test("a retrieve member's phone gets the push of an SOS after signing in", async () => {
  const { pilot, retrieveMember } = await createFlyingGroup(server, 'off');
  const phone = await createPhone(server, retrieveMember);
  const { pushRegistration } = phone.runtime.live.getSession(phone.account);
  await waitUntil(() => !pushRegistration.status.getState().isRunning);

  await sendSos(pilot);
  await server.waitForJobs();

  const expectedMessage = { to: phone.services.pushNotifications.token, title: 'SOS from Anna' };
  expect(pushSender.messages).toMatchObject([expectedMessage]);
});
