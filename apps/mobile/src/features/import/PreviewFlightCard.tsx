import { formatLocalTime } from '@flight-logger/core';
import type { ReactNode } from 'react';

import { Card } from '../../ui/Card';
import { formatDate } from '../../ui/dates';
import { Column, Row } from '../../ui/Stack';
import { StatGrid } from '../../ui/StatGrid';
import { Switch } from '../../ui/Switch';
import { Caption, Text } from '../../ui/Text';
import { getHeadlineStats, getVerticalFigures } from '../debrief/labels';
import { TrackThumbnail } from '../flights/TrackThumbnail';
import { useFormat } from '../profile/useFormat';
import type { PreviewFlight } from './preview';

interface PreviewFlightCardProps {
  flight: Pick<PreviewFlight, 'draft' | 'isLikelyFlight'>;
  /** False for a file's only flight, which needs no choice. */
  hasSwitch: boolean;
  isSelected: boolean;
  onChange(isSelected: boolean): void;
}

export function PreviewFlightCard({
  flight,
  hasSwitch,
  isSelected,
  onChange,
}: PreviewFlightCardProps): ReactNode {
  const format = useFormat();
  const { draft, isLikelyFlight } = flight;
  const times = [draft.startAt, draft.endAt]
    .map((instant) => formatLocalTime(Date.parse(instant), draft.utcOffsetMinutes))
    .join(' to ');
  return (
    <Card>
      <Row>
        <TrackThumbnail thumbnail={draft.thumbnail} />
        <Column gap="none" isFlexible>
          <Text variant="label">{formatDate(draft.localDate)}</Text>
          <Caption>{times}</Caption>
        </Column>
        {hasSwitch && <Switch label={`Include ${times}`} isOn={isSelected} onChange={onChange} />}
      </Row>
      <StatGrid
        stats={[
          ...getHeadlineStats(draft, format),
          { label: 'Max altitude', quantity: format.altitude(getVerticalFigures(draft).maxAltM) },
        ]}
      />
      {!isLikelyFlight && (
        <Caption color="warning">This looks like a walk or a drive, not a flight.</Caption>
      )}
    </Card>
  );
}
