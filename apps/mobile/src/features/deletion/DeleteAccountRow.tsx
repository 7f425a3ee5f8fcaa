import { useNavigation } from '@react-navigation/native';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactNode } from 'react';

import { ListRow } from '../../ui/ListRow';

export function DeleteAccountRow(): ReactNode {
  const { navigate } = useNavigation();
  return <ListRow icon={UserX} title="Delete account" onPress={() => navigate('DeleteAccount')} />;
}
