import type { AppRuntime } from '../runtime';

/** Logs errors from timers and event handlers. While recording, they no longer end the app. */
export function handleUncaughtErrors({ log, recorder }: AppRuntime): void {
  const defaultHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    log.recordError('Uncaught', error);
    defaultHandler(error, isFatal && !recorder.store.getState().recording);
  });
}
