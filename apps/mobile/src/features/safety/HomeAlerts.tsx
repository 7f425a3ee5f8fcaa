import type { ActiveSos } from '@flight-logger/contract';
import { formatAge, SECOND_MS } from '@flight-logger/core';
import { useNavigation } from '@react-navigation/native';
import Siren from 'lucide-react-native/icons/siren';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useServices } from '../../RuntimeContext';
import { INSTRUMENT_COLORS, RADIUS, SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useNowMs } from '../../ui/useNowMs';
import { InstrumentText } from '../flightComputer/InstrumentText';
import { useLivePilots } from '../live/useLive';
import { formatPilotName } from '../pilots/labels';
import { PushNotice } from '../push/PushNotice';
import { useOpenedNotifications } from '../push/useOpenedNotifications';
import { LandingPrompt } from './LandingCard';

interface SosCardProps {
  pilotId: string;
  displayName: string;
  sos: ActiveSos;
}

function SosCard({ pilotId, displayName, sos }: SosCardProps): ReactNode {
  const { navigate } = useNavigation();
  const { system } = useServices();
  const nowMs = useNowMs(SECOND_MS);
  useEffect(() => system.playHaptic('warning'), [system]);
  return (
    <Touchable onPress={() => navigate('LivePilot', { pilotId })} style={styles.card}>
      <Siren size={40} color={INSTRUMENT_COLORS.onFill} />
      <InstrumentText variant="largeTitle" color="onFill">
        {formatPilotName(displayName)} needs help
      </InstrumentText>
      <InstrumentText color="onFill">
        SOS pressed {formatAge(nowMs - Date.parse(sos.pressedAt))}. Tap to see where.
      </InstrumentText>
    </Touchable>
  );
}

/** The top of Home, which stays mounted and so also opens the screen of a notification. */
export function HomeAlerts(): ReactNode {
  useOpenedNotifications();
  return (
    <>
      {useLivePilots().map(
        ({ id, displayName, sos }) =>
          sos && <SosCard key={sos.id} pilotId={id} displayName={displayName} sos={sos} />,
      )}
      <LandingPrompt />
      <PushNotice />
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: SPACING.s,
    padding: SPACING.l,
    borderRadius: RADIUS.l,
    backgroundColor: INSTRUMENT_COLORS.danger,
  },
});
