import { useNavigation } from '@react-navigation/native';
import Radio from 'lucide-react-native/icons/radio';
import type { ReactNode } from 'react';

import { ListRow } from '../../ui/ListRow';
import { LIVE_SHARE_LABELS } from './labels';
import { useSharing } from './useSharing';

export function LiveSharingRow(): ReactNode {
  const { navigate } = useNavigation();
  const { liveShare } = useSharing();
  return (
    <ListRow
      title="Live sharing"
      icon={Radio}
      value={LIVE_SHARE_LABELS[liveShare]}
      onPress={() => navigate('LiveSharing')}
    />
  );
}
