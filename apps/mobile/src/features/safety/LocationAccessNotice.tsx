import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from '../../RuntimeContext';
import { Notice } from '../../ui/Notice';
import { useAction } from '../../ui/useAction';

/** Outside a recording, the pilot may never have allowed location. */
export function LocationAccessNotice(): ReactNode {
  const { location, services } = useRuntime();
  const access = useStore(location.store, (state) => state.access);
  const allow = useAction(() =>
    access === 'undetermined' ? location.requestAccess() : services.system.openSettings(),
  );
  if (!access || access === 'granted') {
    return null;
  }
  return (
    <Notice
      tone="warning"
      message="This phone cannot send your position without precise location."
      action={{ label: 'Allow', onPress: allow.run }}
    />
  );
}
