import { NEARBY_TAKEOFF_RADIUS_M, routes, type SharedFlight } from '@flight-logger/contract';
import { formatDuration, formatLocalTime } from '@flight-logger/core';
import { useMutation, useQuery } from '@tanstack/react-query';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';

import { getErrorMessage } from '../../api/errorMessages';
import { useAccount } from '../../RuntimeContext';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { List } from '../../ui/List';
import { ListRow } from '../../ui/ListRow';
import { QueryState } from '../../ui/QueryState';
import { Sheet } from '../../ui/Sheet';
import { useFlight } from '../flights/queries';
import { useFormat } from '../profile/useFormat';
import { getPilotName } from './replayFlight';
import type { AddedFlights } from './useAddedFlights';

function NearbyFlightRow({
  flight,
  added,
}: {
  flight: SharedFlight;
  added: AddedFlights;
}): ReactNode {
  const format = useFormat();
  const addition = useMutation({ mutationFn: () => added.addFlight(flight) });
  const isAdded = added.flights.some(({ id }) => id === flight.id);
  const label = isAdded ? 'Remove' : 'Add';
  const details = [
    formatLocalTime(Date.parse(flight.startAt), flight.utcOffsetMinutes),
    formatDuration(flight.durationMs),
    format.distance(flight.freeDistanceM).text,
  ];
  return (
    <ListRow
      title={getPilotName(flight)}
      subtitle={addition.error ? getErrorMessage(addition.error) : details.join(' · ')}
      trailing={
        <Button
          label={label}
          accessibilityLabel={`${label} ${getPilotName(flight)}`}
          variant={isAdded ? 'plain' : 'secondary'}
          isPending={addition.isPending}
          onPress={() => (isAdded ? added.removeFlight(flight.id) : addition.mutate())}
        />
      }
    />
  );
}

interface NearbyFlightsSheetProps {
  flightId: string;
  added: AddedFlights;
  onClose(): void;
}

export function NearbyFlightsSheet({
  flightId,
  added,
  onClose,
}: NearbyFlightsSheetProps): ReactNode {
  const { api } = useAccount();
  const radius = useFormat().distance(NEARBY_TAKEOFF_RADIUS_M);
  // The server learns where an own flight took off when it analyses the uploaded track.
  const isKnownToServer = useFlight(flightId).ownFlight?.analysisVersion !== null;
  const query = useQuery({
    queryKey: ['flights', flightId, 'nearby'],
    queryFn: () => api.request(routes.listNearbyFlights, { params: { id: flightId } }),
    enabled: isKnownToServer,
  });
  const empty = isKnownToServer ? (
    <QueryState query={query}>
      <EmptyState
        icon={Users}
        title="Nobody else nearby"
        message={`Public flights and your friends' flights appear here if they took off within ${radius.text} that day.`}
      />
    </QueryState>
  ) : (
    <EmptyState
      icon={Users}
      title="Waiting to upload"
      message="Nearby flights appear once this flight has uploaded."
    />
  );
  return (
    <Sheet title="Flew nearby" onClose={onClose}>
      <List
        items={query.data ?? []}
        getKey={(flight) => flight.id}
        renderRow={(flight) => <NearbyFlightRow key={flight.id} flight={flight} added={added} />}
        empty={empty}
      />
    </Sheet>
  );
}
