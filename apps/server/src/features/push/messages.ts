import {
  NO_RESPONSE_TIMEOUT_MINUTES,
  PUSH_CHANNEL_IDS,
  type PushData,
} from '@flight-logger/contract';
import { DAY_MS, SECOND_MS } from '@flight-logger/core';
import { eq } from 'drizzle-orm';
import type { ExpoPushMessage } from 'expo-server-sdk';

import type { Database } from '../../db/database';
import { profiles } from '../profile/tables';

interface Names {
  pilot: string;
  actor: string;
}

// No text holds a position: it passes through Expo, Apple and Google, and shows on a locked phone.
const TEXT_BY_KIND: Record<PushData['kind'], (names: Names) => { title: string; body: string }> = {
  sos: ({ pilot }) => ({ title: `SOS from ${pilot}`, body: 'They need help. Tap to see where.' }),
  sos_cancelled: ({ pilot }) => ({ title: 'SOS cancelled', body: `${pilot} cancelled their SOS.` }),
  sos_seen: ({ actor }) => ({ title: 'SOS seen', body: `${actor} has seen your SOS.` }),
  ok: ({ pilot }) => ({ title: `${pilot} is OK`, body: 'They have landed safely.' }),
  need_lift: ({ pilot }) => ({ title: `${pilot} needs a lift`, body: 'Tap to see where.' }),
  picked_up: ({ pilot, actor }) => ({
    title: 'Picked up',
    body: actor === pilot ? `${pilot} has been picked up.` : `${actor} has picked ${pilot} up.`,
  }),
  lift_offered: ({ pilot, actor }) => ({
    title: `${actor} is coming`,
    body: `They are on the way to pick ${pilot} up.`,
  }),
  lift_offer_withdrawn: ({ pilot, actor }) => ({
    title: `${actor} is no longer coming`,
    body: `They can't pick ${pilot} up.`,
  }),
  position_timeout: ({ pilot }) => ({
    title: `No position from ${pilot}`,
    body: 'They were last seen flying, and may just have no signal. Tap to see where.',
  }),
  positions_resumed: ({ pilot }) => ({
    title: `${pilot} is back on the map`,
    body: 'Their positions are arriving again.',
  }),
  no_response: ({ pilot }) => ({
    title: `Check on ${pilot}`,
    body: `They landed over ${NO_RESPONSE_TIMEOUT_MINUTES} minutes ago and haven't said they're OK.`,
  }),
};

const EMERGENCY_KINDS: PushData['kind'][] = [
  'sos',
  'sos_cancelled',
  'position_timeout',
  'no_response',
];

/** Returns the name on one line, for a sentence or a mail's subject. */
export async function getPilotName(database: Database, pilotId: string): Promise<string> {
  const [profile] = await database.select().from(profiles).where(eq(profiles.id, pilotId));
  return profile?.displayName.replace(/\s+/g, ' ') || 'Your friend';
}

export function createPushMessage(token: string, data: PushData, names: Names): ExpoPushMessage {
  const isEmergency = EMERGENCY_KINDS.includes(data.kind);
  return {
    to: token,
    ...TEXT_BY_KIND[data.kind](names),
    data,
    sound: 'default',
    // Android delays normal priority while the phone is idle.
    priority: 'high',
    ttl: DAY_MS / SECOND_MS,
    channelId: isEmergency ? PUSH_CHANNEL_IDS.emergency : PUSH_CHANNEL_IDS.retrieve,
    interruptionLevel: isEmergency ? 'time-sensitive' : 'active',
  };
}
