import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from '../../ui/Stack';
import { Tag } from '../../ui/Tag';
import { BEST_LABELS } from './metrics';
import { usePersonalBests } from './usePersonalBests';

/** One tag for each personal best that a flight holds. Renders nothing if it holds none. */
export function FlightBestTags({ flightId }: { flightId: string }): ReactNode {
  const labels = usePersonalBests()
    .filter(({ flight }) => flight.id === flightId)
    .map(({ category }) => `${BEST_LABELS[category]} best`);
  if (labels.length === 0) {
    return null;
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
