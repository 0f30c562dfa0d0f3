/** Runs the same tests on the fake server and on Django, so that the fake cannot drift. */
import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { createUniqueName } from '../e2e/support/TestApi';
import {
  buildInsert,
  callRecordset,
  getJson,
  postBatch,
  postJson,
  readValues,
  test,
} from './fixtures';

const OBJECT_CASES = [
  {
    path: '/tables',
    body: { name: 't', columns: [{ name: 'a', type: 'int' }] },
    defaults: { version: 1, rowCount: 0 },
  },
  {
    path: '/types',
    body: { name: 'even', baseType: 'int', validator: 'value % 2 === 0' },
    defaults: { inputHtml: '' },
  },
  {
    path: '/queries',
    body: { name: 'One', sql: 'SELECT 1' },
    defaults: { isScript: false },
  },
  {
    path: '/functions',
    body: { name: 'one', body: 'return 1' },
    defaults: { params: [] },
  },
  {
    path: '/components',
    body: { name: 'menu' },
    defaults: { status: 'draft', source: 'user', queryId: null, form: null },
  },
  {
    path: '/sites',
    body: { slug: createUniqueName('site') },
    defaults: { status: 'draft', pages: [{ path: '/' }] },
  },
  { path: '/directories', body: { path: '/img' }, defaults: {} },
  {
    path: '/members',
    body: { invitedEmail: 'viewer@example.com', role: 'viewer' },
    defaults: { status: 'pending', userId: null },
  },
];

for (const serverName of ['fake', 'Django']) {
  test.describe(`${serverName} server`, () => {
    test.use({ serverName });

    test('refuses the token after sign-out', async ({ client }) => {
      await client.post('/auth/signout');

      expect((await client.get('/databases')).status()).toBe(401);
    });

    test('lists a created database', async ({ client, database }) => {
      expect(await getJson(client, '/databases')).toMatchObject([
        {
          id: database.id,
          name: 'Shop',
          role: 'owner',
          plan: 'free',
          limits: { rowCount: 10_000 },
        },
      ]);
    });

    test('reports an unknown id in the error format', async ({ client }) => {
      const response = await client.get(`/queries/${randomUUID()}`);

      expect(await response.json()).toEqual({
        code: 'not_found',
        message: expect.any(String),
        details: {},
      });
    });

    for (const { path, body, defaults } of OBJECT_CASES) {
      test(`lists an object created at ${path} with its defaults`, async ({
        client,
        database,
      }) => {
        const { id } = await postJson(client, path, {
          databaseId: database.id,
          ...body,
        });

        const items = await getJson(
          client,
          `${path}?databaseId=${database.id}`,
        );

        expect(items.find(item => item.id === id)).toMatchObject({
          ...body,
          ...defaults,
        });
      });
    }

    test('increments the version of an updated table', async ({
      client,
      table,
    }) => {
      const response = await client.put(`/tables/${table.id}`, {
        data: { version: 1, name: 'drinks' },
      });

      expect(await response.json()).toMatchObject({
        name: 'drinks',
        version: 2,
        columns: table.columns,
      });
    });

    test('omits a deleted object from its list', async ({ client, table }) => {
      await client.delete(`/tables/${table.id}`);

      expect(
        await getJson(client, `/tables?databaseId=${table.databaseId}`),
      ).toEqual([]);
    });

    test('pages rows in insertion order, with defaults', async ({
      client,
      table,
    }) => {
      await postBatch(client, table, ['Tea', 'Bun', 'Soup'].map(buildInsert));

      expect(await readValues(client, table, '?offset=1&limit=1')).toEqual([
        { name: 'Bun', stock: 0 },
      ]);
    });

    test('keeps the columns that an update omits', async ({
      client,
      table,
    }) => {
      const insert = buildInsert('Tea');

      await postBatch(client, table, [
        insert,
        { operation: 'update', rowId: insert.rowId, values: { stock: 4 } },
      ]);

      expect(await readValues(client, table)).toEqual([
        { name: 'Tea', stock: 4 },
      ]);
    });

    test('applies no change of a batch that fails', async ({
      client,
      table,
    }) => {
      await postBatch(client, table, [
        buildInsert('Tea'),
        { operation: 'delete', rowId: randomUUID() },
      ]);

      expect(await readValues(client, table)).toEqual([]);
    });

    test('applies a repeated batchId once', async ({ client, table }) => {
      const batchId = randomUUID();
      const changes = [{ operation: 'insert', values: { name: 'Tea' } }];

      await postBatch(client, table, changes, batchId);
      await postBatch(client, table, changes, batchId);

      expect(await readValues(client, table)).toHaveLength(1);
    });

    test('returns a snapshot as arrays', async ({ client, table }) => {
      const insert = buildInsert('Tea');
      await postBatch(client, table, [insert]);

      expect(
        await getJson(client, `/tables/${table.id}/snapshot`),
      ).toMatchObject({
        isDelta: false,
        dataRevision: 1,
        rows: [[insert.rowId, 1, 'Tea', 0]],
      });
    });

    test('describes an uploaded file', async ({ client, database }) => {
      const file = {
        name: 'a.txt',
        mimeType: 'text/plain',
        buffer: Buffer.from('abc'),
      };

      const response = await client.post('/files', {
        multipart: { databaseId: database.id, file },
      });

      expect(await response.json()).toMatchObject({
        path: '/a.txt',
        sizeBytes: 3,
        isText: true,
      });
    });

    test('marks a deployed component', async ({ client, database }) => {
      const { id } = await postJson(client, '/components', {
        databaseId: database.id,
        name: 'menu',
      });

      expect(await postJson(client, `/components/${id}/deploy`)).toMatchObject({
        status: 'deployed',
      });
    });

    test('marks a published site', async ({ client, database }) => {
      const { id } = await postJson(client, '/sites', {
        databaseId: database.id,
        slug: createUniqueName('site'),
      });

      expect(await postJson(client, `/sites/${id}/publish`)).toMatchObject({
        status: 'published',
      });
    });

    test('reads what a read-write key inserted', async ({ client, table }) => {
      const { key } = await postJson(client, '/keys', {
        databaseId: table.databaseId,
        scope: 'readwrite',
      });
      await callRecordset(client, key, {
        operation: 'insert',
        values: { name: 'Tea' },
      });

      const response = await callRecordset(client, key, { operation: 'read' });

      expect((await response.json()).rows).toMatchObject([
        { name: 'Tea', stock: 0 },
      ]);
    });

    test('refuses an insert with a read key', async ({ client, table }) => {
      const { key } = await postJson(client, '/keys', {
        databaseId: table.databaseId,
      });

      const response = await callRecordset(client, key, {
        operation: 'insert',
        values: {},
      });

      expect(response.status()).toBe(403);
    });

    test('refuses a revoked key', async ({ client, table }) => {
      const { id, key } = await postJson(client, '/keys', {
        databaseId: table.databaseId,
      });
      await client.delete(`/keys/${id}`);

      const response = await callRecordset(client, key, { operation: 'read' });

      expect(response.status()).toBe(401);
    });
  });
}
