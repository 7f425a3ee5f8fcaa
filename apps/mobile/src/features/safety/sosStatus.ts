import type { OwnLiveView } from '@flight-logger/contract';

import type { Tone } from '../../ui/theme';
import { formatNames } from '../live/labels';
import { EMERGENCY_NUMBER } from './contactUrls';
import type { SosQueueState } from './sosQueue';

export interface SosStatus {
  title: string;
  message: string;
  tone: Tone;
  /** Undefined once the pilot has cancelled. */
  pressedAt?: string;
}

function describeUndelivered(isSessionExpired: boolean): SosStatus {
  return {
    title: 'SOS not sent yet',
    message: isSessionExpired
      ? 'You have been signed out, so it cannot be sent. Call or text now, then sign in.'
      : 'Waiting for a connection. It keeps trying. A call or a text may get through first.',
    tone: 'danger',
  };
}

function describeDelivered({ sos, retrieveMemberCount }: Partial<OwnLiveView>): SosStatus {
  if (sos && sos.seenBy.length > 0) {
    return {
      title: `SOS seen by ${formatNames(sos.seenBy)}`,
      message: `If you are hurt or in danger, also call ${EMERGENCY_NUMBER}.`,
      tone: 'success',
    };
  }
  if (retrieveMemberCount === 0) {
    return {
      title: 'SOS reached nobody',
      message: 'You have no retrieve member. Call or text for help.',
      tone: 'danger',
    };
  }
  return {
    title: 'SOS delivered, not seen yet',
    message: 'The server is alerting your retrieve members. Nobody has opened it yet.',
    tone: 'warning',
  };
}

/** Claims no more than the server has confirmed. Returns undefined if there is no SOS. */
export function getSosStatus(
  { sos: localSos, cancelledIds }: SosQueueState,
  { sos, retrieveMemberCount }: Partial<OwnLiveView>,
  isSessionExpired: boolean,
): SosStatus | undefined {
  const serverSos = sos && !cancelledIds.includes(sos.id) ? sos : undefined;
  const pressedAt = (localSos ?? serverSos)?.pressedAt;
  if (localSos && !localSos.delivery) {
    return { ...describeUndelivered(isSessionExpired), pressedAt };
  }
  if (pressedAt) {
    return { ...describeDelivered({ sos: serverSos, retrieveMemberCount }), pressedAt };
  }
  if (cancelledIds.length > 0) {
    return {
      title: 'SOS cancellation not sent yet',
      message: 'It keeps trying. Until then, your retrieve members may think that you need help.',
      tone: 'warning',
    };
  }
  return undefined;
}
