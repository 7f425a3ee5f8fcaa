import { useNavigation } from '@react-navigation/native';
import UserPen from 'lucide-react-native/icons/user-pen';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useAccount } from '../../RuntimeContext';
import { useSingleton } from '../../sync/hooks';
import { RowGroup } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';

export function ProfilePrompt(): ReactNode {
  const { navigate } = useNavigation();
  const { data, sync } = useAccount();
  const profile = useSingleton(data.profile);
  const hasPulled = useStore(sync.cursors, ({ cursor }) => cursor !== undefined);
  if (!hasPulled || profile.displayName) {
    return null;
  }
  return (
    <RowGroup>
      <ListRow
        icon={UserPen}
        title="Set up your profile"
        subtitle="Your name, wing class and home site"
        onPress={() => navigate('EditProfile')}
      />
    </RowGroup>
  );
}
