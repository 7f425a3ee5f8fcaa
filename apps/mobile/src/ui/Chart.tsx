import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { useServices } from '../RuntimeContext';
import type { ChartViewProps } from '../services/views';

interface ChartProps extends Omit<ChartViewProps, 'width'> {
  accessibilityLabel: string;
}

/** A chart as wide as its parent. Memoize option: each new object redraws it. */
export function Chart({ option, height, accessibilityLabel }: ChartProps): ReactNode {
  const { ChartView } = useServices();
  const [width, setWidth] = useState(0);
  return (
    <View
      accessible
      role="img"
      aria-label={accessibilityLabel}
      style={{ height }}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      {width > 0 && <ChartView option={option} width={width} height={height} />}
    </View>
  );
}
