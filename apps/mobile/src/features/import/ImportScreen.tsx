import type { ReactNode } from 'react';

import { LoadingState } from '../../ui/EmptyState';

export function ImportScreen(): ReactNode {
  return <LoadingState />;
}
