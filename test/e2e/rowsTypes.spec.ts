import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { fillCodeEditor, getPreview, pressButton } from './support/appActions';
import { expect, test } from './support/fixtures';
import {
  createDishes,
  getField,
  pickDate,
  saveRowForm,
  launchAppOnDishes,
} from './support/gridActions';

const IMAGE_PATH = 'android/app/src/main/res/mipmap-mdpi/ic_launcher.png';

const ENTER_VALUE = {
  typing: (page: Page, name: string, text: string) =>
    getField(page, name).fill(text),
  datePicker: pickDate,
  toggle: (page: Page, name: string) =>
    page.getByRole('switch', { name }).check(),
  slider: (page: Page, name: string, text: string) =>
    page.getByRole('slider', { name }).fill(text),
  chips: (page: Page, name: string, text: string) =>
    page.getByRole('group', { name }).getByLabel(text).click(),
  async filePicker(page: Page, name: string, fileName: string) {
    await pressButton(page, new RegExp(`^(Choose )?${name}$`));
    await page
      .getByRole('dialog')
      .getByRole('button', { name: fileName })
      .click();
  },
};

/** The type, its control, what the user enters, what the grid shows, and what is stored. */
const TYPE_CASES = [
  ['varchar', 'typing', 'Crème 🍵', 'Crème 🍵', 'Crème 🍵'],
  ['text', 'typing', 'One\nTwo', 'One Two', 'One\nTwo'],
  ['int', 'typing', '-7', '-7', -7],
  ['number', 'typing', '0.125', '0.125', 0.125],
  ['currency', 'typing', '19.99', '19.99', 1999],
  [
    'url',
    'typing',
    'https://a.example',
    'https://a.example',
    'https://a.example',
  ],
  ['email', 'typing', 'a@example.com', 'a@example.com', 'a@example.com'],
  ['tel', 'typing', '+1 555 0100', '+1 555 0100', '+1 555 0100'],
  ['date', 'datePicker', '2027-03-01', 'Mar 1, 2027', '2027-03-01'],
  [
    'datetime',
    'datePicker',
    '2027-06-10T19:30',
    'Jun 10, 2027, 7:30 PM',
    '2027-06-10T19:30:00Z',
  ],
  ['bool', 'toggle', '', 'true', true],
  ['range', 'slider', '0.3', '0.3', 0.3],
  ['enum', 'chips', 'cold', 'cold', 'cold'],
  ['set', 'chips', 'hot', 'hot', ['hot']],
  ['image', 'filePicker', 'logo.png', 'logo.png', '/logo.png'],
  ['fsimage', 'filePicker', 'logo.png', 'logo.png', '/logo.png'],
  ['file', 'filePicker', 'notes.txt', 'notes.txt', '/notes.txt'],
] as const;

const OPTIONS_BY_TYPE = {
  enum: { values: ['hot', 'cold'] },
  set: { values: ['hot', 'cold'] },
  range: { min: 0, max: 1, step: 0.1 },
};

test('every column type round-trips through the form, the grid and SQL', async ({
  page,
  api,
}) => {
  const columns = TYPE_CASES.map(([type]) => ({
    name: `a_${type}`,
    type,
    options: OPTIONS_BY_TYPE[type],
  }));
  const table = await createDishes(api, { columns });
  await api.uploadFile(
    table.databaseId,
    '/logo.png',
    await readFile(IMAGE_PATH),
  );
  await api.uploadFile(table.databaseId, '/notes.txt', 'Notes');
  await launchAppOnDishes(page, api);

  await pressButton(page, 'Add row');
  for (const [type, control, input] of TYPE_CASES) {
    await ENTER_VALUE[control](page, `a_${type}`, input);
  }
  await saveRowForm(page);
  await expect(page.getByRole('cell')).toContainText(
    TYPE_CASES.map(([, , , gridText]) => gridText),
  );

  await pressButton(page, 'More');
  await pressButton(page, 'Query with SQL');
  await fillCodeEditor(page, 'SQL', 'INSERT INTO dishes SELECT * FROM dishes');
  await pressButton(page, 'Run');

  const expected = Object.fromEntries(
    TYPE_CASES.map(([type, , , , storedValue]) => [`a_${type}`, storedValue]),
  );
  await expect
    .poll(() => api.listRowValues(table))
    .toEqual([expected, expected]);
});

test('a datatype’s input HTML shows and supplies the value', async ({
  page,
  api,
}) => {
  const { id: databaseId } = await api.createDatabase();
  const customType = await api.post('/types', {
    databaseId,
    name: 'stars',
    baseType: 'int',
    validator: 'value <= 3',
    inputHtml: '<select><option>1<option>2<option>3</select>',
  });
  const table = await api.createTable(databaseId, 'dishes', [
    { name: 'rating', type: 'int', customTypeId: customType.id },
  ]);
  await api.insertRows(table, [{ rating: 2 }]);
  await launchAppOnDishes(page, api);
  await page.getByRole('row').click();
  const select = getPreview(page, 'rating').getByRole('combobox');
  await expect(select).toHaveValue('2');

  await select.selectOption('3');
  await saveRowForm(page);

  expect(await api.listRowValues(table)).toEqual([{ rating: 3 }]);
});

test.describe('on a German phone', () => {
  test.use({ locale: 'de-DE', timezoneId: 'Europe/Berlin' });

  test('a price typed with a decimal comma survives a second save', async ({
    page,
    api,
  }) => {
    const table = await createDishes(api);
    await launchAppOnDishes(page, api);
    await pressButton(page, 'Add row');
    await getField(page, 'price').fill('4,5');
    await saveRowForm(page);
    expect(await api.listRowValues(table)).toMatchObject([{ price: 450 }]);

    await page.getByRole('row').click();
    await expect(getField(page, 'price')).toHaveValue('4,50');
    await getField(page, 'name').fill('Tee');
    await saveRowForm(page);

    expect(await api.listRowValues(table)).toEqual([
      { name: 'Tee', price: 450 },
    ]);
  });

  test('a datetime is stored in UTC and shown in local time', async ({
    page,
    api,
  }) => {
    const table = await createDishes(api, {
      columns: [{ name: 'served', type: 'datetime' }],
    });
    await launchAppOnDishes(page, api);
    await pressButton(page, 'Add row');

    await pickDate(page, 'served', '2027-06-10T19:30');
    await saveRowForm(page);

    await expect(page.getByRole('cell')).toContainText('19:30');
    expect(await api.listRowValues(table)).toEqual([
      { served: '2027-06-10T17:30:00Z' },
    ]);
  });
});

test.describe('at UTC+13', () => {
  test.use({ timezoneId: 'Pacific/Auckland' });

  test('a picked date stays the same day at UTC-8', async ({
    page,
    browser,
    api,
  }) => {
    const table = await createDishes(api, {
      columns: [
        { name: 'added', type: 'date' },
        { name: 'name', type: 'varchar' },
      ],
    });
    await launchAppOnDishes(page, api);
    await pressButton(page, 'Add row');
    await pickDate(page, 'added', '2027-03-01');
    await saveRowForm(page);

    const westernPage = await browser.newPage({
      timezoneId: 'America/Los_Angeles',
    });
    await launchAppOnDishes(westernPage, api);
    await westernPage.getByRole('row', { name: 'Mar 1, 2027' }).click();
    await pressButton(westernPage, 'added');
    await expect(westernPage.getByTestId('date-picker')).toHaveValue(
      '2027-03-01',
    );
    await getField(westernPage, 'name').fill('Tea');
    await saveRowForm(westernPage);
    await westernPage.close();

    expect(await api.listRowValues(table)).toEqual([
      { added: '2027-03-01', name: 'Tea' },
    ]);
  });
});
