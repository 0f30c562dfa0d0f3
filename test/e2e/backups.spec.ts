import type { FileChooser, Page } from '@playwright/test';
import { openDatabase, pressButton } from './support/appActions';
import { expect, test } from './support/fixtures';

async function restoreBackup(
  page: Page,
  file: Parameters<FileChooser['setFiles']>[0],
) {
  await pressButton(page, /Restore from a backup/);
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, /Backup file/);
  await (await fileChooser).setFiles(file);
  await page.getByRole('textbox', { name: 'Name' }).fill('Shop copy');
  await pressButton(page, 'Restore');
}

test.beforeEach(async ({ page, api, openApp }) => {
  const database = await api.createDatabase();
  const dishes = await api.createTable(database.id, 'dishes', [
    { name: 'name', type: 'varchar' },
  ]);
  await api.insertRows(dishes, [{ name: 'Tea' }]);
  await openApp();
  await openDatabase(page, 'Shop', 'Settings');
  await pressButton(page, /Backup/);
});

test('a saved backup restores as a new database', async ({ page }) => {
  const download = page.waitForEvent('download');
  await pressButton(page, 'Save backup');

  await restoreBackup(page, await (await download).path());

  await openDatabase(page, 'Shop copy');
  await pressButton(page, /^dishes/);
  await expect(page.getByText('Tea', { exact: true })).toBeVisible();
});

test('a corrupt backup names the cause', async ({ page }) => {
  await restoreBackup(page, {
    name: 'Shop.zip',
    mimeType: 'application/zip',
    buffer: Buffer.from('PK'),
  });

  await expect(page.getByText('This file is not a zip file')).toBeVisible();
});
