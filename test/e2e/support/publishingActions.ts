import { expect, type Locator, type Page } from '@playwright/test';
import { getCodeEditor, pressButton } from './appActions';
import { createUniqueName, type TestApi } from './TestApi';
import { PHOTO } from './visitorFixtures';

/** Creates the database "Shop" with a table of dishes and a saved query that reads it. */
export async function createMenu(api: TestApi) {
  const { id: databaseId } = await api.createDatabase();
  await api.uploadFile(databaseId, '/img/tea.png', PHOTO);
  const table = await api.createTable(databaseId, 'dishes', [
    { name: 'name', type: 'varchar' },
    { name: 'price', type: 'currency' },
    { name: 'photo', type: 'fsimage' },
    { name: 'added', type: 'date' },
  ]);
  await api.insertRows(table, [
    { name: 'Tea', price: 250, photo: '/img/tea.png', added: '2027-03-01' },
    { name: 'Bun', price: 320 },
  ]);
  const query = await api.post('/queries', {
    databaseId,
    name: 'All dishes',
    sql: 'SELECT * FROM dishes',
  });
  return { databaseId, table, queryId: query.id };
}

export function createSite(api: TestApi, databaseId: string, html: string) {
  return api.post('/sites', {
    databaseId,
    slug: createUniqueName('cafe'),
    pages: [{ path: '/', title: 'Home', html }],
  });
}

/** Presses the list row whose text includes `text`. */
export function pressRow(scope: Page | Locator, text: string) {
  return scope.getByRole('button', { name: text }).click();
}

/** Presses the "+" button `addLabel`, and submits its prompt. */
export async function addNamedObject(
  page: Page,
  addLabel: string,
  name: string,
) {
  await pressButton(page, addLabel);
  await page.getByRole('dialog').getByRole('textbox').fill(name);
  await pressButton(page, 'Create');
}

export async function insertFromMenu(page: Page, itemName: string) {
  await expect(getCodeEditor(page, 'HTML')).toBeVisible();
  await pressButton(page, 'Insert');
  await pressRow(page.getByRole('dialog'), itemName);
}

export async function saveEditor(page: Page) {
  const saveButton = page.getByRole('button', { name: 'Save', exact: true });
  await saveButton.click();
  await expect(saveButton).toBeDisabled();
  await expect(saveButton).toHaveAttribute('aria-busy', 'false');
}

/** Presses Publish in the site editor, and returns the URL that Share offers. */
export async function publishSite(page: Page): Promise<string> {
  await pressButton(page, 'Publish');
  await pressButton(page, 'Share');
  return readClipboard(page);
}

export function readClipboard(page: Page): Promise<string> {
  return page.evaluate(() => navigator.clipboard.readText());
}
