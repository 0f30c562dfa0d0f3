import { readFileSync } from 'node:fs';
import path from 'node:path';
import { ROOT_DIRECTORY } from '../../dev/environment';
import { expect, PHOTO, test } from './support/visitorFixtures';

/** Returns the code blocks of a page by the name that follows their language, as in "sql menu.sql". */
function readExamples(fileName: string): Record<string, string> {
  const text = readFileSync(
    path.join(ROOT_DIRECTORY, 'docs', fileName),
    'utf8',
  );
  return Object.fromEntries(
    [...text.matchAll(/^```\w+ (\S+)\n(.*?)^```/gms)].map(([, name, code]) => [
      name,
      code,
    ]),
  );
}

const examples = {
  ...readExamples('components.md'),
  ...readExamples('sites.md'),
};

test("the manual's page shows the documented menu, which can be searched", async ({
  page,
  api,
  publisher,
}) => {
  for (const name of ['tea', 'paper', 'logo']) {
    await api.uploadFile(publisher.databaseId, `/img/${name}.png`, PHOTO);
  }
  const table = await api.createTable(publisher.databaseId, 'dishes', [
    { name: 'name', type: 'varchar' },
    { name: 'price', type: 'currency' },
    { name: 'tags', type: 'set', options: { values: ['vegan'] } },
    { name: 'photo', type: 'fsimage' },
  ]);
  await api.insertRows(table, [
    { name: 'Soup', price: 600 },
    { name: 'Tea', price: 250, tags: ['vegan'], photo: '/img/tea.png' },
  ]);
  await publisher.createComponent('menu', {
    sql: examples['menu.sql'],
    html: examples['menu.html'],
    css: examples['menu.css'],
    js: examples['menu.js'],
  });
  const site = await publisher.publishSite(examples['home.html'], {
    headHtml: examples['head.html'],
  });

  await page.goto(site.url);
  await expect(page.locator('[data-rowpress]')).toHaveText(
    examples['menu.txt'],
  );
  await expect(page.locator('link[rel=icon]')).toHaveAttribute('href', /^http/);

  await page.getByRole('searchbox').fill('Soup');
  await expect(page.getByRole('listitem')).toHaveText(['Soup 6.00 €']);
});

test("the manual's form stores a booking", async ({ page, api, publisher }) => {
  const table = await api.createTable(publisher.databaseId, 'bookings', [
    { name: 'name', type: 'varchar', required: true },
    { name: 'arrival', type: 'datetime' },
    { name: 'terrace', type: 'bool' },
  ]);
  const form = {
    tableId: table.id,
    columnIds: table.columns.map(({ id }) => id),
  };
  await publisher.createComponent('booking', {
    html: examples['booking.html'],
    form,
  });
  await page.goto((await publisher.publishSite('{{> booking}}')).url);

  await page.getByLabel('Name').fill('Customer A');
  await page.getByLabel('On the terrace').check();
  await page.getByRole('button', { name: 'Book' }).click();

  await expect(page.getByRole('status')).toBeFocused();
  expect(await api.listRowValues(table)).toEqual([
    { name: 'Customer A', arrival: null, terrace: true },
  ]);
});
