import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';

import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

import type { Mail } from '../../apps/server/src/mail/mailer';

export interface LocalSmtpServer {
  url: string;
  stop(): Promise<void>;
}

/** Starts an SMTP server on the loopback interface that delivers every mail to onMail. */
export async function startSmtpServer(onMail: (mail: Mail) => void): Promise<LocalSmtpServer> {
  const server = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    onData(stream, session, callback) {
      buffer(stream)
        .then((message) => PostalMime.parse(message))
        .then(({ subject = '', text = '' }) => {
          onMail({ to: session.envelope.rcptTo[0].address, subject, text });
          callback();
        }, callback);
    },
  });
  const socketServer = server.listen(0, '127.0.0.1');
  await once(socketServer, 'listening');
  return {
    url: `smtp://127.0.0.1:${(socketServer.address() as AddressInfo).port}`,
    stop: () => new Promise((resolve) => server.close(resolve)),
  };
}
