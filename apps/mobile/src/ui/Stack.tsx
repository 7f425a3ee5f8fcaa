import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACING } from './theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof SPACING | 'none';
  /** Takes the space that its siblings leave. */
  isFlexible?: boolean;
}

export function Column({ gap = 'm', isFlexible, style, ...props }: StackProps): ReactNode {
  const gapSize = gap === 'none' ? 0 : SPACING[gap];
  return <View style={[{ gap: gapSize }, isFlexible && styles.flexible, style]} {...props} />;
}

export function Row({ style, ...props }: StackProps): ReactNode {
  return <Column style={[styles.row, style]} {...props} />;
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
});
