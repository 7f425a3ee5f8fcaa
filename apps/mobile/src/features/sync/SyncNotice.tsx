import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { getErrorMessage } from '../../api/errorMessages';
import { hasErrorCode } from '../../api/errors';
import { useRuntime } from '../../RuntimeContext';
import { formatCount } from '../../ui/formatCount';
import { Notice } from '../../ui/Notice';
import { useSyncStatus } from './useSyncStatus';

/** Shows the sync problems that only the pilot can solve. Being offline is not one of them. */
export function SyncNotice(): ReactNode {
  const { navigate } = useNavigation();
  const { isExpired } = useStore(useRuntime().session.store);
  const { error, rejectedRecords } = useSyncStatus();
  if (isExpired) {
    return (
      <Notice
        tone="warning"
        message="You have been signed out. Recording works, but sync, live sharing and SOS do not."
        action={{ label: 'Sign in', onPress: () => navigate('SignIn') }}
      />
    );
  }
  if (hasErrorCode(error, 'upgrade_required')) {
    return <Notice tone="warning" message={getErrorMessage(error)} />;
  }
  if (rejectedRecords.length > 0) {
    return (
      <Notice
        tone="warning"
        message={`The server did not accept ${formatCount(rejectedRecords.length, 'change')}.`}
        action={{ label: 'Review', onPress: () => navigate('Sync') }}
      />
    );
  }
  return null;
}
