import type { AirspaceCategory } from '@flight-logger/core';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from '../../RuntimeContext';

/** Returns what the moving map and the lists show: a map filter cannot hide what warns in flight. */
export function useRelevantCategories(): readonly AirspaceCategory[] {
  const { mapCategories, warningCategories } = useStore(useRuntime().airspace.preferences);
  return useMemo(
    () => [...mapCategories, ...warningCategories],
    [mapCategories, warningCategories],
  );
}
