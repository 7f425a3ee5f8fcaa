import { Children, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Row } from './Stack';

/** Short fields side by side, with equal widths. */
export function FieldRow({ children }: { children: ReactNode }): ReactNode {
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
