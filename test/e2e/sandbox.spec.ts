/** Drives the real sandbox page in Chromium with the app's own client. */
import { test as base, expect } from '@playwright/test';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { sandboxPage } from '../../src/generated/sandboxPage';
import { SandboxClient } from '../../src/services/sandbox/SandboxClient';
import hostCases from '../sandbox/hostCases.json';

const NUMBERS_SCHEMA = {
  id: 'numbers',
  name: 'numbers',
  version: 1,
  columns: [{ id: 'n', name: 'n', type: 'int' }],
};
const NUMBERS_SNAPSHOT = {
  tableId: 'numbers',
  version: 1,
  dataRevision: 1,
  columnIds: ['n'],
  isDelta: false,
  rows: Array.from({ length: 10_000 }, (_, index) => [
    String(index).padStart(36, '0'),
    1,
    index,
  ]),
  deletedRowIds: [],
};

const test = base.extend({
  async runSql({ page }, provide) {
    const client = new SandboxClient({
      postMessage: data =>
        page.evaluate(text => window.postMessage(text, '*'), data),
      reload: () => page.setContent(sandboxPage),
    });
    await page.exposeFunction('postToApp', data => client.handleMessage(data));
    await page.evaluate(
      'window.ReactNativeWebView = { postMessage: postToApp }',
    );
    await page.setContent(sandboxPage);

    await provide(async (sql, { body = '', signal } = {}) => {
      const catalog = {
        tables: [NUMBERS_SCHEMA],
        functions: [{ name: 'custom', params: [], body }],
        timeZone: 'UTC',
        locale: hostCases.locale,
      };
      const { rows } = await client.runJob(
        { type: 'run', request: { catalog, statement: { sql } } },
        { databaseId: 'database', tables: [NUMBERS_SNAPSHOT], signal },
      );
      return rows[0][0];
    });
  },

  async loopbackServer({}, provide) {
    const requestedPaths: string[] = [];
    const server = createServer((request, response) => {
      requestedPaths.push(request.url);
      response.end();
    }).listen(0, '127.0.0.1');
    await once(server, 'listening');
    const { port } = server.address() as AddressInfo;
    await provide({ url: `http://127.0.0.1:${port}`, requestedPaths });
    server.close();
  },
});

test.use({ timezoneId: 'Pacific/Auckland', locale: 'tr-TR' });

test('gives the same results as the server', async ({ runSql }) => {
  for (const { name, body, expected } of hostCases.cases) {
    expect
      .soft(await runSql('SELECT custom()', { body }), name)
      .toEqual(expected);
  }
});

test('user code cannot reach the network', async ({
  runSql,
  loopbackServer,
}) => {
  const { url, requestedPaths } = loopbackServer;
  const body = `import('${url}/import'); fetch('${url}/fetch');`;

  await expect(runSql('SELECT custom()', { body })).rejects.toThrow(
    'fetch is not defined',
  );

  await fetch(`${url}/control`);
  expect(requestedPaths).toEqual(['/control']);
});

test('the page denies network and storage to a worker that has their APIs', async ({
  page,
  runSql,
  loopbackServer,
}) => {
  await runSql('SELECT 1');
  const workerSource = `Promise.allSettled([
    () => fetch('${loopbackServer.url}', { mode: 'no-cors' }),
    () => import('${loopbackServer.url}'),
    () => indexedDB.open('data'),
    () => caches.open('data'),
    () => navigator.storage.getDirectory(),
  ].map(async attempt => attempt())).then(outcomes => postMessage(outcomes.map(({ status }) => status)))`;

  const statuses = await page.evaluate(source => {
    const worker = new Worker(URL.createObjectURL(new Blob([source])));
    return new Promise(
      resolve => (worker.onmessage = ({ data }) => resolve(data)),
    );
  }, workerSource);

  expect(statuses).toEqual(Array(5).fill('rejected'));
  expect(loopbackServer.requestedPaths).toEqual([]);
});

test('a global does not outlive its job', async ({ runSql }) => {
  await runSql('SELECT custom()', { body: 'globalThis.counter = 1' });

  expect(
    await runSql('SELECT custom()', { body: 'return typeof counter' }),
  ).toBe('undefined');
});

for (const [name, body] of [
  ['an endless loop', 'while (true);'],
  ['a backtracking regular expression', "/^(a+)+$/.test('a'.repeat(50) + '!')"],
]) {
  test(`${name} times out, and the next query works`, async ({ runSql }) => {
    await expect(runSql('SELECT custom()', { body })).rejects.toThrow(
      /^Function timed out$/,
    );

    expect(await runSql('SELECT COUNT(*) FROM numbers')).toBe(10_000);
  });
}

test('a slow join runs past the function timeout until it is cancelled', async ({
  runSql,
}) => {
  const slowJoin =
    "SELECT COUNT(*) FROM numbers a JOIN numbers b ON (a.n || b.n) LIKE (b.n || '%x%' || a.n)";

  await expect(
    runSql(slowJoin, { signal: AbortSignal.timeout(3_000) }),
  ).rejects.toMatchObject({ code: 'cancelled' });

  expect(await runSql('SELECT COUNT(*) FROM numbers')).toBe(10_000);
});

test('a statement is stopped after 30 seconds', async ({ page, runSql }) => {
  await page.clock.install();
  await page.evaluate(
    'window.onmessage = ({ data }) => (window.lastCommand = JSON.parse(data)); null',
  );

  const rejection = expect(
    runSql('SELECT custom()', { body: 'while (true);' }),
  ).rejects.toThrow('limit of 30 seconds');
  await expect
    .poll(() => page.evaluate('window.lastCommand?.type'))
    .toBe('runJob');
  await page.clock.fastForward(30_000);

  await rejection;
});
