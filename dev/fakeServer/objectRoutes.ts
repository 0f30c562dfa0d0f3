import { buffer } from 'node:stream/consumers';
import type { RequestHandler, Router } from 'express';
import * as builders from './builders';
import type { Collection, FakeStore } from './FakeStore';

type ItemHandler = RequestHandler<{ id: string }>;

/** Adds GET, PUT, PATCH and DELETE for one object. */
export function addItemRoutes<Item extends { id: string }>(
  router: Router,
  path: string,
  collection: Collection<Item>,
): void {
  const getItem: ItemHandler = ({ params }, response) =>
    response.json(collection.getItem(params.id));
  const updateItem: ItemHandler = ({ params, body }, response) =>
    response.json(collection.updateItem(params.id, body));
  const deleteItem: ItemHandler = ({ params }, response) => {
    collection.deleteItem(params.id);
    response.status(204).end();
  };
  router
    .route(`${path}/:id`)
    .get(getItem)
    .put(updateItem)
    .patch(updateItem)
    .delete(deleteItem);
}

/** Adds the routes of the objects in a database. An earlier route for the same path takes precedence. */
export function addObjectRoutes(router: Router, store: FakeStore): void {
  function addCollectionRoutes<
    Item extends { id: string; databaseId: string },
    Body,
  >(
    path: string,
    collection: Collection<Item>,
    buildItem: (body: Body) => Item,
  ): void {
    router.get(path, ({ query }, response) => {
      const database = store.databases.getItem(String(query.databaseId));
      response.json(
        collection.listItems().filter(item => item.databaseId === database.id),
      );
    });
    router.post(path, ({ body }, response) =>
      response.status(201).json(collection.saveItem(buildItem(body))),
    );
    addItemRoutes(router, path, collection);
  }

  router.put('/tables/:id', ({ params, body }, _, next) => {
    const table = store.tables.getItem(params.id);
    body.version = table.version + 1;
    body.columns = body.columns?.map(builders.buildColumn) ?? table.columns;
    next();
  });
  router.all('/sites/:id', ({ params, body }, _, next) => {
    if (body?.pages) {
      body.pages = builders.buildPages(params.id, body.pages);
    }
    next();
  });
  router.post('/files', parseUpload);

  addCollectionRoutes('/members', store.members, builders.buildMember);
  addCollectionRoutes('/tables', store.tables, builders.buildTable);
  addCollectionRoutes('/types', store.types, builders.buildCustomType);
  addCollectionRoutes('/queries', store.queries, builders.buildQuery);
  addCollectionRoutes('/functions', store.functions, builders.buildFunction);
  addCollectionRoutes('/components', store.components, builders.buildComponent);
  addCollectionRoutes('/sites', store.sites, builders.buildSite);
  addCollectionRoutes('/files', store.files, builders.buildFile);
  addCollectionRoutes(
    '/directories',
    store.directories,
    builders.buildDirectory,
  );
  addCollectionRoutes('/keys', store.keys, builders.buildKey);
}

/** Replaces a multipart body with the fields that describe its file. */
const parseUpload: RequestHandler = async (request, _, next) => {
  const headers = { 'Content-Type': request.headers['content-type'] ?? '' };
  const content = new Uint8Array(await buffer(request));
  const formData = await new Response(content, { headers }).formData();
  const file = formData.get('file') as File;
  request.body = {
    databaseId: formData.get('databaseId'),
    path: formData.get('path') ?? `/${file.name}`,
    mimeType: file.type,
    sizeBytes: file.size,
  };
  next();
};
