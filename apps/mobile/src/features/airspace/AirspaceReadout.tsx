import {
  DEFAULT_WARNING_CATEGORIES,
  NEAREST_AIRSPACE_RANGE_M,
  type AirspaceStatus,
} from '@flight-logger/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useRuntime } from '../../RuntimeContext';
import { Row } from '../../ui/Stack';
import { INSTRUMENT_COLORS, SPACING, type ColorName } from '../../ui/theme';
import { InstrumentText } from '../flightComputer/InstrumentText';
import { useFormat, type Format } from '../profile/useFormat';
import type { AirspaceRegion } from './airspaceRegion';
import { formatSourceNames } from './labels';
import { CHECK_PROBLEM_LABELS, formatProximity, type CheckProblem } from './proximityLabels';
import { getUnmutedWarnings, useAirspaceStatus } from './useAirspaceStatus';

const PREFIX_BY_CONTAINMENT = {
  outside: '',
  possiblyInside: 'Possibly inside · ',
  inside: 'Inside · ',
};

interface Readout {
  text: string;
  color: ColorName;
  name?: string;
  note?: string;
}

function getReadout(
  status: AirspaceStatus | undefined,
  problem: CheckProblem | undefined,
  region: AirspaceRegion,
  format: Format,
): Readout {
  if (!status) {
    return { text: 'No airspace check without GPS', color: 'warning' };
  }
  if (problem === 'noData' || problem === 'noAltitude') {
    return { text: CHECK_PROBLEM_LABELS[problem], color: 'warning' };
  }
  if (!status.nearest) {
    const name = formatSourceNames(region.sources);
    const range = format.distance(NEAREST_AIRSPACE_RANGE_M).text;
    return problem
      ? { text: CHECK_PROBLEM_LABELS[problem], color: 'warning', name }
      : { text: `Known warning areas over ${range} away`, color: 'text', name };
  }
  const { airspace, containment } = status.nearest;
  return {
    text: PREFIX_BY_CONTAINMENT[containment] + formatProximity(status.nearest, format.units),
    color: containment === 'outside' ? 'text' : 'danger',
    name: airspace.name,
    note: problem && `${CHECK_PROBLEM_LABELS[problem]} · ${formatSourceNames(region.sources)}`,
  };
}

/** The nearest airspace, and what the check leaves out. It gives its room to a warning. */
export function AirspaceReadout(): ReactNode {
  const status = useAirspaceStatus();
  const runtime = useRuntime();
  const region = useStore(runtime.flightAirspace.store, (state) => state.region);
  const problem = useStore(runtime.flightAirspace.store, (state) => state.problem);
  const { warningCategories } = useStore(runtime.airspace.preferences);
  const { text, color, name = 'Airspace', note } = getReadout(status, problem, region, useFormat());
  if (getUnmutedWarnings(status).length > 0) {
    return null;
  }
  const isFiltered = DEFAULT_WARNING_CATEGORIES.some(
    (category) => !warningCategories.includes(category),
  );
  const missingData =
    status?.hasTerrainData === false ? 'No terrain or NOTAM data' : 'No NOTAM data';
  const caveat = isFiltered ? `Filtered · ${missingData}` : missingData;
  const label = [`${name}: ${text}`, note, caveat].filter(Boolean).join('. ');
  return (
    <View accessible aria-label={label} style={styles.readout}>
      <Row gap="s">
        <InstrumentText variant="captionBold" numberOfLines={1} style={[styles.small, styles.name]}>
          {name}
        </InstrumentText>
        <InstrumentText variant="caption" color="textSecondary" style={styles.small}>
          {caveat}
        </InstrumentText>
      </Row>
      <InstrumentText color={color} numberOfLines={1} adjustsFontSizeToFit>
        {text}
      </InstrumentText>
      {note !== undefined && (
        <InstrumentText
          variant="captionBold"
          color="warning"
          numberOfLines={1}
          style={styles.small}
        >
          {note}
        </InstrumentText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  readout: {
    paddingHorizontal: SPACING.m,
    paddingVertical: 1,
    borderTopWidth: 1,
    borderColor: INSTRUMENT_COLORS.border,
    backgroundColor: INSTRUMENT_COLORS.surface,
  },
  name: { flex: 1 },
  small: { fontSize: 12, lineHeight: 14 },
});
