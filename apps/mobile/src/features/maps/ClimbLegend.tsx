import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { RADIUS, SPACING, useTheme } from '../../ui/theme';
import { CLIMB_BANDS } from './climbColors';

/** The colours of a track, in the top left corner of a map. */
export function ClimbLegend(): ReactNode {
  const { colors } = useTheme();
  return (
    <Row
      accessible
      aria-label="Track colours: blue for sink, yellow to red for climb"
      gap="xs"
      style={[styles.legend, { backgroundColor: colors.surface }]}
    >
      <Text variant="caption" maxFontSizeMultiplier={1.2}>
        Sink
      </Text>
      <Row gap="none">
        {CLIMB_BANDS.map(({ color }) => (
          <View key={color} style={[styles.band, { backgroundColor: color }]} />
        ))}
      </Row>
      <Text variant="caption" maxFontSizeMultiplier={1.2}>
        Climb
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: {
    position: 'absolute',
    top: SPACING.m,
    left: SPACING.m,
    paddingHorizontal: SPACING.s,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.s,
  },
  band: { width: 8, height: 8 },
});
