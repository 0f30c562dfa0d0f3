import { readFile } from 'node:fs/promises';
import {
  fillCodeEditor,
  getCodeEditor,
  getPreview,
  getWebView,
  openDatabase,
  openTab,
  pressButton,
} from './support/appActions';
import { createMenu, createSite, pressRow } from './support/publishingActions';
import { expect, test as base } from './support/visitorFixtures';

const DISH_TEMPLATE =
  '<p>{{name}} {{price}} {{added}}</p><img src="{{photo}}" alt="Dish">';

const test = base.extend({
  /** Creates a component "menu" that is bound to the dishes, and opens its editor. */
  openComponent: ({ page, api, openApp }, provide) =>
    provide(async (fields = {}) => {
      const menu = await createMenu(api);
      const { databaseId, queryId } = menu;
      await api.post('/components', {
        databaseId,
        queryId,
        name: 'menu',
        ...fields,
      });
      await openApp();
      await openDatabase(page, 'Shop', 'Components');
      await pressRow(page, 'menu');
      return menu;
    }),
});

test('Preview and the published page show the same photo, price and date', async ({
  page,
  api,
  openComponent,
  openBrowser,
}) => {
  const { databaseId } = await openComponent({ html: DISH_TEMPLATE });
  const site = await createSite(api, databaseId, '{{> menu}}');
  await api.post(`/sites/${site.id}/publish`);
  const visitor = await openBrowser();

  await openTab(page, 'Preview');
  await visitor.goto(site.url);

  for (const view of [getPreview(page), visitor]) {
    await expect(view.getByRole('paragraph')).toHaveText('Tea 2.50 2027-03-01');
    await expect(view.getByRole('img')).toHaveJSProperty('naturalWidth', 1);
  }
});

test('Preview follows a row that another device adds', async ({
  page,
  api,
  openComponent,
}) => {
  const { table } = await openComponent({
    html: '{{#rows}}<p>{{name}}</p>{{/rows}}',
  });
  await openTab(page, 'Preview');
  const names = getPreview(page).getByRole('paragraph');
  await expect(names).toHaveText(['Tea', 'Bun']);

  await api.insertRows(table, [{ name: 'Soup' }]);

  await expect(names).toHaveText(['Tea', 'Bun', 'Soup']);
});

test('an error in unsaved JS leads from the console to its line', async ({
  page,
  openComponent,
}) => {
  await openComponent();
  await openTab(page, 'JS');
  await fillCodeEditor(page, 'JS', 'const count = 1;\nmissing(count);');

  await openTab(page, 'Preview');
  await pressRow(page.getByRole('log'), 'missing is not defined');

  await expect(getWebView(page, 'JS').locator('.cm-errorLine')).toHaveText(
    'missing(count);',
  );
});

test("preview code cannot reach storage, the app or the app's bridge", async ({
  page,
  openComponent,
}) => {
  const expressions = [
    'localStorage',
    "indexedDB.open('rowpress')",
    'top.document',
    'parent.ReactNativeWebView',
    'ReactNativeWebView',
  ];
  const attempts = expressions.map(
    expression =>
      `try { ${expression}; root.append('allowed '); } catch { root.append('denied '); }`,
  );
  await openComponent({ js: attempts.join('\n') });

  await openTab(page, 'Preview');

  await expect(getPreview(page).locator('body')).toHaveText(
    'denied '.repeat(expressions.length),
  );
});

test('the editor types ASCII quotes for smart ones', async ({
  page,
  openComponent,
}) => {
  await openComponent();

  await getCodeEditor(page, 'HTML').pressSequentially('<p id=“a”>');

  await expect(getCodeEditor(page, 'HTML')).toHaveText('<p id="a">');
});

test('the editor keeps its undo history while another tab is open', async ({
  page,
  openComponent,
}) => {
  await openComponent({ html: '<hr>' });
  await fillCodeEditor(page, 'HTML', 'replacement');
  await openTab(page, 'CSS');
  await openTab(page, 'HTML');

  await pressButton(page, 'Undo typing');

  await expect(getCodeEditor(page, 'HTML')).toHaveText('<hr>');
});

test('the package in the documentation imports and renders', async ({
  page,
  api,
  openApp,
}) => {
  const documentation = await readFile('docs/component-packages.md', 'utf8');
  const [, json] = documentation.match(/```json\n([^]*?)```/);
  await createMenu(api);
  await openApp();
  await openDatabase(page, 'Shop', 'Components');

  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Import component');
  await (
    await fileChooser
  ).setFiles({
    name: 'price-list.json',
    mimeType: 'application/json',
    buffer: Buffer.from(json),
  });
  await pressButton(page, 'Add to database');
  await openTab(page, 'Preview');

  await expect(getPreview(page).getByRole('listitem')).toHaveText([
    'Bun 3.20',
    'Tea 2.50',
  ]);
});
