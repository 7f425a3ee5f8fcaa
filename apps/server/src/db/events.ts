import { sql } from 'drizzle-orm';
import type pg from 'pg';
import type { Logger } from 'pino';
import type { ZodType } from 'zod';

import { connectClient, type Database } from './database';

const NOTIFY_CHANNEL = 'events';
const RECONNECT_DELAY_MS = 500;

/** A message to every server process. Its JSON payload must stay under 7,900 bytes. */
export interface ServerEvent<Payload> {
  name: string;
  payloadSchema: ZodType<Payload>;
}

/** Publishes once for each payload. Inside a transaction, delivery is on commit, in commit order. */
export async function publishEvent<Payload>(
  database: Database,
  event: ServerEvent<Payload>,
  ...payloads: Payload[]
): Promise<void> {
  const messages = sql.param(payloads.map((payload) => JSON.stringify([event.name, payload])));
  await database.execute(
    sql`select pg_notify(${NOTIFY_CHANNEL}, message) from unnest(${messages}::text[]) as message`,
  );
}

/** Receives the events of all processes on one LISTEN connection, and keeps it open. */
export class EventListener {
  isListening = false;
  private readonly subscriptions: { name: string; handle: (payload: unknown) => unknown }[] = [];
  private readonly reconnectHandlers: (() => unknown)[] = [];
  private client?: pg.Client;
  private reconnectTimer?: ReturnType<typeof setTimeout>;
  private isStopped = false;

  constructor(
    private readonly databaseUrl: string,
    private readonly logger: Logger,
  ) {}

  subscribe<Payload>(event: ServerEvent<Payload>, handle: (payload: Payload) => unknown): void {
    this.subscriptions.push({
      name: event.name,
      handle: (payload) => handle(event.payloadSchema.parse(payload)),
    });
  }

  /** Events sent while the connection was down are lost; the handler must make up for them. */
  onReconnect(handle: () => unknown): void {
    this.reconnectHandlers.push(handle);
  }

  async start(): Promise<void> {
    const client = await connectClient(this.databaseUrl);
    if (this.isStopped) {
      return client.end();
    }
    this.client = client;
    client.on('error', (error) => this.logger.warn({ error }, 'LISTEN connection lost'));
    client.on('end', () => this.scheduleReconnect());
    client.on('notification', ({ payload }) => void this.dispatchMessage(payload ?? ''));
    await client.query(`listen ${NOTIFY_CHANNEL}`);
    this.isListening = true;
  }

  async stop(): Promise<void> {
    this.isStopped = true;
    clearTimeout(this.reconnectTimer);
    await this.client?.end();
  }

  private async dispatchMessage(message: string): Promise<void> {
    try {
      const [eventName, payload] = JSON.parse(message);
      const subscriptions = this.subscriptions.filter(({ name }) => name === eventName);
      await Promise.all(subscriptions.map(async ({ handle }) => handle(payload)));
    } catch (error) {
      this.logger.error({ error }, 'Event handler failed');
    }
  }

  private scheduleReconnect(): void {
    this.isListening = false;
    clearTimeout(this.reconnectTimer);
    if (!this.isStopped) {
      this.reconnectTimer = setTimeout(() => void this.reconnect(), RECONNECT_DELAY_MS);
    }
  }

  private async reconnect(): Promise<void> {
    try {
      await this.start();
    } catch (error) {
      this.logger.debug({ error }, 'LISTEN reconnection failed');
      return this.scheduleReconnect();
    }
    await Promise.all(this.reconnectHandlers.map(async (handle) => handle())).catch((error) =>
      this.logger.error({ error }, 'Reconnect handler failed'),
    );
  }
}
