import { clampNumber, formatLocalTime, type IndexRange } from '@flight-logger/core';
import { useState, type ReactNode } from 'react';
import { View, type AccessibilityActionEvent } from 'react-native';
import { useStore } from 'zustand';

import { Column } from '../../ui/Stack';
import { Caption } from '../../ui/Text';
import { useFormat, type Format } from '../profile/useFormat';
import type { SeriesName } from './chartOption';
import type { ChartTouchHandlers } from './ChartTouchArea';
import type { ChartTrack } from './chartTrack';
import { SeriesSelector, TrackChart } from './TrackChart';

const SCREEN_READER_STEP_COUNT = 40;

interface CursorChartProps extends Pick<ChartTouchHandlers, 'onDragChange'> {
  track: ChartTrack;
  heightPt: number;
  selection?: IndexRange;
}

function describeFix(track: ChartTrack, fixIndex: number, format: Format): string {
  return [
    formatLocalTime(track.points[fixIndex].timeMs, track.utcOffsetMinutes),
    format.altitude(track.altitudesM[fixIndex]).text,
    format.speed(track.speedsKmh[fixIndex]).text,
    format.vario(track.climbRatesMps[fixIndex]).text,
  ].join(' · ');
}

/** The values at the cursor. A screen reader moves the cursor from here. */
function CursorReadout({ track }: { track: ChartTrack }): ReactNode {
  const format = useFormat();
  const { fixIndex } = useStore(track.cursor);
  const readout = fixIndex === undefined ? undefined : describeFix(track, fixIndex, format);

  function stepCursor({ nativeEvent }: AccessibilityActionEvent): void {
    const lastIndex = track.points.length - 1;
    const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
    const nextIndex = (fixIndex ?? 0) + direction * Math.ceil(lastIndex / SCREEN_READER_STEP_COUNT);
    track.cursor.setState({ fixIndex: clampNumber(nextIndex, 0, lastIndex) });
  }

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label="Chart cursor"
      aria-valuetext={readout}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={stepCursor}
    >
      <Caption color={readout ? 'text' : 'textSecondary'} numberOfLines={1} adjustsFontSizeToFit>
        {readout ?? 'Drag along the chart to follow the flight'}
      </Caption>
    </View>
  );
}

/** The altitude, speed and vario charts, with the values at the cursor. */
export function CursorChart({ track, ...chartProps }: CursorChartProps): ReactNode {
  const [seriesName, setSeriesName] = useState<SeriesName>('altitudesM');
  return (
    <Column gap="s">
      <SeriesSelector value={seriesName} onChange={setSeriesName} />
      <Column gap="none">
        <CursorReadout track={track} />
        <TrackChart
          {...chartProps}
          track={track}
          seriesName={seriesName}
          onSelectFix={(fixIndex) => track.cursor.setState({ fixIndex })}
        />
      </Column>
    </Column>
  );
}
