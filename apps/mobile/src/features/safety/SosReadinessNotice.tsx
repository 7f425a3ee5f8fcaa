import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from '../../RuntimeContext';
import { Notice } from '../../ui/Notice';
import { useOwnStatus } from '../live/useLive';
import { useOpenFriends } from './useOpenFriends';

/** Says why an SOS would reach nobody, if that is so. */
export function SosReadinessNotice(): ReactNode {
  const { navigate } = useNavigation();
  const openFriends = useOpenFriends();
  const { isExpired } = useStore(useRuntime().session.store);
  const { retrieveMemberCount } = useOwnStatus();

  function openSignIn(): void {
    // On iOS, the form would open under the SOS screen.
    navigate('Tabs', undefined, { pop: true });
    navigate('SignIn');
  }

  if (isExpired) {
    return (
      <Notice
        tone="warning"
        message="You have been signed out. Live sharing and SOS need you to sign in."
        action={{ label: 'Sign in', onPress: openSignIn }}
      />
    );
  }
  if (retrieveMemberCount === 0) {
    return (
      <Notice
        tone="warning"
        message="You have no retrieve member, so an SOS would reach nobody."
        action={{ label: 'Choose', onPress: openFriends }}
      />
    );
  }
  return null;
}
