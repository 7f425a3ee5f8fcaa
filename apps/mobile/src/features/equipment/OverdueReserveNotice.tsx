import type { ReactNode } from 'react';

import { useAccount } from '../../RuntimeContext';
import { useEntities } from '../../sync/hooks';
import { Notice } from '../../ui/Notice';
import { useToday } from '../../ui/useToday';
import { getEquipmentName } from './equipment';
import { isRepackOverdue } from './repack';

/** Warns of every reserve in use that is overdue for a repack. Renders nothing if there is none. */
export function OverdueReserveNotice(): ReactNode {
  const today = useToday();
  const overdueNames = useEntities(useAccount().data.equipment)
    .filter((item) => isRepackOverdue(item, today))
    .map(getEquipmentName);
  if (overdueNames.length === 0) {
    return null;
  }
  return <Notice tone="warning" message={`Reserve repack overdue: ${overdueNames.join(', ')}.`} />;
}
