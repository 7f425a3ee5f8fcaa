import type { LiveMessage, LivePilot, LivePosition } from '@flight-logger/contract';

import type { ChannelGrant } from '../../socket/subscription';

type VisibleState = Pick<LivePilot, 'position' | 'sos'>;

function getCurrentMessage({ position, sos }: VisibleState): LiveMessage | undefined {
  if (sos && !position) {
    return { t: sos.pressedAt, lat: null, lon: null, altM: null, speedKmh: null, state: 'sos' };
  }
  return position ?? undefined;
}

/** pilot is what the viewer may see now. Raising or cancelling an SOS renews the grant. */
export function createLiveGrant(pilot: VisibleState): ChannelGrant<LivePosition> {
  return {
    currentData: getCurrentMessage(pilot),
    mapData(position) {
      if (pilot.position && position.t <= pilot.position.t) {
        return undefined;
      }
      return pilot.sos ? { ...position, state: 'sos' } : position;
    },
  };
}
