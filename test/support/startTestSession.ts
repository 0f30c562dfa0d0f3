import { createSessionStore } from '../../src/store/sessionStore';
import { createSessionServices } from '../../src/sync/createSessionServices';
import { startSync } from '../../src/sync/startSync';
import { FakeNetwork } from '../fakes/FakeNetwork';
import { FakeStorage } from '../fakes/FakeStorage';
import { SESSION_TOKEN, USER } from './appFixtures';
import type { StubServer } from './StubServer';

const stopFunctions: (() => void)[] = [];

afterEach(() => stopFunctions.splice(0).forEach(stopSync => stopSync()));

/** Starts the data layer of a signed-in session without rendering. Passing an earlier `storage` simulates a cold start. */
export function startTestSession(
  server: StubServer,
  storage = new FakeStorage(),
) {
  const session = { serverUrl: server.url, token: SESSION_TOKEN, user: USER };
  const network = new FakeNetwork();
  const sessionStore = createSessionStore(storage);
  const services = createSessionServices(session, sessionStore, storage);
  stopFunctions.push(startSync(session, services, network));
  return { ...services, sessionStore, network, storage };
}
