import { BaseRuntime } from './baseRuntime';
import { AirspaceLibrary } from './features/airspace/airspaceLibrary';
import { FlightAirspace } from './features/airspace/flightAirspace';
import { BluetoothVario } from './features/bluetoothVario/bluetoothVario';
import { AccountDeletion } from './features/deletion/accountDeletion';
import { LiveSessions } from './features/live/liveSessions';
import { OfflineAreas } from './features/offlineAreas/offlineAreas';
import { FlightRecorder } from './features/recording/flightRecorder';
import { LocationUpdates } from './features/recording/locationUpdates';
import { TaskNavigation } from './features/taskNavigation/taskNavigation';
import { TerrainStore } from './features/terrain/terrainStore';
import type { RuntimeServices } from './services';

/**
 * Everything that runs with no screen mounted. It imports nothing from React Native, so the
 * location task, benchmarks and integration tests can all use it.
 */
export class AppRuntime extends BaseRuntime {
  readonly terrain: TerrainStore = new TerrainStore(this);
  readonly airspace: AirspaceLibrary = new AirspaceLibrary(this);
  readonly location: LocationUpdates = new LocationUpdates(this, (fixes) =>
    this.recorder.recordFixes(fixes),
  );
  readonly recorder: FlightRecorder = new FlightRecorder(this, this.location);
  readonly bluetoothVario: BluetoothVario = new BluetoothVario(this, this.recorder);
  readonly live: LiveSessions = new LiveSessions(this);
  readonly accountDeletion: AccountDeletion = new AccountDeletion(this, this.recorder);
  readonly flightAirspace: FlightAirspace = new FlightAirspace(
    this,
    this.recorder,
    this.airspace,
    this.terrain,
  );
  readonly taskNavigation: TaskNavigation = new TaskNavigation(this, this.recorder);
  readonly offlineAreas: OfflineAreas = new OfflineAreas(this);

  override stop(): void {
    this.accountDeletion.stop();
    this.flightAirspace.stop();
    this.offlineAreas.stop();
    this.bluetoothVario.stop();
    this.live.stop();
    this.recorder.stop();
    this.location.stop();
    super.stop();
  }
}

export function createAppRuntime(services: RuntimeServices): AppRuntime {
  return new AppRuntime(services);
}
