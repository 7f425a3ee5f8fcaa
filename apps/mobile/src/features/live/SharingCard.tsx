import { formatAge, SECOND_MS } from '@flight-logger/core';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Column } from '../../ui/Stack';
import { Caption, Text } from '../../ui/Text';
import { useNowMs } from '../../ui/useNowMs';
import { useLive } from './useLive';
import { useSharing } from './useSharing';

const TITLE_BY_STATUS = {
  ready: 'Not sharing',
  armed: 'Sharing starts at takeoff',
  sharing: 'Sharing now',
  failing: 'Your position is not getting through',
};

/** Starts and stops sharing, during a recording and after its landing. */
export function SharingCard(): ReactNode {
  const live = useLive();
  const { status } = useSharing();
  const { lastSent } = useStore(live.publisher.store);
  const { recordingId, isFlying, takeoffMs } = useStore(live.sharing.store);
  const hasLiftRequest = useStore(live.reports.store).report?.status === 'need_lift';
  const nowMs = useNowMs(SECOND_MS);
  if (status === 'off' || status === 'idle') {
    return null;
  }
  const isWaiting = status === 'ready' || status === 'armed';
  const hasLanded = recordingId !== undefined && !isFlying && takeoffMs !== undefined;
  return (
    <Card>
      <Column gap="xs">
        <Text variant="heading" color={status === 'failing' ? 'warning' : 'text'}>
          {TITLE_BY_STATUS[status]}
        </Text>
        {lastSent && (
          <Caption>Last position sent: {formatAge(nowMs - Date.parse(lastSent.t))}</Caption>
        )}
        {!isWaiting && !lastSent && <Caption>No position sent yet.</Caption>}
        {hasLiftRequest && <Caption>Sharing continues while you need a lift.</Caption>}
      </Column>
      {(isWaiting || hasLanded) && !hasLiftRequest && (
        <Button
          label={isWaiting ? 'Share now' : 'I am flying again'}
          onPress={() => live.startSharing()}
        />
      )}
      {status !== 'ready' && !hasLiftRequest && (
        <Button
          label={status === 'armed' ? 'Do not share this flight' : 'Stop sharing'}
          variant="secondary"
          onPress={() => live.stopSharing()}
        />
      )}
    </Card>
  );
}
