import {
  DISTANCE_UNITS,
  HOUR_MS,
  type FlightTotals,
  type UnitDefinition,
} from '@flight-logger/core';
import type { EChartsCoreOption } from 'echarts/core';
import { useMemo, useState, type ReactNode } from 'react';

import { Chart } from '../../ui/Chart';
import { SegmentedControl, type Option } from '../../ui/SegmentedControl';
import { useTheme, type Colors } from '../../ui/theme';
import { useFormat } from '../profile/useFormat';
import { formatTotal } from './TotalsGrid';

const CHART_HEIGHT = 150;
const MONTH_NAMES = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');

const SERIES_OPTIONS: Option<keyof FlightTotals>[] = [
  { value: 'flightCount', label: 'Flights' },
  { value: 'airtimeMs', label: 'Airtime' },
  { value: 'distanceM', label: 'Distance' },
];

function createChartOption(values: number[], colors: Colors): EChartsCoreOption {
  const textStyle = { color: colors.textSecondary, fontSize: 11 };
  return {
    grid: { left: 0, right: 0, top: 20, bottom: 22 },
    xAxis: {
      type: 'category',
      data: MONTH_NAMES,
      axisLine: { lineStyle: { color: colors.border } },
      axisTick: { show: false },
      axisLabel: { ...textStyle, interval: 0, formatter: (monthName: string) => monthName[0] },
    },
    yAxis: { type: 'value', show: false, max: 'dataMax' },
    series: {
      type: 'bar',
      data: values,
      barCategoryGap: '28%',
      itemStyle: { color: colors.accent, borderRadius: [4, 4, 0, 0] },
      label: {
        ...textStyle,
        show: true,
        position: 'top',
        formatter: ({ value }: { value: number }) => (value > 0 ? formatTotal(value) : ''),
      },
    },
  };
}

export function MonthlyChart({ monthlyTotals }: { monthlyTotals: FlightTotals[] }): ReactNode {
  const { colors } = useTheme();
  const { units } = useFormat();
  const [series, setSeries] = useState<keyof FlightTotals>('airtimeMs');
  const unitBySeries: Record<keyof FlightTotals, UnitDefinition> = {
    flightCount: { symbol: 'Flights', size: 1 },
    airtimeMs: { symbol: 'Hours', size: HOUR_MS },
    distanceM: DISTANCE_UNITS[units.distance],
  };
  const { symbol, size } = unitBySeries[series];
  const values = useMemo(
    () => monthlyTotals.map((totals) => totals[series] / size),
    [monthlyTotals, series, size],
  );
  const option = useMemo(() => createChartOption(values, colors), [values, colors]);
  const description = values
    .map((value, monthIndex) => `${MONTH_NAMES[monthIndex]} ${formatTotal(value)}`)
    .join(', ');
  return (
    <>
      <Chart
        option={option}
        height={CHART_HEIGHT}
        accessibilityLabel={`${symbol} by month: ${description}`}
      />
      <SegmentedControl
        label="Chart"
        options={SERIES_OPTIONS}
        value={series}
        onChange={setSeries}
      />
    </>
  );
}
