import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ReplayFlight } from '../../services/terrainView';
import { getInitials } from '../../ui/Avatar';
import { Text } from '../../ui/Text';

const SIZE_PT = 26;

/** A dot in the flight's colour, with the pilot's initials if hasLabel is set. */
export const PilotMarker = memo(function PilotMarker({
  flight,
  hasLabel,
}: {
  flight: ReplayFlight;
  hasLabel: boolean;
}): ReactNode {
  return (
    <View aria-hidden style={[styles.marker, { backgroundColor: flight.color }]}>
      {hasLabel && (
        <Text variant="captionBold" allowFontScaling={false} style={styles.label}>
          {getInitials(flight.pilotName)}
        </Text>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  marker: {
    width: SIZE_PT,
    height: SIZE_PT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: SIZE_PT / 2,
    borderWidth: 2,
    borderColor: '#ffffff',
  },
  label: { fontSize: 10, color: '#ffffff' },
});
