import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import Play from 'lucide-react-native/icons/play';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Caption } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { ClimbLegend } from '../maps/ClimbLegend';
import { MapButton, MapControls } from '../maps/MapControls';
import { createReplayFlight } from './replayFlight';
import { TerrainMap } from './TerrainMap';
import { TrackLoader, type LoadedTrack } from './TrackLoader';

function Flight3d({ flight, points }: LoadedTrack): ReactNode {
  const navigation = useNavigation();
  const flights = useMemo(() => [createReplayFlight(flight, points)], [flight, points]);

  function openReplay(): void {
    // Replacing this screen keeps one web view in memory instead of two.
    navigation.dispatch(StackActions.replace('Replay', { flightId: flight.id, is3d: true }));
  }

  return (
    <>
      <TerrainMap flights={flights} />
      <ClimbLegend />
      <MapControls>
        <MapButton label="Replay" icon={Play} onPress={openReplay} />
      </MapControls>
      <Caption style={styles.hint}>Use two fingers to zoom, turn and tilt.</Caption>
    </>
  );
}

export function Flight3dScreen({ route }: StaticScreenProps<{ flightId: string }>): ReactNode {
  return (
    <TrackLoader flightId={route.params.flightId}>{(track) => <Flight3d {...track} />}</TrackLoader>
  );
}

const styles = StyleSheet.create({
  hint: { padding: SPACING.s, textAlign: 'center' },
});
