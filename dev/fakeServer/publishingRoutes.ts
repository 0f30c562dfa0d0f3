import type { Router } from 'express';
import { getTimestamp } from './builders';
import type { FakeStore } from './FakeStore';

/** These routes change an object's status. Nothing is rendered or served. */
export function addPublishingRoutes(
  router: Router,
  { components, sites }: FakeStore,
): void {
  router.post('/components/:id/deploy', ({ params }, response) =>
    response.json(
      components.updateItem(params.id, {
        status: 'deployed',
        deployedAt: getTimestamp(),
      }),
    ),
  );
  router.post('/components/:id/undeploy', ({ params }, response) =>
    response.json(
      components.updateItem(params.id, { status: 'draft', deployedAt: null }),
    ),
  );
  router.post('/sites/:id/publish', ({ params }, response) =>
    response.json(
      sites.updateItem(params.id, {
        status: 'published',
        publishedAt: getTimestamp(),
      }),
    ),
  );
  router.post('/sites/:id/unpublish', ({ params }, response) =>
    response.json(
      sites.updateItem(params.id, { status: 'draft', publishedAt: null }),
    ),
  );
}
