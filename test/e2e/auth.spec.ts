import { pressButton } from './support/appActions';
import { expect, test } from './support/fixtures';
import { receiveSignInCode } from './support/inbox';
import { readStoredText } from './support/readStoredText';
import { API_URL } from './support/servers';

test('a wrong code is refused with its cause', async ({ page, api }) => {
  await page.goto('/');
  await page.getByLabel('E-mail').fill(api.email);
  const code = await receiveSignInCode(api.email, () =>
    pressButton(page, 'Sign in'),
  );

  await page
    .getByRole('textbox', { name: 'Code' })
    .fill(code === '000000' ? '111111' : '000000');

  await expect(page.getByRole('alert')).toHaveText(/The code is wrong/);
});

test('signing in times out after 15 seconds and can be retried', async ({
  page,
  api,
}) => {
  await page.route(`${API_URL}/auth/code`, () => {});
  await page.goto('/');
  await page.getByLabel('E-mail').fill(api.email);

  await pressButton(page, 'Sign in');

  await expect(page.getByRole('button', { name: 'Sign in' })).toHaveAttribute(
    'aria-busy',
    'true',
  );
  await expect(page.getByRole('alert')).toHaveText(
    'The server took too long to answer.',
    { timeout: 30_000 },
  );
  await page.unrouteAll();
  await pressButton(page, 'Retry');
  await expect(page.getByText('Check your e-mail')).toBeVisible();
});

test('a 401 response returns to Sign-in and erases the cached data', async ({
  page,
  api,
  openApp,
}) => {
  await api.createDatabase('Shop');
  // Without a socket, only the response can report the revocation.
  await page.routeWebSocket(/\/ws$/, () => {});
  await openApp();
  await expect.poll(() => readStoredText(page)).toContain('Shop');

  await api.post('/auth/signout');
  await page.reload();

  await expect(page.getByText('Your session has ended.')).toBeVisible();
  await expect.poll(() => readStoredText(page)).not.toMatch(/Shop|token/);
});
