import { goBack, pressButton, signIn } from './support/appActions';
import { expect, test } from './support/fixtures';
import { createUniqueName } from './support/TestApi';

test('a new user creates a first database and owns it', async ({ page }) => {
  await signIn(page, `${createUniqueName('user')}@example.com`);
  await expect(page.getByText('Create your first database')).toBeVisible();

  await pressButton(page, 'Add database');
  await page.getByLabel('Name').fill('Shop');
  await pressButton(page, 'Create database');

  await expect(
    page.getByRole('tab', { name: 'Tables', selected: true }),
  ).toBeVisible();
  await expect(
    page.getByRole('heading', { name: 'No tables yet' }),
  ).toBeVisible();
  await goBack(page);
  await expect(page.getByRole('button', { name: 'Shop' })).toContainText(
    'Owner',
  );
});
