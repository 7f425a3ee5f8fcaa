import { VARIO_UNITS, type FormattedQuantity } from '@flight-logger/core';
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
const WIDE_COLUMN_WEIGHT = 1.4;

/** Gives a column in ft/min, which has the longest figures and unit, more of the width. */
function getColumnPercentages(stats: Stat[], columnCount: number): number[] {
  const weights = new Array<number>(columnCount).fill(1);
  stats.forEach(({ quantity }, statIndex) => {
    if (quantity.unit === VARIO_UNITS.fpm.symbol) {
      weights[statIndex % columnCount] = WIDE_COLUMN_WEIGHT;
    }
  });
  const totalWeight = weights.reduce((sum, weight) => sum + weight);
  return weights.map((weight) => Math.floor((100 * weight) / totalWeight));
}

export function StatGrid({ stats }: { stats: Stat[] }): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const columnCount = width / fontScale >= THREE_COLUMN_MIN_WIDTH ? 3 : 2;
  const columnPercentages = getColumnPercentages(stats, columnCount);
  const isCompact = width / fontScale < FULL_FIGURE_MIN_WIDTH;
  return (
    <View style={styles.grid}>
      {stats.map(({ label, quantity }, statIndex) => (
        <View
          key={label}
          accessible
          aria-label={`${label}: ${quantity.text}`}
          style={{ width: `${columnPercentages[statIndex % columnCount]}%` }}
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
