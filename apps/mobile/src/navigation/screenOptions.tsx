import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import X from 'lucide-react-native/icons/x';
import { useLayoutEffect, type ReactNode } from 'react';

import { IconButton } from '../ui/Button';

function CloseButton(): ReactNode {
  const navigation = useNavigation();
  return <IconButton icon={X} accessibilityLabel="Close" onPress={navigation.goBack} />;
}

/** The options of a form that opens as a sheet. */
export function createSheetOptions(title: string): NativeStackNavigationOptions {
  return { title, presentation: 'modal', headerLeft: () => <CloseButton /> };
}

/** Sets the header of the enclosing stack screen, for a title or buttons that depend on its data. */
export function ScreenHeader(options: NativeStackNavigationOptions): null {
  const navigation = useNavigation();
  useLayoutEffect(() => navigation.setOptions(options), [navigation, options]);
  return null;
}
