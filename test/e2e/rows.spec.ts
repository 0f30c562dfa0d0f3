import { fillCodeEditor, getPreview, pressButton } from './support/appActions';
import { expect, test } from './support/fixtures';
import {
  createDishes,
  getField,
  saveRowForm,
  launchAppOnDishes,
} from './support/gridActions';

const TEA = { name: 'Tea', price: 250 };

test('a value outside an enum is rejected with the column’s name', async ({
  page,
  api,
}) => {
  const table = await createDishes(api, {
    columns: [
      { name: 'status', type: 'enum', options: { values: ['open', 'closed'] } },
    ],
  });
  await launchAppOnDishes(page, api);
  await pressButton(page, 'More');
  await pressButton(page, 'Query with SQL');

  await fillCodeEditor(
    page,
    'SQL',
    "INSERT INTO dishes (status) VALUES ('pending')",
  );
  await pressButton(page, 'Run');

  await expect(
    page.getByText('Column "status" must be one of: open, closed'),
  ).toBeVisible();
  expect(await api.listRowValues(table)).toEqual([]);
});

test('a missing required value is rejected with the column’s name', async ({
  page,
  api,
}) => {
  const table = await createDishes(api, {
    columns: [{ name: 'title', type: 'varchar', required: true }],
  });
  await launchAppOnDishes(page, api);
  await pressButton(page, 'Add row');

  await pressButton(page, 'Save');

  await expect(page.getByRole('alert')).toHaveText(
    'Column "title" is required.',
  );
  expect(await api.listRowValues(table)).toEqual([]);
});

test('untouched required columns take their defaults', async ({
  page,
  api,
}) => {
  const table = await createDishes(api, {
    columns: [
      {
        name: 'id',
        type: 'int',
        required: true,
        defaultGenerator: 'autoIncrement',
      },
      { name: 'stock', type: 'int', required: true, defaultValue: 0 },
      { name: 'vegan', type: 'bool', required: true, defaultValue: false },
    ],
  });
  await launchAppOnDishes(page, api);
  await pressButton(page, 'Add row');

  await saveRowForm(page);

  expect(await api.listRowValues(table)).toEqual([
    { id: 1, stock: 0, vegan: false },
  ]);
});

test('search, filter and sort apply to all pages', async ({ page, api }) => {
  const rows = Array.from({ length: 120 }, (_, index) => ({
    name: `Dish ${index}`,
    price: index,
  }));
  await createDishes(api, { rows });
  await launchAppOnDishes(page, api);
  await expect(page.getByText('1–50 of 120')).toBeVisible();

  await page.getByRole('columnheader', { name: 'price' }).click();
  await page.getByRole('columnheader', { name: 'price' }).click();
  await page.getByRole('searchbox').fill('7');
  await pressButton(page, 'Filter');
  await getField(page, 'Value').fill('Dish 1');
  await pressButton(page, 'Apply filter');

  await expect(page.getByRole('cell', { name: 'Dish' })).toHaveText([
    'Dish 117',
    'Dish 107',
    'Dish 17',
  ]);
});

test('the header stays in view while the rows scroll', async ({
  page,
  api,
}) => {
  await createDishes(api, { rows: Array(50).fill(TEA) });
  await launchAppOnDishes(page, api);

  await page.getByRole('row').nth(30).scrollIntoViewIfNeeded();

  await expect(page.getByRole('row').first()).not.toBeInViewport();
  await expect(
    page.getByRole('columnheader', { name: 'name' }),
  ).toBeInViewport();
});

test('a reference is picked by searching and shown by its label', async ({
  page,
  api,
}) => {
  const database = await api.createDatabase();
  const categories = await api.createTable(database.id, 'categories', [
    { name: 'id', type: 'int', unique: true },
    { name: 'label', type: 'varchar' },
  ]);
  await api.insertRows(categories, [
    { id: 10, label: 'Drinks' },
    { id: 20, label: 'Bakery' },
  ]);
  const reference = {
    tableId: categories.id,
    columnId: categories.columns[0].id,
  };
  const dishes = await api.createTable(database.id, 'dishes', [
    { name: 'category', type: 'int', reference },
  ]);
  await launchAppOnDishes(page, api);
  await pressButton(page, 'Add row');

  await pressButton(page, 'category');
  await page.getByRole('searchbox').fill('bak');
  await expect(page.getByRole('radio')).toHaveCount(1);
  await page.getByRole('radio', { name: 'Bakery' }).click();
  await saveRowForm(page);

  await expect(page.getByRole('cell')).toHaveText('Bakery');
  expect(await api.listRowValues(dishes)).toEqual([{ category: 20 }]);
});

test('Undo reverts an edit', async ({ page, api }) => {
  await createDishes(api, { rows: [TEA] });
  await launchAppOnDishes(page, api);
  await page.getByRole('row').click();
  await getField(page, 'price').fill('19.99');
  await saveRowForm(page);
  await expect(page.getByRole('cell')).toHaveText(['Tea', '19.99']);

  await pressButton(page, 'Undo');

  await expect(page.getByRole('cell')).toHaveText(['Tea', '2.50']);
});

test('a deleted row is restored from Recent changes', async ({ page, api }) => {
  const table = await createDishes(api, { rows: [TEA] });
  await launchAppOnDishes(page, api);
  await page.getByRole('row').click();
  await pressButton(page, 'More');
  await pressButton(page, 'Delete row');
  await pressButton(page, 'Delete');
  await expect(page.getByText('No rows yet')).toBeVisible();

  await pressButton(page, 'More');
  await pressButton(page, 'Recent changes');
  await page.getByRole('tab', { name: 'Deleted rows' }).click();
  await pressButton(page, 'Restore: Deleted Tea');

  await expect.poll(() => api.listRowValues(table)).toEqual([TEA]);
});

test('the custom view renders the page of rows', async ({ page, api }) => {
  const table = await createDishes(api, { rows: [TEA] });
  await api.put(`/tables/${table.id}`, {
    version: table.version,
    customHtml: '{{#rows}}<p>{{name}} costs {{price}}</p>{{/rows}}',
    customCss: 'p { color: rgb(1, 2, 3) }',
    customJs: 'root.querySelector("p").append("!")',
  });
  await launchAppOnDishes(page, api);

  await pressButton(page, 'Custom view');

  await expect(
    getPreview(page, 'Custom view').getByText('Tea costs 2.50!'),
  ).toHaveCSS('color', 'rgb(1, 2, 3)');
});
