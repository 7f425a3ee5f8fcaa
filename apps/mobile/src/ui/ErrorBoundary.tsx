import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Component, type ContextType, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RuntimeContext } from '../RuntimeContext';
import { EmptyState } from './EmptyState';

/** Contains a rendering error, which would otherwise end the app and its recording. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  static override contextType = RuntimeContext;
  override state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  override componentDidCatch(error: Error): void {
    (this.context as ContextType<typeof RuntimeContext>)?.log.recordError('Render', error);
  }

  override render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <View style={styles.fallback}>
        <EmptyState
          icon={CircleAlert}
          title="This could not be shown"
          message="Your flights are safe, and a running recording continues."
          action={{ label: 'Try again', onPress: () => this.setState({ hasError: false }) }}
        />
      </View>
    );
  }
}

const styles = StyleSheet.create({
  fallback: { flex: 1, justifyContent: 'center', overflow: 'hidden' },
});
