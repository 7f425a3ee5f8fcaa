import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useServices } from '../../RuntimeContext';
import { ErrorNotice, Notice } from '../../ui/Notice';
import { SPACING } from '../../ui/theme';
import { useAction } from '../../ui/useAction';
import { OverdueReserveNotice } from '../equipment/OverdueReserveNotice';
import { describeAudience } from '../live/labels';
import { useOwnStatus } from '../live/useLive';
import { useSharing } from '../live/useSharing';
import { SosReadinessNotice } from '../safety/SosReadinessNotice';
import { useBattery } from './useBattery';

/** What the pilot can still put right on the ground. It takes no space if there is nothing. */
export function PreflightNotices(): ReactNode {
  const { battery } = useServices();
  const { isOptimised } = useBattery();
  const { status, liveShare } = useSharing();
  const ownStatus = useOwnStatus();
  const openSettings = useAction(() => battery.openOptimisationSettings());
  return (
    <ScrollView style={styles.notices} contentContainerStyle={styles.content}>
      <SosReadinessNotice />
      <OverdueReserveNotice />
      {isOptimised && (
        <Notice
          tone="warning"
          message="Battery optimisation can end a recording while the screen is off. Turn it off for Flight Logger."
          action={{ label: 'Turn off', onPress: openSettings.run }}
        />
      )}
      {status === 'armed' && (
        <Notice message={`Live from takeoff. ${describeAudience(liveShare, ownStatus)}`} />
      )}
      <ErrorNotice error={openSettings.error} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  notices: { flexGrow: 0, maxHeight: '35%' },
  content: { gap: SPACING.xs },
});
