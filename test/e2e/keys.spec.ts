import { execSync } from 'node:child_process';
import { openDatabase, openTab, pressButton } from './support/appActions';
import { expect, test } from './support/fixtures';
import { API_URL } from './support/servers';

function callRecordset(key: string, body: object) {
  return fetch(`${API_URL}/recordset`, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${key}`,
      'Content-Type': 'application/json',
    },
    body: JSON.stringify(body),
  });
}

let dishes;
let key: string;

test.beforeEach(async ({ page, api, openApp }) => {
  const database = await api.createDatabase();
  dishes = await api.createTable(database.id, 'dishes', [
    { name: 'name', type: 'varchar' },
  ]);
  await api.insertRows(dishes, [{ name: 'Tea' }]);
  await openApp();
  await openDatabase(page, 'Shop', 'Settings');
  await pressButton(page, /API keys/);
  await pressButton(page, 'Add key');
  await page.getByRole('checkbox', { name: 'dishes' }).click();
  await pressButton(page, 'Create key');
  key = await page.getByText(/^rp_\w+$/).innerText();
});

test('an insert with a read key returns 403 and creates no row', async ({
  api,
}) => {
  const response = await callRecordset(key, {
    operation: 'insert',
    table: 'dishes',
    values: { name: 'Pie' },
  });

  expect(response.status).toBe(403);
  expect(await api.listRowValues(dishes)).toEqual([{ name: 'Tea' }]);
});

test('the fetch example reads rows from another origin', async ({ page }) => {
  const example = await page.getByText(/await fetch/).innerText();

  const rows = await page.evaluate(
    `(async () => { ${example}; return rows; })()`,
  );

  expect(rows).toMatchObject([{ name: 'Tea' }]);
});

test('the curl example reads rows', async ({ page }) => {
  await openTab(page, 'curl');
  const example = await page.getByText(/^curl '/).innerText();

  const output = execSync(`${example} --silent`, { encoding: 'utf8' });

  expect(JSON.parse(output).rows).toMatchObject([{ name: 'Tea' }]);
});

test('a key revoked in the app returns 401', async ({ page }) => {
  await pressButton(page, 'Done');
  await pressButton(page, /Never used/);
  await pressButton(page, 'Revoke key');
  await pressButton(page, 'Revoke');
  await expect(page.getByText('No API keys yet')).toBeVisible();

  const response = await callRecordset(key, {
    operation: 'read',
    table: 'dishes',
  });

  expect(response.status).toBe(401);
});
