import { getTrackSeries, type TrackPoint } from '@flight-logger/core';
import { memo, type ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import { DARK_THEME } from '../../ui/theme';
import { projectPositions } from '../flights/TrackThumbnail';
import { splitByClimb } from '../maps/climbColors';
import { getTimeFraction, selectPeakIndices } from './chartData';

// In view box units.
const TRACK_SIZE = 300;
const TRACK_MARGIN = 14;
const PROFILE_HEIGHT = 36;
const TOTAL_HEIGHT = TRACK_SIZE + PROFILE_HEIGHT;
const MAX_DRAWN_FIX_COUNT = 4000;

/** Returns one SVG path for each climb colour, which keeps the number of native views small. */
function createTrackPaths(points: TrackPoint[], climbRatesMps: number[]): Map<string, string> {
  const stride = Math.ceil(points.length / MAX_DRAWN_FIX_COUNT);
  const isDrawn = (_: unknown, index: number): boolean => index % stride === 0;
  const coordinates = projectPositions(points.filter(isDrawn), TRACK_SIZE, TRACK_MARGIN);
  const pathByColor = new Map<string, string>();
  for (const { color, fixIndices } of splitByClimb(climbRatesMps.filter(isDrawn))) {
    const subpath = `M${fixIndices.map((index) => coordinates[index]).join('L')}`;
    pathByColor.set(color, (pathByColor.get(color) ?? '') + subpath);
  }
  return pathByColor;
}

function createProfilePath(points: TrackPoint[], altitudesM: number[]): string {
  const timesMs = points.map(({ timeMs }) => timeMs);
  const indices = selectPeakIndices(altitudesM);
  const drawnAltitudesM = indices.map((index) => altitudesM[index]);
  const minAltitudeM = Math.min(...drawnAltitudesM);
  const scale = PROFILE_HEIGHT / Math.max(1, Math.max(...drawnAltitudesM) - minAltitudeM);
  const coordinates = indices.map((index) => {
    const x = TRACK_SIZE * getTimeFraction(timesMs, index);
    const y = TOTAL_HEIGHT - (altitudesM[index] - minAltitudeM) * scale;
    return `${x.toFixed(1)},${y.toFixed(1)}`;
  });
  return `M0,${TOTAL_HEIGHT}L${coordinates.join('L')}V${TOTAL_HEIGHT}Z`;
}

interface TrackDrawingProps {
  points: TrackPoint[];
  widthPt: number;
}

/** The track, north up and coloured by climb, above its altitude profile. For a dark background. */
export const TrackDrawing = memo(function TrackDrawing({
  points,
  widthPt,
}: TrackDrawingProps): ReactNode {
  const { accent } = DARK_THEME.colors;
  const { altitudesM, climbRatesMps } = getTrackSeries(points);
  const pathByColor = createTrackPaths(points, climbRatesMps);
  const lineProps = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;
  return (
    <Svg
      width={widthPt}
      height={(widthPt * TOTAL_HEIGHT) / TRACK_SIZE}
      viewBox={`0 0 ${TRACK_SIZE} ${TOTAL_HEIGHT}`}
    >
      <Path d={createProfilePath(points, altitudesM)} fill={accent} fillOpacity={0.35} />
      <Path
        {...lineProps}
        d={[...pathByColor.values()].join('')}
        stroke={accent}
        strokeOpacity={0.2}
        strokeWidth={6}
      />
      {[...pathByColor].map(([color, path]) => (
        <Path key={color} {...lineProps} d={path} stroke={color} strokeWidth={2} />
      ))}
    </Svg>
  );
});
