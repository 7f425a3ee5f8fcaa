import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Text } from './Text';
import { RADIUS, SPACING, useTheme, type ColorName } from './theme';
import { Touchable } from './Touchable';
import { useHasLargeText } from './useHasLargeText';

// Above this scale, a word such as "Directions" breaks in a button of half the screen's width.
const MAX_LABEL_FONT_SCALE = 1.5;

type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'plain';

const COLORS_BY_VARIANT: Record<ButtonVariant, { content: ColorName; background?: ColorName }> = {
  primary: { content: 'onFill', background: 'accent' },
  secondary: { content: 'accent', background: 'accentSoft' },
  danger: { content: 'danger', background: 'dangerSoft' },
  plain: { content: 'accent' },
};

interface ButtonProps {
  label: string;
  onPress(): void;
  /** Replaces label for screen readers, where several buttons have the same one. */
  accessibilityLabel?: string;
  variant?: ButtonVariant;
  icon?: LucideIcon;
  isLarge?: boolean;
  /** Shares the width of a Row with its siblings. */
  isFlexible?: boolean;
  isDisabled?: boolean;
  isPending?: boolean;
}

export function Button({
  label,
  onPress,
  accessibilityLabel = label,
  variant = 'primary',
  icon: Icon,
  isLarge,
  isFlexible,
  isDisabled,
  isPending,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { content, background } = COLORS_BY_VARIANT[variant];
  const isCompact = useHasLargeText() && isFlexible;
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isPending}
      disabled={isDisabled || isPending}
      onPress={() => onPress()}
      style={[
        styles.button,
        background && [styles.filled, { backgroundColor: colors[background] }],
        isLarge && styles.large,
        isFlexible && styles.flexible,
      ]}
    >
      {isPending && <ActivityIndicator color={colors[content]} />}
      {Icon && !isPending && !isCompact && (
        <Icon size={isLarge ? 26 : 20} color={colors[content]} />
      )}
      <Text
        variant={isLarge ? 'heading' : 'label'}
        color={content}
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps {
  icon: LucideIcon;
  accessibilityLabel: string;
  onPress(): void;
  color?: ColorName;
  isDisabled?: boolean;
}

export function IconButton({
  icon: Icon,
  accessibilityLabel,
  onPress,
  color = 'text',
  isDisabled,
}: IconButtonProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.iconButton}
    >
      <Icon size={22} color={colors[color]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.s,
    paddingHorizontal: SPACING.s,
  },
  filled: {
    minHeight: 50,
    paddingHorizontal: SPACING.m,
    paddingVertical: SPACING.s,
    borderRadius: RADIUS.m,
  },
  large: { minHeight: 66 },
  flexible: { flex: 1 },
  label: { flexShrink: 1, textAlign: 'center' },
  iconButton: { alignItems: 'center' },
});
