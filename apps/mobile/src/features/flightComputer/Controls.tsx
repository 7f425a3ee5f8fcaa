import Grid2x2 from 'lucide-react-native/icons/grid-2x2';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import MapIcon from 'lucide-react-native/icons/map';
import Square from 'lucide-react-native/icons/square';
import Volume1 from 'lucide-react-native/icons/volume-1';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import { useRuntime } from '../../RuntimeContext';
import { SPACING } from '../../ui/theme';
import { useAction } from '../../ui/useAction';
import { SosHoldButton } from '../safety/SosButton';
import { ControlButton } from './ControlButton';
import { HoldButton } from './HoldButton';

const SOUND_MODES = {
  off: { label: 'Sound off', icon: VolumeX, nextMode: 'climb' },
  climb: { label: 'Climb tone', icon: Volume1, nextMode: 'climbAndSink' },
  climbAndSink: { label: 'Climb + sink', icon: Volume2, nextMode: 'off' },
} as const;

const PAGE_BUTTONS = {
  map: { label: 'Digits', icon: Grid2x2, nextPage: 'digits' },
  digits: { label: 'Map', icon: MapIcon, nextPage: 'map' },
} as const;

const SCREEN_SHARE = 0.125;
const MIN_HEIGHT = 82;

interface ControlsProps {
  isLandscape: boolean;
  isLocked: boolean;
  onLockChange(isLocked: boolean): void;
  onStop(): void;
}

export function Controls({
  isLandscape,
  isLocked,
  onLockChange,
  onStop,
}: ControlsProps): ReactNode {
  const { width, height } = useWindowDimensions();
  const { preferences } = useRuntime().recorder;
  const { soundMode, page } = useStore(preferences);
  const setPreferences = useAction(preferences.setState);
  const { nextMode, ...soundButton } = SOUND_MODES[soundMode];
  const { nextPage, ...pageButton } = PAGE_BUTTONS[page];
  return (
    <View
      style={[
        styles.controls,
        isLandscape
          ? { width: width * SCREEN_SHARE }
          : { height: Math.max(MIN_HEIGHT, height * SCREEN_SHARE), flexDirection: 'row' },
      ]}
    >
      <HoldButton
        label="Hold: stop"
        accessibilityLabel="Hold to stop"
        icon={Square}
        disabled={isLocked}
        onHold={onStop}
      />
      <ControlButton
        {...soundButton}
        disabled={isLocked}
        onPress={() => setPreferences.run({ soundMode: nextMode })}
      />
      <ControlButton
        {...pageButton}
        disabled={isLocked}
        onPress={() => setPreferences.run({ page: nextPage })}
      />
      {isLocked ? (
        <HoldButton
          label="Hold: unlock"
          accessibilityLabel="Hold to unlock"
          icon={LockOpen}
          tone="accent"
          onHold={() => onLockChange(false)}
        />
      ) : (
        <ControlButton label="Lock" icon={Lock} onPress={() => onLockChange(true)} />
      )}
      <SosHoldButton />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.s, padding: SPACING.s },
});
