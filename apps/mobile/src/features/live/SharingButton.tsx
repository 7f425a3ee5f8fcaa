import { useNavigation } from '@react-navigation/native';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Radio from 'lucide-react-native/icons/radio';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { INSTRUMENT_COLORS, SPACING, type ColorName } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { InstrumentText } from '../flightComputer/InstrumentText';
import { LIVE_SHARE_LABELS } from './labels';
import { useLive } from './useLive';
import { useSharing, type SharingStatus } from './useSharing';

/** With no text, the button names the audience. */
const APPEARANCE_BY_STATUS: Record<
  SharingStatus,
  { icon: LucideIcon; color: ColorName; text?: string }
> = {
  off: { icon: EyeOff, color: 'text', text: 'Not shared' },
  idle: { icon: EyeOff, color: 'text', text: 'Not shared' },
  ready: { icon: EyeOff, color: 'accent', text: 'Tap to share' },
  armed: { icon: Radio, color: 'text', text: 'At takeoff' },
  sharing: { icon: Radio, color: 'success' },
  failing: { icon: WifiOff, color: 'danger', text: 'Not sending' },
};

/** The flight computer's sharing indicator. A tap starts sharing, or else opens its settings. */
export function SharingButton(): ReactNode {
  const { navigate } = useNavigation();
  const live = useLive();
  const { status, liveShare } = useSharing();
  const { icon: Icon, color, text = LIVE_SHARE_LABELS[liveShare] } = APPEARANCE_BY_STATUS[status];
  return (
    <Touchable
      aria-label={`Live sharing: ${text}`}
      onPress={() => (status === 'ready' ? live.startSharing() : navigate('LiveSharing'))}
      style={styles.button}
    >
      <Icon size={18} color={INSTRUMENT_COLORS[color]} />
      <InstrumentText numberOfLines={1} color={color} style={styles.text}>
        {text}
      </InstrumentText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, flexShrink: 1 },
  text: { flexShrink: 1, fontSize: 14 },
});
