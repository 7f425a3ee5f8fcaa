import type { ServerContext, ServerFeature } from '../context';
import { createAccountsFeature } from './accounts/routes';
import { createFlightsFeature } from './flights/routes';
import { flightRepository } from './flights/repository';
import { createMapsFeature } from './maps/routes';
import { createReplayFeature } from './replay/routes';
import { createFollowLinksFeature } from './followLinks/routes';
import { createLiveFeature } from './live/routes';
import { createPushFeature } from './push/routes';
import { createSafetyFeature } from './safety/routes';
import { createProfileFeature } from './profile/routes';
import { profileRepository, settingsRepository } from './profile/repository';
import { createSyncFeature } from './sync/routes';

export function createFeatures(context: ServerContext): ServerFeature[] {
  return [
    // Routes are matched in this order, and positions are most of the requests.
    createLiveFeature(context),
    createSafetyFeature(context),
    createPushFeature(context),
    createFollowLinksFeature(context),
    createAccountsFeature(context),
    createFlightsFeature(context),
    createMapsFeature(context),
    createReplayFeature(context),
    createProfileFeature(context),
    createSyncFeature(context, [flightRepository, profileRepository, settingsRepository]),
  ];
}
