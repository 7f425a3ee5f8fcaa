import type { AirspaceDataset } from '@flight-logger/contract';
import { parseOpenAir } from '@flight-logger/core';

import { connectClient, createDatabase } from '../../apps/server/src/db/database';
import { importAirspaceSource } from '../../apps/server/src/features/airspace/sources';
import type { ServerUnderTest } from './pilots';

interface ZoneOptions {
  name?: string;
  airspaceClass?: string;
  floor?: string;
  ceiling?: string;
  south?: number;
  north?: number;
  west?: number;
  east?: number;
}

/** Returns a rectangle as OpenAir text. By default it starts 1,005 m north of DEFAULT_TAKEOFF. */
export function formatZone({
  name = 'Test CTR',
  airspaceClass = 'D',
  floor = 'GND',
  ceiling = '10000 ft',
  south = 45.86234,
  north = 45.95,
  west = 6.1,
  east = 6.4,
}: ZoneOptions = {}): string {
  return `AC ${airspaceClass}
AN ${name}
AL ${floor}
AH ${ceiling}
DP ${south} N ${west} E
DP ${south} N ${east} E
DP ${north} N ${east} E
DP ${north} N ${west} E
`;
}

export function buildDataset(...zones: ZoneOptions[]): AirspaceDataset {
  const { airspaces } = parseOpenAir(zones.map(formatZone).join(''));
  return { name: 'Testland', date: '2026-04-16', airspaces };
}

export async function loadServerAirspace(
  server: ServerUnderTest,
  dataset: AirspaceDataset,
): Promise<void> {
  const client = await connectClient(server.environment.settings.DATABASE_URL);
  await importAirspaceSource(createDatabase(client), dataset).finally(() => client.end());
}
