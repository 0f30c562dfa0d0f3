import { openDatabase, pressButton, signIn } from './support/appActions';
import { expect, test } from './support/fixtures';
import { createUniqueName } from './support/TestApi';

test('deleting a database takes its site offline', async ({
  page,
  api,
  openApp,
  request,
}) => {
  const database = await api.createDatabase();
  const site = await api.post('/sites', {
    databaseId: database.id,
    slug: createUniqueName('cafe'),
    pages: [{ path: '/', html: 'Open' }],
  });
  await api.post(`/sites/${site.id}/publish`);
  await expect(await request.get(site.url)).toBeOK();
  await openApp();
  await openDatabase(page, 'Shop', 'Settings');

  await pressButton(page, /Delete database/);
  await page.getByRole('textbox', { name: /database name/ }).fill('Shop');
  await pressButton(page, 'Delete');

  await expect(page.getByText('Create your first database')).toBeVisible();
  expect((await request.get(site.url)).status()).toBe(404);
});

test('a device that is signed out remotely returns to Sign-in at once', async ({
  page,
  api,
}) => {
  await signIn(page, api.email);
  const devices: { id: string; isCurrent: boolean }[] =
    await api.get('/devices');
  const appDevice = devices.find(device => !device.isCurrent);

  await api.delete(`/devices/${appDevice?.id}`);

  await expect(page.getByText('Your session has ended')).toBeVisible();
});

test('an account without databases can be deleted', async ({
  page,
  api,
  openApp,
}) => {
  await openApp();

  await pressButton(page, 'Account');
  await pressButton(page, /Delete account/);
  await page.getByRole('textbox', { name: /e-mail address/ }).fill(api.email);
  await pressButton(page, 'Delete');

  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
  expect((await api.sendRequest('GET', '/account')).status).toBe(401);
});
