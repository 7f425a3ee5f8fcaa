import type { ReactNode } from 'react';
import { Button, Modal, StyleSheet, Text, View } from 'react-native';
import { createStore, useStore } from 'zustand';

import type { Dialog, Dialogs } from '../../apps/mobile/src/services/system';

interface OpenDialog extends Omit<Dialog<unknown>, 'buttons'> {
  buttons: { label: string; onPress(): void }[];
}

/** Replaces the native alert with views that tests and the preview can press. */
export class FakeDialogs implements Dialogs {
  readonly store = createStore<{ dialog?: OpenDialog }>(() => ({}));

  showDialog<Choice>(dialog: Dialog<Choice>): Promise<Choice> {
    return new Promise((resolve) => {
      const buttons = dialog.buttons.map(({ label, choice }) => ({
        label,
        onPress: () => {
          this.store.setState({ dialog: undefined });
          resolve(choice);
        },
      }));
      this.store.setState({ dialog: { ...dialog, buttons } });
    });
  }
}

export function FakeDialogHost({ dialogs }: { dialogs: FakeDialogs }): ReactNode {
  const { dialog } = useStore(dialogs.store);
  if (!dialog) {
    return null;
  }
  return (
    <Modal transparent aria-modal>
      <View style={styles.backdrop}>
        <View style={styles.dialog}>
          <Text style={styles.title}>{dialog.title}</Text>
          <Text>{dialog.message}</Text>
          {dialog.buttons.map(({ label, onPress }) => (
            <Button key={label} title={label} accessibilityLabel={label} onPress={onPress} />
          ))}
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: 'center', padding: 32, backgroundColor: '#0008' },
  dialog: { gap: 12, padding: 20, borderRadius: 16, backgroundColor: 'white' },
  title: { fontSize: 17, fontWeight: '700' },
});
