import type { FormattedQuantity } from '@flight-logger/core';
import { useState, type ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View,
  type LayoutRectangle,
} from 'react-native';

import type { Action } from '../../ui/Notice';
import { INSTRUMENT_COLORS, SPACING, type Tone } from '../../ui/theme';
import { InstrumentText } from './InstrumentText';

export const BORDER_WIDTH = 1.5;
export const MIN_ROW_HEIGHT = 44;
const HOLD_DURATION_MS = 800;
const SMALL_SCREEN_WIDTH = 375;
const MIN_FONT_SIZE = 13;
// Widths as a share of the font size, with a margin for the widest system font.
const DIGIT_WIDTH = 0.68;
const PUNCTUATION_WIDTH = 0.32;
// Sizing every value for at least this width keeps the digits still as it changes.
const MIN_VALUE_WIDTH = 3 * DIGIT_WIDTH + PUNCTUATION_WIDTH;
const LINE_HEIGHT = 1.15;

type Size = Pick<LayoutRectangle, 'width' | 'height'>;

function getFontSize(value: string, { width, height }: Size): number {
  const digitCount = value.replace(/[.: ]/g, '').length;
  const valueWidth = digitCount * DIGIT_WIDTH + (value.length - digitCount) * PUNCTUATION_WIDTH;
  const fontSize = Math.min(height / LINE_HEIGHT, width / Math.max(valueWidth, MIN_VALUE_WIDTH));
  return Math.max(MIN_FONT_SIZE, Math.floor(fontSize));
}

interface TileProps {
  label: string;
  quantity: FormattedQuantity;
  note?: string;
  tone?: Tone;
  /** Drawn to the left of the value. */
  icon?: ReactNode;
  /** Its share of the row's width. */
  weight?: number;
  /** A tap does nothing, because sleeves and risers brush the screen. */
  holdAction: Action;
}

/** One value, in the largest digits that fit. */
export function Tile({
  label,
  quantity,
  note,
  tone,
  icon,
  weight = 1,
  holdAction,
}: TileProps): ReactNode {
  const [size, setSize] = useState<Size>({ width: 100, height: 32 });
  // At a glance, a thousands separator looks like a decimal point.
  const value = quantity.value.replaceAll(',', '');
  const fontSize = getFontSize(value, size);
  const { width, height } = useWindowDimensions();
  const headerStyle = { fontSize: Math.min(width, height) < SMALL_SCREEN_WIDTH ? 11 : 13 };
  const color = tone ? 'onFill' : 'text';
  return (
    <Pressable
      accessible
      accessibilityActions={[{ name: 'longpress', label: holdAction.label }]}
      onAccessibilityAction={() => holdAction.onPress()}
      delayLongPress={HOLD_DURATION_MS}
      onLongPress={() => holdAction.onPress()}
      aria-label={`${label}: ${quantity.text}`}
      style={[styles.tile, { flex: weight, backgroundColor: INSTRUMENT_COLORS[tone ?? 'surface'] }]}
    >
      <View style={styles.header}>
        <InstrumentText color={color} numberOfLines={1} style={[styles.label, headerStyle]}>
          {note ? `${label} · ${note}` : label}
        </InstrumentText>
        <InstrumentText color={color} style={[styles.unit, headerStyle]}>
          {quantity.unit}
        </InstrumentText>
      </View>
      <View style={styles.body}>
        {icon}
        <View style={styles.valueBox} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
          <InstrumentText
            color={color}
            allowFontScaling={false}
            numberOfLines={1}
            style={[styles.value, { fontSize, lineHeight: fontSize * LINE_HEIGHT }]}
          >
            {value}
          </InstrumentText>
        </View>
      </View>
    </Pressable>
  );
}

/** Tiles side by side. Rows share the screen's height in proportion to their weight. */
export function TileRow({
  weight = 1,
  children,
}: {
  weight?: number;
  children: ReactNode;
}): ReactNode {
  return (
    <View style={[styles.row, { flex: weight, minHeight: weight * MIN_ROW_HEIGHT }]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: BORDER_WIDTH,
    paddingVertical: BORDER_WIDTH,
    // Adjacent rows share one border.
    marginTop: -BORDER_WIDTH,
    backgroundColor: INSTRUMENT_COLORS.border,
  },
  tile: { paddingHorizontal: SPACING.xs, paddingTop: 2, overflow: 'hidden' },
  header: { flexDirection: 'row', gap: 2 },
  label: { flex: 1 },
  unit: { fontWeight: '400' },
  body: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  valueBox: { flex: 1, alignSelf: 'stretch', justifyContent: 'center' },
  // Out of the flow, so that the font size cannot change the box that it is computed from, and
  // wider than the box, so that an ellipsis never replaces a digit.
  value: {
    position: 'absolute',
    width: 1000,
    maxWidth: 1000,
    fontWeight: '800',
    letterSpacing: -1,
    includeFontPadding: false,
  },
});
