import { COMPASS_POINTS, type CompassPoint } from '@flight-logger/core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Field } from '../../ui/Field';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { RADIUS, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

interface WindDirectionsFieldProps {
  windDirs: CompassPoint[];
  onChange(windDirs: CompassPoint[]): void;
}

export function WindDirectionsField({ windDirs, onChange }: WindDirectionsFieldProps): ReactNode {
  const { colors } = useTheme();

  function renderDirection(point: CompassPoint): ReactNode {
    const isChecked = windDirs.includes(point);
    const toggledDirs = isChecked
      ? windDirs.filter((other) => other !== point)
      : [...windDirs, point];
    return (
      <Touchable
        key={point}
        role="checkbox"
        aria-checked={isChecked}
        onPress={() => onChange(toggledDirs)}
        style={[styles.direction, { backgroundColor: isChecked ? colors.accent : colors.surface }]}
      >
        <Text variant="label" color={isChecked ? 'onFill' : 'text'}>
          {point}
        </Text>
      </Touchable>
    );
  }

  return (
    <Field label="Takeoff directions" hint="Where the wind must come from.">
      <Row gap="s" style={styles.grid}>
        {COMPASS_POINTS.map(renderDirection)}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  grid: { flexWrap: 'wrap' },
  direction: { flexBasis: '21%', flexGrow: 1, alignItems: 'center', borderRadius: RADIUS.s },
});
