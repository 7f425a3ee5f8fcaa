import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { useServices } from '../../RuntimeContext';
import { Text } from '../../ui/Text';
import { LIGHT_THEME, MIN_TOUCH_SIZE, PRESSED_OPACITY, SPACING } from '../../ui/theme';
import { fetchAttributions } from './mapInfo';

const OFFLINE_ATTRIBUTION = '© OpenStreetMap contributors. Go online to see the other sources.';

/** The attribution and the notice about missing tiles, over the bottom edge of a map. */
export function MapFooter({ isDegraded }: { isDegraded: boolean }): ReactNode {
  const services = useServices();

  async function showAttributions(): Promise<void> {
    const attributions = await fetchAttributions(services);
    await services.dialogs.showDialog({
      title: 'Map data',
      message: attributions?.join('\n\n') ?? OFFLINE_ATTRIBUTION,
      buttons: [{ label: 'Close', choice: undefined, style: 'cancel' }],
    });
  }

  return (
    <View style={styles.footer}>
      {isDegraded && (
        <Text variant="captionBold" maxFontSizeMultiplier={1.3} style={styles.notice}>
          Map unavailable: saved areas only
        </Text>
      )}
      <Pressable
        role="button"
        aria-label="Map data sources"
        onPress={() => void showAttributions()}
        style={({ pressed }) => [styles.button, pressed && { opacity: PRESSED_OPACITY }]}
      >
        <Text variant="caption" maxFontSizeMultiplier={1.3} style={styles.attribution}>
          © OpenStreetMap
        </Text>
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    position: 'absolute',
    left: SPACING.xs,
    right: SPACING.xs,
    bottom: SPACING.xs,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: SPACING.xs,
    pointerEvents: 'box-none',
  },
  notice: {
    flexShrink: 1,
    paddingHorizontal: SPACING.xs,
    borderRadius: SPACING.xs,
    fontSize: 11,
    color: LIGHT_THEME.colors.warning,
    backgroundColor: LIGHT_THEME.colors.warningSoft,
  },
  button: { minHeight: MIN_TOUCH_SIZE, marginLeft: 'auto', justifyContent: 'flex-end' },
  attribution: {
    paddingHorizontal: SPACING.xs,
    borderRadius: SPACING.xs,
    fontSize: 10,
    color: LIGHT_THEME.colors.text,
    backgroundColor: '#ffffffb3',
  },
});
