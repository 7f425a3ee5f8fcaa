import { pushDataSchema } from '@flight-logger/contract';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useAccount, useServices } from '../../RuntimeContext';
import { useLive } from '../live/useLive';

/** Opens the screen of each push that the pilot taps. Call it once, from a screen that stays mounted. */
export function useOpenedNotifications(): void {
  const { navigate } = useNavigation();
  const { pushNotifications } = useServices();
  const { pilotId } = useAccount();
  const live = useLive();
  useEffect(
    () =>
      pushNotifications.addOpenListener((data) => {
        // A local notification has no data.
        const push = pushDataSchema.safeParse(data).data;
        if (!push) {
          return;
        }
        void live.refreshViews();
        if (push.pilotId === pilotId) {
          navigate(push.kind === 'sos_seen' ? 'Sos' : 'Retrieve');
        } else {
          navigate('LivePilot', { pilotId: push.pilotId });
        }
      }),
    [live, navigate, pilotId, pushNotifications],
  );
}
