import { setStringAsync } from 'expo-clipboard';
import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';
import { shareAsync } from 'expo-sharing';
import { Alert, Linking, Share } from 'react-native';

import type { Dialogs, System } from '../services/system';
import { getFile } from './fileStore';

const HAPTICS = {
  selection: selectionAsync,
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
};

export const system: System = {
  shareFile: (path, mimeType) => shareAsync(getFile(path).uri, { mimeType }),
  async shareText(message) {
    await Share.share({ message });
  },
  async copyText(text) {
    await setStringAsync(text);
  },
  openUrl: (url) => Linking.openURL(url),
  openSettings: () => Linking.openSettings(),
  playHaptic: (kind) => void HAPTICS[kind](),
};

export const dialogs: Dialogs = {
  showDialog: ({ title, message, buttons }) =>
    new Promise((resolve) => {
      const alertButtons = buttons.map(({ label, style, choice }) => ({
        text: label,
        style,
        onPress: () => resolve(choice),
      }));
      Alert.alert(title, message, alertButtons, {
        cancelable: true,
        onDismiss: () => resolve(undefined),
      });
    }),
};
