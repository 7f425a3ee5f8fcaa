import {
  entityTypes,
  type Profile,
  type ProfileFields,
  type Settings,
  type SettingsFields,
} from '@flight-logger/contract';
import { normalizeSearchText } from '@flight-logger/core';
import { eq, inArray } from 'drizzle-orm';

import { updateScoresForWingClass } from '../competitions/scores';
import { refreshLiveAccess, refreshLiveViews } from '../live/refresh';
import type { EntityRepository } from '../sync/repository';
import { profiles, settings } from './tables';

export const profileRepository: EntityRepository<Profile, ProfileFields> = {
  entityType: entityTypes.profiles,

  findByIds: (database, ids) => database.select().from(profiles).where(inArray(profiles.id, ids)),

  async update(transaction, { id }, changes) {
    const searchName = changes.displayName && normalizeSearchText(changes.displayName);
    await transaction
      .update(profiles)
      .set({ ...changes, searchName })
      .where(eq(profiles.id, id));
    if (changes.wingClass) {
      await updateScoresForWingClass(transaction, id);
    }
    await refreshLiveViews(transaction, id);
  },
};

export const settingsRepository: EntityRepository<Settings, SettingsFields> = {
  entityType: entityTypes.settings,

  findByIds: (database, ids) => database.select().from(settings).where(inArray(settings.id, ids)),

  async update(transaction, { id }, changes) {
    await transaction.update(settings).set(changes).where(eq(settings.id, id));
    if (changes.liveShare) {
      await refreshLiveAccess(transaction, [id]);
    }
  },
};
