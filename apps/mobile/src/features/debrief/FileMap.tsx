import type { IndexRange } from '@flight-logger/core';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RADIUS } from '../../ui/theme';
import { BaseMap } from '../maps/BaseMap';
import { getBounds } from '../maps/geometry';
import { MapPin } from '../maps/MapPin';
import { createTrackSource } from '../maps/trackSource';
import type { ChartTrack } from './chartTrack';
import type { Boundary } from './flightRange';

const BOUNDARY_ZOOM = 13;

interface FileMapProps {
  track: ChartTrack;
  range: IndexRange;
  /** The map follows this end of range. */
  editedBoundary?: Boundary;
}

/** The whole recording, with pins at the takeoff and the landing of range. */
export function FileMap({ track, range, editedBoundary }: FileMapProps): ReactNode {
  const { points, climbRatesMps } = track;
  const source = useMemo(() => createTrackSource(points, climbRatesMps), [points, climbRatesMps]);
  const bounds = useMemo(() => getBounds(points), [points]);
  return (
    <BaseMap
      accessibilityLabel="Map of the whole recording"
      isInteractive={false}
      camera={
        editedBoundary ? { center: points[range[editedBoundary]], zoom: BOUNDARY_ZOOM } : { bounds }
      }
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
