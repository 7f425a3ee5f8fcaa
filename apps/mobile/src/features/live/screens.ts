import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';

import { createSheetOptions } from '../../navigation/screenOptions';
import { FollowLinksScreen } from '../followLinks/FollowLinksScreen';
import { RetrieveScreen } from '../safety/RetrieveScreen';
import { SosScreen } from '../safety/SosScreen';
import { LivePilotScreen } from './LivePilotScreen';
import { LiveSharingScreen } from './LiveSharingScreen';

// A notification must open its screen above any open sheet, which on iOS only a sheet does.
// Panning the map or holding SOS must not drag that sheet away.
function createAlertOptions(title: string): NativeStackNavigationOptions {
  return { ...createSheetOptions(title), presentation: 'fullScreenModal' };
}

export const liveScreens = {
  LiveSharing: { screen: LiveSharingScreen, options: { title: 'Live sharing' } },
  FollowLinks: { screen: FollowLinksScreen, options: { title: 'Follow links' } },
  LivePilot: { screen: LivePilotScreen, options: createAlertOptions('Live') },
  Retrieve: { screen: RetrieveScreen, options: createAlertOptions('After landing') },
  Sos: { screen: SosScreen, options: createAlertOptions('SOS') },
};
