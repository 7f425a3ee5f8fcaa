import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import { TYPOGRAPHY, useTheme, type ColorName } from './theme';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof TYPOGRAPHY;
  color?: ColorName;
}

export function Text({ variant = 'body', color = 'text', style, ...props }: TextProps): ReactNode {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      style={[styles.text, TYPOGRAPHY[variant], { color: colors[color] }, style]}
      {...props}
    />
  );
}

export function Caption(props: TextProps): ReactNode {
  return <Text variant="caption" color="textSecondary" {...props} />;
}

const styles = StyleSheet.create({
  text: { fontVariant: ['tabular-nums'] },
});
