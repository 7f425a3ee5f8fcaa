import { routes, type LivePilot } from '@flight-logger/contract';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactNode } from 'react';

import { UserFacingError } from '../../api/errorMessages';
import { hasErrorCode } from '../../api/errors';
import { useAccount } from '../../RuntimeContext';
import { Button } from '../../ui/Button';
import { ErrorNotice } from '../../ui/Notice';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useAction } from '../../ui/useAction';
import { useConfirm } from '../../ui/useConfirm';
import { describeDrivers } from '../live/labels';
import { useLive } from '../live/useLive';
import { formatPilotName } from '../pilots/labels';
import { getDirectionsUrl } from '../sites/directions';
import { useOpenUrl } from './useOpenUrl';

type DriverRouteName = 'offerLift' | 'withdrawLiftOffer' | 'confirmPickup';

/** Directions for any viewer and, for a retrieve member, the replies to a lift request. */
export function DriverActions({ pilot }: { pilot: LivePilot }): ReactNode {
  const { position, landingReport } = pilot;
  const { api, pilotId } = useAccount();
  const live = useLive();
  const confirm = useConfirm();
  const openUrl = useOpenUrl();
  const liftRequest = landingReport?.status === 'need_lift' ? landingReport : undefined;
  const drivers = liftRequest?.drivers ?? [];
  const isDriver = drivers.some(({ id }) => id === pilotId);

  const reply = useAction(async (routeName: DriverRouteName, id: string) => {
    // "Picked up" appears where "I'm coming" was, and it ends the pilot's positions.
    const question = {
      title: `Is ${formatPilotName(pilot.displayName)} with you?`,
      message: 'This ends their lift request and their live position.',
      confirmLabel: 'Yes, picked up',
    };
    if (routeName === 'confirmPickup' && !(await confirm(question))) {
      return;
    }
    try {
      await api.request(routes[routeName], { params: { id } });
    } catch (error) {
      if (hasErrorCode(error, 'conflict')) {
        await live.refreshViews();
        throw new UserFacingError('Their status has just changed. Check it and try again.');
      }
      throw error;
    }
    await live.refreshViews();
  });

  return (
    <Column gap="s">
      {drivers.length > 0 && (
        <Text variant="label" color="success">
          {isDriver && drivers.length === 1 ? 'You are coming' : describeDrivers(drivers)}
        </Text>
      )}
      <Row gap="s">
        {position && (
          <Button
            label="Directions"
            icon={Navigation}
            variant="secondary"
            isFlexible
            onPress={() => openUrl.run(getDirectionsUrl(position))}
          />
        )}
        {liftRequest && pilot.isViewerRetrieve && (
          <Button
            label={isDriver ? 'Picked up' : "I'm coming"}
            isFlexible
            isPending={reply.isPending}
            onPress={() => reply.run(isDriver ? 'confirmPickup' : 'offerLift', liftRequest.id)}
          />
        )}
      </Row>
      {liftRequest && isDriver && (
        <Button
          label="I can't come after all"
          variant="plain"
          onPress={() => reply.run('withdrawLiftOffer', liftRequest.id)}
        />
      )}
      <ErrorNotice error={reply.error ?? openUrl.error} />
    </Column>
  );
}
