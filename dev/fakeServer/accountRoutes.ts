import type { Request, Router } from 'express';
import type { Schemas } from '../../src/api/types';
import { buildDatabase } from './builders';
import { FakeApiError } from './FakeApiError';
import type { FakeStore } from './FakeStore';
import { addItemRoutes } from './objectRoutes';

export interface AuthProvider {
  signIn(email: string): Schemas['Session'];
  signOut(token: string): void;
  findUser(token: string): Schemas['User'] | undefined;
}

export function getBearerToken(request: Request): string {
  return request.headers.authorization?.replace('Bearer ', '') ?? '';
}

/** Every route that is added after these requires a session. */
export function addAccountRoutes(
  router: Router,
  store: FakeStore,
  auth: AuthProvider,
): void {
  function getUser(request: Request): Schemas['User'] {
    const user = auth.findUser(getBearerToken(request));
    if (!user) {
      throw new FakeApiError(401, 'unauthenticated');
    }
    return user;
  }

  router.post('/auth/code', (_, response) => response.status(202).end());
  router.post('/auth/session', ({ body }, response) =>
    response.json(auth.signIn(body.email)),
  );
  router.use((request, _, next) => {
    getUser(request);
    next();
  });
  router.post('/auth/signout', (request, response) => {
    auth.signOut(getBearerToken(request));
    response.status(204).end();
  });
  router.get('/account', (request, response) =>
    response.json(getUser(request)),
  );
  router.get('/invitations', (_, response) => response.json([]));

  router.get('/databases', (_, response) =>
    response.json(store.databases.listItems()),
  );
  router.post('/databases', (request, response) => {
    const database = buildDatabase(getUser(request).id, request.body);
    response.status(201).json(store.databases.saveItem(database));
  });
  addItemRoutes(router, '/databases', store.databases);
}
