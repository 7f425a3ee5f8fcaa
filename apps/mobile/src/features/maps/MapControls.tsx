import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../ui/Text';
import { RADIUS, SPACING, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

/** The buttons and their margins. As a camera's rightPaddingPt, it keeps a track clear of them. */
export const MAP_CONTROLS_WIDTH_PT = 128;

/** A column of MapButtons in the top right corner of a BaseMap. */
export function MapControls({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.controls}>{children}</View>;
}

interface MapButtonProps {
  label: string;
  icon: LucideIcon;
  /** Set for a button that turns something on and off. */
  isSelected?: boolean;
  onPress: () => void;
}

export function MapButton({ label, icon: Icon, isSelected, onPress }: MapButtonProps): ReactNode {
  const { colors } = useTheme();
  const color = isSelected ? 'onFill' : 'text';
  const backgroundColor = isSelected ? colors.accent : colors.surface;
  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.button, { backgroundColor, borderColor: colors.border }]}
    >
      <Icon size={18} color={colors[color]} />
      <Text variant="label" color={color} maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  controls: {
    position: 'absolute',
    top: SPACING.m,
    right: SPACING.m,
    gap: SPACING.s,
    pointerEvents: 'box-none',
  },
  button: {
    justifyContent: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.s,
    paddingHorizontal: SPACING.m,
    borderRadius: RADIUS.s,
    borderWidth: 1,
    boxShadow: '0 1px 4px #10202f40',
  },
});
