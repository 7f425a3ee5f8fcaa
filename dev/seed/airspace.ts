import { readFileSync } from 'node:fs';

import { getLocalDate, parseOpenAir } from '@flight-logger/core';

import type { ServerContext } from '../../apps/server/src/context';
import { importAirspaceSource } from '../../apps/server/src/features/airspace/sources';
import { findSamplePath } from '../sampleData';

const INVENTED_AIRSPACE = `
AC D
AY CTR
AN Demo CTR
AL GND
AH 4000 ft AMSL
V X=45:56:00 N 006:06:00 E
DC 3.5

AC C
AY TMA
AN Demo TMA
AL FL095
AH FL195
DP 46:05:00 N 005:55:00 E
DP 46:05:00 N 006:30:00 E
DP 45:45:00 N 006:20:00 E
DP 45:45:00 N 005:55:00 E

AC R
AN Demo nature reserve
AL GND
AH 300 m AGL
V X=45:47:00 N 006:14:00 E
DC 0.6
`;

export async function seedAirspace({ database, clock }: ServerContext): Promise<void> {
  const samplePath = findSamplePath('formats/airspace/france.txt');
  await importAirspaceSource(database, {
    name: `${samplePath ? 'Sample' : 'Invented'} data (not for flight)`,
    date: getLocalDate(clock.getTimeMs(), 0),
    airspaces: parseOpenAir(samplePath ? readFileSync(samplePath, 'utf8') : INVENTED_AIRSPACE)
      .airspaces,
  });
}
