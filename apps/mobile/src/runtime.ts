import { BaseRuntime } from './baseRuntime';
import type { RuntimeServices } from './services';

/**
 * Everything that runs with no screen mounted. It imports nothing from React Native, so the
 * location task, benchmarks and integration tests can all use it.
 */
export class AppRuntime extends BaseRuntime {
  override stop(): void {
    super.stop();
  }
}

export function createAppRuntime(services: RuntimeServices): AppRuntime {
  return new AppRuntime(services);
}
