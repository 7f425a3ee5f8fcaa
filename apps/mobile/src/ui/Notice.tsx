import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { getErrorMessage } from '../api/errorMessages';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { RADIUS, SPACING, useTheme, type Tone } from './theme';
import { Touchable } from './Touchable';
import { useHasLargeText } from './useHasLargeText';

const ICON_BY_TONE: Record<Tone, LucideIcon> = {
  accent: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
};

export interface Action {
  label: string;
  onPress(): void;
}

interface NoticeProps {
  message: string;
  tone?: Tone;
  action?: Action;
}

export function Notice({ message, tone = 'accent', action }: NoticeProps): ReactNode {
  const { colors } = useTheme();
  const hasLargeText = useHasLargeText();
  const Icon = ICON_BY_TONE[tone];
  const actionButton = action && (
    <Touchable onPress={() => action.onPress()}>
      <Text variant="label" color={tone}>
        {action.label}
      </Text>
    </Touchable>
  );
  return (
    <Row style={[styles.notice, { backgroundColor: colors[`${tone}Soft`] }]}>
      <Icon size={20} color={colors[tone]} />
      <Column isFlexible>
        <Text role="alert" aria-live="polite" style={styles.message}>
          {message}
        </Text>
        {hasLargeText && actionButton}
      </Column>
      {!hasLargeText && actionButton}
    </Row>
  );
}

/** Shows an error in the pilot's words, or nothing if there is none. */
export function ErrorNotice({ error }: { error: unknown }): ReactNode {
  return error ? <Notice tone="danger" message={getErrorMessage(error)} /> : null;
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: SPACING.m, borderRadius: RADIUS.m },
  message: { fontSize: 14, lineHeight: 20, paddingVertical: SPACING.m },
});
