import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useServices } from '../../RuntimeContext';
import { ErrorNotice, Notice } from '../../ui/Notice';
import { SPACING } from '../../ui/theme';
import { useAction } from '../../ui/useAction';
import { OverdueReserveNotice } from '../equipment/OverdueReserveNotice';
import { useBattery } from './useBattery';

/** What the pilot can still put right on the ground. It takes no space if there is nothing. */
export function PreflightNotices(): ReactNode {
  const { battery } = useServices();
  const { isOptimised } = useBattery();
  const openSettings = useAction(() => battery.openOptimisationSettings());
  return (
    <ScrollView style={styles.notices} contentContainerStyle={styles.content}>
      <OverdueReserveNotice />
      {isOptimised && (
        <Notice
          tone="warning"
          message="Battery optimisation can end a recording while the screen is off. Turn it off for Flight Logger."
          action={{ label: 'Turn off', onPress: openSettings.run }}
        />
      )}
      <ErrorNotice error={openSettings.error} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  notices: { flexGrow: 0, maxHeight: '35%' },
  content: { gap: SPACING.xs },
});
