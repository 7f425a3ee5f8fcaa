import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';

import { EmptyState } from '../../ui/EmptyState';

export function DeletedFlight(): ReactNode {
  return (
    <EmptyState icon={Trash} title="Flight deleted" message="Go back to see your other flights." />
  );
}
