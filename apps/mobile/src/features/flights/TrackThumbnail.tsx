import {
  decodeThumbnail,
  getAngleDifferenceDeg,
  RADIANS_PER_DEGREE,
  type LatLon,
} from '@flight-logger/core';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Polyline } from 'react-native-svg';

import { RADIUS, useTheme } from '../../ui/theme';

const SIZE = 52;
const MARGIN = 7;

/** Fits positions into a square with north up, and returns each as SVG coordinates, "x,y". */
export function projectPositions(positions: LatLon[], size: number, margin: number): string[] {
  const [origin] = positions;
  const lonScale = Math.cos(origin.lat * RADIANS_PER_DEGREE);
  const xValues = positions.map(({ lon }) => getAngleDifferenceDeg(origin.lon, lon) * lonScale);
  const yValues = positions.map(({ lat }) => origin.lat - lat);
  const [minX, maxX] = [Math.min(...xValues), Math.max(...xValues)];
  const [minY, maxY] = [Math.min(...yValues), Math.max(...yValues)];
  const scale = (size - 2 * margin) / (Math.max(maxX - minX, maxY - minY) || 1);
  return positions.map((_, index) => {
    const x = size / 2 + (xValues[index] - (minX + maxX) / 2) * scale;
    const y = size / 2 + (yValues[index] - (minY + maxY) / 2) * scale;
    return `${x.toFixed(1)},${y.toFixed(1)}`;
  });
}

/** The outline of a track or a route, for a list row. */
function ShapeThumbnail({ positions }: { positions: LatLon[] }): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.thumbnail, { backgroundColor: colors.accentSoft }]}>
      {positions.length > 0 ? (
        <Svg width={SIZE} height={SIZE}>
          <Polyline
            points={projectPositions(positions, SIZE, MARGIN).join(' ')}
            fill="none"
            stroke={colors.accent}
            strokeWidth={1.6}
            strokeLinejoin="round"
            strokeLinecap="round"
          />
        </Svg>
      ) : (
        <NotebookPen size={22} color={colors.accent} />
      )}
    </View>
  );
}

export const TrackThumbnail = memo(function TrackThumbnail({
  thumbnail,
}: {
  thumbnail: string | null;
}): ReactNode {
  return <ShapeThumbnail positions={thumbnail ? decodeThumbnail(thumbnail) : []} />;
});

const styles = StyleSheet.create({
  thumbnail: {
    width: SIZE,
    height: SIZE,
    borderRadius: RADIUS.s,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
