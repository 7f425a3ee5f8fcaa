import type { ReactNode } from 'react';

import { Screen } from '../../ui/Screen';
import { LiveSettings } from './LiveSettings';
import { SharingCard } from './SharingCard';

export function LiveSharingScreen(): ReactNode {
  return (
    <Screen>
      <SharingCard />
      <LiveSettings />
    </Screen>
  );
}
