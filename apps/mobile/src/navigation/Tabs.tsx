import {
  BottomTabBar,
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import CircleUser from 'lucide-react-native/icons/circle-user';
import House from 'lucide-react-native/icons/house';
import MapIcon from 'lucide-react-native/icons/map';
import Users from 'lucide-react-native/icons/users';

import { AirspaceWarningBar } from '../features/airspace/AirspaceWarningBar';
import { HomeScreen } from '../features/home/HomeScreen';
import { ExploreScreen } from '../features/explore/ExploreScreen';
import { LogbookScreen } from '../features/logbook/LogbookScreen';
import { PilotsScreen } from '../features/pilots/PilotsScreen';
import { useFriendRequestCount } from '../features/pilots/queries';
import { ProfileScreen } from '../features/profile/ProfileScreen';
import { RecordingBar } from '../features/recording/RecordingBar';
import { SosBars } from '../features/safety/SosBars';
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
    // The bar has a fixed height, which would clip a scaled label.
    tabBarAllowFontScaling: false,
    tabBarIconStyle: { height: 24 },
    tabBarLabelStyle: { fontSize: 11, lineHeight: 14 },
  }),
  screenLayout: ({ children }) => <ErrorBoundary>{children}</ErrorBoundary>,
  tabBar: (props) => (
    <>
      <SosBars />
      <AirspaceWarningBar />
      <RecordingBar />
      <BottomTabBar {...props} />
    </>
  ),
  screens: {
    Home: { screen: HomeScreen, options: createTabOptions('Home', House) },
    Logbook: { screen: LogbookScreen, options: createTabOptions('Logbook', BookOpen) },
    Explore: { screen: ExploreScreen, options: createTabOptions('Explore', MapIcon) },
    Pilots: { screen: PilotsScreen, options: createTabOptions('Pilots', Users) },
    Profile: { screen: ProfileScreen, options: createTabOptions('Profile', CircleUser) },
  },
}).with(function BadgedTabs({ Navigator }) {
  const tabBarBadge = useFriendRequestCount() || undefined;
  return (
    <Navigator screenOptions={({ route }) => (route.name === 'Pilots' ? { tabBarBadge } : {})} />
  );
});
