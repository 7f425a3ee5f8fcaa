import { useNavigation } from '@react-navigation/native';
import Siren from 'lucide-react-native/icons/siren';
import type { ReactNode } from 'react';

import { Button } from '../../ui/Button';
import { HoldButton } from '../flightComputer/HoldButton';
import { useLive } from '../live/useLive';

/** Sends an SOS and shows its status. While one is active, it only shows the status. */
export function SosHoldButton({ isLarge }: { isLarge?: boolean }): ReactNode {
  const { navigate } = useNavigation();
  const live = useLive();
  return (
    <HoldButton
      label="Hold: SOS"
      accessibilityLabel="Hold to send SOS"
      icon={Siren}
      tone="danger"
      isLarge={isLarge}
      onHold={() => {
        live.raiseSos();
        navigate('Sos');
      }}
    />
  );
}

/** Opens the SOS screen without sending anything. */
export function SosButton(): ReactNode {
  const { navigate } = useNavigation();
  return <Button label="SOS" icon={Siren} variant="danger" onPress={() => navigate('Sos')} />;
}
