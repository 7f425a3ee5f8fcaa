import type { IndexRange } from '@flight-logger/core';
import { memo, useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Chart } from '../../ui/Chart';
import { SegmentedControl, type SegmentedControlProps } from '../../ui/SegmentedControl';
import { useTheme } from '../../ui/theme';
import { useFormat } from '../profile/useFormat';
import { getTimeFraction } from './chartData';
import { createChartModel, PLOT_INSETS_PT, type SeriesName } from './chartOption';
import { ChartTouchArea, type ChartTouchHandlers } from './ChartTouchArea';
import type { ChartTrack } from './chartTrack';
import { useTerrain } from './useTerrain';

const DOT_SIZE_PT = 11;
// Centres a handle on the band's border.
const HANDLE_OFFSET_PT = -7;
const SERIES_NAMES: SeriesName[] = ['altitudesM', 'speedsKmh', 'climbRatesMps'];
const LABEL_BY_SERIES: Record<SeriesName, string> = {
  altitudesM: 'Altitude',
  speedsKmh: 'Speed',
  climbRatesMps: 'Vario',
};

const MemoizedChart = memo(Chart);

interface TrackChartProps extends ChartTouchHandlers {
  track: ChartTrack;
  seriesName: SeriesName;
  heightPt: number;
  selection?: IndexRange;
  /** Shows that the edges of selection can be dragged. */
  hasHandles?: boolean;
}

interface CursorLineProps {
  track: ChartTrack;
  getValueFraction(fixIndex: number): number;
}

function CursorLine({ track, getValueFraction }: CursorLineProps): ReactNode {
  const { colors } = useTheme();
  const { fixIndex } = useStore(track.cursor);
  if (fixIndex === undefined) {
    return null;
  }
  const leftPercent = 100 * getTimeFraction(track.timesMs, fixIndex);
  const bottomPercent = 100 * getValueFraction(fixIndex);
  const dotColors = { backgroundColor: colors.surface, borderColor: colors.text };
  return (
    <>
      <View style={[styles.cursor, { left: `${leftPercent}%`, backgroundColor: colors.text }]} />
      <View
        style={[styles.dot, dotColors, { left: `${leftPercent}%`, bottom: `${bottomPercent}%` }]}
      />
    </>
  );
}

function SelectionBand({
  track,
  selection,
  hasHandles,
}: Pick<TrackChartProps, 'track' | 'selection' | 'hasHandles'>): ReactNode {
  const { colors } = useTheme();
  if (!selection) {
    return null;
  }
  const fill = { backgroundColor: colors.success };
  const leftPercent = 100 * getTimeFraction(track.timesMs, selection.startIndex);
  const widthPercent = 100 * getTimeFraction(track.timesMs, selection.endIndex) - leftPercent;
  return (
    <View
      testID="chart-selection"
      style={[
        styles.band,
        { left: `${leftPercent}%`, width: `${widthPercent}%`, borderColor: colors.success },
      ]}
    >
      <View style={[styles.bandFill, fill]} />
      {hasHandles && <View style={[styles.handle, fill, { left: HANDLE_OFFSET_PT }]} />}
      {hasHandles && <View style={[styles.handle, fill, { right: HANDLE_OFFSET_PT }]} />}
    </View>
  );
}

export function SeriesSelector(
  props: Pick<SegmentedControlProps<SeriesName>, 'value' | 'onChange'>,
): ReactNode {
  const options = SERIES_NAMES.map((value) => ({ value, label: LABEL_BY_SERIES[value] }));
  return <SegmentedControl label="Chart" options={options} {...props} />;
}

/** One series over time. The cursor and the selection are plain views above the drawing. */
export function TrackChart(props: TrackChartProps): ReactNode {
  const { track, seriesName, heightPt, selection, hasHandles, ...touchHandlers } = props;
  const { colors } = useTheme();
  const { units } = useFormat();
  const loadedTerrain = useTerrain(track);
  const terrain = seriesName === 'altitudesM' ? loadedTerrain : undefined;
  const { option, getValueFraction } = useMemo(
    () => createChartModel({ track, seriesName, terrain, units, colors }),
    [track, seriesName, terrain, units, colors],
  );
  return (
    <View>
      <MemoizedChart
        option={option}
        height={heightPt}
        accessibilityLabel={`${LABEL_BY_SERIES[seriesName]} chart`}
      />
      <View style={styles.plot}>
        <SelectionBand track={track} selection={selection} hasHandles={hasHandles} />
        <CursorLine track={track} getValueFraction={getValueFraction} />
      </View>
      <ChartTouchArea timesMs={track.timesMs} {...touchHandlers} />
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { position: 'absolute', ...PLOT_INSETS_PT },
  cursor: { position: 'absolute', top: 0, bottom: 0, width: 1, marginLeft: -0.5 },
  dot: {
    position: 'absolute',
    width: DOT_SIZE_PT,
    height: DOT_SIZE_PT,
    margin: -DOT_SIZE_PT / 2,
    borderRadius: DOT_SIZE_PT / 2,
    borderWidth: 2,
  },
  band: { position: 'absolute', top: 0, bottom: 0, borderLeftWidth: 2, borderRightWidth: 2 },
  handle: { position: 'absolute', top: 0, width: 12, height: 30, borderRadius: 6 },
  bandFill: { flex: 1, opacity: 0.15 },
});
