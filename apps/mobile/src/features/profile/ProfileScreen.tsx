import { useNavigation } from '@react-navigation/native';
import Backpack from 'lucide-react-native/icons/backpack';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import Download from 'lucide-react-native/icons/download';
import FileDown from 'lucide-react-native/icons/file-down';
import Layers from 'lucide-react-native/icons/layers';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Satellite from 'lucide-react-native/icons/satellite';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useAccount, useRuntime } from '../../RuntimeContext';
import { useSingleton } from '../../sync/hooks';
import { Avatar } from '../../ui/Avatar';
import { RowGroup } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { Screen, TabScreen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { Caption } from '../../ui/Text';
import { OverdueReserveNotice } from '../equipment/OverdueReserveNotice';
import { useSite } from '../sites/queries';
import { SignOutButton } from './SignOutButton';
import { WING_CLASS_LABELS } from './wingClasses';

export function ProfileScreen(): ReactNode {
  const { navigate } = useNavigation();
  const profile = useSingleton(useAccount().data.profile);
  const { email } = useStore(useRuntime().session.store);
  const homeSite = useSite(profile.homeSiteId).site;
  const details = [WING_CLASS_LABELS[profile.wingClass], homeSite?.name].filter(Boolean);
  return (
    <TabScreen title="Profile">
      <Screen>
        <RowGroup>
          <ListRow
            leading={<Avatar name={profile.displayName} size={56} />}
            title={profile.displayName || 'Add your name'}
            subtitle={details.join(' · ')}
            onPress={() => navigate('EditProfile')}
          />
          <ListRow
            icon={Settings}
            title="Settings"
            subtitle="Privacy, live sharing and units"
            onPress={() => navigate('Settings')}
          />
        </RowGroup>
        <OverdueReserveNotice />
        <Section title="Gear">
          <RowGroup>
            <ListRow icon={Backpack} title="Equipment" onPress={() => navigate('Equipment')} />
            <ListRow
              icon={Bluetooth}
              title="Bluetooth vario"
              onPress={() => navigate('BluetoothVario')}
            />
            <ListRow icon={Satellite} title="Trackers" onPress={() => navigate('Trackers')} />
          </RowGroup>
        </Section>
        <Section title="Maps">
          <RowGroup>
            <ListRow icon={Layers} title="Airspace" onPress={() => navigate('Airspace')} />
            <ListRow
              icon={Download}
              title="Offline areas"
              onPress={() => navigate('OfflineAreas')}
            />
          </RowGroup>
        </Section>
        <Section title="Your data">
          <RowGroup>
            <ListRow icon={RefreshCw} title="Sync" onPress={() => navigate('Sync')} />
            <ListRow icon={FileDown} title="Export" onPress={() => navigate('Export')} />
          </RowGroup>
        </Section>
        <Caption>Signed in as {email}</Caption>
        <SignOutButton />
      </Screen>
    </TabScreen>
  );
}
