import { Children, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { RADIUS, SPACING, useTheme } from './theme';

export function Card({ style, ...props }: ViewProps): ReactNode {
  const { colors } = useTheme();
  return <View style={[styles.card, { backgroundColor: colors.surface }, style]} {...props} />;
}

export function Divider(): ReactNode {
  const { colors } = useTheme();
  return <View style={{ height: StyleSheet.hairlineWidth, backgroundColor: colors.border }} />;
}

/** A card of a few rows with dividers between them. Use List for rows without a limit. */
export function RowGroup({ children }: { children: ReactNode }): ReactNode {
  return (
    <Card style={styles.rowGroup}>
      {Children.map(Children.toArray(children), (row, rowIndex) => (
        <>
          {rowIndex > 0 && <Divider />}
          {row}
        </>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.l, gap: SPACING.m, borderRadius: RADIUS.l, overflow: 'hidden' },
  rowGroup: { padding: 0, gap: 0 },
});
