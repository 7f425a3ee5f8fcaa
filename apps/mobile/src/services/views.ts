import type { EChartsCoreOption } from 'echarts/core';

/** A chart that only draws; the screen handles touches on a view above it. */
export interface ChartViewProps {
  option: EChartsCoreOption;
  width: number;
  height: number;
}

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  /** YYYY-MM-DD or HH:MM, in no particular time zone. */
  value: string;
  accessibilityLabel: string;
  onChange(value: string): void;
}
