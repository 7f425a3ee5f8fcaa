import { AirspaceScreen } from './AirspaceScreen';

export const airspaceScreens = {
  Airspace: { screen: AirspaceScreen, options: { title: 'Airspace' } },
};
