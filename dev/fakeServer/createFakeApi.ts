import express, { Router, type ErrorRequestHandler } from 'express';
import { addAccountRoutes, type AuthProvider } from './accountRoutes';
import { FakeApiError } from './FakeApiError';
import type { FakeStore } from './FakeStore';
import { addObjectRoutes } from './objectRoutes';
import { addPublishingRoutes } from './publishingRoutes';
import { addKeyRoutes, addRecordsetRoute } from './recordsetRoutes';
import { addRowRoutes } from './rowRoutes';

export const sendApiError: ErrorRequestHandler = (error, _, response, next) => {
  if (error instanceof FakeApiError) {
    const { status, code, message, details } = error;
    response.status(status).json({ code, message, details });
  } else {
    next(error);
  }
};

/**
 * Returns the REST API of one account over in-memory maps. It does not validate, filter, render or
 * check roles; a route that consists of such work returns 501.
 */
export function createFakeApi(store: FakeStore, auth: AuthProvider): Router {
  const router = Router().use(express.json());
  addRecordsetRoute(router, store);
  addAccountRoutes(router, store, auth);
  addRowRoutes(router, store);
  addPublishingRoutes(router, store);
  addKeyRoutes(router, store);
  addObjectRoutes(router, store);
  router.use(({ method, path }) => {
    throw new FakeApiError(
      501,
      'not_implemented',
      `The fake server has no ${method} ${path}.`,
    );
  });
  return router.use(sendApiError);
}
