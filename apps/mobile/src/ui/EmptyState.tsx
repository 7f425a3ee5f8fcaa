import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Button } from './Button';
import type { Action } from './Notice';
import { Column } from './Stack';
import { Caption, Text } from './Text';
import { SPACING, useTheme } from './theme';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  /** Says what to do next. */
  message: string;
  action?: Action;
}

export function EmptyState({ icon: Icon, title, message, action }: EmptyStateProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Column style={styles.container}>
      <View style={[styles.iconCircle, { backgroundColor: colors.accentSoft }]}>
        <Icon size={30} color={colors.accent} />
      </View>
      <Text role="heading" variant="heading" style={styles.text}>
        {title}
      </Text>
      <Text color="textSecondary" style={styles.text}>
        {message}
      </Text>
      {action && <Button variant="secondary" {...action} />}
    </Column>
  );
}

export function LoadingState({ label = 'Loading' }: { label?: string }): ReactNode {
  const { colors } = useTheme();
  return (
    <Column style={styles.container}>
      <ActivityIndicator color={colors.accent} />
      <Caption>{label}…</Caption>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', paddingVertical: SPACING.xxl, paddingHorizontal: SPACING.l },
  iconCircle: {
    width: 64,
    height: 64,
    borderRadius: 32,
    alignItems: 'center',
    justifyContent: 'center',
  },
  text: { textAlign: 'center' },
});
