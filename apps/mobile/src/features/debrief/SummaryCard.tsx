import type { Flight, SharedFlight } from '@flight-logger/contract';
import type { FlightSummary } from '@flight-logger/core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../ui/Card';
import { Row } from '../../ui/Stack';
import { StatGrid, type Stat } from '../../ui/StatGrid';
import { Text } from '../../ui/Text';
import { useFormat, type Format } from '../profile/useFormat';
import {
  formatRouteFigures,
  getHeadlineStats,
  getVerticalFigures,
  LABEL_BY_ROUTE_TYPE,
} from './labels';

function getTrackStats(flight: FlightSummary, format: Format): Stat[] {
  const { maxAltM, gainM, maxClimbMs, maxSinkMs } = getVerticalFigures(flight);
  return [
    { label: 'Total distance', quantity: format.distance(flight.distanceM) },
    { label: 'Max altitude', quantity: format.altitude(maxAltM) },
    { label: 'Gain', quantity: format.altitude(gainM) },
    { label: 'Max climb', quantity: format.vario(maxClimbMs) },
    { label: 'Max speed', quantity: format.speed(flight.maxSpeedKmh) },
    { label: 'Average speed', quantity: format.speed(flight.avgSpeedKmh) },
    { label: 'Max sink', quantity: format.vario(maxSinkMs) },
  ];
}

export function SummaryCard({ flight }: { flight: Flight | SharedFlight }): ReactNode {
  const format = useFormat();
  const isManual = flight.source === 'manual';
  const trackStats = isManual ? [] : getTrackStats(flight, format);
  return (
    <Card>
      {isManual && <Text variant="label">Entered by hand</Text>}
      {flight.xcRoute && (
        <Row gap="xs" style={styles.route}>
          <Text variant="label">{LABEL_BY_ROUTE_TYPE[flight.xcRoute.routeType]}</Text>
          <Text variant="label">{formatRouteFigures(flight.xcRoute, format)}</Text>
        </Row>
      )}
      <StatGrid stats={[...getHeadlineStats(flight, format), ...trackStats]} />
    </Card>
  );
}

const styles = StyleSheet.create({
  route: { flexWrap: 'wrap', justifyContent: 'space-between' },
});
