import { accountRoutes } from './accounts';
import { airspaceRoutes } from './airspace';
import { competitionRoutes } from './competitions';
import { deletionRoutes } from './deletion';
import { exportRoutes } from './export';
import { flightRoutes } from './flights';
import { mapRoutes } from './maps';
import { operationRoutes } from './operations';
import { pilotRoutes } from './pilots';
import { planRoutes } from './plans';
import { replayRoutes } from './replay';
import { followLinkRoutes } from './followLinks';
import { liveRoutes } from './live';
import { pushRoutes } from './push';
import { safetyRoutes } from './safety';
import { forecastRoutes } from './forecast';
import { siteRoutes } from './sites';
import { trackerRoutes } from './trackers';
import { createWriteRoutes, entityTypes, syncRoutes } from './sync';
import { terrainRoutes } from './terrain';
import { mapCoverageRoutes } from './mapCoverage';

const profileWriteRoutes = createWriteRoutes(entityTypes.profiles);
const settingsWriteRoutes = createWriteRoutes(entityTypes.settings);
const flightWriteRoutes = createWriteRoutes(entityTypes.flights);
const equipmentWriteRoutes = createWriteRoutes(entityTypes.equipment);
const planWriteRoutes = createWriteRoutes(entityTypes.plans);

/** Every endpoint of the server. */
export const routes = {
  ...accountRoutes,
  ...airspaceRoutes,
  ...terrainRoutes,
  ...mapCoverageRoutes,
  ...competitionRoutes,
  ...deletionRoutes,
  ...pilotRoutes,
  ...exportRoutes,
  ...flightRoutes,
  ...mapRoutes,
  ...operationRoutes,
  ...planRoutes,
  ...replayRoutes,
  ...followLinkRoutes,
  ...liveRoutes,
  ...pushRoutes,
  ...safetyRoutes,
  ...siteRoutes,
  ...trackerRoutes,
  ...forecastRoutes,
  ...syncRoutes,
  putProfile: profileWriteRoutes.put,
  patchProfile: profileWriteRoutes.patch,
  putSettings: settingsWriteRoutes.put,
  patchSettings: settingsWriteRoutes.patch,
  putFlight: flightWriteRoutes.put,
  patchFlight: flightWriteRoutes.patch,
  deleteFlight: flightWriteRoutes.delete,
  putEquipment: equipmentWriteRoutes.put,
  patchEquipment: equipmentWriteRoutes.patch,
  deleteEquipment: equipmentWriteRoutes.delete,
  putPlan: planWriteRoutes.put,
  patchPlan: planWriteRoutes.patch,
  deletePlan: planWriteRoutes.delete,
};
