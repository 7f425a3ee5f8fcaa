import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';

import { IconButton } from '../../ui/Button';
import { TabScreen } from '../../ui/Screen';
import { SegmentedControl, type Option } from '../../ui/SegmentedControl';
import { CompetitionsView } from '../competitions/CompetitionsView';
import { LiveView } from '../live/LiveView';
import { FriendsView } from './FriendsView';
import { useFriendRequestCount } from './queries';

type PilotsSection = 'live' | 'friends' | 'competitions';
type PilotsScreenProps = StaticScreenProps<{ section?: PilotsSection } | undefined>;

function createSectionOptions(friendRequestCount: number): Option<PilotsSection>[] {
  return [
    { value: 'live', label: 'Live' },
    {
      value: 'friends',
      label: friendRequestCount > 0 ? `Friends (${friendRequestCount} new)` : 'Friends',
    },
    { value: 'competitions', label: 'Competitions' },
  ];
}

export function PilotsScreen({ route }: PilotsScreenProps): ReactNode {
  const { navigate } = useNavigation();
  const friendRequestCount = useFriendRequestCount();
  const section = route.params?.section ?? 'live';
  return (
    <TabScreen
      title="Pilots"
      actions={
        section === 'competitions' ? (
          <IconButton
            icon={Plus}
            accessibilityLabel="New competition"
            onPress={() => navigate('EditCompetition', {})}
          />
        ) : (
          <IconButton
            icon={UserPlus}
            accessibilityLabel="Find pilots"
            onPress={() => navigate('FindPilots')}
          />
        )
      }
      selector={
        <SegmentedControl
          label="Pilots section"
          options={createSectionOptions(friendRequestCount)}
          value={section}
          onChange={(value) => navigate('Tabs', { screen: 'Pilots', params: { section: value } })}
        />
      }
    >
      {section === 'live' && <LiveView />}
      {section === 'friends' && <FriendsView />}
      {section === 'competitions' && <CompetitionsView />}
    </TabScreen>
  );
}
