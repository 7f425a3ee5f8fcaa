import { equipmentFieldsSchema } from '@flight-logger/contract';

import type { RuntimeServices } from '../../../services';
import type { PilotData } from '../../../sync/pilotData';
import { addEquipment, getEquipmentName, suggestWing } from '../../equipment/equipment';
import type { BatchTrack } from './batch';

export const NEW_WING = 'new';
const MAX_CHOICE_COUNT = 40;

export interface WingChoice {
  gliderName: string;
  fileCount: number;
  /** A wing's id, NEW_WING, or null for no wing. */
  wingId: string | null;
}

/** Returns a suggested choice for each of the most frequent glider names. */
export function suggestWingChoices(data: PilotData, tracks: BatchTrack[]): WingChoice[] {
  const fileCountByName = new Map<string, number>();
  for (const { gliderName } of tracks) {
    fileCountByName.set(gliderName, (fileCountByName.get(gliderName) ?? 0) + 1);
  }
  return [...fileCountByName]
    .sort(([, firstCount], [, secondCount]) => secondCount - firstCount)
    .slice(0, MAX_CHOICE_COUNT)
    .map(([gliderName, fileCount]) => ({
      gliderName,
      fileCount,
      wingId: gliderName ? (suggestWing(data, gliderName)?.id ?? NEW_WING) : null,
    }));
}

/** Returns the id of the chosen wing. A new wing is added for its first flight, and found after that. */
export function resolveWingId(
  services: RuntimeServices,
  data: PilotData,
  choice: WingChoice | undefined,
): string | null {
  if (choice?.wingId !== NEW_WING) {
    return choice?.wingId ?? null;
  }
  const model = equipmentFieldsSchema.shape.model.safeParse(choice.gliderName).data;
  if (!model) {
    return null;
  }
  const wing = data.equipment
    .getAll()
    .find((item) => item.kind === 'wing' && getEquipmentName(item) === model);
  return (wing ?? addEquipment(services, data, { kind: 'wing', model })).id;
}
