import {
  formatDuration,
  formatLocalTime,
  formatNumber,
  getCompassPoint,
  MINUTE_MS,
  SECOND_MS,
  type FlightPhase,
} from '@flight-logger/core';
import MoveDownRight from 'lucide-react-native/icons/move-down-right';
import Tornado from 'lucide-react-native/icons/tornado';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from '../../ui/Stack';
import { Caption, Text } from '../../ui/Text';
import { RADIUS, SPACING, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useFormat, type Format } from '../profile/useFormat';

const COLUMN_TITLES = ['Gain\nDistance', 'Climb\nGlide', 'Wind'];
const APPEARANCE_BY_KIND = {
  thermal: { label: 'Thermal', icon: Tornado, color: 'warning' },
  glide: { label: 'Glide', icon: MoveDownRight, color: 'accent' },
} as const;

interface Cell {
  figure: string;
  detail?: string;
}

interface PhaseRowProps {
  phase: FlightPhase;
  utcOffsetMinutes: number;
  isSelected: boolean;
  onSelect(phase: FlightPhase): void;
}

function formatPhaseDuration({ startMs, endMs }: FlightPhase): string {
  const durationMs = endMs - startMs;
  return durationMs < MINUTE_MS
    ? `${formatNumber(durationMs / SECOND_MS)} s`
    : formatDuration(durationMs);
}

/** Returns the cells in the order of COLUMN_TITLES. */
function getCells(phase: FlightPhase, format: Format): Cell[] {
  const { kind, gainM, glideRatio, wind } = phase;
  return [
    {
      figure: `${gainM > 0 ? '+' : ''}${format.altitude(gainM).text}`,
      detail: kind === 'glide' ? format.distance(phase.distanceM).text : undefined,
    },
    {
      figure: format.vario(phase.averageClimbMps).text,
      detail: glideRatio === undefined ? undefined : `${formatNumber(glideRatio, 1)}:1`,
    },
    {
      figure: format.speed(wind?.speedKmh).text,
      detail: wind && `from ${getCompassPoint(wind.fromDeg)}`,
    },
  ];
}

export function PhaseTableHeader(): ReactNode {
  return (
    <Row aria-hidden gap="xs" style={styles.header}>
      <Caption style={styles.firstCell}>Phase</Caption>
      {COLUMN_TITLES.map((title) => (
        <Caption key={title} style={[styles.cell, styles.figure]}>
          {title}
        </Caption>
      ))}
    </Row>
  );
}

/** Memoized, so that a tap renders only the two rows whose selection changes. */
export const PhaseRow = memo(function PhaseRow(props: PhaseRowProps): ReactNode {
  const { phase, utcOffsetMinutes, isSelected, onSelect } = props;
  const { colors } = useTheme();
  const cells = getCells(phase, useFormat());
  const { label, icon: Icon, color } = APPEARANCE_BY_KIND[phase.kind];
  const times = `${formatLocalTime(phase.startMs, utcOffsetMinutes)} · ${formatPhaseDuration(phase)}`;
  return (
    <Touchable
      aria-selected={isSelected}
      onPress={() => onSelect(phase)}
      style={[styles.row, isSelected && { backgroundColor: colors.successSoft }]}
    >
      <Row gap="xs">
        <View style={styles.firstCell}>
          <Row gap="xs">
            <Icon size={14} color={colors[color]} />
            <Text variant="captionBold" color={color}>
              {label}
            </Text>
          </Row>
          <Caption>{times}</Caption>
        </View>
        {cells.map(({ figure, detail }, index) => (
          <View key={COLUMN_TITLES[index]} style={styles.cell}>
            <Text
              variant="captionBold"
              numberOfLines={1}
              adjustsFontSizeToFit
              style={styles.figure}
            >
              {figure}
            </Text>
            {detail !== undefined && <Caption style={styles.figure}>{detail}</Caption>}
          </View>
        ))}
      </Row>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.xs },
  row: { marginVertical: SPACING.xs, paddingHorizontal: SPACING.xs, borderRadius: RADIUS.s },
  firstCell: { flex: 1.5 },
  cell: { flex: 1 },
  figure: { textAlign: 'right' },
});
