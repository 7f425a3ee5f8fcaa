import type { DiagnosticLog } from '../../diagnostics/diagnosticLog';

/** Starts action synchronously and logs its error under operation. Never throws or rejects. */
export async function runIsolated(
  log: DiagnosticLog,
  operation: string,
  action: () => unknown,
): Promise<void> {
  try {
    await action();
  } catch (error) {
    log.recordError(operation, error);
  }
}
