import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { openDatabase, pressButton } from './support/appActions';
import { chooseFile } from './support/chooseFile';
import { expect, test as baseTest } from './support/fixtures';

const test = baseTest.extend<{
  table: { id: string; databaseId: string; name: string };
}>({
  table: async ({ page, api, openApp }, provide) => {
    const database = await api.createDatabase('Shop');
    const table = await api.createTable(database.id, 'dishes', [
      { name: 'name', type: 'varchar' },
      { name: 'price', type: 'currency' },
    ]);
    await api.insertRows(table, [{ name: '=1+1', price: 250 }]);
    await openApp();
    await openDatabase(page, 'Shop');
    await pressButton(page, /^dishes/);
    await expect(page.getByText('=1+1')).toBeVisible();
    await provide(table);
  },
});

async function startImport(page: Page, buffer: Buffer) {
  await pressButton(page, 'More');
  await pressButton(page, 'Import CSV');
  await chooseFile(page, 'Choose a CSV file', {
    name: 'menu.csv',
    mimeType: 'text/csv',
    buffer,
  });
}

test('a Windows file becomes a new table once its date order is answered', async ({
  page,
  api,
  table,
}) => {
  await startImport(
    page,
    Buffer.from(
      'dish;size;added\r\nCrème brûlée;0,2 l;03/04/2027\r\n',
      'latin1',
    ),
  );
  await pressButton(page, 'Import into');
  await page.getByRole('radio', { name: 'A new table' }).click();

  await page.getByRole('radio', { name: '4 March 2027' }).click();
  await pressButton(page, 'Import 1 row');

  await expect(
    page.getByRole('row').filter({ hasText: 'Crème brûlée' }),
  ).toBeVisible();
  const tables = await api.get(`/tables?databaseId=${table.databaseId}`);
  const menu = tables.find(({ name }: { name: string }) => name === 'menu');
  expect(await api.listRowValues(menu)).toEqual([
    { dish: 'Crème brûlée', size: '0,2 l', added: '2027-03-04' },
  ]);
});

test('Undo removes the rows imported into an existing table', async ({
  page,
  api,
  table,
}) => {
  await startImport(page, Buffer.from('Name,Price\nTea,2.50\nBun,3\n'));
  await pressButton(page, 'Import 2 rows');
  const importedRow = page.getByRole('row').filter({ hasText: 'Bun' });
  await expect(importedRow).toBeVisible();

  await pressButton(page, 'Undo');

  await expect(importedRow).toBeHidden();
  expect(await api.listRowValues(table)).toHaveLength(1);
});

test('a table is exported with its formula cells as text', async ({
  page,
  table,
}) => {
  await pressButton(page, 'More');

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, 'Export CSV'),
  ]);

  expect(download.suggestedFilename()).toBe(`${table.name}.csv`);
  expect(await readFile(await download.path(), 'utf8')).toBe(
    "\ufeffname,price\r\n'=1+1,2.50\r\n",
  );
});
