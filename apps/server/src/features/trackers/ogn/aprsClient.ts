import { randomInt } from 'node:crypto';
import { connect, type Socket } from 'node:net';

import { MINUTE_MS } from '@flight-logger/core';
import type { Logger } from 'pino';

const KEEPALIVE_INTERVAL_MS = 4 * MINUTE_MS;
const MAX_RECONNECT_DELAY_MS = MINUTE_MS;
// APRS limits a line to 512 bytes.
const MAX_LINE_LENGTH = 1024;

export interface AprsOptions {
  /** tcp://HOST:PORT */
  url: string;
  idleTimeoutMs: number;
  /** The first delay; it doubles with each failure. */
  reconnectDelayMs: number;
}

/** Keeps one read-only APRS connection open until it is stopped. */
export class AprsClient {
  // A server disconnects a client when another logs in under the same name.
  private readonly userName = `FLG${randomInt(100_000, 1_000_000)}`;
  private socket?: Socket;
  private reconnectTimer?: ReturnType<typeof setTimeout>;
  private failureCount = 0;
  private isStopped = false;

  constructor(
    private readonly options: AprsOptions,
    private readonly logger: Logger,
    private readonly handleLine: (line: string) => void,
  ) {}

  start(): void {
    const { hostname, port } = new URL(this.options.url);
    const socket = connect({ host: hostname, port: Number(port) });
    this.socket = socket;
    socket.setTimeout(this.options.idleTimeoutMs, () =>
      socket.destroy(new Error(`No data for ${this.options.idleTimeoutMs} ms`)),
    );
    // Passcode -1 is read-only. The filter t/p selects all positions, so it names no pilot.
    socket.write(`user ${this.userName} pass -1 vers FlightLogger 1.0 filter t/p\r\n`);
    const keepaliveTimer = setInterval(() => {
      // Only a connection that has lasted this long resets the backoff.
      this.failureCount = 0;
      socket.write('# keepalive\r\n');
    }, KEEPALIVE_INTERVAL_MS);
    this.readLines(socket);
    socket.on('error', (error) => this.logger.warn({ error }, 'APRS connection failed'));
    socket.on('close', () => {
      clearInterval(keepaliveTimer);
      this.scheduleReconnect();
    });
  }

  stop(): void {
    this.isStopped = true;
    clearTimeout(this.reconnectTimer);
    this.socket?.destroy();
  }

  private readLines(socket: Socket): void {
    let partialLine = '';
    socket.setEncoding('latin1').on('data', (text: string) => {
      const lines = (partialLine + text).split('\n');
      partialLine = lines.pop() ?? '';
      lines.forEach((line) => this.handleLine(line));
      if (partialLine.length > MAX_LINE_LENGTH) {
        socket.destroy(new Error(`Line exceeds ${MAX_LINE_LENGTH} bytes`));
      }
    });
  }

  private scheduleReconnect(): void {
    if (this.isStopped) {
      return;
    }
    const backoffMs = this.options.reconnectDelayMs * 2 ** this.failureCount;
    this.failureCount++;
    const delayMs = Math.min(backoffMs, MAX_RECONNECT_DELAY_MS);
    this.reconnectTimer = setTimeout(() => this.start(), delayMs);
  }
}
