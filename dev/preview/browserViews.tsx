import { use as registerModules } from 'echarts/core';
import { SVGRenderer } from 'echarts/renderers';
import type { ReactNode } from 'react';

import type { ChartViewProps, DateTimePickerProps } from '../../apps/mobile/src/services/views';
import { RADIUS, SPACING, useTheme } from '../../apps/mobile/src/ui/theme';
import { useChart } from '../../apps/mobile/src/ui/useChart';

registerModules([SVGRenderer]);

export function BrowserChartView(props: ChartViewProps): ReactNode {
  return <div ref={useChart(props)} style={{ pointerEvents: 'none' }} />;
}

export function BrowserDateTimePicker({
  mode,
  value,
  accessibilityLabel,
  onChange,
}: DateTimePickerProps): ReactNode {
  const { colors } = useTheme();
  return (
    <input
      type={mode}
      aria-label={accessibilityLabel}
      value={value}
      onChange={({ target }) => target.value && onChange(target.value)}
      style={{
        font: '16px system-ui',
        padding: SPACING.m,
        borderRadius: RADIUS.m,
        border: `1px solid ${colors.border}`,
        color: colors.text,
        background: colors.surface,
      }}
    />
  );
}
