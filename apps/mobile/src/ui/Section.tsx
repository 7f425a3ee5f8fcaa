import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Row } from './Stack';
import { Text } from './Text';
import { useHasLargeText } from './useHasLargeText';

interface SectionHeaderProps {
  title: string;
  /** A plain Button or a Caption, at the right. */
  trailing?: ReactNode;
}

export function SectionHeader({ title, trailing }: SectionHeaderProps): ReactNode {
  const hasLargeText = useHasLargeText();
  return (
    <Row gap="xs" style={[styles.header, hasLargeText && styles.wrapping]}>
      <Text role="heading" variant="heading" style={styles.title}>
        {title}
      </Text>
      {trailing}
    </Row>
  );
}

export function Section({
  children,
  ...headerProps
}: SectionHeaderProps & { children: ReactNode }): ReactNode {
  return (
    <Column gap="none">
      <SectionHeader {...headerProps} />
      <Column>{children}</Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 44 },
  wrapping: { flexWrap: 'wrap' },
  title: { flexGrow: 1, flexShrink: 1 },
});
