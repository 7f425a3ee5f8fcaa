import type { StoreApi } from 'zustand/vanilla';

import type { LiveContext } from '../live/liveContext';
import type { SharingState } from '../live/sharingState';
import { runIsolated } from '../recording/runIsolated';

const NOTIFICATION = {
  id: 'landing-response',
  title: 'Are you OK?',
  body: 'Tell your friends that you are OK, or that you need a lift.',
};

/** Notifies the pilot after a shared flight, since no response alerts their retrieve members. */
export function startLandingNotifications(
  { services, log }: LiveContext,
  sharingStore: StoreApi<SharingState>,
): void {
  const { localNotifications } = services;
  sharingStore.subscribe(({ landing }, { landing: previous }) => {
    if (landing?.isShared && !previous) {
      void runIsolated(log, 'Show landing notification', () =>
        localNotifications.showNotification(NOTIFICATION),
      );
    } else if (previous?.isReported === false && landing?.isReported !== false) {
      void runIsolated(log, 'Dismiss landing notification', () =>
        localNotifications.dismissNotification(NOTIFICATION.id),
      );
    }
  });
}
