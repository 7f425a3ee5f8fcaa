import { COMPASS_POINTS, RADIANS_PER_DEGREE, type CompassPoint } from '@flight-logger/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';

const SIZE_PT = 76;
const RING_WIDTH_PT = 27;
const RING_RADIUS_PT = (SIZE_PT - RING_WIDTH_PT) / 2;
const HALF_SECTOR_DEG = 20;

function formatRingPoint(bearingDeg: number): string {
  const bearingRad = bearingDeg * RADIANS_PER_DEGREE;
  const x = SIZE_PT / 2 + RING_RADIUS_PT * Math.sin(bearingRad);
  const y = SIZE_PT / 2 - RING_RADIUS_PT * Math.cos(bearingRad);
  return `${x} ${y}`;
}

function formatSectorPath(sectorIndex: number): string {
  const bearingDeg = (360 * sectorIndex) / COMPASS_POINTS.length;
  const start = formatRingPoint(bearingDeg - HALF_SECTOR_DEG);
  const end = formatRingPoint(bearingDeg + HALF_SECTOR_DEG);
  return `M ${start} A ${RING_RADIUS_PT} ${RING_RADIUS_PT} 0 0 1 ${end}`;
}

/** Hidden from screen readers, so show the directions as text beside it. */
export function WindRose({ windDirs }: { windDirs: CompassPoint[] }): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.rose}>
      <Text variant="captionBold">N</Text>
      <Svg width={SIZE_PT} height={SIZE_PT}>
        {COMPASS_POINTS.map((point, sectorIndex) => (
          <Path
            key={point}
            d={formatSectorPath(sectorIndex)}
            fill="none"
            stroke={windDirs.includes(point) ? colors.accent : colors.surfaceMuted}
            strokeWidth={RING_WIDTH_PT}
          />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  rose: { alignItems: 'center' },
});
