import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { useTheme, type ColorName } from './theme';

interface AvatarProps {
  name: string;
  color?: ColorName;
  size?: number;
}

export function getInitials(name: string): string {
  const words = name.split(/\s+/).filter(Boolean).slice(0, 2);
  return words.map((word) => Array.from(word)[0].toUpperCase()).join('') || '?';
}

export function Avatar({ name, color = 'accent', size = 42 }: AvatarProps): ReactNode {
  const { colors } = useTheme();
  const circle = {
    width: size,
    height: size,
    borderRadius: size / 2,
    backgroundColor: colors[color],
  };
  return (
    <View aria-hidden style={[styles.avatar, circle]}>
      <Text
        variant="label"
        color="onFill"
        allowFontScaling={false}
        style={{ fontSize: size * 0.38 }}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center' },
});
