import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../RuntimeContext';
import { Text } from '../../ui/Text';
import { LIGHT_THEME, SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { fetchAttributions } from './mapInfo';

const OFFLINE_ATTRIBUTION = '© OpenStreetMap contributors. Go online to see the other sources.';

/** The attribution and a notice about missing tiles, over the bottom edge of a map. */
export function MapFooter({ notice }: { notice?: string }): ReactNode {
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
      {notice !== undefined && (
        <Text variant="captionBold" maxFontSizeMultiplier={1.3} style={styles.notice}>
          {notice}
        </Text>
      )}
      <Touchable
        aria-label="Map data sources"
        onPress={() => void showAttributions()}
        style={styles.button}
      >
        <Text variant="caption" maxFontSizeMultiplier={1.3} style={styles.attribution}>
          © OpenStreetMap
        </Text>
      </Touchable>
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
  button: { marginLeft: 'auto', justifyContent: 'flex-end' },
  attribution: {
    paddingHorizontal: SPACING.xs,
    borderRadius: SPACING.xs,
    fontSize: 10,
    color: LIGHT_THEME.colors.text,
    backgroundColor: '#ffffffb3',
  },
});
