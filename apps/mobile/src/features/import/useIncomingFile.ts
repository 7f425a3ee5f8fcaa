import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../../RuntimeContext';

/**
 * Opens the import screen when another app opens a file with this one. Call it from a screen that
 * stays mounted while a pilot is signed in; until then the file waits.
 */
export function useIncomingFile(): void {
  const navigation = useNavigation();
  const { file } = useStore(useServices().externalFiles.incoming);
  useEffect(() => {
    if (file) {
      // A new screen leaves an import that is already open undisturbed.
      navigation.dispatch(StackActions.push('Import'));
    }
  }, [file, navigation]);
}
