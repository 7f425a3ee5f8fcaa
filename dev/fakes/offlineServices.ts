import { FakeServices } from './fakeServices';

/** Returns a simulated phone whose requests fail and whose socket never opens. */
export function createOfflineServices(): FakeServices {
  return new FakeServices('', {
    fetch: () => Promise.reject(new TypeError('Network request failed')),
    // A socket that never opens is only ever listened to and closed.
    createSocket: () => Object.assign(new EventTarget(), { close() {} }) as unknown as WebSocket,
  });
}
