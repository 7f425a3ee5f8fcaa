import type { ReactNode } from 'react';
import { Platform, Switch as NativeSwitch } from 'react-native';

import { LIGHT_THEME, useTheme } from './theme';

// Android would tint the thumb with the system theme's accent. iOS draws it white by itself.
const THUMB_COLOR = Platform.select({ android: LIGHT_THEME.colors.surface });

interface SwitchProps {
  /** Read by screen readers. */
  label: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export function Switch({ label, isOn, onChange }: SwitchProps): ReactNode {
  const { colors } = useTheme();
  return (
    <NativeSwitch
      aria-label={label}
      value={isOn}
      onValueChange={onChange}
      thumbColor={THUMB_COLOR}
      trackColor={{ true: colors.accent, false: colors.border }}
    />
  );
}
