import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '../../ui/Avatar';
import { ListRow } from '../../ui/ListRow';
import { SPACING } from '../../ui/theme';
import { useFormat } from '../profile/useFormat';
import { DriverActions } from '../safety/DriverActions';
import { describePosition, type ActivePilot } from './pilotStatus';
import { useCurrentFix } from './useCurrentFix';

export function LivePilotRow({ pilot, nowMs }: { pilot: ActivePilot; nowMs: number }): ReactNode {
  const { navigate } = useNavigation();
  const format = useFormat();
  const origin = useCurrentFix({ isEnabled: pilot.position?.state !== 'flying' });
  return (
    <View>
      <ListRow
        title={pilot.title}
        subtitle={describePosition(pilot, { nowMs, format, origin })}
        leading={<Avatar name={pilot.displayName} color={pilot.color} />}
        onPress={() => navigate('LivePilot', { pilotId: pilot.id })}
      />
      {pilot.status === 'need_lift' && (
        <View style={styles.actions}>
          <DriverActions pilot={pilot} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { paddingHorizontal: SPACING.l, paddingBottom: SPACING.m },
});
