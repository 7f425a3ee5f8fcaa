import type { LucideIcon } from 'lucide-react-native';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { INSTRUMENT_COLORS, RADIUS, type Tone } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { InstrumentText } from './InstrumentText';

export interface ControlButtonProps extends ComponentProps<typeof Touchable> {
  label: string;
  icon: LucideIcon;
  /** The colour that fills the button. */
  tone?: Tone;
  /** For a button that has a whole row to itself. */
  isLarge?: boolean;
  /** Drawn behind the icon and the label. */
  children?: ReactNode;
}

/** A button for a gloved hand. It shares its parent's length with its siblings. */
export function ControlButton({
  label,
  icon: Icon,
  tone,
  isLarge,
  children,
  ...props
}: ControlButtonProps): ReactNode {
  const color = tone ? 'onFill' : 'text';
  const backgroundColor = INSTRUMENT_COLORS[tone ?? 'surface'];
  const borderColor = INSTRUMENT_COLORS[tone ?? 'border'];
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, { backgroundColor, borderColor }]}
      {...props}
    >
      {children}
      <Icon size={isLarge ? 40 : 26} color={INSTRUMENT_COLORS[color]} />
      <InstrumentText
        variant={isLarge ? 'figure' : 'captionBold'}
        color={color}
        numberOfLines={2}
        style={[styles.label, !isLarge && styles.smallLabel]}
      >
        {label}
      </InstrumentText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    borderWidth: 2,
    borderRadius: RADIUS.l,
    overflow: 'hidden',
  },
  label: { paddingHorizontal: 3, textAlign: 'center', userSelect: 'none' },
  smallLabel: { lineHeight: 15 },
});
