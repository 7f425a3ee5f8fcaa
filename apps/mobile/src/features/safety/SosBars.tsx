import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Siren from 'lucide-react-native/icons/siren';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { INSTRUMENT_COLORS, SPACING, type Tone } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { InstrumentText } from '../flightComputer/InstrumentText';
import { useLivePilots } from '../live/useLive';
import { formatPilotName } from '../pilots/labels';
import { useSosStatus } from './useSosStatus';

interface BarProps {
  text: string;
  tone: Tone;
  onPress?: () => void;
}

function Bar({ text, tone, onPress }: BarProps): ReactNode {
  return (
    <Touchable onPress={onPress} style={[styles.bar, { backgroundColor: INSTRUMENT_COLORS[tone] }]}>
      <Siren size={24} color={INSTRUMENT_COLORS.onFill} />
      <InstrumentText
        aria-live="assertive"
        variant="heading"
        color="onFill"
        numberOfLines={2}
        style={styles.text}
      >
        {text}
      </InstrumentText>
      <ChevronRight size={20} color={INSTRUMENT_COLORS.onFill} />
    </Touchable>
  );
}

/** A bar for the pilot's own SOS and one for each friend's, on every tab and in flight. */
export function SosBars({ isLocked }: { isLocked?: boolean }): ReactNode {
  const { navigate } = useNavigation();
  const status = useSosStatus();
  const pilots = useLivePilots().filter(({ sos }) => sos);
  return (
    <>
      {status && <Bar text={status.title} tone={status.tone} onPress={() => navigate('Sos')} />}
      {pilots.map(({ id, displayName }) => (
        <Bar
          key={id}
          text={`SOS from ${formatPilotName(displayName)}`}
          tone="danger"
          // Opening it tells the friend that it has been seen, which a sleeve must not do.
          onPress={isLocked ? undefined : () => navigate('LivePilot', { pilotId: id })}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.s,
    paddingHorizontal: SPACING.l,
    borderBottomWidth: 1,
    borderColor: INSTRUMENT_COLORS.onFill,
  },
  text: { flex: 1 },
});
