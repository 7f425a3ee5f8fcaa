import type { ReactNode } from 'react';

import { LoadingState } from '../../ui/EmptyState';

export function ExportScreen(): ReactNode {
  return <LoadingState />;
}
