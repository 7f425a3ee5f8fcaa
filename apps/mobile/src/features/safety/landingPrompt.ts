import type { StoreApi } from 'zustand/vanilla';

import type { LiveContext } from '../live/liveContext';
import type { SharingState } from '../live/sharingState';
import { runIsolated } from '../recording/runIsolated';

const PROMPT = {
  id: 'landing-prompt',
  title: 'Are you OK?',
  body: 'Tell your friends that you are OK, or that you need a lift.',
};

/** Notifies the pilot after a shared flight, since no response alerts their retrieve members. */
export function startLandingPrompt(
  { services, log }: LiveContext,
  sharingStore: StoreApi<SharingState>,
): void {
  const { localNotifications } = services;
  sharingStore.subscribe(({ landing }, { landing: previous }) => {
    if (landing?.isShared && !previous) {
      void runIsolated(log, 'Show prompt', () => localNotifications.showNotification(PROMPT));
    } else if (previous?.isReported === false && landing?.isReported !== false) {
      void runIsolated(log, 'Dismiss prompt', () =>
        localNotifications.dismissNotification(PROMPT.id),
      );
    }
  });
}
