import { routes } from '@flight-logger/contract';

import type { ServerContext, ServerFeature } from '../../context';
import { handlePatch } from '../sync/writeHandlers';
import { profileRepository, settingsRepository } from './repository';

export function createProfileFeature(context: ServerContext): ServerFeature {
  return {
    // Both records exist from the first sign-in, so a PUT only ever merges.
    routes: [
      handlePatch(context, routes.putProfile, profileRepository),
      handlePatch(context, routes.putSettings, settingsRepository),
      handlePatch(context, routes.patchProfile, profileRepository),
      handlePatch(context, routes.patchSettings, settingsRepository),
    ],
  };
}
