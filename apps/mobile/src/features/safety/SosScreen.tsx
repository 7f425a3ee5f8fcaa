import { formatAge, SECOND_MS } from '@flight-logger/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { ErrorNotice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Column } from '../../ui/Stack';
import { Caption, Text } from '../../ui/Text';
import { SPACING, useTheme } from '../../ui/theme';
import { useAction } from '../../ui/useAction';
import { useConfirm } from '../../ui/useConfirm';
import { useNowMs } from '../../ui/useNowMs';
import { useLive } from '../live/useLive';
import { EmergencyContacts } from './EmergencyContacts';
import { SosHoldButton } from './SosButton';
import { SosReadinessNotice } from './SosReadinessNotice';
import type { SosStatus } from './sosStatus';
import { useSosStatus } from './useSosStatus';

function StatusCard({ title, message, tone, pressedAt }: SosStatus): ReactNode {
  const { colors } = useTheme();
  const nowMs = useNowMs(SECOND_MS);
  return (
    <Card style={{ backgroundColor: colors[tone], gap: SPACING.xs }}>
      <Text role="alert" aria-live="assertive" variant="figure" color="onFill">
        {title}
      </Text>
      <Text color="onFill">{message}</Text>
      {pressedAt !== undefined && (
        <Caption color="onFill">Pressed {formatAge(nowMs - Date.parse(pressedAt))}</Caption>
      )}
    </Card>
  );
}

export function SosScreen(): ReactNode {
  const live = useLive();
  const status = useSosStatus();
  const isActive = status?.pressedAt !== undefined;
  const confirm = useConfirm();
  const cancel = useAction(async () => {
    const question = {
      title: 'Cancel your SOS?',
      message: 'Your retrieve members will be told that you no longer need help.',
      confirmLabel: 'I am safe',
      cancelLabel: 'Keep SOS',
    };
    if (await confirm(question)) {
      live.cancelSos();
    }
  });
  return (
    <>
      {/* Inside the scroll view, a shaking finger would start a scroll and end the hold. */}
      {!isActive && (
        <Column style={styles.trigger}>
          <Text variant="heading">Hold the button to alert your retrieve members</Text>
          <View style={styles.holdButton}>
            <SosHoldButton isLarge />
          </View>
        </Column>
      )}
      <Screen>
        {status && <StatusCard {...status} />}
        <EmergencyContacts />
        <SosReadinessNotice />
        <Caption>
          An SOS sends your position to your retrieve members, even with live sharing off. It does
          not contact the emergency services.
        </Caption>
        <ErrorNotice error={cancel.error} />
        {isActive && <Button label="Cancel SOS" variant="danger" onPress={cancel.run} />}
      </Screen>
    </>
  );
}

const styles = StyleSheet.create({
  holdButton: { height: 110 },
  trigger: { margin: SPACING.l, marginBottom: SPACING.xs },
});
