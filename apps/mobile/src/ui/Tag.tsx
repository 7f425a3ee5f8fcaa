import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from './Stack';
import { Text } from './Text';
import { RADIUS, SPACING, useTheme, type Tone } from './theme';

interface TagProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
}

export function Tag({ label, tone = 'accent', icon: Icon }: TagProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Row gap="xs" style={[styles.tag, { backgroundColor: colors[`${tone}Soft`] }]}>
      {Icon && <Icon size={14} color={colors[tone]} />}
      <Text variant="captionBold" color={tone}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  tag: { paddingHorizontal: SPACING.s, paddingVertical: 2, borderRadius: RADIUS.s },
});
