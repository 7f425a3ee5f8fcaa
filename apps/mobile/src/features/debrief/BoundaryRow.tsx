import { formatLocalTime } from '@flight-logger/core';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';

import { IconButton } from '../../ui/Button';
import { ListRow } from '../../ui/ListRow';
import { Row } from '../../ui/Stack';
import { useFormat } from '../profile/useFormat';
import type { ChartTrack } from './chartTrack';
import { stepFixIndex } from './flightRange';

interface BoundaryRowProps {
  label: string;
  track: ChartTrack;
  fixIndex: number;
  onChange(fixIndex: number): void;
}

/** The takeoff or the landing, with buttons for steps that are too fine for a drag. */
export function BoundaryRow({ label, track, fixIndex, onChange }: BoundaryRowProps): ReactNode {
  const format = useFormat();
  const { timeMs } = track.points[fixIndex];
  const seconds = String(new Date(timeMs).getUTCSeconds()).padStart(2, '0');
  const altitude = format.altitude(track.altitudesM[fixIndex]).text;
  const speed = format.speed(track.speedsKmh[fixIndex]).text;
  return (
    <ListRow
      title={`${label} ${formatLocalTime(timeMs, track.utcOffsetMinutes)}:${seconds}`}
      subtitle={`${altitude} · ${speed}`}
      trailing={
        <Row gap="none">
          <IconButton
            icon={ChevronLeft}
            color="accent"
            accessibilityLabel={`${label} earlier`}
            onPress={() => onChange(stepFixIndex(track.timesMs, fixIndex, 'earlier'))}
          />
          <IconButton
            icon={ChevronRight}
            color="accent"
            accessibilityLabel={`${label} later`}
            onPress={() => onChange(stepFixIndex(track.timesMs, fixIndex, 'later'))}
          />
        </Row>
      }
    />
  );
}
