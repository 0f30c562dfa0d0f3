import type { Page } from '@playwright/test';
import {
  fillCodeEditor,
  launchApp,
  openDatabase,
  pressButton,
  signIn,
} from './support/appActions';
import { expect, test } from './support/fixtures';
import { listMessages } from './support/inbox';
import { readStoredText } from './support/readStoredText';
import { createUniqueName } from './support/TestApi';

async function openSharing(page: Page) {
  await openDatabase(page, 'Shop', 'Settings');
  await pressButton(page, /Sharing/);
}

test('an invitee without an account gets the e-mail, signs in and accepts', async ({
  page,
  api,
  openApp,
  openBrowser,
}) => {
  const email = `${createUniqueName('invitee')}@example.com`;
  await api.createDatabase();
  await openApp();
  await openSharing(page);

  await expect(page.getByText('Only you have access')).toBeVisible();
  await pressButton(page, 'Invite someone');
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email.toUpperCase());
  await pressButton(page, 'Send invitation');
  await expect(page.getByText('Invitation pending')).toBeVisible();
  await expect
    .poll(() => listMessages(email))
    .toMatchObject([{ subject: expect.stringContaining('"Shop"') }]);
  const inviteePage = await openBrowser();
  await signIn(inviteePage, email);
  await pressButton(inviteePage, 'Accept invitation to Shop');

  await expect(
    inviteePage.getByRole('button', { name: /Shop.*Editor/ }),
  ).toBeVisible();
  await expect(page.getByText('Invitation pending')).toBeHidden();
});

test('a viewer who runs an UPDATE is told "Read-only access" and changes nothing', async ({
  page,
  api,
  openApp,
}) => {
  const database = await api.createDatabase();
  const table = await api.createTable(database.id, 'dishes', [
    { name: 'stock', type: 'int' },
  ]);
  await api.insertRows(table, [{ stock: 8 }]);
  await openApp(await api.addMember(database.id, 'viewer'));
  await openDatabase(page, 'Shop', 'Queries');

  await pressButton(page, 'Add query');
  await fillCodeEditor(
    page,
    'SQL',
    'UPDATE dishes SET stock = 0 WHERE stock = 8',
  );
  await pressButton(page, 'Run');

  await expect(page.getByText('Read-only access')).toBeVisible();
  expect(await api.listRowValues(table)).toEqual([{ stock: 8 }]);
});

test("a role change reaches the member's open app", async ({
  page,
  api,
  openApp,
  openBrowser,
}) => {
  const member = await api.addMember((await api.createDatabase()).id, 'editor');
  const memberPage = await openBrowser();
  await Promise.all([openApp(), launchApp(memberPage, member)]);
  await openDatabase(memberPage, 'Shop', 'Settings');
  await openSharing(page);

  await page.getByText(member.email).click();
  await pressButton(page, /Make viewer/);

  await expect(
    memberPage.getByText('Can read and run SELECT queries'),
  ).toBeVisible();
});

test("revocation closes the database on the member's device and erases its cache", async ({
  page,
  api,
  openApp,
}) => {
  const database = await api.createDatabase();
  await api.createTable(database.id, 'salaries', [
    { name: 'amount', type: 'int' },
  ]);
  await openApp(await api.addMember(database.id, 'editor'));
  await openDatabase(page, 'Shop');
  await expect.poll(() => readStoredText(page)).toContain('salaries');
  const [, membership] = await api.get(`/members?databaseId=${database.id}`);

  await api.delete(`/members/${membership.id}`);

  await expect(page.getByText('“Shop” is no longer available.')).toBeVisible();
  await expect.poll(() => readStoredText(page)).not.toContain(database.id);
});
