import { getAirspaceCategory, MINUTE_MS, type Airspace } from '@flight-logger/core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column } from '../../ui/Stack';
import { Caption, Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { useNowMs } from '../../ui/useNowMs';
import { useFormat } from '../profile/useFormat';
import type { AirspaceRegion } from './airspaceRegion';
import { CATEGORY_COLORS } from './airspaceSource';
import {
  formatActivations,
  formatAirspaceKind,
  formatAirspaceLimits,
  formatAirspaceSource,
} from './labels';

export interface AirspaceItem {
  airspace: Airspace;
  /** Where a route crosses it, or when a track entered it. */
  notes: string[];
}

/** Returns one item for each airspace, in order of first occurrence. */
export function groupByAirspace<Passage extends { airspace: Airspace }>(
  passages: readonly Passage[],
  formatNote: (passage: Passage) => string,
): AirspaceItem[] {
  const itemById = new Map<string, AirspaceItem>();
  for (const passage of passages) {
    const { airspace } = passage;
    const item = itemById.get(airspace.id) ?? { airspace, notes: [] };
    item.notes.push(formatNote(passage));
    itemById.set(airspace.id, item);
  }
  return [...itemById.values()];
}

export function AirspaceDetails({
  airspace,
  notes,
  region,
}: AirspaceItem & { region: AirspaceRegion }): ReactNode {
  const { units } = useFormat();
  const nowMs = useNowMs(MINUTE_MS);
  const { stationName, frequency, transponderCode } = airspace;
  const limits = formatAirspaceLimits(airspace, units);
  const publishedLimits = formatAirspaceLimits(airspace);
  const source = region.getSource(airspace);
  const facts = [
    publishedLimits !== limits && `Published as ${publishedLimits}`,
    [stationName, frequency].filter(Boolean).join(' '),
    transponderCode && `Transponder ${transponderCode}`,
    ...formatActivations(airspace, nowMs),
    source && region.sources.length > 1 && formatAirspaceSource(source),
  ].filter(Boolean);
  return (
    <Column accessible gap="none" style={styles.details}>
      <Text variant="captionBold" color={CATEGORY_COLORS[getAirspaceCategory(airspace)]}>
        {formatAirspaceKind(airspace)}
      </Text>
      <Text variant="label">{airspace.name}</Text>
      <Text>{limits}</Text>
      {notes.length > 0 && <Text>{notes.join('\n')}</Text>}
      {facts.length > 0 && <Caption>{facts.join('\n')}</Caption>}
    </Column>
  );
}

const styles = StyleSheet.create({
  details: { paddingHorizontal: SPACING.l, paddingVertical: SPACING.m },
});
