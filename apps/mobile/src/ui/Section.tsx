import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Row } from './Stack';
import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  /** A plain Button or a Caption, at the right. */
  trailing?: ReactNode;
}

export function SectionHeader({ title, trailing }: SectionHeaderProps): ReactNode {
  return (
    <Row style={styles.header}>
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
  title: { flex: 1 },
});
