import { setImmediate as flushPromises } from 'node:timers/promises';

import { expect, test, vi } from 'vitest';

import { ChannelHub } from './channelHub';

const CHANNEL = 'live:owner';

/** Returns a hub whose authorizations stay pending until the test settles them. */
function createFixture() {
  const hub = new ChannelHub();
  const authorizations = [];
  hub.defineKind('live', () => new Promise((resolve) => authorizations.push(resolve)));
  const messages = [];
  const subscriber = {
    pilotId: 'viewer',
    channels: new Set(),
    sendText: (text) => messages.push(JSON.parse(text).data ?? JSON.parse(text).type),
    closeWithError: vi.fn(),
  };
  async function settleAuthorization(getGrant) {
    await flushPromises();
    authorizations.shift()(getGrant());
    await flushPromises();
  }
  void hub.subscribe(subscriber, CHANNEL);
  return { hub, subscriber, messages, settleAuthorization };
}

test('applies a revocation that arrives while the subscription is being authorized', async () => {
  const { hub, messages, settleAuthorization } = createFixture();

  hub.reauthorize(CHANNEL);
  hub.broadcast(CHANNEL, 'position after revocation');
  await settleAuthorization(() => ({}));
  await settleAuthorization(() => undefined);

  expect(messages).toEqual(['subscribed', 'denied']);
});

test('delivers the broadcasts that arrive during a successful authorization, in order', async () => {
  const { hub, messages, settleAuthorization } = createFixture();

  hub.broadcast(CHANNEL, 'first');
  hub.broadcast(CHANNEL, 'second');
  await settleAuthorization(() => ({}));

  expect(messages).toEqual(['subscribed', 'first', 'second']);
});

test('sends a viewer only what their grant makes of each broadcast', async () => {
  const { hub, messages, settleAuthorization } = createFixture();
  await settleAuthorization(() => ({ mapData: (data) => (data > 1 ? data * 10 : undefined) }));

  hub.broadcast(CHANNEL, 1);
  hub.broadcast(CHANNEL, 2);

  expect(messages).toEqual(['subscribed', 20]);
});

test('closes the socket when a permission cannot be checked again', async () => {
  const { hub, subscriber, messages, settleAuthorization } = createFixture();
  await settleAuthorization(() => ({}));

  hub.reauthorize(CHANNEL);
  hub.broadcast(CHANNEL, 'position');
  await settleAuthorization(() => Promise.reject(new Error('Database connection lost')));

  expect(messages).toEqual(['subscribed']);
  expect(subscriber.closeWithError).toHaveBeenCalledOnce();
});
