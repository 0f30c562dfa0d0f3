import { once } from 'node:events';
import { connect } from 'node:net';
import { startInbox, type Inbox } from './startInbox';

let inbox: Inbox;

beforeEach(async () => {
  inbox = await startInbox({ smtpPort: 0, httpPort: 0 });
});

afterEach(() => inbox.close());

async function sendMail(recipient: string, source: string) {
  const socket = connect(inbox.smtpPort, '127.0.0.1');
  const commands = [
    'HELO localhost',
    'MAIL FROM:<sender@example.com>',
    `RCPT TO:<${recipient}>`,
    'DATA',
    `${source}\r\n.`,
    'QUIT',
  ];
  for (const command of commands) {
    await once(socket, 'data');
    socket.write(`${command}\r\n`);
  }
  await once(socket, 'close');
}

async function fetchMessages() {
  const response = await fetch(`http://127.0.0.1:${inbox.httpPort}/messages`);
  return response.json();
}

it('lists messages oldest first', async () => {
  await sendMail('owner@example.com', 'Subject: First\r\n\r\nOne');
  await sendMail('viewer@example.com', 'Subject: Second\r\n\r\nTwo');

  expect(await fetchMessages()).toEqual([
    { to: 'owner@example.com', subject: 'First', text: 'One\n' },
    { to: 'viewer@example.com', subject: 'Second', text: 'Two\n' },
  ]);
});

it('decodes an encoded subject', async () => {
  await sendMail('owner@example.com', 'Subject: =?utf-8?q?Caf=C3=A9?=\r\n\r\n');

  expect(await fetchMessages()).toMatchObject([{ subject: 'Café' }]);
});
