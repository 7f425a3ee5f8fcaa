import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { NetworkError } from '../../api/errors';
import { useIsOnline } from '../../api/useIsOnline';
import { useServices } from '../../RuntimeContext';
import { Notice } from '../../ui/Notice';
import { useAction } from '../../ui/useAction';
import { formatNames } from '../live/labels';
import { useLive } from '../live/useLive';
import { useRelatedPilots } from '../pilots/queries';

function DeliveryNotice({ pilotNames }: { pilotNames: string }): ReactNode {
  const { localNotifications, pushNotifications, system } = useServices();
  const { error } = useStore(useLive().pushRegistration.status);
  const isOnline = useIsOnline();
  const permission = useQuery({
    queryKey: ['pushPermission'],
    queryFn: () => pushNotifications.getPermission(),
    networkMode: 'always',
  });
  const allow = useAction(async () => {
    await (permission.data === 'denied'
      ? system.openSettings()
      : localNotifications.requestPermission());
    await permission.refetch();
  });
  const consequence = `so you could miss an SOS from ${pilotNames}.`;
  if (permission.data && permission.data !== 'granted') {
    return (
      <Notice
        tone="warning"
        message={`Notifications are off, ${consequence}`}
        action={{ label: 'Turn on', onPress: allow.run }}
      />
    );
  }
  // While only the server is unreachable, it still has the token from an earlier launch.
  if (error && isOnline && !(error instanceof NetworkError)) {
    return (
      <Notice
        tone="warning"
        message={`This phone could not register for notifications, ${consequence}`}
      />
    );
  }
  return null;
}

/** Warns a retrieve member whose phone would not show an SOS. */
export function PushNotice(): ReactNode {
  const pilots = useRelatedPilots().data?.filter(({ isCallerRetrieve }) => isCallerRetrieve) ?? [];
  return pilots.length > 0 && <DeliveryNotice pilotNames={formatNames(pilots)} />;
}
