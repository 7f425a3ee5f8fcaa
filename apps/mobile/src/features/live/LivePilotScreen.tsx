import { NO_RESPONSE_TIMEOUT_MINUTES } from '@flight-logger/contract';
import type { StaticScreenProps } from '@react-navigation/native';
import Radio from 'lucide-react-native/icons/radio';
import type { ReactNode } from 'react';

import { ScreenHeader } from '../../navigation/screenOptions';
import { Button } from '../../ui/Button';
import { Card, RowGroup } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { ErrorNotice, Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Column } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { formatPilotName } from '../pilots/labels';
import { useFormat } from '../profile/useFormat';
import { ContactRow } from '../safety/ContactRow';
import { CoordinatesRow } from '../safety/CoordinatesRow';
import { DriverActions } from '../safety/DriverActions';
import { ReceivedSos } from '../safety/ReceivedSos';
import { usePositionRequest } from '../sites/usePhonePosition';
import { FeedErrorNotice, FeedState } from './FeedState';
import { LiveMap } from './LiveMap';
import { describePosition, type ActivePilot } from './pilotStatus';
import { useActivePilots } from './useActivePilots';
import { useCurrentFix } from './useCurrentFix';
import { useLive } from './useLive';

const MESSAGE_BY_ALERT = {
  no_response: `They landed over ${NO_RESPONSE_TIMEOUT_MINUTES} minutes ago and have not said that they are OK. A crash looks like a landing.`,
  position_timeout: 'They were last seen flying. They may just have no signal.',
};

function PilotCard({ pilot, nowMs }: { pilot: ActivePilot; nowMs: number }): ReactNode {
  const format = useFormat();
  const origin = useCurrentFix({ isEnabled: pilot.position?.state !== 'flying' });
  const requestOrigin = usePositionRequest();
  return (
    <Card>
      <Column gap="xs">
        <Text variant="heading">{pilot.title}</Text>
        <Text color="textSecondary">{describePosition(pilot, { nowMs, format, origin })}</Text>
      </Column>
      <DriverActions pilot={pilot} />
      {pilot.position && pilot.position.state !== 'flying' && !origin && (
        <Button label="Show how far away" variant="plain" onPress={requestOrigin.run} />
      )}
      <ErrorNotice error={requestOrigin.error} />
    </Card>
  );
}

export function LivePilotScreen({ route }: StaticScreenProps<{ pilotId: string }>): ReactNode {
  const live = useLive();
  const { pilots, nowMs } = useActivePilots();
  const pilot = pilots.find(({ id }) => id === route.params.pilotId);
  return (
    <>
      <ScreenHeader title={pilot ? formatPilotName(pilot.displayName) : 'Live'} />
      {pilot && <LiveMap key={pilot.id} pilots={[pilot]} />}
      <Screen onRefresh={() => live.refreshViews()}>
        {pilot ? (
          <>
            {pilot.sos && <ReceivedSos sos={pilot.sos} nowMs={nowMs} />}
            {pilot.alert && <Notice tone="warning" message={MESSAGE_BY_ALERT[pilot.alert]} />}
            <FeedErrorNotice />
            <PilotCard pilot={pilot} nowMs={nowMs} />
            <RowGroup>
              {pilot.position && <CoordinatesRow fix={pilot.position} nowMs={nowMs} />}
              {pilot.isViewerRetrieve && <ContactRow contact={pilot} />}
            </RowGroup>
          </>
        ) : (
          <FeedState>
            <EmptyState
              icon={Radio}
              title="Nothing to show"
              message="This pilot is not sharing a position or an SOS with you."
            />
          </FeedState>
        )}
      </Screen>
    </>
  );
}
