import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from '../../RuntimeContext';
import { ErrorNotice, Notice } from '../../ui/Notice';
import { useAction } from '../../ui/useAction';
import { useConfirm } from '../../ui/useConfirm';

/** Lets whoever holds the phone end a recording whose pilot has signed out, without seeing it. */
export function SignedOutRecordingNotice(): ReactNode {
  const { accountStore, recorder } = useRuntime();
  const { account } = useStore(accountStore);
  const { recording } = useStore(recorder.store);
  const confirm = useConfirm();
  const stop = useAction(async (recordingId: string) => {
    const message = 'It stays on this phone. Its pilot can sign in and save it.';
    if (await confirm({ title: 'Stop recording?', message, confirmLabel: 'Stop recording' })) {
      recorder.closeIfRunning(recordingId);
    }
  });
  if (!recording || account) {
    return null;
  }
  return (
    <>
      <Notice
        tone="warning"
        message="This phone is still recording for a pilot who has signed out."
        action={{ label: 'Stop', onPress: () => stop.run(recording.id) }}
      />
      <ErrorNotice error={stop.error} />
    </>
  );
}
