import type { Page } from '@playwright/test';
import { goBack, openDatabase, pressButton } from './support/appActions';
import { expect, test } from './support/fixtures';
import {
  createDishes,
  getField,
  openDishes,
  saveRowForm,
  signInToDishes,
} from './support/gridActions';
import { readStoredText } from './support/readStoredText';
import { API_URL } from './support/servers';

const TEA = { name: 'Tea', price: 250 };

/** 400 kbit/s with 400 ms of latency. */
async function throttleNetwork(page: Page) {
  const session = await page.context().newCDPSession(page);
  await session.send('Network.enable');
  await session.send('Network.emulateNetworkConditions', {
    offline: false,
    latency: 400,
    downloadThroughput: 50_000,
    uploadThroughput: 50_000,
  });
}

test('a loaded grid opens offline with cached rows and a disabled add button', async ({
  page,
  api,
}) => {
  await createDishes(api, { rows: [TEA] });
  await signInToDishes(page, api);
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
  await signInToDishes(page, api);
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
  await signInToDishes(page, api);
  await expect(page.getByRole('row')).toBeVisible();
  await expect.poll(() => readStoredText(page)).toContain('Tea');
  await page.route(`${API_URL}/**`, () => {});

  await page.reload();
  await openDishes(page);
  await page.getByRole('row').click();

  await expect(getField(page, 'price')).toHaveValue('2.50');
});

test('a first grid page takes one round trip on a slow network', async ({
  page,
  api,
  openApp,
}) => {
  await createDishes(api, { rows: Array(120).fill(TEA) });
  await openApp();
  await openDatabase(page, 'Shop');
  await expect(page.getByRole('button', { name: /^dishes/ })).toBeVisible();
  await throttleNetwork(page);
  // Every request but the first one for rows stays unanswered.
  await page.route(`${API_URL}/**`, () => {});
  await page.route(/\/rows\?/, route => route.continue(), { times: 1 });

  await pressButton(page, /^dishes/);

  await expect(page.getByText('1–50 of 120')).toBeVisible();
});

test('a save whose response is lost is applied exactly once', async ({
  page,
  api,
}) => {
  const table = await createDishes(api);
  await signInToDishes(page, api);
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
