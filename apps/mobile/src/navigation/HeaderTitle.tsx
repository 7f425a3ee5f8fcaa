import type { ReactNode } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Caption, Text } from '../ui/Text';

// A native header does not limit the width of a custom title, which would run under its buttons.
const BUTTONS_WIDTH_PT = 170;
const MAX_FONT_SCALE = 1.1;

/** A two-line headerTitle for a header with a back button and up to two icon buttons. */
export function HeaderTitle({ title, subtitle }: { title: string; subtitle: string }): ReactNode {
  const maxWidth = useWindowDimensions().width - BUTTONS_WIDTH_PT;
  return (
    <View style={[styles.title, { maxWidth }]}>
      <Text role="heading" variant="label" numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {title}
      </Text>
      <Caption numberOfLines={1} adjustsFontSizeToFit maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {subtitle}
      </Caption>
    </View>
  );
}

const styles = StyleSheet.create({
  title: { alignItems: Platform.OS === 'ios' ? 'center' : 'flex-start' },
});
