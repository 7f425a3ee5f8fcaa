import { Flight3dScreen } from './Flight3dScreen';
import { FlightMapScreen } from './FlightMapScreen';
import { ReplayScreen } from './ReplayScreen';

// iOS would otherwise read a drag across the map or the scrubber as the gesture for going back.
const MAP_OPTIONS = { fullScreenGestureEnabled: false };

export const replayScreens = {
  FlightMap: { screen: FlightMapScreen, options: { ...MAP_OPTIONS, title: 'Map' } },
  Flight3d: { screen: Flight3dScreen, options: { ...MAP_OPTIONS, title: '3D view' } },
  Replay: { screen: ReplayScreen, options: { ...MAP_OPTIONS, title: 'Replay' } },
};
