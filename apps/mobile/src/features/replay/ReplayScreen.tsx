import type { StaticScreenProps } from '@react-navigation/native';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Mountain from 'lucide-react-native/icons/mountain';
import Users from 'lucide-react-native/icons/users';
import { useMemo, useState, type ReactNode } from 'react';

import { ClimbLegend } from '../maps/ClimbLegend';
import { MapButton, MapControls } from '../maps/MapControls';
import { NearbyFlightsSheet } from './NearbyFlightsSheet';
import { createReplayFlight, getReplayRange } from './replayFlight';
import { ReplayMap, type CameraMode } from './ReplayMap';
import { ReplayPanel } from './ReplayPanel';
import { TerrainMap } from './TerrainMap';
import { TrackLoader, type LoadedTrack } from './TrackLoader';
import { useAddedFlights } from './useAddedFlights';
import { usePlayer } from './usePlayer';

function Replay({
  flight,
  points,
  isInitially3d,
}: LoadedTrack & { isInitially3d: boolean }): ReactNode {
  const [is3d, setIs3d] = useState(isInitially3d);
  const [cameraMode, setCameraMode] = useState<CameraMode>('overview');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const added = useAddedFlights();
  const mainFlight = useMemo(() => createReplayFlight(flight, points), [flight, points]);
  const flights = useMemo(() => [mainFlight, ...added.flights], [mainFlight, added.flights]);
  const player = usePlayer(getReplayRange(flights));
  const isFollowing = cameraMode === 'follow';

  function toggle3d(): void {
    setIs3d(!is3d);
    // The other map starts with no camera of its own.
    setCameraMode(isFollowing ? 'follow' : 'overview');
  }

  return (
    <>
      {is3d ? (
        <TerrainMap flights={flights} playback={player.playback} isFollowing={isFollowing} />
      ) : (
        <ReplayMap
          flights={flights}
          playback={player.playback}
          cameraMode={cameraMode}
          onGestureStart={() => setCameraMode('manual')}
        />
      )}
      <ClimbLegend />
      <MapControls>
        <MapButton label="3D" icon={Mountain} isSelected={is3d} onPress={toggle3d} />
        <MapButton
          label="Follow"
          icon={LocateFixed}
          isSelected={isFollowing}
          onPress={() => setCameraMode(isFollowing ? 'overview' : 'follow')}
        />
        <MapButton label="Group" icon={Users} onPress={() => setIsSheetOpen(true)} />
      </MapControls>
      <ReplayPanel player={player} flights={flights} utcOffsetMinutes={flight.utcOffsetMinutes} />
      {isSheetOpen && (
        <NearbyFlightsSheet
          flightId={flight.id}
          added={added}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

export function ReplayScreen({
  route,
}: StaticScreenProps<{ flightId: string; is3d?: boolean }>): ReactNode {
  const { flightId, is3d = false } = route.params;
  return (
    <TrackLoader flightId={flightId}>
      {(track) => <Replay {...track} isInitially3d={is3d} />}
    </TrackLoader>
  );
}
