import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { Text } from '../../ui/Text';
import { MIN_TOUCH_SIZE, PRESSED_OPACITY, RADIUS, SPACING, useTheme } from '../../ui/theme';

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
    <Pressable
      role="button"
      aria-label={label}
      aria-selected={isSelected}
      onPress={onPress}
      style={({ pressed }) => [styles.button, { backgroundColor }, pressed && styles.pressed]}
    >
      <Icon size={18} color={colors[color]} />
      <Text variant="label" color={color} maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Pressable>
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
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.s,
    paddingHorizontal: SPACING.m,
    borderRadius: RADIUS.s,
    boxShadow: '0 1px 4px #10202f40',
  },
  pressed: { opacity: PRESSED_OPACITY },
});
