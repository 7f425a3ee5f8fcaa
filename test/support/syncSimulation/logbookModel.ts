import type { Flight } from '@flight-logger/contract';

import type { TestPhone } from '../phone';

export type ModelFields = Pick<Flight, 'notes' | 'siteName' | 'visibility'>;

export interface Discrepancies {
  /** Absent from a phone, or without its exact file on the server. */
  lostFlightCount: number;
  /** On a phone although the pilot deleted it, or never saved it. */
  extraFlightCount: number;
  /** With a field that differs from the pilot's last edit. */
  staleFlightCount: number;
}

/** The logbook as it would be if the pilot had done everything on one phone. It uses no sync code. */
export class LogbookModel {
  readonly flightById = new Map<string, { fields: ModelFields; igcText: string }>();

  editFlight(id: string, changes: Partial<ModelFields>): void {
    Object.assign(this.flightById.get(id)?.fields ?? {}, changes);
  }

  async findDiscrepancies(
    phones: TestPhone[],
    downloadFile: (id: string) => Promise<string>,
  ): Promise<Discrepancies> {
    const logbooks = phones.map((phone) => phone.account.data.flights);
    const ids = new Set(logbooks.flatMap((logbook) => logbook.getAll().map(({ id }) => id)));
    const extraFlightCount = [...ids].filter((id) => !this.flightById.has(id)).length;
    let lostFlightCount = 0;
    let staleFlightCount = 0;
    for (const [id, { fields, igcText }] of this.flightById) {
      const copies = logbooks.map((logbook) => logbook.get(id));
      const isCurrent = (copy?: Flight): boolean =>
        copy?.notes === fields.notes &&
        copy.siteName === fields.siteName &&
        copy.visibility === fields.visibility;
      if (copies.includes(undefined) || (await downloadFile(id)) !== igcText) {
        lostFlightCount++;
      } else if (!copies.every(isCurrent)) {
        staleFlightCount++;
      }
    }
    return { lostFlightCount, extraFlightCount, staleFlightCount };
  }
}
