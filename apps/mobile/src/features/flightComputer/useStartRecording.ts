import { useEffect, useEffectEvent, useState } from 'react';
import { useStore } from 'zustand';

import { useAccount, useRuntime } from '../../RuntimeContext';
import { useAction, type AsyncAction } from '../../ui/useAction';
import { runIsolated } from '../recording/runIsolated';
import { useRecording } from '../recording/useRecording';
import type { AccessProblem } from './accessProblems';

/**
 * Requests permission on mount and starts a recording, unless one is running. After a denial it
 * starts as soon as the pilot returns from the settings with location allowed.
 */
export function useStartRecording(): AsyncAction<[]> & { accessProblem?: AccessProblem } {
  const { location, log, recorder, services } = useRuntime();
  const { pilotId } = useAccount();
  const recording = useRecording();
  const [accessProblem, setAccessProblem] = useState<AccessProblem>();
  const hasAccess = useStore(location.store, ({ access }) => access === 'granted');

  const start = useAction(async () => {
    const access = await location.requestAccess();
    setAccessProblem(access === 'granted' ? undefined : access);
    if (access === 'granted') {
      // Android cannot start the location service while this dialog covers the app.
      await runIsolated(log, 'Request notifications', () =>
        services.localNotifications.requestPermission(),
      );
      recorder.startRecording(pilotId);
    }
  });
  const startIfIdle = useEffectEvent(() => {
    if (!recording) {
      start.run();
    }
  });

  useEffect(() => startIfIdle(), []);
  const isProblemResolved = hasAccess && accessProblem !== undefined;
  useEffect(() => {
    if (isProblemResolved) {
      startIfIdle();
    }
  }, [isProblemResolved]);

  return { ...start, accessProblem };
}
