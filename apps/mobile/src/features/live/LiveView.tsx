import { useNavigation } from '@react-navigation/native';
import Car from 'lucide-react-native/icons/car';
import Radio from 'lucide-react-native/icons/radio';
import Siren from 'lucide-react-native/icons/siren';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RowGroup } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { SPACING } from '../../ui/theme';
import { PushNotice } from '../push/PushNotice';
import { FeedErrorNotice, FeedState } from './FeedState';
import { LiveMap } from './LiveMap';
import { LivePilotRow } from './LivePilotRow';
import { LiveSharingRow } from './LiveSharingRow';
import { useActivePilots } from './useActivePilots';
import { useLive } from './useLive';

export function LiveView(): ReactNode {
  const { navigate } = useNavigation();
  const live = useLive();
  const { pilots, nowMs } = useActivePilots();
  return (
    <View style={styles.view}>
      <LiveMap pilots={pilots} onPilotPress={(pilotId) => navigate('LivePilot', { pilotId })} />
      <Screen onRefresh={() => live.refreshViews()}>
        {pilots.length === 0 ? (
          <FeedState>
            <EmptyState
              icon={Radio}
              title="Nobody is flying"
              message="Friends appear here when they share their position with you."
            />
          </FeedState>
        ) : (
          <>
            <FeedErrorNotice />
            <RowGroup>
              {pilots.map((pilot) => (
                <LivePilotRow key={pilot.id} pilot={pilot} nowMs={nowMs} />
              ))}
            </RowGroup>
          </>
        )}
        <PushNotice />
        <RowGroup>
          <LiveSharingRow />
          <ListRow title="I have landed" icon={Car} onPress={() => navigate('Retrieve')} />
          <ListRow title="Send an SOS" icon={Siren} onPress={() => navigate('Sos')} />
        </RowGroup>
      </Screen>
    </View>
  );
}

const styles = StyleSheet.create({
  view: { flex: 1, paddingTop: SPACING.xs },
});
