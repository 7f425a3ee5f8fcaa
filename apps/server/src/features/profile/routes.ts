import { routes } from '@flight-logger/contract';

import type { ServerContext, ServerFeature } from '../../context';
import { handlePatch } from '../sync/writeHandlers';
import { profileRepository, settingsRepository } from './repository';

export function createProfileFeature(context: ServerContext): ServerFeature {
  return {
    routes: [
      handlePatch(context, routes.patchProfile, profileRepository),
      handlePatch(context, routes.patchSettings, settingsRepository),
    ],
  };
}
