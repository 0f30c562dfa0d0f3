import { goBack, pressButton } from './support/appActions';
import { expect, test } from './support/fixtures';
import {
  createDishes,
  getField,
  openDishes,
  saveRowForm,
  launchAppOnDishes,
} from './support/gridActions';
import { readStoredText } from './support/readStoredText';
import { API_URL } from './support/servers';

const TEA = { name: 'Tea', price: 250 };

test('a loaded grid opens offline with cached rows and a disabled add button', async ({
  page,
  api,
}) => {
  await createDishes(api, { rows: [TEA] });
  await launchAppOnDishes(page, api);
  await expect(page.getByRole('row')).toBeVisible();
  await goBack(page);

  await page.context().setOffline(true);
  await pressButton(page, /^dishes/);

  await expect(page.getByRole('cell')).toHaveText(['Tea', '2.50']);
  await expect(page.getByRole('status')).toContainText('Offline');
  await expect(page.getByRole('button', { name: 'Add row' })).toBeDisabled();
});

test('the app reconnects by itself after the server was unreachable', async ({
  page,
  api,
}) => {
  const table = await createDishes(api, { rows: [TEA] });
  await launchAppOnDishes(page, api);
  await expect(page.getByRole('row')).toBeVisible();
  await page.route(`${API_URL}/**`, route => route.abort());
  await api.insertRows(table, [{ name: 'Bun' }]);
  await expect(page.getByRole('status')).toContainText('Offline');

  await page.unrouteAll();

  await expect(page.getByRole('row', { name: 'Bun' })).toBeVisible();
  await expect(page.getByRole('status')).toBeHidden();
});

test('visited screens draw after a cold start without waiting for a request', async ({
  page,
  api,
}) => {
  await createDishes(api, { rows: [TEA] });
  await launchAppOnDishes(page, api);
  await expect(page.getByRole('row')).toBeVisible();
  await expect.poll(() => readStoredText(page)).toContain('Tea');
  await page.route(`${API_URL}/**`, () => {});

  await page.reload();
  await openDishes(page);
  await page.getByRole('row').click();

  await expect(getField(page, 'price')).toHaveValue('2.50');
});

test('a save whose response is lost is applied exactly once', async ({
  page,
  api,
}) => {
  const table = await createDishes(api);
  await launchAppOnDishes(page, api);
  await page.route(
    /\/batch$/,
    async route => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await pressButton(page, 'Add row');
  await getField(page, 'name').fill('Tea');

  await saveRowForm(page);

  expect(await api.get(`/tables/${table.id}/changes`)).toMatchObject([
    { operation: 'insert', values: { name: 'Tea' } },
  ]);
});
