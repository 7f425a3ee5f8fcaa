import SvgChart, { SVGRenderer } from '@wuba/react-native-echarts/svgChart';
import { use as registerModules } from 'echarts/core';
import type { ReactNode } from 'react';

import type { ChartViewProps } from '../services/views';
import { useChart } from '../ui/useChart';

registerModules([SVGRenderer]);

export function NativeChartView(props: ChartViewProps): ReactNode {
  return <SvgChart ref={useChart(props)} handleGesture={false} />;
}
