import type { ServerContext, ServerFeature } from '../context';
import { createAccountsFeature } from './accounts/routes';
import { createAirspaceFeature } from './airspace/routes';
import { createCompetitionsFeature } from './competitions/routes';
import { createDeletionFeature } from './deletion/routes';
import { createPilotsFeature } from './pilots/routes';
import { createExportFeature } from './export/routes';
import { equipmentRepository } from './equipment/repository';
import { createEquipmentFeature } from './equipment/routes';
import { createFlightsFeature } from './flights/routes';
import { flightRepository } from './flights/repository';
import { createMapsFeature } from './maps/routes';
import { createOperationsFeature } from './operations/routes';
import { planRepository } from './plans/repository';
import { createPlansFeature } from './plans/routes';
import { createReplayFeature } from './replay/routes';
import { createFollowLinksFeature } from './followLinks/routes';
import { createLiveFeature } from './live/routes';
import { createPushFeature } from './push/routes';
import { createSafetyFeature } from './safety/routes';
import { createForecastFeature } from './forecast/routes';
import { createSitesFeature } from './sites/routes';
import { createProfileFeature } from './profile/routes';
import { profileRepository, settingsRepository } from './profile/repository';
import { createSyncFeature } from './sync/routes';
import { createTrackersFeature } from './trackers/routes';
import { createTerrainFeature } from './terrain/routes';
import { createMapCoverageFeature } from './mapCoverage/routes';

export function createFeatures(context: ServerContext): ServerFeature[] {
  return [
    // Routes are matched in this order, and positions are most of the requests.
    createLiveFeature(context),
    createSafetyFeature(context),
    createTrackersFeature(context),
    createPushFeature(context),
    createFollowLinksFeature(context),
    createAccountsFeature(context),
    createCompetitionsFeature(context),
    createDeletionFeature(context),
    createPilotsFeature(context),
    createExportFeature(context),
    createFlightsFeature(context),
    createEquipmentFeature(context),
    createMapsFeature(context),
    createAirspaceFeature(context),
    createTerrainFeature(context),
    createMapCoverageFeature(context),
    createOperationsFeature(context),
    createPlansFeature(context),
    createReplayFeature(context),
    createProfileFeature(context),
    createSitesFeature(context),
    createForecastFeature(context),
    createSyncFeature(context, [
      equipmentRepository,
      flightRepository,
      planRepository,
      profileRepository,
      settingsRepository,
    ]),
  ];
}
