import { accountRoutes } from './accounts';
import { flightRoutes } from './flights';
import { createWriteRoutes, entityTypes, syncRoutes } from './sync';

const flightWriteRoutes = createWriteRoutes(entityTypes.flights);

/** Every endpoint of the server. */
export const routes = {
  ...accountRoutes,
  ...flightRoutes,
  ...syncRoutes,
  patchProfile: createWriteRoutes(entityTypes.profiles).patch,
  patchSettings: createWriteRoutes(entityTypes.settings).patch,
  putFlight: flightWriteRoutes.put,
  patchFlight: flightWriteRoutes.patch,
  deleteFlight: flightWriteRoutes.delete,
};
