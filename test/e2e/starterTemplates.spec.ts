import { getWebView, pressButton } from './support/appActions';
import { expect, test } from './support/fixtures';
import { createUniqueName, type TestApi } from './support/TestApi';

async function publishTemplate(api: TestApi, template: string) {
  const database = await api.post('/databases/from-template', {
    template,
    name: createUniqueName(template),
  });
  const [site] = await api.get(`/sites?databaseId=${database.id}`);
  return api.post(`/sites/${site.id}/publish`);
}

test('a new user opens a live café site in six taps', async ({
  page,
  openApp,
}) => {
  const name = createUniqueName('cafe');
  await openApp();

  await pressButton(page, 'Create database');
  await page.keyboard.type(name);
  await page.getByRole('radio', { name: 'Café site' }).click();
  await pressButton(page, 'Create database');
  await page.getByRole('button', { name }).click();
  await pressButton(page, 'Publish');
  await pressButton(page, 'Open');

  await expect(
    getWebView(page, 'Live site').getByRole('heading', {
      name: 'Flat white $4.20',
    }),
  ).toBeVisible();
});

test('a visitor books a table on the café site', async ({ page, api }) => {
  const site = await publishTemplate(api, 'cafe');
  await page.goto(site.url);

  await page.getByRole('link', { name: 'Book a table' }).click();
  await page.getByLabel('Name').fill('Guest A');
  await page.getByLabel('E-mail').fill('guest@example.com');
  await page.getByLabel('Date and time').fill('2027-06-10T19:30');
  await pressButton(page, 'Request booking');

  await expect(page.getByText('We will confirm your table')).toBeVisible();
  const tables = await api.get(`/tables?databaseId=${site.databaseId}`);
  const bookings = tables.find(table => table.name === 'bookings');
  expect(await api.listRowValues(bookings)).toMatchObject([
    { name: 'Guest A', guests: 2, status: 'new' },
  ]);
});

test('the catalogue filters its products by the search text', async ({
  page,
  api,
}) => {
  await page.goto((await publishTemplate(api, 'catalogue')).url);

  await page.getByRole('searchbox').fill('brass');

  await expect(page.getByRole('heading', { level: 2 })).toHaveText([
    'Brass ruler',
  ]);
});
