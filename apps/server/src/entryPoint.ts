import dotenv from 'dotenv';

import { SetupError } from './config';

/** Loads .env and runs main. A SetupError ends the process with its message and no stack trace. */
export async function runEntryPoint(main: () => Promise<unknown>): Promise<void> {
  dotenv.config({ quiet: true });
  try {
    await main();
  } catch (error) {
    console.error(error instanceof SetupError ? error.message : error);
    process.exit(1);
  }
}

/** Resolves on the first SIGINT or SIGTERM. Repeats, which npm forwards, are ignored. */
export function waitForTerminationSignal(): Promise<void> {
  return new Promise((resolve) => {
    process.on('SIGINT', () => resolve());
    process.on('SIGTERM', () => resolve());
  });
}
