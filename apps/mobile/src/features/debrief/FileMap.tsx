import { useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RADIUS } from '../../ui/theme';
import { BaseMap } from '../maps/BaseMap';
import { getBounds } from '../maps/geometry';
import { MapPin } from '../maps/MapPin';
import { createTrackSource } from '../maps/trackSource';
import type { ChartTrack, FixRange } from './chartTrack';

/** The whole recording, with pins at the takeoff and the landing of range. */
export function FileMap({ track, range }: { track: ChartTrack; range: FixRange }): ReactNode {
  const { points, climbRatesMps } = track;
  const source = useMemo(() => createTrackSource(points, climbRatesMps), [points, climbRatesMps]);
  const bounds = useMemo(() => getBounds(points), [points]);
  return (
    <BaseMap
      accessibilityLabel="Map of the whole recording"
      isInteractive={false}
      camera={{ bounds }}
      sources={[source]}
      markers={[
        {
          id: 'takeoff',
          position: points[range.startIndex],
          element: <MapPin accessibilityLabel="Takeoff" label="T" color="success" />,
        },
        {
          id: 'landing',
          position: points[range.endIndex],
          element: <MapPin accessibilityLabel="Landing" label="L" color="success" />,
        },
      ]}
      style={styles.map}
    />
  );
}

const styles = StyleSheet.create({
  map: { height: 180, borderRadius: RADIUS.l },
});
