import { SESSION_TOKEN, USER } from '../support/appFixtures';
import type { StubRequest, StubServer } from '../support/StubServer';

/** Makes `server` accept any e-mail address and code, and return the fixed SESSION_TOKEN. */
export function installFakeAuth(server: StubServer) {
  server.setResponse('POST /auth/code', null);
  server.setResponse('POST /auth/session', ({ body }: StubRequest) => ({
    token: SESSION_TOKEN,
    user: { ...USER, email: body.email },
  }));
  server.setResponse('POST /auth/signout', null);
}
