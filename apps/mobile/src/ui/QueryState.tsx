import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';

import { getErrorMessage } from '../api/errorMessages';
import { EmptyState, LoadingState } from './EmptyState';

interface QueryStateProps {
  query: { isPending: boolean; isPaused: boolean; error: unknown; refetch(): unknown };
  /** Shown once the query has succeeded, such as the EmptyState of a List. */
  children?: ReactNode;
}

/** The offline, loading and error states of a query that has nothing to show. */
export function QueryState({ query, children }: QueryStateProps): ReactNode {
  if (query.isPending && query.isPaused) {
    return (
      <EmptyState
        icon={WifiOff}
        title="You are offline"
        message="This loads by itself when you have a signal again."
      />
    );
  }
  if (query.isPending) {
    return <LoadingState />;
  }
  if (query.error) {
    return (
      <EmptyState
        icon={CircleAlert}
        title="Could not load this"
        message={getErrorMessage(query.error)}
        action={{ label: 'Try again', onPress: () => query.refetch() }}
      />
    );
  }
  return children;
}
