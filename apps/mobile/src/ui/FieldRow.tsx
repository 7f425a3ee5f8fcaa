import { Children, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Row } from './Stack';
import { useHasLargeText } from './useHasLargeText';

/** Short fields side by side, with equal widths. Large text stacks them. */
export function FieldRow({ children }: { children: ReactNode }): ReactNode {
  const hasLargeText = useHasLargeText();
  if (hasLargeText) {
    return <Column>{children}</Column>;
  }
  return (
    <Row style={styles.row}>
      {Children.map(children, (field) => (
        <Column isFlexible>{field}</Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
});
