import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Column } from '../../ui/Stack';
import { SPACING } from '../../ui/theme';

const WINDOW_HEIGHT_FRACTION = 0.47;

/** The lower part of the screen, below a TaskMap and within reach of the thumb. */
export function TaskPanel({ children }: { children: ReactNode }): ReactNode {
  const height = useWindowDimensions().height * WINDOW_HEIGHT_FRACTION;
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.m;
  return (
    <Column gap="s" style={[styles.panel, { height, paddingBottom }]}>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  panel: { flexShrink: 1, paddingTop: SPACING.m, paddingHorizontal: SPACING.l },
});
