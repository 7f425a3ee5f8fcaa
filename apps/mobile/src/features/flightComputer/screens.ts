import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';

import { FlightComputerScreen } from './FlightComputerScreen';

const OPTIONS: NativeStackNavigationOptions = {
  title: 'Record',
  headerShown: false,
  orientation: 'default',
  // A sleeve at the screen's edge would swipe the instruments away.
  gestureEnabled: false,
};

export const flightComputerScreens = {
  FlightComputer: { screen: FlightComputerScreen, options: OPTIONS },
};
