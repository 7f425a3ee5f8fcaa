import { routes } from '@flight-logger/contract';

import { RetryingTask } from '../../sync/retryingTask';
import type { LiveContext } from '../live/liveContext';

/** Run it once for each session, since the server deletes a push token with its session. */
export function createPushRegistration({ account, services, log }: LiveContext): RetryingTask {
  return new RetryingTask(
    async () => {
      const token = await services.pushNotifications.registerDevice();
      await account.api.request(routes.putPushToken, { body: { token } });
    },
    (error) => log.recordError('Register for push', error),
  );
}
