import { BarChart, LineChart } from 'echarts/charts';
import { GridComponent } from 'echarts/components';
import { init as initChart, use as registerModules, type EChartsType } from 'echarts/core';
import { useEffect, useRef, type RefObject } from 'react';

import type { ChartViewProps } from '../services/views';

registerModules([BarChart, LineChart, GridComponent]);

/** Draws a chart into the element given the returned ref. The caller registers an SVG renderer. */
export function useChart({
  option,
  width,
  height,
}: ChartViewProps): RefObject<HTMLDivElement | null> {
  const elementRef = useRef<HTMLDivElement>(null);
  const chartRef = useRef<EChartsType>(null);

  useEffect(() => {
    const chart = initChart(elementRef.current, undefined, { renderer: 'svg', width, height });
    chartRef.current = chart;
    return () => chart.dispose();
  }, [width, height]);

  useEffect(() => {
    chartRef.current?.setOption({ animation: false, ...option }, { notMerge: true });
  }, [option, width, height]);

  return elementRef;
}
