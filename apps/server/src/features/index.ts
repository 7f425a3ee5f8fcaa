import type { ServerContext, ServerFeature } from '../context';
import { createAccountsFeature } from './accounts/routes';
import { createFlightsFeature } from './flights/routes';
import { flightRepository } from './flights/repository';
import { createProfileFeature } from './profile/routes';
import { profileRepository, settingsRepository } from './profile/repository';
import { createSyncFeature } from './sync/routes';

export function createFeatures(context: ServerContext): ServerFeature[] {
  return [
    createAccountsFeature(context),
    createFlightsFeature(context),
    createProfileFeature(context),
    createSyncFeature(context, [flightRepository, profileRepository, settingsRepository]),
  ];
}
