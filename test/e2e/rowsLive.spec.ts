import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { expect, test } from './support/fixtures';
import {
  createDishes,
  getField,
  saveRowForm,
  launchAppOnDishes,
} from './support/gridActions';
import type { TestApi } from './support/TestApi';

function updateRow(api: TestApi, table, rowIndex: number, values: object) {
  return api.post(`/databases/${table.databaseId}/batch`, {
    batchId: randomUUID(),
    changes: [
      {
        operation: 'update',
        tableId: table.id,
        rowId: table.rowIds[rowIndex],
        values,
      },
    ],
  });
}

/** The preview derives AppState from the document's visibility. */
function setVisibility(page: Page, visibilityState: 'hidden' | 'visible') {
  return page.evaluate(value => {
    Object.defineProperty(document, 'visibilityState', {
      value,
      configurable: true,
    });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);
}

test('changes made while the app is in the background reach the open form and the grid', async ({
  page,
  api,
}) => {
  const table = await createDishes(api, {
    rows: [{ name: 'Tea', price: 250 }],
  });
  const socket = page.waitForEvent('websocket');
  await launchAppOnDishes(page, api);
  await page.getByRole('row').click();
  await getField(page, 'name').fill('Green tea');
  await Promise.all([
    (await socket).waitForEvent('close'),
    setVisibility(page, 'hidden'),
  ]);

  await updateRow(api, table, 0, { price: 300 });
  await api.insertRows(table, [{ name: 'Bun', price: 180 }]);
  await setVisibility(page, 'visible');

  await expect(page.getByText('Row changed by someone else')).toBeVisible();
  await saveRowForm(page);
  await expect(page.getByRole('cell')).toHaveText([
    'Green tea',
    '3.00',
    'Bun',
    '1.80',
  ]);
});

test('another device’s edit refreshes the grid without moving it', async ({
  page,
  api,
}) => {
  const rows = Array.from({ length: 50 }, (_, index) => ({
    name: `Dish ${index}`,
  }));
  const table = await createDishes(api, { rows });
  await launchAppOnDishes(page, api);
  const row = page.getByRole('row', { name: 'Dish 25' });
  await row.scrollIntoViewIfNeeded();
  const { y } = await row.boundingBox();

  await updateRow(api, table, 25, { price: 999 });

  await expect(row).toContainText('9.99');
  expect(await row.boundingBox()).toMatchObject({ y });
});
