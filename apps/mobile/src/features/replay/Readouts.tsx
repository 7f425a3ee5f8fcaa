import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import type { ReplayFlight } from '../../services/terrainView';
import { Row } from '../../ui/Stack';
import { StatGrid } from '../../ui/StatGrid';
import { Text } from '../../ui/Text';
import { useFormat } from '../profile/useFormat';
import { PilotMarker } from './PilotMarker';
import { sampleTrack } from './playback';

/** The first flight's instruments at timeMs, and the altitude of each other pilot. */
export function Readouts({
  flights,
  timeMs,
}: {
  flights: ReplayFlight[];
  timeMs: number;
}): ReactNode {
  const format = useFormat();
  const [mainFlight, ...addedFlights] = flights;
  const sample = sampleTrack(mainFlight.track, timeMs);
  return (
    <>
      <StatGrid
        stats={[
          { label: 'Altitude', quantity: format.altitude(sample.altitudeM) },
          { label: 'Vario', quantity: format.vario(sample.climbMps) },
          { label: 'Speed', quantity: format.speed(sample.speedKmh) },
        ]}
      />
      {addedFlights.length > 0 && (
        <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.pilots}>
          <Row gap="l">
            {addedFlights.map((flight) => (
              <Row key={flight.id} gap="xs">
                <PilotMarker flight={flight} hasLabel />
                <Text variant="caption">
                  {flight.pilotName} ·{' '}
                  {format.altitude(sampleTrack(flight.track, timeMs).altitudeM).text}
                </Text>
              </Row>
            ))}
          </Row>
        </ScrollView>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  pilots: { flexGrow: 0 },
});
