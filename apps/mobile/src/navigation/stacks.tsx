import { createStaticNavigation, type StaticParamList } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';

import { accountScreens } from '../features/accounts/screens';
import { competitionScreens } from '../features/competitions/screens';
import { deletionScreens } from '../features/deletion/screens';
import { pilotScreens } from '../features/pilots/screens';
import { bluetoothVarioScreens } from '../features/bluetoothVario/screens';
import { equipmentScreens } from '../features/equipment/screens';
import { flightComputerScreens } from '../features/flightComputer/screens';
import { flightScreens } from '../features/flights/screens';
import { exportScreens } from '../features/export/screens';
import { importScreens } from '../features/import/screens';
import { planScreens } from '../features/plans/screens';
import { liveScreens } from '../features/live/screens';
import { logbookScreens } from '../features/logbook/screens';
import { profileScreens } from '../features/profile/screens';
import { siteScreens } from '../features/sites/screens';
import { AirspaceWarningBar } from '../features/airspace/AirspaceWarningBar';
import { airspaceScreens } from '../features/airspace/screens';
import { offlineAreaScreens } from '../features/offlineAreas/screens';
import { RecordingBar } from '../features/recording/RecordingBar';
import { recordingScreens } from '../features/recording/screens';
import { replayScreens } from '../features/replay/screens';
import { settingsScreens } from '../features/settings/screens';
import { syncScreens } from '../features/sync/screens';
import { trackerScreens } from '../features/trackers/screens';
import { ErrorBoundary } from '../ui/ErrorBoundary';
import { Tabs } from './Tabs';

const SCREEN_OPTIONS: NativeStackNavigationOptions = {
  headerBackButtonDisplayMode: 'minimal',
  headerShadowVisible: false,
  orientation: 'portrait',
};

const SignedOutStack = createNativeStackNavigator({
  screenOptions: SCREEN_OPTIONS,
  screens: accountScreens,
});

const SignedInStack = createNativeStackNavigator({
  screenOptions: SCREEN_OPTIONS,
  // The tabs and the flight computer, which have no header, place these bars themselves. A sheet
  // has none, because iOS would open the flight computer as a second sheet.
  screenLayout: ({ options, children }) => (
    <>
      {options.headerShown !== false && options.presentation !== 'modal' && (
        <>
          <AirspaceWarningBar />
          <RecordingBar />
        </>
      )}
      <ErrorBoundary>{children}</ErrorBoundary>
    </>
  ),
  screens: {
    Tabs: { screen: Tabs, options: { headerShown: false, title: 'Back' } },
    // An expired session is renewed here, without leaving the pilot's data or a recording.
    ...accountScreens,
    ...flightScreens,
    ...flightComputerScreens,
    ...recordingScreens,
    ...exportScreens,
    ...importScreens,
    ...planScreens,
    ...profileScreens,
    ...pilotScreens,
    ...liveScreens,
    ...competitionScreens,
    ...deletionScreens,
    ...siteScreens,
    ...airspaceScreens,
    ...offlineAreaScreens,
    ...equipmentScreens,
    ...bluetoothVarioScreens,
    ...logbookScreens,
    ...settingsScreens,
    ...replayScreens,
    ...syncScreens,
    ...trackerScreens,
  },
});

export const SignedOutNavigation = createStaticNavigation(SignedOutStack);
export const SignedInNavigation = createStaticNavigation(SignedInStack);

/* eslint-disable @typescript-eslint/no-namespace, @typescript-eslint/no-empty-object-type --
   React Navigation types useNavigation through this global interface. */
declare global {
  namespace ReactNavigation {
    interface RootParamList extends StaticParamList<typeof SignedInStack> {}
  }
}
