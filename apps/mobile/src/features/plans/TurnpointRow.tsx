import { formatShortDistance, type Turnpoint } from '@flight-logger/core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Row } from '../../ui/Stack';
import { Caption, Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { useFormat } from '../profile/useFormat';

const LABEL_BY_ROLE = {
  takeoff: 'Takeoff',
  start: 'Start',
  speed_section_end: 'ESS',
};

interface TurnpointRowProps {
  turnpoint: Turnpoint;
  index: number;
  /** The length of the leg that ends here; undefined for the first turnpoint. */
  legDistanceM?: number;
}

export function TurnpointRow({ turnpoint, index, legDistanceM }: TurnpointRowProps): ReactNode {
  const format = useFormat();
  const radiusText = formatShortDistance(turnpoint.radiusM, format.units).text;
  const details = [
    turnpoint.role && LABEL_BY_ROLE[turnpoint.role],
    legDistanceM !== undefined && `${format.distance(legDistanceM).text} leg`,
    turnpoint.description,
  ].filter(Boolean);
  return (
    <Row gap="s" style={styles.row}>
      <Text variant="label" color="task" style={styles.number}>
        {index + 1}
      </Text>
      <Column gap="none" isFlexible>
        <Text variant="label" numberOfLines={1}>
          {turnpoint.name}
        </Text>
        {details.length > 0 && <Caption numberOfLines={1}>{details.join(' · ')}</Caption>}
      </Column>
      <Caption aria-label={`Radius ${radiusText}`}>{radiusText}</Caption>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 50, paddingHorizontal: SPACING.l, paddingVertical: SPACING.xs },
  number: { minWidth: SPACING.l },
});
