import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useConfirm } from './useConfirm';

/**
 * Asks before a screen with unsaved changes closes. Returns a function that turns the guard off;
 * call it after saving and before leaving.
 */
export function useDiscardGuard(hasUnsavedChanges: boolean): () => void {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isEnabled = useRef(true);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const question = {
      title: 'Discard your changes?',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
    };
    if (!isEnabled.current || (await confirm(question))) {
      navigation.dispatch(data.action);
    }
  });

  return () => {
    isEnabled.current = false;
  };
}
