import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { INSTRUMENT_COLORS, type ColorName } from '../../ui/theme';

interface BearingArrowProps {
  /** Clockwise from the top of the screen. */
  angleDeg: number;
  size?: number;
  color?: ColorName;
}

export function BearingArrow({
  angleDeg,
  size = 24,
  color = 'text',
}: BearingArrowProps): ReactNode {
  return (
    <View style={{ transform: [{ rotate: `${Math.round(angleDeg)}deg` }] }}>
      <ArrowUp size={size} strokeWidth={3.5} color={INSTRUMENT_COLORS[color]} />
    </View>
  );
}
