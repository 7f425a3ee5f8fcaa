import { once } from 'node:events';

import { SOCKET_PATH, type ServerMessage } from '@flight-logger/contract';
import { WebSocket } from 'ws';

import type { TestPilot } from './pilots';
import { waitUntil } from './waitUntil';

/** A raw socket that records what the server sends. */
export class TestSocket {
  readonly messages: ServerMessage[] = [];
  readonly socket: WebSocket;
  closeCode?: number;

  constructor(serverUrl: string) {
    this.socket = new WebSocket(serverUrl + SOCKET_PATH);
    this.socket.on('message', (data) => this.messages.push(JSON.parse(String(data))));
    this.socket.on('close', (code) => (this.closeCode = code));
  }

  sendMessage(message: object): void {
    this.socket.send(JSON.stringify(message));
  }

  /** Returns 'subscribed' or 'denied'. */
  async subscribe(channel: string): Promise<string> {
    const startIndex = this.messages.length;
    this.sendMessage({ type: 'subscribe', channel });
    const reply = await waitUntil(() =>
      this.messages
        .slice(startIndex)
        .find(({ type }) => type === 'subscribed' || type === 'denied'),
    );
    return reply.type;
  }

  getChannelData(channel: string): unknown[] {
    return this.messages.flatMap((message) =>
      message.type === 'message' && message.channel === channel ? [message.data] : [],
    );
  }
}

export async function connectSocket(
  server: { url: string },
  pilot: TestPilot,
): Promise<TestSocket> {
  const testSocket = new TestSocket(server.url);
  await once(testSocket.socket, 'open');
  testSocket.sendMessage({ type: 'authenticate', accessToken: pilot.tokens.accessToken });
  await waitUntil(() => testSocket.messages.length > 0 || testSocket.closeCode);
  return testSocket;
}
