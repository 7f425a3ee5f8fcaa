import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { LiveSettings } from './LiveSettings';
import { SharingCard } from './SharingCard';
import { useLive } from './useLive';

export function LiveSharingScreen(): ReactNode {
  const isDeletionPending = useStore(useLive().publisher.deletion).isPending;
  return (
    <Screen>
      <SharingCard />
      {isDeletionPending && (
        <Notice
          tone="warning"
          message="Your last position stays visible until this phone has a connection."
        />
      )}
      <LiveSettings />
    </Screen>
  );
}
