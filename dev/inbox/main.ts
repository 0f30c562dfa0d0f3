import { loadEnvironment, LOOPBACK_HOST } from '../environment';
import { startInbox } from './startInbox';

const { smtpPort, inboxPort } = loadEnvironment();

startInbox({
  smtpPort,
  httpPort: inboxPort,
  onMessage: ({ to, subject, text }) =>
    console.log(`To: ${to}\nSubject: ${subject}\n\n${text}`),
}).then(() =>
  console.log(`Inbox: http://${LOOPBACK_HOST}:${inboxPort}/messages`),
);
