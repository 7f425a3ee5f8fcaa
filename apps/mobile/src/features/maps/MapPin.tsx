import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../ui/Text';
import { useTheme, type ColorName } from '../../ui/theme';

const LABELLED_SIZE_PT = 30;
const DOT_SIZE_PT = 18;

interface MapPinProps {
  accessibilityLabel: string;
  /** One or two characters: a number or initials. */
  label?: string;
  color?: ColorName;
}

/** The round element of a MapMarker. */
export function MapPin({ accessibilityLabel, label, color = 'accent' }: MapPinProps): ReactNode {
  const { colors } = useTheme();
  const size = label ? LABELLED_SIZE_PT : DOT_SIZE_PT;
  return (
    <View
      accessible
      role="img"
      aria-label={accessibilityLabel}
      style={[
        styles.pin,
        { width: size, height: size, backgroundColor: colors[color], borderColor: colors.onFill },
      ]}
    >
      {label ? (
        <Text variant="captionBold" color="onFill" allowFontScaling={false}>
          {label}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  pin: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: LABELLED_SIZE_PT / 2,
    borderWidth: 2,
  },
});
