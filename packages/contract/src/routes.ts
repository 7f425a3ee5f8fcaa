import { accountRoutes } from './accounts';
import { flightRoutes } from './flights';
import { mapRoutes } from './maps';
import { replayRoutes } from './replay';
import { followLinkRoutes } from './followLinks';
import { liveRoutes } from './live';
import { pushRoutes } from './push';
import { safetyRoutes } from './safety';
import { createWriteRoutes, entityTypes, syncRoutes } from './sync';

const profileWriteRoutes = createWriteRoutes(entityTypes.profiles);
const settingsWriteRoutes = createWriteRoutes(entityTypes.settings);
const flightWriteRoutes = createWriteRoutes(entityTypes.flights);

/** Every endpoint of the server. */
export const routes = {
  ...accountRoutes,
  ...flightRoutes,
  ...mapRoutes,
  ...replayRoutes,
  ...followLinkRoutes,
  ...liveRoutes,
  ...pushRoutes,
  ...safetyRoutes,
  ...syncRoutes,
  putProfile: profileWriteRoutes.put,
  patchProfile: profileWriteRoutes.patch,
  putSettings: settingsWriteRoutes.put,
  patchSettings: settingsWriteRoutes.patch,
  putFlight: flightWriteRoutes.put,
  patchFlight: flightWriteRoutes.patch,
  deleteFlight: flightWriteRoutes.delete,
};
