import { routes, type ActiveSos } from '@flight-logger/contract';
import { formatAge, SECOND_MS } from '@flight-logger/core';
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useAccount, useServices } from '../../RuntimeContext';
import { ErrorNotice, Notice } from '../../ui/Notice';
import { formatNames } from '../live/labels';
import { EMERGENCY_NUMBER, getCallUrl } from './contactUrls';
import { useOpenUrl } from './useOpenUrl';

const MARK_RETRY_INTERVAL_MS = 10 * SECOND_MS;

/** Tells the pilot that their SOS has been seen, but only while it is really on the screen. */
function useMarkSeen({ id, seenBy }: ActiveSos): void {
  const { api, pilotId } = useAccount();
  const { isForeground } = useStore(useServices().appState);
  const isFocused = useIsFocused();
  useQuery({
    queryKey: ['sosSeen', id],
    queryFn: () => api.request(routes.markSosSeen, { params: { id } }).then(() => true),
    enabled: isForeground && isFocused && !seenBy.some((member) => member.id === pilotId),
    refetchInterval: MARK_RETRY_INTERVAL_MS,
  });
}

export function ReceivedSos({ sos, nowMs }: { sos: ActiveSos; nowMs: number }): ReactNode {
  const { pilotId } = useAccount();
  const openUrl = useOpenUrl();
  useMarkSeen(sos);
  const otherNames = formatNames(sos.seenBy.filter(({ id }) => id !== pilotId));
  const message = [
    `SOS pressed ${formatAge(nowMs - Date.parse(sos.pressedAt))}.`,
    otherNames ? `Also seen by ${otherNames}.` : 'Nobody else has opened it.',
    'The app has not called the emergency services.',
  ].join(' ');
  return (
    <>
      <Notice
        tone="danger"
        message={message}
        action={{
          label: `Call ${EMERGENCY_NUMBER}`,
          onPress: () => openUrl.run(getCallUrl(EMERGENCY_NUMBER)),
        }}
      />
      <ErrorNotice error={openUrl.error} />
    </>
  );
}
