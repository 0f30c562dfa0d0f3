/** Whole jobs, done through the screens alone, from a new account to a visitor's browser. */
import type { Page } from '@playwright/test';
import {
  fillCodeEditor,
  getCodeEditor,
  getPreview,
  goBack,
  openTab,
  pressButton,
} from './support/appActions';
import { addColumn, selectOption } from './support/designerActions';
import {
  addNamedObject,
  insertFromMenu,
  pressRow,
  publishSite,
  readClipboard,
  saveEditor,
} from './support/publishingActions';
import { createUniqueName } from './support/TestApi';
import { expect, PHOTO, test } from './support/visitorFixtures';

test.slow();

test.beforeEach(async ({ page, openApp }) => {
  await openApp();
  await pressButton(page, 'Add database');
  await fillField(page, 'Name', 'Corner café');
  await pressButton(page, 'Create database');
});

function fillField(page: Page, name: string, text: string) {
  return page.getByRole('textbox', { name, exact: true }).fill(text);
}

/** Ends on the new table's grid. */
async function designTable(
  page: Page,
  name: string,
  typeByColumnName: Record<string, string>,
) {
  await pressButton(page, 'Add table');
  await fillField(page, 'Table name', name);
  for (const [columnName, type] of Object.entries(typeByColumnName)) {
    await addColumn(page, columnName, type);
  }
  await pressButton(page, 'Create table');
  await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
}

async function startDish(page: Page, name: string, price: string) {
  await page.getByRole('button', { name: 'Add row' }).last().click();
  await fillField(page, 'name', name);
  await fillField(page, 'price', price);
}

async function uploadPhoto(page: Page) {
  await pressButton(page, 'photo');
  const fileChooser = page.waitForEvent('filechooser');
  await pressRow(page, 'Photo library');
  await (
    await fileChooser
  ).setFiles({ name: 'tea.png', mimeType: 'image/png', buffer: PHOTO });
  await expect(page.getByRole('dialog')).toBeHidden();
}

async function saveRow(page: Page, expectedText: string) {
  await pressButton(page, 'Save');
  await expect(page.getByRole('row', { name: expectedText })).toBeVisible();
}

async function changePrice(page: Page, dishName: string, price: string) {
  await openTab(page, 'Tables');
  await pressButton(page, /^dishes/);
  await page.getByRole('row', { name: dishName }).click();
  await fillField(page, 'price', price);
  await saveRow(page, price);
}

async function runAndSaveQuery(page: Page, name: string, sql: string) {
  await openTab(page, 'Queries');
  await pressButton(page, 'Add query');
  await fillCodeEditor(page, 'SQL', sql);
  await pressButton(page, 'Run');
  await expect(page.getByRole('row', { name: /tea/i })).toBeVisible();
  await pressButton(page, 'Save');
  await fillField(page, 'Name', name);
  await pressButton(page.getByRole('dialog'), 'Save');
  await goBack(page);
}

/** Ends on the HTML tab of the component "menu". */
async function startMenuComponent(page: Page, queryName: string) {
  await openTab(page, 'Components');
  await addNamedObject(page, 'Add component', 'menu');
  await openTab(page, 'Query');
  await selectOption(page, 'Bound query', queryName);
  await openTab(page, 'HTML');
}

async function createBookingForm(page: Page) {
  await addNamedObject(page, 'Add component', 'booking');
  await insertFromMenu(page, 'Public form');
  await selectOption(page, 'Table', 'bookings');
  await page.getByRole('checkbox', { name: 'guest' }).click();
  await pressButton(page, 'Add form');
  await saveEditor(page);
  await goBack(page);
}

/** Returns the URL of a new site whose home page includes `componentNames`. */
async function publishComponents(page: Page, componentNames: string[]) {
  await openTab(page, 'Sites');
  await addNamedObject(page, 'Add site', createUniqueName('my-cafe'));
  await pressRow(page, 'My cafe');
  for (const name of componentNames) {
    await insertFromMenu(page, name);
    await expect(getCodeEditor(page, 'HTML')).toContainText(`{{> ${name}}}`);
  }
  await saveEditor(page);
  await goBack(page);
  const url = await publishSite(page);
  await goBack(page);
  return url;
}

test('a table becomes a site that shows a later edit on reload', async ({
  page,
  openBrowser,
}) => {
  await designTable(page, 'dishes', { name: 'varchar', price: 'currency' });
  for (const [name, price] of [
    ['Bun', '3.20'],
    ['Tea', '2.50'],
    ['Water', '0'],
  ]) {
    await startDish(page, name, price);
    await saveRow(page, name);
  }
  await goBack(page);
  await runAndSaveQuery(
    page,
    'Prices',
    'SELECT name.toUpperCase() AS dish, price FROM dishes WHERE price > 0 ORDER BY price',
  );
  await startMenuComponent(page, 'Prices');
  await fillCodeEditor(
    page,
    'HTML',
    '{{#rows}}<p>{{dish}} {{price}}</p>{{/rows}}',
  );
  await openTab(page, 'Preview');
  await expect(getPreview(page).getByRole('paragraph')).toHaveText([
    'TEA 2.50',
    'BUN 3.20',
  ]);
  await saveEditor(page);
  await goBack(page);

  const visitor = await openBrowser();
  await visitor.goto(await publishComponents(page, ['menu']));
  await expect(visitor.getByRole('paragraph')).toHaveText([
    'TEA 2.50',
    'BUN 3.20',
  ]);

  await changePrice(page, 'Tea', '3.90');
  await visitor.reload();
  await expect(visitor.getByRole('paragraph')).toHaveText([
    'BUN 3.20',
    'TEA 3.90',
  ]);
});

test("a café's site and its embed on a second origin show a new price and work with the app closed", async ({
  page,
  api,
  openBrowser,
  serveHostPage,
}) => {
  await designTable(page, 'bookings', { guest: 'varchar' });
  await goBack(page);
  await designTable(page, 'dishes', {
    name: 'varchar',
    price: 'currency',
    photo: 'fsimage',
  });
  await startDish(page, 'Tea', '2.50');
  await uploadPhoto(page);
  await saveRow(page, 'Tea');
  await goBack(page);
  await openTab(page, 'Components');
  await addNamedObject(page, 'Add component', 'menu');
  await pressButton(page, 'List of rows');
  await pressRow(page.getByRole('dialog'), 'dishes');
  await expect(getCodeEditor(page, 'HTML')).toContainText('{{price}}');
  await pressButton(page, 'Deploy');
  await pressButton(page, 'Copy');
  const hostPageUrl = serveHostPage(await readClipboard(page));
  await page.keyboard.press('Escape');
  await goBack(page);
  await createBookingForm(page);
  const siteUrl = await publishComponents(page, ['menu', 'booking']);

  const visitor = await openBrowser();
  async function checkBothPages(expectedPrice: string) {
    for (const url of [hostPageUrl, siteUrl]) {
      await visitor.goto(url);
      await expect(visitor.getByRole('article')).toContainText(expectedPrice);
      await expect(visitor.locator('img')).toHaveJSProperty('naturalWidth', 1);
    }
  }
  await checkBothPages('2.50');

  await changePrice(page, 'Tea', '2.80');
  await page.close();
  await checkBothPages('2.80');

  await fillField(visitor, 'Guest', 'Customer A');
  await pressButton(visitor, 'Send');
  await expect(visitor.getByText('Thank you.')).toBeVisible();
  const [database] = await api.get('/databases');
  const tables = await api.get(`/tables?databaseId=${database.id}`);
  const bookings = tables.find(table => table.name === 'bookings');
  expect(await api.listRowValues(bookings)).toEqual([{ guest: 'Customer A' }]);
});
