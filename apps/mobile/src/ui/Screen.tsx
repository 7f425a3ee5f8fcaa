import { HeaderHeightContext } from '@react-navigation/elements';
import { useContext, type ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Column, Row } from './Stack';
import { Text } from './Text';
import { SPACING } from './theme';
import { useContentPadding } from './useContentPadding';
import { useRefreshControl } from './useRefreshControl';

interface ScreenProps {
  children: ReactNode;
  onRefresh?(): Promise<unknown>;
  /** Turn scrolling off during a drag inside the content. */
  isScrollEnabled?: boolean;
}

/** Scrolling content that stays clear of the keyboard and the home bar. */
export function Screen({ children, onRefresh, isScrollEnabled }: ScreenProps): ReactNode {
  const padding = useContentPadding();
  const refreshControl = useRefreshControl(onRefresh);
  const headerHeight = useContext(HeaderHeightContext);
  // Android draws edge to edge and does not resize for the keyboard; iOS adjusts the scroll insets.
  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={Platform.OS === 'android'}
      keyboardVerticalOffset={headerHeight}
      style={styles.flexible}
    >
      <ScrollView
        automaticallyAdjustKeyboardInsets
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        scrollEnabled={isScrollEnabled}
        refreshControl={refreshControl}
        contentContainerStyle={[padding, styles.content]}
      >
        {children}
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

interface TabScreenProps {
  title: string;
  /** Buttons beside the title. */
  actions?: ReactNode;
  /** A SegmentedControl under the title. */
  selector?: ReactNode;
  children: ReactNode;
}

/** The frame of a tab: a large title above a Screen, a List or a map. */
export function TabScreen({ title, actions, selector, children }: TabScreenProps): ReactNode {
  return (
    <SafeAreaView edges={['top']} style={styles.flexible}>
      <Column gap="xs" style={styles.header}>
        <Row gap="none" style={styles.titleRow}>
          <Text
            role="heading"
            variant="largeTitle"
            maxFontSizeMultiplier={1.3}
            style={styles.flexible}
          >
            {title}
          </Text>
          {actions}
        </Row>
        {selector}
      </Column>
      {children}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  content: { gap: SPACING.m },
  header: { paddingHorizontal: SPACING.l, paddingTop: SPACING.s, paddingBottom: SPACING.xs },
  // The height of a Button, so that the title is level on every tab.
  titleRow: { minHeight: 50 },
});
