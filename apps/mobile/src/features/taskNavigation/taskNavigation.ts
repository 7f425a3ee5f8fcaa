import type { BaseRuntime } from '../../baseRuntime';
import type { PilotData } from '../../sync/pilotData';
import type { FlightRecorder } from '../recording/flightRecorder';
import { PilotNavigation } from './pilotNavigation';

/** Feeds the recorder's points to the recording pilot's task, whether or not a screen is mounted. */
export class TaskNavigation {
  private readonly navigationByData = new WeakMap<PilotData, PilotNavigation>();

  constructor(
    private readonly runtime: BaseRuntime,
    recorder: FlightRecorder,
  ) {
    recorder.addPointListener((point, recording) =>
      this.getPilotNavigation(recording.pilotId).addPoint(point, recording),
    );
    recorder.store.subscribe(({ recording }, previous) => {
      const pilotId = (recording ?? previous.recording)?.pilotId;
      if (pilotId) {
        this.getPilotNavigation(pilotId).setRecordingId(recording?.id);
      }
    });
  }

  getPilotNavigation(pilotId: string): PilotNavigation {
    const data = this.runtime.getPilotData(pilotId);
    const navigation = this.navigationByData.get(data) ?? new PilotNavigation(this.runtime, data);
    this.navigationByData.set(data, navigation);
    return navigation;
  }
}
