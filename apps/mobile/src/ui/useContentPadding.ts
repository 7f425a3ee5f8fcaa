import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import type { ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from './theme';

/** The margins of scrolling content. Inside a tab, the tab bar already covers the bottom inset. */
export function useContentPadding(): ViewStyle {
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  return {
    paddingTop: SPACING.m,
    paddingLeft: SPACING.l + insets.left,
    paddingRight: SPACING.l + insets.right,
    paddingBottom: SPACING.xl + (hasTabBar ? 0 : insets.bottom),
  };
}
