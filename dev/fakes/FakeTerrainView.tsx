import { useEffect, useImperativeHandle, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type {
  Playback,
  ReplayFlight,
  TerrainViewProps,
} from '../../apps/mobile/src/services/terrainView';

/** Draws nothing. Its view exposes its props and every call of its handle as props. */
export function FakeTerrainView({ ref, ...props }: TerrainViewProps): ReactElement {
  const { mapStyle, onReady, onStyleLoad } = props;
  const [flightUpdates, setFlightUpdates] = useState<ReplayFlight[][]>([]);
  const [playbackUpdates, setPlaybackUpdates] = useState<Playback[]>([]);

  useImperativeHandle(ref, () => ({
    setFlights: (flights) => setFlightUpdates((updates) => [...updates, flights]),
    setPlayback: (playback) => setPlaybackUpdates((updates) => [...updates, playback]),
  }));
  useEffect(() => onReady(), [onReady]);
  useEffect(() => onStyleLoad?.(), [mapStyle, onStyleLoad]);

  const exposedProps = { ...props, flightUpdates, playbackUpdates };
  return <View testID="terrain-view" {...exposedProps} />;
}
