import { matchGliderName } from '@flight-logger/core';

import type { RuntimeServices } from '../../../services';
import type { PilotData } from '../../../sync/pilotData';
import { addEquipment, suggestWing } from '../../equipment/equipment';
import type { BatchTrack } from './batch';

const MAX_CHOICE_COUNT = 40;

export interface WingChoice {
  gliderName: string;
  fileCount: number;
  /** The id of a wing named gliderName, which is added only if a flight gets it. */
  newWingId: string;
  /** An existing wing's id, the newWingId of any choice, or null for no wing. */
  wingId: string | null;
}

/** Returns the choices whose new wing is selected for at least one glider name. */
export function selectNewWingChoices(choices: WingChoice[]): WingChoice[] {
  return choices.filter(({ newWingId }) => choices.some(({ wingId }) => wingId === newWingId));
}

function findNewWingId(choices: WingChoice[], gliderName: string): string | undefined {
  const newWings = selectNewWingChoices(choices).map((choice) => ({
    id: choice.newWingId,
    make: '',
    model: choice.gliderName,
    retired: false,
  }));
  return matchGliderName(newWings, gliderName)?.id;
}

/** Returns a suggested choice for each of the most frequent glider names. */
export function suggestWingChoices(
  { crypto }: Pick<RuntimeServices, 'crypto'>,
  data: PilotData,
  tracks: BatchTrack[],
): WingChoice[] {
  const fileCountByName = new Map<string, number>();
  for (const { gliderName } of tracks) {
    fileCountByName.set(gliderName, (fileCountByName.get(gliderName) ?? 0) + 1);
  }
  const mostFrequentNames = [...fileCountByName]
    .sort(([, firstCount], [, secondCount]) => secondCount - firstCount)
    .slice(0, MAX_CHOICE_COUNT);

  const choices: WingChoice[] = [];
  for (const [gliderName, fileCount] of mostFrequentNames) {
    const newWingId = crypto.createId();
    const wingId =
      suggestWing(data, gliderName)?.id ?? findNewWingId(choices, gliderName) ?? newWingId;
    choices.push({ gliderName, fileCount, newWingId, wingId: gliderName ? wingId : null });
  }
  return choices;
}

/** Returns the id of the wing chosen for gliderName, after adding the wing if it is new. */
export function resolveWingId(
  services: RuntimeServices,
  data: PilotData,
  choices: WingChoice[],
  gliderName: string,
): string | null {
  const wingId = choices.find((choice) => choice.gliderName === gliderName)?.wingId ?? null;
  const newWing = choices.find(({ newWingId }) => newWingId === wingId);
  if (newWing && !data.equipment.get(newWing.newWingId)) {
    addEquipment(services, data, { kind: 'wing', model: newWing.gliderName }, newWing.newWingId);
  }
  return wingId;
}
