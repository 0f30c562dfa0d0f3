import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import {
  test as base,
  request,
  type APIRequestContext,
} from '@playwright/test';
import express from 'express';
import { createFakeApi } from '../../dev/fakeServer/createFakeApi';
import { FakeStore } from '../../dev/fakeServer/FakeStore';
import { API_URL } from '../e2e/support/servers';
import { TestApi } from '../e2e/support/TestApi';
import { FakeAuth } from '../fakes/FakeAuth';

function createClient(baseURL: string, token: string) {
  return request.newContext({
    baseURL,
    extraHTTPHeaders: { Authorization: `Bearer ${token}` },
  });
}

export async function getJson(client: APIRequestContext, path: string) {
  return (await client.get(path, { failOnStatusCode: true })).json();
}

export async function postJson(
  client: APIRequestContext,
  path: string,
  data?: object,
) {
  return (await client.post(path, { data, failOnStatusCode: true })).json();
}

export function postBatch(
  client: APIRequestContext,
  table,
  changes: object[],
  batchId = randomUUID(),
) {
  const data = {
    batchId,
    changes: changes.map(change => ({ tableId: table.id, ...change })),
  };
  return client.post(`/databases/${table.databaseId}/batch`, { data });
}

export function buildInsert(name: string) {
  return { operation: 'insert', rowId: randomUUID(), values: { name } };
}

export async function readValues(client: APIRequestContext, table, query = '') {
  const page = await getJson(
    client,
    `/databases/${table.databaseId}/tables/${table.id}/rows${query}`,
  );
  return page.rows.map(row => row.values);
}

export function callRecordset(
  client: APIRequestContext,
  key: string,
  data: object,
) {
  return client.post('/recordset', {
    data: { table: 'dishes', ...data },
    headers: { Authorization: `Bearer ${key}` },
  });
}

export const test = base.extend({
  serverName: ['fake', { option: true }],

  async client({ serverName }, provide) {
    if (serverName === 'Django') {
      await provide(
        await createClient(API_URL, (await TestApi.signIn()).token),
      );
      return;
    }
    const auth = new FakeAuth();
    const server = express()
      .use(createFakeApi(new FakeStore(), auth))
      .listen(0, '127.0.0.1');
    await once(server, 'listening');
    const { port } = server.address() as AddressInfo;
    await provide(
      await createClient(
        `http://127.0.0.1:${port}`,
        auth.signIn('owner@example.com').token,
      ),
    );
    server.close();
  },

  database: async ({ client }, provide) =>
    provide(await postJson(client, '/databases', { name: 'Shop' })),

  async table({ client, database }, provide) {
    const columns = [
      { name: 'name', type: 'varchar' },
      { name: 'stock', type: 'int', defaultValue: 0 },
    ];
    await provide(
      await postJson(client, '/tables', {
        databaseId: database.id,
        name: 'dishes',
        columns,
      }),
    );
  },
});
