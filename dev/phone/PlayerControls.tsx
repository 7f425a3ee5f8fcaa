import { formatElapsedTime } from '@flight-logger/core';
import { useState, type ReactNode } from 'react';
import { Alert, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { ExternalFiles } from '../../apps/mobile/src/services/externalFiles';
import { Button } from '../../apps/mobile/src/ui/Button';
import { ChoiceField } from '../../apps/mobile/src/ui/Field';
import { Sheet } from '../../apps/mobile/src/ui/Sheet';
import { Column } from '../../apps/mobile/src/ui/Stack';
import { Text } from '../../apps/mobile/src/ui/Text';
import { SPACING } from '../../apps/mobile/src/ui/theme';
import { PLAYBACK_SPEEDS, type TrackPlayer } from '../fakes/trackPlayer';

const SPEED_OPTIONS = PLAYBACK_SPEEDS.map((value) => ({ value, label: `${value}×` }));

interface PlayerControlsProps {
  player: TrackPlayer;
  externalFiles: ExternalFiles;
}

/** A button over the app that opens the controls of the simulated GPS. */
export function PlayerControls({ player, externalFiles }: PlayerControlsProps): ReactNode {
  const { trackName, isPlaying, speed, elapsedMs } = useStore(player.store);
  const [isOpen, setIsOpen] = useState(false);

  async function pickFile(): Promise<void> {
    try {
      for (const file of await externalFiles.pickFiles({ isMultiple: false })) {
        player.loadIgcFile(file.name, await file.readBytes());
      }
    } catch (error) {
      Alert.alert('The file could not be loaded', String(error));
    }
  }

  if (!isOpen) {
    return (
      <View style={styles.launcher}>
        <Button label="GPS" variant="secondary" onPress={() => setIsOpen(true)} />
      </View>
    );
  }
  return (
    <Sheet title="Simulated GPS" onClose={() => setIsOpen(false)}>
      <Column style={styles.content}>
        <Text>
          {trackName}, at {formatElapsedTime(elapsedMs)}
        </Text>
        <Button
          label={isPlaying ? 'Pause' : 'Play'}
          onPress={() => player.setPlaying(!isPlaying)}
        />
        <ChoiceField
          label="Speed"
          options={SPEED_OPTIONS}
          value={speed}
          onChange={(value) => player.store.setState({ speed: value })}
        />
        <Button
          label="New simulated flight"
          variant="secondary"
          onPress={() => player.loadSimulatedFlight()}
        />
        <Button label="IGC file" variant="secondary" onPress={() => void pickFile()} />
      </Column>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  launcher: { position: 'absolute', top: '50%', left: SPACING.xs },
  content: { padding: SPACING.l },
});
