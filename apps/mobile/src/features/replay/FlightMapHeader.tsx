import type { Flight, SharedFlight } from '@flight-logger/contract';
import type { TrackPoint } from '@flight-logger/core';
import { useNavigation } from '@react-navigation/native';
import MapIcon from 'lucide-react-native/icons/map';
import Mountain from 'lucide-react-native/icons/mountain';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';

import type { MapViewProps } from '../../services/mapView';
import { BaseMap } from '../maps/BaseMap';
import { MapButton, MapControls } from '../maps/MapControls';
import { useFlightSources } from './useFlightSources';

const DEFAULT_HEIGHT_PT = 270;
const CONTROLS_WIDTH_PT = 128;

interface FlightMapHeaderProps extends Pick<
  MapViewProps,
  'sources' | 'markers' | 'camera' | 'onPress' | 'isInteractive'
> {
  flight: Flight | SharedFlight;
  /** Until the track has loaded, the flight's thumbnail is drawn. */
  points?: TrackPoint[];
  heightPt?: number;
}

/** A flight's track and route, with buttons for the full-screen views. sources are drawn on top. */
export function FlightMapHeader(props: FlightMapHeaderProps): ReactNode {
  const { flight, points, heightPt = DEFAULT_HEIGHT_PT, sources = [], camera, ...mapProps } = props;
  const navigation = useNavigation();
  const { bounds, trackSource, routeSource } = useFlightSources(flight, points);
  const params = { flightId: flight.id };
  return (
    <BaseMap
      {...mapProps}
      accessibilityLabel="Map of the flight"
      camera={{ rightPaddingPt: CONTROLS_WIDTH_PT, ...(camera ?? { bounds }) }}
      sources={[routeSource, trackSource, ...sources]}
      style={{ height: heightPt }}
    >
      <MapControls>
        <MapButton
          label="Map"
          icon={MapIcon}
          onPress={() => navigation.navigate('FlightMap', params)}
        />
        <MapButton
          label="3D"
          icon={Mountain}
          onPress={() => navigation.navigate('Flight3d', params)}
        />
        <MapButton
          label="Replay"
          icon={Play}
          onPress={() => navigation.navigate('Replay', params)}
        />
      </MapControls>
    </BaseMap>
  );
}
