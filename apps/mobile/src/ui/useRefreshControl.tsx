import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

/** Shows the spinner only for a refresh that the pilot started. */
export function useRefreshControl(
  onRefresh?: () => Promise<unknown>,
): ReactElement<RefreshControlProps> | undefined {
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshContent(): Promise<void> {
    setIsRefreshing(true);
    await onRefresh?.().finally(() => setIsRefreshing(false));
  }

  return onRefresh && <RefreshControl refreshing={isRefreshing} onRefresh={refreshContent} />;
}
