import { BaseRuntime } from './baseRuntime';
import { AccountDeletion } from './features/deletion/accountDeletion';
import { FlightRecorder } from './features/recording/flightRecorder';
import { LocationUpdates } from './features/recording/locationUpdates';
import { TaskNavigation } from './features/taskNavigation/taskNavigation';
import type { RuntimeServices } from './services';

/**
 * Everything that runs with no screen mounted. It imports nothing from React Native, so the
 * location task, benchmarks and integration tests can all use it.
 */
export class AppRuntime extends BaseRuntime {
  readonly location: LocationUpdates = new LocationUpdates(this, (fixes) =>
    this.recorder.recordFixes(fixes),
  );
  readonly recorder: FlightRecorder = new FlightRecorder(this, this.location);
  readonly accountDeletion: AccountDeletion = new AccountDeletion(this, this.recorder);
  readonly taskNavigation: TaskNavigation = new TaskNavigation(this, this.recorder);

  override stop(): void {
    this.accountDeletion.stop();
    this.recorder.stop();
    this.location.stop();
    super.stop();
  }
}

export function createAppRuntime(services: RuntimeServices): AppRuntime {
  return new AppRuntime(services);
}
