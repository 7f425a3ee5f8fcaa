import type { ActiveSos, LivePilot, LivePosition } from '@flight-logger/contract';
import { formatAge, HOUR_MS } from '@flight-logger/core';
import { and, eq } from 'drizzle-orm';
import type { z } from 'zod';

import { isRetrieveMember } from '../../access/live';
import type { ServerContext } from '../../context';
import { accounts } from '../accounts/tables';
import { LivePilotReader } from '../live/livePilotReader';
import { getPilotName } from '../push/messages';
import type { sendSosMailJob } from './jobDefinitions';

// For each pilot and recipient. A mail over the limit is retried, so it is late but not lost.
const SOS_MAIL_LIMIT = { name: 'sos_mail', maxCount: 20, windowMs: HOUR_MS };

/** A mail may be read hours later, so it gives the time as well as the age. */
function formatTime(instant: string, nowMs: number): string {
  const age = formatAge(nowMs - Date.parse(instant));
  return `${instant.slice(0, 10)} ${instant.slice(11, 16)} UTC (${age})`;
}

function formatPositionLines(position: LivePosition | null, nowMs: number): string[] {
  if (!position) {
    return ['Position: not known yet'];
  }
  const [lat, lon] = [position.lat.toFixed(5), position.lon.toFixed(5)];
  return [
    `Position: ${lat}, ${lon}`,
    `Altitude: ${position.altM === null ? 'not known' : `${position.altM} m`}`,
    `Position taken: ${formatTime(position.t, nowMs)}`,
    `Map: https://www.openstreetmap.org/?mlat=${lat}&mlon=${lon}&zoom=15`,
  ];
}

function formatSosText(
  name: string,
  sos: ActiveSos,
  { position, phoneNumber }: Pick<LivePilot, 'position' | 'phoneNumber'>,
  nowMs: number,
): string {
  return [
    `${name} has sent an SOS to their retrieve team.`,
    '',
    `Sent: ${formatTime(sos.pressedAt, nowMs)}`,
    ...formatPositionLines(position, nowMs),
    ...(phoneNumber ? [`Phone: ${phoneNumber}`] : []),
    '',
    'If you cannot reach them, call the emergency services (112 in Europe).',
    'Open Flight Logger for their newest position, and to let them know that you have seen this.',
  ].join('\n');
}

/** Sends nothing if the mail is no longer true, so a retry cannot contradict a later mail. */
export async function sendSosMail(
  { database, clock, mailer, rateLimiter }: ServerContext,
  { kind, pilotId, recipientId }: z.infer<typeof sendSosMailJob.payloadSchema>,
): Promise<void> {
  const [recipient] = await database
    .select({ to: accounts.email })
    .from(accounts)
    .where(and(eq(accounts.id, recipientId), isRetrieveMember(recipientId, pilotId)));
  if (!recipient) {
    return;
  }
  await rateLimiter.consume(SOS_MAIL_LIMIT, `${pilotId}:${recipientId}`);
  const nowMs = clock.getTimeMs();
  const pilot = await new LivePilotReader(database).findPilot(recipientId, pilotId, nowMs);
  const name = await getPilotName(database, pilotId);
  if (kind === 'sos' && pilot?.sos) {
    const text = formatSosText(name, pilot.sos, pilot, nowMs);
    await mailer.sendMail({ ...recipient, subject: `SOS from ${name}`, text });
  } else if (kind === 'sos_cancelled' && !pilot?.sos) {
    const text = `${name} has cancelled their SOS. If you called for help, let the rescuers know.`;
    await mailer.sendMail({ ...recipient, subject: `${name} cancelled their SOS`, text });
  }
}
