import { expect, type Page } from '@playwright/test';
import { launchApp, openDatabase, pressButton } from './appActions';
import type { TestApi } from './TestApi';

const DISH_COLUMNS = [
  { name: 'name', type: 'varchar' },
  { name: 'price', type: 'currency' },
];

/** Creates the database "Shop" with the table "dishes". */
export async function createDishes(
  api: TestApi,
  {
    columns = DISH_COLUMNS,
    rows = [],
  }: { columns?: object[]; rows?: object[] } = {},
) {
  const database = await api.createDatabase('Shop');
  const table = await api.createTable(database.id, 'dishes', columns);
  return { ...table, rowIds: await api.insertRows(table, rows) };
}

/** Starts on the Database list. */
export async function openDishes(page: Page) {
  await openDatabase(page, 'Shop');
  await pressButton(page, /^dishes/);
}

export async function launchAppOnDishes(page: Page, user: TestApi) {
  await launchApp(page, user);
  await openDishes(page);
}

export function getField(page: Page, columnName: string) {
  return page.getByRole('textbox', { name: columnName, exact: true });
}

export async function saveRowForm(page: Page) {
  await pressButton(page, 'Save');
  await expect(
    page.getByRole('searchbox', { name: 'Search rows' }),
  ).toBeVisible();
}

/** `value` is local time, as `2027-03-01` or `2027-06-10T19:30`. */
export async function pickDate(page: Page, columnName: string, value: string) {
  await pressButton(page, columnName);
  await page.getByTestId('date-picker').fill(value);
  await pressButton(page, 'Done');
}
