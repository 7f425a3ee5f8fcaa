import { useStore } from 'zustand';

import { useRuntime } from '../../RuntimeContext';
import { useLive, useOwnStatus } from '../live/useLive';
import { getSosStatus, type SosStatus } from './sosStatus';

export function useSosStatus(): SosStatus | undefined {
  const queue = useStore(useLive().sos.store);
  const { isExpired } = useStore(useRuntime().session.store);
  return getSosStatus(queue, useOwnStatus(), isExpired);
}
