import { getTrackSeries } from '@flight-logger/core';
import type { StaticScreenProps } from '@react-navigation/native';
import Scan from 'lucide-react-native/icons/scan';
import Triangle from 'lucide-react-native/icons/triangle';
import { useMemo, useState, type ReactNode } from 'react';

import { AirspaceBar } from '../airspace/AirspaceBar';
import { useAirspaceMap } from '../airspace/useAirspaceMap';
import { BaseMap } from '../maps/BaseMap';
import { ClimbLegend } from '../maps/ClimbLegend';
import { MapButton, MapControls } from '../maps/MapControls';
import { MapPin } from '../maps/MapPin';
import { TrackLoader, type LoadedTrack } from './TrackLoader';
import { useFlightSources } from './useFlightSources';

function FlightMap({ flight, points }: LoadedTrack): ReactNode {
  const [isRouteVisible, setIsRouteVisible] = useState(true);
  const [isFitted, setIsFitted] = useState(true);
  const track = useMemo(() => ({ points, ...getTrackSeries(points) }), [points]);
  const { bounds, trackSource, routeSource } = useFlightSources(flight, track);
  const airspace = useAirspaceMap(bounds);

  return (
    <>
      <BaseMap
        accessibilityLabel="Full-screen map of the flight"
        camera={isFitted ? { bounds } : undefined}
        sources={[airspace.source, ...(isRouteVisible ? [routeSource] : []), trackSource]}
        markers={[
          {
            id: 'takeoff',
            position: points[0],
            element: <MapPin accessibilityLabel="Takeoff" label="T" color="success" />,
          },
          {
            id: 'landing',
            position: points[points.length - 1],
            element: <MapPin accessibilityLabel="Landing" label="L" color="text" />,
          },
        ]}
        onPress={airspace.onPress}
        onRegionChange={airspace.onRegionChange}
        onGestureStart={() => setIsFitted(false)}
      >
        <ClimbLegend />
        <MapControls>
          {flight.xcRoute && (
            <MapButton
              label="Route"
              icon={Triangle}
              isSelected={isRouteVisible}
              onPress={() => setIsRouteVisible(!isRouteVisible)}
            />
          )}
          {!isFitted && (
            <MapButton label="Show all" icon={Scan} onPress={() => setIsFitted(true)} />
          )}
        </MapControls>
      </BaseMap>
      <AirspaceBar view={airspace.view} />
      {airspace.detailsSheet}
    </>
  );
}

export function FlightMapScreen({ route }: StaticScreenProps<{ flightId: string }>): ReactNode {
  return (
    <TrackLoader flightId={route.params.flightId}>
      {(track) => <FlightMap {...track} />}
    </TrackLoader>
  );
}
