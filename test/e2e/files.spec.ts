import type { Page } from '@playwright/test';
import {
  fillCodeEditor,
  openDatabase,
  pressButton,
} from './support/appActions';
import { chooseFile } from './support/chooseFile';
import { expect, test as baseTest } from './support/fixtures';

const SIX_MEGABYTES = 6 * 1024 * 1024;

const test = baseTest.extend<{ databaseId: string }>({
  databaseId: async ({ page, api, openApp }, provide) => {
    const database = await api.createDatabase('Shop');
    await openApp();
    await openDatabase(page, 'Shop', 'Files');
    await provide(database.id);
  },
});

/** Decoders ignore the zero bytes that pad the image to `sizeBytes`. */
async function buildPhoto(page: Page, sizeBytes?: number) {
  const buffer = Buffer.concat([await page.screenshot()], sizeBytes);
  return { name: 'tea.png', mimeType: 'image/png', buffer };
}

test('a 6 MB image is refused and nothing is stored', async ({
  page,
  api,
  databaseId,
}) => {
  await pressButton(page, 'Add file');
  await chooseFile(
    page,
    'Photo library',
    await buildPhoto(page, SIX_MEGABYTES),
  );

  await expect(page.getByText('File exceeds 5 MB')).toBeVisible();
  expect(await api.get(`/files?databaseId=${databaseId}`)).toEqual([]);
});

test('a smaller copy of a 6 MB photo is stored and gets a thumbnail', async ({
  page,
  api,
  databaseId,
}) => {
  await pressButton(page, 'Add file');
  await chooseFile(
    page,
    'Photo library',
    await buildPhoto(page, SIX_MEGABYTES),
  );

  await pressButton(page, 'Upload a smaller copy');

  await expect(page.getByTestId('thumbnail').locator('img')).toHaveJSProperty(
    'naturalHeight',
    192,
  );
  expect(await api.get(`/files?databaseId=${databaseId}`)).toMatchObject([
    { path: '/tea.jpg' },
  ]);
});

test('an upload with a used name replaces the file on request', async ({
  page,
  api,
  databaseId,
}) => {
  const { id } = await api.uploadFile(databaseId, '/café menu.txt', 'old');
  await expect(page.getByText('café menu.txt')).toBeVisible();
  await pressButton(page, 'Add file');
  await chooseFile(page, 'Browse files', {
    name: 'café menu.txt',
    mimeType: 'text/plain',
    buffer: Buffer.from('new menu'),
  });

  await pressButton(page, /^Replace/);

  await expect(page.getByText('TXT · 8 B')).toBeVisible();
  expect(await api.get(`/files/${id}/text`)).toMatchObject({
    text: 'new menu',
  });
});

test('a cell follows its photo into a new directory', async ({
  page,
  api,
  databaseId,
}) => {
  await api.uploadFile(databaseId, '/tea.png', (await buildPhoto(page)).buffer);
  const table = await api.createTable(databaseId, 'dishes', [
    { name: 'photo', type: 'fsimage' },
  ]);
  await api.insertRows(table, [{ photo: '/tea.png' }]);
  await pressButton(page, 'Add file');
  await pressButton(page, 'New folder');
  await page.getByRole('textbox', { name: 'Name' }).fill('img');
  await pressButton(page, 'Create');

  await pressButton(page, 'More for tea.png');
  await pressButton(page, 'Move');
  await pressButton(page, '/img');

  await expect(page.getByText('Moved to /img/tea.png')).toBeVisible();
  expect(await api.listRowValues(table)).toEqual([{ photo: '/img/tea.png' }]);
});

test('a new text file is edited and saved', async ({
  page,
  api,
  databaseId,
}) => {
  await pressButton(page, 'Add file');
  await pressButton(page, /^New text file/);
  await page.getByRole('textbox', { name: 'Name' }).fill('site.css');
  await pressButton(page, 'Create');

  await fillCodeEditor(page, 'File content', 'p { color: brown }');
  await pressButton(page, 'Save');

  await expect(page.getByText('Saved')).toBeVisible();
  const [file] = await api.get(`/files?databaseId=${databaseId}`);
  expect(await (await fetch(file.url)).text()).toBe('p { color: brown }');
});
