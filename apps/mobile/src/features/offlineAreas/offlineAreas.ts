import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Account } from '../../account';
import type { AppRuntime } from '../../runtime';
import type { MapBounds } from '../../services/mapView';
import { createPersistentStore, type PersistentStore } from '../../storage/storedValue';
import { runIsolated } from '../recording/runIsolated';
import { deleteAreaData, deleteCachedData, downloadAreaData, type OfflineArea } from './areaData';
import { getAirspaceCells } from './areaOutline';

/** The latest attempt since the app started. */
export interface AreaProgress {
  isRunning: boolean;
  fraction: number;
  error?: unknown;
}

export const NO_PROGRESS: AreaProgress = { isRunning: false, fraction: 0 };

/** The areas that are kept on this phone, and their downloads. */
export class OfflineAreas {
  /** Holds the areas of every account: check pilotId before showing one. */
  readonly store: PersistentStore<{ areas: OfflineArea[] }>;
  readonly progress: StoreApi<Record<string, AreaProgress | undefined>> = createStore(() => ({}));
  private readonly downloads = new Map<
    string,
    { controller: AbortController; completion: Promise<void> }
  >();
  private readonly subscriptions: (() => void)[];

  constructor(private readonly runtime: AppRuntime) {
    const { services, accountStore, session, log } = runtime;
    this.store = createPersistentStore<{ areas: OfflineArea[] }>(
      services.keyValueStore,
      'offlineAreas',
      { areas: [] },
    );
    this.subscriptions = [
      services.network.status.subscribe(() => this.updateAreas()),
      services.appState.subscribe(() => this.updateAreas()),
      accountStore.subscribe(() => {
        this.abortDownloads();
        this.updateAreas();
      }),
      session.store.subscribe(({ deletedPilotId }, previous) => {
        if (deletedPilotId && deletedPilotId !== previous.deletedPilotId) {
          void runIsolated(log, 'Delete offline areas', () => this.deletePilotData(deletedPilotId));
        }
      }),
    ];
    this.updateAreas();
  }

  /** Resolves when the first attempt has ended; progress holds its error. */
  addArea(account: Account, name: string, bounds: MapBounds): Promise<void> {
    const id = this.runtime.services.crypto.createId();
    const area = { id, pilotId: account.pilotId, name, bounds, isPaused: false };
    this.store.setState({ areas: [area, ...this.getAreas()] });
    return this.startDownload(account, area);
  }

  resumeDownload(account: Account, area: OfflineArea): Promise<void> {
    this.updateArea(area.id, { isPaused: false });
    return this.startDownload(account, area);
  }

  async pauseDownload(area: OfflineArea): Promise<void> {
    this.updateArea(area.id, { isPaused: true });
    const download = this.downloads.get(area.id);
    download?.controller.abort();
    await download?.completion;
  }

  async deleteArea(area: OfflineArea): Promise<void> {
    await this.pauseDownload(area);
    // If the deletion fails halfway, the area must not look complete.
    this.updateArea(area.id, { content: undefined });
    await deleteAreaData(this.runtime, area, this.getAreasExcept(area));
    this.store.setState({ areas: this.getAreasExcept(area) });
  }

  stop(): void {
    this.subscriptions.forEach((unsubscribe) => unsubscribe());
    this.abortDownloads();
  }

  private getAreas(): OfflineArea[] {
    return this.store.getState().areas;
  }

  private getAreasExcept({ id }: OfflineArea): OfflineArea[] {
    return this.getAreas().filter((area) => area.id !== id);
  }

  private updateArea(id: string, changes: Partial<OfflineArea>): void {
    const areas = this.getAreas().map((area) => (area.id === id ? { ...area, ...changes } : area));
    this.store.setState({ areas });
  }

  private isRecording(): boolean {
    return this.runtime.recorder.store.getState().recording !== undefined;
  }

  /** Continues unfinished downloads and refreshes the airspace, but leaves a flight its signal. */
  private updateAreas(): void {
    const { services, airspace, log } = this.runtime;
    const account = this.runtime.getAccount();
    const canDownload =
      services.network.status.getState().isOnline && services.appState.getState().isForeground;
    if (!account || !canDownload || this.isRecording()) {
      return;
    }
    const areas = this.getAreas().filter(({ pilotId }) => pilotId === account.pilotId);
    areas
      .filter(({ content, isPaused }) => !content && !isPaused)
      .forEach((area) => void this.startDownload(account, area));
    const cells = areas
      .filter(({ content }) => content)
      .flatMap(({ bounds }) => getAirspaceCells(bounds));
    void runIsolated(log, 'Refresh airspace', () => airspace.cells.downloadCells(cells));
  }

  private startDownload(account: Account, area: OfflineArea): Promise<void> {
    let download = this.downloads.get(area.id);
    if (!download) {
      const controller = new AbortController();
      download = { controller, completion: this.runDownload(account, area, controller.signal) };
      this.downloads.set(area.id, download);
    }
    return download.completion;
  }

  private async runDownload(
    account: Account,
    area: OfflineArea,
    signal: AbortSignal,
  ): Promise<void> {
    const updateProgress = (changes: Partial<AreaProgress>): void =>
      this.progress.setState((state) => ({
        [area.id]: { ...NO_PROGRESS, ...state[area.id], ...changes },
      }));
    updateProgress({ isRunning: true, error: undefined });
    try {
      const content = await downloadAreaData(this.runtime, account, area, {
        signal,
        onProgress: (fraction) => updateProgress({ fraction }),
      });
      this.updateArea(area.id, { content });
    } catch (error) {
      if (!signal.aborted) {
        this.runtime.log.recordError('Download area', error);
        updateProgress({ error });
      }
    } finally {
      this.downloads.delete(area.id);
      updateProgress({ isRunning: false });
    }
  }

  private abortDownloads(): void {
    this.downloads.forEach(({ controller }) => controller.abort());
  }

  private async deletePilotData(pilotId: string): Promise<void> {
    for (const area of this.getAreas().filter((other) => other.pilotId === pilotId)) {
      await this.deleteArea(area);
    }
    if (!this.isRecording()) {
      deleteCachedData(this.runtime, this.getAreas());
    }
  }
}
