import type { Pilot } from '@flight-logger/contract';

import { WING_CLASS_LABELS } from '../profile/wingClasses';

export const RELATIONSHIP_LABELS: Record<Pilot['relationship'], string | undefined> = {
  self: 'You',
  none: undefined,
  request_sent: 'Request sent',
  request_received: 'Friend request',
  friend: 'Friend',
  blocked: 'Blocked',
};

/** A new profile has no name. */
export function formatPilotName(displayName: string): string {
  return displayName || 'Unnamed pilot';
}

export function describePilot({ wingClass, homeSiteName }: Pilot): string {
  return [WING_CLASS_LABELS[wingClass], homeSiteName].filter(Boolean).join(' · ');
}
