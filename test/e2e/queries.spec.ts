import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import {
  fillCodeEditor,
  launchApp,
  openDatabase,
  pressButton,
} from './support/appActions';
import { expect, test } from './support/fixtures';
import { API_URL } from './support/servers';
import type { TestApi } from './support/TestApi';

const DECREMENT_SQL = "UPDATE dishes SET stock = stock - 1 WHERE name = 'Soup'";

async function createTable(
  api: TestApi,
  databaseId: string,
  name: string,
  columnTypes: Record<string, string>,
  rows: object[] = [],
) {
  const columns = Object.entries(columnTypes).map(([columnName, type]) => ({
    name: columnName,
    type,
  }));
  const table = await api.createTable(databaseId, name, columns);
  return { ...table, rowIds: await api.insertRows(table, rows) };
}

async function createDishes(api: TestApi, rows = [{ name: 'Soup', stock: 8 }]) {
  const { id } = await api.createDatabase();
  return createTable(
    api,
    id,
    'dishes',
    { name: 'varchar', stock: 'int' },
    rows,
  );
}

async function openQueryEditor(page: Page, user: TestApi) {
  await launchApp(page, user);
  await openDatabase(page, 'Shop', 'Queries');
  await pressButton(page, 'Add query');
}

async function runSql(page: Page, sql: string) {
  await fillCodeEditor(page, 'SQL', sql);
  await pressButton(page, 'Run');
}

test('a left join calls a JavaScript method and keeps orders without a customer', async ({
  page,
  api,
}) => {
  const { id } = await api.createDatabase();
  await createTable(api, id, 'customers', { id: 'int', name: 'varchar' }, [
    { id: 1, name: 'Customer A' },
  ]);
  await createTable(api, id, 'orders', { cid: 'int', total: 'int' }, [
    { cid: 1, total: 10 },
    { cid: 2, total: 20 },
  ]);
  await openQueryEditor(page, api);

  await runSql(
    page,
    'SELECT c.name.toUpperCase(), o.total FROM orders o LEFT JOIN customers c ON o.cid=c.id',
  );

  await expect(page.getByRole('cell')).toHaveText([
    'CUSTOMER A',
    '10',
    'NULL',
    '20',
  ]);
});

test('an aggregate query gives the sum and the average', async ({
  page,
  api,
}) => {
  const { id } = await api.createDatabase();
  await createTable(api, id, 'orders', { total: 'int' }, [
    { total: 10 },
    { total: 20 },
    { total: 30 },
  ]);
  await openQueryEditor(page, api);

  await runSql(page, 'SELECT SUM(total), AVG(total) FROM orders');

  await expect(page.getByRole('cell')).toHaveText(['60', '20']);
});

test('a script stops at its first error and keeps the earlier statements', async ({
  page,
  api,
}) => {
  const { id } = await api.createDatabase();
  const table = await createTable(api, id, 't', { n: 'int' });
  await openQueryEditor(page, api);

  await page.getByRole('switch', { name: 'Script mode' }).click();
  await runSql(
    page,
    'INSERT INTO t VALUES (1);\nINSERT INTO t VALUES (2);\nINSRT INTO t VALUES (3);\nINSERT INTO t VALUES (4)',
  );

  await expect(page.getByText('Error in statement 3, line 3')).toBeVisible();
  expect(await api.listRowValues(table)).toEqual([{ n: 1 }, { n: 2 }]);
});

test('a script creates, fills, alters and drops a table', async ({
  page,
  api,
}) => {
  const { id } = await api.createDatabase();
  await openQueryEditor(page, api);

  await page.getByRole('switch', { name: 'Script mode' }).click();
  await runSql(
    page,
    `CREATE TABLE scratch (n INT);
     CREATE TABLE dishes (id INTEGER PRIMARY KEY AUTOINCREMENT, price DECIMAL(10,2));
     INSERT INTO dishes (price) VALUES (2.5);
     ALTER TABLE dishes RENAME COLUMN price TO cost;
     DROP TABLE scratch;
     SELECT id, cost FROM dishes`,
  );
  await pressButton(page, 'Run anyway');

  await expect(page.getByRole('cell')).toHaveText(['1', '2.50']);
  expect(await api.get(`/tables?databaseId=${id}`)).toMatchObject([
    { name: 'dishes' },
  ]);
});

test('a table that references itself refuses a dangling reference', async ({
  page,
  api,
}) => {
  await api.createDatabase();
  await openQueryEditor(page, api);

  await page.getByRole('switch', { name: 'Script mode' }).click();
  await runSql(
    page,
    `CREATE TABLE staff (id INTEGER PRIMARY KEY, manager INT REFERENCES staff);
     INSERT INTO staff VALUES (1, 7)`,
  );

  await expect(page.getByText(/Column "manager"/)).toBeVisible();
});

test('a custom function written in the app is callable from SQL', async ({
  page,
  api,
  openApp,
}) => {
  await api.createDatabase();
  await openApp();
  await openDatabase(page, 'Shop', 'Queries');
  await pressButton(page, /^Functions/);
  await pressButton(page, 'Add function');
  await page.getByRole('textbox', { name: 'Name' }).fill('double');
  await page.getByRole('textbox', { name: 'Parameters' }).fill('x');
  await fillCodeEditor(page, 'Function body', 'return x*2');
  await pressButton(page, 'Save');
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();
  await page.reload();
  await openDatabase(page, 'Shop', 'Queries');
  await pressButton(page, 'Add query');

  await runSql(page, 'SELECT double(5)');

  await expect(page.getByRole('cell')).toHaveText(['10']);
});

test('two devices that decrement at once subtract 2', async ({
  page,
  api,
  openBrowser,
}) => {
  const dishes = await createDishes(api);
  const otherPage = await openBrowser();
  await openQueryEditor(page, api);
  await openQueryEditor(otherPage, api);
  // The second device runs its whole statement while the first one's batch is in transit.
  await page.route(
    '**/batch',
    async route => {
      await runSql(otherPage, DECREMENT_SQL);
      await expect(otherPage.getByText('1 row affected')).toBeVisible();
      await route.continue();
    },
    { times: 1 },
  );

  await runSql(page, DECREMENT_SQL);

  await expect(page.getByText('1 row affected')).toBeVisible();
  expect(await api.listRowValues(dishes)).toEqual([{ name: 'Soup', stock: 6 }]);
});

test('a batch whose response is lost is applied exactly once', async ({
  page,
  api,
}) => {
  const dishes = await createDishes(api);
  await openQueryEditor(page, api);
  await page.route(
    '**/batch',
    async route => {
      await route.fetch();
      await route.abort('connectionreset');
    },
    { times: 1 },
  );

  await runSql(page, DECREMENT_SQL);

  await expect(page.getByText('1 row affected')).toBeVisible();
  expect(await api.listRowValues(dishes)).toEqual([{ name: 'Soup', stock: 7 }]);
});

test('Undo reverts every batch of a statement', async ({ page, api }) => {
  await createDishes(api, Array(150).fill({ name: 'Soup', stock: 2 }));
  await openQueryEditor(page, api);
  await runSql(page, DECREMENT_SQL);

  await pressButton(page, 'Undo');

  await expect(page.getByText('Undone', { exact: true })).toBeVisible();
  await runSql(page, 'SELECT SUM(stock) FROM dishes');
  await expect(page.getByRole('cell')).toHaveText(['300']);
});

test('a result is exported as CSV', async ({ page, api }) => {
  await createDishes(api);
  await openQueryEditor(page, api);
  await runSql(page, 'SELECT name, stock * 2 AS doubled FROM dishes');

  const download = page.waitForEvent('download');
  await pressButton(page, 'Export CSV');

  const csv = await readFile(await (await download).path(), 'utf8');
  expect(csv).toContain('name,doubled\r\nSoup,16');
});

test('re-running a query on 10,000 rows after one changed transfers under 2 KB', async ({
  page,
  api,
}) => {
  const dishes = await createDishes(
    api,
    Array(10_000).fill({ name: 'Soup', stock: 1 }),
  );
  await openQueryEditor(page, api);
  await runSql(page, 'SELECT SUM(stock) FROM dishes');
  await expect(page.getByRole('cell')).toHaveText(['10000']);
  const liveRefreshes = ['/databases', '/tables'].map(path =>
    page.waitForEvent(
      'requestfinished',
      request => new URL(request.url()).pathname === path,
    ),
  );
  await api.post(`/databases/${dishes.databaseId}/batch`, {
    batchId: randomUUID(),
    changes: [
      {
        operation: 'update',
        tableId: dishes.id,
        rowId: dishes.rowIds[0],
        values: { stock: 2 },
      },
    ],
  });
  await Promise.all(liveRefreshes);
  const requests = [];
  page.on('request', request => requests.push(request));

  await pressButton(page, 'Run');

  await expect(page.getByRole('cell')).toHaveText(['10001']);
  const apiRequests = requests.filter(request =>
    request.url().startsWith(API_URL),
  );
  expect(apiRequests).toHaveLength(1);
  const byteCounts = Object.values(await apiRequests[0].sizes());
  expect(
    byteCounts.reduce((total, byteCount) => total + byteCount),
  ).toBeLessThan(2048);
});
