import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { INSTRUMENT_COLORS, RADIUS, SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { InstrumentText } from './InstrumentText';

export interface MapButton {
  label: string;
  icon: LucideIcon;
  /** Set where the icon alone is not clear. */
  caption?: string;
  onPress(): void;
}

const BUTTON_SIZE_PT = 52;

interface MapButtonsProps {
  /** Most important first. Those that do not fit are left out. */
  buttons: MapButton[];
  mapHeightPt: number;
}

/** A column of buttons along the right edge of the flight computer's map. */
export function MapButtons({ buttons, mapHeightPt }: MapButtonsProps): ReactNode {
  const visibleCount = Math.floor(mapHeightPt / (BUTTON_SIZE_PT + SPACING.s));
  return (
    <View style={styles.column}>
      {buttons.slice(0, visibleCount).map(({ label, icon: Icon, caption, onPress }) => (
        <Touchable key={label} aria-label={label} onPress={() => onPress()} style={styles.button}>
          <Icon size={caption ? 22 : 26} color={INSTRUMENT_COLORS.text} />
          {caption !== undefined && (
            <InstrumentText allowFontScaling={false} style={styles.caption}>
              {caption}
            </InstrumentText>
          )}
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { position: 'absolute', top: SPACING.xs, right: SPACING.xs, gap: SPACING.xs },
  button: {
    width: BUTTON_SIZE_PT,
    height: BUTTON_SIZE_PT,
    alignItems: 'center',
    borderWidth: 1.5,
    borderRadius: RADIUS.m,
    borderColor: INSTRUMENT_COLORS.border,
    backgroundColor: INSTRUMENT_COLORS.surface,
  },
  caption: { fontSize: 12 },
});
