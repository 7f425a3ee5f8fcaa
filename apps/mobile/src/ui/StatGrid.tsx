import type { FormattedQuantity } from '@flight-logger/core';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Caption, Text } from './Text';
import { SPACING, TYPOGRAPHY } from './theme';

export interface Stat {
  label: string;
  quantity: FormattedQuantity;
}

// Below this window width, in units of the text size, three figures no longer fit side by side.
const THREE_COLUMN_MIN_WIDTH = 310;
// Below this one, "1,147 km" at full size wraps in a third of a card.
const FULL_FIGURE_MIN_WIDTH = 360;

export function StatGrid({ stats }: { stats: Stat[] }): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const cellWidth = width / fontScale >= THREE_COLUMN_MIN_WIDTH ? '33.33%' : '50%';
  const isCompact = width / fontScale < FULL_FIGURE_MIN_WIDTH;
  return (
    <View style={styles.grid}>
      {stats.map(({ label, quantity }) => (
        <View
          key={label}
          accessible
          aria-label={`${label}: ${quantity.text}`}
          style={{ width: cellWidth }}
        >
          <Caption style={styles.label}>{label}</Caption>
          <Text variant="figure" style={[styles.figure, isCompact && styles.compactFigure]}>
            {quantity.value}
            <Caption> {quantity.unit}</Caption>
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.m },
  label: { marginRight: SPACING.xs },
  // Keeps the figures of a row level when one label wraps.
  figure: { marginTop: 'auto' },
  compactFigure: { fontSize: TYPOGRAPHY.heading.fontSize },
});
