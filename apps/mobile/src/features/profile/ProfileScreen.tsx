import { useNavigation } from '@react-navigation/native';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useAccount, useRuntime } from '../../RuntimeContext';
import { useSingleton } from '../../sync/hooks';
import { Avatar } from '../../ui/Avatar';
import { RowGroup } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { Screen, TabScreen } from '../../ui/Screen';
import { SignOutButton } from './SignOutButton';
import { WING_CLASS_LABELS } from './wingClasses';

export function ProfileScreen(): ReactNode {
  const { navigate } = useNavigation();
  const profile = useSingleton(useAccount().data.profile);
  const { email } = useStore(useRuntime().session.store);
  return (
    <TabScreen title="Profile">
      <Screen>
        <RowGroup>
          <ListRow
            leading={<Avatar name={profile.displayName} size={56} />}
            title={profile.displayName || 'Add your name'}
            subtitle={`${WING_CLASS_LABELS[profile.wingClass]}\n${email}`}
            onPress={() => navigate('EditProfile')}
          />
        </RowGroup>
        <RowGroup>
          <ListRow icon={RefreshCw} title="Sync" onPress={() => navigate('Sync')} />
        </RowGroup>
        <SignOutButton />
      </Screen>
    </TabScreen>
  );
}
