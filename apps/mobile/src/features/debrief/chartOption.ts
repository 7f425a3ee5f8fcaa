import {
  ALTITUDE_UNITS,
  formatLocalTime,
  formatNumber,
  SPEED_UNITS,
  VARIO_UNITS,
  type TrackSeries,
  type UnitDefinition,
  type Units,
} from '@flight-logger/core';
import type { EChartsCoreOption } from 'echarts/core';

import type { Colors } from '../../ui/theme';
import { createValueAxis, getTimeTicksMs, getTrackTimeRange, selectPeakIndices } from './chartData';
import type { ChartTrack } from './chartTrack';
import type { TerrainSample } from './useTerrain';

export type SeriesName = keyof TrackSeries;

/** Fixed, so that the views drawn over a chart line up with its axes. */
export const PLOT_INSETS_PT = { left: 42, right: 14, top: 8, bottom: 22 };

interface ChartInput {
  track: ChartTrack;
  seriesName: SeriesName;
  terrain?: TerrainSample[];
  units: Units;
  colors: Colors;
}

interface ChartModel {
  option: EChartsCoreOption;
  /** Returns the position of a fix on the value axis, from 0 at the bottom to 1. */
  getValueFraction(fixIndex: number): number;
}

function getSeriesUnit(seriesName: SeriesName, units: Units): UnitDefinition {
  const unitBySeries = {
    altitudesM: ALTITUDE_UNITS[units.altitude],
    speedsKmh: SPEED_UNITS[units.speed],
    climbRatesMps: VARIO_UNITS[units.vario],
  };
  return unitBySeries[seriesName];
}

export function createChartModel(input: ChartInput): ChartModel {
  const { track, seriesName, terrain = [], units, colors } = input;
  const { timesMs, utcOffsetMinutes } = track;
  const { size } = getSeriesUnit(seriesName, units);
  const values = track[seriesName];
  const trackData = selectPeakIndices(values).map((index) => [
    timesMs[index],
    values[index] / size,
  ]);
  const terrainData = terrain.map(({ timeMs, elevationM }) => [
    timeMs,
    elevationM === null ? null : elevationM / size,
  ]);
  const { min, max, ticks } = createValueAxis(
    [...trackData, ...terrainData].flatMap(([, value]) => value ?? []),
  );
  const timeRange = getTrackTimeRange(timesMs);
  const labelStyle = { color: colors.textSecondary, fontSize: 11, hideOverlap: true };
  const lineSeries = { type: 'line', showSymbol: false, silent: true, clip: false };
  const option = {
    grid: { ...PLOT_INSETS_PT, outerBoundsMode: 'none' },
    xAxis: {
      type: 'value',
      min: timeRange.startMs,
      max: timeRange.endMs,
      axisLine: { show: false },
      axisTick: { show: false },
      splitLine: { show: false },
      axisLabel: {
        ...labelStyle,
        customValues: getTimeTicksMs(timeRange, utcOffsetMinutes),
        formatter: (timeMs: number) => formatLocalTime(timeMs, utcOffsetMinutes),
      },
    },
    yAxis: {
      type: 'value',
      min,
      max,
      axisLine: { show: false },
      // The grid lines follow these ticks.
      axisTick: { show: false, customValues: ticks },
      splitLine: { lineStyle: { color: colors.border } },
      axisLabel: {
        ...labelStyle,
        margin: 5,
        customValues: ticks,
        formatter: (value: number) => formatNumber(value),
      },
    },
    series: [
      {
        ...lineSeries,
        data: terrainData,
        lineStyle: { width: 0 },
        areaStyle: { color: colors.textSecondary, opacity: 0.45, origin: 'start' },
      },
      {
        ...lineSeries,
        data: trackData,
        lineStyle: { color: colors.accent, width: seriesName === 'altitudesM' ? 1.6 : 1 },
        areaStyle: {
          color: colors.accent,
          opacity: 0.12,
          origin: seriesName === 'altitudesM' ? 'start' : 'auto',
        },
      },
    ],
  };
  return {
    option,
    getValueFraction: (fixIndex) => (values[fixIndex] / size - min) / (max - min),
  };
}
