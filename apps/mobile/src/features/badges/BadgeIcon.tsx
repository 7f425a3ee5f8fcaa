import type { LucideIcon } from 'lucide-react-native';
import Hexagon from 'lucide-react-native/icons/hexagon';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../ui/theme';

interface BadgeIconProps {
  icon: LucideIcon;
  size: number;
  isEarned: boolean;
}

const ICON_SIZE_RATIO = 0.42;

export function BadgeIcon({ icon: Icon, size, isEarned }: BadgeIconProps): ReactNode {
  const { colors } = useTheme();
  const fillColor = isEarned ? colors.accent : colors.surfaceMuted;
  return (
    <View>
      <Hexagon size={size} color={fillColor} fill={fillColor} />
      <View style={[StyleSheet.absoluteFill, styles.center]}>
        <Icon
          size={size * ICON_SIZE_RATIO}
          color={isEarned ? colors.onFill : colors.textSecondary}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  center: { alignItems: 'center', justifyContent: 'center' },
});
