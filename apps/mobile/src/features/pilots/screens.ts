import { FindPilotsScreen } from './FindPilotsScreen';
import { PilotScreen } from './PilotScreen';

export const pilotScreens = {
  Pilot: { screen: PilotScreen, options: { title: 'Pilot' } },
  FindPilots: { screen: FindPilotsScreen, options: { title: 'Find pilots' } },
};
