import type { ReactNode } from 'react';
import { Modal, StyleSheet, useWindowDimensions } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';

import { Button } from './Button';
import { SectionHeader } from './Section';
import { Column } from './Stack';
import { SPACING, useTheme } from './theme';

interface SheetProps {
  title: string;
  closeLabel?: string;
  onClose(): void;
  /** A Screen or a List. */
  children: ReactNode;
}

/** A native sheet for a choice that belongs to the screen beneath it. Render it only while open. */
export function Sheet({ title, closeLabel = 'Done', onClose, children }: SheetProps): ReactNode {
  const { colors } = useTheme();
  const { width, height } = useWindowDimensions();
  return (
    <Modal
      animationType="slide"
      presentationStyle="pageSheet"
      // Without this, iOS turns a sheet over a landscape screen to portrait.
      supportedOrientations={width > height ? ['landscape', 'portrait'] : ['portrait']}
      onRequestClose={onClose}
    >
      <SafeAreaProvider>
        <SafeAreaView
          edges={['top', 'left', 'right']}
          style={[styles.sheet, { backgroundColor: colors.background }]}
        >
          <Column style={styles.header}>
            <SectionHeader
              title={title}
              trailing={<Button label={closeLabel} variant="plain" onPress={onClose} />}
            />
          </Column>
          {children}
        </SafeAreaView>
      </SafeAreaProvider>
    </Modal>
  );
}

const styles = StyleSheet.create({
  sheet: { flex: 1 },
  header: { paddingTop: SPACING.s, paddingLeft: SPACING.l, paddingRight: SPACING.s },
});
