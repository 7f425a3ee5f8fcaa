import type { ReactNode } from 'react';

import { useRuntime } from '../../RuntimeContext';
import { Button } from '../../ui/Button';
import { formatCount } from '../../ui/formatCount';
import { ErrorNotice } from '../../ui/Notice';
import { useAction } from '../../ui/useAction';
import { useConfirm } from '../../ui/useConfirm';
import { useRecording } from '../recording/useRecording';
import { useSosStatus } from '../safety/useSosStatus';
import { useSyncStatus } from '../sync/useSyncStatus';

export function SignOutButton(): ReactNode {
  const { session } = useRuntime();
  const { unsyncedCount } = useSyncStatus();
  const recording = useRecording();
  const title = useSosStatus() ? 'Sign out? This phone will stop sending your SOS.' : 'Sign out?';
  const confirm = useConfirm();
  const signOut = useAction(async () => {
    const syncMessage =
      unsyncedCount > 0
        ? `Not on the server yet: ${formatCount(unsyncedCount, 'change')}. Everything stays on this phone and syncs when you sign in here again.`
        : 'Everything is synced.';
    const message = recording
      ? `Your recording continues. Live sharing ends. Sign in again to stop and save it.\n\n${syncMessage}`
      : syncMessage;
    if (await confirm({ title, message, confirmLabel: 'Sign out' })) {
      session.signOut();
    }
  });
  return (
    <>
      <ErrorNotice error={signOut.error} />
      <Button label="Sign out" variant="secondary" onPress={signOut.run} />
    </>
  );
}
