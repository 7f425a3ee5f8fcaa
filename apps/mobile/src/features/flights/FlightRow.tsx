import type { Flight, SharedFlight } from '@flight-logger/contract';
import { formatDuration, formatNumber } from '@flight-logger/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { isAwaitingUpload } from '../../sync/flightCollection';
import { formatDate, type DateStyle } from '../../ui/dates';
import { ListRow } from '../../ui/ListRow';
import { Caption, Text } from '../../ui/Text';
import { useFormat } from '../profile/useFormat';
import { TrackThumbnail } from './TrackThumbnail';

interface FlightRowProps {
  flight: Flight | SharedFlight;
  dateStyle?: DateStyle;
}

export function getFlightTitle(flight: Pick<Flight, 'siteName'>): string {
  return flight.siteName || 'Flight';
}

function FlightStatus({ flight }: Pick<FlightRowProps, 'flight'>): ReactNode {
  if ('trackFileKey' in flight && isAwaitingUpload(flight)) {
    return (
      <Caption color="warning" style={styles.status}>
        Waiting to upload
      </Caption>
    );
  }
  return flight.xcRoute && <Caption>{formatNumber(flight.xcRoute.score, 1)} pts</Caption>;
}

/** A row that opens a flight. Another pilot's flight also names its pilot. */
export function FlightRow({ flight, dateStyle = 'date' }: FlightRowProps): ReactNode {
  const navigation = useNavigation();
  const format = useFormat();
  const details = `${formatDate(flight.localDate, dateStyle)} · ${formatDuration(flight.durationMs)}`;
  return (
    <ListRow
      leading={<TrackThumbnail thumbnail={flight.thumbnail} />}
      title={getFlightTitle(flight)}
      subtitle={'pilotName' in flight ? `${flight.pilotName}\n${details}`.trim() : details}
      figures={
        <>
          <Text variant="label">{format.distance(flight.freeDistanceM).text}</Text>
          <FlightStatus flight={flight} />
        </>
      }
      onPress={() => navigation.navigate('FlightDetail', { flightId: flight.id })}
    />
  );
}

const styles = StyleSheet.create({
  status: { textAlign: 'right' },
});
