import { cp, rm } from 'node:fs/promises';

import { onTestFinished } from 'vitest';

import type { Environment } from '../../apps/server/src/config';
import type { ServerDependencies } from '../../apps/server/src/context';
import { startServer, type RunningServer } from '../../apps/server/src/server';
import { getDatabaseName } from '../../dev/database';
import { createDevelopmentDependencies } from '../../dev/serverDependencies';
import { createTestDatabase, dropTestDatabase } from './testDatabase';
import {
  createTestEnvironment,
  TEST_SERVER_OPTIONS,
  type TestEnvironment,
} from './testEnvironment';

/** A server in the Vitest process that keeps its address across restarts and restores. */
class RestartableServer {
  url = '';
  private running?: RunningServer;
  private settings: Environment;
  private backupDatabaseUrl?: string;
  private readonly backupDirectory: string;

  constructor(
    readonly environment: TestEnvironment,
    private readonly dependencies: Partial<ServerDependencies>,
  ) {
    this.settings = environment.settings;
    this.backupDirectory = `${environment.settings.DATA_DIRECTORY}-backup`;
  }

  async restart(settings: Environment = {}): Promise<RunningServer> {
    await this.stop();
    const dependencies = {
      ...createDevelopmentDependencies({ ...this.settings, ...settings }),
      ...this.dependencies,
    };
    this.running = await startServer(dependencies, TEST_SERVER_OPTIONS);
    this.settings = { ...this.settings, ...settings, PORT: String(this.running.port) };
    this.url = `http://127.0.0.1:${this.running.port}`;
    return this.running;
  }

  async stop(): Promise<void> {
    const { running } = this;
    this.running = undefined;
    await running?.stop();
  }

  /** PostgreSQL copies a database only while nothing is connected to it. */
  async createBackup(): Promise<void> {
    const { DATABASE_URL, DATA_DIRECTORY } = this.environment.settings;
    await this.stop();
    this.backupDatabaseUrl = await createTestDatabase(getDatabaseName(DATABASE_URL));
    await cp(DATA_DIRECTORY, this.backupDirectory, { recursive: true });
    await this.restart();
  }

  async restoreDatabase(): Promise<void> {
    await this.restart({ DATABASE_URL: this.backupDatabaseUrl });
  }

  async restoreDatabaseAndFiles(): Promise<void> {
    await this.restart({
      DATABASE_URL: this.backupDatabaseUrl,
      DATA_DIRECTORY: this.backupDirectory,
    });
  }

  async destroy(): Promise<void> {
    await this.stop();
    await this.environment.destroy();
    if (this.backupDatabaseUrl) {
      await dropTestDatabase(this.backupDatabaseUrl);
      await rm(this.backupDirectory, { recursive: true });
    }
  }
}

/** Starts a server with its own database, both of which end with the current Vitest test. */
export async function createRestartableServer(
  dependencies: Partial<ServerDependencies> = {},
): Promise<RestartableServer> {
  const server = new RestartableServer(await createTestEnvironment(), dependencies);
  onTestFinished(() => server.destroy());
  await server.restart();
  return server;
}
