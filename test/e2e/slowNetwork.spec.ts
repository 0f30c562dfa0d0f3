import type { Page } from '@playwright/test';
import {
  fillCodeEditor,
  openDatabase,
  pressButton,
} from './support/appActions';
import { chooseFile } from './support/chooseFile';
import { expect, test } from './support/fixtures';
import { createDishes, launchAppOnDishes } from './support/gridActions';
import { API_URL } from './support/servers';
import { PHOTO } from './support/visitorFixtures';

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

test('a first grid page takes one round trip', async ({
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

test('a write statement shows how many rows it has saved', async ({
  page,
  api,
  openApp,
}) => {
  await createDishes(api, { rows: Array(200).fill(TEA) });
  await openApp();
  await openDatabase(page, 'Shop', 'Queries');
  await pressButton(page, 'Add query');
  await fillCodeEditor(
    page,
    'SQL',
    'UPDATE dishes SET price = 3 WHERE price < 3',
  );
  // The second batch stays unanswered.
  await page.route('**/batch', () => {});
  await page.route('**/batch', route => route.continue(), { times: 1 });

  await pressButton(page, 'Run');

  await expect(page.getByText('Saved 100 of 200 rows')).toBeVisible();
});

test('an upload shows the fraction that it has sent', async ({
  page,
  api,
  openApp,
}) => {
  await api.createDatabase();
  await openApp();
  await openDatabase(page, 'Shop', 'Files');
  await throttleNetwork(page);

  await pressButton(page, 'Add file');
  await chooseFile(page, 'Browse files', {
    name: 'menu.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.alloc(1_000_000),
  });

  await expect(
    page.getByRole('progressbar', { name: 'Uploading menu.pdf' }),
  ).toHaveAttribute('aria-valuenow', /^[1-9]\d?$/);
});

test("a row's thumbnail loads only when the row nears the screen", async ({
  page,
  api,
}) => {
  const table = await createDishes(api, {
    columns: [{ name: 'photo', type: 'fsimage' }],
    rows: Array(49).fill({}),
  });
  await api.uploadFile(table.databaseId, '/tea.png', PHOTO);
  await api.insertRows(table, [{ photo: '/tea.png' }]);
  await launchAppOnDishes(page, api);
  await page.getByRole('row').first().hover();
  await expect(page.getByTestId('thumbnail')).toHaveCount(0);

  await page.mouse.wheel(0, 3000);

  await expect(page.getByTestId('thumbnail')).toBeInViewport();
});
