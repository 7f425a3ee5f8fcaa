import type { ComponentProps, ReactNode } from 'react';

import { Text } from '../../ui/Text';
import { INSTRUMENT_COLORS } from '../../ui/theme';

/** Text that ignores the dark theme. It grows little, because the flight computer never scrolls. */
export function InstrumentText({
  color = 'text',
  style,
  ...props
}: ComponentProps<typeof Text>): ReactNode {
  return (
    <Text
      variant="label"
      maxFontSizeMultiplier={1.15}
      style={[{ color: INSTRUMENT_COLORS[color] }, style]}
      {...props}
    />
  );
}
