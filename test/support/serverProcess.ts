import { fork } from 'node:child_process';
import { once } from 'node:events';

import type { Environment } from '../../apps/server/src/config';
import type { ServerUnderTest } from './pilots';
import type { TestEnvironment } from './testEnvironment';

export interface ServerProcess extends ServerUnderTest {
  /** Pass it as the PORT setting to start a server at the same address. */
  port: string;
  /** Ends the process at once, as a crash would. */
  kill(): Promise<void>;
}

/** Starts the real server in a child process. */
export async function startServerProcess(
  environment: TestEnvironment,
  settings: Environment = {},
): Promise<ServerProcess> {
  const settingsJson = JSON.stringify({ ...environment.settings, ...settings });
  const child = fork('test/support/serverProcessMain.ts', [settingsJson], {
    execArgv: ['--import', 'tsx'],
    env: process.env,
  });
  const exit = once(child, 'exit');
  const port = await new Promise((resolve, reject) => {
    child.once('message', resolve);
    child.once('exit', (exitCode) => reject(new Error(`The server exited with code ${exitCode}`)));
  });
  return {
    url: `http://127.0.0.1:${port}`,
    port: String(port),
    environment,
    async kill() {
      child.kill('SIGKILL');
      await exit;
    },
  };
}
