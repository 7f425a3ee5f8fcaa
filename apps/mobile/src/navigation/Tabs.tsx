import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import CircleUser from 'lucide-react-native/icons/circle-user';
import House from 'lucide-react-native/icons/house';

import { HomeScreen } from '../features/home/HomeScreen';
import { LogbookScreen } from '../features/logbook/LogbookScreen';
import { ProfileScreen } from '../features/profile/ProfileScreen';
import { ErrorBoundary } from '../ui/ErrorBoundary';
import { DARK_THEME, LIGHT_THEME } from '../ui/theme';

function createTabOptions(label: string, Icon: LucideIcon): BottomTabNavigationOptions {
  return {
    tabBarAccessibilityLabel: `${label} tab`,
    tabBarIcon: ({ color }) => <Icon size={23} color={color} />,
  };
}

export const Tabs = createBottomTabNavigator({
  screenOptions: ({ theme }) => ({
    headerShown: false,
    tabBarInactiveTintColor: (theme.dark ? DARK_THEME : LIGHT_THEME).colors.textSecondary,
    tabBarIconStyle: { height: 24 },
    tabBarLabelStyle: { fontSize: 11, lineHeight: 14 },
  }),
  screenLayout: ({ children }) => <ErrorBoundary>{children}</ErrorBoundary>,
  screens: {
    Home: { screen: HomeScreen, options: createTabOptions('Home', House) },
    Logbook: { screen: LogbookScreen, options: createTabOptions('Logbook', BookOpen) },
    Profile: { screen: ProfileScreen, options: createTabOptions('Profile', CircleUser) },
  },
});
