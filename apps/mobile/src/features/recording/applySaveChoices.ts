import type { FlightFields } from '@flight-logger/contract';

import type { Account } from '../../account';
import type { RuntimeServices } from '../../services';
import { saveSegment, type RecordedSegment } from './recordedFlights';

export interface SegmentChoice extends RecordedSegment {
  isSelected: boolean;
}

/** Leaves exactly the selected segments in the logbook, with changes applied. Returns their ids. */
export async function applySaveChoices(
  services: RuntimeServices,
  account: Account,
  choices: SegmentChoice[],
  changes: Partial<FlightFields>,
): Promise<string[]> {
  const { flights } = account.data;
  const savedIds = choices.flatMap(({ flightId }) => flightId ?? []);

  async function addSegment({ draft }: RecordedSegment): Promise<string> {
    // Every flight of a recording has a copy of the whole file.
    const bytes = await services.fileStore.readBytes(flights.getTrackPath(savedIds[0]));
    return saveSegment(services, account, draft, bytes);
  }

  const selectedIds: string[] = [];
  for (const choice of choices.filter(({ isSelected }) => isSelected)) {
    selectedIds.push(choice.flightId ?? (await addSegment(choice)));
  }
  selectedIds.forEach((id) => flights.update(id, changes));
  savedIds.filter((id) => !selectedIds.includes(id)).forEach((id) => flights.delete(id));
  return selectedIds;
}
