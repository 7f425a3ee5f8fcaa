import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from '../../ui/Stack';
import { Tag } from '../../ui/Tag';
import { BEST_LABELS } from './metrics';
import { usePersonalBests } from './usePersonalBests';

// A pilot's first flight holds every best.
const MAX_TAG_COUNT = 3;

/** Tags for the personal bests that a flight holds. Renders nothing if it holds none. */
export function FlightBestTags({ flightId }: { flightId: string }): ReactNode {
  const labels = usePersonalBests()
    .filter(({ flight }) => flight.id === flightId)
    .map(({ category }) => `${BEST_LABELS[category]} best`);
  if (labels.length === 0) {
    return null;
  }
  if (labels.length > MAX_TAG_COUNT) {
    const otherCount = labels.splice(MAX_TAG_COUNT - 1).length;
    labels.push(`${otherCount} more bests`);
  }
  return (
    <Row gap="xs" style={styles.tags}>
      {labels.map((label) => (
        <Tag key={label} label={label} tone="warning" icon={Trophy} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tags: { flexWrap: 'wrap' },
});
