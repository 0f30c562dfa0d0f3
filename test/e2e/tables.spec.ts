import {
  fillCodeEditor,
  getPreview,
  openDatabase,
  openTab,
  pressButton,
} from './support/appActions';
import {
  addColumn,
  selectOption,
  startColumn,
} from './support/designerActions';
import { expect, test } from './support/fixtures';
import type { TestApi } from './support/TestApi';

async function createDishes(api: TestApi) {
  const database = await api.createDatabase('Shop');
  const table = await api.createTable(database.id, 'dishes', [
    { name: 'name', type: 'varchar' },
    { name: 'price', type: 'varchar' },
  ]);
  await api.insertRows(table, [
    { name: 'Tea', price: '3.80' },
    { name: 'Soup', price: 'ask staff' },
  ]);
  return table;
}

test('a designed table gives a new row its defaults', async ({
  page,
  api,
  openApp,
}) => {
  await api.createDatabase('Shop');
  await openApp();
  await openDatabase(page, 'Shop');

  await pressButton(page, 'Add table');
  await page.getByLabel('Table name').fill('tickets');
  await startColumn(page, 'id', 'int');
  await page.getByRole('switch', { name: 'Auto-increment' }).check();
  await pressButton(page, 'Done');
  await addColumn(page, 'subject');
  await startColumn(page, 'status', 'enum');
  await page.getByLabel('Values').fill('open\nclosed');
  await page.getByRole('radio', { name: 'open' }).click();
  await pressButton(page, 'Done');
  await pressButton(page, 'Create table');
  await page.getByRole('button', { name: 'Add row' }).last().click();
  await page.getByRole('textbox', { name: 'subject' }).fill('Kettle');
  await pressButton(page, 'Save');

  await expect(page.getByRole('row', { name: /Kettle/ })).toHaveText(
    /1.*Kettle.*open/,
  );
});

test('a type change succeeds once its failing row is corrected', async ({
  page,
  api,
  openApp,
}) => {
  const table = await createDishes(api);
  await openApp();
  await openDatabase(page, 'Shop');
  await pressButton(page, 'Design dishes');
  await pressButton(page, /^price/);
  await selectOption(page, 'Type', 'currency');
  await pressButton(page, 'Done');

  await pressButton(page, 'Save changes');
  await pressButton(page, /ask staff/);
  await page.getByRole('textbox', { name: 'price' }).fill('6');
  await pressButton(page, 'Save');
  await pressButton(page, 'Save changes');
  await pressButton(page, 'Apply changes');

  await expect(page.getByText('2 rows · 2 columns')).toBeVisible();
  expect(await api.listRowValues(table)).toEqual([
    { name: 'Tea', price: 380 },
    { name: 'Soup', price: 600 },
  ]);
});

test('renaming a column lists the component that uses it, and keeps the values', async ({
  page,
  api,
  openApp,
}) => {
  const table = await createDishes(api);
  const { databaseId } = table;
  const query = await api.post('/queries', {
    databaseId,
    name: 'All dishes',
    sql: 'SELECT * FROM dishes',
  });
  const component = await api.post('/components', {
    databaseId,
    name: 'Price list',
    html: '{{#rows}}{{price}}{{/rows}}',
    queryId: query.id,
  });
  await api.post(`/components/${component.id}/deploy`);
  await openApp();
  await openDatabase(page, 'Shop');
  await pressButton(page, 'Design dishes');

  await pressButton(page, /^price/);
  await page.getByLabel('Column name').fill('cost');
  await pressButton(page, 'Done');
  await pressButton(page, 'Save changes');
  await expect(page.getByText('Price list')).toBeVisible();
  await pressButton(page, 'Apply changes');

  await expect(page.getByText('2 rows · 2 columns')).toBeVisible();
  expect(await api.listRowValues(table)).toContainEqual({
    name: 'Tea',
    cost: '3.80',
  });
});

test('deleting a table returns to the Tables tab without it', async ({
  page,
  api,
  openApp,
}) => {
  await createDishes(api);
  await openApp();
  await openDatabase(page, 'Shop');
  await pressButton(page, 'Design dishes');

  await pressButton(page, 'Delete table');
  await expect(page.getByText(/Its 2 rows/)).toBeVisible();
  await pressButton(page, 'Delete');

  await expect(page.getByText('No tables yet')).toBeVisible();
});

test('the starter custom view previews the rows', async ({
  page,
  api,
  openApp,
}) => {
  await createDishes(api);
  await openApp();
  await openDatabase(page, 'Shop');
  await pressButton(page, 'Design dishes');

  await pressButton(page, /^HTML/);
  await pressButton(page, 'List of rows');
  await openTab(page, 'Preview');

  await expect(getPreview(page, 'Custom view').getByRole('heading')).toHaveText(
    ['Tea', 'Soup'],
  );
});

test('a datatype written in the app refuses an invalid value', async ({
  page,
  api,
  openApp,
}) => {
  const database = await api.createDatabase('Shop');
  await openApp();
  await openDatabase(page, 'Shop');

  await pressButton(page, /^Datatypes/);
  await pressButton(page, 'Add datatype');
  await page.getByLabel('Name').fill('postcode');
  await fillCodeEditor(page, 'Validation', 'value.length === 5');
  await pressButton(page, 'Save');
  await expect(page.getByRole('heading', { name: 'postcode' })).toBeVisible();

  const [{ id: customTypeId }] = await api.get(
    `/types?databaseId=${database.id}`,
  );
  const table = await api.createTable(database.id, 'shops', [
    { name: 'zip', type: 'varchar', customTypeId },
  ]);
  await expect(api.insertRows(table, [{ zip: '12' }])).rejects.toThrow(
    'must be a valid postcode',
  );
});
