import Route from 'lucide-react-native/icons/route';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../ui/theme';
import { ControlButton } from '../flightComputer/ControlButton';
import { TaskSheet } from './TaskSheet';

/** Sits in the lower left corner of the flight computer's map, above the attribution. */
export function TaskButton(): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View style={styles.container}>
      <ControlButton label="Task" icon={Route} onPress={() => setIsOpen(true)} />
      {isOpen && <TaskSheet onClose={() => setIsOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', left: SPACING.m, bottom: SPACING.xl, width: 56, height: 56 },
});
