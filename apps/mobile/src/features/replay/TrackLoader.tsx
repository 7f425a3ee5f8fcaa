import type { Flight, SharedFlight } from '@flight-logger/contract';
import type { TrackPoint } from '@flight-logger/core';
import RouteOff from 'lucide-react-native/icons/route-off';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { EmptyState } from '../../ui/EmptyState';
import { QueryState } from '../../ui/QueryState';
import { useTheme } from '../../ui/theme';
import { useFlight, useFlightTrack } from '../flights/queries';

export interface LoadedTrack {
  flight: Flight | SharedFlight;
  /** At least two. */
  points: TrackPoint[];
}

interface TrackLoaderProps {
  flightId: string;
  children(track: LoadedTrack): ReactNode;
}

/** The frame of a full-screen view of a flight, with its loading, offline and error states. */
export function TrackLoader({ flightId, children }: TrackLoaderProps): ReactNode {
  const { colors } = useTheme();
  const { flight, query: flightQuery } = useFlight(flightId);
  const { points, query: trackQuery } = useFlightTrack(flightId);
  if (!flight || !points) {
    return <QueryState query={flight ? trackQuery : flightQuery} />;
  }
  if (points.length < 2) {
    return (
      <EmptyState
        icon={RouteOff}
        title="No track"
        message="Nothing was recorded between this flight's takeoff and landing."
      />
    );
  }
  return (
    <SafeAreaView edges={['bottom']} style={[styles.screen, { backgroundColor: colors.surface }]}>
      {children({ flight, points })}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
