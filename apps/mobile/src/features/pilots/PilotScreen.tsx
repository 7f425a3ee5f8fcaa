import type { Pilot } from '@flight-logger/contract';
import type { StaticScreenProps } from '@react-navigation/native';
import Wind from 'lucide-react-native/icons/wind';
import type { ReactNode } from 'react';

import { hasErrorCode } from '../../api/errors';
import { Avatar } from '../../ui/Avatar';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { List } from '../../ui/List';
import { QueryState } from '../../ui/QueryState';
import { SectionHeader } from '../../ui/Section';
import { Column, Row } from '../../ui/Stack';
import { Caption, Text } from '../../ui/Text';
import { FlightRow } from '../flights/FlightRow';
import { useSharedFlights } from '../flights/useSharedFlights';
import { FriendshipButtons, type FriendshipActionName } from './FriendshipButtons';
import { describePilot, formatPilotName, RELATIONSHIP_LABELS } from './labels';
import { usePilot } from './queries';
import { RetrieveSwitch } from './RetrieveSwitch';

const ACTION_NAMES_BY_RELATIONSHIP: Record<Pilot['relationship'], FriendshipActionName[]> = {
  self: [],
  none: ['request', 'block'],
  request_sent: ['cancel', 'block'],
  request_received: ['accept', 'decline', 'block'],
  friend: ['unfriend', 'block'],
  blocked: ['unblock'],
};

function PilotHeader({ pilot }: { pilot: Pilot }): ReactNode {
  const relationshipLabel = RELATIONSHIP_LABELS[pilot.relationship];
  return (
    <>
      <Card>
        <Row>
          <Avatar name={pilot.displayName} size={60} />
          <Column gap="none" isFlexible>
            <Text role="heading" variant="figure">
              {formatPilotName(pilot.displayName)}
            </Text>
            <Caption>{describePilot(pilot)}</Caption>
            {relationshipLabel !== undefined && (
              <Caption variant="captionBold" color="accent">
                {relationshipLabel}
              </Caption>
            )}
          </Column>
        </Row>
        <FriendshipButtons
          pilot={pilot}
          actionNames={ACTION_NAMES_BY_RELATIONSHIP[pilot.relationship]}
        />
      </Card>
      {pilot.relationship === 'friend' && <RetrieveSwitch friend={pilot} />}
    </>
  );
}

export function PilotScreen({ route }: StaticScreenProps<{ pilotId: string }>): ReactNode {
  const { pilotId } = route.params;
  const pilotQuery = usePilot(pilotId);
  const { flights, query, loadNextPage } = useSharedFlights({ pilotId });
  if (!pilotQuery.data || hasErrorCode(pilotQuery.error, 'not_found')) {
    return <QueryState query={pilotQuery} />;
  }
  return (
    <List
      items={flights}
      getKey={(flight) => flight.id}
      header={<PilotHeader pilot={pilotQuery.data} />}
      renderGroupHeader={() => <SectionHeader title="Flights" />}
      renderRow={(flight) => <FlightRow flight={{ ...flight, pilotName: '' }} />}
      empty={
        <QueryState query={query}>
          <EmptyState
            icon={Wind}
            title="No flights to show"
            message="Flights that this pilot shares with you appear here."
          />
        </QueryState>
      }
      onRefresh={() => Promise.all([pilotQuery.refetch(), query.refetch()])}
      onEndReached={loadNextPage}
    />
  );
}
