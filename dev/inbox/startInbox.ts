import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import express from 'express';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { LOOPBACK_HOST } from '../environment';
import type { InboxMessage } from './InboxMessage';

export interface InboxOptions {
  smtpPort: number;
  httpPort: number;
  onMessage?(message: InboxMessage): void;
}

export interface Inbox {
  smtpPort: number;
  httpPort: number;
  close(): Promise<void>;
}

function createSmtpServer(onMessage: (message: InboxMessage) => void) {
  return new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, callback) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        for (const recipient of session.envelope.rcptTo) {
          onMessage({ to: recipient.address, subject, text });
        }
        callback();
      }, callback);
    },
  });
}

/** Receives mail by SMTP and serves it at `GET /messages`, oldest first. Both ports are loopback only. */
export async function startInbox(options: InboxOptions): Promise<Inbox> {
  const messages: InboxMessage[] = [];

  const smtpServer = createSmtpServer(message => {
    messages.push(message);
    options.onMessage?.(message);
  });
  await once(smtpServer.listen(options.smtpPort, LOOPBACK_HOST), 'listening');
  // SMTPServer emits `error` when a client disconnects in mid-message.
  smtpServer.on('error', error => console.error(`SMTP: ${error.message}`));

  const httpServer = createServer(
    express().get('/messages', (_request, response) => {
      response.json(messages);
    }),
  );
  await once(httpServer.listen(options.httpPort, LOOPBACK_HOST), 'listening');

  return {
    smtpPort: (smtpServer.server.address() as AddressInfo).port,
    httpPort: (httpServer.address() as AddressInfo).port,
    async close() {
      await new Promise<void>(resolve => smtpServer.close(resolve));
      await once(httpServer.close(), 'close');
    },
  };
}
