import { useState, type ReactNode } from 'react';
import { Animated, Easing, StyleSheet } from 'react-native';

import { useServices } from '../../RuntimeContext';
import { INSTRUMENT_COLORS } from '../../ui/theme';
import { ControlButton, type ControlButtonProps } from './ControlButton';
import { useTimeout } from './useTimeout';

const HOLD_DURATION_MS = 1500;
const PRESS_RETENTION_PT = 40;

interface HoldButtonProps extends Pick<
  ControlButtonProps,
  'label' | 'icon' | 'tone' | 'isLarge' | 'disabled'
> {
  accessibilityLabel: string;
  onHold(): void;
}

/** Acts after a sustained press, which a riser or a sleeve does not make. It fills while held. */
export function HoldButton({ accessibilityLabel, onHold, ...props }: HoldButtonProps): ReactNode {
  const { system } = useServices();
  const [progress] = useState(() => new Animated.Value(0));
  // Pressable's onLongPress is cancelled once the finger moves 10 pt, as it does in turbulence.
  const timeout = useTimeout(completeHold, HOLD_DURATION_MS);

  function startHold(): void {
    timeout.start();
    Animated.timing(progress, {
      toValue: 1,
      duration: HOLD_DURATION_MS,
      easing: Easing.linear,
      useNativeDriver: true,
    }).start();
  }

  function cancelHold(): void {
    timeout.cancel();
    progress.setValue(0);
  }

  function completeHold(): void {
    if (!props.disabled) {
      system.playHaptic('success');
      onHold();
    }
  }

  return (
    <ControlButton
      {...props}
      aria-label={accessibilityLabel}
      accessibilityActions={[{ name: 'longpress', label: accessibilityLabel }]}
      onAccessibilityAction={completeHold}
      pressRetentionOffset={PRESS_RETENTION_PT}
      onPressIn={startHold}
      onPressOut={cancelHold}
    >
      <Animated.View
        style={[StyleSheet.absoluteFill, styles.fill, { transform: [{ scaleY: progress }] }]}
      />
    </ControlButton>
  );
}

const styles = StyleSheet.create({
  fill: { backgroundColor: INSTRUMENT_COLORS.text, opacity: 0.4, transformOrigin: 'bottom' },
});
