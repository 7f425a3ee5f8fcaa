import { createAppRuntime } from '../../../apps/mobile/src/runtime';
import type { Network } from '../../../apps/mobile/src/services/network';
import type { TestPhone } from '../phone';

const currentNetworkByPhone = new WeakMap<TestPhone, Network>();

/**
 * Restarts the app and disconnects the previous runtime, as the end of its process would. Otherwise
 * it could respond to a delayed 401 with an outdated refresh token, which ends the session.
 */
export function restartApp(phone: TestPhone): void {
  const { services } = phone;
  const network: Network = {
    status: services.network.status,
    createSocket: (url) => services.network.createSocket(url),
    async fetch(url, init) {
      requireCurrentRuntime();
      const response = await services.network.fetch(url, init);
      requireCurrentRuntime();
      return response;
    },
  };

  function requireCurrentRuntime(): void {
    if (currentNetworkByPhone.get(phone) !== network) {
      throw new TypeError('The runtime of this request has ended');
    }
  }

  phone.runtime.stop();
  currentNetworkByPhone.set(phone, network);
  phone.runtime = createAppRuntime({ ...services, network });
}
