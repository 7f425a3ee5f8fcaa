import { routes, type FlightFields, type Site } from '@flight-logger/contract';
import {
  DAY_MS,
  getCircleBounds,
  getLocalDate,
  getSiteCells,
  getTakeoffPosition,
  MINUTE_MS,
  selectTakeoffSite,
  TAKEOFF_SITE_RADIUS_M,
  type FlightTakeoff,
  type GeoBounds,
  type LatLon,
  type SiteCell,
} from '@flight-logger/core';

import type { ApiClient } from '../../api/apiClient';
import { hasErrorCode } from '../../api/errors';
import type { DiagnosticLog } from '../../diagnostics/diagnosticLog';
import type { Clock } from '../../services/clock';
import { createPersistentStore, type PersistentStore } from '../../storage/storedValue';
import type { PilotData } from '../../sync/pilotData';
import { RetryingTask } from '../../sync/retryingTask';
import { getCellKey, SiteCellStore } from './siteCellStore';

const HOME_RADIUS_M = 100_000;
const TURNPOINT_RADIUS_M = 25_000;
const CELL_FRESH_MS = DAY_MS;
const UNUSED_CELL_RETENTION_MS = 90 * DAY_MS;
// A pilot is waiting for loadNear, possibly once for each file of a large import.
const LOAD_NEAR_TIMEOUT_MS = 3000;
const LOAD_NEAR_RETRY_DELAY_MS = MINUTE_MS;

export type FlightSite = Pick<FlightFields, 'siteId' | 'siteName'>;

function getCellsNear(position: LatLon): SiteCell[] {
  return getSiteCells(getCircleBounds(position, TAKEOFF_SITE_RADIUS_M));
}

/** Keeps the sites that the pilot needs offline: near home, near plans and in kept areas. */
export class SiteCache {
  readonly cells: SiteCellStore;
  readonly refreshTask: RetryingTask;
  private readonly areas: PersistentStore<{ boundsById: Record<string, GeoBounds> }>;
  private readonly subscriptions: (() => void)[];
  private loadNearRetryTimeMs = 0;

  constructor(
    private readonly data: PilotData,
    private readonly api: ApiClient,
    private readonly clock: Clock,
    private readonly log: DiagnosticLog,
  ) {
    this.cells = new SiteCellStore(data.storage);
    this.areas = createPersistentStore(data.storage, 'siteAreas', { boundsById: {} });
    this.refreshTask = new RetryingTask(
      () => this.refreshCells(),
      (error) => log.recordError('Site download', error),
    );
    this.subscriptions = [data.profile.collection, data.plans].map(({ records }) =>
      records.subscribe(() => void this.refreshTask.run()),
    );
  }

  findSite(siteId: string | null): Site | undefined {
    return this.cells.getAllSites().find((site) => site.id === siteId);
  }

  /** Returns the nearest cached takeoff within 1 km, or else the fields of a flight with no site. */
  getTakeoffSite(flight: FlightTakeoff): FlightSite {
    const takeoff = getTakeoffPosition(flight);
    const site = takeoff && selectTakeoffSite(this.getSitesNear(takeoff), takeoff);
    return { siteId: site?.id ?? null, siteName: site?.name ?? '' };
  }

  /** Downloads the sites around a position unless they are fresh. Never rejects. */
  async loadNear(position: LatLon): Promise<void> {
    if (this.clock.getTimeMs() >= this.loadNearRetryTimeMs) {
      await this.loadCells(getCellsNear(position).filter((cell) => this.isStale(cell)));
    }
  }

  /** Downloads the sites around a position after the pilot has changed one. Never rejects. */
  reloadNear(position: LatLon): Promise<void> {
    return this.loadCells(getCellsNear(position));
  }

  /** Downloads the sites of a box, and keeps them fresh until releaseArea. Never rejects. */
  keepArea(areaId: string, bounds: GeoBounds): Promise<void> {
    this.areas.setState({ boundsById: { ...this.areas.getState().boundsById, [areaId]: bounds } });
    return this.refreshTask.run();
  }

  releaseArea(areaId: string): void {
    const entries = Object.entries(this.areas.getState().boundsById);
    this.areas.setState({
      boundsById: Object.fromEntries(entries.filter(([id]) => id !== areaId)),
    });
  }

  stop(): void {
    this.subscriptions.forEach((unsubscribe) => unsubscribe());
    this.refreshTask.stop();
  }

  private getSitesNear(position: LatLon): Site[] {
    return getCellsNear(position).flatMap((cell) => this.cells.get(getCellKey(cell))?.sites ?? []);
  }

  private getAgeMs(key: string): number {
    return Math.abs(this.clock.getTimeMs() - (this.cells.get(key)?.fetchedAtMs ?? -Infinity));
  }

  private isStale(cell: SiteCell): boolean {
    return this.getAgeMs(getCellKey(cell)) >= CELL_FRESH_MS;
  }

  private async loadCells(cells: SiteCell[]): Promise<void> {
    try {
      await Promise.all(cells.map((cell) => this.fetchCell(cell, LOAD_NEAR_TIMEOUT_MS)));
    } catch (error) {
      this.loadNearRetryTimeMs = this.clock.getTimeMs() + LOAD_NEAR_RETRY_DELAY_MS;
      this.log.recordError('Site download', error);
    }
  }

  private async fetchCell(cell: SiteCell, timeoutMs?: number): Promise<void> {
    const sites = await this.api.request(routes.listCellSites, { query: cell, timeoutMs });
    // After an account's deletion, nothing may be written to its erased storage.
    if (!this.refreshTask.isStopped) {
      this.cells.set(getCellKey(cell), { fetchedAtMs: this.clock.getTimeMs(), sites });
    }
  }

  private async loadHomeSite(): Promise<Site | undefined> {
    const id = this.data.profile.get().homeSiteId;
    if (!id) {
      return undefined;
    }
    try {
      return this.findSite(id) ?? (await this.api.request(routes.getSite, { params: { id } }));
    } catch (error) {
      if (hasErrorCode(error, 'not_found')) {
        return undefined;
      }
      throw error;
    }
  }

  private getPlanAreas(): GeoBounds[] {
    // A plan of yesterday's UTC date can still be today's in its own time zone.
    const earliestDate = getLocalDate(this.clock.getTimeMs() - DAY_MS, 0);
    return this.data.plans
      .getAll()
      .filter((plan) => plan.date === null || plan.date >= earliestDate)
      .flatMap((plan) => plan.turnpoints)
      .map((turnpoint) => getCircleBounds(turnpoint, TURNPOINT_RADIUS_M));
  }

  private async refreshCells(): Promise<void> {
    const homeSite = await this.loadHomeSite();
    const requiredCells = [
      ...(homeSite ? [getCircleBounds(homeSite, HOME_RADIUS_M)] : []),
      ...this.getPlanAreas(),
      ...Object.values(this.areas.getState().boundsById),
    ].flatMap(getSiteCells);
    for (const cell of requiredCells) {
      if (this.isStale(cell) && !this.refreshTask.isStopped) {
        await this.fetchCell(cell);
      }
    }
    const requiredKeys = new Set(requiredCells.map(getCellKey));
    this.cells
      .getKeys()
      .filter((key) => !requiredKeys.has(key) && this.getAgeMs(key) > UNUSED_CELL_RETENTION_MS)
      .forEach((key) => this.cells.delete(key));
  }
}
