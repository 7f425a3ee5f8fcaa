import type { AirspaceDataset, AirspaceSource } from '@flight-logger/contract';
import type { AirspaceBounds } from '@flight-logger/core';
import { count, eq, sql } from 'drizzle-orm';

import type { Database } from '../../db/database';
import { airspaceBox, airspaces, airspaceSources } from './tables';

const BATCH_SIZE = 500;

/** Replaces the source of the same name in one transaction, so that no request sees it half done. */
export async function importAirspaceSource(
  database: Database,
  dataset: AirspaceDataset,
): Promise<void> {
  const { name, date } = dataset;
  const rows = dataset.airspaces.map((definition) => ({
    sourceName: name,
    id: definition.id,
    ...definition.bounds,
    definition,
  }));
  await database.transaction(async (transaction) => {
    await deleteAirspaceSource(transaction, name);
    await transaction.insert(airspaceSources).values({ name, date });
    for (let startIndex = 0; startIndex < rows.length; startIndex += BATCH_SIZE) {
      await transaction.insert(airspaces).values(rows.slice(startIndex, startIndex + BATCH_SIZE));
    }
  });
}

/** Returns whether the source existed. */
export async function deleteAirspaceSource(database: Database, name: string): Promise<boolean> {
  const rows = await database
    .delete(airspaceSources)
    .where(eq(airspaceSources.name, name))
    .returning();
  return rows.length > 0;
}

export function listAirspaceSources(
  database: Database,
): Promise<(AirspaceSource & { airspaceCount: number })[]> {
  return database
    .select({ name: airspaceSources.name, date: airspaceSources.date, airspaceCount: count() })
    .from(airspaceSources)
    .innerJoin(airspaces, eq(airspaces.sourceName, airspaceSources.name))
    .groupBy(airspaceSources.name)
    .orderBy(airspaceSources.name);
}

export function listAirspaceInBounds(
  database: Database,
  { west, south, east, north }: AirspaceBounds,
): Promise<AirspaceDataset[]> {
  return database
    .select({
      name: airspaceSources.name,
      date: airspaceSources.date,
      airspaces: sql<
        AirspaceDataset['airspaces']
      >`json_agg(${airspaces.definition} order by ${airspaces.id})`,
    })
    .from(airspaceSources)
    .innerJoin(airspaces, eq(airspaces.sourceName, airspaceSources.name))
    .where(sql`${airspaceBox} && box(point(${west}, ${south}), point(${east}, ${north}))`)
    .groupBy(airspaceSources.name)
    .orderBy(airspaceSources.name);
}
