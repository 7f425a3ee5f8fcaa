import type { BaseRuntime } from '../../baseRuntime';
import type { Recording } from './recording';
import { runIsolated } from './runIsolated';

const REMINDER = {
  id: 'landing-reminder',
  title: 'Landed?',
  body: 'Your flight is still being recorded. Stop the recording to save it.',
};

/** Reminds the pilot to stop after each landing. Returns a function that ends the reminders. */
export function startLandingReminder(
  { services, log }: BaseRuntime,
  recording: Recording,
): () => void {
  const { localNotifications } = services;

  function dismissReminder(): void {
    void runIsolated(log, 'Dismiss reminder', () =>
      localNotifications.dismissNotification(REMINDER.id),
    );
  }

  const unsubscribe = recording.store.subscribe(({ flight }, { flight: previous }) => {
    if (flight.status === 'landed' && previous.status !== 'landed') {
      void runIsolated(log, 'Show reminder', () => localNotifications.showNotification(REMINDER));
    }
    // A new takeoff may be the drive home, so only the same flight continuing withdraws it.
    const isAirborneAgain = flight.status === 'flying' && previous.status === 'landed';
    if (isAirborneAgain && flight.takeoff === previous.takeoff) {
      dismissReminder();
    }
  });

  return () => {
    unsubscribe();
    dismissReminder();
  };
}
